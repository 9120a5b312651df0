import { useFonts } from 'expo-font';
import { FONT_FILES } from '@/constants/fontFiles';

/** Whether text may be drawn. A phone does not swap a font in when it arrives. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}

import { FONT_FILES } from '@/constants/fontFiles';
import { FACE } from '@/constants/type';

// The page has fetched them ahead, so they are there in time for the first layout.
for (const [family, file] of Object.entries(FONT_FILES)) {
  const face = new FontFace(family, `url(${file})`, { display: family === FACE.icons ? 'block' : 'swap' });
  document.fonts.add(face);
  face.load().catch(() => undefined);
}

/** A browser swaps a font in when it arrives, so text never waits. */
export function useAppFonts(): boolean {
  return true;
}

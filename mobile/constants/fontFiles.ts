import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { FACE } from './type';

export const FONT_FILES: Record<string, number> = {
  [FACE.regular]: Inter_400Regular,
  [FACE.italic]: Inter_400Regular_Italic,
  [FACE.semibold]: Inter_600SemiBold,
  [FACE.bold]: Inter_700Bold,
  [FACE.icons]: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
};

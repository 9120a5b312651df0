import type { TextStyle } from 'react-native';
import type { TextLook } from '@/constants/type';

export function fontStyle({ size, face }: TextLook): TextStyle {
  return { fontSize: size, fontFamily: face };
}

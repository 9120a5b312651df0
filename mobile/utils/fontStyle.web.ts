import type { TextStyle } from 'react-native';
import type { TextLook } from '@/constants/type';

/** Sizes in rem follow the browser's text size, as points follow the phone's. */
export function fontStyle({ size, face, maxScale }: TextLook): TextStyle {
  const fontSize = `min(${size / 16}rem, ${size * maxScale}px)`;
  return { fontSize: fontSize as unknown as number, fontFamily: `${face}, system-ui, sans-serif` };
}

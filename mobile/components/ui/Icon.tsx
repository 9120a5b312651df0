import GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { Tone } from '@/constants/palette';
import { FACE } from '@/constants/type';
import { useToneStyles } from './useToneStyles';

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/**
 * Decoration only: the control around it carries the label.
 * The font loads with the others, where the library's component would draw every icon twice to wait for it.
 */
export function Icon({ name, size = 20, tone = 'quiet' }: IconProps): ReactNode {
  const tones = useToneStyles();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, tones[tone], { fontSize: size, minWidth: size }]}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: FACE.icons, userSelect: 'none' } });

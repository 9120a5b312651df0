import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import type { Tone } from '@/constants/palette';
import { TEXT_LOOKS, type TextVariant } from '@/constants/type';
import { fontStyle } from '@/utils/fontStyle';
import { useToneStyles } from './useToneStyles';

interface TxtProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
  /** Stops enlargement sooner than the variant does, where the space is fixed. */
  maxScale?: number;
}

export function Txt({ variant = 'body', tone, centered, maxScale, style, ...text }: TxtProps): ReactNode {
  const tones = useToneStyles();
  const look = TEXT_LOOKS[variant];
  const quietByDefault = variant === 'caption' || variant === 'eyebrow';
  return (
    <Text
      maxFontSizeMultiplier={maxScale ?? look.maxScale}
      style={[
        fonts[variant],
        maxScale !== undefined && fontStyle({ ...look, maxScale }),
        variant === 'eyebrow' && styles.eyebrow,
        centered && styles.centered,
        tones[tone ?? (quietByDefault ? 'quiet' : 'ink')],
        style,
      ]}
      {...text}
    />
  );
}

const fonts = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(Object.entries(TEXT_LOOKS).map(([variant, look]) => [variant, fontStyle(look)])),
);

const styles = StyleSheet.create({
  eyebrow: { textTransform: 'uppercase', letterSpacing: 0.8 },
  centered: { textAlign: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/metrics';

interface SpacedProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

export function Column({ gap = 'sm', style, ...view }: SpacedProps): ReactNode {
  return <View style={[{ gap: SPACE[gap] }, style]} {...view} />;
}

interface InlineProps extends SpacedProps {
  wrap?: boolean;
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
}

export function Inline({ gap = 'sm', wrap, align = 'center', style, ...view }: InlineProps): ReactNode {
  return (
    <View
      style={[styles.inline, wrap && styles.wrap, { gap: SPACE[gap], alignItems: align }, style]}
      {...view}
    />
  );
}

/** Takes the free width of a row, and lets its text wrap. */
export function Fill({ style, ...view }: ViewProps): ReactNode {
  return <View style={[styles.fill, style]} {...view} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});

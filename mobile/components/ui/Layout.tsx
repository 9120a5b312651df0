import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/metrics';

interface SpacedProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

export function Column({ gap = 'sm', style, ...view }: SpacedProps): ReactNode {
  return <View style={[gaps[gap], style]} {...view} />;
}

interface InlineProps extends SpacedProps {
  wrap?: boolean;
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
}

export function Inline({ gap = 'sm', wrap, align = 'center', style, ...view }: InlineProps): ReactNode {
  return <View style={[styles.inline, wrap && styles.wrap, gaps[gap], styles[align], style]} {...view} />;
}

/** Takes the free width of a row, and lets its text wrap. */
export function Fill({ style, ...view }: ViewProps): ReactNode {
  return <View style={[styles.fill, style]} {...view} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  inline: { flexDirection: 'row' },
  center: { alignItems: 'center' },
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});

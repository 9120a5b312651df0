import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';

interface KeyEntry {
  label: string;
  color: string;
  mark: keyof typeof marks;
}

/** What the marks of a chart stand for. Screen readers get the chart's own description instead. */
export function ChartKey({ entries }: { entries: readonly KeyEntry[] }): ReactNode {
  return (
    <Inline wrap aria-hidden style={styles.key}>
      {entries.map(({ label, color, mark }) => (
        <Inline key={label} gap="xs">
          <View
            style={[
              marks[mark],
              mark === 'dashes' || mark === 'hollow' ? { borderColor: color } : { backgroundColor: color },
            ]}
          />
          <Txt variant="caption" maxScale={1.4}>
            {label}
          </Txt>
        </Inline>
      ))}
    </Inline>
  );
}

const marks = StyleSheet.create({
  bar: { width: 12, height: 12, borderRadius: 3 },
  hollow: { width: 12, height: 12, borderRadius: 3, borderWidth: 1.2 },
  pill: { width: 16, height: 8, borderRadius: 4 },
  dot: { width: 7, height: 7, borderRadius: 4 },
  line: { width: 16, height: 3, borderRadius: 2 },
  upright: { width: 2, height: 14 },
  dashes: { width: 16, height: 2, borderLeftWidth: 6, borderRightWidth: 6 },
});

const styles = StyleSheet.create({
  key: { justifyContent: 'center', columnGap: SPACE.md, rowGap: SPACE.xs },
});

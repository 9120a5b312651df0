import { roundHalfUp } from '@driver-health/core/numbers';
import type { FoodLog } from '@driver-health/core/records';
import { kcalWithoutNutrients, nutrientGrams, nutrientShare } from '@driver-health/core/rules/dayTotals';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NUTRIENTS } from '@/components/food/words';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { usePalette } from '@/context/AppearanceContext';
import { kcalText } from '@/utils/format';

/** Each bar is that nutrient's share of the kcal eaten. One that no entry states is not shown as zero. */
export function NutrientBars({ logs }: { logs: readonly FoodLog[] }): ReactNode {
  const palette = usePalette();
  const unknownKcal = kcalWithoutNutrients(logs);
  return (
    <View style={styles.bars}>
      {NUTRIENTS.filter(({ key }) => logs.some((log) => log[key] !== null)).map(({ key, label, hue }) => {
        const grams = `${roundHalfUp(nutrientGrams(logs, key))} g`;
        const fill = { width: `${100 * nutrientShare(logs, key)}%`, backgroundColor: palette[hue] } as const;
        return (
          <View key={key} accessible role="group" aria-label={`${label}: ${grams}`} style={styles.line}>
            <Txt variant="caption" maxScale={1.15} style={styles.label}>
              {label}
            </Txt>
            <View style={[styles.track, { backgroundColor: palette.track }]}>
              <View style={[styles.fill, fill]} />
            </View>
            <Txt variant="caption" tone="ink" maxScale={1.15} style={styles.grams}>
              {grams}
            </Txt>
          </View>
        );
      })}
      {unknownKcal > 0 && <Txt variant="caption">{`No nutrients for ${kcalText(unknownKcal)}`}</Txt>}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  label: { minWidth: 51 },
  track: { flex: 1, borderRadius: 3, overflow: 'hidden' },
  fill: { height: 6, borderRadius: 3 },
  grams: { minWidth: 42, textAlign: 'right' },
});

import { roundHalfUp } from '@driver-health/core/numbers';
import {
  energyBalance,
  energyVerdict,
  nutrientGrams,
  totalKcal,
  type DayEntries,
} from '@driver-health/core/rules/dayTotals';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NUTRIENTS } from '@/components/food/words';
import { Card } from '@/components/ui/Card';
import { Column, Inline } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { usePalette } from '@/context/AppearanceContext';
import { kcalText } from '@/utils/format';
import { EnergyRing } from './EnergyRing';

export function EnergyCard({ entries, target }: { entries: DayEntries; target: number | null }): ReactNode {
  const palette = usePalette();
  const intake = totalKcal(entries.foodLogs);
  const expenditure = totalKcal(entries.activities);
  const balance = target === null ? null : energyBalance(entries, target);
  const surplus = target !== null && energyVerdict(intake - expenditure, target) === 'surplus';

  return (
    <Card>
      <Inline wrap gap="md" style={styles.top}>
        <EnergyRing intake={intake} allowance={target && target + expenditure} surplus={surplus} />
        <Column style={styles.sums}>
          {balance !== null && (
            <Txt variant="heading" tone={surplus ? 'caution' : 'accent'}>
              {balance > 0 ? `${kcalText(balance)} over` : `${kcalText(-balance)} left`}
            </Txt>
          )}
          <EnergyLine label="Intake" kcal={intake} />
          <EnergyLine label="Expenditure" kcal={expenditure} />
          {target !== null && <EnergyLine label="Target" kcal={target} />}
        </Column>
      </Inline>
      {entries.foodLogs.length > 0 && (
        <Inline wrap style={styles.nutrients}>
          {NUTRIENTS.map(({ key, label, hue }) => (
            <NutrientLine
              key={key}
              label={label}
              color={palette[hue]}
              grams={nutrientGrams(entries.foodLogs, key)}
            />
          ))}
        </Inline>
      )}
    </Card>
  );
}

function EnergyLine({ label, kcal }: { label: string; kcal: number }): ReactNode {
  const text = kcalText(kcal);
  return (
    <Inline wrap gap="xs" accessible role="group" aria-label={`${label}: ${text}`} style={styles.line}>
      <Txt variant="caption">{label}</Txt>
      <Txt variant="label">{text}</Txt>
    </Inline>
  );
}

function NutrientLine({ label, color, grams }: { label: string; color: string; grams: number }): ReactNode {
  const text = `${roundHalfUp(grams)} g`;
  return (
    <Inline gap="xs" accessible role="group" aria-label={`${label}: ${text}`}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Txt variant="caption">{label}</Txt>
      <Txt variant="label">{text}</Txt>
    </Inline>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'center' },
  sums: { flexGrow: 1, flexShrink: 1 },
  line: { justifyContent: 'space-between' },
  nutrients: { justifyContent: 'space-between', paddingTop: SPACE.xs },
  dot: { width: 8, height: 8, borderRadius: 4 },
});

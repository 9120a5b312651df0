import { energyBalance, totalKcal, type DayEntries } from '@driver-health/core/rules/dayTotals';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Inline } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { kcalText } from '@/utils/format';
import { EnergyRing } from './EnergyRing';
import { NutrientBars } from './NutrientBars';

/** Any larger, and the sums outshout the kcal left and fill a small screen. */
const BESIDE_RING_SCALE = 1.5;

interface EnergyCardProps {
  entries: DayEntries;
  target: number | null;
  /** Stands in the nutrients' place while there is no food. */
  emptyText: string;
}

export function EnergyCard({ entries, target, emptyText }: EnergyCardProps): ReactNode {
  const intake = totalKcal(entries.foodLogs);
  return (
    <Card flush style={styles.card}>
      {target !== null && <EnergyRing intake={intake} balance={energyBalance(entries, target)} />}
      <Column style={styles.sums}>
        <Inline wrap style={styles.figures}>
          <EnergyFigure label="Intake" kcal={intake} />
          <EnergyFigure label="Expenditure" kcal={totalKcal(entries.activities)} />
          {target !== null && <EnergyFigure label="Target" kcal={target} />}
        </Inline>
        {entries.foodLogs.length > 0 ? (
          <NutrientBars logs={entries.foodLogs} />
        ) : (
          <Txt tone="quiet" maxScale={BESIDE_RING_SCALE}>
            {emptyText}
          </Txt>
        )}
      </Column>
    </Card>
  );
}

function EnergyFigure({ label, kcal }: { label: string; kcal: number }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${kcalText(kcal)}`}>
      <Txt variant="heading" maxScale={BESIDE_RING_SCALE}>
        {kcal}
      </Txt>
      <Txt variant="caption" maxScale={BESIDE_RING_SCALE}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 10,
    paddingRight: SPACE.md,
  },
  sums: { flexGrow: 1, flexShrink: 1 },
  figures: { justifyContent: 'space-between' },
});

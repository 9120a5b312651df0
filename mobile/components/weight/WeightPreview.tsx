import type { Weighing } from '@driver-health/core/records';
import { bmiCategory, bodyMassIndex } from '@driver-health/core/rules/body';
import { kgChange } from '@driver-health/core/rules/weightTrend';
import type { PlainDate } from '@driver-health/core/time/dates';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Figures, type Figure } from '@/components/ui/Figures';
import { Column } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { useProfile } from '@/context/DiaryContext';
import { dayText, kgText, oneDecimal } from '@/utils/format';
import { ScaleDial } from './ScaleDial';
import { changeText } from './weightText';

interface WeightPreviewProps {
  /** Undefined while the field cannot be read. */
  kg: number | undefined;
  /** Where the dial rests meanwhile. */
  restingKg: number | undefined;
  before: Weighing | undefined;
  today: PlainDate;
  onTurn(kg: number): void;
}

const BARE_DIAL_KG = 80;
const UNKNOWN = '–';

/** The weight on a scale, with its change and its BMI. */
export function WeightPreview({ kg, restingKg, before, today, onTurn }: WeightPreviewProps): ReactNode {
  const { heightCm } = useProfile();
  const bmi = kg && heightCm ? bodyMassIndex(kg, heightCm) : null;
  const figures: Figure[] = [
    bmi ? { label: `BMI, ${bmiCategory(bmi)}`, value: oneDecimal(bmi) } : { label: 'BMI', value: UNKNOWN },
  ];
  if (before) {
    const value = kg ? changeText(kgChange(before.kg, kg)) : UNKNOWN;
    figures.unshift({
      label: `Since ${dayText(before.date, today).replace('Yesterday', 'yesterday')}`,
      value,
    });
  }
  return (
    <Card style={styles.card}>
      <Column style={styles.scale}>
        <Txt variant="hero" centered tone={kg ? 'ink' : 'quiet'}>
          {kg ? kgText(kg) : `${UNKNOWN} kg`}
        </Txt>
        <ScaleDial kg={kg ?? restingKg ?? BARE_DIAL_KG} onTurn={onTurn} />
        <Txt variant="caption" centered>
          Slide the dial, or type below.
        </Txt>
      </Column>
      <Figures washed figures={figures} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  scale: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACE.sm },
});

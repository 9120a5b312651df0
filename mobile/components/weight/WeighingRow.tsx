import type { Weighing } from '@driver-health/core/records';
import { kgChange } from '@driver-health/core/rules/weightTrend';
import type { PlainDate } from '@driver-health/core/time/dates';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import { dayText, kgText } from '@/utils/format';
import { changeText } from './weightText';

interface WeighingRowProps {
  weighing: Weighing;
  before: Weighing | undefined;
  today: PlainDate;
}

export function WeighingRow({ weighing, before, today }: WeighingRowProps): ReactNode {
  const router = useRouter();
  return (
    <Row
      divided
      chevron
      title={kgText(weighing.kg)}
      detail={dayText(weighing.date, today)}
      value={before && changeText(kgChange(before.kg, weighing.kg))}
      onPress={() => router.push({ pathname: '/add-weight', params: { id: weighing.id } })}
    />
  );
}

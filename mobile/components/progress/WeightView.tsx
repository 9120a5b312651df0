import { dateOf } from '@driver-health/core/time/instants';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { WeighingRow } from '@/components/weight/WeighingRow';
import { WeightButtons } from '@/components/weight/WeightButtons';
import { WeightOverview } from '@/components/weight/WeightOverview';
import { useWeighings } from '@/context/DiaryContext';
import { useNow } from '@/utils/useNow';

const LATEST_ROWS = 5;

export function WeightView(): ReactNode {
  const router = useRouter();
  const today = dateOf(useNow());
  const weighings = useWeighings();
  const newestFirst = weighings.slice(-LATEST_ROWS - 1).reverse();
  return (
    <>
      <WeightOverview today={today} />
      <WeightButtons />
      {weighings.length > 0 && (
        <Card flush eyebrow="Latest entries">
          {newestFirst.slice(0, LATEST_ROWS).map((weighing, index) => (
            <WeighingRow
              key={weighing.id}
              weighing={weighing}
              before={newestFirst[index + 1]}
              today={today}
            />
          ))}
          <Row
            divided
            chevron
            title="All entries"
            titleTone="accent"
            value={String(weighings.length)}
            onPress={() => router.push('/weight')}
          />
        </Card>
      )}
    </>
  );
}

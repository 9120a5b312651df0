import { weightProgressOn } from '@driver-health/core/rules/weightProgress';
import type { PlainDate } from '@driver-health/core/time/dates';
import type { ReactNode } from 'react';
import { RangeGap } from '@/components/entries/RangeGap';
import { Card } from '@/components/ui/Card';
import { EmptyNote } from '@/components/ui/Notice';
import { useLoadStatus, useProfile, useWeighings } from '@/context/DiaryContext';
import { GoalCard } from './GoalCard';
import { WeightTrendCard } from './WeightTrendCard';

/** Where the weight is heading, and its chart. */
export function WeightOverview({ today }: { today: PlainDate }): ReactNode {
  const progress = weightProgressOn(useProfile(), useWeighings(), today);
  const status = useLoadStatus('weights');
  if (!progress) {
    if (status !== 'ready') return <RangeGap status={status} />;
    return (
      <Card>
        <EmptyNote
          icon="scale-outline"
          title="No weight yet"
          text="Add one to start the chart. Once a week is enough."
        />
      </Card>
    );
  }
  return (
    <>
      <GoalCard progress={progress} today={today} />
      <WeightTrendCard progress={progress} today={today} />
    </>
  );
}

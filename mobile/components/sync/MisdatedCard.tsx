import { datesTouched } from '@driver-health/core/collections';
import type { PlainDate } from '@driver-health/core/time/dates';
import { clockOf, instantAt } from '@driver-health/core/time/instants';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { useDiaryActions } from '@/context/DiaryContext';
import { removing, saving } from '@/sync/steps';
import type { MisdatedRecord } from '@/sync/views/clockViews';
import { dateText } from '@/utils/format';
import { describeRecord } from './describeWrite';
import { ProblemCard } from './ProblemCard';
import type { Answer } from './useAnswering';

function movedTo(record: MisdatedRecord['record'], date: PlainDate): MisdatedRecord['record'] {
  if ('eatenAt' in record) return { ...record, eatenAt: instantAt(date, clockOf(record.eatenAt)) };
  if ('doneAt' in record) return { ...record, doneAt: instantAt(date, clockOf(record.doneAt)) };
  return { ...record, date };
}

interface MisdatedCardProps extends MisdatedRecord {
  today: PlainDate;
  answer: Answer;
}

/** An entry that a wrong clock put beyond the days that the diary shows. */
export function MisdatedCard({ collection, record, today, answer }: MisdatedCardProps): ReactNode {
  const { apply } = useDiaryActions();
  const summary = describeRecord(collection, record);
  const date = dateText(datesTouched(collection, record)!.from, 'd MMMM yyyy');
  const remove = (): Promise<void> =>
    answer([], () => apply(removing(collection, [record])), 'Entry deleted');
  const move = (): Promise<void> =>
    answer([], () => apply(saving(collection, [movedTo(record, today)])), 'Moved to today');
  return (
    <ProblemCard
      summary={summary}
      reason={`This is dated ${date}. The clock was probably wrong when you logged it.`}
    >
      <Inline align="stretch">
        <Button flex={1} kind="partner" label="Delete" spoken={`Delete ${summary.title}`} onPress={remove} />
        <Button flex={1} label="Move to today" spoken={`Move to today: ${summary.title}`} onPress={move} />
      </Inline>
    </ProblemCard>
  );
}

import type { PlainDate } from '@driver-health/core/time/dates';
import { dateOf } from '@driver-health/core/time/instants';
import type { ReactNode } from 'react';
import { MissingEntry } from '@/components/entries/MissingEntry';
import { useDiaryToday } from '@/components/entries/useDiaryToday';
import { useFirstSeen } from '@/components/entries/useFirstSeen';
import { useRefusedRecord, useWeighings } from '@/context/DiaryContext';
import { WeightForm } from './WeightForm';

/** Adds a weight on the day on view, or edits the one with the id. */
export function WeightSheet({ id, date }: { id?: string; date?: PlainDate }): ReactNode {
  const { now, today: diaryDay } = useDiaryToday();
  const weighings = useWeighings();
  const found = useRefusedRecord('weights', id) ?? weighings.find((weighing) => weighing.id === id);
  const stored = useFirstSeen(found) ?? null;
  if (id !== undefined && !stored) return <MissingEntry title="Edit weight" status="ready" />;

  // A weight goes by the calendar, also while a night shift keeps Today on the day before.
  const today = dateOf(now);
  return (
    <WeightForm stored={stored} day={date === undefined || date === diaryDay ? today : date} today={today} />
  );
}

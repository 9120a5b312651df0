import type { RecordOf } from '@driver-health/core/collections';
import { plusDays } from '@driver-health/core/time/dates';
import { useLocalSearchParams } from 'expo-router';
import { useDiaryRange, useRefusedRecord } from '@/context/DiaryContext';
import type { LoadStatus } from '@/sync/views/recordViews';
import { useDateParam } from './useDateParam';
import { useDiaryToday } from './useDiaryToday';
import { useFirstSeen } from './useFirstSeen';

interface EntryInEdit<T> {
  /** Whether the route names an entry at all. */
  wanted: boolean;
  status: LoadStatus;
  /** What the form starts from: the version that the server refused, if there is one. */
  entry: T | undefined;
}

/** The food log or activity that the route's `id` and `date` name. */
export function useEntryInEdit<C extends 'food-logs' | 'activities'>(
  collection: C,
): EntryInEdit<RecordOf[C]> {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { today } = useDiaryToday();
  const day = useDateParam() ?? today;
  // An entry of a night shift can lie on the date after its diary day.
  const { status, foodLogs, activities } = useDiaryRange({ from: day, to: plusDays(day, 1) });
  const records = (collection === 'food-logs' ? foodLogs : activities) as readonly RecordOf[C][];
  const refused = useRefusedRecord(collection, id);
  return {
    wanted: id !== undefined,
    status,
    entry: useFirstSeen(refused ?? records.find((record) => record.id === id)),
  };
}

import type { Collection, RecordOf } from '@driver-health/core/collections';
import type { OwnFood, Profile, TimeBlock, Weighing } from '@driver-health/core/records';
import type { ProfileChange } from '@driver-health/core/schemas/profile';
import type { DateRange } from '@driver-health/core/time/dates';
import { useCallback, useEffect } from 'react';
import type { WholeCollection } from '@/storage/pages';
import { device } from '@/sync/device';
import type { DiaryActions } from '@/sync/diary';
import {
  outboxView,
  refusedProfileChange,
  refusedRecord,
  syncSummary,
  type OutboxView,
  type SyncSummary,
} from '@/sync/views/outboxViews';
import { profileOf } from '@/sync/views/profileViews';
import { allRecords, diaryRange, recordsIn, type DiaryRange } from '@/sync/views/recordViews';
import type { DiaryState } from '@/sync/state';
import { todayIn } from '@/sync/platform';
import { signedOut, useDiaryView, useOpenDiary } from './openDiary';

// Every hook here gives the server's records with the waiting writes laid over them.

const selectProfile = (state: DiaryState): Profile => profileOf(state, todayIn(device));
const selectTimeBlocks = (state: DiaryState, range: DateRange): TimeBlock[] =>
  recordsIn(state, 'time-blocks', range);

export function useProfile(): Profile {
  return useDiaryView(selectProfile);
}

export function useRecords<C extends WholeCollection>(collection: C): readonly RecordOf[C][] {
  return useDiaryView(useCallback((state) => allRecords(state, collection), [collection]));
}

/** Oldest first. */
export function useWeighings(): readonly Weighing[] {
  return useRecords('weights');
}

/** By name. */
export function useOwnFoods(): readonly OwnFood[] {
  return useRecords('foods');
}

/** The range's months are loaded or fetched while it is in use. */
function useRangeView<T>({ from, to }: DateRange, select: (state: DiaryState, range: DateRange) => T): T {
  const diary = useOpenDiary();
  useEffect(() => diary?.fetcher.watch({ from, to }), [diary, from, to]);
  return useDiaryView(useCallback((state) => select(state, { from, to }), [select, from, to]));
}

/** The records that touch a range, oldest first. */
export function useDiaryRange(range: DateRange): DiaryRange {
  return useRangeView(range, diaryRange);
}

/** The shifts and sleeps alone, for a screen that need not follow the meals. */
export function useTimeBlocks(range: DateRange): readonly TimeBlock[] {
  return useRangeView(range, selectTimeBlocks);
}

/** A record as it waits under "Not saved". Saving it again takes it off that list. */
export function useRefusedRecord<C extends Collection>(
  collection: C,
  id: string | undefined,
): RecordOf[C] | undefined {
  return useDiaryView(
    useCallback((state) => (id ? refusedRecord(state, collection, id) : undefined), [collection, id]),
  );
}

/** The fields of the profile that wait under "Not saved". */
export function useRefusedProfileChange(): ProfileChange {
  return useDiaryView(refusedProfileChange);
}

export function useSyncSummary(): SyncSummary {
  return useDiaryView(syncSummary);
}

export function useOutbox(): OutboxView {
  return useDiaryView(outboxView);
}

const SIGNED_OUT: DiaryActions = {
  apply: signedOut,
  save: signedOut,
  remove: signedOut,
  changeProfile: signedOut,
  mark: signedOut,
  holdUpdates: () => () => undefined,
  refresh: () => Promise.resolve(),
  wholeDiary: signedOut,
  searchFoods: signedOut,
  discard: signedOut,
  sendAgain: signedOut,
  setStuckAside: signedOut,
};

export function useDiaryActions(): DiaryActions {
  return useOpenDiary()?.actions ?? SIGNED_OUT;
}

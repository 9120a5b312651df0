import type { Collection, RecordOf } from '@driver-health/core/collections';
import type { OwnFood, Profile, TimeBlock, Weighing } from '@driver-health/core/records';
import { blockRangeFor } from '@driver-health/core/rules/diaryDay';
import type { ProfileChange } from '@driver-health/core/schemas/profile';
import type { DateRange, PlainDate } from '@driver-health/core/time/dates';
import { useCallback, useEffect } from 'react';
import type { WholeCollection } from '@/storage/pages';
import { device } from '@/sync/device';
import type { DiaryActions } from '@/sync/diary';
import {
  outboxView,
  refusedProfileChange,
  refusedRecord,
  rivalRecord,
  syncSummary,
  type RefusedItem,
  type OutboxView,
  type SyncSummary,
} from '@/sync/views/outboxViews';
import { misdatedRecords, type MisdatedRecord } from '@/sync/views/clockViews';
import { dayView, type DayView } from '@/sync/views/dayViews';
import { profileOf } from '@/sync/views/profileViews';
import {
  collectionStatus,
  diaryRange,
  recordsIn,
  type DiaryRange,
  type LoadStatus,
} from '@/sync/views/recordViews';
import type { DiaryState } from '@/sync/state';
import { todayIn } from '@/sync/platform';
import { signedOut, useDiaryView, useOpenDiary } from './openDiary';

// Every hook here gives the server's records with the waiting writes laid over them.

const selectProfile = (state: DiaryState): Profile => profileOf(state, todayIn(device));
const selectMisdated = (state: DiaryState): ReturnType<typeof useMisdatedRecords> => {
  const today = todayIn(device, state.clockAheadMs);
  return { today, records: misdatedRecords(state, today) };
};
const selectTimeBlocks = (state: DiaryState, range: DateRange): readonly TimeBlock[] =>
  recordsIn(state, 'time-blocks', range);

export function useProfile(): Profile {
  return useDiaryView(selectProfile);
}

export function useRecords<C extends WholeCollection>(collection: C): readonly RecordOf[C][] {
  return useDiaryView(useCallback((state) => recordsIn(state, collection), [collection]));
}

/** Whether an empty list of such records means that there are none. */
export function useLoadStatus(collection: WholeCollection): LoadStatus {
  return useDiaryView(useCallback((state) => collectionStatus(state, collection), [collection]));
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

/** What counts to one diary day. Each list keeps its identity until it changes. */
export function useDay(day: PlainDate): DayView {
  return useRangeView(
    blockRangeFor({ from: day, to: day }),
    useCallback((state) => dayView(state, day), [day]),
  );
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

/** The version on show that a refused write lost to. */
export function useRivalVersion(item: RefusedItem): object | undefined {
  return useDiaryView(
    useCallback(
      (state) => (item.write.kind === 'profile' ? selectProfile(state) : rivalRecord(state, item)),
      [item],
    ),
  );
}

/** Entries dated in the future, and the true date as far as the device knows it. */
export function useMisdatedRecords(): { today: PlainDate; records: MisdatedRecord[] } {
  return useDiaryView(selectMisdated);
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
  noteInForm: () => () => undefined,
  holdUpdates: () => () => undefined,
  refresh: () => Promise.resolve(),
  wholeDiary: signedOut,
  searchFoods: signedOut,
  discard: signedOut,
  relist: signedOut,
  sendAgain: signedOut,
  setStuckAside: signedOut,
};

export function useDiaryActions(): DiaryActions {
  return useOpenDiary()?.actions ?? SIGNED_OUT;
}

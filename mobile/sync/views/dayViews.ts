import { entriesOn, type DayEntries } from '@driver-health/core/rules/dayTotals';
import { blockRangeFor } from '@driver-health/core/rules/diaryDay';
import { plusDays, type PlainDate } from '@driver-health/core/time/dates';
import type { DiaryState } from '../state';
import { profileOf } from './profileViews';
import { diaryRange, recordsIn, type LoadStatus } from './recordViews';

export interface DayView extends DayEntries {
  status: LoadStatus;
  target: number | null;
  hasBlocks: boolean;
}

export function dayView(state: DiaryState, day: PlainDate): DayView {
  const { nightShiftAsOneDay, dailyKcalTarget } = profileOf(state, day);
  const range = { from: day, to: day };
  const { status, timeBlocks } = diaryRange(state, range);
  // An entry of a night shift can lie on the date after its diary day.
  const entries = entriesOn(day, diaryRange(state, { from: day, to: plusDays(day, 1) }), {
    nightShiftAsOneDay,
    timeBlocks: recordsIn(state, 'time-blocks', blockRangeFor(range)),
  });
  return { ...entries, status, target: dailyKcalTarget, hasBlocks: timeBlocks.length > 0 };
}

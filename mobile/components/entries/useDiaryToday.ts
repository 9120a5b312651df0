import { blockRangeFor, diaryDayOf, type DayRules } from '@driver-health/core/rules/diaryDay';
import { periodEnding, type PlainDate } from '@driver-health/core/time/dates';
import { dateOf, type Instant } from '@driver-health/core/time/instants';
import { useProfile, useTimeBlocks } from '@/context/DiaryContext';
import { useNow } from '@/utils/useNow';

/** The present, and the diary day it belongs to, which lags the calendar until bedtime where nights are kept on one day. */
export function useDiaryToday(): { now: Instant; today: PlainDate; rules: DayRules } {
  const now = useNow();
  const { nightShiftAsOneDay } = useProfile();
  const timeBlocks = useTimeBlocks(blockRangeFor(periodEnding(dateOf(now), 1)));
  const rules = { nightShiftAsOneDay, timeBlocks };
  return { now, today: diaryDayOf(now, rules), rules };
}

import { MEAL_SLOTS, type MealSlot } from '@driver-health/core/choices';
import type { FoodLog } from '@driver-health/core/records';
import { entriesOn } from '@driver-health/core/rules/dayTotals';
import { blockRangeFor } from '@driver-health/core/rules/diaryDay';
import type { PlainDate } from '@driver-health/core/time/dates';
import { useLocalSearchParams } from 'expo-router';
import { useDateParam } from '@/components/entries/useDateParam';
import { useDiaryToday } from '@/components/entries/useDiaryToday';
import { useFirstSeen } from '@/components/entries/useFirstSeen';
import { useDiaryRange } from '@/context/DiaryContext';
import type { LoadStatus } from '@/sync/views/recordViews';

export function useMealParam(): MealSlot | undefined {
  const { meal } = useLocalSearchParams<{ meal?: string }>();
  return MEAL_SLOTS.find((slot) => slot === meal);
}

interface LoggedMeal {
  status: LoadStatus;
  day: PlainDate;
  /** Never empty. */
  logs: FoodLog[] | undefined;
}

/** The entries of the meal that the route's `meal` and `date` name. */
export function useLoggedMeal(): LoggedMeal {
  const { today, rules } = useDiaryToday();
  const day = useDateParam() ?? today;
  const meal = useMealParam();
  const nearby = useDiaryRange(blockRangeFor({ from: day, to: day }));
  const { foodLogs } = entriesOn(day, nearby, { ...rules, timeBlocks: nearby.timeBlocks });
  const logs = foodLogs.filter((log) => log.meal === meal);
  return { day, status: nearby.status, logs: useFirstSeen(logs.length > 0 ? logs : undefined) };
}

import { foodsOfMine } from '@driver-health/core/meals/dishes';
import { HABIT_DAYS, routineOf, type Routine } from '@driver-health/core/meals/routine';
import type { Food } from '@driver-health/core/records';
import { stillOnOffer } from '@driver-health/core/rules/foodLogs';
import { periodEnding, plusDays, type PlainDate } from '@driver-health/core/time/dates';
import { useMemo } from 'react';
import { useDiaryRange, useOwnFoods, useProfile, useRecords } from '@/context/DiaryContext';
import { useAfterFrame } from '@/utils/afterFrame';

/** The driver's custom foods and dishes. */
export function useMyFoods(): readonly Food[] {
  const ownFoods = useOwnFoods();
  const meals = useRecords('meals');
  return useMemo(() => foodsOfMine(ownFoods, meals), [ownFoods, meals]);
}

/** What the habits are worked out from. It follows a save a moment later, so that no tap waits for it. */
export function useRoutine(today: PlainDate): Routine {
  const { nightShiftAsOneDay } = useProfile();
  const range = { ...periodEnding(today, HABIT_DAYS), to: plusDays(today, 1) };
  const { foodLogs: logs, timeBlocks } = useAfterFrame(useDiaryRange(range));
  const mine = useMyFoods();
  return useMemo(
    () => routineOf(stillOnOffer(logs, mine), { nightShiftAsOneDay, timeBlocks }),
    [logs, mine, nightShiftAsOneDay, timeBlocks],
  );
}

import type { MealSlot } from '@driver-health/core/choices';
import { likelyFoods } from '@driver-health/core/meals/habits';
import type { Routine } from '@driver-health/core/meals/routine';
import type { FoodLog } from '@driver-health/core/records';
import { foodInHelping, helpingAgain } from '@driver-health/core/rules/foodLogs';
import type { Instant } from '@driver-health/core/time/instants';
import { useEffect, useMemo } from 'react';
import { useSearchTables } from '@/components/entries/useSearchTables';
import { useRecords } from '@/context/DiaryContext';
import { knownFood, type FoodLookup } from './suggestions';
import { useMyFoods } from './useRoutine';

/** Once the sheet is drawn, the driver's own foods are indexed for the first search. */
const WARM_UP_DELAY_MS = 150;

interface FoodHabits {
  /** The latest log of each food, the likeliest first. */
  likely: readonly FoodLog[];
  /** Null until the tables have loaded. */
  lookup: FoodLookup | null;
}

export function useFoodHabits(routine: Routine, at: Instant, meal?: MealSlot): FoodHabits {
  const tables = useSearchTables();
  const own = useMyFoods();
  const words = useRecords('food-words');
  const likely = useMemo(() => likelyFoods(at, routine, meal), [at, routine, meal]);
  const lookup = useMemo(() => {
    if (!tables) return null;
    const recent = likely.flatMap((log) => knownFood(log, own, tables) ?? foodInHelping(log) ?? []);
    const usualGrams = new Map(
      likely.flatMap(({ foodId, grams }) => (foodId && grams ? [[foodId, grams]] : [])),
    );
    const kcalOnly = likely.filter(({ grams }) => grams === null).map((log) => helpingAgain(log, own));
    return { tables, pantry: { own, recent, words, usualGrams }, kcalOnly };
  }, [tables, own, likely, words]);

  useEffect(() => {
    const idle = setTimeout(() => lookup?.tables.warmFoods(lookup.pantry), WARM_UP_DELAY_MS);
    return () => clearTimeout(idle);
  }, [lookup]);
  return { likely, lookup };
}

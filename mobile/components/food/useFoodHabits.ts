import type { MealSlot } from '@driver-health/core/choices';
import type { FoodLog } from '@driver-health/core/records';
import { earlierMeals, foodKey, latestOfEachFood } from '@driver-health/core/rules/mealHabits';
import type { PlainDate } from '@driver-health/core/time/dates';
import type { SearchTables } from '@/components/entries/useSearchTables';
import { useOwnFoods } from '@/context/DiaryContext';
import { dayText } from '@/utils/format';
import type { MealSuggestion } from './FoodSections';
import { suggestionAgain, type FoodSuggestion } from './suggestions';
import { SLOT_NAMES } from './words';

interface HabitSources {
  logs: readonly FoodLog[];
  /** Ids logged since the screen opened. They join the end of the list, so that no row moves. */
  justLogged: readonly string[];
  meal: MealSlot;
  /** The date being logged to, whose own meal is not offered again. */
  date: PlainDate;
  today: PlainDate;
  searchTables: SearchTables | null;
}

export function useFoodHabits({ logs, justLogged, meal, date, today, searchTables }: HabitSources): {
  recents: FoodSuggestion[];
  meals: MealSuggestion[];
} {
  const ownFoods = useOwnFoods();
  const before = logs.filter(({ id }) => !justLogged.includes(id));
  const known = latestOfEachFood(before, ownFoods, meal, today);
  const added = latestOfEachFood(
    logs.filter(
      (log) => justLogged.includes(log.id) && !known.some((other) => foodKey(other) === foodKey(log)),
    ),
    ownFoods,
    meal,
    today,
  );
  const suggestion = (log: FoodLog): FoodSuggestion => suggestionAgain(log, ownFoods, searchTables);
  return {
    recents: [...known, ...added].map(suggestion),
    meals: earlierMeals(before, meal, today)
      .filter((earlier) => earlier.meal !== meal || earlier.date !== date)
      .map((earlier) => ({
        title: `${SLOT_NAMES[earlier.meal]}, ${dayText(earlier.date, today)}`,
        suggestions: earlier.logs.map(suggestion),
      })),
  };
}

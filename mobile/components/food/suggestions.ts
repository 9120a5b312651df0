import type { FoodChoice, Pantry } from '@driver-health/core/foods/line/types';
import type { FoodWord } from '@driver-health/core/meals/records';
import type { Food } from '@driver-health/core/records';
import {
  foodInHelping,
  helpingAgain,
  helpingOf,
  ownFoodIn,
  type Helping,
} from '@driver-health/core/rules/foodLogs';
import type { SearchTables } from '@/components/entries/useSearchTables';

/** A row of Add food: a food with the amount that one tap would log. A kcal-only entry has no food. */
export type FoodSuggestion = Pick<FoodChoice, 'food' | 'helping'> & Partial<FoodChoice>;

/** Where typed words are looked up. */
export interface FoodLookup {
  tables: SearchTables;
  pantry: Omit<Pantry, 'words'> & { words: readonly FoodWord[] };
  /** Earlier kcal-only entries, which are found by their names. */
  kcalOnly: readonly Helping[];
}

/** A food's own entry, with all of its portions, as far as this device has it. */
export function knownFood(
  eaten: Helping,
  mine: readonly Food[],
  tables: SearchTables | null,
): Food | undefined {
  return ownFoodIn(eaten, mine) ?? tables?.everydayFood(eaten.foodId ?? '');
}

export function suggestionAgain(
  eaten: Helping,
  mine: readonly Food[],
  tables: SearchTables | null,
): FoodSuggestion {
  const known = knownFood(eaten, mine, tables);
  if (known && eaten.grams !== null) return { food: known, helping: helpingOf(known, eaten.grams) };
  return { food: foodInHelping(eaten), helping: helpingAgain(eaten, mine) };
}

export function usualSuggestion(food: Food): FoodSuggestion {
  return { food, helping: helpingOf(food, food.portions[0]?.grams ?? 100) };
}

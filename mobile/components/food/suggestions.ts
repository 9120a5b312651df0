import type { Food, FoodLog, OwnFood } from '@driver-health/core/records';
import { foodInHelping, helpingAgain, helpingOf, type Helping } from '@driver-health/core/rules/foodLogs';
import type { SearchTables } from '@/components/entries/useSearchTables';

/** A row of Add Food: a food with the amount that one tap would log. A kcal-only entry has no food. */
export interface FoodSuggestion {
  food: Food | null;
  helping: Helping;
}

/** A food's own entry, with its portions, as far as this device has it. */
export function knownFood(
  id: string | null,
  ownFoods: readonly OwnFood[],
  searchTables: SearchTables | null,
): Food | undefined {
  return id === null
    ? undefined
    : (ownFoods.find((food) => food.id === id) ?? searchTables?.everydayFood(id));
}

export function suggestionAgain(
  log: FoodLog,
  ownFoods: readonly OwnFood[],
  searchTables: SearchTables | null,
): FoodSuggestion {
  const known = knownFood(log.foodId, ownFoods, searchTables);
  if (known && log.grams !== null) return { food: known, helping: helpingOf(known, log.grams) };
  return { food: foodInHelping(log), helping: helpingAgain(log, ownFoods) };
}

export function usualSuggestion(food: Food): FoodSuggestion {
  return { food, helping: helpingOf(food, Math.round(food.portions[0]?.grams ?? 100)) };
}

/** An amount named in the search ("2 slices") comes first, then the amount last logged, then the usual one. */
export function foundSuggestion(
  food: Food,
  query: string,
  recents: readonly FoodSuggestion[],
  searchTables: SearchTables,
): FoodSuggestion {
  const { grams } = searchTables.suggestedAmount(query, food);
  const recent = recents.find(({ helping }) => helping.foodId === food.id);
  const namesAmount = (): boolean => grams !== searchTables.suggestedAmount('', food).grams;
  return recent && !namesAmount() ? recent : { food, helping: helpingOf(food, grams) };
}

export function findOnDevice(
  query: string,
  own: readonly OwnFood[],
  recents: readonly FoodSuggestion[],
  searchTables: SearchTables,
): Food[] {
  return searchTables.findFoods(query, { own, recent: recents.flatMap(({ food }) => food ?? []) });
}

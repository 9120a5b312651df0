import type { Food } from '../records';
import { EVERYDAY_ROWS } from './generated/everydayRows';
import { foodsFromRows, plainFood, type SearchableFood } from './rows';

export type { SearchableFood };

/** The foods that ship in the app. The server has the same ones under the same ids. */
export const EVERYDAY_FOODS: readonly SearchableFood[] = foodsFromRows(EVERYDAY_ROWS);

const BY_ID = new Map(EVERYDAY_FOODS.map((food) => [food.id, food]));

export function everydayEntry(id: string): SearchableFood | undefined {
  return BY_ID.get(id);
}

export function everydayFood(id: string): Food | undefined {
  const entry = BY_ID.get(id);
  return entry && plainFood(entry);
}

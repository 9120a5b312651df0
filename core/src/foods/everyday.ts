import type { Food } from '../records';
import { EVERYDAY_ROWS } from './generated/everydayRows';
import { foodsFromRows, plainFood, type SearchableFood } from './rows';

export type { SearchableFood };

/** The foods that ship in the app. The server has the same ones under the same ids. */
export const EVERYDAY_FOODS: readonly SearchableFood[] = foodsFromRows(EVERYDAY_ROWS);

const BY_ID = new Map(EVERYDAY_FOODS.map((food) => [food.id, plainFood(food)]));

export function everydayFood(id: string): Food | undefined {
  return BY_ID.get(id);
}

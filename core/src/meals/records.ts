import type { DiaryRecord } from '../records';
import type { Helping } from '../rules/foodLogs';

/** Foods that are logged together. With `servings` or `cookedGrams` it is a dish, which logs as one entry. */
export interface NamedMeal extends DiaryRecord {
  name: string;
  parts: Helping[];
  servings: number | null;
  cookedGrams: number | null;
}

/** A food at its amount, or a named meal, that the driver keeps at the top of the list. */
export interface Pin extends DiaryRecord {
  helping: Helping | null;
  mealId: string | null;
}

/** What the driver means by some words, learnt from a correction. */
export interface FoodWord extends DiaryRecord {
  words: string;
  helping: Helping;
}

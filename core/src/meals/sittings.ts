import type { MealSlot } from '../choices';
import type { FoodLog } from '../records';
import { favourites } from '../rules/favourites';
import { foodKey, type Helping } from '../rules/foodLogs';
import type { PlainDate } from '../time/dates';
import { minutesFromTo, type Instant } from '../time/instants';

/** Foods logged no further apart than this were eaten together. */
export const SITTING_MINUTES = 30;

export interface Sitting {
  meal: MealSlot;
  eatenAt: Instant;
  logs: FoodLog[];
}

/** Takes and gives oldest first. */
export function sittingsIn(logs: readonly FoodLog[]): Sitting[] {
  const sittings: Sitting[] = [];
  const latest: Partial<Record<MealSlot, Sitting>> = {};
  for (const log of logs) {
    const { meal, eatenAt } = log;
    const eaten = latest[meal]?.logs;
    if (eaten && minutesFromTo(eaten.at(-1)!.eatenAt, eatenAt) <= SITTING_MINUTES) eaten.push(log);
    else sittings.push((latest[meal] = { meal, eatenAt, logs: [log] }));
  }
  return sittings;
}

/** The same for the same foods, whatever their order and amounts. */
export function menuKey(helpings: readonly Helping[]): string {
  return helpings.map(foodKey).sort().join();
}

/** Different meals of several foods, to log again: this slot's first, the usual and the latest leading. */
export function earlierMeals(logs: readonly FoodLog[], meal: MealSlot, today: PlainDate): Sitting[] {
  const meals = sittingsIn(logs).filter((sitting) => sitting.logs.length > 1);
  return favourites(meals, today, {
    keyOf: (sitting) => `${sitting.meal} ${menuKey(sitting.logs)}`,
    timeOf: (sitting) => sitting.eatenAt,
  }).sort((a, b) => Number(b.meal === meal) - Number(a.meal === meal));
}

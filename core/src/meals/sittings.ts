import type { MealSlot } from '../choices';
import type { FoodLog } from '../records';
import { diaryDayOf, type DayRules } from '../rules/diaryDay';
import { favourites } from '../rules/favourites';
import { foodKey, type Helping } from '../rules/foodLogs';
import { daysFromTo, plusDays, type PlainDate } from '../time/dates';
import { clockOf, dateOf, editedInstant, minutesFromTo, type Instant } from '../time/instants';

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

/** Different meals of several foods, to log again as `meal` on `day`: that slot's first. */
export function earlierMeals(
  meal: MealSlot,
  day: PlainDate,
  { logs, rules }: { logs: readonly FoodLog[]; rules: DayRules },
): Sitting[] {
  const others = logs.filter((log) => log.meal !== meal || diaryDayOf(log.eatenAt, rules) !== day);
  const meals = sittingsIn(others).filter((sitting) => sitting.logs.length > 1);
  return favourites(meals, day, {
    keyOf: (sitting) => `${sitting.meal} ${menuKey(sitting.logs)}`,
    timeOf: (sitting) => sitting.eatenAt,
  }).sort((a, b) => Number(b.meal === meal) - Number(a.meal === meal));
}

/** A meal's entries, with the first moved to `start`. If only its date changes, each keeps its own time of day. */
export function retimed(logs: readonly FoodLog[], start: Instant): FoodLog[] {
  const was = logs[0]!.eatenAt;
  if (clockOf(was) !== clockOf(start)) return logs.map((log) => ({ ...log, eatenAt: start }));
  const days = daysFromTo(dateOf(was), dateOf(start));
  return logs.map((log) => ({
    ...log,
    eatenAt: editedInstant(log.eatenAt, plusDays(dateOf(log.eatenAt), days), clockOf(log.eatenAt)),
  }));
}

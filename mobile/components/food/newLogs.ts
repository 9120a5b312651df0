import type { MealSlot } from '@driver-health/core/choices';
import type { Food, FoodLog } from '@driver-health/core/records';
import { helpingAgain, type Helping } from '@driver-health/core/rules/foodLogs';
import type { Instant } from '@driver-health/core/time/instants';
import { newId } from '@/storage/newId';

export type NewLog = Omit<FoodLog, 'editedAt'>;

export interface MealTime {
  meal: MealSlot;
  eatenAt: Instant;
}

/** Entries for some helpings. Those of one moment are listed by id, so sorted ids keep them in order. */
export function newLogs(helpings: readonly Helping[], when: MealTime, mine: readonly Food[]): NewLog[] {
  const ids = helpings.map(() => newId()).sort();
  return helpings.map((helping, index) => ({ ...helpingAgain(helping, mine), ...when, id: ids[index]! }));
}

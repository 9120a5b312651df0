import { roundHalfUp, sumOf } from '../numbers';
import type { Activity, FoodLog, Nutrients } from '../records';
import type { PlainDate } from '../time/dates';
import { diaryDayOf, type DayRules } from './diaryDay';

export interface DayEntries {
  foodLogs: readonly FoodLog[];
  activities: readonly Activity[];
}

export function entriesOn(day: PlainDate, { foodLogs, activities }: DayEntries, rules: DayRules): DayEntries {
  return {
    foodLogs: foodLogs.filter((log) => diaryDayOf(log.eatenAt, rules) === day),
    activities: activities.filter((activity) => diaryDayOf(activity.doneAt, rules) === day),
  };
}

/** Adds up entries as they are shown, each already a whole number. */
export function totalKcal(entries: readonly { kcal: number }[]): number {
  return sumOf(entries, (entry) => entry.kcal);
}

/** Negative while there is energy left. */
export function energyBalance({ foodLogs, activities }: DayEntries, target: number): number {
  return totalKcal(foodLogs) - totalKcal(activities) - target;
}

export type EnergyVerdict = 'deficit' | 'balanced' | 'surplus';

/** Balanced is within 10 % of the target, both ends included. */
export function energyVerdict(netKcal: number, target: number): EnergyVerdict {
  const excess = roundHalfUp(netKcal - target, 6);
  if (Math.abs(excess) <= roundHalfUp(target / 10, 6)) return 'balanced';
  return excess > 0 ? 'surplus' : 'deficit';
}

/** Grams of one nutrient in some amounts of food. Entries without the figure add nothing. */
export function nutrientGrams(
  amounts: readonly (Nutrients & { grams: number | null })[],
  nutrient: keyof Nutrients,
): number {
  return sumOf(amounts, (amount) => ((amount[nutrient] ?? 0) * (amount.grams ?? 0)) / 100);
}

const KCAL_PER_GRAM: Record<keyof Nutrients, number> = { proteinG: 4, fatG: 9, carbsG: 4 };

/** How much of the energy eaten came from a nutrient, from 0 to 1. */
export function nutrientShare(logs: readonly FoodLog[], nutrient: keyof Nutrients): number {
  return Math.min(
    1,
    (nutrientGrams(logs, nutrient) * KCAL_PER_GRAM[nutrient]) / (totalKcal(logs) || Infinity),
  );
}

/** The energy that the nutrients' totals leave out, in whole or in part. */
export function kcalWithoutNutrients(logs: readonly FoodLog[]): number {
  return totalKcal(logs.filter(({ proteinG, fatG, carbsG }) => [proteinG, fatG, carbsG].includes(null)));
}

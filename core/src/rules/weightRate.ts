import { meanOf, roundHalfUp, sumOf } from '../numbers';
import { dayNumber, daysFromTo, plusDays, type DateRange, type PlainDate } from '../time/dates';
import { weighingsBehind, type DatedKg } from './weightTrend';

export const RATE = {
  leastDays: 14,
  leastWeighings: 4,
  usualDays: 28,
  staleAfterDays: 21,
  steadyBelowKg: 0.1,
} as const;

/** From the first weighing that it rests on to the last. */
export interface WeightRate extends DateRange {
  kgPerWeek: number;
}

/** Least squares. The fading trend starts late, so its own change would understate the first weeks by a third. */
function kgPerDay(weighings: readonly DatedKg[]): number {
  const points = weighings.map(({ date, kg }) => ({ day: dayNumber(date), kg }));
  const middle = meanOf(points, ({ day }) => day)!;
  return (
    sumOf(points, ({ day, kg }) => (day - middle) * kg) / sumOf(points, ({ day }) => (day - middle) ** 2)
  );
}

/** The trend's slope over four weeks, or over four weighings where they are further apart. Null with too few. */
export function weightRateOn(weighings: readonly DatedKg[], date: PlainDate): WeightRate | null {
  const recent = weighingsBehind(weighings, { from: date, to: date });
  if (recent.length < RATE.leastWeighings) return null;
  const to = recent.at(-1)!.date;
  const usualFrom = plusDays(to, -RATE.usualDays);
  const used = recent.filter(
    (weighing, index) => weighing.date >= usualFrom || index >= recent.length - RATE.leastWeighings,
  );
  const from = used[0]!.date;
  if (daysFromTo(from, to) < RATE.leastDays || daysFromTo(to, date) > RATE.staleAfterDays) return null;
  return { from, to, kgPerWeek: roundHalfUp(kgPerDay(used) * 7, 2) };
}

export function isSteady(kgPerWeek: number): boolean {
  return Math.abs(kgPerWeek) < RATE.steadyBelowKg;
}

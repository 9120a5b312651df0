import { LIMITS } from '../limits';
import { roundHalfUp } from '../numbers';
import type { Weighing } from '../records';
import { dayNumber, plusDays, type DateRange, type PlainDate } from '../time/dates';
import { shownKg, weighingOn } from './body';

export const JUMP_KG = 5;
export const STEP_KG = 0.1;
/** After this many days, a weighing has half of its first pull on the trend. */
export const TREND_HALF_LIFE_DAYS = 7;
/** Older weighings have too little pull left to show. */
export const TREND_MEMORY_DAYS = 12 * TREND_HALF_LIFE_DAYS;

export type DatedKg = Pick<Weighing, 'date' | 'kg'>;

export interface TrendPoint extends DatedKg {
  trendKg: number;
}

export interface WeightCourse {
  points: TrendPoint[];
  first: TrendPoint;
  latest: TrendPoint;
  changeKg: number;
}

export function kgChange(from: number, to: number): number {
  return roundHalfUp(shownKg(to) - shownKg(from), 1);
}

/**
 * Takes weighings one by one, oldest first, and gives the trend after each: their mean, fading by their
 * age in days, so that gaps in the diary do not bend it.
 */
export function trendFollower(): (weighing: DatedKg) => number {
  let [sum, pull, lastDay] = [0, 0, -Infinity];
  return ({ date, kg }) => {
    const day = dayNumber(date);
    const fade = 0.5 ** ((day - lastDay) / TREND_HALF_LIFE_DAYS);
    [sum, pull, lastDay] = [sum * fade + kg, pull * fade + 1, day];
    return sum / pull;
  };
}

export function withTrend(weighings: readonly DatedKg[]): TrendPoint[] {
  const trendAfter = trendFollower();
  return weighings.map(({ date, kg }) => ({ date, kg, trendKg: roundHalfUp(trendAfter({ date, kg }), 2) }));
}

/** Searches from the newest, so that the years before the range cost nothing. */
export function weighingsIn<T extends DatedKg>(weighings: readonly T[], { from, to }: DateRange): T[] {
  return weighings.slice(
    weighings.findLastIndex(({ date }) => date < from) + 1,
    weighings.findLastIndex(({ date }) => date <= to) + 1,
  );
}

/** The weighings that the trend within a range rests on. */
export function weighingsBehind(weighings: readonly DatedKg[], { from, to }: DateRange): DatedKg[] {
  return weighingsIn(weighings, { from: plusDays(from, -TREND_MEMORY_DAYS), to });
}

/** The weights of a period, or null if it has none. The trend also remembers those before it. */
export function weightCourse(weighings: readonly DatedKg[], period: DateRange): WeightCourse | null {
  const points = withTrend(weighingsBehind(weighings, period)).filter(({ date }) => date >= period.from);
  const [first, latest] = [points[0], points.at(-1)];
  return first && latest ? { points, first, latest, changeKg: kgChange(first.kg, latest.kg) } : null;
}

export interface WeighingChecks {
  /** Another weighing on that date, which this one would replace. */
  replaces: Weighing | undefined;
  /** The weighing from an earlier day, if this one is over 5 kg from it: likely a slip of the thumb. */
  jumpsFrom: Weighing | undefined;
}

export function weighingChecks(
  weighing: DatedKg & { id: string },
  weighings: readonly Weighing[],
): WeighingChecks {
  const others = weighings.filter(({ id }) => id !== weighing.id);
  const inForce = weighingOn(
    others.filter(({ date }) => date !== weighing.date),
    weighing.date,
  );
  const alreadyAccepted = weighings.some(({ id, kg }) => id === weighing.id && kg === weighing.kg);
  const jumps = inForce && !alreadyAccepted && Math.abs(kgChange(inForce.kg, weighing.kg)) > JUMP_KG;
  return {
    replaces: others.find(({ date }) => date === weighing.date),
    jumpsFrom: jumps ? inForce : undefined,
  };
}

export function weighingDateProblem(date: PlainDate, today: PlainDate): string | null {
  return date > today ? 'A weight cannot be logged for a future date.' : null;
}

export function steppedKg(kg: number, steps: number): number {
  return Math.min(LIMITS.kg.max, Math.max(LIMITS.kg.min, roundHalfUp(kg + steps * STEP_KG, 1)));
}

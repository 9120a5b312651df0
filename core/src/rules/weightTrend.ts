import { LIMITS } from '../limits';
import { roundHalfUp } from '../numbers';
import type { Weighing } from '../records';
import { daysFromTo, isInRange, type DateRange, type PlainDate } from '../time/dates';
import { weighingOn } from './body';

export const JUMP_KG = 5;
export const STEP_KG = 0.1;
/** After this many days, a weighing has half of its first pull on the trend. */
export const TREND_HALF_LIFE_DAYS = 7;

type DatedKg = Pick<Weighing, 'date' | 'kg'>;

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
  return roundHalfUp(to - from, 2);
}

/** A mean of the weighings so far, fading by their age in days, so that gaps in the diary do not bend it. */
export function withTrend(weighings: readonly DatedKg[]): TrendPoint[] {
  let [sum, pull] = [0, 0];
  return weighings.map(({ date, kg }, index) => {
    const fade = 0.5 ** (daysFromTo(weighings[index - 1]?.date ?? date, date) / TREND_HALF_LIFE_DAYS);
    [sum, pull] = [sum * fade + kg, pull * fade + 1];
    return { date, kg, trendKg: roundHalfUp(sum / pull, 2) };
  });
}

/** The weights of a period, or null if it has none. The trend also remembers those before it. */
export function weightCourse(weighings: readonly DatedKg[], period: DateRange): WeightCourse | null {
  const points = withTrend(weighings).filter(({ date }) => isInRange(date, period));
  const [first, latest] = [points[0], points.at(-1)];
  return first && latest ? { points, first, latest, changeKg: kgChange(first.kg, latest.kg) } : null;
}

export interface WeighingChecks {
  /** Another weighing on that date, which this one would replace. */
  replaces: Weighing | undefined;
  /** The weighing in force on that date, if this one is over 5 kg from it: likely a slip of the thumb. */
  jumpsFrom: Weighing | undefined;
}

export function weighingChecks(
  weighing: DatedKg & { id: string },
  weighings: readonly Weighing[],
): WeighingChecks {
  const others = weighings.filter(({ id }) => id !== weighing.id);
  const inForce = weighingOn(others, weighing.date);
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

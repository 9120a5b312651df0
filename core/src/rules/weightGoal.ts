import type { Profile, TargetSettings, PacedGoal } from '../records';
import type { PlainDate } from '../time/dates';
import { ageOn, bodyMassIndex, LOWEST_NORMAL_BMI, shownKg, weighingOn, type Body } from './body';
import { kgChange, trendFollower, weighingsBehind, weighingsIn, type DatedKg } from './weightTrend';

export const ADULT_AGE = 18;
/** A goal nearer than this to the weight at its start asks for no change. */
const LEAST_CHANGE_KG = 0.5;
/** A weight this near to the goal shows as the same figure. */
const ROUNDING_KG = 0.05;

export type TargetProfile = Pick<Profile, 'heightCm' | 'birthDate' | 'gender' | 'history'>;

export interface GoalInForce extends PacedGoal {
  since: PlainDate;
  startKg: number;
  /** −1 to lose weight, 1 to gain. */
  direction: -1 | 1;
  /** It stays reached, so that a rebound does not switch the target to and fro. */
  reachedOn: PlainDate | null;
}

export function isSameGoal(a: PacedGoal | null | undefined, b: PacedGoal | null | undefined): boolean {
  return a?.kg === b?.kg && a?.kgPerWeek === b?.kgPerWeek;
}

function lowestGoalKg(heightCm: number): number {
  const nearest = shownKg((LOWEST_NORMAL_BMI - 0.05) * (heightCm / 100) ** 2);
  return bodyMassIndex(nearest, heightCm) < LOWEST_NORMAL_BMI ? shownKg(nearest + 0.1) : nearest;
}

/** Judges by as much of the body as is known. */
export function goalProblem(
  goalKg: number,
  { kg, heightCm, age }: Partial<Omit<Body, 'gender'>>,
): string | null {
  if (kg && age && age < ADULT_AGE && goalKg < kg) {
    return `Under ${ADULT_AGE}, the app sets no goal to lose weight. A doctor can advise you.`;
  }
  if (heightCm && bodyMassIndex(goalKg, heightCm) < LOWEST_NORMAL_BMI) {
    return `At your height the lowest goal is ${lowestGoalKg(heightCm)} kg, a BMI of ${LOWEST_NORMAL_BMI}.`;
  }
  return null;
}

/** The goal of a date, with the day on which it was set. Another weight or pace is a new goal. */
export function goalSetting(
  history: readonly TargetSettings[],
  date: PlainDate,
): (PacedGoal & { since: PlainDate }) | null {
  const rows = history.filter(({ from }) => from <= date);
  const goal = rows.at(-1)?.weightGoal;
  if (!goal) return null;
  const first = rows.findLastIndex((row) => !isSameGoal(row.weightGoal, goal)) + 1;
  return { ...goal, since: rows[first]!.from };
}

function dateReached(
  { kg: goalKg, since, startKg, direction }: Omit<GoalInForce, 'reachedOn'>,
  weighings: readonly DatedKg[],
  to: PlainDate,
): PlainDate | null {
  if (Math.abs(kgChange(startKg, goalKg)) < LEAST_CHANGE_KG) return since;
  const isThere = (kg: number): boolean => (goalKg - kg) * direction < ROUNDING_KG;
  // The trend cannot arrive before a weighing has, so most of the time it need not be worked out.
  const from = weighingsIn(weighings, { from: since, to }).find(({ kg }) => isThere(kg))?.date;
  if (!from) return null;
  const trendAfter = trendFollower();
  const arrival = weighingsBehind(weighings, { from, to }).find(
    (weighing) => isThere(trendAfter(weighing)) && isThere(weighing.kg) && weighing.date >= from,
  );
  return arrival?.date ?? null;
}

/** The goal as it stood on a date. One that a corrected height or birth date rules out does not count. */
export function goalOn(
  { heightCm, birthDate, history }: TargetProfile,
  weighings: readonly DatedKg[],
  date: PlainDate,
): GoalInForce | null {
  const setting = goalSetting(history, date);
  const startKg = setting && weighingOn(weighings, setting.since)?.kg;
  if (!startKg || !heightCm || !birthDate) return null;
  if (goalProblem(setting.kg, { kg: startKg, heightCm, age: ageOn(birthDate, date) })) return null;
  const goal = { ...setting, startKg, direction: setting.kg < startKg ? -1 : 1 } as const;
  return { ...goal, reachedOn: dateReached(goal, weighings, date) };
}

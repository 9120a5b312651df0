import type { EverydayLevel } from '../choices';
import { LIMITS } from '../limits';
import { roundHalfUp } from '../numbers';
import type { TargetSettings } from '../records';
import { plusDays, type PlainDate } from '../time/dates';
import { ageOn, restingKcal, weighingOn, type Body } from './body';
import { goalOn, goalSetting, type GoalInForce, type TargetProfile } from './weightGoal';
import { TREND_MEMORY_DAYS, type DatedKg } from './weightTrend';

export const LEVEL_FACTORS: Record<EverydayLevel, number> = { low: 1.3, medium: 1.5, high: 1.7 };
export const KCAL_IN_A_KG = 7700;
export const LOWEST_TARGET = LIMITS.kcalTargetOverride.min;

/** A day's target, with each step that leads to it. */
export interface TargetWorking {
  body: Body;
  level: EverydayLevel;
  /** The target that keeps the weight as it is. */
  upkeep: number;
  goal: GoalInForce | null;
  /** The kcal a day that the goal's pace adds; negative for a loss, and 0 once it is reached. */
  goalKcal: number;
  /** Whether the lowest target holds back some of that. */
  floored: boolean;
  calculated: number;
  own: number | null;
}

/** The kg a week that eating so many kcal a day above upkeep comes to. */
export function weeklyKgOf(dailyKcal: number): number {
  return roundHalfUp((dailyKcal * 7) / KCAL_IN_A_KG, 2);
}

export function calculatedTarget(body: Body, level: EverydayLevel, goalKcal = 0): number {
  return roundHalfUp(restingKcal(body) * LEVEL_FACTORS[level] + goalKcal, -1);
}

/** The settings in force on a date. Days before the first row use the first, but a goal has a beginning. */
export function settingsOn(history: readonly TargetSettings[], date: PlainDate): TargetSettings | undefined {
  return (
    history.findLast((row) => row.from <= date) ?? (history[0] && { ...history[0], weightGoal: undefined })
  );
}

/** From what was in force on that day; null while something is missing. Takes weighings oldest first. */
export function targetWorkingOn(
  profile: TargetProfile,
  weighings: readonly DatedKg[],
  date: PlainDate,
): TargetWorking | null {
  const { heightCm, birthDate, gender, history } = profile;
  const settings = settingsOn(history, date);
  const kg = weighingOn(weighings, date)?.kg;
  if (!settings?.activityLevel || !kg || !heightCm || !birthDate || !gender) return null;

  const { activityLevel: level, kcalTargetOverride: own } = settings;
  const body = { kg, heightCm, gender, age: ageOn(birthDate, date) };
  const goal = goalOn(profile, weighings, date);
  const goalKcal = goal && !goal.reachedOn ? (goal.direction * goal.kgPerWeek * KCAL_IN_A_KG) / 7 : 0;
  const upkeep = calculatedTarget(body, level);
  const atPace = calculatedTarget(body, level, goalKcal);
  // Where upkeep itself is below the lowest target, a goal to lose weight must not raise it.
  const calculated = Math.max(atPace, Math.min(upkeep, LOWEST_TARGET));
  return { body, level, upkeep, goal, goalKcal, floored: calculated > atPace, calculated, own };
}

/** An own target wins, and needs no weight. */
export function targetOn(
  profile: TargetProfile,
  weighings: readonly DatedKg[],
  date: PlainDate,
): number | null {
  const own = settingsOn(profile.history, date)?.kcalTargetOverride;
  return own ?? targetWorkingOn(profile, weighings, date)?.calculated ?? null;
}

/** A date's target needs only the weighing in force on the day that this gives, and those after it. */
export function weighingsNeededFrom(history: readonly TargetSettings[], date: PlainDate): PlainDate {
  const goal = goalSetting(history, date);
  return goal ? plusDays(goal.since, -TREND_MEMORY_DAYS) : date;
}

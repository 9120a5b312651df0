import { daysFromTo, plusDays, type PlainDate } from '../time/dates';
import { bmiCategory, bodyMassIndex, weighingOn, type BmiCategory } from './body';
import { targetWorkingOn, weeklyKgOf, type TargetWorking } from './target';
import type { GoalInForce, TargetProfile } from './weightGoal';
import { isSteady, RATE, weightRateOn, type WeightRate } from './weightRate';
import { kgChange, trendFollower, weighingsBehind, weighingsIn, type DatedKg } from './weightTrend';

const ON_TRACK = { leastShareOfPace: 2 / 3, mostKgAbovePace: 0.25 };
const FURTHEST_ESTIMATE_DAYS = 5 * 365;
const TOWARDS_NORMAL: Record<BmiCategory, number> = { under: 1, normal: 0, over: -1, obese: -1 };

/** `untold`: there is no rate, or the goal is too new to have shown in it. */
export type GoalStanding = 'reached' | 'untold' | 'away' | 'steady' | 'slower' | 'onTrack' | 'faster';

export interface GoalOutlook extends GoalInForce {
  standing: GoalStanding;
  /** From the latest weighing, and from the trend; 0 once it is there. */
  kgToGo: number;
  trendKgToGo: number;
  /** Only while the trend moves towards the goal. */
  expectedOn: PlainDate | null;
}

export interface WeightProgress {
  latest: DatedKg;
  trendKg: number;
  bmi: number;
  rate: WeightRate | null;
  goal: GoalOutlook | null;
  target: TargetWorking;
  /** The sign of a welcome change: towards the goal or, without one, a normal BMI. */
  welcome: number;
}

function standingOf(goal: GoalInForce, target: TargetWorking, rate: WeightRate | null): GoalStanding {
  if (goal.reachedOn) return 'reached';
  if (!rate) return 'untold';
  const towards = rate.kgPerWeek * goal.direction;
  // Someone who keeps to the lowest target must not be told to do more.
  const pace = target.floored ? weeklyKgOf(target.upkeep - target.calculated) : goal.kgPerWeek;
  if (towards > goal.kgPerWeek + ON_TRACK.mostKgAbovePace) return 'faster';
  if (!isSteady(towards) && towards >= pace * ON_TRACK.leastShareOfPace) return 'onTrack';
  if (daysFromTo(goal.since, rate.to) < RATE.leastDays) return 'untold';
  if (isSteady(towards)) return 'steady';
  return towards > 0 ? 'slower' : 'away';
}

function expectedDate(
  goal: GoalInForce,
  kgToGo: number,
  rate: WeightRate | null,
  date: PlainDate,
): PlainDate | null {
  if (!rate || goal.reachedOn || rate.kgPerWeek * goal.direction < RATE.steadyBelowKg) return null;
  const days = Math.ceil((kgToGo / Math.abs(rate.kgPerWeek)) * 7) - daysFromTo(rate.to, date);
  return days > FURTHEST_ESTIMATE_DAYS ? null : plusDays(date, Math.max(1, days));
}

/** Where the weight stood on a date, and where it was heading. Null without a weighing. */
export function weightProgressOn(
  profile: TargetProfile,
  weighings: readonly DatedKg[],
  date: PlainDate,
): WeightProgress | null {
  const latest = weighingOn(weighings, date);
  const target = targetWorkingOn(profile, weighings, date);
  if (!latest || !target) return null;

  const { goal } = target;
  const trendKg = weighingsBehind(weighings, { from: latest.date, to: latest.date })
    .map(trendFollower())
    .at(-1)!;
  const bmi = bodyMassIndex(latest.kg, target.body.heightCm);
  // As soon as it can be, a goal is judged without the weeks before it.
  const rate =
    (goal && weightRateOn(weighingsIn(weighings, { from: goal.since, to: date }), date)) ??
    weightRateOn(weighings, date);
  const welcome = goal && !goal.reachedOn ? goal.direction : TOWARDS_NORMAL[bmiCategory(bmi)];
  const progress = { latest, trendKg, bmi, rate, target, welcome };
  if (!goal) return { ...progress, goal: null };

  const gapFrom = (kg: number): number => Math.max(0, kgChange(kg, goal.kg) * goal.direction);
  const [kgToGo, trendKgToGo] = [gapFrom(latest.kg), gapFrom(trendKg)];
  const expectedOn = expectedDate(goal, trendKgToGo || kgToGo, rate, date);
  return {
    ...progress,
    goal: { ...goal, kgToGo, trendKgToGo, expectedOn, standing: standingOf(goal, target, rate) },
  };
}

import { meanOf, roundHalfUp } from '../numbers';
import { datesIn, daysFromTo, type PlainDate } from '../time/dates';
import type { EnergyVerdict } from './dayTotals';
import { targetWorkingOn, weeklyKgOf } from './target';
import type { TargetProfile } from './weightGoal';
import { weightProgressOn } from './weightProgress';
import { weightRateOn } from './weightRate';
import type { DatedKg } from './weightTrend';

const LEAST_DAYS = 21;
const TOLERATED_KG_A_WEEK = 0.25;

export interface WeightDissent {
  kgPerWeek: number;
  intendedKgPerWeek: number;
  weeks: number;
  /** Whether the scales point to more food than the diary does. */
  heavier: boolean;
}

/** What the scales say, where they contradict a verdict. They are held against what the targets of those weeks intend. */
export function weightDissent(
  verdict: EnergyVerdict,
  profile: TargetProfile,
  weighings: readonly DatedKg[],
  today: PlainDate,
): WeightDissent | null {
  // The rate that Weight shows comes first, so that the two views give one figure.
  const rate = [weightProgressOn(profile, weighings, today)?.rate, weightRateOn(weighings, today)].find(
    (span) => span && daysFromTo(span.from, span.to) >= LEAST_DAYS,
  );
  if (!rate) return null;
  const intendedKcal = meanOf(datesIn(rate), (date) => {
    const target = targetWorkingOn(profile, weighings, date);
    return target ? (target.own ?? target.calculated) - target.upkeep : 0;
  })!;
  const intendedKgPerWeek = weeklyKgOf(intendedKcal);
  const unexplained = roundHalfUp(rate.kgPerWeek - intendedKgPerWeek, 2);
  const heavier = unexplained > 0;
  if (Math.abs(unexplained) <= TOLERATED_KG_A_WEEK || verdict === (heavier ? 'surplus' : 'deficit'))
    return null;
  return {
    kgPerWeek: rate.kgPerWeek,
    intendedKgPerWeek,
    weeks: roundHalfUp(daysFromTo(rate.from, rate.to) / 7),
    heavier,
  };
}

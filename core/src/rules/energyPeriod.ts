import { meanOf } from '../numbers';
import { datesIn, type DateRange, type PlainDate } from '../time/dates';
import { energyVerdict, entriesOn, totalKcal, type DayEntries, type EnergyVerdict } from './dayTotals';
import type { DayRules } from './diaryDay';
import { MIN_ANALYSIS_DAYS } from './rhythm';

export interface EnergyDay {
  date: PlainDate;
  /** Null when no food is logged: missing is not zero. */
  intake: number | null;
  expenditure: number;
  target: number | null;
}

export interface EnergyAssessment {
  verdict: EnergyVerdict;
  /** Means over the days that count. */
  intake: number;
  expenditure: number;
  target: number;
  days: number;
  /** True while the unfinished today has to make up the three days. */
  soFar: boolean;
}

export function energyDays(
  period: DateRange,
  diary: DayEntries & DayRules,
  targetFor: (date: PlainDate) => number | null,
): EnergyDay[] {
  return datesIn(period).map((date) => {
    const { foodLogs, activities } = entriesOn(date, diary, diary);
    const intake = foodLogs.length === 0 ? null : totalKcal(foodLogs);
    return { date, intake, expenditure: totalKcal(activities), target: targetFor(date) };
  });
}

/** Judges the days that have food and a target. Null with fewer than three. */
export function assessEnergy(days: readonly EnergyDay[], today: PlainDate): EnergyAssessment | null {
  const logged = days.filter((day) => day.intake !== null && day.target !== null);
  const finished = logged.filter((day) => day.date < today);
  const soFar = finished.length < MIN_ANALYSIS_DAYS;
  const counted = soFar ? logged : finished;
  if (counted.length < MIN_ANALYSIS_DAYS) return null;

  const mean = (key: 'intake' | 'expenditure' | 'target'): number => meanOf(counted, (day) => day[key]!)!;
  const [intake, expenditure, target] = [mean('intake'), mean('expenditure'), mean('target')];
  return {
    verdict: energyVerdict(intake - expenditure, target),
    intake,
    expenditure,
    target,
    days: counted.length,
    soFar,
  };
}

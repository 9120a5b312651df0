import { meanOf, roundHalfUp } from '../numbers';
import type { Activity, DayMark, FoodLog } from '../records';
import { datesIn, type DateRange, type PlainDate } from '../time/dates';
import { epochOf } from '../time/instants';
import { energyVerdict, totalKcal, type DayEntries, type EnergyVerdict } from './dayTotals';
import { diaryDayOf, type DayRules } from './diaryDay';

/** Rhythm and Energy say nothing from fewer days. */
export const MIN_ANALYSIS_DAYS = 3;
const COMPLETE_FROM_SHARE = 0.5;

export type DayStanding = 'counted' | 'incomplete' | 'leftOut' | 'unfinished' | 'noFood';

export interface EnergyDay {
  date: PlainDate;
  foodLogs: readonly FoodLog[];
  /** Null when no food is logged: missing is not zero. */
  intake: number | null;
  expenditure: number;
  target: number | null;
  standing: DayStanding;
}

export interface EnergyAssessment {
  verdict: EnergyVerdict;
  /** Means over the days that count, in whole kcal. */
  intake: number;
  expenditure: number;
  target: number;
  days: number;
  /** True while the unfinished today has to make up the three days. */
  soFar: boolean;
}

export function entriesByDay(
  period: DateRange,
  diary: DayEntries & DayRules,
): (DayEntries & { date: PlainDate })[] {
  const days = datesIn(period).map((date) => ({
    date,
    foodLogs: [] as FoodLog[],
    activities: [] as Activity[],
  }));
  const byDate = new Map(days.map((day) => [day.date, day]));
  for (const log of diary.foodLogs) byDate.get(diaryDayOf(log.eatenAt, diary))?.foodLogs.push(log);
  for (const done of diary.activities) byDate.get(diaryDayOf(done.doneAt, diary))?.activities.push(done);
  return days;
}

/** Half a diary is not half a diet. */
export function looksIncomplete({ intake, target }: Pick<EnergyDay, 'intake' | 'target'>): boolean {
  return target !== null && (intake ?? 0) < target * COMPLETE_FROM_SHARE;
}

function standingOfDay(
  day: Omit<EnergyDay, 'standing'>,
  marks: readonly DayMark[],
  today: PlainDate,
): DayStanding {
  if (day.intake === null) return 'noFood';
  const [mark] = marks
    .filter(({ date }) => date === day.date)
    .sort((a, b) => epochOf(b.editedAt) - epochOf(a.editedAt));
  if (mark && !mark.counts) return 'leftOut';
  if (day.date >= today) return 'unfinished';
  return !mark && looksIncomplete(day) ? 'incomplete' : 'counted';
}

export function energyDays(
  period: DateRange,
  diary: DayEntries & DayRules & { dayMarks: readonly DayMark[] },
  targetFor: (date: PlainDate) => number | null,
  today: PlainDate,
): EnergyDay[] {
  const marks = diary.dayMarks.filter(({ date }) => date >= period.from);
  return entriesByDay(period, diary).map(({ date, foodLogs, activities }) => {
    const intake = foodLogs.length === 0 ? null : totalKcal(foodLogs);
    const day = { date, foodLogs, intake, expenditure: totalKcal(activities), target: targetFor(date) };
    return { ...day, standing: standingOfDay(day, marks, today) };
  });
}

/** Judges the days that count and have a target. Null with fewer than three. */
export function assessEnergy(days: readonly EnergyDay[]): EnergyAssessment | null {
  const logged = days.filter((day) => day.intake !== null && day.target !== null);
  const soFar = logged.filter(({ standing }) => standing === 'counted').length < MIN_ANALYSIS_DAYS;
  // Half a today may be the third day of a new diary, but never stands in for another half-logged day.
  const helpsOut = (day: EnergyDay): boolean =>
    soFar && day.standing === 'unfinished' && (logged.length === MIN_ANALYSIS_DAYS || !looksIncomplete(day));
  const counted = logged.filter((day) => day.standing === 'counted' || helpsOut(day));
  if (counted.length < MIN_ANALYSIS_DAYS) return null;

  const mean = (key: 'intake' | 'expenditure' | 'target'): number =>
    roundHalfUp(meanOf(counted, (day) => day[key]!)!);
  const [intake, expenditure, target] = [mean('intake'), mean('expenditure'), mean('target')];
  const verdict = energyVerdict(intake - expenditure, target);
  return { verdict, intake, expenditure, target, days: counted.length, soFar };
}

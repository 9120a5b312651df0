import { meanOf, roundHalfUp, sumOf } from '../numbers';
import type { FoodLog, TimeBlock } from '../records';
import { spanMinutes, type Span } from '../shifts/blocks';
import { dutiesOf, gapBetween } from '../shifts/duties';
import { strainsOf } from '../shifts/strain';
import { clockOf, dateOf, type Instant } from '../time/instants';
import { totalKcal, type DayEntries } from './dayTotals';
import type { DayRules } from './diaryDay';
import { MIN_ANALYSIS_DAYS, type EnergyDay } from './energyPeriod';
import { isOver, RHYTHM, rhythmDays, rhythmPeriod, type RhythmDay } from './rhythmDays';
import { compareKinds, type KindComparison } from './rhythmKinds';
import {
  meanSleep,
  minutesSlept,
  sleepAfterNights,
  type MeanSleep,
  type SleepAfterNights,
} from './rhythmSleep';

export interface Rhythm {
  /** The mean per date with sleep. Missing days do not count as zero. */
  sleep: MeanSleep | null;
  /** The dates left out of that mean for having only naps. */
  napDays: number;
  afterNights: SleepAfterNights;
  nightEating: { percent: number; nightKcal: number; kcal: number; high: boolean } | null;
  longShifts: { count: number; duties: number };
  /** The latest rest under 11 hours, and the latest break within a duty. */
  shortGaps: { rest: Span | null; splitBreak: Span | null };
  /** Null when no activity is logged. */
  activity: { workDays: ActiveDays; daysOff: ActiveDays; weeklyMinutes: number } | null;
  kinds: KindComparison | null;
}

export interface ActiveDays {
  days: number;
  meanMinutes: number | null;
}

function nightEatingShare(logs: readonly FoodLog[]): Rhythm['nightEating'] {
  if (logs.length === 0) return null;
  const atNight = ({ eatenAt }: FoodLog): boolean =>
    clockOf(eatenAt) >= RHYTHM.nightEatingFrom || clockOf(eatenAt) < RHYTHM.nightEatingUntil;
  const [kcal, nightKcal] = [totalKcal(logs), totalKcal(logs.filter(atNight))];
  const exact = kcal === 0 ? 0 : (nightKcal * 100) / kcal;
  const high = exact > RHYTHM.nightEatingPercent;
  const percent = roundHalfUp(high ? Math.max(exact, RHYTHM.nightEatingPercent + 0.1) : exact, 1);
  return { percent, nightKcal, kcal, high };
}

function strainOfWork(blocks: readonly TimeBlock[], now: Instant): Pick<Rhythm, 'longShifts' | 'shortGaps'> {
  const { from } = rhythmPeriod(now);
  const worked = dutiesOf(blocks).filter((duty) => isOver(duty, now));
  const duties = strainsOf(worked)
    .map((strain, index) => ({ ...worked[index]!, ...strain, before: worked[index - 1] }))
    .filter(({ start }) => dateOf(start) >= from);
  const unrested = duties.findLast(({ shortRest }) => shortRest !== null);
  const breaks = duties.flatMap(({ parts }) =>
    parts.slice(1).map((part, index) => gapBetween(parts[index]!, part)),
  );
  return {
    longShifts: { count: duties.filter(({ longWork }) => longWork !== null).length, duties: duties.length },
    shortGaps: {
      rest: unrested ? gapBetween(unrested.before!, unrested) : null,
      splitBreak: breaks.findLast((gap) => spanMinutes(gap) > 0) ?? null,
    },
  };
}

function activeOn(days: readonly RhythmDay[]): ActiveDays {
  return {
    days: days.length,
    meanMinutes: meanOf(days, (day) => sumOf(day.activities, ({ minutes }) => minutes)),
  };
}

function activityOf(days: readonly RhythmDay[], now: Instant): Rhythm['activity'] {
  // Today is not a day without exercise yet.
  const told = days.filter(({ date, activities }) => date < dateOf(now) || activities.length > 0);
  const { meanMinutes } = activeOn(told);
  if (!meanMinutes) return null;
  return {
    workDays: activeOn(told.filter(({ duty }) => duty)),
    daysOff: activeOn(told.filter(({ duty }) => !duty)),
    weeklyMinutes: roundHalfUp(meanMinutes * 7),
  };
}

/** Feedback on the last 14 days, or null with too few days of data. Give it the blocks around them too. */
export function rhythmOf(
  diary: DayEntries & DayRules,
  energy: readonly EnergyDay[],
  now: Instant,
): Rhythm | null {
  const days = rhythmDays(diary, now);
  if (days.length < MIN_ANALYSIS_DAYS) return null;
  const slept = days.filter(({ sleeps }) => sleeps.length > 0).map(({ sleeps }) => minutesSlept(sleeps, now));
  return {
    sleep: meanSleep(slept.filter((minutes) => minutes !== null)),
    napDays: slept.filter((minutes) => minutes === null).length,
    afterNights: sleepAfterNights(diary.timeBlocks, now),
    nightEating: nightEatingShare(days.flatMap(({ foodLogs }) => foodLogs)),
    ...strainOfWork(diary.timeBlocks, now),
    activity: activityOf(days, now),
    kinds: compareKinds(days, diary.timeBlocks, energy, now),
  };
}

import { meanOf, roundHalfUp, sumOf } from '../numbers';
import type { Activity, FoodLog, TimeBlock } from '../records';
import { isInRange, periodEnding, type DateRange, type PlainDate } from '../time/dates';
import { clockOf, dateOf, epochOf, minutesFromTo, type Instant } from '../time/instants';
import { spanMinutes, type Span } from '../shifts/blocks';
import { totalMinutes } from '../shifts/blockWeek';
import { totalKcal, type DayEntries } from './dayTotals';
import { diaryDayOf, type DayRules } from './diaryDay';
import { blocksOfKind, dayOfSpan, dutiesOf, gapBetween, isBreakInDuty, shiftsOf } from '../shifts/duties';

export const RHYTHM = {
  days: 14,
  lowSleepHours: 6,
  nightShiftEndsBy: '06:00',
  sleepAfterNightHours: 24,
  nightEatingFrom: '22:00',
  nightEatingUntil: '05:00',
  nightEatingPercent: 25,
  longShiftHours: 10,
  shortRestHours: 11,
} as const;

/** Rhythm and Energy say nothing from fewer days. */
export const MIN_ANALYSIS_DAYS = 3;

export interface Rhythm {
  /** The mean per date with sleep. Missing days do not count as zero. */
  sleep: { hours: number; days: number; low: boolean } | null;
  /** Minutes from sign-off to sleep; null where no sleep followed. */
  afterNights: { shifts: number; withSleep: number; latest: number | null; mean: number | null };
  nightEating: { percent: number; nightKcal: number; kcal: number; high: boolean } | null;
  longShifts: { count: number; shifts: number };
  /** The latest gaps under 11 hours. */
  shortGaps: { rest: Span | null; splitBreak: Span | null };
  /** Null when no activity is logged. */
  activity: { workDays: ActiveDays; daysOff: ActiveDays } | null;
}

export interface ActiveDays {
  days: number;
  meanMinutes: number | null;
}

function averageSleep(sleeps: readonly TimeBlock[]): Rhythm['sleep'] {
  const days = new Set(sleeps.map((sleep) => dateOf(sleep.end))).size;
  if (days === 0) return null;
  const exact = totalMinutes(sleeps) / 60 / days;
  const low = exact < RHYTHM.lowSleepHours;
  // A warning never stands beside a figure that was rounded onto the limit.
  return { hours: roundHalfUp(low ? Math.min(exact, RHYTHM.lowSleepHours - 0.1) : exact, 1), days, low };
}

function sleepAfterNights(
  blocks: readonly TimeBlock[],
  period: DateRange,
  now: Instant,
): Rhythm['afterNights'] {
  const sleeps = blocksOfKind(blocks, 'sleep');
  const gaps = dutiesOf(blocks).flatMap(({ start, end }, index, duties) => {
    const isNight = clockOf(end) <= RHYTHM.nightShiftEndsBy;
    if (!isNight || !isInRange(dateOf(start), period)) return [];
    const sleep = sleeps.find((candidate) => epochOf(candidate.end) > epochOf(end));
    const gap = sleep ? Math.max(0, minutesFromTo(end, sleep.start)) : Infinity;
    const next = duties[index + 1];
    if (gap <= RHYTHM.sleepAfterNightHours * 60 && (!next || gap < minutesFromTo(end, next.start)))
      return [gap];
    // A shift that is not over cannot be missing its sleep yet.
    return epochOf(end) <= epochOf(now) ? [null] : [];
  });
  const known = gaps.filter((gap) => gap !== null);
  return {
    shifts: gaps.length,
    withSleep: known.length,
    latest: gaps.at(-1) ?? null,
    mean: meanOf(known, Number),
  };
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

function latestShortGaps(shifts: readonly Span[], period: DateRange): Rhythm['shortGaps'] {
  const gaps: Rhythm['shortGaps'] = { rest: null, splitBreak: null };
  shifts.forEach((shift, index) => {
    const before = shifts[index - 1];
    if (!before || !isInRange(dateOf(shift.start), period)) return;
    const gap = gapBetween(before, shift);
    if (spanMinutes(gap) >= RHYTHM.shortRestHours * 60) return;
    gaps[isBreakInDuty(before, shift) ? 'splitBreak' : 'rest'] = gap;
  });
  return gaps;
}

function activeOn(days: readonly PlainDate[], activities: readonly Activity[], rules: DayRules): ActiveDays {
  const minutesOn = (day: PlainDate): number =>
    sumOf(activities, ({ doneAt, minutes }) => (diaryDayOf(doneAt, rules) === day ? minutes : 0));
  return { days: days.length, meanMinutes: meanOf(days, minutesOn) };
}

export function rhythmPeriod(now: Instant): DateRange {
  return periodEnding(dateOf(now), RHYTHM.days);
}

/** Feedback on the last 14 days, or null with too few days of data. Give it the blocks around them too. */
export function rhythmOf(diary: DayEntries & DayRules, now: Instant): Rhythm | null {
  const period = rhythmPeriod(now);
  const inPeriod = (day: PlainDate): boolean => isInRange(day, period);
  const foodLogs = diary.foodLogs.filter((log) => inPeriod(diaryDayOf(log.eatenAt, diary)));
  const activities = diary.activities.filter((activity) => inPeriod(diaryDayOf(activity.doneAt, diary)));
  const sleeps = blocksOfKind(diary.timeBlocks, 'sleep').filter((sleep) =>
    inPeriod(dayOfSpan('sleep', sleep)),
  );
  const workDays = new Set(
    dutiesOf(diary.timeBlocks)
      .map((duty) => dayOfSpan('work', duty))
      .filter(inPeriod),
  );

  const daysWithData = new Set([
    ...foodLogs.map((log) => diaryDayOf(log.eatenAt, diary)),
    ...activities.map((activity) => diaryDayOf(activity.doneAt, diary)),
    ...sleeps.map((sleep) => dayOfSpan('sleep', sleep)),
    ...workDays,
  ]);
  if (daysWithData.size < MIN_ANALYSIS_DAYS) return null;

  const allShifts = shiftsOf(diary.timeBlocks);
  const shifts = allShifts.filter((shift) => inPeriod(dayOfSpan('work', shift)));
  const daysOff = [...daysWithData].filter((day) => !workDays.has(day));
  return {
    sleep: averageSleep(sleeps),
    afterNights: sleepAfterNights(diary.timeBlocks, period, now),
    nightEating: nightEatingShare(foodLogs),
    longShifts: {
      count: shifts.filter((shift) => spanMinutes(shift) > RHYTHM.longShiftHours * 60).length,
      shifts: shifts.length,
    },
    shortGaps: latestShortGaps(allShifts, period),
    activity:
      activities.length === 0
        ? null
        : {
            workDays: activeOn([...workDays], activities, diary),
            daysOff: activeOn(daysOff, activities, diary),
          },
  };
}

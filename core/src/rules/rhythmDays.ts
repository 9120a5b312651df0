import type { TimeBlock } from '../records';
import type { Span } from '../shifts/blocks';
import { dutiesByDate } from '../shifts/dayKinds';
import { blocksOfKind, type Duty } from '../shifts/duties';
import { periodEnding, type DateRange, type PlainDate } from '../time/dates';
import { dateOf, epochOf, minutesFromTo, type Instant } from '../time/instants';
import type { DayEntries } from './dayTotals';
import type { DayRules } from './diaryDay';
import { entriesByDay } from './energyPeriod';

export const RHYTHM = {
  days: 14,
  lowSleepHours: 6,
  enoughSleepHours: 7,
  onlyNapsBelowMinutes: 90,
  wakingInSleepMinutes: 120,
  sleepAfterNightHours: 24,
  lateToBedHours: 2,
  nightEatingFrom: '22:00',
  nightEatingUntil: '05:00',
  nightEatingPercent: 25,
  weeklyActiveMinutes: 150,
} as const;

/** What has happened on a date. Its duty may still lie ahead. */
export interface RhythmDay extends DayEntries {
  date: PlainDate;
  duty: Duty | undefined;
  sleeps: TimeBlock[];
}

export function isOver({ end }: Pick<Span, 'end'>, now: Instant): boolean {
  return epochOf(end) <= epochOf(now);
}

export function rhythmPeriod(now: Instant): DateRange {
  return periodEnding(dateOf(now), RHYTHM.days);
}

export function sleepsUntil(blocks: readonly TimeBlock[], now: Instant): TimeBlock[] {
  return blocksOfKind(blocks, 'sleep').filter((sleep) => isOver(sleep, now));
}

/** The wake date of each sleep. One that goes on after a short waking has that of its last piece. */
function wakeDates(sleeps: readonly TimeBlock[]): PlainDate[] {
  return sleeps.reduceRight<PlainDate[]>((later, { end }, index) => {
    const next = sleeps[index + 1];
    const goesOn = next && minutesFromTo(end, next.start) <= RHYTHM.wakingInSleepMinutes;
    return [goesOn ? later[0]! : dateOf(end), ...later];
  }, []);
}

/** The dates of the period that have data. A plan is no data. */
export function rhythmDays(diary: DayEntries & DayRules, now: Instant): RhythmDay[] {
  const duties = dutiesByDate(diary.timeBlocks);
  const sleeps = sleepsUntil(diary.timeBlocks, now);
  const wokeOn = wakeDates(sleeps);
  return entriesByDay(rhythmPeriod(now), diary)
    .map(({ date, foodLogs, activities }) => ({
      date,
      duty: duties.get(date),
      sleeps: sleeps.filter((_, index) => wokeOn[index] === date),
      foodLogs: foodLogs.filter((log) => isOver({ end: log.eatenAt }, now)),
      activities: activities.filter((activity) => isOver({ end: activity.doneAt }, now)),
    }))
    .filter(
      (day) =>
        day.sleeps.length + day.foodLogs.length + day.activities.length > 0 ||
        (day.duty && isOver(day.duty, now)),
    );
}

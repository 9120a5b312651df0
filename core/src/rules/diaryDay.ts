import type { TimeBlock } from '../records';
import { plusDays, type PlainDate } from '../time/dates';
import { dateOf, epochOf, HOUR_MS, instantAt, type Clock, type Instant } from '../time/instants';

/** What decides where a diary day ends. */
export interface DayRules {
  nightShiftAsOneDay: boolean;
  timeBlocks: readonly TimeBlock[];
}

/** The diary day that a meal, an activity or the present moment belongs to. */
export function diaryDayOf(instant: Instant, { nightShiftAsOneDay, timeBlocks }: DayRules): PlainDate {
  const date = dateOf(instant);
  if (!nightShiftAsOneDay) return date;
  const at = epochOf(instant);
  const nightShift = timeBlocks.find(
    ({ kind, start, end }) =>
      kind === 'work' &&
      dateOf(start) < date &&
      dateOf(end) >= date &&
      epochOf(start) <= at &&
      at < epochOf(end),
  );
  return nightShift ? dateOf(nightShift.start) : date;
}

/** The calendar date that a time of day means when it is typed with `viewedDay` on view. */
export function dateForClock(clock: Clock, viewedDay: PlainDate, now: Instant, rules: DayRules): PlainDate {
  const farAhead = (date: PlainDate): boolean =>
    epochOf(instantAt(date, clock)) - epochOf(now) > 12 * HOUR_MS;
  if (farAhead(viewedDay)) return viewedDay === diaryDayOf(now, rules) ? plusDays(viewedDay, -1) : viewedDay;
  // 02:00 within the viewed day's night shift lies on the next date.
  const nextDate = plusDays(viewedDay, 1);
  const inNightShift = diaryDayOf(instantAt(nextDate, clock), rules) === viewedDay;
  return inNightShift && !farAhead(nextDate) ? nextDate : viewedDay;
}

import { plusDays, type PlainDate } from '../time/dates';
import { dateOf, editedInstant, minutesFromTo, type Clock, type Instant } from '../time/instants';
import { diaryDayOf, type DayRules } from './diaryDay';

/** What a food or activity form knows about when its entry happened. */
export interface TypedTime {
  clock: Clock;
  /** The diary day on view. */
  viewedDay: PlainDate;
  /** The diary day that the driver set in the form, if any. */
  pickedDay?: PlainDate | null;
  /** The time of the entry being edited. */
  original?: Instant;
}

const FAR_AHEAD_MINUTES = 12 * 60;
const JUST_AHEAD_MINUTES = 60;

/** The moment that a typed time of day means. Within a night kept on one day, 02:00 lies on the next date. */
export function entryInstant(typed: TypedTime, now: Instant, rules: DayRules): Instant {
  const { clock, viewedDay, pickedDay, original } = typed;
  const on = (date: PlainDate): Instant => editedInstant(original ?? now, date, clock);
  const isFarAhead = (instant: Instant): boolean => minutesFromTo(now, instant) > FAR_AHEAD_MINUTES;
  const originalDay = original && diaryDayOf(original, rules);
  const day = pickedDay ?? originalDay ?? viewedDay;

  const pastMidnight = on(plusDays(day, 1));
  const isInReach =
    dateOf(pastMidnight) > dateOf(now)
      ? minutesFromTo(now, pastMidnight) <= JUST_AHEAD_MINUTES
      : !isFarAhead(pastMidnight);
  let meant = isInReach && diaryDayOf(pastMidnight, rules) === day ? pastMidnight : on(day);

  if (original && day === originalDay) {
    // A correction stays on its date, unless it merely steps over midnight within its diary day.
    const moved = (instant: Instant): number => Math.abs(minutesFromTo(original, instant));
    const sameDate = on(dateOf(original));
    if (sameDate === original) return original;
    if (moved(sameDate) < moved(meant)) meant = sameDate;
  }
  const meansYesterday = !pickedDay && day === diaryDayOf(now, rules) && isFarAhead(meant);
  return meansYesterday ? on(plusDays(dateOf(meant), -1)) : meant;
}

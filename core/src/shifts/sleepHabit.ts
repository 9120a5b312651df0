import type { TimeBlock } from '../records';
import { daysFromTo, plusDays, type PlainDate } from '../time/dates';
import {
  clockAtMinute,
  clockOf,
  dateOf,
  DAY_MINUTES,
  epochOf,
  minuteOfDay,
  type Instant,
} from '../time/instants';
import { isHalfOver, isTaken, type DatedTimes, type Occasion } from './blockDay';
import { spansOn, type ClockSpan } from './blockTimes';
import { blocksOfKind, dutiesOf, isNap, longestOf, NAP_BELOW_HOURS, type Duty } from './duties';

/** Minutes from the midnight that opens the day of waking; negative on the evening before. */
interface Night {
  bed: number;
  wake: number;
}

const FIRST_GUESS: Night = { bed: -60, wake: 7 * 60 };
const HABIT_SLEEPS = 3;
const SIMILAR_SIGN_OFF_MINUTES = 90;
const TRAVEL_MINUTES = 60;
/** A duty that starts before 03:00 comes before that day's sleep; a later one comes after it. */
const EARLIEST_MORNING_DUTY = 3 * 60;
/** A sign-off from 23:00 on moves the sleep after it. */
const LATE_SIGN_OFF = -60;
/** A sign-on before 08:00 sets an alarm, which makes that night unlike the others. */
const EARLY_SIGN_ON = 8 * 60;

const toFiveMinutes = (minute: number): number => Math.floor(minute / 5) * 5;

function minuteOn(day: PlainDate, instant: Instant): number {
  return daysFromTo(day, dateOf(instant)) * DAY_MINUTES + minuteOfDay(clockOf(instant));
}

/** The end of the duty before a day's sleep and the start of the one after, where there are any. */
function workAround(day: PlainDate, duties: readonly Duty[]): { signOff?: number; signOn?: number } {
  const startingFrom = (minute: number): Duty[] =>
    duties.filter(
      (duty) => minuteOn(day, duty.start) >= minute && minuteOn(day, duty.start) < minute + DAY_MINUTES,
    );
  const before = startingFrom(EARLIEST_MORNING_DUTY - DAY_MINUTES).at(-1);
  const [after] = startingFrom(EARLIEST_MORNING_DUTY);
  return { signOff: before && minuteOn(day, before.end), signOn: after && minuteOn(day, after.start) };
}

function mainSleepOn(day: PlainDate, sleeps: readonly TimeBlock[]): TimeBlock | undefined {
  return longestOf(sleeps.filter((sleep) => dateOf(sleep.end) === day && !isNap(sleep)));
}

/** The middle one of the latest nights, by bedtime: a real night, and never an odd one out. */
function typicalOf(nights: readonly Night[]): Night | undefined {
  const latest = nights.slice(-HABIT_SLEEPS);
  return latest.length < HABIT_SLEEPS
    ? latest.at(-1)
    : latest.sort((a, b) => a.bed + a.wake - b.bed - b.wake)[1];
}

function habitOn(day: PlainDate, sleeps: readonly TimeBlock[], duties: readonly Duty[]): Night {
  const { signOff, signOn } = workAround(day, duties);
  const isEarly = (minute: number | undefined): boolean => minute !== undefined && minute < EARLY_SIGN_ON;
  // The day's duty is often logged after its sleep; until then, the day before stands in for it.
  const expectsAlarm = isEarly(signOn ?? workAround(plusDays(day, -1), duties).signOn);
  const nights = sleeps
    .filter((sleep) => sleep === mainSleepOn(dateOf(sleep.end), sleeps))
    .map(({ start, end }) => ({
      bed: minuteOn(dateOf(end), start),
      wake: minuteOn(dateOf(end), end),
      after: workAround(dateOf(end), duties).signOff,
      hadAlarm: isEarly(workAround(dateOf(end), duties).signOn),
    }));
  const alike = nights.filter(({ after }) =>
    after === undefined || signOff === undefined
      ? after === signOff
      : Math.abs(after - signOff) <= SIMILAR_SIGN_OFF_MINUTES,
  );
  const ordinary = nights.filter(({ after }) => after === undefined || after < LATE_SIGN_OFF);
  const fits = (night: { hadAlarm: boolean }): boolean => night.hadAlarm === expectsAlarm;
  let { bed, wake } =
    typicalOf(alike.filter(fits)) ?? typicalOf(ordinary.filter(fits)) ?? typicalOf(ordinary) ?? FIRST_GUESS;

  if (signOff !== undefined && bed <= signOff) {
    const delay = toFiveMinutes(signOff + TRAVEL_MINUTES) - bed;
    [bed, wake] = [bed + delay, wake + delay];
  }
  if (signOn !== undefined && wake >= signOn) {
    const alarm = toFiveMinutes(signOn - TRAVEL_MINUTES);
    // A bedtime that would leave only a nap comes from another kind of day, so it moves too.
    if (alarm - bed < NAP_BELOW_HOURS * 60) bed = Math.max(bed - (wake - alarm), signOff ?? -Infinity);
    wake = alarm;
  }
  return { bed, wake };
}

/**
 * The sleep to offer: how the driver slept after duties that ended at about the same time, kept clear of
 * the duties around it. Null when that day's sleep is logged already, or there is no room for one.
 */
export function usualSleep({ blocks, now, day: askedFor }: Occasion): DatedTimes | null {
  const sleeps = blocksOfKind(blocks, 'sleep');
  const duties = dutiesOf(blocks);

  const offerOn = (day: PlainDate): DatedTimes | null => {
    const { bed, wake } = habitOn(day, sleeps, duties);
    const parts = [{ start: clockAtMinute(bed), end: clockAtMinute(wake) }];
    const [span] = spansOn('sleep', day, parts);
    const hasRoom = bed < wake && wake >= 0 && wake < DAY_MINUTES && !isTaken('sleep', span!, sleeps);
    return hasRoom && !mainSleepOn(day, sleeps) ? { day, parts } : null;
  };
  if (askedFor !== null) return offerOn(askedFor);

  const today = offerOn(dateOf(now));
  if (!today) return null;
  const span = spansOn('sleep', today.day, today.parts)[0]!;
  if (!isHalfOver(span, now)) return offerOn(plusDays(today.day, -1)) ?? today;
  // Whoever is logging is awake.
  const wokeEarly = epochOf(span.end) > epochOf(now);
  return wokeEarly
    ? { ...today, parts: [{ start: clockOf(span.start), end: napEnding(now, 0).end }] }
    : today;
}

/** A nap that has just ended. */
export function napEnding(now: Instant, minutes: number): ClockSpan {
  const wake = toFiveMinutes(minuteOfDay(clockOf(now)));
  return { start: clockAtMinute(wake - minutes), end: clockAtMinute(wake) };
}

import type { TimeBlock } from '../records';
import { plusDays, type PlainDate } from '../time/dates';
import {
  clockAtMinute,
  clockOf,
  dateOf,
  DAY_MINUTES,
  minuteOfDay,
  minuteOn,
  minutesFromTo,
  plusMinutes,
  type Instant,
} from '../time/instants';
import { isHalfOver, isTaken, type DatedTimes, type Occasion } from './blockDay';
import type { Span } from './blocks';
import { spansOn } from './blockTimes';
import { isNap } from './duties';
import {
  endedByAlarm,
  followsLateWork,
  isSimilar,
  minutesUpBeforeWork,
  sleepHistoryOf,
  TRAVEL_MINUTES,
  type Night,
  type WorkAround,
} from './nights';

const FIRST_GUESS: Night = { bed: -60, wake: 7 * 60 };
const HABIT_SLEEPS = 3;
const MEAL_TO_BED_MINUTES = 30;
const OFFERED_FOR_MINUTES = 16 * 60;

const toFiveMinutes = (minute: number): number => Math.floor(minute / 5) * 5;

/** The middle one of the latest nights: a real night, and never an odd one out. */
function typicalOf(nights: readonly Night[]): Night | undefined {
  const latest = nights.slice(-HABIT_SLEEPS);
  return latest.length < HABIT_SLEEPS
    ? latest.at(-1)
    : latest.sort((a, b) => a.bed + a.wake - b.bed - b.wake)[1];
}

/** How the driver slept between duties most like these. */
function habitFor(work: WorkAround, nights: readonly Night[]): Night {
  const afterAlike = nights.filter(({ signOff }) => isSimilar(signOff, work.signOff));
  const ordinary = nights.filter((night) => !followsLateWork(night));
  const beforeAlike = ({ signOn }: Night): boolean => isSimilar(signOn, work.signOn);
  return (
    typicalOf(afterAlike.filter(beforeAlike)) ??
    typicalOf(followsLateWork(work) ? afterAlike : ordinary.filter(beforeAlike)) ??
    typicalOf(ordinary.filter((night) => !endedByAlarm(night))) ??
    FIRST_GUESS
  );
}

/** A habit moved clear of the duties around it. An alarm follows the sign-on. */
function fitted(habit: Night, { signOff, signOn }: WorkAround): Night {
  let { bed, wake } = habit;
  const home = signOff === undefined ? -Infinity : toFiveMinutes(signOff + TRAVEL_MINUTES);
  if (signOff !== undefined && bed <= signOff) [bed, wake] = [home, wake + home - bed];
  if (signOn === undefined) return { bed, wake };

  const isAlike = isSimilar(habit.signOn, signOn);
  const alarm =
    isAlike && endedByAlarm(habit)
      ? signOn - Math.max(0, minutesUpBeforeWork(habit))
      : Math.min(wake, signOn - TRAVEL_MINUTES);
  if (alarm === wake) return { bed, wake };
  // Whoever must be up sooner than usual makes up about half of it by going to bed sooner.
  if (!isAlike) bed = Math.max(toFiveMinutes(bed - (wake - alarm) / 2), Math.min(bed, home));
  return { bed, wake: toFiveMinutes(alarm) };
}

/** A meal in a night's first half puts the night off, as far as the next duty allows. A later one ends it. */
function clearOf(meals: readonly number[], { bed, wake }: Night, { signOn = Infinity }: WorkAround): Night {
  const middle = (bed + wake) / 2;
  const late = meals.filter((minute) => minute >= bed && minute < middle);
  const inBed = Math.max(bed, ...late.map((minute) => toFiveMinutes(minute + MEAL_TO_BED_MINUTES)));
  const up = Math.max(wake, Math.min(wake + inBed - bed, toFiveMinutes(signOn - TRAVEL_MINUTES)));
  const early = meals.filter((minute) => minute >= middle && minute < up);
  return { bed: inBed, wake: Math.min(up, ...early.map(toFiveMinutes)) };
}

const spanOf = ({ day, parts }: DatedTimes): Span => spansOn('sleep', day, parts)[0]!;

/** The sleep that the form opens with. Null when that day's sleep is logged already, or has no room. */
export function usualSleep({ blocks, now, day: askedFor, meals = [] }: Occasion): DatedTimes | null {
  const { nights, workAround } = sleepHistoryOf(blocks);

  function offerOn(day: PlainDate, upBy = Infinity): DatedTimes | null {
    if (nights.has(day)) return null;
    const work = workAround(day);
    // Without a roster, a duty is logged after its sleep; until then, the day before stands in for it.
    const isRostered = blocks.some(({ kind, start }) => kind === 'work' && dateOf(start) >= day);
    const { signOn } = isRostered ? work : workAround(plusDays(day, -1));
    const habit = habitFor({ ...work, signOn }, [...nights.values()]);
    const mealMinutes = meals.map(({ eatenAt }) => minuteOn(day, eatenAt));
    const night = clearOf(mealMinutes, fitted(habit, work), work);
    const wake = Math.min(night.wake, upBy);
    const offer = { day, parts: [{ start: clockAtMinute(night.bed), end: clockAtMinute(wake) }] };
    const hasRoom = night.bed < wake && wake >= 0 && wake < DAY_MINUTES;
    return hasRoom && !isTaken('sleep', spanOf(offer), blocks) ? offer : null;
  }
  if (askedFor !== null) return offerOn(askedFor);

  const today = offerOn(dateOf(now));
  if (!today) return null;
  if (!isHalfOver(spanOf(today), now)) return offerOn(plusDays(today.day, -1)) ?? today;
  // Whoever is logging is awake.
  const wokeEarly = minutesFromTo(now, spanOf(today).end) > 0;
  return wokeEarly ? offerOn(today.day, toFiveMinutes(minuteOn(today.day, now))) : today;
}

/** The sleep that the driver has probably just had, and not logged. It takes a roster or a habit to guess. */
export function likelySleep(
  blocks: readonly TimeBlock[],
  now: Instant,
  meals?: Occasion['meals'],
): Span | null {
  const offer = blocks.length > 0 && usualSleep({ blocks, now, day: null, meals });
  if (!offer) return null;
  const span = spanOf(offer);
  const awake = minutesFromTo(span.end, now);
  const isFresh = awake >= 0 && awake <= OFFERED_FOR_MINUTES;
  return isFresh && !isNap(span) && !isTaken('work', span, blocks) ? span : null;
}

/** A nap that has just ended. */
export function napEnding(now: Instant, minutes: number): Span {
  const end = plusMinutes(now, -(minuteOfDay(clockOf(now)) % 5));
  return { start: plusMinutes(end, -minutes), end };
}

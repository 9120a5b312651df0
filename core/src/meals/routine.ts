import type { MealSlot } from '../choices';
import { sumOf } from '../numbers';
import type { FoodLog } from '../records';
import { diaryDayOf, type DayRules } from '../rules/diaryDay';
import { entryInstant } from '../rules/entryTime';
import { favourites } from '../rules/favourites';
import { dutiesByDate, kindOfDuty, type DayKind } from '../shifts/dayKinds';
import type { PlainDate } from '../time/dates';
import {
  clockOf,
  dateOf,
  DAY_MINUTES,
  minuteOfDay,
  minutesFromTo,
  type Clock,
  type Instant,
} from '../time/instants';
import { SITTING_MINUTES, sittingsIn } from './sittings';

/** How far back recents and habits look. */
export const HABIT_DAYS = 60;

const NEAR_MINUTES = 60;
/** A meal logged this long after its usual time is taken to be a late one, and no forgotten one. */
const LATE_MINUTES = 180;
const TYPICAL_OF_LAST = 7;

/** On an early, breakfast comes before sign-on, and the meal in the break is lunch. */
const EARLY_MORNING = { from: '02:00', until: '11:30', lunchAfterMinutes: 240 };

const COMMON_HOURS: { meal: MealSlot; from: Clock; until: Clock }[] = [
  { meal: 'breakfast', from: '04:00', until: '10:30' },
  { meal: 'lunch', from: '11:30', until: '14:30' },
  { meal: 'dinner', from: '17:30', until: '21:30' },
];
const COMMON_CLOCKS: Record<MealSlot, Clock> = {
  breakfast: '07:30',
  lunch: '12:30',
  dinner: '19:00',
  snack: '15:30',
};

/** What a driver ate lately, and on what kinds of day. */
export interface Routine {
  /** Oldest first. */
  logs: readonly FoodLog[];
  rules: DayRules;
  kindOn(day: PlainDate): DayKind;
}

export function routineOf(logs: readonly FoodLog[], rules: DayRules): Routine {
  const kinds = new Map([...dutiesByDate(rules.timeBlocks)].map(([day, duty]) => [day, kindOfDuty(duty)]));
  return { logs, rules, kindOn: (day) => kinds.get(day) ?? 'off' };
}

/** The shorter way round the clock. */
export function minutesApart(a: Clock, b: Clock): number {
  const gap = Math.abs(minuteOfDay(a) - minuteOfDay(b));
  return Math.min(gap, DAY_MINUTES - gap);
}

function onDaysLike(day: PlainDate, logs: readonly FoodLog[], { rules, kindOn }: Routine): FoodLog[] {
  return logs.filter((log) => kindOn(diaryDayOf(log.eatenAt, rules)) === kindOn(day));
}

function mealOfEarlyMorning(at: Instant, { logs, kindOn }: Routine): MealSlot | undefined {
  const { from, until, lunchAfterMinutes } = EARLY_MORNING;
  if (kindOn(dateOf(at)) !== 'early' || clockOf(at) < from || clockOf(at) >= until) return undefined;
  const breakfast = logs.findLast((log) => log.meal === 'breakfast' && dateOf(log.eatenAt) === dateOf(at));
  if (!breakfast) return 'breakfast';
  return minutesFromTo(breakfast.eatenAt, at) >= lunchAfterMinutes ? 'lunch' : 'snack';
}

/** The meal under way, or else this driver's own for that time: a night worker may lunch at 02:00. */
export function likelyMeal(at: Instant, routine: Routine): MealSlot {
  const clock = clockOf(at);
  const nearby = routine.logs.filter((log) => minutesApart(clockOf(log.eatenAt), clock) <= NEAR_MINUTES);
  const underWay = nearby.findLast((log) => Math.abs(minutesFromTo(log.eatenAt, at)) <= SITTING_MINUTES);
  if (underWay && underWay.meal !== 'snack') return underWay.meal;
  const usualAmong = (logs: readonly FoodLog[]): MealSlot | undefined =>
    favourites(logs, dateOf(at), { keyOf: (log) => log.meal, timeOf: (log) => log.eatenAt })[0]?.meal;
  return (
    usualAmong(onDaysLike(diaryDayOf(at, routine.rules), nearby, routine)) ??
    mealOfEarlyMorning(at, routine) ??
    usualAmong(nearby) ??
    COMMON_HOURS.find(({ from, until }) => clock >= from && clock < until)?.meal ??
    'snack'
  );
}

/** Of the last few sittings, the time nearest to the others, so that one odd day does not move it. */
function typicalClock(logs: readonly FoodLog[]): Clock | undefined {
  const clocks = sittingsIn(logs)
    .slice(-TYPICAL_OF_LAST)
    .map(({ eatenAt }) => clockOf(eatenAt));
  const oddness = (clock: Clock): number => sumOf(clocks, (other) => minutesApart(clock, other));
  return [...clocks].reverse().sort((a, b) => oddness(a) - oddness(b))[0];
}

/** When a meal that is being logged was eaten: now, unless its usual time on that day is long gone. */
export function mealInstant(meal: MealSlot, day: PlainDate, now: Instant, routine: Routine): Instant {
  const { rules } = routine;
  const isToday = day === diaryDayOf(now, rules);
  if (isToday && (meal === 'snack' || meal === likelyMeal(now, routine))) return now;

  const eaten = routine.logs.filter((log) => log.meal === meal);
  const own =
    typicalClock(eaten.filter((log) => diaryDayOf(log.eatenAt, rules) === day)) ??
    typicalClock(onDaysLike(day, eaten, routine));
  // The hours of other days say nothing about a first night's main meals.
  if (isToday && !own && meal !== 'breakfast' && routine.kindOn(day) === 'night') return now;

  const clock = own ?? typicalClock(eaten) ?? COMMON_CLOCKS[meal];
  const usual = entryInstant({ clock, viewedDay: day, pickedDay: day }, now, rules);
  return isToday && minutesFromTo(usual, now) <= LATE_MINUTES ? now : usual;
}

/** That meal on the last day before that had it. Snacks are spread over a day, so only the last one counts. */
export function lastTimeOf(meal: MealSlot, day: PlainDate, { logs, rules }: Routine): FoodLog[] {
  const dayOf = (log: FoodLog): PlainDate => diaryDayOf(log.eatenAt, rules);
  const latest = logs.findLast((log) => log.meal === meal && dayOf(log) < day);
  if (!latest) return [];
  const lastDay = dayOf(latest);
  const eaten = logs.filter((log) => log.meal === meal && log.eatenAt > lastDay && dayOf(log) === lastDay);
  return meal === 'snack' ? sittingsIn(eaten).at(-1)!.logs : eaten;
}

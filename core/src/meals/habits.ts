import type { MealSlot } from '../choices';
import type { FoodLog } from '../records';
import { diaryDayOf } from '../rules/diaryDay';
import { foodKey } from '../rules/foodLogs';
import type { DayKind } from '../shifts/dayKinds';
import { clockOf, DAY_MINUTES, epochOf, MINUTE_MS, type Clock, type Instant } from '../time/instants';
import { minutesApart, type Routine } from './routine';
import { SITTING_MINUTES } from './sittings';

/**
 * What each likeness between a past entry and the present adds to the logarithm of that entry's vote.
 * All but the last two are fitted to real diaries, which have no duties or slots: see `bench/habits.ts`.
 */
const WEIGHTS = {
  daysAgo: -0.5,
  daysSinceLastEaten: -0.4,
  clockApart: -0.7,
  sameWeekday: 0.4,
  unlikePause: -0.45,
  afterLikeFood: 1.65,
  afterSameTwo: 1.1,
  withLastFood: 0.7,
  withLikeFoods: 1.4,
  unlikePlace: -0.8,
  hadToday: -0.7,
  justLogged: -1.9,
  comesInRounds: 1.75,
  sameKindOfDay: 1.2,
  sameMeal: 1.5,
};
const CLOCK_REACH_MINUTES = 45;
const LONGEST_PAUSE_MINUTES = 600;
const HALF_DAY_MINUTES = DAY_MINUTES / 2;

/** The foods of a sitting, and the words of their names, by which "Tea, black" is like "Tea with milk". */
interface Table {
  keys: Set<string>;
  words: Set<string>;
}

/** The circumstances in which something was logged, or is about to be. */
interface Occasion {
  minute: number;
  clock: Clock;
  kind: DayKind;
  /** The logarithm of the minutes since the entry before. */
  pause: number;
  before: Eaten | undefined;
  table: Table;
  /** How many foods of the sitting came first. */
  place: number;
}

interface Candidate {
  key: string;
  words: string[];
  latest: FoodLog;
  lastMinute: number;
  votes: number;
}

interface Eaten {
  occasion: Occasion;
  food: Candidate;
  meal: MealSlot;
  againInSitting: boolean;
  againThatDay: boolean;
}

function occasionAt(at: Instant, before: Eaten | undefined, { rules, kindOn }: Routine): Occasion {
  const minute = Math.floor(epochOf(at) / MINUTE_MS);
  const minutesSince = before ? minute - before.occasion.minute : Infinity;
  const open = minutesSince <= SITTING_MINUTES ? before?.occasion : undefined;
  return {
    minute,
    clock: clockOf(at),
    kind: kindOn(diaryDayOf(at, rules)),
    pause: Math.log1p(Math.min(minutesSince, LONGEST_PAUSE_MINUTES)),
    before,
    table: open?.table ?? { keys: new Set(), words: new Set() },
    place: open ? open.place + 1 : 0,
  };
}

function historyOf(routine: Routine): { history: Eaten[]; foods: Candidate[] } {
  const history: Eaten[] = [];
  const foods = new Map<string, Candidate>();
  for (const log of routine.logs) {
    const key = foodKey(log);
    if (!foods.has(key)) {
      const words = [...new Set(log.foodName.toLowerCase().split(/[\s,]+/))];
      foods.set(key, { key, words, latest: log, lastMinute: -Infinity, votes: 0 });
    }
    const food = foods.get(key)!;
    const occasion = occasionAt(log.eatenAt, history.at(-1), routine);
    const { minute, table } = occasion;
    const againThatDay = minute - food.lastMinute < HALF_DAY_MINUTES;
    history.push({ occasion, food, meal: log.meal, againInSitting: table.keys.has(key), againThatDay });
    table.keys.add(key);
    for (const word of food.words) table.words.add(word);
    food.latest = log;
    food.lastMinute = minute;
  }
  return { history, foods: [...foods.values()] };
}

function wordsInCommon(a: Candidate | undefined, b: Candidate | undefined): number {
  if (!a || !b) return 0;
  const shared = a.words.filter((word) => b.words.includes(word)).length;
  return shared / (a.words.length + b.words.length - shared);
}

function likenessInTime({ occasion: then, food, againThatDay }: Eaten, now: Occasion): number {
  const daysAgo = Math.abs(now.minute - then.minute) / DAY_MINUTES;
  const sinceLast = Math.abs(now.minute - food.lastMinute);
  return (
    WEIGHTS.daysAgo * Math.log1p(daysAgo) +
    WEIGHTS.daysSinceLastEaten * Math.log1p(sinceLast / DAY_MINUTES) +
    WEIGHTS.clockApart * Math.log1p((minutesApart(then.clock, now.clock) / CLOCK_REACH_MINUTES) ** 2) +
    WEIGHTS.sameWeekday * Number(daysAgo > 1 && Math.round(daysAgo) % 7 === 0) +
    WEIGHTS.sameKindOfDay * Number(then.kind === now.kind) +
    WEIGHTS.unlikePause * Math.abs(then.pause - now.pause) +
    WEIGHTS.afterLikeFood * wordsInCommon(then.before?.food, now.before?.food) +
    WEIGHTS.hadToday * Number(sinceLast < HALF_DAY_MINUTES && !againThatDay)
  );
}

/** How well an entry goes with what is on the table now. */
function likenessInCompany(now: Occasion): (eaten: Eaten) => number {
  if (now.place === 0) return () => 0;
  const last = now.before!;
  const words = [...now.table.words];
  const shares = new Map([[now.table, 0]]);
  return ({ occasion: { table, place, before }, food, againInSitting }) => {
    if (!shares.has(table)) {
      shares.set(table, words.filter((word) => table.words.has(word)).length / words.length);
    }
    const isOnTable = now.table.keys.has(food.key);
    const secondLast = before?.occasion.before?.food;
    return (
      WEIGHTS.afterSameTwo * Number(now.place > 1 && secondLast === last.occasion.before?.food) +
      WEIGHTS.unlikePlace * (place > 0 ? Math.abs(Math.log(place / now.place)) : 0) +
      (isOnTable
        ? WEIGHTS.justLogged * Number(now.pause === 0) + WEIGHTS.comesInRounds * Number(againInSitting)
        : WEIGHTS.withLastFood * Number(table.keys.has(last.food.key)) +
          WEIGHTS.withLikeFoods * shares.get(table)!)
    );
  };
}

/**
 * The latest log of each food, the likeliest to be eaten at that moment first. Every past entry votes for its
 * food, and the more its circumstances were like the present ones, the more its vote counts.
 */
export function likelyFoods(at: Instant, routine: Routine, meal?: MealSlot): FoodLog[] {
  const { history, foods } = historyOf(routine);
  const minute = epochOf(at) / MINUTE_MS;
  const before = history.findLast(({ occasion }) => occasion.minute <= minute);
  const now = occasionAt(at, before, routine);
  const company = likenessInCompany(now);
  for (const eaten of history) {
    const slot = WEIGHTS.sameMeal * Number(eaten.meal === meal);
    eaten.food.votes += Math.exp(likenessInTime(eaten, now) + company(eaten) + slot);
  }
  return foods.sort((a, b) => b.votes - a.votes).map(({ latest }) => latest);
}

import type { MealSlot } from '../choices';
import type { FoodLog, OwnFood } from '../records';
import type { PlainDate } from '../time/dates';
import { clockOf, dateOf, DAY_MINUTES, minuteOfDay, minutesFromTo, type Clock } from '../time/instants';
import { favourites } from './favourites';
import { isOwnFoodId } from './foodLogs';

/** How far back recents and habits look. */
export const HABIT_DAYS = 31;

const NEAR_MINUTES = 60;
const SAME_SLOT_WEIGHT = 3;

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

function minutesApart(a: Clock, b: Clock): number {
  const gap = Math.abs(minuteOfDay(a) - minuteOfDay(b));
  return Math.min(gap, DAY_MINUTES - gap);
}

/** The slot that this driver uses around a time of day, since a night worker may lunch at 02:00. */
export function likelyMeal(clock: Clock, logs: readonly FoodLog[], today: PlainDate): MealSlot {
  const nearby = logs.filter((log) => minutesApart(clockOf(log.eatenAt), clock) <= NEAR_MINUTES);
  const [usual] = favourites(nearby, today, { keyOf: (log) => log.meal, timeOf: (log) => log.eatenAt });
  return (
    usual?.meal ?? COMMON_HOURS.find(({ from, until }) => clock >= from && clock < until)?.meal ?? 'snack'
  );
}

/** When this driver last had that meal, for filling in a past day. */
export function likelyMealClock(meal: MealSlot, logs: readonly FoodLog[]): Clock {
  const latest = logs.findLast((log) => log.meal === meal);
  return latest ? clockOf(latest.eatenAt) : COMMON_CLOCKS[meal];
}

export function foodKey({ foodId, foodName }: FoodLog): string {
  return foodId ?? foodName.toLowerCase();
}

/** The latest log of each food, the likeliest for this meal first. A deleted custom food is left out. */
export function latestOfEachFood(
  logs: readonly FoodLog[],
  ownFoods: readonly OwnFood[],
  meal: MealSlot,
  today: PlainDate,
): FoodLog[] {
  return favourites(logs, today, {
    keyOf: foodKey,
    timeOf: (log) => log.eatenAt,
    weightOf: (log) => (log.meal === meal ? SAME_SLOT_WEIGHT : 1),
  }).filter(({ foodId }) => !isOwnFoodId(foodId) || ownFoods.some(({ id }) => id === foodId));
}

export interface EarlierMeal {
  date: PlainDate;
  meal: MealSlot;
  logs: FoodLog[];
}

/** Different meals of several foods, to log again: this slot's first, the usual and the latest leading. */
export function earlierMeals(logs: readonly FoodLog[], meal: MealSlot, today: PlainDate): EarlierMeal[] {
  const sittings: EarlierMeal[] = [];
  for (const log of logs) {
    // Snacks are spread over a day, so only those taken together make a meal.
    const reach = log.meal === 'snack' ? 30 : 180;
    const sitting = sittings.findLast((other) => other.meal === log.meal);
    if (sitting && minutesFromTo(sitting.logs[0]!.eatenAt, log.eatenAt) <= reach) sitting.logs.push(log);
    else sittings.push({ date: dateOf(log.eatenAt), meal: log.meal, logs: [log] });
  }
  const distinct = favourites(
    sittings.filter((sitting) => sitting.logs.length > 1),
    today,
    {
      keyOf: (sitting) => sitting.logs.map(foodKey).sort().join(),
      timeOf: (sitting) => sitting.logs[0]!.eatenAt,
    },
  );
  return distinct.sort((a, b) => Number(b.meal === meal) - Number(a.meal === meal));
}

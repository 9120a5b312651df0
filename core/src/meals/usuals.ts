import type { MealSlot } from '../choices';
import { meanOf } from '../numbers';
import { foodKey, type Helping } from '../rules/foodLogs';
import { minutesFromTo, type Instant } from '../time/instants';
import { isDish } from './dishes';
import { likelyFoods } from './habits';
import type { NamedMeal } from './records';
import { likelyMeal, type Routine } from './routine';
import { menuKey, SITTING_MINUTES, sittingsIn, type Sitting } from './sittings';

/** A food, or a whole meal, that one tap logs. */
export interface Usual {
  key: string;
  /** Of a saved meal. */
  name?: string;
  helpings: readonly Helping[];
}

/** A meal is likely while at most this many other foods rank above one of its own. */
const MOST_STRANGERS = 3;

function repeatedMeals(sittings: readonly Sitting[], meal: MealSlot): Usual[] {
  const seen = new Set<string>();
  const repeated = new Map<string, Usual>();
  for (const { logs } of sittings.filter((sitting) => sitting.meal === meal && sitting.logs.length > 1)) {
    const key = menuKey(logs);
    if (seen.has(key)) repeated.set(key, { key, helpings: logs });
    seen.add(key);
  }
  return [...repeated.values()];
}

/** The likeliest foods now, led by a saved or repeated meal if all of its foods are likely. */
export function usualsAt(
  now: Instant,
  routine: Routine,
  saved: readonly NamedMeal[],
  count: number,
): Usual[] {
  const foods = likelyFoods(now, routine);
  const ranks = new Map(foods.map((log, rank) => [foodKey(log), rank]));
  const sittings = sittingsIn(routine.logs);
  // A meal that has been begun is not offered whole.
  for (const log of sittings.at(-1)?.logs ?? []) {
    if (minutesFromTo(log.eatenAt, now) <= SITTING_MINUTES) ranks.delete(foodKey(log));
  }
  const strangers = ({ helpings }: Usual): number =>
    Math.max(...helpings.map((helping) => ranks.get(foodKey(helping)) ?? Infinity)) + 1 - helpings.length;

  const named = saved
    .filter((meal) => !isDish(meal) && meal.parts.length > 1)
    .map(({ id, name, parts }) => ({ key: id, name, helpings: parts }));
  const meals = [...named, ...repeatedMeals(sittings, likelyMeal(now, routine))]
    .filter((meal) => strangers(meal) <= MOST_STRANGERS)
    .sort((a, b) => strangers(a) - strangers(b) || b.helpings.length - a.helpings.length);
  const singles = foods.slice(0, count).map((log) => ({ key: foodKey(log), helpings: [log] }));
  return [...meals.slice(0, 1), ...singles].slice(0, count);
}

/** The new offers, with those that were shown before in the places where the thumb expects them. */
export function inKeptPlaces(offers: readonly Usual[], shown: readonly Usual[]): Usual[] {
  const places = shown.slice(0, offers.length).map(({ key }) => offers.find((offer) => offer.key === key));
  const newcomers = offers.filter((offer) => !places.includes(offer));
  return offers.map((_, place) => places[place] ?? newcomers.shift()!);
}

/** Saved meals and dishes, by how likely their foods are. One just saved leads, so that it is seen. */
export function likelyMealsFirst(
  meals: readonly NamedMeal[],
  likely: readonly Helping[],
  now: Instant,
): NamedMeal[] {
  const chances = new Map(likely.map((helping, rank) => [foodKey(helping), 1 / (rank + 2)]));
  const chanceOf = (meal: NamedMeal): number =>
    minutesFromTo(meal.editedAt, now) <= SITTING_MINUTES
      ? 1
      : (meanOf(isDish(meal) ? [meal.id] : meal.parts.map(foodKey), (key) => chances.get(key) ?? 0) ?? 0);
  return meals
    .map((meal) => ({ meal, chance: chanceOf(meal) }))
    .sort((a, b) => b.chance - a.chance)
    .map(({ meal }) => meal);
}

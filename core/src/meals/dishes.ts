import { isWithin, LIMITS } from '../limits';
import { roundHalfUp, sumOf } from '../numbers';
import type { Food, Nutrients } from '../records';
import { nutrientGrams, totalKcal } from '../rules/dayTotals';
import type { NamedMeal } from './records';

export type Recipe = Omit<NamedMeal, 'editedAt'>;

export function isDish({ servings, cookedGrams }: Recipe): boolean {
  return servings !== null || cookedGrams !== null;
}

function weightOf({ parts, cookedGrams }: Recipe): number {
  return cookedGrams ?? sumOf(parts, (part) => part.grams ?? 0);
}

/** A dish as one food under the dish's id. Its nutrients are unknown if those of any ingredient are. */
export function dishAsFood(dish: Recipe): Food {
  const { id, name, parts, servings } = dish;
  const grams = weightOf(dish);
  const per100g = (total: number): number => roundHalfUp((100 * total) / grams, 2);
  const nutrient = (key: keyof Nutrients): number | null =>
    parts.some((part) => part[key] === null) ? null : per100g(nutrientGrams(parts, key));
  return {
    id,
    source: 'custom',
    providerId: null,
    name,
    kcalPer100g: per100g(totalKcal(parts)),
    proteinG: nutrient('proteinG'),
    fatG: nutrient('fatG'),
    carbsG: nutrient('carbsG'),
    portions: servings === null ? [] : [{ name: 'serving', grams: roundHalfUp(grams / servings, 1) }],
  };
}

/** Why a dish could not be logged as it stands, if so. */
export function dishProblem(dish: Recipe): string | undefined {
  if (!isDish(dish)) return 'Enter the servings, the cooked weight, or both.';
  if (dish.cookedGrams === null && dish.parts.some((part) => part.grams === null)) {
    return 'An ingredient has no weight, so enter the cooked weight.';
  }
  const { kcalPer100g, proteinG, fatG, carbsG, portions } = dishAsFood(dish);
  const isPossible =
    isWithin(kcalPer100g, LIMITS.kcalPer100g) &&
    [proteinG, fatG, carbsG].every((grams) => isWithin(grams ?? 0, LIMITS.nutrientPer100g));
  if (!isPossible) return 'The cooked weight is too low for these ingredients.';
  const odd = portions.find(({ grams }) => !isWithin(grams, LIMITS.grams));
  return odd && `One serving would weigh ${odd.grams} g. Check the number of servings.`;
}

/** The driver's custom foods and dishes, which are searched and logged alike. */
export function foodsOfMine(ownFoods: readonly Food[], meals: readonly NamedMeal[]): Food[] {
  return [...ownFoods, ...meals.filter((meal) => !dishProblem(meal)).map(dishAsFood)];
}

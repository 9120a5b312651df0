import { termsIn } from '../foods/matching/words';
import { isDish } from './dishes';
import type { NamedMeal } from './records';

const termsOfMeals = new WeakMap<NamedMeal, string[]>();

function termsOf(meal: NamedMeal): string[] {
  if (!termsOfMeals.has(meal)) termsOfMeals.set(meal, termsIn(meal.name));
  return termsOfMeals.get(meal)!;
}

/** The saved meals in whose names each typed word begins a word. A dish is a food, and is found as one. */
export function findMeals(text: string, meals: readonly NamedMeal[]): NamedMeal[] {
  const typed = termsIn(text);
  const fits = (meal: NamedMeal): boolean =>
    typed.length > 0
      ? typed.every((start) => termsOf(meal).some((term) => term.startsWith(start)))
      : meal.name.toLowerCase().includes(text.toLowerCase());
  return meals.filter((meal) => !isDish(meal) && fits(meal)).sort((a, b) => a.name.length - b.name.length);
}

/** The saved meal with just that name. */
export function mealCalled(text: string, meals: readonly NamedMeal[]): NamedMeal | undefined {
  return findMeals(text, meals).find((meal) => termsOf(meal).join() === termsIn(text).join());
}

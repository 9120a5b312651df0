import { MEAL_SLOTS, type MealSlot } from '@driver-health/core/choices';
import { unitOf } from '@driver-health/core/foods/drinks';
import type { Nutrients } from '@driver-health/core/records';
import { totalKcal } from '@driver-health/core/rules/dayTotals';
import {
  isOwnFoodId,
  portionFitting,
  portionsInGrams,
  type Helping,
} from '@driver-health/core/rules/foodLogs';
import { countText, kcalText } from '@/utils/format';

export const SLOT_NAMES: Record<MealSlot, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

export const SLOT_OPTIONS = MEAL_SLOTS.map((value) => ({ value, label: SLOT_NAMES[value] }));

export const NUTRIENTS = [
  { key: 'proteinG', label: 'Protein', hue: 'protein' },
  { key: 'fatG', label: 'Fat', hue: 'fat' },
  { key: 'carbsG', label: 'Carbs', hue: 'carbs' },
] as const satisfies { key: keyof Nutrients; label: string; hue: string }[];

/** The amount in portions, if any fits, and then by weight. */
function amountWords({ foodId, grams, portions }: Helping): string[] {
  if (grams === null) return ['kcal only'];
  const weight = `${grams} ${unitOf(foodId)}`;
  const portion = portionFitting(grams, portions ?? []);
  if (!portion) return [weight];
  const count = portionsInGrams(grams, portion);
  return [count === 1 ? portion.name : `${count} × ${portion.name}`, weight];
}

/** `150 g`, `mug, 300 ml`, `2 × slice, 72 g` or `kcal only`. */
export function amountText(helping: Helping): string {
  return amountWords(helping).join(', ');
}

/** `150 g`, `mug` or `2 × slice`. */
export function shortAmountText(helping: Helping): string {
  return amountWords(helping)[0]!;
}

export function helpingText(helping: Helping, isEstimate = false): string {
  return `${amountText(helping)} · ${isEstimate ? 'about ' : ''}${kcalText(helping.kcal)}`;
}

/** `Egg + Cheese + Tea`: a table's food goes by the first part of its name. */
export function namesText(helpings: readonly Helping[]): string {
  return helpings
    .map(({ foodId, foodName }) =>
      foodId === null || isOwnFoodId(foodId) ? foodName : foodName.split(/,| with /)[0],
    )
    .join(' + ');
}

/** `3 foods, 540 kcal`. */
export function totalText(helpings: readonly Helping[], separator = ', '): string {
  return `${countText(helpings.length, 'food')}${separator}${kcalText(totalKcal(helpings))}`;
}

/** `Added Banana, 105 kcal` or `Added 3 foods, 540 kcal`. */
export function addedText(helpings: readonly Helping[]): string {
  const [only, second] = helpings;
  return `Added ${only && !second ? `${only.foodName}, ${kcalText(only.kcal)}` : totalText(helpings)}`;
}

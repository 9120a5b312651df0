import { MEAL_SLOTS, type MealSlot } from '@driver-health/core/choices';
import type { Nutrients, Portion } from '@driver-health/core/records';
import { portionFitting, portionsInGrams } from '@driver-health/core/rules/foodLogs';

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

/** `150 g`, `medium, 180 g` or `2 × slice, 72 g`. */
export function amountText(grams: number, portions: readonly Portion[]): string {
  const portion = portionFitting(grams, portions);
  if (!portion) return `${grams} g`;
  const count = portionsInGrams(grams, portion);
  return `${count === 1 ? '' : `${count} × `}${portion.name}, ${grams} g`;
}

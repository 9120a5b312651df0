/** An inclusive range, with the words that explain it to a driver. */
export interface Limit {
  label: string;
  min: number;
  max: number;
  unit: string;
}

export const LIMITS = {
  age: { label: 'Age', min: 16, max: 75, unit: 'years' },
  heightCm: { label: 'Height', min: 120, max: 230, unit: 'cm' },
  kg: { label: 'Weight', min: 30, max: 300, unit: 'kg' },
  kcalTargetOverride: { label: 'Your own target', min: 1200, max: 4000, unit: 'kcal' },
  grams: { label: 'Amount', min: 1, max: 2000, unit: 'g' },
  portions: { label: 'Amount', min: 0.01, max: 2000, unit: 'portions' },
  mealParts: { label: 'A meal', min: 1, max: 40, unit: 'foods' },
  servings: { label: 'A dish', min: 1, max: 100, unit: 'servings' },
  cookedGrams: { label: 'The cooked weight', min: 1, max: 20_000, unit: 'g' },
  rotaDays: { label: 'A cycle', min: 2, max: 56, unit: 'days' },
  dutyParts: { label: 'A duty', min: 0, max: 6, unit: 'parts' },
  kcalPer100g: { label: 'Energy per 100 g', min: 0, max: 900, unit: 'kcal' },
  nutrientPer100g: { label: 'A nutrient per 100 g', min: 0, max: 100, unit: 'g' },
  typedKcal: { label: 'Energy', min: 1, max: 5000, unit: 'kcal' },
  minutes: { label: 'Duration', min: 1, max: 600, unit: 'minutes' },
  met: { label: 'Intensity', min: 0.5, max: 25, unit: 'MET' },
  // The most that the limits on MET, weight and minutes can multiply to.
  computedKcal: { label: 'Energy', min: 0, max: 75_000, unit: 'kcal' },
  durationSec: { label: 'Duration', min: 5, max: 7200, unit: 'seconds' },
  name: { label: 'The name', min: 1, max: 120, unit: 'characters' },
  contentBody: { label: 'The text', min: 1, max: 50_000, unit: 'characters' },
  password: { label: 'The password', min: 8, max: 200, unit: 'characters' },
  foodQuery: { label: 'The search', min: 2, max: 120, unit: 'characters' },
} as const satisfies Record<string, Limit>;

/** In kg a week. */
export const GOAL_PACES = [0.25, 0.5, 0.75] as const;
export const MAX_BLOCK_HOURS = 24;
export const MAX_PORTIONS = 12;
export const MAX_FOOD_RESULTS = 30;

export function isWithin(value: number, limit: Limit): boolean {
  return value >= limit.min && value <= limit.max;
}

export function limitMessage({ label, min, max, unit }: Limit): string {
  return `${label} must be between ${min} and ${max} ${unit}.`;
}

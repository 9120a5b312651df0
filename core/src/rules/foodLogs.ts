import { roundHalfUp } from '../numbers';
import type { Food, FoodLog, OwnFood, Portion } from '../records';
import { foodKcal } from './kcal';

/** What was eaten, apart from when: the log's own copy of the food, and the amount. */
export type Helping = Omit<FoodLog, 'id' | 'editedAt' | 'meal' | 'eatenAt'>;

export function helpingOf({ id, name, kcalPer100g, proteinG, fatG, carbsG }: Food, grams: number): Helping {
  return {
    foodId: id,
    foodName: name,
    kcalPer100g,
    proteinG,
    fatG,
    carbsG,
    grams,
    kcal: foodKcal(kcalPer100g, grams),
  };
}

export function kcalOnlyHelping(foodName: string, kcal: number): Helping {
  return {
    foodId: null,
    foodName,
    kcalPer100g: null,
    proteinG: null,
    fatG: null,
    carbsG: null,
    grams: null,
    kcal,
  };
}

/** The food as a log remembers it, or null for a kcal-only entry. */
export function foodInHelping(helping: Helping, portions: Portion[] = []): Food | null {
  const { foodId, foodName, kcalPer100g, proteinG, fatG, carbsG } = helping;
  if (kcalPer100g === null) return null;
  const id = foodId ?? foodName;
  const source = isOwnFoodId(id) ? 'custom' : 'provider';
  return { id, source, providerId: null, name: foodName, kcalPer100g, proteinG, fatG, carbsG, portions };
}

/** Custom foods have UUIDs; the food table's ids are short. */
export function isOwnFoodId(id: string | null): boolean {
  return id !== null && /^[\da-f]{8}-[\da-f-]{27}$/.test(id);
}

/** The same amount once more, with a custom food's figures as they stand now. */
export function helpingAgain(log: Helping, ownFoods: readonly OwnFood[]): Helping {
  const food = ownFoods.find(({ id }) => id === log.foodId) ?? foodInHelping(log);
  return food && log.grams !== null ? helpingOf(food, log.grams) : kcalOnlyHelping(log.foodName, log.kcal);
}

export function gramsOfPortions(count: number, portion: Portion): number {
  return roundHalfUp(count * portion.grams);
}

export function portionsInGrams(grams: number, portion: Portion): number {
  const halves = roundHalfUp((2 * grams) / portion.grams) / 2;
  return gramsOfPortions(halves, portion) === grams ? halves : roundHalfUp(grams / portion.grams, 2);
}

/** The portion that an amount was most likely entered in: one of it, else whole ones, else halves. */
export function portionFitting(grams: number, portions: readonly Portion[]): Portion | undefined {
  const fitting = (fits: (count: number) => boolean): Portion | undefined =>
    portions.find((portion) => {
      const count = portionsInGrams(grams, portion);
      return fits(count) && gramsOfPortions(count, portion) === grams;
    });
  return (
    fitting((count) => count === 1) ??
    fitting((count) => Number.isInteger(count) && count <= 12) ??
    fitting((count) => Number.isInteger(count * 2) && count < 4)
  );
}

import { roundHalfUp } from '../numbers';
import type { Food, FoodLog, Portion } from '../records';
import { foodKcal } from './kcal';

const REFERENCE_PREFIX = 'sr_';

/** What was eaten, apart from when: the log's own copy of the food, and the amount. */
export type Helping = Omit<FoodLog, 'id' | 'editedAt' | 'meal' | 'eatenAt'>;

/** The device cannot look up a reference food again. Of any other, the portion that names the amount will do. */
function portionsToKeep({ id, portions }: Food, grams: number): Portion[] {
  if (id.startsWith(REFERENCE_PREFIX)) return portions;
  const fitting = portionFitting(grams, portions);
  return fitting ? [fitting] : [];
}

export function helpingOf(food: Food, grams: number): Helping {
  const { id, name, kcalPer100g, proteinG, fatG, carbsG } = food;
  return {
    foodId: id,
    foodName: name,
    kcalPer100g,
    proteinG,
    fatG,
    carbsG,
    grams,
    kcal: foodKcal(kcalPer100g, grams),
    portions: portionsToKeep(food, grams),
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
export function foodInHelping(helping: Helping, portions = helping.portions ?? []): Food | null {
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

export function foodKey({ foodId, foodName }: Helping): string {
  return foodId ?? foodName.toLowerCase();
}

/** The custom food or dish that was logged. One that Undo brought back has a new id, and is known by its name. */
export function ownFoodIn({ foodId, foodName }: Helping, mine: readonly Food[]): Food | undefined {
  if (!isOwnFoodId(foodId)) return undefined;
  return mine.find(({ id }) => id === foodId) ?? mine.find(({ name }) => name === foodName);
}

/** The same amount once more, with a custom food's figures as they stand now. */
export function helpingAgain(eaten: Helping, mine: readonly Food[]): Helping {
  const { foodId, foodName, kcalPer100g, proteinG, fatG, carbsG, grams, kcal, portions } = eaten;
  const own = ownFoodIn(eaten, mine);
  if (own && grams !== null) return helpingOf(own, grams);
  return {
    foodId,
    foodName,
    kcalPer100g,
    proteinG,
    fatG,
    carbsG,
    grams,
    kcal,
    ...(portions && { portions }),
  };
}

/** The logs as they would be logged today, without those of a deleted custom food or dish. */
export function stillOnOffer<T extends Helping>(logs: readonly T[], mine: readonly Food[]): T[] {
  return logs.flatMap((log) => {
    if (!isOwnFoodId(log.foodId)) return [log];
    const own = ownFoodIn(log, mine);
    return own ? [{ ...log, ...helpingAgain(log, [own]) }] : [];
  });
}

export function gramsOfPortions(count: number, portion: Portion): number {
  return roundHalfUp(count * portion.grams, 1);
}

/** An amount may also have been stored in whole grams. */
function makesUp(count: number, portion: Portion, grams: number): boolean {
  return gramsOfPortions(count, portion) === grams || roundHalfUp(count * portion.grams) === grams;
}

export function portionsInGrams(grams: number, portion: Portion): number {
  const halves = roundHalfUp((2 * grams) / portion.grams) / 2;
  return makesUp(halves, portion, grams) ? halves : roundHalfUp(grams / portion.grams, 2);
}

/** The portion that an amount was most likely entered in: one of it, else whole ones, else halves. */
export function portionFitting(grams: number, portions: readonly Portion[]): Portion | undefined {
  const fitting = (fits: (count: number) => boolean): Portion | undefined =>
    portions.find((portion) => {
      const count = portionsInGrams(grams, portion);
      return fits(count) && makesUp(count, portion, grams);
    });
  return (
    fitting((count) => count === 1) ??
    fitting((count) => Number.isInteger(count) && count <= 12) ??
    fitting((count) => Number.isInteger(count * 2) && count < 4)
  );
}

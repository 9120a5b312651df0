import { isWithin, LIMITS, type Limit } from '../limits';
import { roundHalfUp } from '../numbers';
import { readGrouped, readOptional, readWhole } from './numbers';
import type { Reading } from './reading';
import { readName } from './text';

/** A custom food as typed, with its figures either per 100 g or per portion. */
export type OwnFoodText = Record<
  'name' | 'kcal' | 'portionName' | 'portionGrams' | 'proteinG' | 'fatG' | 'carbsG',
  string
> & {
  basis: '100g' | 'portion';
};

export type OwnFoodReadings = {
  name: Reading<string>;
  kcalPer100g: Reading<number>;
  portionName: Reading<string | null>;
  portionGrams: Reading<number | null>;
  proteinG: Reading<number | null>;
  fatG: Reading<number | null>;
  carbsG: Reading<number | null>;
};

export function readOwnFood(typed: OwnFoodText): OwnFoodReadings {
  const readGrams = (text: string): Reading<number> => readWhole(text, LIMITS.grams);
  const needsWeight = typed.basis === 'portion' || typed.portionName.trim() !== '';
  const portionGrams = needsWeight
    ? readGrams(typed.portionGrams)
    : readOptional(typed.portionGrams, readGrams);

  function per100g(text: string, limit: Limit, label: string): Reading<number> {
    if (typed.basis === '100g') return readGrouped(text, limit);
    const figure = readGrouped(text, { ...limit, label, max: (limit.max * LIMITS.grams.max) / 100 });
    // Without a weight there is nothing to convert, and that field reports the fault.
    if (figure.error !== undefined || !portionGrams.value) return figure;
    const value = roundHalfUp((figure.value * 100) / portionGrams.value, 2);
    if (isWithin(value, limit)) return { value };
    const found = `${roundHalfUp(value)} ${limit.unit}`;
    return {
      error: `That makes ${found} per 100 g, and ${limit.max} is the most. Check the portion's weight.`,
    };
  }
  const nutrient = (text: string): Reading<number | null> =>
    readOptional(text, (figure) => per100g(figure, LIMITS.nutrientPer100g, 'A nutrient per portion'));

  return {
    name: readName(typed.name),
    kcalPer100g: per100g(typed.kcal, LIMITS.kcalPer100g, 'Energy per portion'),
    portionName: readOptional(typed.portionName, readName),
    portionGrams,
    proteinG: nutrient(typed.proteinG),
    fatG: nutrient(typed.fatG),
    carbsG: nutrient(typed.carbsG),
  };
}

import { isWithin, LIMITS, type Limit } from '../limits';
import { roundHalfUp, sumOf } from '../numbers';
import type { OwnFood } from '../records';
import { readGrams, readGrouped, readOptional } from './numbers';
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
  /** The three nutrients together, per 100 g. */
  nutrientTotal: Reading<number>;
};

const FIGURES = ['kcal', 'proteinG', 'fatG', 'carbsG'] as const;
/** Labels round each figure, so those of pure sugar or oil may add up to a little over the weight. */
const MOST_NUTRIENTS_PER_100G = 105;

function figuresOf(
  food: Partial<OwnFood>,
  { basis, portionGrams }: Pick<OwnFoodText, 'basis' | 'portionGrams'>,
): Pick<OwnFoodText, (typeof FIGURES)[number]> {
  const grams = basis === '100g' ? 100 : readGrams(portionGrams).value;
  const text = (per100g: number | null = null): string =>
    per100g === null || !grams ? '' : String(roundHalfUp((per100g * grams) / 100, basis === '100g' ? 2 : 1));
  return {
    kcal: text(food.kcalPer100g),
    proteinG: text(food.proteinG),
    fatG: text(food.fatG),
    carbsG: text(food.carbsG),
  };
}

/** A custom food as it was typed. Where it does not say how, kcal with decimals were worked out from a portion. */
export function ownFoodText(food: Partial<OwnFood>): OwnFoodText {
  const [portion] = food.portions ?? [];
  const isPerPortion = portion && (food.typedPerPortion ?? !Number.isInteger(food.kcalPer100g));
  const weighed = {
    basis: isPerPortion ? 'portion' : '100g',
    portionGrams: String(portion?.grams ?? ''),
  } as const;
  return { name: food.name ?? '', portionName: portion?.name ?? '', ...weighed, ...figuresOf(food, weighed) };
}

/** Saved figures are converted to the other basis. One that was just typed stays, since the basis is its label. */
export function withBasis(
  typed: OwnFoodText,
  basis: OwnFoodText['basis'],
  saved: Partial<OwnFood>,
): OwnFoodText {
  const next = { ...typed, basis };
  const [opened, before, after] = [ownFoodText(saved), figuresOf(saved, typed), figuresOf(saved, next)];
  for (const figure of FIGURES) {
    if ([opened[figure], before[figure]].includes(typed[figure])) next[figure] = after[figure];
  }
  return next;
}

export function readOwnFood(typed: OwnFoodText): OwnFoodReadings {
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
  const nutrients = {
    proteinG: nutrient(typed.proteinG),
    fatG: nutrient(typed.fatG),
    carbsG: nutrient(typed.carbsG),
  };
  const total = sumOf(Object.values(nutrients), ({ value }) => value ?? 0);
  const isTooMuch = total > MOST_NUTRIENTS_PER_100G && portionGrams.error === undefined;
  const weight = typed.basis === '100g' ? 100 : portionGrams.value;

  return {
    name: readName(typed.name),
    kcalPer100g: per100g(typed.kcal, LIMITS.kcalPer100g, 'Energy per portion'),
    portionName: readOptional(typed.portionName, readName),
    portionGrams,
    ...nutrients,
    nutrientTotal: isTooMuch
      ? { error: `Protein, fat and carbs together cannot weigh more than ${weight} g.` }
      : { value: total },
  };
}

import type { SearchableFood } from '../../src/foods/rows';
import { isWithin, LIMITS } from '../../src/limits';
import { roundHalfUp } from '../../src/numbers';
import type { Portion } from '../../src/records';
import { shownFigures, type Sr28, type Sr28Food } from './sr28';

const BABY_FOOD_GROUP = '0300';
const BABY_FOOD_NAME = /^(babyfood|infant formula|child formula|toddler)/i;
/** Measures that nobody eats by: a whole joint, the yield of a recipe, a cubic inch. */
const UNUSABLE_MEASURE = /yield|cubic inch|^(lb|roast|bird|quart|recipe)\b/;
const LONGEST_MEASURE = 40;

function isBabyFood({ group, description }: Sr28Food): boolean {
  return group === BABY_FOOD_GROUP || BABY_FOOD_NAME.test(description);
}

/** Drops notes for the USDA's own programmes, then the last details of a name that is still too long. */
function nameOf(description: string): string {
  let name = description
    .replace(/\s*\(includes foods for USDA[^)]*\)/i, '')
    .replace(/\s+/g, ' ')
    .trim();
  while (name.length > LIMITS.name.max) name = name.replace(/\s*\([^)]*\)|,[^,]*$/, '');
  return name;
}

/** Shortens "1 cup, sliced (approx 5 oz)" to "cup, sliced". A measure of several units becomes a serving. */
function portionOf(measure: Portion): Portion | undefined {
  const [, count, text] = /^([\d.]+) (.+)$/.exec(measure.name) ?? [];
  if (!text || UNUSABLE_MEASURE.test(text)) return undefined;
  const words = text
    .replace(/\([^)]*\)?|[|;=]/g, '')
    .replace(/,?\s+\d.*$|, NFS/, '')
    .replace(/\s+/g, ' ')
    .replace(/[\s,]+$/, '');
  if (words === '' || words.length > LONGEST_MEASURE) return undefined;
  if (/^(fl )?oz\b/.test(words)) {
    return words.startsWith('fl')
      ? { name: 'cup', grams: roundHalfUp((measure.grams / Number(count)) * 8) }
      : { name: `serving (${count} oz)`, grams: roundHalfUp(measure.grams) };
  }
  const name = words.replace(/^tbsp\b/i, 'tablespoon').replace(/^tsp\b/i, 'teaspoon');
  return {
    name: Number(count) === 1 ? name : `serving (${Number(count)} ${name})`,
    grams: roundHalfUp(measure.grams),
  };
}

function portionsOf(measures: readonly Portion[]): Portion[] {
  return measures
    .flatMap((measure) => portionOf(measure) ?? [])
    .filter(({ grams }) => isWithin(grams, LIMITS.grams))
    .filter(({ name }, i, portions) => portions.findIndex((other) => other.name === name) === i);
}

/**
 * SR28 without baby food, and without the foods that the everyday table holds under a plainer name.
 * Short names come first, since the search keeps this order among equal matches.
 */
export function referenceFoodsFrom(sr28: Sr28, everyday: readonly SearchableFood[]): SearchableFood[] {
  const taken = new Set(everyday.filter(({ estimate }) => !estimate).map(({ providerId }) => providerId));
  return [...sr28.values()]
    .filter((food) => !isBabyFood(food) && !taken.has(food.number))
    .sort((a, b) => a.description.length - b.description.length)
    .map(({ number, description, figures, measures }) => ({
      id: `sr_${number}`,
      source: 'provider',
      providerId: number,
      name: nameOf(description),
      ...shownFigures(figures),
      portions: portionsOf(measures),
      estimate: false,
      synonyms: [],
      standing: 'reference',
    }));
}

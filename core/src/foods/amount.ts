import { isWithin, LIMITS } from '../limits';
import { roundHalfUp } from '../numbers';
import type { Food, Portion } from '../records';
import { MEASURE_WORDS, NUMBER_WORDS, SIZE_WORDS, UNIT_GRAMS } from './matching/wordLists';
import { folded, termOf, wordsIn } from './matching/words';

export interface SuggestedAmount {
  /** Null when the amount is a plain weight. */
  portion: Portion | null;
  count: number;
  grams: number;
}

const GRAMS_WITHOUT_PORTION = 100;
/** "12 cashews" are not twelve handfuls. */
const HEAPS = new Set(['serving', 'handful', 'bowl', 'plate', 'bag', 'bunch', 'tablespoon']);
const MOST_HEAPS = 2;
const NUMBER = String.raw`\d+/\d+|\d*[.,]\d+|\d+`;
const WEIGHT = new RegExp(`(${NUMBER}) ?([a-z]+)`, 'g');
const COUNT = new RegExp(String.raw`(?:^| )(?:x ?)?(${NUMBER})(?: ?x)?(?= |$)(?! ?(?:%|inch|up\b))`);

function numberIn(text: string): number {
  if (/^[1-9][.,]\d{3}$/.test(text)) return Number(text.replace(/\D/, ''));
  const [above, below = 1] = text.replace(',', '.').split('/').map(Number);
  return (above ?? 0) / below;
}

function termsIn(text: string): string[] {
  return wordsIn(text).map(termOf);
}

/** The part about the food itself, with numbers as digits. "With 2 sugars" is not an amount of tea. */
function amountText(query: string): string {
  return folded(query)
    .replace(/(\d) ?1\u20442|(\d) ?½|(\d) 1\/2/g, '$1$2$3.5')
    .replace(/½/g, '0.5')
    .replace(/¼/g, '0.25')
    .replace(/×/g, 'x')
    .replace(/\b(?:a )?couple\b/, '2')
    .replace(/[a-z]+/g, (word) => String(NUMBER_WORDS.get(word) ?? word))
    .replace(/ (?:with|w\/|plus) .*| \d+ sugars?\b/, '')
    .trim();
}

function typedGrams(text: string): number | undefined {
  for (const [, number = '', unit = ''] of text.matchAll(WEIGHT)) {
    const unitGrams = UNIT_GRAMS.get(termOf(unit));
    if (unitGrams) return numberIn(number) * unitGrams;
  }
  return undefined;
}

/** The portion that shares most words with the query and adds fewest. A measure counts for more than a size. */
function namedPortion(portions: readonly Portion[], terms: readonly string[]): Portion | undefined {
  let best: { portion: Portion; score: number } | undefined;
  for (const portion of portions) {
    const own = termsIn(portion.name);
    const shared = own.filter((term) => terms.includes(term));
    const score =
      shared.reduce((sum, term) => sum + (SIZE_WORDS.has(term) ? 2 : 3), 0) -
      (own.length - shared.length) / 2;
    if (shared.length > 0 && score > (best?.score ?? 0)) best = { portion, score };
  }
  return best?.portion;
}

function amountOf(portion: Portion | undefined, count: number): SuggestedAmount {
  if (!portion) return { portion: null, count: 1, grams: GRAMS_WITHOUT_PORTION };
  return { portion, count, grams: roundHalfUp(portion.grams * count) };
}

function typedAmount(query: string, { name, portions }: Food): SuggestedAmount {
  const text = amountText(query);
  const typedCount = COUNT.exec(
    text.replace(WEIGHT, (all, _, unit) => (UNIT_GRAMS.has(termOf(unit)) ? '' : all)),
  );
  const nameTerms = termsIn(amountText(name));
  const count = typedCount?.[1] && !nameTerms.includes(typedCount[1]) ? numberIn(typedCount[1]) : undefined;
  const grams = typedGrams(text);
  if (grams !== undefined) return { portion: null, count: 1, grams: roundHalfUp(grams * (count ?? 1)) };

  const terms = termsIn(text);
  const measures = terms.filter((term) => MEASURE_WORDS.has(term) || SIZE_WORDS.has(term));
  // Only a count makes the food's own name a measure: "10 grapes" are ten of "grape", "grapes" a handful.
  const counted = count === undefined ? undefined : namedPortion(portions, [...terms, 'piece']);
  const named = namedPortion(
    portions,
    count === undefined
      ? terms.filter((term) => !nameTerms.includes(term) || measures.includes(term))
      : measures,
  );
  const portion = named ?? counted ?? portions[0];
  const portionTerms = termsIn(portion?.name ?? '');
  if (count === undefined) {
    const isHalved = terms.includes('half') && !portionTerms.includes('half') && !nameTerms.includes('half');
    return amountOf(portion, isHalved ? 0.5 : 1);
  }
  const countsHeaps = !named && count > MOST_HEAPS && portionTerms.some((term) => HEAPS.has(term));
  return amountOf(portion, countsHeaps ? 1 : roundHalfUp(count, 2));
}

/** The amount that a query names ("2 slices toast", "150g rice"), else the usual portion, else 100 g. */
export function suggestedAmount(query: string, food: Food): SuggestedAmount {
  const typed = typedAmount(query, food);
  return isWithin(typed.grams, LIMITS.grams) ? typed : amountOf(food.portions[0], 1);
}

import { isWithin, LIMITS } from '../limits';
import { roundHalfUp } from '../numbers';
import type { Food, Portion } from '../records';
import { MEASURE_WORDS, SIZE_WORDS } from './matching/wordLists';
import { termsIn } from './matching/words';
import { readTypedAmount } from './typedAmount';

export interface SuggestedAmount {
  /** Null when the amount is a plain weight. */
  portion: Portion | null;
  count: number;
  grams: number;
}

const GRAMS_WITHOUT_PORTION = 100;
const PINT: Portion = { name: 'pint', grams: 568 };
/** Portions of many pieces: "12 cashews" are not twelve handfuls. */
const HEAPS = new Set(['serving', 'handful', 'bowl', 'plate', 'box', 'tablespoon', 'cup']);
const MOST_HEAPS = 2;
/** From here on, a bare number is grams: "rice 200". */
const FEWEST_BARE_GRAMS = 25;

function weight(grams: number): SuggestedAmount {
  return { portion: null, count: 1, grams: roundHalfUp(grams) };
}

function portions(portion: Portion | undefined, count: number): SuggestedAmount {
  if (!portion) return weight(GRAMS_WITHOUT_PORTION);
  return { portion, count, grams: roundHalfUp(portion.grams * count) };
}

function isMeasure(term: string): boolean {
  return MEASURE_WORDS.has(term) || SIZE_WORDS.has(term) || term === 'whole' || term === 'mini';
}

/** A measure tells more than a size, and a size more than any other word. */
function worthOf(term: string): number {
  return MEASURE_WORDS.has(term) ? 6 : isMeasure(term) ? 4 : 1;
}

/** The portion that shares most words with the query and adds fewest. */
function namedPortion(choices: readonly Portion[], terms: readonly string[]): Portion | undefined {
  let best: { portion: Portion; score: number } | undefined;
  for (const portion of choices) {
    const score = termsIn(portion.name).reduce(
      (sum, term) => sum + (terms.includes(term) ? worthOf(term) : -1),
      0,
    );
    if (score > (best?.score ?? 0)) best = { portion, score };
  }
  return best?.portion;
}

function isHeap({ name }: Portion): boolean {
  return termsIn(name).some((term) => HEAPS.has(term));
}

/** What a bare count counts: a whole one, a single piece of a heap, or else the usual portion. */
function countedPortion(choices: readonly Portion[]): Portion | undefined {
  const [usual] = choices;
  const whole = choices.find(({ name }) => name.startsWith('whole'));
  if (whole || (usual && !isHeap(usual))) return whole ?? usual;
  return choices.find(({ name }) => name === 'piece' || name === 'medium' || !termsIn(name).some(isMeasure));
}

function amountNamedIn(query: string, food: Food): SuggestedAmount {
  const { grams, count, terms, pluralTerms } = readTypedAmount(query, food.name);
  if (grams !== undefined) return weight(grams * (count ?? 1));

  const [usual] = food.portions;
  // Without a count, "potato wedges" and "carrot sticks" are a serving, not one wedge or stick.
  const nameTerms = termsIn(food.name);
  const measures = terms.filter((term) =>
    count === undefined
      ? !nameTerms.includes(term) && !pluralTerms.includes(term)
      : !nameTerms.includes(term) || MEASURE_WORDS.has(term),
  );
  const choices = terms.includes(PINT.name) ? [...food.portions, PINT] : food.portions;
  const named = namedPortion(choices, measures);
  if (count === undefined) {
    const portion = named ?? usual;
    const isHalved =
      terms.includes('half') && ![...nameTerms, ...termsIn(portion?.name ?? '')].includes('half');
    return portions(portion, isHalved ? 0.5 : 1);
  }

  const counted = named ?? countedPortion(food.portions);
  const isManyOfSomethingBig = !named && count >= FEWEST_BARE_GRAMS && (!counted || counted === usual);
  if (isManyOfSomethingBig) return weight(count);
  return counted ? portions(counted, count) : portions(usual, count <= MOST_HEAPS ? count : 1);
}

/** The amount that a query names ("2 slices toast", "150g rice"), else the usual portion, else 100 g. */
export function suggestedAmount(query: string, food: Food): SuggestedAmount {
  const amount = amountNamedIn(query, food);
  return isWithin(amount.grams, LIMITS.grams) ? amount : portions(food.portions[0], 1);
}

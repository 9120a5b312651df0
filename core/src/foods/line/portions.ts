import type { Portion } from '../../records';
import { wordSet } from '../matching/wordLists';
import { termsIn } from '../matching/words';
import { kindOf } from './tokens';

/** Portions of many pieces: "12 cashews" are not twelve handfuls. */
const HEAPS = wordSet('serving handful bowl plate box meal tablespoon');
const WORTHS: Record<string, number> = { measure: 6, size: 4 };
/** "3 egg omelette" counts eggs, not omelettes. */
const LATER_WORD_COST = 0.001;

/** What to take where a food lacks the measure that was said. */
const LIKE_MEASURES = new Map(
  Object.entries({
    spoon: 'teaspoon tablespoon',
    piece: 'slice square fillet breast',
    slice: 'piece',
    wedge: 'slice piece',
    fillet: 'breast',
    bag: 'box sachet',
    box: 'punnet bag',
    tub: 'pot punnet can',
    pot: 'tub flask',
    carton: 'pot',
    dash: 'splash',
    dollop: 'tablespoon',
    drizzle: 'teaspoon',
    plate: 'serving bowl',
    bowl: 'serving',
  }).map(([measure, others]) => [measure, wordSet(others)]),
);

const SMALL_MEASURES = { teaspoon: 5, tablespoon: 15, spoon: 15, splash: 30, dash: 5, drizzle: 5, pinch: 1 };
const FOOD_GRAMS = new Map(
  Object.entries({
    ...SMALL_MEASURES,
    handful: 30,
    knob: 10,
    dollop: 20,
    scoop: 60,
    bite: 20,
    cup: 150,
    mug: 250,
  }),
);
const DRINK_GRAMS = new Map(
  Object.entries({
    ...SMALL_MEASURES,
    pint: 568,
    can: 330,
    bottle: 500,
    flask: 500,
    glass: 250,
    mug: 250,
    cup: 200,
    carton: 250,
    shot: 25,
    sip: 20,
  }),
);

const termsByName = new Map<string, string[]>();

function termsOf({ name }: Pick<Portion, 'name'>): string[] {
  if (!termsByName.has(name)) termsByName.set(name, termsIn(name));
  return termsByName.get(name)!;
}

export function isHeap(portion: Pick<Portion, 'name'>): boolean {
  return termsOf(portion).some((term) => HEAPS.has(term));
}

/** One of the food itself, such as an egg or a biscuit, as opposed to a glass or a bag of it. */
export function isPiece(portion: Portion): boolean {
  return (
    ['piece', 'medium'].includes(portion.name) ||
    termsOf(portion).every((term) => term !== 'half' && kindOf(term) === 'food')
  );
}

/** The portion that shares most with the terms and adds least. A measure tells more than a size. */
export function portionNamed(portions: readonly Portion[], terms: readonly string[]): Portion | undefined {
  let best: Portion | undefined;
  let bestScore = 0;
  for (const portion of portions) {
    let score = 0;
    for (const term of termsOf(portion)) {
      const place = terms.indexOf(term);
      score += place < 0 ? -1 : (WORTHS[kindOf(term)] ?? 1) - place * LATER_WORD_COST;
    }
    if (score > bestScore) [best, bestScore] = [portion, score];
  }
  return best;
}

export function isCalled(portion: Portion, term: string): boolean {
  return termsOf(portion).includes(term);
}

/** "Half a chicken" says all of the portion "half chicken". */
export function isSpeltOut(portion: Portion, terms: readonly string[]): boolean {
  return termsOf(portion).length > 1 && termsOf(portion).every((term) => terms.includes(term));
}

/** A measure that the food does not list: one like it that it does, or else what that measure usually holds. */
export function standInPortion(
  portions: readonly Portion[],
  measure: string,
  isDrink: boolean,
): Portion | undefined {
  const like = portions.find(({ name }) => LIKE_MEASURES.get(measure)?.has(name));
  const grams = (isDrink ? DRINK_GRAMS : FOOD_GRAMS).get(measure);
  return like ?? (grams === undefined ? undefined : { name: measure, grams });
}

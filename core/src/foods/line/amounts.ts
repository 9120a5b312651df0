import type { Food, Portion } from '../../records';
import { unitOf } from '../drinks';
import { UNIT_GRAMS, wordSet } from '../matching/wordLists';
import { termsIn } from '../matching/words';
import type { Item } from './items';
import { isCalled, isHeap, isPiece, isSpeltOut, portionNamed, standInPortion } from './portions';
import { isPlural } from './tokens';

/** What an item's words say of its amount, whatever the food. */
export interface SaidAmount {
  /** From a number with a unit: "150g", "half a litre". */
  grams?: number;
  kcal?: number;
  count?: number;
  hasArticle?: boolean;
  measure?: string;
  size?: string;
  isPlural: boolean;
  /** Any of these may name a portion: "chicken leg". */
  terms: string[];
}

export interface Amount {
  /** Null for a plain weight. */
  portion: Portion | null;
  count: number;
  grams: number;
  isGuess: boolean;
}

const GRAMS_WITHOUT_PORTION = 100;
const MOST_HEAPS = 2;
/** From here on, a bare number is grams ("rice 200"), unless the pieces are tiny ("30 almonds"). */
const FEWEST_BARE_GRAMS = 25;
const TINY_PIECE_GRAMS = 5;
/** "Sausages" are two, but "pork chops" may be said of one. */
const SMALL_PIECE_GRAMS = 80;
const FEW = 3;
const SIZE_FACTORS: Record<string, number> = {
  mini: 0.5,
  few: 0.5,
  small: 0.75,
  thin: 0.75,
  thick: 1.5,
  large: 1.5,
  double: 2,
};
/** One of these holds more than one small portion, and nothing says how many: "a packet of biscuits". */
const CONTAINERS = wordSet('bag box tub jar can bottle bowl plate bunch punnet');
const SMALLEST_CONTAINED_GRAMS = 25;

export function saidAmountOf({ tokens, name }: Item): SaidAmount {
  const said: SaidAmount = {
    isPlural: false,
    terms: tokens.map((token) =>
      token.kind === 'number' && name.includes(token) ? token.spelling : token.term,
    ),
  };
  let number: number | undefined;
  let isInBrackets = false;
  for (const token of tokens) {
    const { kind, term } = token;
    if (kind === 'measure' || token === name.at(-1))
      said.isPlural = said.measure ? said.isPlural : isPlural(token);
    if (name.includes(token)) continue;
    if (kind === 'number') {
      if (number !== undefined) said.count = (said.count ?? 1) * number;
      number = Number(term);
    } else if (kind === 'unit') {
      if (term === 'kcal') said.kcal = number;
      else said.grams = (number ?? 1) * UNIT_GRAMS.get(term)!;
      // "2 eggs (120 g)" gives the weight of both.
      if (isInBrackets && !said.terms.includes('each') && !said.terms.includes('x')) said.count = undefined;
      number = undefined;
    } else if (kind === 'measure') said.measure ??= term;
    else if (kind === 'size') said.size ??= term;
    else if (kind === 'article') said.hasArticle = true;
    else if (term === '(') isInBrackets = said.measure === undefined || said.measure === 'slice';
  }
  if (number !== undefined) said.count = (said.count ?? 1) * number;
  return said;
}

export function weight(grams: number, portions: readonly Portion[] = []): Amount {
  return {
    portion: portions.find((portion) => portion.grams === grams) ?? null,
    count: 1,
    grams,
    isGuess: false,
  };
}

function times(count: number, portion: Portion, isGuess = false): Amount {
  return { portion, count, grams: portion.grams * count, isGuess };
}

/** What a bare count counts: a whole one, the usual portion, or a single piece of a heap. */
function countedPortion(said: SaidAmount, food: Food, usual: Portion): Portion | undefined {
  const { portions } = food;
  const whole = portions.find((portion) => isCalled(portion, 'whole'));
  const isPart = (said.count ?? 1) < 1;
  if (isPart && said.size !== 'large' && (whole || said.isPlural)) return whole ?? usual;
  const named = portionNamed(portions, said.terms) ?? whole;
  if (named || !isHeap(usual)) return named ?? usual;
  if (usual.name === 'tablespoon' && !said.isPlural) return usual;
  const pieces = portions.filter(isPiece);
  if ((said.count ?? 1) > 1) return portionNamed(pieces, termsIn(food.name)) ?? pieces[0];
  return said.isPlural || isPart
    ? undefined
    : portionNamed(pieces, [...termsIn(food.name), 'piece', 'medium']);
}

function counted(said: SaidAmount, food: Food, usual: Portion): Amount {
  const count = said.count ?? 1;
  const portion = countedPortion(said, food, usual);
  if (count >= FEWEST_BARE_GRAMS && !(portion && isPiece(portion) && portion.grams <= TINY_PIECE_GRAMS))
    return weight(count);
  if (portion) return times(count, portion);
  return count <= MOST_HEAPS ? times(count, usual) : times(1, usual, true);
}

function measured(said: SaidAmount, typedMeasure: string, food: Food, usual: Portion): Amount {
  const isDrink = unitOf(food.id) === 'ml';
  // "A 6 pack of beer"
  const measure = isDrink && typedMeasure === 'bag' ? 'can' : typedMeasure;
  const count = said.count ?? (said.size === 'few' ? FEW : said.isPlural ? 2 : 1);
  const listed = food.portions.filter((portion) => isCalled(portion, measure));
  const portion =
    portionNamed(listed, [measure, ...said.terms]) ??
    standInPortion(food.portions, measure, isDrink || (food.source === 'custom' && measure === 'pint'));
  if (portion) return times(count, portion);
  const isUnknown = measure === 'pint' || (CONTAINERS.has(measure) && usual.grams < SMALLEST_CONTAINED_GRAMS);
  const isOfParts =
    (said.count ?? 1) > 1 && (measure === 'slice' || isHeap(usual)) && !isHeap({ name: measure });
  return times(said.count ?? 1, usual, isUnknown || isOfParts);
}

function unsized(said: SaidAmount, food: Food, usual: Portion, usualGrams: number | undefined): Amount {
  if (said.measure) return measured(said, said.measure, food, usual);
  if (said.size === 'few') return times(isPiece(usual) && usual.grams <= SMALL_PIECE_GRAMS ? FEW : 1, usual);
  if (said.count !== undefined || said.hasArticle || said.size) return counted(said, food, usual);
  // "Roast potatoes" and "scrambled egg" are a serving, but "chicken leg" is a leg.
  const nameTerms = termsIn(food.name);
  const named =
    !said.isPlural &&
    portionNamed(
      food.portions,
      said.terms.slice(-1).filter((term) => !nameTerms.includes(term)),
    );
  const portion = named || food.portions.find((other) => isSpeltOut(other, said.terms));
  if (portion && portion !== usual) return times(1, portion);
  if (usualGrams) return weight(usualGrams, food.portions);
  return times(said.isPlural && isPiece(usual) && usual.grams <= SMALL_PIECE_GRAMS ? 2 : 1, usual);
}

/** The amount of a food that was said, else the driver's usual one, else the usual portion. It may be past the limits. */
export function amountOf(said: SaidAmount, food: Food, usualGrams?: number): Amount {
  if (said.grams !== undefined) return weight(said.grams * (said.count ?? 1));
  const usual = food.portions.find(({ grams }) => grams === usualGrams) ?? food.portions[0];
  if (!usual) {
    const count = said.count ?? 1;
    if (count >= FEWEST_BARE_GRAMS) return weight(count);
    const portion = said.measure && standInPortion([], said.measure, false);
    if (portion) return times(count, portion);
    const isGuess = said.count !== undefined || said.measure !== undefined;
    return { ...weight(count * (usualGrams ?? GRAMS_WITHOUT_PORTION)), isGuess };
  }
  const amount = unsized(said, food, usual, usualGrams);
  const { portion, count, isGuess } = amount;
  if (
    !said.size ||
    !portion ||
    isCalled(portion, said.size) ||
    count < 1 ||
    (said.size === 'few' && count > 1)
  )
    return amount;
  return times(
    count * (SIZE_FACTORS[said.size] ?? 1),
    portion,
    isGuess || (said.size === 'whole' && isCalled(portion, 'slice')),
  );
}

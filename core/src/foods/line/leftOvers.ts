import type { Food } from '../../records';
import { everydayEntry } from '../everyday';
import { wordSet } from '../matching/wordLists';
import { LIGHTER } from './grammar';
import type { Item } from './items';
import { namedBy, type Lexicon, type Meaning } from './lexicon';
import { isNamePart } from './phrases';
import { tokensIn, type Token } from './tokens';

/** These say where a meal came from, and little of what it was. */
const VAGUE = wordSet('deal tapa buffet takeaway');
const CHAINS = wordSet('kfc subway nando domino mcdonald');
const LIKE_CHANGERS = [
  LIGHTER,
  wordSet('raw dry'),
  wordSet('dried dry'),
  wordSet('vegan vegetarian vegetable'),
];
/** Below this many kcal per 100 g, a lighter kind makes no odds. */
const LIGHT_KCAL = 15;

function leftOversOf({ tokens, name }: Item): Token[] {
  return tokens.filter(
    (token) => (token.kind === 'food' || token.kind === 'changer') && !name.includes(token),
  );
}

/** Whether a food is all that these words say, as far as its names and portions tell. */
export function accountsFor(food: Food, words: readonly Token[]): boolean {
  if (words.length === 0) return true;
  const entry = everydayEntry(food.id);
  const labels = [food.name, ...(entry?.synonyms ?? []), ...food.portions.map(({ name }) => name)];
  const known = tokensIn(labels.join()).map(({ term }) => term);
  return words.every(({ term }) => {
    if (term === 'raw' && (entry?.group === 'fruit' || entry?.group === 'vegetable')) return true;
    if (LIGHTER.has(term)) return food.kcalPer100g < LIGHT_KCAL || known.some((other) => LIGHTER.has(other));
    return term === 'wedge' || (term === 'dry' && entry?.group === 'bread') || known.includes(term);
  });
}

/** The kind of a food that a word beside it asks for: "Heineken zero", "raw chicken". */
function changedMeaning({ name, meaning }: Item, changer: string, lexicon: Lexicon): Meaning | undefined {
  const names = [name, tokensIn(meaning?.food?.name.split(',')[0] ?? '')];
  const changers = [changer, ...(LIKE_CHANGERS.find((alike) => alike.has(changer)) ?? [])];
  for (const word of changers) {
    for (const words of names) {
      const changed = namedBy([word, ...words.filter(isNamePart).map(({ term }) => term)], lexicon);
      if (changed) return changed;
    }
  }
  return undefined;
}

/** Weighs the words outside an item's name: they may change its food, hint at one, or make it a guess. */
export function withLeftOversRead(item: Item, lexicon: Lexicon): Item {
  const leftOvers = leftOversOf(item);
  if (!item.meaning) {
    const hints = leftOvers.flatMap(({ term, kind }) =>
      kind === 'food' ? lexicon.meaningsOf(term).slice(0, 1) : [],
    );
    return { ...item, meaning: hints.filter(({ food }) => food).at(-1), isGuess: true };
  }
  const changer = leftOvers.find(({ kind }) => kind === 'changer');
  const changed = changer && changedMeaning(item, changer.term, lexicon);
  const meaning = changed ?? item.meaning;
  const unread = changed ? leftOvers.filter((token) => token !== changer) : leftOvers;
  const isVague = item.name.some(
    ({ term }) => VAGUE.has(term) || (CHAINS.has(term) && item.name.length === 1),
  );
  const isGuess =
    item.isGuess ||
    (isVague && !meaning.isMine) ||
    item.tokens.some(({ isDoubtful }) => isDoubtful) ||
    (meaning.food ? !accountsFor(meaning.food, unread) : unread.length > 0);
  return { ...item, meaning, isGuess };
}

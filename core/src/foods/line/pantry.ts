import type { Food } from '../../records';
import { foodInHelping, isOwnFoodId, type Helping } from '../../rules/foodLogs';
import { everydayFood } from '../everyday';
import { wordSet } from '../matching/wordLists';
import { SOURCES } from './grammar';
import { TABLE_LEXICON, type Lexicon, type Meaning } from './lexicon';
import { phraseOf, shorterNames } from './phrases';
import { isAmount, tokensIn, type Token } from './tokens';
import type { Pantry } from './types';

/** Someone who has saved a stew of their own means that one by "stew". */
const HOME_DISHES = wordSet('stew soup curry casserole chilli hotpot');

function from(tokens: readonly Token[], isFirst: (token: Token) => boolean): Token[] {
  return tokens.slice(Math.max(0, tokens.findIndex(isFirst)));
}

/** "Canteen lasagne 400 g" is also "canteen lasagne" and "lasagne". */
function otherNames(tokens: readonly Token[]): Token[][] {
  const unweighed = tokens.filter(
    (token, at) => token.kind !== 'number' && !(isAmount(token) && tokens[at - 1]?.kind === 'number'),
  );
  return [
    ...shorterNames(tokens),
    unweighed,
    from(unweighed, ({ term }) => !SOURCES.has(term)),
    unweighed.slice(-1).filter(({ term }) => HOME_DISHES.has(term)),
  ];
}

/** A remembered food with its figures as they are now. Undefined for a custom food that has been deleted. */
function currentFood(helping: Helping, own: readonly Food[]): Food | null | undefined {
  const known = own.find(({ id }) => id === helping.foodId) ?? everydayFood(helping.foodId ?? '');
  return known ?? (isOwnFoodId(helping.foodId) ? undefined : foodInHelping(helping));
}

function namesIn({ own, recent, words = [] }: Pantry): Map<string, Meaning[]> {
  const names = new Map<string, Meaning[]>();
  const add = (key: string, meaning: Meaning): unknown =>
    names.set(key, [...(names.get(key) ?? []), meaning]);

  function addName(tokens: readonly Token[], food: Food | null, helping?: Helping): void {
    const { key, shape } = phraseOf(tokens);
    if (key !== '') add(key, { food, shape, helping, isMine: true });
  }
  function addWords(tokens: readonly Token[], food: Food | null): void {
    for (const { term, kind } of tokens)
      if (kind === 'food' && !names.has(term)) add(term, { food, shape: '' });
  }

  const corrections = words.flatMap(({ words: text, helping }) => {
    const food = currentFood(helping, own);
    return food === undefined ? [] : { tokens: tokensIn(text), food, helping };
  });
  for (const { tokens, food, helping } of corrections) addName(tokens, food, helping);
  // Whoever means a diet cola by "a can of coke" means one by "a bottle of coke".
  for (const { tokens, food } of corrections) {
    if (food && tokens[0] && isAmount(tokens[0]))
      addName(
        from(tokens, (token) => !isAmount(token)),
        food,
      );
  }
  const named = own.map((food) => ({ tokens: tokensIn(food.name), food }));
  for (const { tokens, food } of named) addName(tokens, food);
  for (const { tokens, food } of named) {
    for (const name of otherNames(tokens)) if (name.length < tokens.length) addName(name, food);
  }
  for (const { tokens, food } of [...corrections, ...named]) addWords(tokens, food);
  for (const food of recent) if (!everydayFood(food.id)) addWords(tokensIn(food.name), food);
  return names;
}

function createLexicon(pantry: Pantry): Lexicon {
  const names = namesIn(pantry);
  const ranks = new Map(pantry.recent.map(({ id }, rank) => [id, rank]));
  // "Milk" is the milk that the driver drinks, but "mango" does not become the dried one.
  const rankOf = ({ food, isCommon, group }: Meaning): number =>
    (isCommon || group === 'drink' ? ranks.get(food!.id) : undefined) ?? pantry.recent.length;
  return {
    meaningsOf(key) {
      const table = TABLE_LEXICON.meaningsOf(key);
      const ranked = table.length > 1 ? [...table].sort((a, b) => rankOf(a) - rankOf(b)) : table;
      return (
        names
          .get(key)
          ?.map((mine): Meaning => ({ ...mine, group: table[0]?.group }))
          .concat(ranked) ?? ranked
      );
    },
    has: (term) => names.has(term) || TABLE_LEXICON.has(term),
    wordLists: [[...names.keys()].filter((key) => !key.includes(' ')).sort(), ...TABLE_LEXICON.wordLists],
  };
}

const lexicons = new WeakMap<Pantry, Lexicon>();

/** The table's names behind the driver's own. */
export function lexiconOf(pantry: Pantry): Lexicon {
  if (!lexicons.has(pantry)) lexicons.set(pantry, createLexicon(pantry));
  return lexicons.get(pantry)!;
}

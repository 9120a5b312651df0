import { phraseOf, shorterNames } from '../../src/foods/line/phrases';
import { tokensIn, type Token } from '../../src/foods/line/tokens';
import { wordSet } from '../../src/foods/matching/wordLists';
import type { SearchableFood } from '../../src/foods/rows';
import { createFoodSearch } from '../../src/foods/search';

interface FoodName {
  tokens: Token[];
  position: number;
}

const GENERIC_WORDS = wordSet(
  'seed nut tea dressing melon cracker potato muesli pizza cheese sauce biscuit bowl',
);

/** Each way to name a food. Of two foods with one name, the first in this list is meant. */
function namesOf(foods: readonly SearchableFood[]): FoodName[] {
  return foods
    .flatMap(({ name, synonyms, standing }, position) => {
      const tokens = tokensIn(name);
      const others = [...shorterNames(tokens), ...synonyms.map(tokensIn)];
      const rank = standing === 'common' ? 1 : 2;
      return [{ tokens, position, rank: 0 }, ...others.map((other) => ({ tokens: other, position, rank }))];
    })
    .sort((a, b) => a.rank - b.rank);
}

/** "Ranch" is all of "ranch dressing" that needs saying, since no other food has the word. */
function tellingWords(names: readonly FoodName[]): [term: string, position: number][] {
  return names.flatMap(({ tokens: [first, second, third], position }) => {
    if (first?.kind !== 'food' || !GENERIC_WORDS.has(second?.term ?? '') || third) return [];
    const isShared = names.some(
      (other) => other.position !== position && other.tokens.some(({ term }) => term === first.term),
    );
    return isShared ? [] : [[first.term, position]];
  });
}

/** What `line/lexicon.ts` reads: the sorted keys, a blank line, and each key's `position:shape` pairs. */
export function nameRowsOf(foods: readonly SearchableFood[]): string {
  const names = namesOf(foods);
  const meanings = new Map<string, Set<string>>();
  for (const { tokens, position } of names) {
    const { key, shape } = phraseOf(tokens);
    meanings.set(key, (meanings.get(key) ?? new Set<string>()).add(`${position.toString(36)}:${shape}`));
  }
  for (const [term, position] of tellingWords(names)) {
    if (!meanings.has(term)) meanings.set(term, new Set([`${position.toString(36)}:0`]));
  }
  // A word that is no name by itself hints at the food that a search finds for it.
  const search = createFoodSearch(foods);
  for (const { term, spelling, kind } of names.flatMap(({ tokens }) => tokens)) {
    if (kind !== 'food' || meanings.has(term)) continue;
    const [found] = search(spelling);
    if (found) meanings.set(term, new Set([foods.findIndex(({ id }) => id === found.id).toString(36)]));
  }
  const keys = [...meanings.keys()].sort();
  return [...keys, '', ...keys.map((key) => [...meanings.get(key)!].join(' '))].join('\n');
}

import { phraseOf, shorterNames } from '../../src/foods/line/phrases';
import { tokensIn, type Token } from '../../src/foods/line/tokens';
import type { SearchableFood } from '../../src/foods/rows';
import { createFoodSearch } from '../../src/foods/search';

/** Each way to name a food. Of two foods with one name, the first in this list is meant. */
function namesOf(foods: readonly SearchableFood[]): { tokens: Token[]; position: number }[] {
  return foods
    .flatMap(({ name, synonyms, standing }, position) => {
      const tokens = tokensIn(name);
      const others = [...shorterNames(tokens), ...synonyms.map(tokensIn)];
      const rank = standing === 'common' ? 1 : 2;
      return [{ tokens, position, rank: 0 }, ...others.map((other) => ({ tokens: other, position, rank }))];
    })
    .sort((a, b) => a.rank - b.rank);
}

/** What `line/lexicon.ts` reads: the sorted keys, a blank line, and each key's `position:shape` pairs. */
export function nameRowsOf(foods: readonly SearchableFood[]): string {
  const names = namesOf(foods);
  const meanings = new Map<string, Set<string>>();
  for (const { tokens, position } of names) {
    const { key, shape } = phraseOf(tokens);
    meanings.set(key, (meanings.get(key) ?? new Set<string>()).add(`${position.toString(36)}:${shape}`));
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

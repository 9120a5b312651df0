import { MAX_FOOD_RESULTS } from '../limits';
import type { Food } from '../records';
import { bestMatches, type Found } from './matching/bestMatches';
import { NameIndex } from './matching/nameIndex';
import { readQuery } from './matching/query';
import { plainFood, type SearchableFood } from './rows';

export interface MyFoods {
  own: readonly Food[];
  recent: readonly Food[];
}

export interface FoodSearch {
  (query: string, mine?: MyFoods): Food[];
  /** The same foods, each marked if it fits the query badly. */
  matches(query: string, mine?: MyFoods): Found<Food>[];
  /** Indexes all foods, or so many more, so that the first search need not. False once all are done. */
  warm(count?: number): boolean;
}

/** Keeps what the table has for a query, which is the same for every driver. */
export interface TableCache {
  get(query: string): readonly Found<Food>[] | undefined;
  set(query: string, found: readonly Found<Food>[]): void;
}

function indexOf(foods: readonly SearchableFood[]): NameIndex<SearchableFood> {
  return new NameIndex(foods, ({ name, synonyms, standing }) => ({
    name,
    synonyms,
    isCommon: standing === 'common',
  }));
}

function isSameList(a: readonly Food[], b: readonly Food[]): boolean {
  return a.length === b.length && a.every((food, i) => food === b[i]);
}

/**
 * The one ranking of phone and server: the driver's own and recent foods, then everyday foods, then reference
 * foods. Each has an index of its own, so the everyday foods come in the same order on both sides.
 */
export function createFoodSearch(table: readonly SearchableFood[], cache?: TableCache): FoodSearch {
  const everydayFoods = table.filter(({ standing }) => standing !== 'reference');
  const synonymsById = new Map(everydayFoods.map(({ id, synonyms }) => [id, synonyms]));
  const everyday = indexOf(everydayFoods);
  const reference = indexOf(table.filter(({ standing }) => standing === 'reference'));
  let last: { foods: Food[]; index: NameIndex<Food> } | undefined;

  function indexOfMine({ own, recent }: MyFoods): NameIndex<Food> {
    const foods = [...own, ...recent];
    if (!last || !isSameList(last.foods, foods)) {
      const index = new NameIndex(foods, ({ id, name }) => ({ name, synonyms: synonymsById.get(id) ?? [] }));
      last = { foods, index };
    }
    return last.index;
  }

  // A word that the table knows is no typo: "beer" must not find the driver's beef stew.
  function fullMatches<T>(index: NameIndex<T>, query: string): Found<T>[] {
    return index
      .findFull(readQuery(query), (term) => everyday.vocabulary.has(term))
      .filter(({ foundBy }) => foundBy !== 'incidental');
  }

  function tableMatches(query: string): readonly Found<Food>[] {
    const known = cache?.get(query);
    if (known) return known;
    const first = bestMatches(everyday, query);
    const hasRoom = first.length < MAX_FOOD_RESULTS && everydayFoods.length < table.length;
    const found = first
      .concat(hasRoom ? fullMatches(reference, query) : [])
      .slice(0, MAX_FOOD_RESULTS)
      .map(({ item, isGuess }) => ({ item: plainFood(item), isGuess }));
    cache?.set(query, found);
    return found;
  }

  function matches(query: string, mine?: MyFoods): Found<Food>[] {
    const byId = new Map<string, Found<Food>>();
    for (const found of [...(mine ? fullMatches(indexOfMine(mine), query) : []), ...tableMatches(query)]) {
      if (byId.size < MAX_FOOD_RESULTS && !byId.has(found.item.id)) byId.set(found.item.id, found);
    }
    return [...byId.values()];
  }

  const search = (query: string, mine?: MyFoods): Food[] => matches(query, mine).map(({ item }) => item);

  function warm(count = Infinity): boolean {
    return everyday.indexMore(count) || reference.indexMore(count);
  }

  return Object.assign(search, { matches, warm });
}

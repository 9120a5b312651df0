import { MAX_FOOD_RESULTS } from '../limits';
import type { Food } from '../records';
import { bestMatches } from './matching/bestMatches';
import { NameIndex } from './matching/nameIndex';
import { readQuery } from './matching/query';
import { plainFood, type SearchableFood } from './rows';

export { suggestedAmount, type SuggestedAmount } from './amount';

export interface MyFoods {
  own: readonly Food[];
  recent: readonly Food[];
}

export interface FoodSearch {
  (query: string, mine?: MyFoods): Food[];
  /** Builds the index now, so that the first search need not. */
  warm(): void;
}

/** Keeps what the table has for a query, which is the same for every driver. */
export interface TableCache {
  get(query: string): readonly Food[] | undefined;
  set(query: string, foods: readonly Food[]): void;
}

function lazyIndex(foods: readonly SearchableFood[]): () => NameIndex<SearchableFood> {
  let index: NameIndex<SearchableFood> | undefined;
  return () =>
    (index ??= new NameIndex(foods, ({ name, synonyms, standing }) => ({
      name,
      synonyms,
      isCommon: standing === 'common',
    })));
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
  const everyday = lazyIndex(everydayFoods);
  const reference = lazyIndex(table.filter(({ standing }) => standing === 'reference'));
  const plainFoods = new Map<SearchableFood, Food>();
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
  function fullMatches<T>(index: NameIndex<T>, query: string): T[] {
    return index
      .findFull(readQuery(query), (term) => everyday().vocabulary.has(term))
      .filter(({ foundBy }) => foundBy !== 'incidental')
      .map(({ item }) => item);
  }

  function shown(food: SearchableFood): Food {
    if (!plainFoods.has(food)) plainFoods.set(food, plainFood(food));
    return plainFoods.get(food)!;
  }

  function tableMatches(query: string): readonly Food[] {
    const known = cache?.get(query);
    if (known) return known;
    const first = bestMatches(everyday(), query);
    const rest = first.length < MAX_FOOD_RESULTS ? fullMatches(reference(), query) : [];
    const foods = first.concat(rest).slice(0, MAX_FOOD_RESULTS).map(shown);
    cache?.set(query, foods);
    return foods;
  }

  function search(query: string, mine?: MyFoods): Food[] {
    const found = new Map<string, Food>();
    for (const food of [...(mine ? fullMatches(indexOfMine(mine), query) : []), ...tableMatches(query)]) {
      if (found.size < MAX_FOOD_RESULTS && !found.has(food.id)) found.set(food.id, food);
    }
    return [...found.values()];
  }

  function warm(): void {
    everyday();
    reference();
  }

  return Object.assign(search, { warm });
}

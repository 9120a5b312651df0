import { MAX_FOOD_RESULTS } from '../limits';
import type { Food } from '../records';
import { NameIndex, type Match, type Naming } from './matching/nameIndex';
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

/** Foods that lack a word of the query are a fallback, and must leave room for reference foods. */
const MAX_PARTIAL_MATCHES = 10;
const WEAKEST_PARTIAL_SHARE = 0.45;

function namingOf({ name, synonyms, standing }: SearchableFood): Naming {
  return { name, synonyms, isCommon: standing === 'common' };
}

function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}

function withoutWeakMatches<T>(matches: readonly Match<T>[]): T[] {
  const weakest = (matches[0]?.score ?? 0) * WEAKEST_PARTIAL_SHARE;
  let partials = 0;
  return matches
    .filter(({ isFull, score }) => isFull || (score >= weakest && ++partials <= MAX_PARTIAL_MATCHES))
    .map(({ item }) => item);
}

function isSameList(a: readonly Food[], b: readonly Food[]): boolean {
  return a.length === b.length && a.every((food, i) => food === b[i]);
}

/**
 * The one ranking of phone and server: the driver's own and recent foods, then everyday foods, then reference
 * foods. Each has an index of its own, so the server's list begins with the very rows that the phone shows.
 */
export function createFoodSearch(table: readonly SearchableFood[]): FoodSearch {
  const everydayFoods = table.filter(({ standing }) => standing !== 'reference');
  const everydayById = new Map(everydayFoods.map((food) => [food.id, food]));
  const everyday = once(() => new NameIndex(everydayFoods, namingOf));
  const reference = once(
    () =>
      new NameIndex(
        table.filter(({ standing }) => standing === 'reference'),
        namingOf,
      ),
  );
  let lastMine: { foods: Food[]; index: NameIndex<Food> } | undefined;

  function indexOfMine(foods: Food[]): NameIndex<Food> {
    if (!lastMine || !isSameList(lastMine.foods, foods)) {
      const index = new NameIndex(foods, ({ id, name }) => ({
        name,
        synonyms: everydayById.get(id)?.synonyms ?? [],
      }));
      lastMine = { foods, index };
    }
    return lastMine.index;
  }

  function search(query: string, mine?: MyFoods): Food[] {
    const phrase = readQuery(query);
    // A word that the table knows is no typo: "beer" must not find the driver's beef stew.
    const strict = { onlyFull: true, isKnown: (term: string) => everyday().vocabulary.has(term) };
    const found = new Map<string, Food>();
    function list<T extends Food>(foods: readonly T[], shown: (food: T) => Food): void {
      for (const food of foods) {
        if (found.size === MAX_FOOD_RESULTS) return;
        if (!found.has(food.id)) found.set(food.id, shown(food));
      }
    }

    const myFoods = mine ? [...mine.own, ...mine.recent] : [];
    if (myFoods.length > 0)
      list(withoutWeakMatches(indexOfMine(myFoods).find(phrase, strict)), (food) => food);
    list(withoutWeakMatches(everyday().find(phrase)), plainFood);
    if (found.size < MAX_FOOD_RESULTS) list(withoutWeakMatches(reference().find(phrase, strict)), plainFood);
    return [...found.values()];
  }

  function warm(): void {
    everyday();
    reference();
  }

  return Object.assign(search, { warm });
}

import type { Food, Portion } from '../records';

/** `common` wins a tie among everyday foods; `reference` foods come after all of them. */
export type Standing = 'common' | 'everyday' | 'reference';

/** The part that a food plays in a meal, where that changes how the words around it are read. */
export const FOOD_GROUPS = ['drink', 'fruit', 'vegetable', 'protein', 'bread', 'cereal', 'topping'] as const;
export type FoodGroup = (typeof FOOD_GROUPS)[number];

export interface SearchableFood extends Food {
  synonyms: readonly string[];
  standing: Standing;
  group?: FoodGroup;
}

const STANDING_MARKS: Record<Standing, string> = { common: 'c', everyday: 'e', reference: 'r' };
const STANDING_BY_MARK = new Map(Object.entries(STANDING_MARKS).map(([name, mark]) => [mark, name]));

/** One line of a generated table. Text is a fraction of the size of the same objects as code. */
export function foodToRow(food: SearchableFood): string {
  return [
    food.id,
    food.providerId ?? '',
    STANDING_MARKS[food.standing] + (food.estimate ? '~' : ''),
    food.name,
    [food.kcalPer100g, food.proteinG, food.fatG, food.carbsG].join(' '),
    food.portions.map(({ name, grams }) => `${name}=${grams}`).join(';'),
    food.synonyms.join(';'),
    ...(food.group ? [food.group] : []),
  ].join('|');
}

function listIn(field: string): string[] {
  return field === '' ? [] : field.split(';');
}

// Many foods have the same portions.
const portionsByField = new Map<string, Portion[]>();

function portionsIn(field: string): Portion[] {
  if (!portionsByField.has(field)) {
    const pairs = listIn(field).map((portion) => portion.split('='));
    portionsByField.set(
      field,
      pairs.map((pair) => ({ name: pair[0]!, grams: Number(pair[1]) })),
    );
  }
  return portionsByField.get(field)!;
}

function foodFromRow(row: string): SearchableFood {
  const [id = '', providerId, marks = '', name = '', figures = '', portions = '', synonyms = '', group] =
    row.split('|');
  const [kcalPer100g = 0, proteinG = 0, fatG = 0, carbsG = 0] = figures.split(' ').map(Number);
  return {
    id,
    source: 'provider',
    providerId: providerId || null,
    name,
    kcalPer100g,
    proteinG,
    fatG,
    carbsG,
    portions: portionsIn(portions),
    estimate: marks.endsWith('~'),
    synonyms: listIn(synonyms),
    standing: STANDING_BY_MARK.get(marks.charAt(0)) as Standing,
    group: group as FoodGroup | undefined,
  };
}

export function foodsFromRows(rows: string): SearchableFood[] {
  return rows.split('\n').map(foodFromRow);
}

const plainFoods = new WeakMap<SearchableFood, Food>();

/** Leaves out what only the search needs, so that it is never stored or sent. */
export function plainFood(searchable: SearchableFood): Food {
  if (!plainFoods.has(searchable)) {
    const { synonyms, standing, group, ...food } = searchable;
    plainFoods.set(searchable, food);
  }
  return plainFoods.get(searchable)!;
}

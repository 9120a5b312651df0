import type { Food, Portion } from '../records';

/** `common` wins a tie among everyday foods; `reference` foods come after all of them. */
export type Standing = 'common' | 'everyday' | 'reference';

export interface SearchableFood extends Food {
  synonyms: readonly string[];
  standing: Standing;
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
  ].join('|');
}

function listIn(field: string): string[] {
  return field === '' ? [] : field.split(';');
}

function portionIn(field: string): Portion {
  const [name = '', grams] = field.split('=');
  return { name, grams: Number(grams) };
}

function foodFromRow(row: string): SearchableFood {
  const [id = '', providerId, marks = '', name = '', figures = '', portions = '', synonyms = ''] =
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
    portions: listIn(portions).map(portionIn),
    estimate: marks.endsWith('~'),
    synonyms: listIn(synonyms),
    standing: STANDING_BY_MARK.get(marks.charAt(0)) as Standing,
  };
}

export function foodsFromRows(rows: string): SearchableFood[] {
  return rows.split('\n').map(foodFromRow);
}

/** Leaves out what only the search needs, so that it is never stored or sent. */
export function plainFood(searchable: SearchableFood): Food {
  const { synonyms, standing, ...food } = searchable;
  return food;
}

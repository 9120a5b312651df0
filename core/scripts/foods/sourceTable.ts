import { readdirSync, readFileSync } from 'node:fs';
import { FOOD_GROUPS, type FoodGroup } from '../../src/foods/rows';

export interface Ingredient {
  /** An SR28 number, or the key of another food of the table. */
  food: string;
  grams: number;
}

export type Origin =
  | { kind: 'sr28'; number: string; isStandIn: boolean }
  | { kind: 'recipe'; ingredients: Ingredient[]; cookedGrams: number };

/** One line of the table: `key | name | synonyms | origin | portions`. */
export interface SourceFood {
  key: string;
  name: string;
  isCommon: boolean;
  group: FoodGroup | undefined;
  synonyms: string[];
  origin: Origin;
  portions: { name: string; grams: number }[];
}

const TABLE_FOLDER = new URL('./table/', import.meta.url);

function parts(text: string, separator: string): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter((part) => part !== '');
}

/** Reads "large mug 350". A recipe's portion may weigh `all` of it. */
function weighed(text: string, all?: number): { name: string; grams: number } {
  const [, name, amount] = /^(.+) (\S+)$/.exec(text) ?? [];
  const grams = amount === 'all' ? all : Number(amount);
  if (!name || !grams) throw new Error(`"${text}" needs a name and a weight.`);
  return { name, grams };
}

function originIn(text: string): Origin {
  const [, mark, number] = /^(~?)(\d{5})$/.exec(text) ?? [];
  if (number) return { kind: 'sr28', number, isStandIn: mark === '~' };
  const [list = '', cooked] = parts(text, '=');
  const ingredients = parts(list, '+')
    .map((part) => weighed(part))
    .map(({ name, grams }) => ({ food: name, grams }));
  const cookedGrams = cooked ? Number(cooked) : ingredients.reduce((sum, { grams }) => sum + grams, 0);
  if (!cookedGrams) throw new Error(`"${text}" is neither an SR28 number nor a recipe.`);
  return { kind: 'recipe', ingredients, cookedGrams };
}

function foodIn(line: string, portionSets: ReadonlyMap<string, string>, heading: string): SourceFood {
  const fields = line.split('|').map((field) => field.trim());
  if (fields.length !== 5) throw new Error(`"${line}" needs five fields.`);
  const [key = '', name = '', synonyms = '', originText = '', portionText = ''] = fields;
  const origin = originIn(originText);
  const all = origin.kind === 'recipe' ? Math.round(origin.cookedGrams) : undefined;
  const portions = parts(portionText, ',')
    .flatMap((part) => parts(portionSets.get(part) ?? part, ','))
    .map((part) => weighed(part, all));
  return {
    key,
    name: name.replace(/^\*/, ''),
    isCommon: name.startsWith('*'),
    group: FOOD_GROUPS.find((group) => heading.endsWith(`(${group})`)),
    synonyms: parts(synonyms, ','),
    origin,
    // A food's own portion replaces the one of that name in a set.
    portions: portions.filter(({ name }, i) => portions.findIndex((other) => other.name === name) === i),
  };
}

export function parseSourceTable(text: string): SourceFood[] {
  const lines = parts(text, '\n');
  const portionSets = new Map(
    lines.filter((line) => line.startsWith('@')).map((line) => parts(line, '=') as [string, string]),
  );
  let heading = '';
  return lines.flatMap((line) => {
    if (line.startsWith('#')) heading = line;
    return /^[#@]/.test(line) ? [] : foodIn(line, portionSets, heading);
  });
}

export function readSourceTable(): SourceFood[] {
  const files = readdirSync(TABLE_FOLDER).sort();
  return parseSourceTable(files.map((file) => readFileSync(new URL(file, TABLE_FOLDER), 'utf8')).join('\n'));
}

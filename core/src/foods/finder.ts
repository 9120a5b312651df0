import { isWithin, LIMITS } from '../limits';
import type { FoodWord } from '../meals/records';
import { roundHalfUp } from '../numbers';
import type { Food } from '../records';
import { foodKcal } from '../rules/kcal';
import type { Helping } from '../rules/foodLogs';
import { EVERYDAY_FOODS } from './everyday';
import { amountOf, saidAmountOf } from './line/amounts';
import { foodChoice } from './line/choices';
import { accountsFor } from './line/leftOvers';
import { choiceOf, readItems, rowsOf } from './line/rows';
import type { FoodChoice, LineRow, Pantry } from './line/types';
import { createFoodSearch } from './search';

export type { FoodChoice, LineRow, Pantry };

const FOODS_PER_STEP = 100;
const SAMPLE_SEARCH = '2 eggs';
const NO_PANTRY: Pantry = { own: [], recent: [] };
const search = createFoodSearch(EVERYDAY_FOODS);

/** Builds the indexes ahead of the first keystroke, in steps too short to hold up a tap. */
export function warmFoods(pantry: Pantry): void {
  if (search.warm(FOODS_PER_STEP)) setTimeout(() => warmFoods(pantry));
  else findChoices(SAMPLE_SEARCH, pantry);
}

/** Reads a typed or dictated meal, a row for each food. */
export function readLine(line: string, pantry: Pantry): LineRow[] {
  return rowsOf(readItems(line, pantry), line, pantry);
}

function asGuess(choice: FoodChoice): FoodChoice {
  return { ...choice, isGuess: true };
}

function distinct(choices: readonly FoodChoice[]): FoodChoice[] {
  const ids = choices.map(({ food }) => food?.id);
  return choices.filter((_, i) => ids.indexOf(ids[i]) === i);
}

/** The foods that some words may mean, best first, each at the amount that the words name. */
export function findChoices(text: string, pantry: Pantry): FoodChoice[] {
  const items = readItems(text, pantry);
  const [first] = items;
  if (!first) return [];
  const saidAmounts = new Map(items.map((item) => [item.meaning?.food?.id, saidAmountOf(item)]));
  const firstSaid = saidAmountOf(first);
  const changers = first.tokens.filter(({ kind }) => kind === 'changer');
  const found = search.matches(text, pantry).map(({ item: food, isGuess }) => {
    const amount = amountOf(saidAmounts.get(food.id) ?? firstSaid, food, pantry.usualGrams?.get(food.id));
    return foodChoice(food, amount, isGuess || !accountsFor(food, changers));
  });

  const read = items.flatMap((item) => choiceOf(item, text, pantry) ?? []);
  const isUnderstood = read.length === items.length && !read.some(({ isGuess }) => isGuess);
  const choices = distinct(isUnderstood ? [...read, ...found] : [...found, ...read.map(asGuess)]);
  // No one food is all that a list says.
  return isUnderstood && items.length > 1 ? choices.map(asGuess) : choices;
}

/** A food that was found elsewhere, at the amount that the words name. */
export function choiceFor(text: string, food: Food): FoodChoice {
  const [item = { tokens: [], name: [] }] = readItems(text, NO_PANTRY);
  return foodChoice(food, amountOf(saidAmountOf(item), food), false);
}

/** What to remember once the driver has changed a row to this helping, or null if its words cannot be kept. */
export function correctionOf(row: LineRow, helping: Helping): Pick<FoodWord, 'words' | 'helping'> | null {
  const [item] = readItems(row.text, NO_PANTRY);
  if (!item || !isWithin(row.key.length, LIMITS.name)) return null;
  const { count = 1, grams: typedGrams } = saidAmountOf(item);
  const { grams, kcalPer100g } = helping;
  if (count === 1 || typedGrams !== undefined || count === row.choice?.helping.grams)
    return { words: row.key, helping };
  if (grams === null || kcalPer100g === null) {
    const kcal = roundHalfUp(helping.kcal / count);
    return isWithin(kcal, LIMITS.typedKcal) ? { words: row.key, helping: { ...helping, kcal } } : null;
  }
  // Making three of "2 eggs" says nothing about the size of an egg.
  const piece = row.choice?.portion?.grams;
  const one = piece && grams % piece === 0 ? piece : roundHalfUp(grams / count, 1);
  const single = { ...helping, grams: one, kcal: foodKcal(kcalPer100g, one) };
  return isWithin(one, LIMITS.grams) ? { words: row.key, helping: single } : null;
}

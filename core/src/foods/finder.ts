import type { FoodWord } from '../meals/records';
import { helpingOf, type Helping } from '../rules/foodLogs';
import { suggestedAmount } from './amount';
import { EVERYDAY_FOODS } from './everyday';
import type { FoodChoice, LineRow, Pantry } from './line/types';
import { splitIntoParts } from './matching/query';
import { isMinor, termsIn } from './matching/words';
import { createFoodSearch } from './search';

export type { FoodChoice, LineRow, Pantry };

const search = createFoodSearch(EVERYDAY_FOODS);

/** Builds the indexes now, so that the first keystroke need not. */
export function warmFoods(): void {
  search.warm();
}

/** The foods that some words may mean, best first, each at the amount that the words name. */
export function findChoices(text: string, pantry: Pantry): FoodChoice[] {
  return search(text, pantry).map((food) => {
    const { portion, count, grams } = suggestedAmount(text, food);
    return { food, helping: helpingOf(food, grams), portion, count, isGuess: false, amountProblem: null };
  });
}

/** Reads a typed or dictated meal, a row for each food. */
export function readLine(line: string, pantry: Pantry): LineRow[] {
  return splitIntoParts(line).map((part) => {
    const [choice = null] = findChoices(part, pantry);
    const key = termsIn(part).filter((term) => !isMinor(term));
    return { text: part.trim(), key: key.join(' '), status: choice ? 'sure' : 'unmatched', choice };
  });
}

/** What to remember once the driver has changed a row to this helping. */
export function correctionOf(row: LineRow, helping: Helping): Pick<FoodWord, 'words' | 'helping'> | null {
  return row.key === '' ? null : { words: row.key, helping };
}

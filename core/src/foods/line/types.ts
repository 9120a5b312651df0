import type { FoodWord } from '../../meals/records';
import type { Food, Portion } from '../../records';
import type { Helping } from '../../rules/foodLogs';

/** What the driver has taught the app. The reader indexes each such object once. */
export interface Pantry {
  /** Custom foods, and dishes as foods. */
  own: readonly Food[];
  /** Foods logged before, the likeliest first. */
  recent: readonly Food[];
  /** Remembered corrections. */
  words?: readonly Pick<FoodWord, 'words' | 'helping'>[];
  /** By food id: the amount that applies where none is typed. */
  usualGrams?: ReadonlyMap<string, number>;
}

/** A food at the amount that some words name. */
export interface FoodChoice {
  /** Null for a kcal-only entry. */
  food: Food | null;
  helping: Helping;
  /** Null where the amount is a plain weight. */
  portion: Portion | null;
  count: number;
  /** The food or its amount fits the words badly, so it must not be saved unasked. */
  isGuess: boolean;
  /** Why the typed amount cannot be saved. The helping then holds the usual amount. */
  amountProblem: string | null;
}

export interface LineRow {
  /** The words as typed, amount included. */
  text: string;
  /** The same without amount, case or plurals: what a correction is remembered under. */
  key: string;
  status: 'sure' | 'guess' | 'unmatched' | 'amount';
  /** Null only where nothing matched. */
  choice: FoodChoice | null;
}

import type { Food } from '../../records';
import type { Helping } from '../../rules/foodLogs';
import { EVERYDAY_FOODS, everydayFood } from '../everyday';
import { NAME_ROWS } from '../generated/nameRows';
import { placeOf } from '../matching/sortedWords';
import type { FoodGroup } from '../rows';
import { keyOf } from './phrases';

/** What a name stands for. */
export interface Meaning {
  /** Null for a remembered kcal-only entry. */
  food: Food | null;
  /** The name's shape as a `Phrase`; empty where the word is only a part of the food's name. */
  shape: string;
  group?: FoodGroup;
  isCommon?: boolean;
  /** It is the driver's own name for it. */
  isMine?: boolean;
  /** What one of it is, where the driver has said so. */
  helping?: Helping;
}

/** The tokens from `from` up to `to` as the name of a food. The reading of a line that costs least wins. */
export interface Name {
  from: number;
  to: number;
  meaning: Meaning;
  cost: number;
  isGuess?: boolean;
}

/** Finds names by the key of their `Phrase`. Every word of a name is a key too. */
export interface Lexicon {
  /** The likeliest first. */
  meaningsOf(key: string): readonly Meaning[];
  has(term: string): boolean;
  /** Sorted lists of the words that it has. */
  wordLists: readonly (readonly string[])[];
}

// The rows are sorted when the table is built, so the first line that is read waits for no index.
const [KEYS = [], MEANINGS = []] = NAME_ROWS.split('\n\n').map((column) => column.split('\n'));
const NONE: readonly Meaning[] = [];

function meaningIn(text: string): Meaning {
  const [position = '', shape = ''] = text.split(':');
  const { id, group, standing } = EVERYDAY_FOODS[parseInt(position, 36)]!;
  return { food: everydayFood(id)!, shape, group, isCommon: standing === 'common' };
}

export const TABLE_LEXICON: Lexicon = {
  meaningsOf(key) {
    const place = placeOf(KEYS, key);
    return KEYS[place] === key ? MEANINGS[place]!.split(' ').map(meaningIn) : NONE;
  },
  has: (term) => KEYS[placeOf(KEYS, term)] === term,
  wordLists: [KEYS.filter((key) => !key.includes(' '))],
};

/** The likeliest food whose whole name is these terms, in any order. */
export function namedBy(terms: readonly string[], lexicon: Lexicon): Meaning | undefined {
  return lexicon.meaningsOf(keyOf(terms)).find(({ shape }) => shape !== '');
}

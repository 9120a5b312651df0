import { roundHalfUp } from '../numbers';
import { NUMBER_WORDS, UNIT_GRAMS } from './matching/wordLists';
import { folded, termOf, termsIn, wordsIn } from './matching/words';

export interface TypedAmount {
  /** From a number with a unit, such as "150g" or "1,5 l". */
  grams: number | undefined;
  count: number | undefined;
  terms: string[];
  pluralTerms: string[];
}

const NUMBER = String.raw`\d+/\d+|\d*[.,]\d+|\d+`;
const NUMBER_WITH_WORD = new RegExp(`(${NUMBER}) ?(?:fl )?([a-z]+)`, 'g');
/** Leaves out the numbers in "2 % milk", "6 inch sub", "7 up" and "3 in 1". */
const COUNT = new RegExp(String.raw`(?:^| )x?(${NUMBER})x?(?= |$)(?! (?:%|inch|up\b))`);

function numberIn(text: string): number {
  if (/^[1-9][.,]\d{3}$/.test(text)) return Number(text.replace(/\D/, ''));
  const [above = 0, below = 1] = text.replace(',', '.').split('/').map(Number);
  return above / below;
}

/** The part about the food itself, with numbers as digits. "With 2 sugars" is not an amount of tea. */
function inDigits(text: string): string {
  return folded(text)
    .replace(/\s+/g, ' ')
    .replace(/(\d)(?: ?½| 1\/2)/g, '$1.5')
    .replace(/½/g, '0.5')
    .replace(/¼/g, '0.25')
    .replace(/(\d) ?[x×] ?/g, '$1x ')
    .replace(/[a-z]+/g, (word) => String(NUMBER_WORDS.get(word) ?? word))
    .replace(/ (?:with|w\/?|plus|on) .*| \d+ sugars?\b|\d in \d/g, '')
    .trim();
}

/** Reads the numbers in a search for a food. One that is part of its name ("four cheese") is no amount. */
export function readTypedAmount(query: string, foodName: string): TypedAmount {
  const text = inDigits(query);
  let grams: number | undefined;
  const withoutWeight = text.replace(NUMBER_WITH_WORD, (all, number: string, word: string) => {
    const unitGrams = UNIT_GRAMS.get(termOf(word));
    if (unitGrams === undefined) return all;
    grams ??= numberIn(number) * unitGrams;
    return '';
  });
  const digits = COUNT.exec(withoutWeight)?.[1];
  const isCount = digits !== undefined && !termsIn(inDigits(foodName)).includes(digits);
  return {
    grams,
    count: isCount ? roundHalfUp(numberIn(digits), 2) : undefined,
    terms: termsIn(text),
    pluralTerms: wordsIn(text)
      .filter((word) => /[^s]s$/.test(word))
      .map(termOf),
  };
}

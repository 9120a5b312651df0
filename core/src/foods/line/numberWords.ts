import { wordSet } from '../matching/wordLists';

function counting(words: string, first: number, step = 1): [string, number][] {
  return [...wordSet(words)].map((word, i) => [word, first + i * step]);
}

const VALUES = new Map([
  ...counting('one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen', 1),
  ...counting('sixteen seventeen eighteen nineteen', 16),
  ...counting('twenty thirty forty fifty sixty seventy eighty ninety hundred', 20, 10),
  ...counting('zwei drei vier funf sechs', 2),
  ...counting('half halves halbe halbes halber halben', 0.5, 0),
  ...counting('third thirds', 1 / 3, 0),
  ...counting('quarter quarters', 0.25, 0),
  ...counting('couple pair', 2, 0),
  ...counting('dozen', 12),
]);

/** The value of a word such as `two`, `1,5`, `1,200`, `1/3` or `½`. */
export function numberIn(word: string): number | undefined {
  if (!/^[\d.¼-¾⅐-⅞]/.test(word)) return VALUES.get(word);
  if (/^[1-9][.,]\d00$/.test(word)) return Number(word.replace(/\D/, ''));
  const [above = NaN, below = 1] = word.normalize('NFKC').replace(',', '.').split(/[/⁄]/).map(Number);
  return Number.isNaN(above) ? undefined : above / below;
}

/** The one number that two in a row make ("1 1/2", "two hundred", "forty five"), unless they are two ("2 330"). */
export function joinedNumber(first: number, second: number): number | undefined {
  if (Number.isInteger(first) && second < 1) return first + second;
  if (first < 10 && second === 100) return first * second;
  const isRound = (step: number): boolean => first >= 20 && first % step === 0 && second < step;
  return isRound(100) || isRound(10) ? first + second : undefined;
}

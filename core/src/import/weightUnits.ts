import { isWithin, LIMITS } from '../limits';
import { roundHalfUp } from '../numbers';
import { ask, type AfterStones, type WeightUnit } from './outcome';
import { headingWords } from './table';

export interface WrittenWeight {
  amount: number;
  unit?: WeightUnit;
  /** The digits after the point, where they could be the pounds over a number of stones. */
  pounds?: number;
}

const POUND_KG = 0.45359237;
export const STONE_POUNDS = 14;
const UNITS: Record<WeightUnit, { kg: number; words: RegExp }> = {
  kg: { kg: 1, words: /\b(kgs?|kilos?|kilogramm?s?)\b/ },
  st: { kg: STONE_POUNDS * POUND_KG, words: /\b(st|stones?)\b/ },
  lb: { kg: POUND_KG, words: /\b(lbs?|pounds?)\b/ },
  g: { kg: 0.001, words: /\b(g|gramm?s?)\b/ },
};
const UNIT_NAMES = Object.keys(UNITS) as WeightUnit[];

const ALIKE_WITHIN = 0.1;

const NUMBER = '\\d+(?:[.,]\\d+)?(?:e\\+?\\d+)?';
const STONES_AND_POUNDS = new RegExp(`\\b(\\d{1,2}) ?(?:st(?:ones?)?[ .,:]*|[:'] ?)(${NUMBER})`, 'i');
const AMOUNT = new RegExp(`(^-)?(${NUMBER}) ?([a-z%]*)`, 'gi');

const numberOf = (digits: string): number => Number(digits.replace(',', '.'));

function poundsAfterPoint(digits: string): number | undefined {
  const pounds = /[.,](0?\d|1[0-3])$/.exec(digits)?.[1];
  return pounds === undefined ? undefined : Number(pounds);
}

export function unitNamedIn(text: string): WeightUnit | undefined {
  const words = headingWords(text);
  return words === '' ? undefined : UNIT_NAMES.find((unit) => UNITS[unit].words.test(words));
}

/** The figures in a text that could be a weight. Those with a unit, such as `14 st 5`, rule out the others. */
export function weightsIn(text: string): WrittenWeight[] {
  const [, stones, pounds] = STONES_AND_POUNDS.exec(text) ?? [];
  if (pounds && numberOf(pounds) < STONE_POUNDS) {
    return [{ amount: Number(stones) * STONE_POUNDS + numberOf(pounds), unit: 'lb' }];
  }
  const figures = [...text.matchAll(AMOUNT)]
    .filter(([, , , word]) => word !== '%')
    .map(([, minus = '', digits, word]) => ({
      amount: numberOf(minus + digits),
      unit: unitNamedIn(word!),
      pounds: poundsAfterPoint(digits!),
    }));
  const withUnit = figures.filter(({ unit }) => unit);
  return withUnit.length > 0 ? withUnit : figures;
}

export function inKg(amount: number, unit: WeightUnit): number {
  return roundHalfUp(amount * UNITS[unit].kg, 2);
}

export function stonesWithPounds({ amount, pounds }: WrittenWeight): number {
  return pounds === undefined ? amount : Math.floor(amount) + pounds / STONE_POUNDS;
}

/** People write `14.11` for 14 st 11 lb, and programs for 14 st 1½ lb. One figure such as `14.79` settles it. */
export function settleStones(stones: readonly WrittenWeight[]): AfterStones {
  const broken = stones.filter(({ amount }) => amount % 1 !== 0);
  if (!broken[0] || broken.some(({ pounds }) => pounds === undefined)) return 'decimals';
  return ask({ about: 'stones', example: broken[0].amount, pounds: broken[0].pounds! });
}

/** The unit of bare figures: that of like ones beside them, or the only one that makes a person's weight of them. */
export function settleUnit(figures: readonly WrittenWeight[]): WeightUnit {
  const bare = figures.flatMap(({ amount, unit }) => (unit || amount <= 0 ? [] : [amount]));
  const example = bare.sort((a, b) => a - b)[bare.length >> 1] ?? 0;
  const alike = figures.find(({ amount, unit }) => unit && Math.abs(amount / example - 1) < ALIKE_WITHIN);
  if (alike?.unit) return alike.unit;
  const units = UNIT_NAMES.filter((name) => isWithin(inKg(example, name), LIMITS.kg));
  const [unit = 'kg', rival] = units;
  // A figure that fits stones alone is as likely a BMI or a share of fat.
  return rival || unit === 'st' ? ask({ about: 'unit', example, units }) : unit;
}

import { isWithin, LIMITS, limitMessage, type Limit } from '../limits';
import { roundHalfUp } from '../numbers';
import { tidy, type Reading } from './reading';

const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS = /^[1-9]\d{0,2}([., ']\d{3})+$/;
const FRACTION = /^(?:(\d+) +)?(\d+) ?[/⁄] ?(\d+)$/;

/** People often type the field's own unit after the number. */
function withoutUnit(text: string, unit: string): string {
  const typed = tidy(text).toLowerCase();
  const suffix = /[a-z]+$/.exec(typed)?.[0];
  return suffix && unit.toLowerCase().startsWith(suffix) && (suffix.length >= 3 || suffix === unit)
    ? typed.slice(0, -suffix.length).trim()
    : typed;
}

function readNumber(digits: string, limit: Limit, decimals: number): Reading<number> {
  if (digits === '') return { error: `Enter a number from ${limit.min} to ${limit.max}.` };
  if (!DECIMAL.test(digits)) return { error: 'Use digits, with at most one comma or point.' };
  const value = Number(digits.replace(',', '.'));
  return isWithin(value, limit) ? { value: roundHalfUp(value, decimals) } : { error: limitMessage(limit) };
}

/** Reads `80,5`, `80.5` and ` 80.5 kg ` alike. */
export function readDecimal(text: string, limit: Limit): Reading<number> {
  return readNumber(withoutUnit(text, limit.unit), limit, 2);
}

/** For figures that run into the thousands: `1,200` and `1.200` are 1200, never 1.2. */
export function readGrouped(text: string, limit: Limit, decimals = 2): Reading<number> {
  const digits = withoutUnit(text, limit.unit);
  return readNumber(THOUSANDS.test(digits) ? digits.replace(/\D/g, '') : digits, limit, decimals);
}

/** For kcal and minutes: `80,5` rounds to 81. */
export function readWhole(text: string, limit: Limit): Reading<number> {
  return readGrouped(text, limit, 0);
}

/** A food's weight keeps its tenths: 2.5 g of oil are not 3 g. */
export function readGrams(text: string): Reading<number> {
  return readGrouped(text.replace(/ml\s*$/i, ''), LIMITS.grams, 1);
}

/** A number of portions, which may be a fraction: `1/3`, `1 1/2` or `1½`. */
export function readCount(text: string, limit: Limit): Reading<number> {
  const fraction = FRACTION.exec(tidy(text.replace(/[¼-¾⅐-⅞]/, ' $&')));
  if (!fraction) return readDecimal(text, limit);
  const value = Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  return isWithin(value, limit) ? { value } : { error: limitMessage(limit) };
}

/** Lets a field stay empty, which reads as null. */
export function readOptional<T>(text: string, read: (text: string) => Reading<T>): Reading<T | null> {
  return tidy(text) === '' ? { value: null } : read(text);
}

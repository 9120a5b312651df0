import { z } from 'zod';
import { UNSTORABLE } from '../input/text';
import { LIMITS, limitMessage, type Limit } from '../limits';

export function numberWithin(limit: Limit): z.ZodNumber {
  const message = limitMessage(limit);
  return z.number(`${limit.label} must be a number.`).min(limit.min, message).max(limit.max, message);
}

export function wholeWithin(limit: Limit): z.ZodNumber {
  return numberWithin(limit).int(`${limit.label} must be a whole number.`);
}

export function textWithin(limit: Limit): z.ZodString {
  const message = limitMessage(limit);
  return z
    .string(`${limit.label} must be text.`)
    .trim()
    .min(limit.min, message)
    .max(limit.max, message)
    .refine((text) => !UNSTORABLE.test(text), `${limit.label} holds a character that cannot be stored.`);
}

export function oneOf<const T extends readonly string[]>(
  label: string,
  values: T,
): z.ZodEnum<{ [K in T[number]]: K }> {
  return z.enum(values, `${label} must be one of: ${values.join(', ')}.`);
}

/** An absent value and null both mean "none". */
export function orNull<T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> {
  return schema.nullable().default(null);
}

const KNOWN_YEAR = /^(19|20|21)/;
const YEAR_MESSAGE = 'The year must be between 1900 and 2199.';
const TIME_MESSAGE = 'A time must be ISO 8601 with an offset, like 2027-03-16T00:30:00+01:00.';

export const recordId = z.guid('The id must be a UUID.').toLowerCase();
export const plainDate = z.iso
  .date('A date must be a real date, as YYYY-MM-DD.')
  .regex(KNOWN_YEAR, YEAR_MESSAGE);
export const clock = z.iso.time({ precision: -1, error: 'A time of day must be HH:mm.' });

const toTheMinute = z.iso.datetime({ offset: true, precision: -1 });
const toTheSecond = z.iso.datetime({ offset: true });
export const instant = z
  .string(TIME_MESSAGE)
  .max(35, TIME_MESSAGE)
  .refine((text) => toTheSecond.safeParse(text).success || toTheMinute.safeParse(text).success, {
    error: TIME_MESSAGE,
    abort: true,
  })
  .regex(KNOWN_YEAR, YEAR_MESSAGE)
  .meta({ format: 'date-time' });

export const name = textWithin(LIMITS.name);
/** A PUT may leave the id to its path; a POST needs one, which the route checks. */
export const identity = { id: recordId.optional(), editedAt: instant.optional() };

import type { PlainDate } from '../time/dates';
import type { Instant } from '../time/instants';

/** One table for every kind of record, so that a spreadsheet can filter and sum it. */
export const COLUMNS = [
  'record',
  'diary_day',
  'time',
  'end_time',
  'name',
  'value',
  'meal',
  'grams',
  'kcal_eaten',
  'kcal_burned',
  'minutes',
  'met',
  'kg',
  'kcal_per_100g',
  'protein_per_100g',
  'fat_per_100g',
  'carbs_per_100g',
] as const;

export type Row = Partial<Record<(typeof COLUMNS)[number], string | number | boolean | null>> & {
  diary_day?: PlainDate;
  time?: Instant;
};

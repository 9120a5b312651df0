import type { FoodWord, NamedMeal, Pin } from './meals/records';
import type { Activity, DayMark, FoodLog, OwnFood, TimeBlock, Weighing } from './records';
import type { Rota } from './roster/records';
import type { DateRange, PlainDate } from './time/dates';
import { dateOf, epochOf } from './time/instants';

/** The diary's collections, by their path in the API. */
export interface RecordOf {
  weights: Weighing;
  'food-logs': FoodLog;
  activities: Activity;
  'time-blocks': TimeBlock;
  foods: OwnFood;
  meals: NamedMeal;
  pins: Pin;
  'food-words': FoodWord;
  rotas: Rota;
  'day-marks': DayMark;
}

export type Collection = keyof RecordOf;

/** What the driver agreed to when asked. It travels with a write and is not stored. */
export interface Consents {
  replace?: boolean;
  confirmOverlap?: boolean;
}

const oneDay = (date: PlainDate): DateRange => ({ from: date, to: date });

interface Traits<R> {
  /** The local dates under which a record is listed. Without any, it is in every list. */
  dates: ((record: Omit<R, 'editedAt'>) => DateRange) | null;
  /** Lists are in this order. The server, which sorts by number, takes the time of editing for a text. */
  order(record: R): number | string;
  /** Fields that only make sense together. If two devices clash over one, the driver chooses them as a whole. */
  linked?: readonly (keyof R & string)[];
}

/** What a collection is. The compiler asks for a new one here, and in every other table by `Collection`. */
const TRAITS: { [C in Collection]: Traits<RecordOf[C]> } = {
  weights: {
    dates: ({ date }) => oneDay(date),
    order: ({ date }) => Date.parse(date),
    linked: ['date', 'kg'],
  },
  'food-logs': {
    dates: ({ eatenAt }) => oneDay(dateOf(eatenAt)),
    order: ({ eatenAt }) => epochOf(eatenAt),
    linked: ['foodId', 'foodName', 'kcalPer100g', 'grams', 'kcal', 'proteinG', 'fatG', 'carbsG', 'portions'],
  },
  activities: {
    dates: ({ doneAt }) => oneDay(dateOf(doneAt)),
    order: ({ doneAt }) => epochOf(doneAt),
    linked: ['type', 'met', 'minutes', 'kcal'],
  },
  'time-blocks': {
    dates: ({ start, end }) => {
      // Across zones, the end's local date can lie before the start's.
      const [first, last] = [dateOf(start), dateOf(end)];
      return first <= last ? { from: first, to: last } : { from: last, to: first };
    },
    order: ({ start }) => epochOf(start),
    linked: ['start', 'end'],
  },
  foods: { dates: null, order: ({ name }) => name.toLowerCase() },
  meals: { dates: null, order: ({ name }) => name.toLowerCase() },
  pins: { dates: null, order: ({ editedAt }) => epochOf(editedAt) },
  'food-words': { dates: null, order: ({ editedAt }) => epochOf(editedAt) },
  rotas: { dates: null, order: ({ from }) => Date.parse(from), linked: ['from', 'until', 'days'] },
  'day-marks': { dates: ({ date }) => oneDay(date), order: ({ date }) => Date.parse(date) },
};

export const COLLECTIONS = Object.keys(TRAITS) as readonly Collection[];

export function orderOf<C extends Collection>(collection: C, record: RecordOf[C]): number | string {
  return TRAITS[collection].order(record);
}

export function linkedFields(collection: Collection): readonly string[] {
  return TRAITS[collection].linked ?? [];
}

export function datesTouched<C extends Collection>(
  collection: C,
  record: Omit<RecordOf[C], 'editedAt'>,
): DateRange | null {
  return TRAITS[collection].dates?.(record) ?? null;
}

export function touchesRange<C extends Collection>(
  collection: C,
  record: RecordOf[C],
  { from, to }: Partial<DateRange>,
): boolean {
  const dates = datesTouched(collection, record);
  return (
    dates === null || ((from === undefined || dates.to >= from) && (to === undefined || dates.from <= to))
  );
}

import type { Activity, FoodLog, OwnFood, TimeBlock, Weighing } from './records';
import type { DateRange, PlainDate } from './time/dates';
import { dateOf } from './time/instants';

/** The five diary collections, by their path in the API. */
export interface RecordOf {
  weights: Weighing;
  'food-logs': FoodLog;
  activities: Activity;
  'time-blocks': TimeBlock;
  foods: OwnFood;
}

export type Collection = keyof RecordOf;

export const COLLECTIONS = ['weights', 'food-logs', 'activities', 'time-blocks', 'foods'] as const;

/** What the driver agreed to when asked. It travels with a write and is not stored. */
export interface Consents {
  replace?: boolean;
  confirmOverlap?: boolean;
}

const oneDay = (date: PlainDate): DateRange => ({ from: date, to: date });

const DATES_TOUCHED: { [C in Collection]: (record: Omit<RecordOf[C], 'editedAt'>) => DateRange | null } = {
  weights: (weighing) => oneDay(weighing.date),
  'food-logs': (log) => oneDay(dateOf(log.eatenAt)),
  activities: (activity) => oneDay(dateOf(activity.doneAt)),
  'time-blocks': ({ start, end }) => {
    // Across zones, the end's local date can lie before the start's.
    const [first, last] = [dateOf(start), dateOf(end)];
    return first <= last ? { from: first, to: last } : { from: last, to: first };
  },
  foods: () => null,
};

/** The local dates under which a record is listed. Custom foods have none, and are in every list. */
export function datesTouched<C extends Collection>(
  collection: C,
  record: Omit<RecordOf[C], 'editedAt'>,
): DateRange | null {
  return DATES_TOUCHED[collection](record);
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

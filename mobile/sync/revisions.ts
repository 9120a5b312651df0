import { datesTouched, touchesRange, type Collection, type RecordOf } from '@driver-health/core/collections';
import type { Weighing } from '@driver-health/core/records';
import { monthsIn, type DateRange } from '@driver-health/core/time/dates';
import {
  BEGAN_HERE,
  isMonthly,
  WHOLE,
  type PageChange,
  type RowOf,
  type Shelf,
  type ShelfName,
  type Shelves,
} from '../storage/pages';
import { sameValue } from './sameValue';

export function shelfOf<S extends ShelfName>(shelves: Shelves, name: S): Shelf<RowOf[S]> | undefined {
  return shelves[name] as Shelf<RowOf[S]> | undefined;
}

/** Weights have a page a year. A block that crosses a month's edge is in both months. */
function partsOf<C extends Collection>(collection: C, record: RecordOf[C]): string[] {
  const dates = datesTouched(collection, record);
  if (!dates) return [WHOLE];
  if (collection === 'weights') return [dates.from.slice(0, 4)];
  return dates.from === dates.to ? [dates.from.slice(0, 7)] : monthsIn(dates);
}

/** Whether a record leaves no room for another: its own earlier version, or a weight of the same date. */
export function displaces<C extends Collection>(
  collection: C,
  record: RecordOf[C],
  other: RecordOf[C],
): boolean {
  const sameDate = collection === 'weights' && (record as Weighing).date === (other as Weighing).date;
  return sameDate || record.id === other.id;
}

interface Revision<C extends Collection> {
  fresh: readonly RecordOf[C][];
  isStale(row: RecordOf[C]): boolean;
  /** The pages that `fresh` lists in full. */
  listed?: readonly string[];
}

/** The pages that change when stale rows leave every page and fresh ones enter theirs. */
function revise<C extends Collection>(
  shelves: Shelves,
  collection: C,
  { fresh, isStale, listed = [] }: Revision<C>,
): PageChange[] {
  const shelf = (shelfOf(shelves, collection) ?? {}) as Shelf<RecordOf[C]>;
  const arriving = new Map<string, RecordOf[C][]>(listed.map((part) => [part, []]));
  for (const record of fresh) {
    for (const part of partsOf(collection, record)) {
      if (!arriving.has(part)) arriving.set(part, []);
      arriving.get(part)!.push(record);
    }
  }

  const startsComplete = !isMonthly(collection) || shelves[BEGAN_HERE.shelf] !== undefined;
  // Arrivals come first: a kill part-way then leaves a moved record in two pages rather than in none.
  return [...new Set([...arriving.keys(), ...Object.keys(shelf)])].flatMap((part) => {
    const before = shelf[part];
    const staying = before?.rows.filter((row) => !isStale(row)) ?? [];
    if (!arriving.has(part) && staying.length === before?.rows.length) return [];
    const rows = [...staying, ...(arriving.get(part) ?? [])].sort((a, b) => (a.id < b.id ? -1 : 1));
    const page = { complete: listed.includes(part) || (before?.complete ?? startsComplete), rows };
    return sameValue(page, before) ? [] : [{ shelf: collection, part, page }];
  });
}

/** After the server named its version of a record, or said that some are gone. */
export function afterAnswer<C extends Collection>(
  shelves: Shelves,
  collection: C,
  { stored, goneId }: { stored?: RecordOf[C]; goneId?: string },
): PageChange[] {
  return revise(shelves, collection, {
    fresh: stored ? [stored] : [],
    isStale: (row) => row.id === goneId || (stored !== undefined && displaces(collection, stored, row)),
  });
}

/** After a list of whole months, or without a range, of the whole collection. */
export function afterList<C extends Collection>(
  shelves: Shelves,
  collection: C,
  fresh: readonly RecordOf[C][],
  range?: DateRange,
): PageChange[] {
  if (!range) return revise(shelves, collection, { fresh, isStale: () => true });
  const ids = new Set(fresh.map(({ id }) => id));
  return revise(shelves, collection, {
    fresh,
    isStale: (row) => ids.has(row.id) || touchesRange(collection, row, range),
    listed: monthsIn(range),
  });
}

/** For shelves whose pages are simply replaced. */
export function afterReplacing<S extends ShelfName>(
  shelves: Shelves,
  shelf: S,
  rows: readonly RowOf[S][],
  part: string = WHOLE,
): PageChange[] {
  const page = { complete: true, rows };
  return sameValue(page, shelves[shelf]?.[part]) ? [] : [{ shelf, part, page }];
}

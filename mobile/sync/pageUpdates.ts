import { datesTouched, touchesRange, type Collection, type RecordOf } from '@driver-health/core/collections';
import type { Weighing } from '@driver-health/core/records';
import { monthsIn, type DateRange } from '@driver-health/core/time/dates';
import {
  BEGAN_HERE,
  isMonthly,
  PAGING,
  WHOLE,
  type PageChange,
  type RowOf,
  type PageSet,
  type PageSetName,
  type PageSets,
} from '../storage/pages';
import { sameValue } from './sameValue';

export function pageSetOf<S extends PageSetName>(pageSets: PageSets, name: S): PageSet<RowOf[S]> | undefined {
  return pageSets[name] as PageSet<RowOf[S]> | undefined;
}

/** A block that crosses a month's edge is in both months. */
function partsOf<C extends Collection>(collection: C, record: RecordOf[C]): string[] {
  const dates = datesTouched(collection, record);
  if (!dates) return [WHOLE];
  if (PAGING[collection] === 'year') return [dates.from.slice(0, 4)];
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
  pageSets: PageSets,
  collection: C,
  { fresh, isStale, listed = [] }: Revision<C>,
): PageChange[] {
  const pageSet = (pageSetOf(pageSets, collection) ?? {}) as PageSet<RecordOf[C]>;
  const arriving = new Map<string, RecordOf[C][]>(listed.map((part) => [part, []]));
  for (const record of fresh) {
    for (const part of partsOf(collection, record)) {
      if (!arriving.has(part)) arriving.set(part, []);
      arriving.get(part)!.push(record);
    }
  }

  const startsComplete = !isMonthly(collection) || pageSets[BEGAN_HERE.pageSet] !== undefined;
  // Arrivals come first: a kill part-way then leaves a moved record in two pages rather than in none.
  return [...new Set([...arriving.keys(), ...Object.keys(pageSet)])].flatMap((part) => {
    const before = pageSet[part];
    const staying = before?.rows.filter((row) => !isStale(row)) ?? [];
    if (!arriving.has(part) && staying.length === before?.rows.length) return [];
    const rows = [...staying, ...(arriving.get(part) ?? [])].sort((a, b) => (a.id < b.id ? -1 : 1));
    const page = { complete: listed.includes(part) || (before?.complete ?? startsComplete), rows };
    return sameValue(page, before) ? [] : [{ pageSet: collection, part, page }];
  });
}

/** After the server named its version of a record, or said that some are gone. */
export function afterAnswer<C extends Collection>(
  pageSets: PageSets,
  collection: C,
  { stored, goneId }: { stored?: RecordOf[C]; goneId?: string },
): PageChange[] {
  return revise(pageSets, collection, {
    fresh: stored ? [stored] : [],
    isStale: (row) => row.id === goneId || (stored !== undefined && displaces(collection, stored, row)),
  });
}

/** After a list of whole months, or without a range, of the whole collection. */
export function afterList<C extends Collection>(
  pageSets: PageSets,
  collection: C,
  fresh: readonly RecordOf[C][],
  range?: DateRange,
): PageChange[] {
  if (!range) return revise(pageSets, collection, { fresh, isStale: () => true });
  const ids = new Set(fresh.map(({ id }) => id));
  return revise(pageSets, collection, {
    fresh,
    isStale: (row) => ids.has(row.id) || touchesRange(collection, row, range),
    listed: monthsIn(range),
  });
}

/** For page sets whose pages are simply replaced. */
export function afterReplacing<S extends PageSetName>(
  pageSets: PageSets,
  pageSet: S,
  rows: readonly RowOf[S][],
  part: string = WHOLE,
): PageChange[] {
  const page = { complete: true, rows };
  return sameValue(page, pageSets[pageSet]?.[part]) ? [] : [{ pageSet, part, page }];
}

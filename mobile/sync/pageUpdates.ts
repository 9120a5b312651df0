import { datesTouched, touchesRange, type Collection, type RecordOf } from '@driver-health/core/collections';
import { monthsIn, type DateRange, type Month } from '@driver-health/core/time/dates';
import {
  BEGAN_HERE,
  isMonthly,
  PAGING,
  WHOLE,
  type Deletion,
  type PageChange,
  type RowOf,
  type PageSet,
  type PageSetName,
  type PageSets,
} from '../storage/pages';
import { sameValue } from './sameValue';

const NO_PAGES: PageSet<never> = {};

export function pageSetOf<S extends PageSetName>(pageSets: PageSets, name: S): PageSet<RowOf[S]> {
  return (pageSets[name] ?? NO_PAGES) as PageSet<RowOf[S]>;
}

/** A block that crosses a month's edge is in both months. */
function partsOf<C extends Collection>(collection: C, record: RecordOf[C]): string[] {
  const dates = datesTouched(collection, record);
  if (!dates) return [WHOLE];
  if (PAGING[collection] === 'year') return [dates.from.slice(0, 4)];
  return dates.from === dates.to ? [dates.from.slice(0, 7)] : monthsIn(dates);
}

/**
 * The pages that change when records, by id, get the server's version or null for none. Other records leave too
 * if they touch a range that the news covers in full.
 */
export function afterNews<C extends Collection>(
  pageSets: PageSets,
  collection: C,
  news: ReadonlyMap<string, RecordOf[C] | null>,
  covered: readonly Partial<DateRange>[] = [],
): PageChange[] {
  const pageSet = pageSetOf(pageSets, collection) as PageSet<RecordOf[C]>;
  const isStale = (row: RecordOf[C]): boolean =>
    news.has(row.id) || covered.some((range) => touchesRange(collection, row, range));
  const arriving = new Map<string, RecordOf[C][]>();
  for (const record of news.values()) {
    for (const part of record ? partsOf(collection, record) : []) {
      if (!arriving.has(part)) arriving.set(part, []);
      arriving.get(part)!.push(record!);
    }
  }

  // Arrivals come first: a kill part-way then leaves a moved record in two pages rather than in none.
  return [...new Set([...arriving.keys(), ...Object.keys(pageSet)])].flatMap((part) => {
    const before = pageSet[part];
    const staying = before?.rows.filter((row) => !isStale(row)) ?? [];
    if (!arriving.has(part) && staying.length === before?.rows.length) return [];
    const rows = [...staying, ...(arriving.get(part) ?? [])].sort((a, b) => (a.id < b.id ? -1 : 1));
    const page = { complete: before?.complete ?? pageSets[BEGAN_HERE.pageSet] !== undefined, rows };
    return sameValue(page, before) ? [] : [{ pageSet: collection, part, page }];
  });
}

/** Notes that these months, or all of a collection that is held whole, are known to be as on the server. */
export function afterConfirming(
  pageSets: PageSets,
  collection: Collection,
  months: readonly Month[],
): PageChange[] {
  const pageSet = pageSetOf(pageSets, collection);
  const existing = Object.keys(pageSet);
  const parts = isMonthly(collection) ? months : existing.length > 0 ? existing : [WHOLE];
  return parts
    .filter((part) => !pageSet[part]?.complete)
    .map((part) => ({
      pageSet: collection,
      part,
      page: { complete: true, rows: pageSet[part]?.rows ?? [] },
    }));
}

export function deletionsOf(pageSets: PageSets): Map<string, Deletion> {
  const rows = Object.values(pageSetOf(pageSets, 'deletions')).flatMap((page) => page.rows);
  return new Map(rows.map((row) => [row.id, row]));
}

/** `news` has deletions to note under this month, and null for those to forget. */
export function afterDeletions(
  pageSets: PageSets,
  news: ReadonlyMap<string, Deletion | null>,
  month: Month,
): PageChange[] {
  const pageSet = pageSetOf(pageSets, 'deletions');
  const noted = [...news.values()].filter((deletion) => deletion !== null);
  return [...new Set([month, ...Object.keys(pageSet)])].flatMap((part) => {
    const before = pageSet[part]?.rows ?? [];
    const rows = [...before.filter(({ id }) => !news.has(id)), ...(part === month ? noted : [])];
    return sameValue(rows, before) ? [] : afterReplacing(pageSets, 'deletions', rows, part);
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

import { orderOf, touchesRange, type Collection, type RecordOf } from '@driver-health/core/collections';
import type { Activity, FoodLog, TimeBlock } from '@driver-health/core/records';
import { monthsIn, type DateRange, type Month } from '@driver-health/core/time/dates';
import { epochOf } from '@driver-health/core/time/instants';
import {
  BEGAN_HERE,
  MONTHLY,
  pageName,
  type MonthlyCollection,
  type Page,
  type PageSet,
} from '../../storage/pages';
import type { OutboxItem, RecordWrite } from '../../storage/writes';
import { displaces, pageSetOf } from '../pageUpdates';
import type { DiaryState } from '../state';

/** `absent`: not on this device, and it could not be fetched. */
export type LoadStatus = 'ready' | 'loading' | 'absent';

export interface DiaryRange {
  status: LoadStatus;
  foodLogs: readonly FoodLog[];
  activities: readonly Activity[];
  timeBlocks: readonly TimeBlock[];
}

const compare = <T>(a: T, b: T): number => (a < b ? -1 : Number(a > b));

function sorted<C extends Collection>(collection: C, records: readonly RecordOf[C][]): RecordOf[C][] {
  return records
    .map((record) => ({ record, key: orderOf(collection, record) }))
    .sort(
      (a, b) =>
        compare(a.key, b.key) ||
        compare(a.record.editedAt, b.record.editedAt) ||
        compare(a.record.id, b.record.id),
    )
    .map(({ record }) => record);
}

/** A record can be in two pages; the later version counts. */
function distinct<Row extends RecordOf[Collection]>(rows: readonly Row[]): Row[] {
  const byId = new Map<string, Row>();
  for (const row of rows) {
    const other = byId.get(row.id);
    if (!other || epochOf(other.editedAt) < epochOf(row.editedAt)) byId.set(row.id, row);
  }
  return [...byId.values()];
}

/** Lays the waiting writes over the server's records. Returns the same array if none concerns them. */
function overlaid<C extends Collection>(
  collection: C,
  records: readonly RecordOf[C][],
  outbox: readonly OutboxItem[],
): readonly RecordOf[C][] {
  let result = records;
  for (const { write, refusal } of outbox) {
    if (refusal || !('collection' in write) || write.collection !== collection) continue;
    if (write.kind === 'remove') {
      result = result.filter(({ id }) => id !== write.id);
    } else {
      const { record } = write as RecordWrite<C>;
      result = [...result.filter((other) => !displaces(collection, record, other)), record];
    }
  }
  return result;
}

/** A list straight from the server, as the driver should see it. */
export function withOutbox<C extends Collection>(
  { outbox }: DiaryState,
  collection: C,
  records: readonly RecordOf[C][],
): readonly RecordOf[C][] {
  return sorted(collection, overlaid(collection, records, outbox));
}

const NO_PAGES: PageSet<never> = {};
const sortedPageSets = new WeakMap<PageSet, readonly object[]>();
const viewsByState = new WeakMap<DiaryState, { [C in Collection]?: readonly RecordOf[C][] }>();

/** Everything of a collection that is in memory. It is worked out once, however many screens ask. */
export function allRecords<C extends Collection>(state: DiaryState, collection: C): readonly RecordOf[C][] {
  if (!viewsByState.has(state)) viewsByState.set(state, {});
  const views: { [K in C]?: readonly RecordOf[K][] } = viewsByState.get(state)!;
  return (views[collection] ??= wholePageSet(state, collection));
}

function wholePageSet<C extends Collection>(state: DiaryState, collection: C): readonly RecordOf[C][] {
  const pageSet = (pageSetOf(state.pageSets, collection) ?? NO_PAGES) as PageSet<RecordOf[C]>;
  if (!sortedPageSets.has(pageSet)) {
    sortedPageSets.set(pageSet, sorted(collection, storedRecords(state, collection)));
  }
  const stored = sortedPageSets.get(pageSet) as readonly RecordOf[C][];
  const records = overlaid(collection, stored, state.outbox);
  return records === stored ? stored : sorted(collection, records);
}

/** The version of a record that the driver sees. */
export function findRecord<C extends Collection>(
  state: DiaryState,
  collection: C,
  id: string,
): RecordOf[C] | undefined {
  const pages = Object.values(pageSetOf(state.pageSets, collection) ?? NO_PAGES) as Page<RecordOf[C]>[];
  const stored = distinct(pages.flatMap(({ rows }) => rows.filter((row) => row.id === id)));
  return overlaid(collection, stored, state.outbox).find((record) => record.id === id);
}

/** The server's records as last seen, without the waiting writes. Only monthly collections take a range. */
export function storedRecords<C extends Collection>(
  state: DiaryState,
  collection: C,
  range?: DateRange,
): RecordOf[C][] {
  const pageSet = (pageSetOf(state.pageSets, collection) ?? NO_PAGES) as PageSet<RecordOf[C]>;
  if (!range) return distinct(Object.values(pageSet).flatMap(({ rows }) => rows));
  const rows = monthsIn(range).flatMap((month) => pageSet[month]?.rows ?? []);
  return distinct(rows.filter((record) => touchesRange(collection, record, range)));
}

export function recordsIn<C extends MonthlyCollection>(
  state: DiaryState,
  collection: C,
  range: DateRange,
): RecordOf[C][] {
  const records = overlaid(collection, storedRecords(state, collection, range), state.outbox);
  return sorted(
    collection,
    records.filter((record) => touchesRange(collection, record, range)),
  );
}

export function monthStatus({ pageSets, unread, missed, account }: DiaryState, month: Month): LoadStatus {
  if (account.role === 'editor') return 'ready';
  if (MONTHLY.some((pageSet) => unread.includes(pageName({ pageSet, part: month })))) return 'loading';
  const beganHere = pageSets[BEGAN_HERE.pageSet] !== undefined;
  if (MONTHLY.every((pageSet) => pageSets[pageSet]?.[month]?.complete ?? beganHere)) return 'ready';
  return missed.includes(month) ? 'absent' : 'loading';
}

export function diaryRange(state: DiaryState, range: DateRange): DiaryRange {
  const statuses = monthsIn(range).map((month) => monthStatus(state, month));
  return {
    status: statuses.includes('absent') ? 'absent' : statuses.includes('loading') ? 'loading' : 'ready',
    foodLogs: recordsIn(state, 'food-logs', range),
    activities: recordsIn(state, 'activities', range),
    timeBlocks: recordsIn(state, 'time-blocks', range),
  };
}

import { orderOf, touchesRange, type Collection, type RecordOf } from '@driver-health/core/collections';
import type { Activity, FoodLog, TimeBlock } from '@driver-health/core/records';
import { monthOf, monthsIn, type DateRange, type Month } from '@driver-health/core/time/dates';
import { epochOf } from '@driver-health/core/time/instants';
import {
  BEGAN_HERE,
  MONTHLY,
  pageName,
  type MonthlyCollection,
  type Page,
  type PageSet,
  type WholeCollection,
} from '../../storage/pages';
import { subjectOf, type OutboxItem, type RecordWrite, type Removal } from '../../storage/writes';
import { pageSetOf } from '../pageUpdates';
import { sameValue } from '../sameValue';
import type { DiaryState } from '../state';
import { Overlay, waitingWrites } from './overlay';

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

/** Records of the server's as the driver should see them: under the waiting writes, and in order. */
export function withOutbox<C extends Collection>(
  collection: C,
  stored: readonly RecordOf[C][],
  outbox: readonly OutboxItem[],
  isWanted: (record: RecordOf[C]) => boolean = () => true,
): RecordOf[C][] {
  const records = outbox.length > 0 ? new Overlay(collection, stored, outbox).records : stored;
  return sorted(collection, records.filter(isWanted));
}

/** How many of these sorted records come before all that the writes touch, and so stay as they are. */
function countUntouched<C extends Collection>(
  collection: C,
  stored: readonly RecordOf[C][],
  writes: readonly (RecordWrite | Removal)[],
): number {
  if (writes.length === 0) return stored.length;
  const ids = new Set(writes.map(subjectOf));
  const [earliest] = writes
    .flatMap((write) => (write.kind === 'save' ? orderOf(collection, write.record as RecordOf[C]) : []))
    .sort(compare);
  const before =
    stored.findLastIndex((record) => earliest === undefined || orderOf(collection, record) < earliest) + 1;
  const firstNamed = stored.findIndex(({ id }) => ids.has(id));
  return firstNamed < 0 ? before : Math.min(before, firstNamed);
}

interface View {
  stored: readonly object[];
  /** The waiting writes that `records` takes in. */
  writes: readonly object[];
  records: readonly object[];
}

const viewsByPageSet = new WeakMap<PageSet, Map<string, View>>();

/** What is in memory of a range. It is worked out once, however many screens ask, until its collection changes. */
export function recordsIn<C extends Collection>(
  state: DiaryState,
  collection: C,
  range?: C extends MonthlyCollection ? DateRange : never,
): readonly RecordOf[C][] {
  const pageSet = pageSetOf(state.pageSets, collection) as PageSet;
  if (!viewsByPageSet.has(pageSet)) viewsByPageSet.set(pageSet, new Map());
  const views = viewsByPageSet.get(pageSet)!;
  const key = `${collection} ${range?.from} ${range?.to}`;
  const known = views.get(key);
  const writes = waitingWrites(collection, state.outbox);
  if (known && sameValue(known.writes, writes)) return known.records as RecordOf[C][];

  const stored =
    (known?.stored as RecordOf[C][]) ?? sorted(collection, storedRecords(state, collection, range));
  const isWanted = (record: RecordOf[C]): boolean => touchesRange(collection, record, range ?? {});
  const kept = countUntouched(collection, stored, writes);
  const records =
    writes.length > 0
      ? [...stored.slice(0, kept), ...withOutbox(collection, stored.slice(kept), state.outbox, isWanted)]
      : stored;
  views.set(key, { stored, writes, records });
  return records;
}

/** The server's records as last seen, without the waiting writes. Only monthly collections take a range. */
export function storedRecords<C extends Collection>(
  { pageSets }: Pick<DiaryState, 'pageSets'>,
  collection: C,
  range?: DateRange,
): RecordOf[C][] {
  const pages = Object.entries(pageSetOf(pageSets, collection) as PageSet<RecordOf[C]>);
  if (!range) return distinct(pages.flatMap(([, { rows }]) => rows));
  const [first, last] = [monthOf(range.from), monthOf(range.to)];
  const rows = pages.flatMap(([month, page]) => (month >= first && month <= last ? page.rows : []));
  return distinct(rows.filter((record) => touchesRange(collection, record, range)));
}

export function storedWithIds<C extends Collection>(
  { pageSets }: Pick<DiaryState, 'pageSets'>,
  collection: C,
  ids: ReadonlySet<unknown>,
): RecordOf[C][] {
  if (ids.size === 0) return [];
  const pages = Object.values(pageSetOf(pageSets, collection) as PageSet<RecordOf[C]>);
  return distinct(pages.flatMap(({ rows }) => rows.filter(({ id }) => ids.has(id))));
}

/** Whether the device has a collection that it holds whole. */
export function collectionStatus({ pageSets, missed }: DiaryState, collection: WholeCollection): LoadStatus {
  const pages: Page[] = Object.values(pageSetOf(pageSets, collection));
  if (pageSets[BEGAN_HERE.pageSet] || pages.some(({ complete }) => complete)) return 'ready';
  return missed.includes(collection) ? 'absent' : 'loading';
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

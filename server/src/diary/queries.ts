import { datesTouched, orderOf, type Collection } from '@driver-health/core/collections';
import type { Weighing } from '@driver-health/core/records';
import { plusDays, type DateRange, type PlainDate } from '@driver-health/core/time/dates';
import { epochOf } from '@driver-health/core/time/instants';
import type { Db, DiaryRow } from '../db/tables';
import { MAX_SPAN_DAYS, type Stored } from './collectionRules';

/** One collection of one driver. Every query takes it, so none can reach another driver's records. */
export interface Scope<C extends Collection = Collection> {
  uid: string;
  collection: C;
}

const KEY = ['id', 'uid', 'collection'] as const;
const DELETED = { first_date: null, last_date: null, sort_at: null, record: null };

export function rowOf<C extends Collection>(collection: C, record: Stored<C>): DiaryRow & { record: string } {
  const dates = datesTouched(collection, record);
  const order = orderOf(collection, record);
  return {
    uid: record.uid,
    collection,
    id: record.id,
    first_date: dates?.from ?? null,
    last_date: dates?.to ?? null,
    sort_at: typeof order === 'number' ? order : epochOf(record.editedAt),
    record: JSON.stringify(record),
  };
}

/** The records that touch a range, oldest first. It reads them at once, so the range has to be bounded. */
export async function readRecords<C extends Collection>(
  db: Db,
  scope: Scope<C>,
  { from, to }: DateRange,
): Promise<Stored<C>[]> {
  const rows = await db
    .selectFrom('diary')
    .select('record')
    .where('uid', '=', scope.uid)
    .where('collection', '=', scope.collection as Collection)
    // This bound adds nothing to the meaning, but lets the index skip the years before.
    .where('first_date', '>=', plusDays(from, -MAX_SPAN_DAYS))
    .where('first_date', '<=', to)
    .where('last_date', '>=', from)
    .orderBy('sort_at')
    .orderBy('id')
    .execute();
  return rows.map(({ record }) => JSON.parse(record!));
}

/** Of a collection without dates, the records that were edited last. */
export async function latestRecords<C extends Collection>(
  db: Db,
  { uid, collection }: Scope<C>,
  most: number,
): Promise<Stored<C>[]> {
  const rows = await db
    .selectFrom('diary')
    .select('record')
    .where('uid', '=', uid)
    .where('collection', '=', collection as Collection)
    .where('record', 'is not', null)
    .orderBy('first_date', 'desc')
    .orderBy('sort_at', 'desc')
    .limit(most)
    .execute();
  return rows.map(({ record }) => JSON.parse(record!));
}

/** The record as JSON text; null if it was deleted, and undefined if the id is unknown. */
export async function findRecord(
  db: Db,
  { uid, collection }: Scope,
  id: string,
): Promise<string | null | undefined> {
  const row = await db
    .selectFrom('diary')
    .select('record')
    .where((where) => where.and({ id, uid, collection }))
    .executeTakeFirst();
  return row?.record;
}

/** False if the id is known or deleted. */
export async function insertRow(db: Db, row: DiaryRow): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('diary')
    .values(row)
    .onConflict((conflict) => conflict.columns(KEY).doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

/** False if the record was deleted meanwhile. */
export async function updateRow(db: Db, { id, uid, collection, ...fields }: DiaryRow): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('diary')
    .set(fields)
    .where((where) => where.and({ id, uid, collection }))
    .where('record', 'is not', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

/** The id counts as deleted from now on, even if it was unknown. */
export async function deleteRecord(db: Db, { uid, collection }: Scope, id: string): Promise<void> {
  await db
    .insertInto('diary')
    .values({ id, uid, collection, ...DELETED })
    .onConflict((conflict) => conflict.columns(KEY).doUpdateSet(DELETED))
    .execute();
}

/** The latest weighing up to a date, or else the first one after it. */
export async function weighingInForce(db: Db, uid: string, date: PlainDate): Promise<Weighing | undefined> {
  const weights = db
    .selectFrom('diary')
    .select('record')
    .where('uid', '=', uid)
    .where('collection', '=', 'weights')
    .limit(1);
  const row =
    (await weights.where('first_date', '<=', date).orderBy('first_date', 'desc').executeTakeFirst()) ??
    (await weights.where('first_date', '>', date).orderBy('first_date').executeTakeFirst());
  return row && JSON.parse(row.record!);
}

export async function hasDiary(db: Db, uid: string): Promise<boolean> {
  const live = db.selectFrom('diary').select('id').where('uid', '=', uid).where('record', 'is not', null);
  return (await live.limit(1).executeTakeFirst()) !== undefined;
}

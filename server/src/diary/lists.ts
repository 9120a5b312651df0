import { setImmediate as letOthersIn } from 'node:timers/promises';
import { listSum, tagOfSum } from '@driver-health/core/listTag';
import { plusDays, type DateRange } from '@driver-health/core/time/dates';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db, DiaryRow } from '../db/tables';
import { jsonArray, jsonArrayChunks, sendJson, sendJsonChunks } from '../http/json';
import { MAX_SPAN_DAYS } from './collectionRules';
import type { Scope } from './queries';

/** A few milliseconds of work. */
const PAGE_ROWS = 500;

type Range = Partial<DateRange>;
type ListedRow = Pick<DiaryRow, 'id' | 'first_date'> & { sort_at: number; record: string };

export const unchanged = z.undefined().meta({ description: '`If-None-Match` names this very list.' });

/** Reads along the index, so that the last page costs no more than the first. */
function readPage(
  db: Db,
  { uid, collection }: Scope,
  { from, to }: Range,
  after?: ListedRow,
): Promise<ListedRow[]> {
  let query = db
    .selectFrom('diary')
    .select(['id', 'first_date', 'sort_at', 'record'])
    .where('uid', '=', uid)
    .where('collection', '=', collection)
    .where('sort_at', 'is not', null);
  if (from) query = query.where('last_date', '>=', from);
  if (to) query = query.where('first_date', '<=', to);

  if (after?.first_date)
    query = query.where(
      sql<boolean>`(first_date, sort_at, id) > (${after.first_date}, ${after.sort_at}, ${after.id})`,
    );
  else if (after)
    query = query.where(sql<boolean>`first_date is null and (sort_at, id) > (${after.sort_at}, ${after.id})`);
  // This bound adds nothing to the meaning, but lets the index skip the years before.
  else if (from) query = query.where('first_date', '>=', plusDays(from, -MAX_SPAN_DAYS));

  return query
    .orderBy(sql`first_date, sort_at, id`)
    .limit(sql.lit(PAGE_ROWS))
    .$castTo<ListedRow>()
    .execute();
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** Long lists take turns, so that between two short requests comes one page, however many lists there are. */
function inTurn<T>(read: () => Promise<T>): Promise<T> {
  const turn = lastTurn.then(() => letOthersIn()).then(read);
  lastTurn = turn.catch(() => {});
  return turn;
}

/** The index goes by local date, which across zones is not quite the order in time. */
function oldestFirst(rows: readonly ListedRow[]): string[] {
  return [...rows].sort((a, b) => a.sort_at - b.sort_at).map(({ record }) => record);
}

/** The records that touch a range, as JSON text. Other requests run between pages, so keep it out of transactions. */
export async function* recordPages(
  db: Db,
  scope: Scope,
  range: Range = {},
  firstPage?: ListedRow[],
): AsyncGenerator<string[]> {
  let rows = firstPage ?? (await readPage(db, scope, range));
  yield oldestFirst(rows);
  while (rows.length === PAGE_ROWS) {
    rows = await inTurn(() => readPage(db, scope, range, rows.at(-1)));
    yield oldestFirst(rows);
  }
}

export async function tagOfList(db: Db, scope: Scope, range?: Range): Promise<string> {
  let sum = 0;
  for await (const page of recordPages(db, scope, range)) sum += listSum(JSON.parse(jsonArray(page)));
  // One request can ask for the tags of many lists in a row.
  await letOthersIn();
  return tagOfSum(sum);
}

/** Sends a list of any length in bounded memory, or 304 to a client that holds it all. */
export async function sendRecords(
  reply: FastifyReply,
  scope: Scope,
  range: Range = {},
): Promise<FastifyReply> {
  const { db } = reply.server.database;
  const held = reply.request.headers['if-none-match'];
  if (held && held === (await tagOfList(db, scope, range)))
    return reply.code(304).header('etag', held).send();

  const firstPage = await readPage(db, scope, range);
  return firstPage.length < PAGE_ROWS
    ? sendJson(reply, jsonArray(oldestFirst(firstPage)))
    : sendJsonChunks(reply, jsonArrayChunks(recordPages(db, scope, range, firstPage)));
}

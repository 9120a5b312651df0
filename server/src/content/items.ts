import type { ContentType, Role } from '@driver-health/core/choices';
import type { Content } from '@driver-health/core/records';
import type { ContentWrite } from '@driver-health/core/schemas/content';
import { sql } from 'kysely';
import type { ContentRow, Db } from '../db/tables';

function contentOf(row: ContentRow): Content {
  const { id, type, title, body, category, status } = row;
  return {
    id,
    type,
    title,
    body,
    category,
    imageUrl: row.image_url,
    durationSec: row.duration_sec,
    status,
    publishedAt: row.published_at === null ? null : new Date(row.published_at).toISOString(),
    updatedAt: new Date(row.updated_at).toISOString(),
  };
}

function columnsOf(write: ContentWrite, now: number): Omit<ContentRow, 'id' | 'announced'> {
  const { type, title, body, category, status } = write;
  return {
    type,
    title,
    body,
    category,
    image_url: write.imageUrl,
    duration_sec: write.durationSec,
    status,
    published_at: status === 'published' ? now : null,
    updated_at: now,
  };
}

/** In the order of publication, except that newsletters come newest first. */
export async function listContent(db: Db, role: Role, type?: ContentType): Promise<Content[]> {
  let query = db.selectFrom('content').selectAll();
  if (type) query = query.where('type', '=', type);
  if (role !== 'editor') query = query.where('status', '=', 'published');
  const rows = await query
    .orderBy('type')
    .orderBy(sql`coalesce(published_at, updated_at) * case type when 'newsletter' then -1 else 1 end`)
    .orderBy('id')
    .execute();
  return rows.map(contentOf);
}

export async function findContent(db: Db, id: string): Promise<Content | undefined> {
  const row = await db.selectFrom('content').selectAll().where('id', '=', id).executeTakeFirst();
  return row && contentOf(row);
}

/** Gives nothing if the id is taken. */
export async function insertContent(
  db: Db,
  id: string,
  write: ContentWrite,
  now = Date.now(),
): Promise<Content | undefined> {
  const row = await db
    .insertInto('content')
    .values({ id, ...columnsOf(write, now), announced: 0 })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  return row && contentOf(row);
}

/** Gives nothing if the item is gone. An item keeps the time of its first publication. */
export async function updateContent(db: Db, id: string, write: ContentWrite): Promise<Content | undefined> {
  const columns = columnsOf(write, Date.now());
  const row = await db
    .updateTable('content')
    .set({ ...columns, published_at: sql`coalesce(published_at, ${columns.published_at})` })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  return row && contentOf(row);
}

export const GONE = 'This item no longer exists.';

export async function deleteContent(db: Db, id: string): Promise<void> {
  await db.deleteFrom('content').where('id', '=', id).execute();
}

/** True once in the life of a newsletter issue: for the first caller after it is published. */
export async function claimAnnouncement(db: Db, id: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('content')
    .set({ announced: 1 })
    .where((where) => where.and({ id, type: 'newsletter', status: 'published', announced: 0 }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

import type { Content } from '@driver-health/core/records';
import type { ContentWrite } from '@driver-health/core/schemas/content';
import { epochOf, type Instant } from '@driver-health/core/time/instants';
import { sql } from 'kysely';
import type { ContentRow, Db } from '../db/tables';
import { contentOf } from './rows';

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

/** Gives nothing if the item is gone, or is not in the version edited. It keeps the time of its first publication. */
export async function updateContent(
  db: Db,
  id: string,
  write: ContentWrite,
  edited?: Instant,
): Promise<Content | undefined> {
  const now = Date.now();
  const columns = columnsOf(write, now);
  const row = await db
    .updateTable('content')
    .set({
      ...columns,
      published_at: sql`coalesce(published_at, ${columns.published_at})`,
      // Each version has its own time, even within one millisecond or after the clock was set back.
      updated_at: sql`case when updated_at < ${now} then ${now} else updated_at + 1 end`,
    })
    .where((where) => where.and({ id, updated_at: edited ? epochOf(edited) : undefined }))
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

import type { ContentMark } from '@driver-health/core/records';
import type { MarkChange } from '@driver-health/core/schemas/content';
import type { Session } from '../accounts/sessions';
import type { Db } from '../db/tables';
import { notFound } from '../http/apiError';
import { findContent, GONE } from './items';

const MARK = ['content_id as contentId', 'read_at as readAt', 'completed_at as completedAt'] as const;

export function listMarks(db: Db, uid: string): Promise<ContentMark[]> {
  return db.selectFrom('content_marks').select(MARK).where('uid', '=', uid).orderBy('content_id').execute();
}

/** Kysely leaves undefined values out, so an absent mark stays as it is. */
function saveMark(db: Db, uid: string, { contentId, readAt, completedAt }: MarkChange): Promise<ContentMark> {
  const change = { content_id: contentId, read_at: readAt, completed_at: completedAt };
  return db
    .insertInto('content_marks')
    .values({ uid, ...change })
    .onConflict((conflict) => conflict.columns(['uid', 'content_id']).doUpdateSet(change))
    .returning(MARK)
    .executeTakeFirstOrThrow();
}

/** A withdrawn item still takes marks: it may have been read offline, and may be published again. */
export async function markItem(
  db: Db,
  { uid, role }: Pick<Session, 'uid' | 'role'>,
  change: MarkChange,
): Promise<ContentMark> {
  const item = await findContent(db, change.contentId);
  if (!item || (item.publishedAt === null && role !== 'editor')) throw notFound(GONE);
  return saveMark(db, uid, change);
}

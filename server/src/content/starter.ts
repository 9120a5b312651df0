import { STARTER_CONTENT } from '@driver-health/core/content/starter';
import type { Db } from '../db/tables';
import { insertContent } from './items';

/** Runs once in the life of a database, so that an editor's changes and deletions last. */
export function loadStarterContent(db: Db): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const isFirstTime = await transaction
      .insertInto('milestones')
      .values({ name: 'starter content' })
      .onConflict((conflict) => conflict.doNothing())
      .returning('name')
      .executeTakeFirst();
    if (!isFirstTime) return;

    // A millisecond apart, which keeps the items in the order in which they are written.
    const start = Date.now() - STARTER_CONTENT.length;
    for (const [index, item] of STARTER_CONTENT.entries())
      await insertContent(transaction, item.id, item, start + index);
  });
}

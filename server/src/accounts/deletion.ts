import { setTimeout as pause } from 'node:timers/promises';
import type { Engine } from '../db/engine';
import type { Db } from '../db/tables';
import { announce } from '../events/announcements';
import { digest } from './digest';
import { endAllSessions } from './sessions';
import { clearThrottles } from './throttles';
import { updateUser, withUserLocked } from './users';

const ROWS_AT_A_TIME = 250;
/** Long enough for another process that waits for the SQLite file to get its turn. */
const PAUSE_MS = 4;

/** From here on nobody can get in, and the e-mail address is free. */
function closeAccount(db: Db, uid: string): Promise<void> {
  return withUserLocked(db, uid, async (transaction, { email }) => {
    await updateUser(transaction, uid, { closed: 1, email: uid, password_hash: null });
    await endAllSessions(transaction, uid, 'account_deleted');
    await clearThrottles(transaction, email);
    await transaction
      .insertInto('deleted_accounts')
      .values({ uid_hash: digest(uid) })
      .execute();
  });
}

/** One statement for years of diary would hold up every other driver. */
async function eraseDiaryInSteps(db: Db, uid: string): Promise<void> {
  const someIds = db.selectFrom('diary').select('id').where('uid', '=', uid).limit(ROWS_AT_A_TIME);
  const step = db.deleteFrom('diary').where('uid', '=', uid).where('id', 'in', someIds);
  while ((await step.executeTakeFirstOrThrow()).numDeletedRows >= ROWS_AT_A_TIME) await pause(PAUSE_MS);
}

async function eraseAccount({ db, hasOneWriter, scrub }: Engine, uid: string): Promise<void> {
  if (hasOneWriter) await eraseDiaryInSteps(db, uid);
  // Every table with a `uid` follows by its foreign key.
  await db.deleteFrom('users').where('uid', '=', uid).execute();
  await scrub();
}

export async function deleteAccount(engine: Engine, uid: string): Promise<void> {
  await closeAccount(engine.db, uid);
  await announce(engine.broadcast, { kind: 'signedOut', uid });
  await eraseAccount(engine, uid);
}

/** Takes up the deletions that a crash cut short. */
export async function finishDeletions(engine: Engine): Promise<void> {
  const closed = await engine.db.selectFrom('users').select('uid').where('closed', '=', 1).execute();
  for (const { uid } of closed) await eraseAccount(engine, uid);
}

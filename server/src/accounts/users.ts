import { randomUUID } from 'node:crypto';
import { BLANK_PROFILE } from '@driver-health/core/rules/profile';
import type { Db, UserRow } from '../db/tables';
import { notSignedIn } from '../http/apiError';

/** The user was there when the request began. */
const deletedMeanwhile = (): Error => notSignedIn('account_deleted');

/** Gives nothing if the e-mail address is taken. */
export function createUser(
  db: Db,
  account: Pick<UserRow, 'email' | 'password_hash' | 'role'>,
): Promise<UserRow | undefined> {
  return db
    .insertInto('users')
    .values({
      ...account,
      uid: randomUUID(),
      profile: JSON.stringify(BLANK_PROFILE),
      created_at: Date.now(),
      access_changed_at: 0,
      closed: 0,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function findUserByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function getUser(db: Db, uid: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('uid', '=', uid)
    .where('closed', '=', 0)
    .executeTakeFirstOrThrow(deletedMeanwhile);
}

export async function updateUser(
  db: Db,
  uid: string,
  change: Partial<Omit<UserRow, 'uid' | 'created_at'>>,
): Promise<void> {
  const changesAccess = [change.email, change.password_hash, change.role].some(
    (value) => value !== undefined,
  );
  await db
    .updateTable('users')
    .set(changesAccess ? { ...change, access_changed_at: Date.now() } : change)
    .where('uid', '=', uid)
    .execute();
}

/** Runs a check and its write as one step. An update is the row lock that both databases have. */
export function withUserLocked<T>(
  db: Db,
  uid: string,
  work: (db: Db, user: UserRow) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (transaction) => {
    const user = await transaction
      .updateTable('users')
      .set((row) => ({ role: row.ref('role') }))
      .where('uid', '=', uid)
      .where('closed', '=', 0)
      .returningAll()
      .executeTakeFirstOrThrow(deletedMeanwhile);
    return work(transaction, user);
  });
}

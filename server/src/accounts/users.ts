import { randomUUID } from 'node:crypto';
import { BLANK_PROFILE } from '@driver-health/core/rules/profile';
import type { Db, UserRow } from '../db/tables';
import { notSignedIn } from '../http/apiError';
import { clearThrottles } from './throttles';

/** Gives nothing if the e-mail address is taken. */
export function createUser(
  db: Db,
  account: Pick<UserRow, 'email' | 'password_hash' | 'role'>,
): Promise<UserRow | undefined> {
  return db
    .insertInto('users')
    .values({ ...account, uid: randomUUID(), profile: JSON.stringify(BLANK_PROFILE), created_at: Date.now() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function findUserByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function getUser(db: Db, uid: string): Promise<UserRow> {
  return db.selectFrom('users').selectAll().where('uid', '=', uid).executeTakeFirstOrThrow(notSignedIn);
}

export async function updateUser(
  db: Db,
  uid: string,
  change: Partial<Pick<UserRow, 'password_hash' | 'role' | 'profile'>>,
): Promise<void> {
  await db.updateTable('users').set(change).where('uid', '=', uid).execute();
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
      .returningAll()
      .executeTakeFirstOrThrow(notSignedIn);
    return work(transaction, user);
  });
}

/** Every table with a `uid` follows by its foreign key. */
export function deleteUser(db: Db, { uid, email }: UserRow): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('users').where('uid', '=', uid).execute();
    await clearThrottles(transaction, email, ['password', 'reset']);
  });
}

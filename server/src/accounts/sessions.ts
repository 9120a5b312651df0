import { randomBytes } from 'node:crypto';
import type { Role } from '@driver-health/core/choices';
import { HOUR_MS } from '@driver-health/core/time/instants';
import { sql, type Expression, type SqlBool } from 'kysely';
import { briefly } from '../db/briefly';
import type { Db, EndedSessionRow, SessionRow, UserRow } from '../db/tables';
import { notSignedIn } from '../http/apiError';
import { digest } from './digest';

const LIFE_MS = 90 * 24 * HOUR_MS;
/** Extending on every request would turn each read into a write. */
const EXTEND_EVERY_MS = 24 * HOUR_MS;

type Reason = EndedSessionRow['reason'];

export interface Session {
  uid: string;
  role: Role;
  tokenHash: string;
}

/** Gives the token, of which only a hash is kept. */
export async function startSession(db: Db, uid: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: digest(token), uid, expires_at: Date.now() + LIFE_MS })
    .execute();
  return token;
}

async function whyEnded(db: Db, tokenHash: string): Promise<Reason | undefined> {
  const ended = db.selectFrom('ended_sessions').select('reason').where('token_hash', '=', tokenHash);
  return (await ended.executeTakeFirst())?.reason;
}

/** Reads the role afresh, so that a change of role counts from the next request. */
export async function sessionOf(db: Db, token: string): Promise<Session> {
  const [tokenHash, now] = [digest(token), Date.now()];
  // Plain SQL, because every request runs this and the query builder costs several times as much.
  const { rows } = await sql<Pick<UserRow, 'uid' | 'role'> & Pick<SessionRow, 'expires_at'>>`
    select uid, role, expires_at from sessions join users using (uid) where token_hash = ${tokenHash}`.execute(
    db,
  );
  const [found] = rows;
  if (!found) throw notSignedIn(await whyEnded(db, tokenHash));
  if (found.expires_at <= now) throw notSignedIn('signed_out');

  if (found.expires_at < now + LIFE_MS - EXTEND_EVERY_MS) {
    const extension = db.updateTable('sessions').set({ expires_at: now + LIFE_MS });
    await briefly(extension.where('token_hash', '=', tokenHash).execute());
  }
  return { uid: found.uid, role: found.role, tokenHash };
}

/** The reason is stored first, so that at no moment is the token unknown. */
async function endSessions(db: Db, which: Expression<SqlBool>, reason: Reason): Promise<void> {
  await db
    .insertInto('ended_sessions')
    .columns(['token_hash', 'reason'])
    .expression(
      db
        .selectFrom('sessions')
        .select(['token_hash', sql.lit(reason).as('reason')])
        .where(which),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db.deleteFrom('sessions').where(which).execute();
}

export function endSession(db: Db, tokenHash: string): Promise<void> {
  return endSessions(db, sql`token_hash = ${tokenHash}`, 'signed_out');
}

export function endAllSessions(db: Db, uid: string, reason: Reason = 'signed_out'): Promise<void> {
  return endSessions(db, sql`uid = ${uid}`, reason);
}

export function endOtherSessions(db: Db, { uid, tokenHash }: Session): Promise<void> {
  return endSessions(db, sql`uid = ${uid} and token_hash <> ${tokenHash}`, 'signed_out');
}

export function endExpiredSessions(db: Db): Promise<void> {
  return endSessions(db, sql`expires_at <= ${Date.now()}`, 'signed_out');
}

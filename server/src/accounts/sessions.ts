import { randomBytes } from 'node:crypto';
import type { Role } from '@driver-health/core/choices';
import { HOUR_MS } from '@driver-health/core/time/instants';
import { sql } from 'kysely';
import type { Db, SessionRow, UserRow } from '../db/tables';
import { digest } from './digest';

const LIFE_MS = 90 * 24 * HOUR_MS;
/** Extending on every request would turn each read into a write. */
const EXTEND_EVERY_MS = 24 * HOUR_MS;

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

/** Reads the role afresh, so that a change of role counts from the next request. */
export async function findSession(db: Db, token: string): Promise<Session | undefined> {
  const [tokenHash, now] = [digest(token), Date.now()];
  // Plain SQL, because every request runs this and the query builder costs several times as much.
  const { rows } = await sql<Pick<UserRow, 'uid' | 'role'> & Pick<SessionRow, 'expires_at'>>`
    select uid, role, expires_at from sessions join users using (uid) where token_hash = ${tokenHash}`.execute(
    db,
  );
  const [found] = rows;
  if (!found || found.expires_at <= now) return undefined;

  if (found.expires_at < now + LIFE_MS - EXTEND_EVERY_MS) {
    await db
      .updateTable('sessions')
      .set({ expires_at: now + LIFE_MS })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return { uid: found.uid, role: found.role, tokenHash };
}

export async function endSession(db: Db, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

export async function endAllSessions(db: Db, uid: string): Promise<void> {
  await db.deleteFrom('sessions').where('uid', '=', uid).execute();
}

import { HOUR_MS, MINUTE_MS } from '@driver-health/core/time/instants';
import { sql } from 'kysely';
import type { Db, ThrottleRow } from '../db/tables';
import { tooMany } from '../http/apiError';
import { digest } from './digest';

type Action = ThrottleRow['action'];

const THROTTLES: Record<Action, { attempts: number; pauseMs: number; what: string }> = {
  password: { attempts: 10, pauseMs: 15 * MINUTE_MS, what: 'wrong passwords' },
  reset: { attempts: 5, pauseMs: HOUR_MS, what: 'codes asked for' },
};

/**
 * Counts an attempt before it is made, in one statement, so that parallel attempts cannot slip through.
 * The count starts afresh after a pause. Refused attempts do not lengthen that pause.
 */
export async function countAttempt(db: Db, email: string, action: Action): Promise<void> {
  const { attempts: allowed, pauseMs, what } = THROTTLES[action];
  const now = Date.now();
  const { attempts, expires_at } = await db
    .insertInto('throttles')
    .values({ email_hash: digest(email), action, attempts: 1, expires_at: now + pauseMs })
    .onConflict((conflict) =>
      conflict.columns(['email_hash', 'action']).doUpdateSet({
        attempts: sql`case when throttles.expires_at > ${now} then throttles.attempts + 1 else 1 end`,
        expires_at: sql`case when throttles.expires_at > ${now} and throttles.attempts >= ${allowed}
          then throttles.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['attempts', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (attempts > allowed) throw tooMany('too_many_attempts', what, expires_at - now);
}

export async function clearThrottles(db: Db, email: string, actions: Action[]): Promise<void> {
  await db
    .deleteFrom('throttles')
    .where('email_hash', '=', digest(email))
    .where('action', 'in', actions)
    .execute();
}

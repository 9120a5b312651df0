import { HOUR_MS, MINUTE_MS } from '@driver-health/core/time/instants';
import { sql } from 'kysely';
import type { Db, ThrottleRow } from '../db/tables';
import { tooMany } from '../http/apiError';
import { digest } from './digest';

type Action = ThrottleRow['action'];
type Count = Pick<ThrottleRow, 'subject_hash' | 'action' | 'sender_hash'>;

export interface Sender {
  /** A network address, or a sign-in. */
  id: string;
  /** Held to its own limit only, so that strangers cannot lock the owner out. */
  isTrusted: boolean;
}

interface Attempt {
  action: Action;
  /** What is aimed at: mostly an e-mail address. */
  subject: string;
  sender?: Sender;
}

/** `each` limits one sender, and `all` those who are not trusted together. */
const THROTTLES: Record<Action, { each?: number; all?: number; pauseMs: number; what: string }> = {
  password: { each: 10, all: 100, pauseMs: 15 * MINUTE_MS, what: 'wrong passwords' },
  resetCode: { each: 5, all: 100, pauseMs: 15 * MINUTE_MS, what: 'wrong codes' },
  joinCode: { each: 10, pauseMs: 15 * MINUTE_MS, what: 'wrong join codes' },
  resetMail: { all: 5, pauseMs: HOUR_MS, what: 'codes asked for' },
};

/** The sender's own count comes first, so that one who is paused adds nothing to the common one. */
function countsOf({ action, subject, sender }: Attempt): { count: Count; allowed: number }[] {
  const { each, all } = THROTTLES[action];
  const count = (sender_hash: string): Count => ({ subject_hash: digest(subject), action, sender_hash });
  return [
    ...(each && sender ? [{ count: count(digest(subject + sender.id)), allowed: each }] : []),
    ...(all && !sender?.isTrusted ? [{ count: count(''), allowed: all }] : []),
  ];
}

/**
 * Counts an attempt before it is made, in one statement, so that parallel attempts cannot slip through.
 * The count starts afresh after a pause. Refused attempts do not lengthen that pause.
 */
export async function countAttempt(db: Db, attempt: Attempt): Promise<void> {
  const { pauseMs, what } = THROTTLES[attempt.action];
  const now = Date.now();
  for (const { count, allowed } of countsOf(attempt)) {
    const { attempts, expires_at } = await db
      .insertInto('throttles')
      .values({ ...count, attempts: 1, expires_at: now + pauseMs })
      .onConflict((conflict) =>
        conflict.columns(['subject_hash', 'action', 'sender_hash']).doUpdateSet({
          attempts: sql`case when throttles.expires_at > ${now} then throttles.attempts + 1 else 1 end`,
          expires_at: sql`case when throttles.expires_at > ${now} and throttles.attempts >= ${allowed}
            then throttles.expires_at else excluded.expires_at end`,
        }),
      )
      .returning(['attempts', 'expires_at'])
      .executeTakeFirstOrThrow();
    if (attempts > allowed) throw tooMany('too_many_attempts', what, expires_at - now);
  }
}

const lastInLine = new Map<string, Promise<unknown>>();

/** Checks a password or a code, and refuses after too many wrong ones in a row. */
export function checkGuess(
  db: Db,
  attempt: Required<Attempt>,
  isRight: () => Promise<boolean>,
): Promise<boolean> {
  async function check(): Promise<boolean> {
    await countAttempt(db, attempt);
    if (!(await isRight())) return false;
    for (const { count } of countsOf(attempt))
      await db
        .deleteFrom('throttles')
        .where((where) => where.and(count))
        .execute();
    return true;
  }

  // One sender's guesses take turns. Otherwise right ones still being checked would count as wrong.
  const line = [attempt.action, attempt.subject, attempt.sender.id].join();
  const turn = (lastInLine.get(line) ?? Promise.resolve()).then(check, check);
  lastInLine.set(line, turn);
  return turn.finally(() => lastInLine.get(line) === turn && lastInLine.delete(line));
}

/** Forgets every sender's attempts at an e-mail address: of one kind, or of all. */
export async function clearThrottles(db: Db, email: string, action?: Action): Promise<void> {
  const all = db.deleteFrom('throttles').where('subject_hash', '=', digest(email));
  await (action ? all.where('action', '=', action) : all).execute();
}

import type { Db, UserRow } from '../db/tables';
import { passwordMatches } from './passwords';
import { clearThrottles, countAttempt } from './throttles';
import { findUserByEmail } from './users';

/** Gives the user if the password is right, and refuses after too many wrong ones in a row. */
export type PasswordCheck = (email: string, password: string) => Promise<UserRow | undefined>;

export function createPasswordCheck(db: Db): PasswordCheck {
  const check: PasswordCheck = async (email, password) => {
    await countAttempt(db, email, 'password');
    const user = await findUserByEmail(db, email);
    if (!(await passwordMatches(user?.password_hash, password))) return undefined;
    await clearThrottles(db, email, ['password']);
    return user;
  };

  // Attempts on one account take turns. Otherwise right passwords still being checked would count as wrong.
  const lastInLine = new Map<string, Promise<unknown>>();
  return (email, password) => {
    const run = (): Promise<UserRow | undefined> => check(email, password);
    const attempt = (lastInLine.get(email) ?? Promise.resolve()).then(run, run);
    lastInLine.set(email, attempt);
    return attempt.finally(() => lastInLine.get(email) === attempt && lastInLine.delete(email));
  };
}

import { BLANK_PROFILE } from '@driver-health/core/rules/profile';
import { knownEmail, newEmail } from '@driver-health/core/schemas/accounts';
import type { Db, UserRow } from '../db/tables';
import { hasDiary } from '../diary/queries';
import { OperatorError } from '../operatorError';
import { cancelResetCodes, issueResetCode } from './resetCodes';
import { endAllSessions } from './sessions';
import { clearThrottles } from './throttles';
import { createUser, findUserByEmail, updateUser, withUserLocked } from './users';

function readEmail(typed: string, schema = knownEmail): string {
  const { data, error } = schema.safeParse(typed);
  if (error) throw new OperatorError(error.issues[0]!.message);
  return data;
}

export async function accountOf(db: Db, typedEmail: string): Promise<UserRow> {
  const email = readEmail(typedEmail);
  const user = await findUserByEmail(db, email);
  if (!user) throw new OperatorError(`There is no account for ${email}.`);
  return user;
}

/**
 * Gives the code that sets the editor's password, or null for someone who is an editor already. Anyone can
 * have registered the address, so an existing account keeps no password, sign-in or code of its own.
 */
export async function addEditor(db: Db, typedEmail: string): Promise<string | null> {
  if (!(await findUserByEmail(db, readEmail(typedEmail))))
    await createUser(db, { email: readEmail(typedEmail, newEmail), password_hash: null, role: 'editor' });
  const { uid } = await accountOf(db, typedEmail);
  return withUserLocked(db, uid, async (transaction, { email, role, password_hash }) => {
    if (role === 'editor' && password_hash !== null) return null;
    if (await hasDiary(transaction, uid)) {
      throw new OperatorError(
        `${email} keeps a diary, and an editor has none. Use another address for editing.`,
      );
    }
    const profile = JSON.stringify(BLANK_PROFILE);
    await updateUser(transaction, uid, { role: 'editor', password_hash: null, profile });
    await endAllSessions(transaction, uid);
    await cancelResetCodes(transaction, uid);
    return resetCodeFor(transaction, email);
  });
}

/** The account stays, as a driver's. */
export async function removeEditor(db: Db, typedEmail: string): Promise<void> {
  const { uid, email, role } = await accountOf(db, typedEmail);
  if (role !== 'editor') throw new OperatorError(`${email} is not an editor.`);
  await updateUser(db, uid, { role: 'driver' });
}

/** It replaces the administrator's earlier code, and lifts any pause after wrong ones. */
export async function resetCodeFor(db: Db, typedEmail: string): Promise<string> {
  const { uid, email } = await accountOf(db, typedEmail);
  await clearThrottles(db, email, 'resetCode');
  await cancelResetCodes(db, uid, 'administrator');
  return issueResetCode(db, uid, 'administrator');
}

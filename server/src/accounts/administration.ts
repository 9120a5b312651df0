import { email as emailSchema } from '@driver-health/core/schemas/accounts';
import type { Db, UserRow } from '../db/tables';
import { hasDiary } from '../diary/queries';
import { OperatorError } from '../operatorError';
import { issueResetCode } from './resetCodes';
import { createUser, findUserByEmail, updateUser, withUserLocked } from './users';

function readEmail(typed: string): string {
  const { data, error } = emailSchema.safeParse(typed);
  if (error) throw new OperatorError(error.issues[0]!.message);
  return data;
}

async function accountOf(db: Db, typedEmail: string): Promise<UserRow> {
  const email = readEmail(typedEmail);
  const user = await findUserByEmail(db, email);
  if (!user) throw new OperatorError(`There is no account for ${email}.`);
  return user;
}

/** Creates an editor, or promotes an account that has no diary. Gives a reset code if it has no password yet. */
export async function addEditor(db: Db, typedEmail: string): Promise<string | null> {
  const created = await createUser(db, { email: readEmail(typedEmail), password_hash: null, role: 'editor' });
  const { uid } = created ?? (await accountOf(db, typedEmail));
  return withUserLocked(db, uid, async (transaction, { email, password_hash }) => {
    if (await hasDiary(transaction, uid)) {
      throw new OperatorError(
        `${email} keeps a diary, and an editor has none. Use another address for editing.`,
      );
    }
    await updateUser(transaction, uid, { role: 'editor' });
    return password_hash === null ? issueResetCode(transaction, uid) : null;
  });
}

/** The account stays, as a driver's. */
export async function removeEditor(db: Db, typedEmail: string): Promise<void> {
  const { uid, email, role } = await accountOf(db, typedEmail);
  if (role !== 'editor') throw new OperatorError(`${email} is not an editor.`);
  await updateUser(db, uid, { role: 'driver' });
}

export async function resetCodeFor(db: Db, typedEmail: string): Promise<string> {
  return issueResetCode(db, (await accountOf(db, typedEmail)).uid);
}

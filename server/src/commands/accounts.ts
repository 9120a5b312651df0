import { accountOf, addEditor, removeEditor, resetCodeFor } from '../accounts/administration';
import { deleteAccount } from '../accounts/deletion';
import { CODE_LIFE_MINUTES } from '../accounts/resetCodes';
import type { Settings } from '../settings';
import { withDatabaseOrNew, withExistingDatabase } from './database';

/** The code stands alone on the last line, for scripts. */
function printCode(code: string): void {
  console.log(
    `This code sets the password under "Forgot password" in the app, once, within ${CODE_LIFE_MINUTES} minutes:`,
  );
  console.log(code);
}

export async function runAddEditor(settings: Settings, email: string): Promise<void> {
  const code = await withDatabaseOrNew(settings, (db) => addEditor(db, email));
  console.log(
    code
      ? `${email} is an editor now. Only the code below opens the account.`
      : `${email} is an editor already, and keeps its password.`,
  );
  if (code) printCode(code);
}

export async function runRemoveEditor(settings: Settings, email: string): Promise<void> {
  await withExistingDatabase(settings, (db) => removeEditor(db, email));
  console.log(`${email} is no longer an editor. The account stays, as a driver's.`);
}

export async function runResetCode(settings: Settings, email: string): Promise<void> {
  printCode(await withExistingDatabase(settings, (db) => resetCodeFor(db, email)));
}

export async function runDeleteAccount(settings: Settings, email: string): Promise<void> {
  await withExistingDatabase(settings, async (db, engine) =>
    deleteAccount(engine, (await accountOf(db, email)).uid),
  );
  console.log(`The account of ${email} is deleted, with its diary.`);
}

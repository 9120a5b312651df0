import { addEditor, removeEditor, resetCodeFor } from '../accounts/administration';
import { CODE_LIFE_MINUTES } from '../accounts/resetCodes';
import { withDatabase } from '../db/open';
import type { Settings } from '../settings';

/** The code stands alone on the last line, for scripts. */
function printCode(code: string): void {
  console.log(
    `This code sets the password under "Forgot password" in the app, once, within ${CODE_LIFE_MINUTES} minutes:`,
  );
  console.log(code);
}

export async function runAddEditor(settings: Settings, email: string): Promise<void> {
  const code = await withDatabase(settings, (db) => addEditor(db, email));
  console.log(code ? `${email} is an editor now.` : `${email} is an editor now, and keeps its password.`);
  if (code) printCode(code);
}

export async function runRemoveEditor(settings: Settings, email: string): Promise<void> {
  await withDatabase(settings, (db) => removeEditor(db, email));
  console.log(`${email} is no longer an editor. The account stays, as a driver's.`);
}

export async function runResetCode(settings: Settings, email: string): Promise<void> {
  printCode(await withDatabase(settings, (db) => resetCodeFor(db, email)));
}

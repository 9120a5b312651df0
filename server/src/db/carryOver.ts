import type Sqlite from 'better-sqlite3';
import { digest } from '../accounts/digest';
import { isStorageFailure } from './errors';
import { withFile } from './sqliteFile';

// In these scripts, `main` is the backup, and `previous` the database that it replaces.

const DELETED =
  'select uid from main.users where digest(uid) in (select uid_hash from main.deleted_accounts)';

const CARRY_DELETIONS = `
  insert or ignore into main.deleted_accounts select uid_hash from previous.deleted_accounts;
  insert or replace into main.ended_sessions select token_hash, reason from previous.ended_sessions;
  insert or replace into main.ended_sessions
    select token_hash, 'account_deleted' from main.sessions where uid in (${DELETED});
  delete from main.users where uid in (${DELETED});
  insert or ignore into main.join_codes select renewed_at, code from previous.join_codes;`;

/** Any of these may have been revoked since. A phone with an unknown token keeps its diary and asks to sign in. */
const FORGET_SIGN_INS = 'delete from main.sessions; delete from main.reset_codes;';

const CARRY_ACCOUNTS = `
  create temp table carried as
    select uid, email, password_hash, role, access_changed_at, profile, created_at
    -- Schema 1 lacks the column, and of two with one name the first counts.
    from (select *, 0 as access_changed_at from previous.users) as account
    where digest(uid) not in (select uid_hash from main.deleted_accounts)
      -- The previous database can be the older one, after the wrong backup was restored.
      and not exists (
        select 1 from main.users where uid = account.uid and access_changed_at > account.access_changed_at)
      -- Someone who registered again on an empty database gets the account with the diary back.
      and email not in (select email from main.users where uid not in (select uid from previous.users));
  -- Two accounts may have swapped addresses.
  update main.users set email = uid where uid in (select uid from carried);
  insert into main.users (uid, email, password_hash, role, access_changed_at, profile, created_at)
    select * from carried where true
    on conflict (uid) do update
    set email = excluded.email, password_hash = excluded.password_hash, role = excluded.role,
      access_changed_at = excluded.access_changed_at;
  insert into main.sessions
    select token_hash, uid, expires_at from previous.sessions
    where uid in (select uid from carried) and token_hash not in (select token_hash from main.ended_sessions);`;

/** False where the previous database is missing, damaged or too old to hold what is asked of it. */
function isReadable(step: () => unknown): boolean {
  try {
    step();
    return true;
  } catch (error) {
    if (isStorageFailure(error)) throw error;
    return false;
  }
}

function carryOver(backup: Sqlite.Database, previousPath: string): string[] {
  const count = (rows: string): number =>
    backup.prepare(`select count(*) from ${rows}`).pluck().get() as number;
  const carry = (script: string): boolean => isReadable(backup.transaction(() => backup.exec(script)));

  backup.function('digest', digest);
  isReadable(() => backup.prepare('attach ? as previous').run(previousPath));
  const inBackup = count('main.users');
  carry(CARRY_DELETIONS);
  const deleted = inBackup - count('main.users');
  backup.exec(FORGET_SIGN_INS);
  const carried = carry(CARRY_ACCOUNTS) ? count('carried') : 0;
  const unchecked = count('main.users') - carried;
  if (deleted > 0) backup.exec('vacuum main');

  const notes: [number, string][] = [
    [deleted, 'Accounts that stay deleted'],
    [carried, 'Accounts that keep their current password, role and sign-ins'],
    [
      unchecked,
      'Accounts that no previous database could vouch for; they must sign in again, and any deletion or change of password or role since the backup must be repeated',
    ],
  ];
  return notes.filter(([accounts]) => accounts > 0).map(([accounts, note]) => `${note}: ${accounts}.`);
}

/**
 * A restore turns back diaries and content, but not who may get in. Accounts made since the backup come along
 * with an empty diary, which their phones fill again. Gives lines for the operator.
 */
export function carryOverAccounts(previousPath: string, backupPath: string): string[] {
  return withFile(backupPath, (backup) => carryOver(backup, previousPath));
}

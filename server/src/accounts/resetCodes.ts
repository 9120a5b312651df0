import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@driver-health/core/time/instants';
import type { Db } from '../db/tables';
import { digest } from './digest';

export const CODE_LIFE_MINUTES = 60;
const MAX_TRIES = 5;
const CODE_LENGTH = 8;
/** Without 0, O, 1, I and L, which are mixed up when read out or copied by hand. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Gives a new code, which replaces any earlier one. Only its hash is kept. */
export async function issueResetCode(db: Db, uid: string): Promise<string> {
  const code = Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  const fresh = {
    code_hash: digest(uid + code),
    tries: 0,
    expires_at: Date.now() + CODE_LIFE_MINUTES * MINUTE_MS,
  };
  await db
    .insertInto('reset_codes')
    .values({ uid, ...fresh })
    .onConflict((conflict) => conflict.column('uid').doUpdateSet(fresh))
    .execute();
  return code;
}

/** Counts a try, and uses the code up if it is right. */
export async function redeemResetCode(db: Db, uid: string, code: string): Promise<boolean> {
  const live = await db
    .updateTable('reset_codes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('uid', '=', uid)
    .where('tries', '<', MAX_TRIES)
    .where('expires_at', '>', Date.now())
    .returning('code_hash')
    .executeTakeFirst();
  if (live?.code_hash !== digest(uid + code)) return false;
  await db.deleteFrom('reset_codes').where('uid', '=', uid).execute();
  return true;
}

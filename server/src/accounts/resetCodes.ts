import { MINUTE_MS } from '@driver-health/core/time/instants';
import type { Db, ResetCodeRow } from '../db/tables';
import { digest } from './digest';
import { randomCode } from './randomCode';

export const CODE_LIFE_MINUTES = 60;
const CODE_LENGTH = 8;

type Delivery = ResetCodeRow['delivery'];

/** Earlier codes stay valid, since anyone can ask for one to be mailed. Only a hash is kept. */
export async function issueResetCode(db: Db, uid: string, delivery: Delivery): Promise<string> {
  const code = randomCode(CODE_LENGTH);
  const expires_at = Date.now() + CODE_LIFE_MINUTES * MINUTE_MS;
  await db
    .insertInto('reset_codes')
    .values({ uid, code_hash: digest(uid + code), delivery, expires_at })
    .execute();
  return code;
}

export async function cancelResetCodes(db: Db, uid: string, delivery?: Delivery): Promise<void> {
  const all = db.deleteFrom('reset_codes').where('uid', '=', uid);
  await (delivery ? all.where('delivery', '=', delivery) : all).execute();
}

/** A right code uses up all the user's codes. */
export async function redeemResetCode(db: Db, uid: string, code: string): Promise<boolean> {
  const match = await db
    .selectFrom('reset_codes')
    .select('uid')
    .where((where) => where.and({ uid, code_hash: digest(uid + code) }))
    .where('expires_at', '>', Date.now())
    .executeTakeFirst();
  if (match) await cancelResetCodes(db, uid);
  return match !== undefined;
}

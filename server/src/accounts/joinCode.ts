import type { Db } from '../db/tables';
import { ApiError } from '../http/apiError';
import { digest } from './digest';
import { randomCode } from './randomCode';
import { checkGuess, type Sender } from './throttles';

/** 59 bits. Guessing is limited for each sender only, or strangers could stop everyone from registering. */
const CODE_LENGTH = 12;

async function findJoinCode(db: Db): Promise<string | undefined> {
  const latest = db.selectFrom('join_codes').select('code').orderBy('renewed_at', 'desc').limit(1);
  return (await latest.executeTakeFirst())?.code;
}

async function addJoinCode(db: Db, renewed_at: number): Promise<void> {
  await db
    .insertInto('join_codes')
    .values({ renewed_at, code: randomCode(CODE_LENGTH) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The first one is made when it is first asked for. */
export async function currentJoinCode(db: Db): Promise<string> {
  await addJoinCode(db, 0);
  return (await findJoinCode(db))!;
}

export function renewJoinCode(db: Db): Promise<void> {
  return addJoinCode(db, Date.now());
}

export async function requireJoinCode(
  db: Db,
  sender: Sender,
  given: string | null | undefined,
): Promise<void> {
  const refusal = (message: string): ApiError =>
    new ApiError(403, { code: 'join_code', message, field: 'joinCode' });
  if (!given) throw refusal('You need your company’s join code, or its join link, to register.');

  // Comparing hashes takes no longer for a guess that is nearly right.
  const isRight = async (): Promise<boolean> => digest(given) === digest((await findJoinCode(db)) ?? '');
  if (!(await checkGuess(db, { action: 'joinCode', subject: 'company', sender }, isRight)))
    throw refusal(
      'That join code is wrong or out of date. Check it, or ask your company for the current one.',
    );
}

import { definedFields } from '@driver-health/core/values';
import type { Transport } from '@/sync/api/exchange';
import { answerOf } from '../../../../server/test/support/client';
import type { TestServer } from '../../../../server/test/support/testServer';

export { postgresDatabase, sqliteDatabase } from '../../../../server/test/support/database';
export { startTestServer } from '../../../../server/test/support/testServer';

export const UNLIMITED = { REQUESTS_PER_MINUTE: '10000000' };

/** Carries the app's requests into the real server, without a socket. */
export function transportTo(server: TestServer): Transport {
  return async ({ method, path, query, body, token, ifNoneMatch }) => {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(ifNoneMatch && { 'if-none-match': ifNoneMatch }),
    };
    const response = await server.app.inject({
      method,
      url: path,
      query: definedFields(query ?? {}),
      payload: body,
      headers,
    });
    const answer = answerOf(response.statusCode, response.headers, response.body);
    return { status: answer.status, body: answer.body, retryAfter: response.headers['retry-after'] };
  };
}

/** Gives the way to put an account's rows back as they are now, behind the server's back as `pg_restore` does. */
export async function backUpAccount(db, uid: string) {
  const rows = await db.selectFrom('diary').selectAll().where('uid', '=', uid).execute();
  const user = await db.selectFrom('users').select('profile').where('uid', '=', uid).executeTakeFirst();
  return async ({ forgetsSignIns = false } = {}) => {
    await db.deleteFrom('diary').where('uid', '=', uid).execute();
    if (rows.length > 0) await db.insertInto('diary').values(rows).execute();
    await db.updateTable('users').set(user).where('uid', '=', uid).execute();
    if (forgetsSignIns) await db.deleteFrom('sessions').where('uid', '=', uid).execute();
  };
}

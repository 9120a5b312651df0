import type { Transport } from '@/sync/api/exchange';
import { answerOf } from '../../../../server/test/support/client';
import type { TestServer } from '../../../../server/test/support/testServer';

export { postgresDatabase, sqliteDatabase } from '../../../../server/test/support/database';
export { startTestServer } from '../../../../server/test/support/testServer';

export const UNLIMITED = { REQUESTS_PER_MINUTE: '10000000' };

/** Carries the app's requests into the real server, without a socket. */
export function transportTo({ app }: TestServer): Transport {
  return async ({ method, path, query, body, token, ifNoneMatch }) => {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(ifNoneMatch && { 'if-none-match': ifNoneMatch }),
    };
    const response = await app.inject({ method, url: path, query, payload: body, headers });
    const answer = answerOf(response.statusCode, response.headers, response.body);
    return { status: answer.status, body: answer.body, retryAfter: response.headers['retry-after'] };
  };
}

import type { InjectOptions } from 'fastify';
import { addEditor } from '../../src/accounts/administration';
import { buildApp } from '../../src/app';
import { readSettings } from '../../src/settings';
import { answerOf, clientOn, enter, newEmail, PASSWORD, type Transport } from './client';
import { freshDatabase, type TestDatabase } from './database';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real app in this process. Unless it is given a database, it gets a fresh one and drops it on closing. */
export async function startTestServer(env: Record<string, string> = {}, given?: TestDatabase) {
  const database = given ?? (await freshDatabase());
  const log: string[] = [];
  const app = await buildApp(readSettings({ ...database.env, ...env }), { write: (line) => log.push(line) });
  const transportFrom =
    (remoteAddress?: string): Transport =>
    async (call) => {
      const response = await app.inject({ ...call, remoteAddress } as InjectOptions);
      return answerOf(response.statusCode, response.headers, response.body);
    };
  const transport = transportFrom();
  const nobody = clientOn(transport);

  return {
    app,
    db: app.database.db,
    database,
    log,
    nobody,
    /** Someone at another network address. */
    from: (address: string, token?: string) => clientOn(transportFrom(address), token),
    as: (token: string) => clientOn(transport, token),
    register: (email?: string, password?: string) => enter(transport, 'register', email, password),
    signIn: (email: string, password?: string) => enter(transport, 'login', email, password),
    async editor(email = newEmail()) {
      const code = await addEditor(app.database.db, email);
      await nobody.post('/auth/reset/confirm', { email, code, password: PASSWORD });
      return enter(transport, 'login', email);
    },
    /** Opens a real port on the loopback address, and gives the origin. */
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      await app.close();
      if (!given) await database.drop();
    },
  };
}

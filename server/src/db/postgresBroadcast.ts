import { sql } from 'kysely';
import pg from 'pg';
import type { Broadcast } from './engine';
import type { Db } from './tables';

const CHANNEL = 'driver_health';
const RECONNECT_MS = 1000;

/** LISTEN/NOTIFY, on a connection of its own that is opened again whenever it breaks. */
export function createPostgresBroadcast(
  db: Db,
  config: pg.ClientConfig,
): Broadcast & { close(): Promise<void> } {
  let client: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  const listen: Broadcast['listen'] = async (onMessage, onGap) => {
    client = new pg.Client(config);
    client.on('notification', ({ payload }) => onMessage(payload ?? ''));
    // Every failure also ends the connection, and so leads to the next try.
    client.on('error', () => {});
    client.once('end', () => {
      if (!closed)
        retry = setTimeout(() => listen(onMessage, onGap).then(onGap, () => client?.end()), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  };

  return {
    listen,
    send: async (message) => void (await sql`select pg_notify(${CHANNEL}, ${message})`.execute(db)),
    async close() {
      closed = true;
      clearTimeout(retry);
      await client?.end();
    },
  };
}

import { Kysely, PostgresDialect, sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Engine } from './engine';
import { createPostgresBroadcast } from './postgresBroadcast';
import type { Db } from './tables';

const SCHEMA_LOCK = 7_311_027;
const CONNECT_TIMEOUT_MS = 10_000;
/** The system's own two hours are longer than firewalls keep an idle link, and LISTEN's is mostly idle. */
const KEEP_ALIVE_AFTER_MS = 30_000;

/** Naming a statement makes each connection parse and plan it once. */
function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>();

  function wrap(client: pg.PoolClient): PostgresPoolClient {
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> => {
      if (values.length === 0) return client.query(text);
      if (!names.has(text)) names.set(text, `s${names.size}`);
      return client.query({ name: names.get(text), text, values });
    };
    // A connection that breaks fails its query, which is where the error is reported.
    client.on('error', () => {});
    return {
      query,
      release: (discard?: boolean) => client.release(discard),
    } as unknown as PostgresPoolClient;
  }

  return {
    async connect() {
      const client = await pool.connect();
      if (!clients.has(client)) clients.set(client, wrap(client));
      return clients.get(client)!;
    },
    end: () => pool.end(),
  };
}

export function openPostgres(connectionString: string): Engine {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config = {
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_AFTER_MS,
  };

  const pool = new pg.Pool(config);
  // The pool drops an idle connection that breaks, and opens another when it needs one.
  pool.on('error', () => {});
  const db: Db = new Kysely({ dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }) });
  const broadcast = createPostgresBroadcast(db, config);
  return {
    db,
    broadcast,
    hasOneWriter: false,
    lockSchema: async (transaction) =>
      void (await sql`select pg_advisory_xact_lock(${SCHEMA_LOCK})`.execute(transaction)),
    adopt: async () => {},
    // PostgreSQL's files are its own; autovacuum reclaims deleted rows.
    scrub: async () => {},
    scrubWhenQuiet: async () => {},
    finishScrub: async () => {},
    async close() {
      await broadcast.close();
      await db.destroy();
    },
  };
}

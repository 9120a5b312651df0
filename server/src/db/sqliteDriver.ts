import { setTimeout as pause } from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import {
  SqliteDialect,
  SqliteDriver,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from 'kysely';
import { isLocked } from './errors';

const LOCK_PATIENCE_MS = 10_000;

/** Tries again while another process holds the file: soon at first, and less often the longer that lasts. */
export async function whenUnlocked<T>(
  work: () => Promise<T>,
  wait: (ms: number) => Promise<unknown> = pause,
): Promise<T> {
  const start = performance.now();
  for (;;) {
    try {
      return await work();
    } catch (error) {
      const waitedMs = performance.now() - start;
      if (!isLocked(error) || waitedMs > LOCK_PATIENCE_MS) throw error;
      await wait(1 + waitedMs / 20);
    }
  }
}

function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  // A plain BEGIN fails at its first write, beyond retrying, if another process wrote meanwhile.
  statements.set('begin', connection.prepare('begin immediate'));
  return {
    close: () => connection.close(),
    prepare(text) {
      if (!statements.has(text)) statements.set(text, connection.prepare(text));
      return statements.get(text)!;
    },
  };
}

/** All requests share one connection. A write that waits for the file hands it on meanwhile, so reads go on. */
class YieldingDriver extends SqliteDriver {
  override async acquireConnection(): Promise<DatabaseConnection> {
    const shared = await super.acquireConnection();
    return {
      // A transaction holds the file from its BEGIN on, so it never steps aside half-way.
      executeQuery: <Row>(query: CompiledQuery) =>
        whenUnlocked(
          () => shared.executeQuery<Row>(query),
          (ms) => this.stepAside(ms),
        ),
      streamQuery: (query, chunkSize) => shared.streamQuery(query, chunkSize),
    };
  }

  private async stepAside(ms: number): Promise<void> {
    await this.releaseConnection();
    await pause(ms);
    await super.acquireConnection();
  }
}

export function sharedConnectionDialect(connection: Sqlite.Database): Dialect {
  const config = { database: withStatementCache(connection) };
  return Object.assign(new SqliteDialect(config), { createDriver: () => new YieldingDriver(config) });
}

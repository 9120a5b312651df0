import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteDatabase } from 'kysely';
import type { Broadcast, Engine } from './engine';
import { OWNER_ONLY } from './sqliteFile';
import { createScrubber } from './sqliteScrubber';
import type { Db } from './tables';

const BUSY_TIMEOUT_MS = 10_000;

function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  // A plain BEGIN fails at its first write, without waiting, if another process wrote meanwhile.
  statements.set('begin', connection.prepare('begin immediate'));
  return {
    close: () => connection.close(),
    prepare(text) {
      if (!statements.has(text)) statements.set(text, connection.prepare(text));
      return statements.get(text)!;
    },
  };
}

/** One server process uses a SQLite file, so a message has nowhere else to go. */
function inProcessBroadcast(): Broadcast {
  const listeners: ((message: string) => void)[] = [];
  return {
    send: async (message) => listeners.forEach((listener) => listener(message)),
    listen: async (onMessage) => void listeners.push(onMessage),
  };
}

export function openSqlite(path: string): Engine {
  mkdirSync(dirname(path), { recursive: true, mode: OWNER_ONLY.folder });
  if (!existsSync(path)) writeFileSync(path, '', { flag: 'a', mode: OWNER_ONLY.file });

  const connection = new Sqlite(path, { timeout: BUSY_TIMEOUT_MS });
  for (const setting of ['synchronous = FULL', 'foreign_keys = ON', 'secure_delete = ON']) {
    connection.pragma(setting);
  }
  const db: Db = new Kysely({ dialect: new SqliteDialect({ database: withStatementCache(connection) }) });
  const scrubber = createScrubber(db, connection);
  return {
    db,
    broadcast: inProcessBroadcast(),
    // BEGIN IMMEDIATE has locked the whole file already.
    lockSchema: async () => {},
    adopt: async () => void connection.pragma('journal_mode = WAL'),
    scrub: scrubber.scrub,
    async close() {
      await scrubber.finish();
      await db.destroy();
    },
  };
}

import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely } from 'kysely';
import type { Broadcast, Engine } from './engine';
import { sharedConnectionDialect, whenUnlocked } from './sqliteDriver';
import { OWNER_ONLY } from './sqliteFile';
import { createScrubber } from './sqliteScrubber';
import type { Db } from './tables';

/** One server process uses a SQLite file, so a message has nowhere else to go. */
function inProcessBroadcast(): Broadcast {
  const listeners: ((message: string) => void)[] = [];
  return {
    send: async (message) => listeners.forEach((listener) => listener(message)),
    listen: async (onMessage) => void listeners.push(onMessage),
  };
}

export async function openSqlite(path: string): Promise<Engine> {
  mkdirSync(dirname(path), { recursive: true, mode: OWNER_ONLY.folder });
  if (!existsSync(path)) writeFileSync(path, '', { flag: 'a', mode: OWNER_ONLY.file });

  // SQLite's own waiting for a lock would stop the whole process.
  const connection = new Sqlite(path, { timeout: 0 });
  const set = (setting: string): Promise<void> => whenUnlocked(async () => void connection.pragma(setting));
  for (const setting of ['synchronous = FULL', 'foreign_keys = ON', 'secure_delete = ON']) await set(setting);
  const db: Db = new Kysely({ dialect: sharedConnectionDialect(connection) });
  return {
    db,
    broadcast: inProcessBroadcast(),
    hasOneWriter: true,
    // BEGIN IMMEDIATE has locked the whole file already.
    lockSchema: async () => {},
    adopt: () => set('journal_mode = WAL'),
    ...createScrubber(db, path),
    close: () => db.destroy(),
  };
}

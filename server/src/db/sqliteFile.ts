import { closeSync, existsSync, fsyncSync, openSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { OperatorError } from '../operatorError';
import { isLocked } from './errors';

/** Health data: only the server's own system user may read the files. */
export const OWNER_ONLY = { file: 0o600, folder: 0o700 };

export function sqlitePath(dataDir: string): string {
  return join(dataDir, 'driver-health.sqlite');
}

export function existingSqlitePath(dataDir: string): string {
  const path = sqlitePath(dataDir);
  if (!existsSync(path)) throw new OperatorError(`There is no database in DATA_DIR (${dataDir}).`);
  return path;
}

/** Opens a file as it is, without migrating it. */
export function withFile<T>(path: string, work: (connection: Sqlite.Database) => T): T {
  const connection = new Sqlite(path, { fileMustExist: true });
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

export function countAccounts(path: string): number {
  return withFile(
    path,
    (connection) => connection.prepare('select count(*) from users').pluck().get() as number,
  );
}

export function refuseWhileInUse(path: string): void {
  try {
    // SQLite leaves WAL mode only for a connection that has the file to itself.
    withFile(path, (connection) => {
      connection.pragma('busy_timeout = 0');
      connection.pragma('journal_mode = DELETE');
    });
  } catch (error) {
    // Any other failure means a missing or damaged database, which nobody can be using.
    if (isLocked(error)) throw new OperatorError('The database is in use. Stop the server first.');
  }
}

export function flushToDisk(path: string): void {
  const file = openSync(path, 'r+');
  fsyncSync(file);
  closeSync(file);
}

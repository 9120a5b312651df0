import {
  chmodSync,
  closeSync,
  copyFileSync,
  existsSync,
  fsyncSync,
  mkdirSync,
  openSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import Sqlite from 'better-sqlite3';
import { refuseNewerSchema } from '../db/migrate';
import { OWNER_ONLY, sqlitePath } from '../db/sqliteFile';
import { errorCode, OperatorError, reasonOf } from '../operatorError';
import type { Settings } from '../settings';

/** A database is its file and, while it is open or after a crash, these two beside it. */
const FILE_SUFFIXES = ['', '-wal', '-shm'];

function livePath({ databaseUrl, dataDir }: Settings, tool: string): string {
  if (databaseUrl) throw new OperatorError(`DATABASE_URL is set. For PostgreSQL, use ${tool}.`);
  return sqlitePath(dataDir);
}

function withFile<T>(path: string, work: (connection: Sqlite.Database) => T): T {
  const connection = new Sqlite(path, { fileMustExist: true });
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

function flushToDisk(path: string): void {
  const file = openSync(path, 'r+');
  fsyncSync(file);
  closeSync(file);
}

/** Takes a consistent copy while the server runs. It gets its name only once it is whole. */
export function runBackup(settings: Settings, file: string): void {
  const live = livePath(settings, 'pg_dump');
  if (!existsSync(live)) throw new OperatorError(`There is no database in DATA_DIR (${settings.dataDir}).`);
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);

  const partial = `${file}.partial`;
  try {
    writeFileSync(partial, '', { mode: OWNER_ONLY.file });
    withFile(live, (connection) => connection.prepare('vacuum into ?').run(partial));
    flushToDisk(partial);
    renameSync(partial, file);
  } catch (error) {
    if (existsSync(partial)) rmSync(partial);
    throw new OperatorError(`Cannot write the backup: ${reasonOf(error)}`);
  }
  console.log(`Backed up to ${file}.`);
}

function schemaVersionOf(path: string): number {
  return withFile(path, (connection) => {
    if (connection.pragma('integrity_check', { simple: true }) !== 'ok') throw new Error('it is damaged');
    return connection.prepare('select max(version) from migrations').pluck().get() as number;
  });
}

function refuseWhileInUse(live: string): void {
  try {
    // SQLite leaves WAL mode only for a connection that has the file to itself.
    withFile(live, (connection) => {
      connection.pragma('busy_timeout = 0');
      connection.pragma('journal_mode = DELETE');
    });
  } catch (error) {
    // Any other failure means a missing or damaged database, which is what a restore is for.
    if (errorCode(error) === 'SQLITE_BUSY')
      throw new OperatorError('The database is in use. Stop the server first.');
  }
}

/** Checks a copy of the backup, then swaps it in. The database it replaces is kept beside it. */
export function runRestore(settings: Settings, file: string): void {
  const live = livePath(settings, 'pg_restore');
  const incoming = `${live}.incoming`;
  const replaced = `${live}.before-restore-${new Date().toISOString().replace(/\D/g, '')}`;
  try {
    mkdirSync(settings.dataDir, { recursive: true, mode: OWNER_ONLY.folder });
    copyFileSync(file, incoming);
    chmodSync(incoming, OWNER_ONLY.file);
    flushToDisk(incoming);
    refuseNewerSchema(schemaVersionOf(incoming));
    refuseWhileInUse(live);
  } catch (error) {
    if (existsSync(incoming)) rmSync(incoming);
    throw error instanceof OperatorError
      ? error
      : new OperatorError(`Cannot restore ${file}: ${reasonOf(error)}`);
  }

  for (const suffix of FILE_SUFFIXES)
    if (existsSync(live + suffix)) renameSync(live + suffix, replaced + suffix);
  renameSync(incoming, live);
  console.log(`Restored ${file}.`);
  if (existsSync(replaced))
    console.log(`The previous database is kept as ${replaced}. Delete it once all is well.`);
}

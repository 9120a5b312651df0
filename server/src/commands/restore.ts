import { chmodSync, copyFileSync, existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { carryOverAccounts } from '../db/carryOver';
import { migrate } from '../db/migrate';
import { openSqlite } from '../db/sqlite';
import {
  countAccounts,
  flushToDisk,
  OWNER_ONLY,
  refuseWhileInUse,
  sqlitePath,
  withFile,
} from '../db/sqliteFile';
import { OperatorError, reasonOf } from '../operatorError';
import type { Settings } from '../settings';

/** A database is its file and, while it is open or after a crash, these two beside it. */
const FILE_SUFFIXES = ['', '-wal', '-shm'];

async function checkAndMigrate(path: string): Promise<void> {
  const integrity = withFile(path, (connection) => connection.pragma('integrity_check', { simple: true }));
  if (integrity !== 'ok') throw new Error('it is damaged');
  // Fails on an empty file or another program's, which migrating would turn into an empty database.
  countAccounts(path);
  const engine = await openSqlite(path);
  await migrate(engine).finally(engine.close);
}

/** Checks a copy of the backup, then swaps it in. The database it replaces is kept beside it. */
export async function runRestore({ databaseUrl, dataDir }: Settings, file: string): Promise<void> {
  if (databaseUrl) throw new OperatorError('DATABASE_URL is set. For PostgreSQL, use pg_restore.');
  const live = sqlitePath(dataDir);
  const incoming = `${live}.incoming`;
  const replaced = `${live}.before-restore-${new Date().toISOString().replace(/\D/g, '')}`;
  let notes: string[];
  try {
    mkdirSync(dataDir, { recursive: true, mode: OWNER_ONLY.folder });
    copyFileSync(file, incoming);
    chmodSync(incoming, OWNER_ONLY.file);
    await checkAndMigrate(incoming);
    refuseWhileInUse(live);
    notes = carryOverAccounts(live, incoming);
    flushToDisk(incoming);
  } catch (error) {
    if (existsSync(incoming)) rmSync(incoming);
    throw error instanceof OperatorError
      ? error
      : new OperatorError(`Cannot restore ${file}: ${reasonOf(error)}`);
  }

  for (const suffix of FILE_SUFFIXES)
    if (existsSync(live + suffix)) renameSync(live + suffix, replaced + suffix);
  renameSync(incoming, live);
  const previous = existsSync(replaced)
    ? `The previous database is kept as ${replaced}. Delete it once all is well.`
    : `There was none in DATA_DIR (${dataDir}), so this created a new database.`;
  console.log([`Restored ${file}.`, previous, ...notes].join('\n'));
}

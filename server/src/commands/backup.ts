import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { countAccounts, existingSqlitePath, flushToDisk, OWNER_ONLY, withFile } from '../db/sqliteFile';
import { OperatorError, reasonOf } from '../operatorError';
import type { Settings } from '../settings';

/** Takes a consistent copy while the server runs. It gets its name only once it is whole. */
export function runBackup({ databaseUrl, dataDir }: Settings, file: string): void {
  if (databaseUrl) throw new OperatorError('DATABASE_URL is set. For PostgreSQL, use pg_dump.');
  const live = existingSqlitePath(dataDir);
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);

  const partial = `${file}.partial`;
  try {
    writeFileSync(partial, '', { mode: OWNER_ONLY.file });
    withFile(live, (connection) => connection.prepare('vacuum into ?').run(partial));
    const accounts = countAccounts(partial);
    flushToDisk(partial);
    renameSync(partial, file);
    console.log(`Backed up to ${file}. Accounts in it: ${accounts}.`);
  } catch (error) {
    if (existsSync(partial)) rmSync(partial);
    throw new OperatorError(`Cannot write the backup: ${reasonOf(error)}`);
  }
}

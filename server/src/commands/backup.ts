import { once } from 'node:events';
import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { Worker } from 'node:worker_threads';
import { countAccounts, existingSqlitePath, OWNER_ONLY, withFile } from '../db/sqliteFile';
import { OperatorError, reasonOf } from '../operatorError';
import type { Settings } from '../settings';

const FLUSH_SCRIPT = `
  const { fsyncSync, openSync } = require('node:fs');
  const { parentPort, workerData } = require('node:worker_threads');
  setInterval(fsyncSync, 2, openSync(workerData, 'r+'));
  parentPort.postMessage('flushing');`;

/** One flush of the whole copy would hold up the server's own, so another thread flushes it as it grows. */
async function copyGently(live: string, copy: string): Promise<void> {
  // A disk error reaches only the handles that were open before it, so this one makes the last flush.
  const handle = openSync(copy, 'r+');
  const flusher = new Worker(FLUSH_SCRIPT, { eval: true, execArgv: [], workerData: copy });
  try {
    await once(flusher, 'message');
    withFile(live, (connection) => connection.prepare('vacuum into ?').run(copy));
    fsyncSync(handle);
  } finally {
    closeSync(handle);
    await flusher.on('error', () => undefined).terminate();
  }
}

/** Takes a consistent copy while the server runs. It gets its name only once it is whole. */
export async function runBackup({ databaseUrl, dataDir }: Settings, file: string): Promise<void> {
  if (databaseUrl) throw new OperatorError('DATABASE_URL is set. For PostgreSQL, use pg_dump.');
  const live = existingSqlitePath(dataDir);
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);

  const partial = `${file}.partial`;
  try {
    writeFileSync(partial, '', { mode: OWNER_ONLY.file });
    await copyGently(live, partial);
    const accounts = countAccounts(partial);
    renameSync(partial, file);
    console.log(`Backed up to ${file}. Accounts in it: ${accounts}.`);
  } catch (error) {
    if (existsSync(partial)) rmSync(partial);
    throw new OperatorError(`Cannot write the backup: ${reasonOf(error)}`);
  }
}

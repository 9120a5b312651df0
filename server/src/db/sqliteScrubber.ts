import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { HOUR_MS } from '@driver-health/core/time/instants';
import { sql, type RawBuilder } from 'kysely';
import type { Engine } from './engine';
import type { Db } from './tables';

/** A rebuild of this much is over before anyone notices. */
const REBUILD_AT_ONCE_BYTES = 2 * 1024 * 1024;
/** What the trial writes of `/health` alone come to in a minute. */
const QUIET_CHANGES = 24;
/** Long enough to take in a night. */
const LONGEST_DELAY_MS = 24 * HOUR_MS;

/** Waiting for a reader, such as a backup, would keep writers out for as long, so that wait is short. */
const REBUILD_SCRIPT = `
  const { parentPort, workerData } = require('node:worker_threads');
  const connection = new (require(workerData.driver))(workerData.path, { fileMustExist: true });
  connection.exec('pragma synchronous = FULL; pragma secure_delete = ON; vacuum; pragma busy_timeout = 20');
  const heldByReader = connection.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 1;
  connection.close();
  parentPort.postMessage(!heldByReader);`;

/** Runs in a thread of its own, so that reads go on. False if a reader kept the old pages alive. */
async function rebuild(path: string): Promise<boolean> {
  const driver = createRequire(import.meta.url).resolve('better-sqlite3');
  const worker = new Worker(REBUILD_SCRIPT, { eval: true, execArgv: [], workerData: { driver, path } });
  const [isClean] = await once(worker, 'message');
  return isClean;
}

/**
 * `secure_delete` zeroes deleted rows, but old copies stay in the write-ahead log and in the unused part of
 * pages that were once split. Only a rebuild clears those. Writes wait for it, so a large file gets it in a
 * quiet minute, or else once for all the deletions of a day.
 */
export function createScrubber(
  db: Db,
  path: string,
): Pick<Engine, 'scrub' | 'scrubWhenQuiet' | 'finishScrub'> {
  const figure = async (query: RawBuilder<number>): Promise<number> =>
    (await db.selectNoFrom(query.as('value')).executeTakeFirstOrThrow()).value;
  let changesAtLastLook = 0;

  async function rebuildIfAskedBy(moment: number): Promise<void> {
    const due = await db.selectFrom('rebuilds_due').select('asked_at').orderBy('asked_at').execute();
    if (due.length === 0 || due[0]!.asked_at > moment || !(await rebuild(path))) return;
    await db.deleteFrom('rebuilds_due').where('asked_at', '<=', due.at(-1)!.asked_at).execute();
  }
  const finishScrub = (): Promise<void> => rebuildIfAskedBy(Infinity);

  return {
    finishScrub,
    async scrub() {
      await db.insertInto('rebuilds_due').values({ asked_at: Date.now() }).execute();
      const bytes = await figure(
        sql`(select page_count * page_size from pragma_page_count, pragma_page_size)`,
      );
      // If it fails, the rows are deleted all the same, and it stays due.
      if (bytes <= REBUILD_AT_ONCE_BYTES) await finishScrub().catch(() => {});
    },
    async scrubWhenQuiet() {
      const changes = await figure(sql`total_changes()`);
      const isQuiet = changes - changesAtLastLook <= QUIET_CHANGES;
      changesAtLastLook = changes;
      await rebuildIfAskedBy(isQuiet ? Infinity : Date.now() - LONGEST_DELAY_MS);
    },
  };
}

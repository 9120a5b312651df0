import { HOUR_MS } from '@driver-health/core/time/instants';
import type Sqlite from 'better-sqlite3';
import type { Db } from './tables';

const REBUILD_AT_ONCE_BYTES = 64 * 1024 * 1024;

export interface Scrubber {
  scrub(): Promise<void>;
  /** Does now what was put off. */
  finish(): Promise<void>;
}

/**
 * `secure_delete` zeroes deleted rows, but old copies stay in the write-ahead log and in the unused part of
 * pages that were once split. Only a rebuild clears those. It holds up every request, so a large file
 * gets one rebuild for all the deletions of an hour.
 */
export function createScrubber(
  db: Db,
  connection: Sqlite.Database,
  atOnceBytes = REBUILD_AT_ONCE_BYTES,
): Scrubber {
  let postponed: NodeJS.Timeout | undefined;

  const pragma = (name: string): number => connection.pragma(name, { simple: true }) as number;

  function postpone(): void {
    postponed ??= setTimeout(() => void clear(true), HOUR_MS).unref();
  }

  async function clear(rebuild: boolean): Promise<void> {
    if (rebuild) {
      clearTimeout(postponed);
      postponed = undefined;
    }
    try {
      // Taking Kysely's one connection waits for any open transaction.
      await db.connection().execute(async () => {
        if (rebuild) connection.exec('vacuum');
        const heldByReader = pragma('wal_checkpoint(TRUNCATE)') === 1;
        if (heldByReader || !rebuild) postpone();
      });
    } catch {
      // The disk is full or the file is busy. The rows are deleted all the same.
      postpone();
    }
  }

  return {
    scrub: () => clear(pragma('page_count') * pragma('page_size') <= atOnceBytes),
    finish: async () => (postponed ? clear(true) : undefined),
  };
}

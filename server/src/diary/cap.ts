import { COLLECTIONS } from '@driver-health/core/collections';
import { sumOf } from '@driver-health/core/numbers';
import { MINUTE_MS } from '@driver-health/core/time/instants';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '../db/tables';
import { ApiError } from '../http/apiError';
import { recordPages } from './lists';

const MEGABYTE = 1_000_000;
/** About a million entries. Twelve a day for fifty years come to a fifth of it. */
const CAP_BYTES = 500 * MEGABYTE;
/** A row's keys and index entries, which a deleted record keeps. */
const ROW_BYTES = 200;
/** A diary is first measured once it has grown by this share of the cap, which takes a driver weeks. */
const SMALLEST_STEP = 1 / 2000;
/** Other processes write too, so each uses only a share of the room before it measures again. */
const SHARE_OF_ROOM = 1 / 8;
const FULL_FOR_MS = 5 * MINUTE_MS;

export interface DiaryCap {
  /** Refuses if the diary is full. Without a `write`, it is for the row that marks an unknown id as deleted. */
  admit(uid: string, write?: object): void;
}

interface Usage {
  /** Bytes that may be written before the next measurement. */
  allowance: number;
  /** When the diary was found full. */
  fullAt?: number;
  isMeasuring?: boolean;
}

async function bytesStored(db: Db, uid: string): Promise<number> {
  let bytes = 0;
  for (const collection of COLLECTIONS) {
    for await (const page of recordPages(db, { uid, collection }))
      bytes += sumOf(page, (record) => ROW_BYTES + Buffer.byteLength(record));
    const { deleted } = await db
      .selectFrom('diary')
      .select(({ fn }) => fn.countAll<number>().as('deleted'))
      .where((where) => where.and({ uid, collection, first_date: null, sort_at: null }))
      .executeTakeFirstOrThrow();
    bytes += deleted * ROW_BYTES;
  }
  return bytes;
}

/** Costs a write no query: bytes are counted in memory, and now and then the diary is measured in the background. */
export function createDiaryCap(db: Db, log: FastifyBaseLogger, capBytes = CAP_BYTES): DiaryCap {
  const usages = new Map<string, Usage>();
  const smallestStep = capBytes * SMALLEST_STEP;
  const message = `Your diary has reached its limit of ${capBytes / MEGABYTE} MB. Delete some entries, and try again in a few minutes.`;

  async function measure(uid: string, usage: Usage): Promise<void> {
    usage.isMeasuring = true;
    try {
      const room = capBytes - (await bytesStored(db, uid));
      usage.allowance = Math.max(room * SHARE_OF_ROOM, smallestStep);
      usage.fullAt = room > 0 ? undefined : Date.now();
    } catch (error) {
      log.error({ err: error }, 'a diary could not be measured');
    }
    usage.isMeasuring = false;
  }

  return {
    admit(uid, write = {}) {
      const usage = usages.get(uid) ?? { allowance: smallestStep };
      usages.set(uid, usage);
      if (!usage.fullAt) usage.allowance -= ROW_BYTES + Buffer.byteLength(JSON.stringify(write));
      const isDue = usage.fullAt ? Date.now() >= usage.fullAt + FULL_FOR_MS : usage.allowance < 0;
      if (isDue && !usage.isMeasuring) void measure(uid, usage);
      if (usage.fullAt) throw new ApiError(403, { code: 'diary_full', message });
    },
  };
}

import { markSchema } from '@driver-health/core/schemas/content';
import { profileSchema } from '@driver-health/core/schemas/profile';
import { storedSchema } from '@driver-health/core/schemas/stored';
import { batchAnswerSchema, checkAnswerSchema } from '@driver-health/core/schemas/sync';
import {
  SYNC_VERSION,
  type BatchWrite,
  type ChangedParts,
  type HeldSums,
  type WriteResult,
} from '@driver-health/core/sync/protocol';
import type { Instant } from '@driver-health/core/time/instants';
import type { z } from 'zod';
import type { Caller } from './caller';
import { readAnswer } from './exchange';
import { needsNewerServer, unreadableAnswer } from './failure';

export interface SyncCalls {
  check(held: HeldSums, sentAt?: Instant): Promise<{ clockAheadMs: number; changed: ChangedParts }>;
  write(
    writes: BatchWrite[],
    sentAt?: Instant,
  ): Promise<{ clockAheadMs: number; results: WriteResult<object>[] }>;
}

function schemaFor(write: BatchWrite): z.ZodType<object> {
  if ('collection' in write) return storedSchema(write.collection);
  return write.kind === 'mark' ? markSchema : profileSchema;
}

/** The record in a write's way is kept on the device like any other, so it is read like any other. */
function readResult(write: BatchWrite, result: WriteResult | undefined): WriteResult<object> {
  if (!result || (result.stored === undefined && !result.refusal)) throw unreadableAnswer();
  const read = (answer: unknown): object | null | undefined =>
    answer === null || answer === undefined ? answer : readAnswer(schemaFor(write), answer);
  const { stored, replaced, refusal } = result;
  return {
    stored: read(stored),
    replaced,
    refusal: refusal && { ...refusal, conflict: read(refusal.conflict) },
  };
}

export function syncCalls({ post }: Caller): SyncCalls {
  const send = <T>(path: string, body: object, shape: z.ZodType<T>): Promise<T> =>
    post(path, { version: SYNC_VERSION, ...body }, shape).catch(needsNewerServer);
  return {
    check: (held, sentAt) => send('/sync/check', { sentAt, held }, checkAnswerSchema),
    async write(writes, sentAt) {
      const { clockAheadMs, results } = await send('/sync/writes', { sentAt, writes }, batchAnswerSchema);
      return { clockAheadMs, results: writes.map((write, index) => readResult(write, results[index])) };
    },
  };
}

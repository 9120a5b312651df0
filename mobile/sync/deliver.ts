import type { BatchWrite, WriteResult } from '@driver-health/core/sync/protocol';
import { WRITES_PER_BATCH } from '@driver-health/core/sync/protocol';
import { DELETED_ELSEWHERE } from '@driver-health/core/sync/refusals';
import type { Write } from '../storage/writes';
import type { Connection } from './connection';

/** The server's last word on a write. With a refusal, the write belongs under "Not saved". */
export interface Outcome extends WriteResult<object> {
  write: Write;
}

/** A weak signal carries this much before the request times out. */
const CHARS_PER_BATCH = 100_000;

/** How many of the first writes go into one request. */
export function batchLength(writes: readonly Write[]): number {
  let chars = 0;
  const fitting = writes
    .slice(0, WRITES_PER_BATCH)
    .filter((write) => (chars += JSON.stringify(write).length) <= CHARS_PER_BATCH);
  return Math.max(1, fitting.length);
}

function forTheWire(write: Write): BatchWrite {
  if (write.kind === 'save') {
    const { kind, collection, record, confirmOverlap, replaces } = write;
    return { kind, collection, record, confirmOverlap, replaces };
  }
  if (write.kind !== 'remove') return write as BatchWrite;
  const { kind, collection, id, record } = write;
  return { kind, collection, id, seen: record && { edits: record.edits } };
}

function outcomeOf(write: Write, result: WriteResult<object>): Outcome {
  // A mark is refused when its article was withdrawn, which leaves the driver nothing to fix.
  if (write.kind === 'mark') return { write, stored: result.stored };
  // A new record whose id is deleted is a replay: the driver has deleted it since.
  const metDeletion = write.kind === 'save' && write.isEdit && result.stored === null;
  return { write, ...result, refusal: metDeletion ? DELETED_ELSEWHERE : result.refusal };
}

/** Sends writes in order, in as few requests as they fit. It rejects where they have to be sent again. */
export async function deliver(connection: Connection, writes: readonly Write[]): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  while (outcomes.length < writes.length) {
    const next = writes.slice(outcomes.length, outcomes.length + WRITES_PER_BATCH);
    const batch = next.slice(0, batchLength(next));
    const { results } = await connection.callWithClock((api, sentAt) =>
      api.write(batch.map(forTheWire), sentAt),
    );
    outcomes.push(...batch.map((write, index) => outcomeOf(write, results[index]!)));
  }
  return outcomes;
}

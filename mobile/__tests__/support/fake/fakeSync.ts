import { listSum } from '@driver-health/core/listTag';
import { batchSchema, batchWriteSchema, checkSchema } from '@driver-health/core/schemas/sync';
import { marksSum, profileSum, rangeOfPart } from '@driver-health/core/sync/protocol';
import type { FakeAccount } from './FakeAccount';
import { Refused, valid } from './replies';

// The fake has no clock of its own, so it never finds a device's wrong.

export function answerCheck(account: FakeAccount, body: unknown) {
  const sumOf = (name, part) => {
    if (name === 'profile') return profileSum(account.profile);
    return name === 'marks'
      ? marksSum([...account.marks.values()])
      : listSum(account.records(name, rangeOfPart(part)));
  };
  const changed = Object.entries(valid(checkSchema, body).held)
    .map(([name, sums]) => [name, Object.keys(sums).filter((part) => sums[part] !== sumOf(name, part))])
    .filter(([, parts]) => parts.length > 0);
  return { clockAheadMs: 0, changed: Object.fromEntries(changed) };
}

export function answerBatch(account: FakeAccount, body: unknown, mark: (change) => object) {
  const results = valid(batchSchema, body).writes.map((sent) => {
    try {
      const write = valid(batchWriteSchema, sent);
      return write.kind === 'mark' ? { stored: mark(write.change) } : account.take(write);
    } catch (error) {
      if (error instanceof Refused) return { refusal: error.reply.body.error };
      throw error;
    }
  });
  return { clockAheadMs: 0, results };
}

import { COLLECTIONS } from '@driver-health/core/collections';
import { outboxPrefix } from './keys';
import { parseLoosely, type KeyValueStore } from './keyValueStore';
import type { OutboxItem, Write } from './writes';

const POSITION_DIGITS = 10;

const DAMAGED: Omit<OutboxItem, 'key'> = {
  write: { kind: 'damaged' },
  refusal: { code: 'damaged', message: 'It was damaged in this device’s storage and cannot be read.' },
};

function isWhole(write: Write | undefined): write is Write {
  switch (write?.kind) {
    case 'save':
      return COLLECTIONS.includes(write.collection) && typeof write.record?.editedAt === 'string';
    case 'remove':
      return COLLECTIONS.includes(write.collection) && typeof write.id === 'string';
    case 'profile':
    case 'mark':
      return typeof write.change === 'object' && write.change !== null;
    default:
      return false;
  }
}

/** One user's writes, oldest first. */
export async function readOutbox(
  store: KeyValueStore,
  uid: string,
  allKeys: readonly string[],
): Promise<OutboxItem[]> {
  const keys = allKeys.filter((key) => key.startsWith(outboxPrefix(uid))).sort();
  const texts = new Map(keys.length > 0 ? await store.multiGet(keys) : []);
  return keys.map((key) => {
    const { write, refusal } = parseLoosely<OutboxItem>(texts.get(key) ?? null) ?? {};
    return isWhole(write) ? { key, write, refusal } : { key, ...DAMAGED };
  });
}

/** Keys sort in the order of writing. The unique ending keeps two browser tabs off each other's keys. */
export function nextOutboxKey(uid: string, last: OutboxItem | undefined, unique: string): string {
  const prefix = outboxPrefix(uid);
  const position = (Number.parseInt(last?.key.slice(prefix.length) ?? '', 10) || 0) + 1;
  return `${prefix}${String(position).padStart(POSITION_DIGITS, '0')}:${unique}`;
}

export function encodeItem({ write, refusal }: OutboxItem): string {
  return JSON.stringify({ write, refusal });
}

import { COLLECTIONS } from '@driver-health/core/collections';
import { chunksOf } from '@driver-health/core/values';
import { outboxPrefix, unfinishedKey } from './keys';
import { parseLoosely, type KeyValueStore } from './keyValueStore';
import type { NewItem, OutboxItem, Write } from './writes';

const POSITION_DIGITS = 10;
/** Keeps a value far below the 2 MB that Android can read. */
const ITEMS_PER_VALUE = 100;

const DAMAGED: NewItem = {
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

/** A value holds one item or a list. Items after the first add their place to the value's key. */
function keyed(valueKey: string, items: readonly NewItem[]): OutboxItem[] {
  return items.map((item, index) => ({ ...item, key: index === 0 ? valueKey : `${valueKey}#${index}` }));
}

const valueKeyOf = ({ key }: OutboxItem): string => key.split('#')[0]!;

function encode(items: readonly NewItem[]): string {
  const stored = items.map(({ write, refusal }) => ({ write, refusal }));
  return JSON.stringify(stored.length === 1 ? stored[0] : stored);
}

function decode(text: string | null): NewItem[] {
  return [parseLoosely<NewItem>(text)]
    .flat()
    .map((item) => (isWhole(item?.write) ? { write: item.write, refusal: item.refusal } : DAMAGED));
}

/** One user's writes on the device. */
export class OutboxStore {
  constructor(
    private readonly store: KeyValueStore,
    private readonly uid: string,
    /** False if the value does not fit. */
    private readonly set: (key: string, value: string) => Promise<boolean>,
  ) {}

  /** Oldest first. A change that was cut off while it was being stored is removed. */
  async read(allKeys: readonly string[]): Promise<OutboxItem[]> {
    const marks = allKeys.filter((key) => key.startsWith(unfinishedKey(this.uid, '')));
    const isCutOff = (key: string): boolean =>
      marks.includes(unfinishedKey(this.uid, key.split(':').at(-1)!));
    const own = allKeys.filter((key) => key.startsWith(outboxPrefix(this.uid))).sort();
    await this.removeInOrder([...own.filter(isCutOff), ...marks]);

    const keys = own.filter((key) => !isCutOff(key));
    const texts = await Promise.all(keys.map((key) => this.store.getItem(key).catch(() => null)));
    return keys.flatMap((key, index) => keyed(key, decode(texts[index]!)));
  }

  /**
   * Stores all of a change after `last`, or none of it and gives null. Keys sort in the order of writing, and
   * end in the change's id, which keeps two browser tabs off each other's.
   */
  async add(
    items: readonly NewItem[],
    last: OutboxItem | undefined,
    changeId: string,
  ): Promise<OutboxItem[] | null> {
    const prefix = outboxPrefix(this.uid);
    const first = (Number.parseInt(last?.key.slice(prefix.length) ?? '', 10) || 0) + 1;
    const values = chunksOf(items, ITEMS_PER_VALUE).map((chunk, index) => ({
      key: `${prefix}${String(first + index).padStart(POSITION_DIGITS, '0')}:${changeId}`,
      chunk,
    }));
    // Several values cannot be stored in one step, so they count only once this mark is gone.
    const marks = values.length > 1 ? [unfinishedKey(this.uid, changeId)] : [];
    for (const { key, chunk } of [...marks.map((mark) => ({ key: mark, chunk: [] })), ...values]) {
      if (await this.set(key, encode(chunk)).catch(() => false)) continue;
      await this.removeInOrder([...values.map((value) => value.key), ...marks]).catch(() => undefined);
      return null;
    }
    await this.removeInOrder(marks);
    return values.flatMap(({ key, chunk }) => keyed(key, chunk));
  }

  /** Rewrites the values that held the `touched` items. Where that fails, they are sent again after a restart. */
  async rewrite(touched: readonly OutboxItem[], outbox: readonly OutboxItem[]): Promise<void> {
    const values = new Map(touched.map((item) => [valueKeyOf(item), [] as OutboxItem[]]));
    for (const item of outbox) values.get(valueKeyOf(item))?.push(item);
    for (const [key, items] of values)
      await (items.length > 0 ? this.set(key, encode(items)) : this.store.removeItem(key));
  }

  private async removeInOrder(keys: readonly string[]): Promise<void> {
    for (const key of keys) await this.store.removeItem(key);
  }
}

import type { KeyValueStore } from '@/storage/keyValueStore';

const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;
const ANDROID_VALUE_BYTES = 2 * 1024 * 1024;

const bytesOf = (key: string, value: string) => Buffer.byteLength(key) + Buffer.byteLength(value);

/** AsyncStorage as on Android: a write past the total fails, and a value that is too large cannot be read. */
export class MemoryStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  capacity = ANDROID_TOTAL_BYTES;
  bytesWritten = 0;
  bytesRead = 0;

  get bytesUsed() {
    return [...this.values].reduce((sum, [key, value]) => sum + bytesOf(key, value), 0);
  }

  keys(containing = '') {
    return [...this.values.keys()].filter((key) => key.includes(containing)).sort();
  }

  async getItem(key: string) {
    const value = this.values.get(key);
    if (value === undefined) return null;
    if (bytesOf(key, value) > ANDROID_VALUE_BYTES) throw new Error('Row too big to fit into CursorWindow');
    this.bytesRead += bytesOf(key, value);
    return value;
  }

  async setItem(key: string, value: string) {
    const freed = this.values.has(key) ? bytesOf(key, this.values.get(key)) : 0;
    if (this.bytesUsed - freed + bytesOf(key, value) > this.capacity)
      throw new Error('database or disk is full');
    this.bytesWritten += bytesOf(key, value);
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.values.delete(key);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiRemove(keys: readonly string[]) {
    keys.forEach((key) => this.values.delete(key));
  }
}

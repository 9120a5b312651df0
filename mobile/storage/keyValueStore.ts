/** The part of AsyncStorage that the diary uses. Tests put a capped or failing store in its place. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export async function removeByPrefix(store: KeyValueStore, ...prefixes: string[]): Promise<void> {
  const keys = (await store.getAllKeys()).filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
  if (keys.length > 0) await store.multiRemove(keys);
}

/** Null for a missing or damaged value. */
export function parseLoosely<T>(text: string | null): Partial<T> | null {
  try {
    return JSON.parse(text ?? 'null') as Partial<T> | null;
  } catch {
    return null;
  }
}

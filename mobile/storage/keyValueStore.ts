/** The part of AsyncStorage that the diary uses. Tests put a capped or failing store in its place. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export async function keysWith(store: KeyValueStore, ...prefixes: string[]): Promise<string[]> {
  return (await store.getAllKeys()).filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}

/** Null for a missing or damaged value. */
export function parseLoosely<T>(text: string | null): Partial<T> | null {
  try {
    return JSON.parse(text ?? 'null') as Partial<T> | null;
  } catch {
    return null;
  }
}

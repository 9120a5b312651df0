// What an editor has typed and the server does not have yet. It stays on the device as long as the outbox does.
import type { Editing } from '@driver-health/core/content/editing';
import { unsentTextPrefix } from '../../storage/keys';
import { parseLoosely, type KeyValueStore } from '../../storage/keyValueStore';
import { Signal } from '../observable';

/** A save can end after its form was left, while the list that names its text is on screen. */
export const textDropped = new Signal();

export interface UnsentTexts {
  /** Those that can be read. It never rejects. */
  all(): Promise<Editing[]>;
  keep(editing: Editing): Promise<void>;
  drop(id: string): Promise<void>;
}

function isWhole(editing: Partial<Editing> | null): editing is Editing {
  return Boolean(editing?.id && editing.opened && editing.typed);
}

export function unsentTexts(store: KeyValueStore, uid: string): UnsentTexts {
  const prefix = unsentTextPrefix(uid);
  return {
    async all() {
      const keys = (await store.getAllKeys().catch(() => [])).filter((key) => key.startsWith(prefix));
      const texts = await Promise.all(keys.map((key) => store.getItem(key).catch(() => null)));
      return texts.map((text) => parseLoosely<Editing>(text)).filter(isWhole);
    },
    keep: (editing) => store.setItem(prefix + editing.id, JSON.stringify(editing)),
    drop: (id) => store.removeItem(prefix + id).then(() => textDropped.emit()),
  };
}

import type { Role } from '@driver-health/core/choices';
import { ACCOUNT_KEY, EARLIER_ACCOUNT_PREFIX, pagePrefix } from './keys';
import { keysWith, parseLoosely, type KeyValueStore } from './keyValueStore';

/** Who last signed in here. Without a token of theirs, it only fills in the sign-in form. */
export interface Account {
  uid: string;
  email: string;
  role: Role;
  /** Tells this driver from someone else who registers the same address after the server lost it. */
  passwordCheck?: number;
}

export function accountFrom({ uid, email, role, passwordCheck }: Account): Account {
  return { uid, email, role, passwordCheck };
}

export async function readAccount(store: KeyValueStore, key = ACCOUNT_KEY): Promise<Account | null> {
  const stored = parseLoosely<Account>(await store.getItem(key).catch(() => null));
  return stored?.uid && stored.email && stored.role ? accountFrom(stored as Account) : null;
}

export async function hasPages(store: KeyValueStore, uid: string): Promise<boolean> {
  return (await keysWith(store, pagePrefix(uid))).length > 0;
}

/** Users who are no longer signed in here, but whose copy is kept for them. */
export async function earlierAccounts(store: KeyValueStore): Promise<Account[]> {
  const keys = await keysWith(store, EARLIER_ACCOUNT_PREFIX);
  return (await Promise.all(keys.map((key) => readAccount(store, key)))).filter(
    (account) => account !== null,
  );
}

/** Makes way for the next user, or for nobody. What is kept of the last one stays under their own id. */
export async function switchAccount(store: KeyValueStore, next: Account | null): Promise<void> {
  const last = await readAccount(store);
  if (last && last.uid !== next?.uid && (await hasPages(store, last.uid)))
    await store.setItem(EARLIER_ACCOUNT_PREFIX + last.uid, JSON.stringify(last));
  if (!next) return store.removeItem(ACCOUNT_KEY);
  await store.setItem(ACCOUNT_KEY, JSON.stringify(next));
  await store.removeItem(EARLIER_ACCOUNT_PREFIX + next.uid);
}

export async function wipePages(store: KeyValueStore, uid: string): Promise<void> {
  const keys = await keysWith(store, pagePrefix(uid));
  if (keys.length > 0) await store.multiRemove(keys);
}

/** Removes every key that names the user, settings included, except those with the `spared` prefix. */
export async function wipeUser(store: KeyValueStore, uid: string, spared?: string): Promise<void> {
  const keys = (await store.getAllKeys()).filter(
    (key) => key.includes(uid) && !(spared && key.startsWith(spared)),
  );
  if (keys.length > 0) await store.multiRemove(keys);
}

import type { Role } from '@driver-health/core/choices';
import { ACCOUNT_KEY } from './keys';
import { parseLoosely, type KeyValueStore } from './keyValueStore';

/** Who last signed in here. Without a token of theirs, it only fills in the sign-in form. */
export interface Account {
  uid: string;
  email: string;
  role: Role;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export async function readAccount(store: KeyValueStore): Promise<Account | null> {
  const { uid, email, role } = parseLoosely<Account>(await store.getItem(ACCOUNT_KEY)) ?? {};
  return uid && email && role ? { uid, email, role } : null;
}

export function writeAccount(store: KeyValueStore, { uid, email, role }: Account): Promise<void> {
  return store.setItem(ACCOUNT_KEY, JSON.stringify({ uid, email, role }));
}

/** The token is stored with its owner, so one user's writes can never go out under another's. */
export function writeToken(tokens: TokenStore, uid: string, token: string): Promise<void> {
  return tokens.write(JSON.stringify({ uid, token }));
}

export async function readToken(tokens: TokenStore, uid: string): Promise<string | null> {
  const stored = parseLoosely<{ uid: string; token: string }>(await tokens.read());
  return stored?.uid === uid ? (stored.token ?? null) : null;
}

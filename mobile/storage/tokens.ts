import { parseLoosely } from './keyValueStore';

export interface TokenStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Tokens {
  /** The token is stored with its owner, so one user's writes can never go out under another's. */
  uid?: string;
  token?: string;
  /** Of sign-ins that ended here before the server could be told. */
  toRevoke?: string[];
}

export async function readTokens(store: TokenStore): Promise<Tokens> {
  return parseLoosely<Tokens>(await store.read()) ?? {};
}

/** A value that cannot be read is replaced. */
export async function changeTokens(store: TokenStore, change: (before: Tokens) => Tokens): Promise<void> {
  const after = change(await readTokens(store).catch(() => ({})));
  await (after.token || after.toRevoke?.length ? store.write(JSON.stringify(after)) : store.clear());
}

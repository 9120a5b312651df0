import { useEffect, useState } from 'react';

const RETRY_MS = 2000;
const AHEAD_AFTER_MS = 2000;

export interface LazyModule<T> {
  loaded: T | null;
  load(): Promise<T>;
}

/** Large code that the web build downloads only when it is needed. */
export function lazyModule<T>(importer: () => Promise<T>): LazyModule<T> {
  const lazy: LazyModule<T> = { loaded: null, load: async () => (lazy.loaded ??= await importer()) };
  return lazy;
}

/** Loads code once the first screen is up and has synced, so that it is there when wanted. Gives a way to cancel. */
export function loadAhead(load: () => Promise<unknown>): () => void {
  const timer = setTimeout(() => load().catch(() => undefined), AHEAD_AFTER_MS);
  return () => clearTimeout(timer);
}

/**
 * The module, or null until it has loaded. `React.lazy` would hold it back for 300 ms, and would take
 * the app down where a browser lost its signal before it had stored the code.
 */
export function useLazyModule<T>({ loaded, load }: LazyModule<T>): T | null {
  const [module, setModule] = useState(loaded);
  const [tries, setTries] = useState(0);
  useEffect(() => {
    let retry: ReturnType<typeof setTimeout> | undefined;
    load().then(setModule, () => (retry = setTimeout(setTries, RETRY_MS, tries + 1)));
    return () => clearTimeout(retry);
  }, [load, tries]);
  return module;
}

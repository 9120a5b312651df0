import { useEffect, useState } from 'react';

export type Finders = typeof import('./finders');

const RETRY_MS = 2000;
const AHEAD_AFTER_MS = 2000;
let loaded: Finders | null = null;

export async function loadFinders(): Promise<Finders> {
  loaded ??= await import('./finders');
  return loaded;
}

/** Loads the tables once the first screen is up, so that Add food opens whole. */
export function useFindersAhead(): void {
  useEffect(() => {
    const timer = setTimeout(() => loadFinders().catch(() => undefined), AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}

/** The food and activity tables, or null until they have loaded. Recents work without them. */
export function useFinders(): Finders | null {
  const [finders, setFinders] = useState(loaded);
  useEffect(() => {
    let retry: ReturnType<typeof setTimeout> | undefined;
    // A browser that lost its signal before it had stored the app fetches the tables when it can.
    const load = (): void => {
      loadFinders().then(setFinders, () => (retry = setTimeout(load, RETRY_MS)));
    };
    load();
    return () => clearTimeout(retry);
  }, []);
  return finders;
}

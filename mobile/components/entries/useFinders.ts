import { useEffect } from 'react';
import { lazyModule, useLazyModule } from '@/utils/lazyModule';

export type Finders = typeof import('./finders');

const FINDERS = lazyModule(() => import('./finders'));
const AHEAD_AFTER_MS = 2000;

/** Loads the tables once the first screen is up, so that Add food opens whole. */
export function useFindersAhead(): void {
  useEffect(() => {
    const timer = setTimeout(() => FINDERS.load().catch(() => undefined), AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}

/** The food and activity tables, or null until they have loaded. Recents work without them. */
export function useFinders(): Finders | null {
  return useLazyModule(FINDERS);
}

import { useEffect } from 'react';
import { lazyModule, useLazyModule } from '@/utils/lazyModule';

export type SearchTables = typeof import('./searchTables');

const SEARCH_TABLES = lazyModule(() => import('./searchTables'));
const AHEAD_AFTER_MS = 2000;

/** Loads and indexes the tables once the first screen is up, so that Add food opens whole. */
export function useSearchTablesAhead(): void {
  useEffect(() => {
    const prepare = async (): Promise<void> =>
      (await SEARCH_TABLES.load()).warmFoods({ own: [], recent: [] });
    const timer = setTimeout(() => prepare().catch(() => undefined), AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}

/** The food and activity tables, or null until they have loaded. Recents work without them. */
export function useSearchTables(): SearchTables | null {
  return useLazyModule(SEARCH_TABLES);
}

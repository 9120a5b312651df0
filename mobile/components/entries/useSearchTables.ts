import { useEffect } from 'react';
import { lazyModule, loadAhead, useLazyModule } from '@/utils/lazyModule';

export type SearchTables = typeof import('./searchTables');

const SEARCH_TABLES = lazyModule(() => import('./searchTables'));

/** Loads and indexes the tables once the first screen is up, so that Add food opens whole. */
export function useSearchTablesAhead(): void {
  useEffect(() => loadAhead(async () => (await SEARCH_TABLES.load()).warmFoods({ own: [], recent: [] })), []);
}

/** The food tables, or null until they have loaded. Recents work without them. */
export function useSearchTables(): SearchTables | null {
  return useLazyModule(SEARCH_TABLES);
}

import { OperatorError, reasonOf } from '../operatorError';
import type { Settings } from '../settings';
import type { Engine } from './engine';
import { migrate } from './migrate';
import { sqlitePath } from './sqliteFile';
import type { Db } from './tables';

/** Opens the database that the settings name, creating it or bringing its schema up to date. */
export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Engine> {
  let engine: Engine | undefined;
  try {
    engine = databaseUrl
      ? (await import('./postgres')).openPostgres(databaseUrl)
      : (await import('./sqlite')).openSqlite(sqlitePath(dataDir));
    await migrate(engine);
    await engine.adopt();
    return engine;
  } catch (error) {
    await engine?.close();
    if (error instanceof OperatorError) throw error;
    const place = databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${dataDir})`;
    throw new OperatorError(`Cannot open the database ${place}: ${reasonOf(error)}`);
  }
}

export async function withDatabase<T>(settings: Settings, work: (db: Db) => Promise<T>): Promise<T> {
  const engine = await openDatabase(settings);
  try {
    return await work(engine.db);
  } finally {
    await engine.close();
  }
}

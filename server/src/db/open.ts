import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { OperatorError, reasonOf } from '../operatorError';
import type { Settings } from '../settings';
import type { Engine } from './engine';
import { migrate } from './migrate';
import { countAccounts, sqlitePath } from './sqliteFile';
import type { Db } from './tables';

type Place = Pick<Settings, 'databaseUrl' | 'dataDir'>;

export interface OpenDatabase extends Engine {
  /** It was created by this opening. */
  isNew: boolean;
}

export function describePlace({ databaseUrl, dataDir }: Place): string {
  return databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${resolve(dataDir)})`;
}

/** It has never had an account. */
export async function isUnused(db: Db): Promise<boolean> {
  const user = await db.selectFrom('users').select('uid').limit(1).executeTakeFirst();
  return !user && !(await db.selectFrom('deleted_accounts').selectAll().limit(1).executeTakeFirst());
}

/** Setting DATABASE_URL on a SQLite install would otherwise look like the loss of every account. */
async function refuseLeavingAccountsBehind(db: Db, { databaseUrl, dataDir }: Place): Promise<void> {
  const path = sqlitePath(dataDir);
  if (!databaseUrl || !existsSync(path) || !(await isUnused(db)) || countAccounts(path) === 0) return;
  throw new OperatorError(
    `The database at DATABASE_URL is empty, while ${path} holds accounts. Run "driver-health move-database" to take them along, or unset DATABASE_URL.`,
  );
}

/** Opens the database that the settings name, creating it or bringing its schema up to date. */
export async function openDatabase(place: Place, check = refuseLeavingAccountsBehind): Promise<OpenDatabase> {
  let engine: Engine | undefined;
  try {
    engine = place.databaseUrl
      ? (await import('./postgres')).openPostgres(place.databaseUrl)
      : await (await import('./sqlite')).openSqlite(sqlitePath(place.dataDir));
    const isNew = (await migrate(engine)) === 0;
    await engine.adopt();
    await check(engine.db, place);
    return { ...engine, isNew };
  } catch (error) {
    await engine?.close();
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`Cannot open the database ${describePlace(place)}: ${reasonOf(error)}`);
  }
}

export async function withDatabase<T>(
  place: Place,
  work: (db: Db, database: OpenDatabase) => Promise<T>,
  check?: (db: Db) => Promise<void>,
): Promise<T> {
  const database = await openDatabase(place, check);
  try {
    return await work(database.db, database);
  } finally {
    await database.close();
  }
}

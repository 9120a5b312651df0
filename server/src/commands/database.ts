import { describePlace, withDatabase, type OpenDatabase } from '../db/open';
import { existingSqlitePath } from '../db/sqliteFile';
import type { Db } from '../db/tables';
import type { Settings } from '../settings';

type Work<T> = (db: Db, database: OpenDatabase) => Promise<T>;

/** A mistyped DATA_DIR must not pass for success. */
export function sayIfNew({ isNew }: OpenDatabase, settings: Settings): void {
  if (isNew)
    console.log(
      `Created a new, empty database ${describePlace(settings)}. If you have one already, check that setting.`,
    );
}

export function withDatabaseOrNew<T>(settings: Settings, work: Work<T>): Promise<T> {
  return withDatabase(settings, (db, database) => {
    sayIfNew(database, settings);
    return work(db, database);
  });
}

/** For a command that has nothing to do on an empty database, and so leaves no file behind. */
export function withExistingDatabase<T>(settings: Settings, work: Work<T>): Promise<T> {
  if (!settings.databaseUrl) existingSqlitePath(settings.dataDir);
  return withDatabaseOrNew(settings, work);
}

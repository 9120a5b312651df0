import type { Kysely } from 'kysely';
import { OperatorError } from '../operatorError';
import type { Engine } from './engine';
import { firstRelease } from './migrations/001-first-release';
import { closedAccounts } from './migrations/002-closed-accounts';

/** Append only: a migration's place in the list is its version, and a released one is never changed. */
const MIGRATIONS: ((db: Kysely<unknown>) => Promise<void>)[] = [firstRelease, closedAccounts];

export function refuseNewerSchema(version: number): void {
  if (version <= MIGRATIONS.length) return;
  throw new OperatorError(
    `The database is newer than this program (schema ${version}, not ${MIGRATIONS.length}) and was left untouched. Install the newer release.`,
  );
}

/**
 * All or nothing, and one process at a time. Kysely's own migrator is neither on SQLite.
 * Gives the version that it found, which is 0 for a new database.
 */
export function migrate(engine: Engine): Promise<number> {
  return engine.db.transaction().execute(async (transaction) => {
    await engine.lockSchema(transaction);
    await transaction.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('version', 'integer', (column) => column.primaryKey())
      .execute();
    const applied = await transaction.selectFrom('migrations').select('version').execute();
    const current = Math.max(0, ...applied.map(({ version }) => version));
    refuseNewerSchema(current);

    for (let version = current + 1; version <= MIGRATIONS.length; version++) {
      await MIGRATIONS[version - 1]!(transaction as unknown as Kysely<unknown>);
      await transaction.insertInto('migrations').values({ version }).execute();
    }
    return current;
  });
}

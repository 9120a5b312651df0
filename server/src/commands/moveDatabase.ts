import { sql } from 'kysely';
import { isUnused, withDatabase } from '../db/open';
import { countAccounts, existingSqlitePath, refuseWhileInUse } from '../db/sqliteFile';
import type { Db, Tables } from '../db/tables';
import { OperatorError, reasonOf } from '../operatorError';
import type { Settings } from '../settings';

type Table = Exclude<keyof Tables, 'migrations' | 'rebuilds_due'>;

/** Each table after those that it refers to. A record, so that the compiler asks for a new one. */
const TABLES = Object.keys({
  milestones: true,
  join_codes: true,
  users: true,
  sessions: true,
  ended_sessions: true,
  deleted_accounts: true,
  reset_codes: true,
  throttles: true,
  diary: true,
  content: true,
  content_marks: true,
} satisfies Record<Table, true>) as Table[];

/** Well below PostgreSQL's limit on bound values. */
const ROWS_AT_A_TIME = 1000;

async function copyTable(source: Db, target: Db, table: Table): Promise<void> {
  // A server that was started on the empty database has left its starter content there.
  await target.deleteFrom(table).execute();
  for (let after = 0; ;) {
    const { rows } = await sql<Tables[Table] & { rowid: number }>`
      select rowid, * from ${sql.table(table)}
      where rowid > ${after} order by rowid limit ${ROWS_AT_A_TIME}`.execute(source);
    if (rows.length === 0) return;
    await target
      .insertInto(table)
      .values(rows.map(({ rowid: _rowid, ...row }) => row))
      .execute();
    after = rows.at(-1)!.rowid;
  }
}

async function copyTables(source: Db, target: Db): Promise<void> {
  try {
    await target.transaction().execute(async (transaction) => {
      for (const table of TABLES) await copyTable(source, transaction, table);
      // Without figures on the new rows, PostgreSQL would plan the first lists badly.
      await sql`analyze diary`.execute(transaction);
    });
  } catch (error) {
    throw new OperatorError(`Nothing was moved: ${reasonOf(error)}`);
  }
}

async function refuseUsedTarget(target: Db): Promise<void> {
  if (!(await isUnused(target)))
    throw new OperatorError('The database at DATABASE_URL is not empty, so nothing was moved.');
}

export async function runMoveDatabase(settings: Settings): Promise<void> {
  if (!settings.databaseUrl)
    throw new OperatorError('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  const path = existingSqlitePath(settings.dataDir);
  refuseWhileInUse(path);
  await withDatabase({ ...settings, databaseUrl: undefined }, (source) =>
    withDatabase(settings, (target) => copyTables(source, target), refuseUsedTarget),
  );
  console.log(`Copied everything to the database at DATABASE_URL. Accounts in it: ${countAccounts(path)}.`);
  console.log(`${path} still holds every diary. Delete it once all is well.`);
}

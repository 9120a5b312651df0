import { readFileSync } from 'node:fs';
import { HOUR_MS } from '@driver-health/core/time/instants';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { digest } from '../src/accounts/digest';
import { withDatabase } from '../src/db/open';
import { sqlitePath } from '../src/db/sqliteFile';
import { readSettings } from '../src/settings';
import version1 from './fixtures/schema-1.json';
import { runScript, sqliteDatabase } from './support/database';
import { databaseForTest, serverForTest, setClock } from './support/hooks';

const VERSION_1_SQL = readFileSync(new URL('fixtures/schema-1.sql', import.meta.url), 'utf8');
const NEWER_SQL = `${VERSION_1_SQL} insert into migrations values (999);`;

test('a database at schema version 1 opens whole', async () => {
  const database = await databaseForTest();
  await runScript(database, VERSION_1_SQL);
  setClock(version1.writtenAt);
  const server = await serverForTest({}, database);

  const driver = await server.signIn('driver@example.org');
  for (const [path, answer] of Object.entries(version1.answers))
    expect((await driver.get(path)).body).toMatchObject(answer);
  expect((await driver.post('/weights', version1.deletedWeight)).status).toBe(410);
  const withOldToken = await server.nobody.raw('GET', '/profile', undefined, {
    authorization: `Bearer ${version1.token}`,
  });
  expect(withOldToken.body.uid).toBe(driver.uid);
  expect((await (await server.signIn('editor@example.org')).get('/profile')).body.role).toBe('editor');
});

test('a reset code that was issued at schema version 1 still works', async () => {
  const database = await databaseForTest();
  const [, uid] = /VALUES \('(\S+)', 'driver@/.exec(VERSION_1_SQL)!;
  const row = `'${uid}', '${digest(`${uid}ABCD2345`)}', 0, ${Date.now() + HOUR_MS}`;
  await runScript(database, `${VERSION_1_SQL} insert into reset_codes values (${row});`);
  const reset = { email: 'driver@example.org', code: 'ABCD2345', password: 'a new password' };
  const server = await serverForTest({}, database);
  expect((await server.nobody.post('/auth/reset/confirm', reset)).status).toBe(204);
});

test('a database newer than the program is refused', async () => {
  const database = await databaseForTest();
  await runScript(database, NEWER_SQL);
  await expect(serverForTest({}, database)).rejects.toThrow('The database is newer than this program');
});

test('refusing a newer SQLite file changes not a byte of it', async () => {
  const database = await databaseForTest(sqliteDatabase);
  await runScript(database, NEWER_SQL);
  const bytes = () => readFileSync(sqlitePath(database.env.DATA_DIR)).toString('base64');
  const before = bytes();
  await expect(serverForTest({}, database)).rejects.toThrow('left untouched');
  expect(bytes()).toBe(before);
});

test('a migration that fails half-way leaves nothing behind', async () => {
  const database = await databaseForTest();
  await runScript(database, 'create table milestones (other text)');
  await expect(serverForTest({}, database)).rejects.toThrow('already exists');
  await runScript(database, 'drop table milestones');
  expect((await (await serverForTest({}, database)).register()).token).toBeTruthy();
});

test('SQLite syncs every commit to its write-ahead log, on every open', async () => {
  const settings = readSettings((await databaseForTest(sqliteDatabase)).env);
  const modes = () =>
    withDatabase(
      settings,
      async (db) => (await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(db)).rows,
    );
  const walAndFull = [{ journal_mode: 'wal', synchronous: 2 }];
  expect([await modes(), await modes()]).toEqual([walAndFull, walAndFull]);
});

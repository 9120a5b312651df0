import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { sqlitePath } from '../src/db/sqliteFile';
import { commandForFile } from './support/command';
import { sqliteDatabase } from './support/database';
import { databaseForTest, serverForTest, UNLIMITED } from './support/hooks';
import { bodyFor, fillDiary, wholeDiary } from './support/records';

const command = await commandForFile();

async function serverWithDiary() {
  const database = await databaseForTest(sqliteDatabase);
  const server = await serverForTest(UNLIMITED, database);
  const driver = await server.register();
  await fillDiary(driver);
  const file = join((await databaseForTest(sqliteDatabase)).env.DATA_DIR, "monday's backup.sqlite");
  const run = (...args: string[]) => command.run(database.env, ...args);
  const reopenedDiary = async () =>
    wholeDiary(await (await serverForTest({}, database)).signIn(driver.email));
  return { server, driver, file, run, reopenedDiary, dataDir: database.env.DATA_DIR };
}

test('a backup taken during writes restores on a new machine, with all that was saved before it', async () => {
  const { server, driver, file, run, dataDir } = await serverWithDiary();
  const [diary, colleague] = [await wholeDiary(driver), await server.register()];
  let isBackingUp = true;
  const backup = run('backup', file).finally(() => (isBackingUp = false));
  while (isBackingUp) expect((await colleague.post('/food-logs', bodyFor('food-logs'))).status).toBe(201);
  expect(await backup).toMatchObject({ code: 0, stderr: '' });
  for (const path of [file, sqlitePath(dataDir)]) expect(statSync(path).mode & 0o777).toBe(0o600);

  const elsewhere = await databaseForTest(sqliteDatabase);
  expect((await command.run(elsewhere.env, 'restore', file)).code).toBe(0);
  expect(await wholeDiary(await (await serverForTest({}, elsewhere)).signIn(driver.email))).toEqual(diary);
});

test('restore waits for the server to stop, and keeps the database that it replaces', async () => {
  const { server, driver, file, run, reopenedDiary, dataDir } = await serverWithDiary();
  const diary = await wholeDiary(driver);
  await run('backup', file);
  await driver.post('/food-logs', bodyFor('food-logs'));
  expect(await run('restore', file)).toMatchObject({
    code: 1,
    stderr: 'The database is in use. Stop the server first.\n',
  });

  await server.close();
  expect((await run('restore', file)).stdout).toContain('The previous database is kept');
  expect(readdirSync(dataDir)).toEqual(['driver-health.sqlite', expect.stringContaining('before-restore')]);
  expect(await reopenedDiary()).toEqual(diary);
});

test('restore replaces a damaged database', async () => {
  const { server, driver, file, run, reopenedDiary, dataDir } = await serverWithDiary();
  const diary = await wholeDiary(driver);
  await run('backup', file);
  await server.close();
  writeFileSync(sqlitePath(dataDir), 'noise'.repeat(1000));
  expect((await run('serve')).stderr).toMatch(/^Cannot open the database .*not a database\n$/);
  expect((await run('restore', file)).code).toBe(0);
  expect(await reopenedDiary()).toEqual(diary);
});

test('restore refuses a missing, cut-off, empty or newer file, and changes nothing', async () => {
  const { server, driver, file, run, reopenedDiary, dataDir } = await serverWithDiary();
  const diary = await wholeDiary(driver);
  await run('backup', file);
  await server.close();
  writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, 20_000));
  writeFileSync(`${file}.empty`, '');
  new Sqlite(file).exec('insert into migrations values (999)').close();

  for (const suffix of ['.missing', '.cut', '.empty']) {
    expect(await run('restore', file + suffix)).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Cannot restore .*\n$/),
    });
  }
  expect((await run('restore', file)).stderr).toContain('newer than this program');
  expect(readdirSync(dataDir)).toEqual(['driver-health.sqlite']);
  expect(await reopenedDiary()).toEqual(diary);
});

test('backup never overwrites, and says when there is nothing to back up or another tool to use', async () => {
  const { file, run, dataDir } = await serverWithDiary();
  expect((await run('backup', sqlitePath(dataDir))).stderr).toContain('already exists');
  expect((await run('backup', join(file, 'no folder'))).stderr).toMatch(/^Cannot write the backup.*\n$/);
  expect((await command.run({ DATA_DIR: file }, 'backup', file)).stderr).toContain('There is no database');
  expect((await command.run({ DATABASE_URL: 'postgres:///health' }, 'backup', file)).stderr).toContain(
    'pg_dump',
  );
});

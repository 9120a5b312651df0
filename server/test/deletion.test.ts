import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { COLLECTIONS } from '@driver-health/core/collections';
import { HOUR_MS } from '@driver-health/core/time/instants';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { resetCodeFor } from '../src/accounts/administration';
import { digest } from '../src/accounts/digest';
import { countAttempt } from '../src/accounts/throttles';
import { updateUser } from '../src/accounts/users';
import { sqlitePath } from '../src/db/sqliteFile';
import { hasDiary } from '../src/diary/queries';
import { inParallel, PASSWORD, type Account } from './support/client';
import { sqliteDatabase } from './support/database';
import { databaseForTest, serverForFile, serverForTest, setClock, UNLIMITED } from './support/hooks';
import { bodyFor, fillDiary, PROFILE, wholeDiary } from './support/records';
import { seedMeals } from './support/seed';
import type { TestServer } from './support/testServer';

const TABLES_WITHOUT_PERSONAL_DATA = ['content', 'migrations', 'milestones', 'join_codes', 'rebuilds_due'];
/** They hold hashes of random ids and tokens, and only after the deletion. */
const TABLES_OF_ENDINGS = ['deleted_accounts', 'ended_sessions'];
const server = await serverForFile();

async function busyDriver(on: TestServer) {
  const driver = await on.register();
  await driver.put('/profile', PROFILE);
  await fillDiary(driver);
  await driver.delete(`/weights/${bodyFor('weights').id}`);
  const [tip] = (await driver.get('/content?type=tip')).body;
  await driver.put('/content-progress', { contentId: tip.id, readAt: '2025-03-16T12:00:00+01:00' });
  await resetCodeFor(on.db, driver.email);
  await countAttempt(on.db, { action: 'resetMail', subject: driver.email });
  return driver;
}

const tracesOf = ({ uid, email }: Account) => [uid, email, digest(email)];

async function tablesThatMention(driver: Account) {
  const mentions: Record<string, boolean> = {};
  for (const { name } of await server.db.introspection.getTables()) {
    if (TABLES_WITHOUT_PERSONAL_DATA.includes(name)) continue;
    const text = JSON.stringify((await sql`select * from ${sql.table(name)}`.execute(server.db)).rows);
    mentions[name] = tracesOf(driver).some((trace) => text.includes(trace));
  }
  return mentions;
}

test('deleting an account empties every table of it, and leaves a colleague whole', async () => {
  const [driver, colleague] = [await busyDriver(server), await busyDriver(server)];
  // A new table fails here until `busyDriver` fills it, or it is declared free of personal data.
  const before = await tablesThatMention(driver);
  expect(Object.keys(before).filter((name) => !before[name])).toEqual(TABLES_OF_ENDINGS);
  expect(before).toHaveProperty('diary');

  expect((await driver.delete('/account', { password: PASSWORD })).status).toBe(204);
  expect(Object.entries(await tablesThatMention(driver)).filter(([, mentioned]) => mentioned)).toEqual([]);
  expect(await tablesThatMention(colleague)).toEqual(before);
  expect((await driver.get('/profile')).body.error.code).toBe('account_deleted');
  await expect(server.signIn(driver.email)).rejects.toThrow('401');
  expect(await wholeDiary(await server.register(driver.email))).toEqual(COLLECTIONS.map(() => []));
});

test('a wrong password deletes nothing', async () => {
  const driver = await busyDriver(server);
  const diary = await wholeDiary(driver);
  expect(await driver.delete('/account', { password: 'wrong' })).toMatchObject({
    status: 403,
    body: { error: { field: 'password' } },
  });
  expect(await wholeDiary(driver)).toEqual(diary);
});

test('writes that race the deletion are saved or get 401, and none is left behind', async () => {
  const driver = await server.register();
  const writing = inParallel(4, async (lane) => {
    const collection = lane % 2 ? 'food-logs' : 'weights';
    let status = 201;
    while (status === 201) {
      ({ status } = await driver.post(`/${collection}`, bodyFor(collection, { replace: true })));
    }
    return status;
  });
  expect((await driver.delete('/account', { password: PASSWORD })).status).toBe(204);
  expect(await writing).toEqual([401, 401, 401, 401]);
  expect((await tablesThatMention(driver)).diary).toBe(false);
});

test('a deletion that a crash cut short is finished at the next start', async () => {
  const { uid } = await server.register();
  await seedMeals(server.db, uid, 600);
  await updateUser(server.db, uid, { closed: 1 });
  await (await serverForTest({}, server.database)).close();
  for (const table of ['users', 'diary'] as const)
    expect(await server.db.selectFrom(table).select('uid').where('uid', '=', uid).execute()).toEqual([]);
});

test('a colleague is served while a long diary is being erased', async () => {
  const [driver, colleague] = [await server.register(), await server.register()];
  await seedMeals(server.db, driver.uid, 10_000);
  const deletion = driver.delete('/account', { password: PASSWORD });
  await vi.waitUntil(async () => (await driver.get('/profile')).status === 401, {
    interval: 1,
    timeout: 20_000,
  });
  expect((await colleague.post('/food-logs', bodyFor('food-logs'))).status).toBe(201);
  // PostgreSQL erases beside other writers, in one statement that may well be over first.
  if (server.app.database.hasOneWriter) expect(await hasDiary(server.db, driver.uid)).toBe(true);
  expect((await deletion).status).toBe(204);
  expect(await hasDiary(server.db, driver.uid)).toBe(false);
});

async function interleavedSqliteDiaries() {
  const database = await databaseForTest(sqliteDatabase);
  const own = await serverForTest(UNLIMITED, database);
  const [driver, colleague] = [await busyDriver(own), await busyDriver(own)];
  // Enough rows to split pages, which is what leaves old copies behind.
  for (let meal = 0; meal < 300; meal++) {
    await driver.post('/food-logs', bodyFor('food-logs', { foodName: 'Secret snack' }));
    await colleague.post('/food-logs', bodyFor('food-logs'));
  }
  const { DATA_DIR } = database.env;
  const tracesOnDisk = () => {
    const files = readdirSync(DATA_DIR).map((name) => readFileSync(join(DATA_DIR, name)));
    return [...tracesOf(driver), 'Secret snack'].filter((trace) =>
      files.some((bytes) => bytes.includes(trace)),
    );
  };
  return { own, driver, tracesOnDisk, path: sqlitePath(DATA_DIR) };
}

test("no readable trace stays in SQLite's files, the write-ahead log included", async () => {
  const { driver, tracesOnDisk } = await interleavedSqliteDiaries();
  expect(tracesOnDisk()).toHaveLength(4);
  await driver.delete('/account', { password: PASSWORD });
  expect(tracesOnDisk()).toEqual([]);
});

test('a large SQLite file is rebuilt in a quiet minute, or else after a day or at shutdown', async () => {
  const moments = [
    (own: TestServer) => own.app.database.scrubWhenQuiet(),
    (own: TestServer) => own.close(),
    async (own: TestServer) => {
      await seedMeals(own.db, (await own.register()).uid, 100);
      setClock(Date.now() + 24 * HOUR_MS);
      await own.app.database.scrubWhenQuiet();
    },
  ];
  for (const moment of moments) {
    const { own, driver, tracesOnDisk } = await interleavedSqliteDiaries();
    await seedMeals(own.db, (await own.register()).uid, 5000);
    await driver.delete('/account', { password: PASSWORD });
    await own.app.database.scrubWhenQuiet();
    expect(tracesOnDisk()).not.toEqual([]);
    await moment(own);
    expect(tracesOnDisk()).toEqual([]);
  }
});

test('a deletion does not wait for a backup, and its traces go once that is over', async () => {
  const { own, driver, tracesOnDisk, path } = await interleavedSqliteDiaries();
  const backup = new Sqlite(path).exec('begin; select count(*) from users');
  expect((await driver.delete('/account', { password: PASSWORD })).status).toBe(204);
  expect(tracesOnDisk()).not.toEqual([]);
  backup.close();
  await own.app.database.scrubWhenQuiet();
  await own.app.database.scrubWhenQuiet();
  expect(tracesOnDisk()).toEqual([]);
});

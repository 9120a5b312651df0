import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { COLLECTIONS } from '@driver-health/core/collections';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { resetCodeFor } from '../src/accounts/administration';
import { digest } from '../src/accounts/digest';
import { countAttempt } from '../src/accounts/throttles';
import { sqlitePath } from '../src/db/sqliteFile';
import { createScrubber } from '../src/db/sqliteScrubber';
import { inParallel, PASSWORD, type Account } from './support/client';
import { sqliteDatabase } from './support/database';
import { databaseForTest, serverForFile, serverForTest, UNLIMITED } from './support/hooks';
import { bodyFor, fillDiary, PROFILE, wholeDiary } from './support/records';
import type { TestServer } from './support/testServer';

const TABLES_WITHOUT_PERSONAL_DATA = ['content', 'migrations', 'milestones'];
const server = await serverForFile();

async function busyDriver(on: TestServer) {
  const driver = await on.register();
  await driver.put('/profile', PROFILE);
  await fillDiary(driver);
  await driver.delete(`/weights/${bodyFor('weights').id}`);
  const [tip] = (await driver.get('/content?type=tip')).body;
  await driver.put('/content-progress', { contentId: tip.id, readAt: '2025-03-16T12:00:00+01:00' });
  await resetCodeFor(on.db, driver.email);
  await countAttempt(on.db, driver.email, 'reset');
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
  expect(Object.keys(before).filter((name) => !before[name])).toEqual([]);
  expect(before).toHaveProperty('diary');

  expect((await driver.delete('/account', { password: PASSWORD })).status).toBe(204);
  expect(Object.entries(await tablesThatMention(driver)).filter(([, mentioned]) => mentioned)).toEqual([]);
  expect(await tablesThatMention(colleague)).toEqual(before);
  expect((await driver.get('/profile')).status).toBe(401);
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

test('a large SQLite file is rebuilt later, at shutdown at the latest', async () => {
  const { own, driver, tracesOnDisk, path } = await interleavedSqliteDiaries();
  const connection = new Sqlite(path);
  onTestFinished(() => void connection.close());
  const scrubber = createScrubber(own.db, connection, 0);
  connection.prepare('delete from users where uid = ?').run(driver.uid);
  connection.exec('delete from throttles');

  await scrubber.scrub();
  expect(tracesOnDisk()).not.toEqual([]);
  await scrubber.finish();
  expect(tracesOnDisk()).toEqual([]);
});

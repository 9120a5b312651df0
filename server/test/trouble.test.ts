import { readFileSync } from 'node:fs';
import { HOUR_MS, MINUTE_MS } from '@driver-health/core/time/instants';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { sqlitePath } from '../src/db/sqliteFile';
import { tally } from './support/client';
import { sqliteDatabase } from './support/database';
import { databaseForTest, serverForTest, setClock } from './support/hooks';
import { bodyFor } from './support/records';
import type { TestServer } from './support/testServer';

const untilHealthIs = (server: TestServer, status: number) =>
  vi.waitUntil(async () => (await server.nobody.get('/health')).status === status, 20_000);

/** Makes every write fail, and gives the way back. */
async function refuseWrites({ db, database }: TestServer) {
  const run = (text: string) => sql.raw(text).execute(db);
  if (!database.env.DATABASE_URL) {
    await run('pragma query_only = on');
    return () => run('pragma query_only = off');
  }
  await run(`create function refuse() returns trigger language plpgsql as 'begin raise disk_full; end'`);
  for (const { name } of await db.introspection.getTables())
    await run(`create trigger refuse before insert or update on ${name} execute function refuse()`);
  return () => run('drop function refuse cascade');
}

test('while nothing can be written, reads work with a token that is due to be extended, and /health tells', async () => {
  const server = await serverForTest();
  const driver = await server.register();
  const mend = await refuseWrites(server);
  setClock(Date.now() + 25 * HOUR_MS);
  expect((await driver.get('/food-logs')).status).toBe(200);
  await untilHealthIs(server, 503);
  expect((await server.nobody.get('/health')).body).toEqual({ status: 'cannot_write' });

  await mend();
  setClock(Date.now() + MINUTE_MS);
  await untilHealthIs(server, 200);
});

test('/health tells of a nearly full disk, on which only larger writes fail', async () => {
  const server = await serverForTest({}, await databaseForTest(sqliteDatabase));
  const driver = await server.register();
  await sql`pragma max_page_count = 1`.execute(server.db);
  let status = 201;
  while (status === 201) ({ status } = await driver.post('/food-logs', bodyFor('food-logs')));
  expect([status, (await server.nobody.get('/health')).status]).toEqual([500, 503]);
});

test('while another process locks the SQLite file, reads are served, and writes follow once it lets go', async () => {
  const database = await databaseForTest(sqliteDatabase);
  const server = await serverForTest({}, database);
  const [driver, colleague] = [await server.register(), await server.register()];
  setClock(Date.now() + 25 * HOUR_MS);
  const outsider = new Sqlite(sqlitePath(database.env.DATA_DIR)).exec('begin immediate');
  // A food log is one statement, and a weight is a transaction.
  const writes = [
    driver.post('/food-logs', bodyFor('food-logs')),
    driver.post('/weights', bodyFor('weights')),
  ];
  for (const path of ['/profile', '/weights', '/health'])
    expect((await colleague.get(path)).status).toBe(200);
  outsider.close();
  expect(tally(await Promise.all(writes))).toEqual({ 201: 2 });
});

test("the manual's nginx block keeps neither log, as both would hold food searches", () => {
  const guide = readFileSync(new URL('../../docs/getting-started.md', import.meta.url), 'utf8');
  expect(guide).toMatch(/```nginx[^`]*access_log off;[^`]*error_log \/dev\/null/);
});

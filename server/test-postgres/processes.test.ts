import { Socket } from 'node:net';
import { STARTER_CONTENT } from '@driver-health/core/content/starter';
import { expect, test, vi } from 'vitest';
import { enter, inParallel, newEmail, PASSWORD, tally } from '../test/support/client';
import { commandForFile, lastLine } from '../test/support/command';
import { postgresDatabase, runSql } from '../test/support/database';
import { openEvents } from '../test/support/events';
import { databaseForTest, serverForTest } from '../test/support/hooks';
import { bodyFor } from '../test/support/records';

const PATIENCE_MS = 20_000;
const command = await commandForFile();

/** Two server processes, started at the same moment on one empty database. */
async function twoServers() {
  const { env } = await databaseForTest(postgresDatabase);
  const [one, two] = await Promise.all([command.serve(env), command.serve(env)]);
  const email = newEmail();
  const code = lastLine((await command.run(env, 'add-editor', email)).stdout);
  await one.as().post('/auth/reset/confirm', { email, code, password: PASSWORD });
  return {
    one,
    two,
    either: (index: number) => (index % 2 ? one : two),
    editor: await enter(one.transport, 'login', email),
    driver: await enter(one.transport, 'register'),
    query: (text: string) => runSql(env.DATABASE_URL!, text),
  };
}

test('migrations and starter content run once', async () => {
  const { editor, query } = await twoServers();
  expect(await query('select version from migrations')).toEqual([{ version: 1 }, { version: 2 }]);
  expect((await editor.get('/content')).body).toHaveLength(STARTER_CONTENT.length);
});

test('throttles and diary rules hold across processes', async () => {
  const { either, driver } = await twoServers();
  const guesses = await inParallel(24, (index) =>
    either(index).as().post('/auth/login', { email: driver.email, password: 'wrong' }),
  );
  expect(tally(guesses)).toEqual({ 401: 10, 429: 14 });
  for (const collection of ['weights', 'time-blocks'] as const) {
    const writes = await inParallel(12, (index) =>
      either(index).as(driver.token).post(`/${collection}`, bodyFor(collection)),
    );
    expect(tally(writes)).toEqual({ 201: 1, 409: 11 });
  }
});

test('a newsletter and a sign-out on one process reach a stream on the other', async () => {
  const { two, editor, driver } = await twoServers();
  const stream = await openEvents(two.origin, driver.token);
  const { id, title } = (await editor.post('/content', bodyFor('content'))).body;
  await driver.post('/auth/logout');
  await vi.waitUntil(() => stream.hasEnded, PATIENCE_MS);
  expect(stream.newsletters()).toEqual([{ id, title }]);
  expect((await two.as(driver.token).get('/profile')).status).toBe(401);
});

test('after the database drops every connection, streams are sent to reconnect and events flow again', async () => {
  const { two, editor, driver, query } = await twoServers();
  const before = await openEvents(two.origin, driver.token);
  await query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  await vi.waitUntil(() => before.hasEnded, PATIENCE_MS);

  const after = await openEvents(two.origin, driver.token);
  const { id } = (await editor.post('/content', bodyFor('content'))).body;
  await vi.waitUntil(() => after.newsletters().length > 0, PATIENCE_MS);
  expect(after.newsletters()).toMatchObject([{ id }]);
  expect(await two.stop()).toMatchObject({ code: 0, stderr: '' });
});

test('connections keep themselves alive well before a firewall drops them', async () => {
  const keepAlive = vi.spyOn(Socket.prototype, 'setKeepAlive');
  await serverForTest({}, await databaseForTest(postgresDatabase));
  // One of the pool, and the one that listens.
  expect(keepAlive.mock.calls.length).toBeGreaterThanOrEqual(2);
  for (const call of keepAlive.mock.calls) expect(call).toEqual([true, 30_000]);
  keepAlive.mockRestore();
});

test('a database that does not exist gets one clear line', async () => {
  const { env } = await databaseForTest(postgresDatabase);
  const url = new URL(env.DATABASE_URL!);
  url.pathname += '_missing';
  expect(await command.run({ DATABASE_URL: url.href }, 'serve')).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot open the database at DATABASE_URL: .*does not exist\n$/),
  });
});

import { expect, test } from 'vitest';
import { currentJoinCode } from '../src/accounts/joinCode';
import { PASSWORD } from '../test/support/client';
import { commandForFile } from '../test/support/command';
import { postgresDatabase } from '../test/support/database';
import { databaseForTest, serverForTest } from '../test/support/hooks';
import { bodyFor, fillDiary, PROFILE, wholeDiary } from '../test/support/records';
import { seedMeals } from '../test/support/seed';
import type { TestServer } from '../test/support/testServer';

const command = await commandForFile();
const refusal = (text: string) => ({ code: 1, stderr: expect.stringContaining(text) });

test('an empty PostgreSQL beside SQLite accounts is refused, until move-database has copied everything', async () => {
  const postgres = await databaseForTest(postgresDatabase);
  const run = (...args: string[]) => command.run(postgres.env, ...args);
  const sqlite = await serverForTest({ DATABASE_URL: '' }, postgres);
  const [driver, leaver, editor] = [await sqlite.register(), await sqlite.register(), await sqlite.editor()];
  await driver.put('/profile', PROFILE);
  await fillDiary(driver);
  await seedMeals(sqlite.db, driver.uid, 2500);
  const { id: contentId } = (await editor.post('/content', bodyFor('content'))).body;
  await driver.put('/content-progress', { contentId, readAt: '2025-03-16T12:00:00+01:00' });
  await leaver.delete('/account', { password: PASSWORD });

  const everything = (server: TestServer) =>
    Promise.all([
      wholeDiary(server.as(driver.token)),
      ...['/profile', '/content', '/content-progress'].map(
        async (path) => (await server.as(driver.token).get(path)).body,
      ),
      server
        .as(leaver.token)
        .get('/profile')
        .then(({ body }) => body),
      currentJoinCode(server.db),
    ]);
  const before = await everything(sqlite);

  expect(await run('serve')).toMatchObject(refusal('move-database'));
  expect(await run('add-editor', 'editor@example.org')).toMatchObject(refusal('move-database'));
  expect(await run('move-database')).toMatchObject(refusal('Stop the server first'));
  await sqlite.close();
  expect(await run('move-database')).toMatchObject({ code: 0, stderr: '' });

  const moved = await serverForTest({}, postgres);
  expect(await everything(moved)).toEqual(before);
  expect((await moved.signIn(editor.email)).uid).toBe(editor.uid);
  expect(await run('move-database')).toMatchObject(refusal('is not empty'));
});

test('move-database names the database that it lacks', async () => {
  const { env } = await databaseForTest(postgresDatabase);
  expect(await command.run(env, 'move-database')).toMatchObject(refusal('There is no database in DATA_DIR'));
  expect(await command.run({ DATA_DIR: env.DATA_DIR }, 'move-database')).toMatchObject(
    refusal('Set DATABASE_URL'),
  );
});

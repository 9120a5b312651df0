import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { removeEditor, resetCodeFor } from '../src/accounts/administration';
import { currentJoinCode, renewJoinCode } from '../src/accounts/joinCode';
import { sqlitePath } from '../src/db/sqliteFile';
import version1 from './fixtures/schema-1.json';
import { newEmail, PASSWORD, type Account } from './support/client';
import { commandForFile } from './support/command';
import { runScript, sqliteDatabase } from './support/database';
import { databaseForTest, serverForTest, setClock } from './support/hooks';
import { bodyFor, fillDiary, PROFILE, wholeDiary } from './support/records';
import type { TestServer } from './support/testServer';

const command = await commandForFile();

async function install(script?: string) {
  const database = await databaseForTest(sqliteDatabase);
  if (script) await runScript(database, script);
  const file = join(database.env.DATA_DIR, 'backup');
  const start = () => serverForTest({}, database);
  return {
    path: sqlitePath(database.env.DATA_DIR),
    start,
    backUp: () => command.run(database.env, 'backup', file),
    async restore(running?: TestServer) {
      await running?.close();
      const { stdout, stderr } = await command.run(database.env, 'restore', file);
      expect(stderr).toBe('');
      const restored = await start();
      const standingOf = async ({ token }: Pick<Account, 'token'>) => {
        const { body } = await restored.as(token).get('/profile');
        return body.role ?? body.error.code;
      };
      return { restored, stdout, standingOf };
    },
  };
}

test('an account deleted since the backup stays deleted, without a trace, also if its address is in use again', async () => {
  const { start, backUp, restore, path } = await install();
  const server = await start();
  const leaver = await server.register();
  await leaver.post('/food-logs', bodyFor('food-logs', { foodName: 'Secret snack' }));
  await backUp();
  await leaver.delete('/account', { password: PASSWORD });
  const successor = await server.register(leaver.email);

  // The second restore reads the database that the first one made.
  const { restored, stdout, standingOf } = await restore((await restore(server)).restored);
  expect(stdout).toContain('Accounts that stay deleted: 1.');
  expect(await standingOf(leaver)).toBe('account_deleted');
  expect((await restored.signIn(leaver.email)).uid).toBe(successor.uid);
  for (const trace of [leaver.uid, 'Secret snack']) expect(readFileSync(path).includes(trace)).toBe(false);
});

test('no sign-in, password, code or role that was taken away comes back', async () => {
  const { start, backUp, restore } = await install();
  const server = await start();
  const [phone, editor] = [await server.register(), await server.editor()];
  const { email } = phone;
  const [stolen, code] = [await server.signIn(email), await resetCodeFor(server.db, email)];
  await currentJoinCode(server.db);
  await backUp();
  await phone.put('/account', { password: PASSWORD, newPassword: 'a new password' });
  await removeEditor(server.db, editor.email);
  await renewJoinCode(server.db);
  const joinCode = await currentJoinCode(server.db);

  const { restored, standingOf } = await restore(server);
  expect(await Promise.all([phone, stolen, editor].map(standingOf))).toEqual([
    'driver',
    'signed_out',
    'driver',
  ]);
  expect(
    (await restored.nobody.post('/auth/reset/confirm', { email, code, password: PASSWORD })).status,
  ).toBe(400);
  await expect(restored.signIn(email)).rejects.toThrow('401');
  expect((await restored.signIn(email, 'a new password')).uid).toBe(phone.uid);
  expect(await currentJoinCode(restored.db)).toBe(joinCode);
});

test('a driver who joined since stays signed in, to give the diary back, and swapped addresses hold', async () => {
  const { start, backUp, restore } = await install();
  const server = await start();
  const [one, other] = [await server.register(), await server.register()];
  await backUp();
  const newcomer = await server.register();
  await newcomer.put('/profile', PROFILE);
  const { body: weighing } = await newcomer.post('/weights', bodyFor('weights'));
  await one.put('/account', { password: PASSWORD, email: newEmail() });
  await other.put('/account', { password: PASSWORD, email: one.email });
  await one.put('/account', { password: PASSWORD, email: other.email });

  const { restored } = await restore(server);
  expect((await restored.as(newcomer.token).get('/profile')).body).toMatchObject({
    ...PROFILE,
    uid: newcomer.uid,
  });
  expect((await restored.as(newcomer.token).post('/weights', weighing)).status).toBe(201);
  expect((await restored.signIn(other.email)).uid).toBe(one.uid);
});

test.each([
  ['missing', rmSync],
  ['damaged', (path: string) => writeFileSync(path, 'noise'.repeat(1000))],
])(
  'over a %s database, every phone signs in again and none is told to erase its copy',
  async (_state, spoil) => {
    const { start, backUp, restore, path } = await install();
    const server = await start();
    const driver = await server.register();
    await backUp();
    await server.close();
    spoil(path);

    const { restored, stdout, standingOf } = await restore();
    expect(stdout).toContain('they must sign in again');
    expect(await standingOf(driver)).toBe('not_signed_in');
    expect((await restored.signIn(driver.email)).uid).toBe(driver.uid);
  },
);

test('over a database that was started empty by mistake, the diaries and the printed join code come back', async () => {
  const { start, backUp, restore, path } = await install();
  const server = await start();
  const [driver, joinCode] = [await server.register(), await currentJoinCode(server.db)];
  await fillDiary(driver);
  const diary = await wholeDiary(driver);
  await backUp();
  await server.close();
  rmSync(path);
  const empty = await start();
  const again = await empty.register(driver.email);
  await currentJoinCode(empty.db);

  const { restored, standingOf } = await restore(empty);
  expect(await standingOf(again)).toBe('not_signed_in');
  expect(await wholeDiary(await restored.signIn(driver.email))).toEqual(diary);
  expect(await currentJoinCode(restored.db)).toBe(joinCode);
});

test('the right backup over an older one, restored by mistake, takes no old role from it', async () => {
  const { start, backUp, restore, path } = await install();
  const server = await start();
  const { email } = await server.editor();
  await server.close();
  const older = readFileSync(path);
  const later = await start();
  await removeEditor(later.db, email);
  await backUp();
  await later.close();
  writeFileSync(path, older);

  const { restored, standingOf } = await restore();
  expect(await standingOf(await restored.signIn(email))).toBe('driver');
});

test('a backup at schema version 1 restores over a database of that version, sign-ins included', async () => {
  const { backUp, restore } = await install(
    readFileSync(new URL('fixtures/schema-1.sql', import.meta.url), 'utf8'),
  );
  await backUp();
  setClock(version1.writtenAt);
  const { restored } = await restore();
  for (const [path, answer] of Object.entries(version1.answers))
    expect((await restored.as(version1.token).get(path)).body).toMatchObject(answer);
});

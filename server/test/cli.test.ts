import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { enter, inParallel, PASSWORD } from './support/client';
import { commandForFile, lastLine } from './support/command';
import { sqliteDatabase } from './support/database';
import { openEvents } from './support/events';
import { databaseForTest, serverForTest } from './support/hooks';
import { bodyFor, fillDiary } from './support/records';

const COMMANDS = [
  'serve',
  'join-code',
  'add-editor',
  'remove-editor',
  'reset-code',
  'delete-account',
  'backup',
  'restore',
  'move-database',
];
const command = await commandForFile();
const oneLine = (start: string) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^${start}.*\n$`)),
});

test('--help lists every command and the settings, and each command has its own', async () => {
  const { code, stdout } = await command.run({}, '--help');
  expect(code).toBe(0);
  for (const word of [...COMMANDS, 'DATABASE_URL']) expect(stdout).toContain(word);
  for (const name of COMMANDS)
    expect((await command.run({}, name, '--help')).stdout).toContain(`Usage: driver-health ${name}`);
});

describe('serve', () => {
  test.each([
    [{ PORT: 'eighty' }, 'PORT must be a whole number'],
    [{ REQUESTS_PER_MINUTE: '0' }, 'REQUESTS_PER_MINUTE must be a whole number'],
    [{ DATABASE_URL: 'mysql://user:hunter2@db/health' }, 'DATABASE_URL must look like'],
    [{ SMTP_URL: 'mail.example.org' }, 'SMTP_URL must look like'],
    [{ SMTP_URL: 'smtp://user:hunter2@127.0.0.1' }, 'MAIL_FROM must be set'],
    [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list'],
    [{ DATA_DIR: join(import.meta.filename, 'data') }, 'Cannot open the database in DATA_DIR'],
    [{ WEB_DIR: import.meta.dirname }, 'WEB_DIR .* holds no index.html'],
  ])('%j gets one clear line', async (setting, message) => {
    const ending = await command.run({ ...(await databaseForTest(sqliteDatabase)).env, ...setting }, 'serve');
    expect(ending).toEqual(oneLine(message));
    expect(ending.stderr).not.toContain('hunter2');
  });

  test('a taken port gets one clear line', async () => {
    const { env } = await databaseForTest();
    const PORT = new URL((await command.serve(env)).origin).port;
    expect(await command.run({ ...env, PORT }, 'serve')).toEqual(oneLine(`Port ${PORT} is already in use`));
  });

  test('shutdown ends event streams, finishes a request in flight and keeps its write', async () => {
    const { env } = await databaseForTest();
    const server = await command.serve(env);
    const { token } = await enter(server.transport, 'register');
    const stream = await openEvents(server.origin, token);
    // "100 Continue" shows that the server has begun the request, whose body is still to come.
    const slow = request(`${server.origin}/weights`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(slow, 'continue');

    const ending = server.stop('SIGTERM');
    await vi.waitUntil(() => stream.hasEnded, 20_000);
    const [response] = await once(slow.end(JSON.stringify(bodyFor('weights'))), 'response');
    expect(response.resume().statusCode).toBe(201);
    expect(await ending).toMatchObject({ code: 0, stderr: '' });
    expect((await (await command.serve(env)).as(token).get('/weights')).body).toHaveLength(1);
  });
});

describe('account commands, beside a running server', () => {
  async function running() {
    const server = await serverForTest();
    const setPassword = (email: string, printed: string) =>
      server.nobody.post('/auth/reset/confirm', { email, code: lastLine(printed), password: PASSWORD });
    return { server, setPassword, run: (...args: string[]) => command.run(server.database.env, ...args) };
  }

  test('add-editor creates an account that only its code opens, and remove-editor demotes it', async () => {
    const { server, run, setPassword } = await running();
    const email = 'health.team@example.org';
    const { stdout } = await run('add-editor', ' Health.Team@Example.org');
    await expect(server.signIn(email)).rejects.toThrow('401');
    expect((await setPassword(email, stdout)).status).toBe(204);
    const editor = await server.signIn(email);
    expect((await editor.get('/profile')).body.role).toBe('editor');

    expect((await run('remove-editor', email)).code).toBe(0);
    expect((await editor.get('/profile')).body.role).toBe('driver');
    expect(await run('remove-editor', email)).toEqual(oneLine(`${email} is not an editor`));
  });

  test('add-editor takes over an account only while it has no diary, and leaves an editor alone', async () => {
    const { server, run, setPassword } = await running();
    const driver = await server.register();
    const { body: weighing } = await driver.post('/weights', bodyFor('weights'));
    expect(await run('add-editor', driver.email)).toEqual(oneLine(`${driver.email} keeps a diary`));
    await driver.delete(`/weights/${weighing.id}`);
    expect((await setPassword(driver.email, (await run('add-editor', driver.email)).stdout)).status).toBe(
      204,
    );
    const editor = await server.signIn(driver.email);
    expect((await run('add-editor', driver.email)).stdout).toContain('is an editor already');
    expect((await editor.get('/profile')).body.role).toBe('editor');
  });

  test("delete-account removes a leaver, and tells the leaver's phone so", async () => {
    const { server, run } = await running();
    const leaver = await server.register();
    await fillDiary(leaver);
    expect(await run('delete-account', leaver.email.toUpperCase())).toMatchObject({ code: 0, stderr: '' });
    expect((await leaver.get('/content')).body.error.code).toBe('account_deleted');
    expect(await server.db.selectFrom('diary').select('id').execute()).toEqual([]);
    expect(await run('delete-account', leaver.email)).toEqual(oneLine('There is no account'));
  });

  test('reset-code prints the code alone on its last line', async () => {
    const { server, run, setPassword } = await running();
    const { email } = await server.register(undefined, 'a forgotten password');
    expect((await setPassword(email, (await run('reset-code', email)).stdout)).status).toBe(204);
    expect(await run('reset-code', 'nobody@example.org')).toEqual(
      oneLine('There is no account for nobody@example.org'),
    );
    expect(await run('add-editor', 'not an address')).toEqual(oneLine('Enter an e-mail address'));
  });
});

test('whichever command creates the database says so', async () => {
  const printedBy = async (env: Record<string, string>, args: string[]) =>
    (await (args[0] === 'serve' ? (await command.serve(env)).stop() : command.run(env, ...args))).stdout;
  for (const args of [['add-editor', 'editor@example.org'], ['join-code'], ['serve']]) {
    const { env } = await databaseForTest();
    expect(await printedBy(env, args)).toContain('Created a new, empty database');
    expect(await printedBy(env, args)).not.toContain('Created');
  }
});

test.each(['reset-code', 'remove-editor', 'delete-account'])(
  '%s refuses a mistyped DATA_DIR',
  async (name) => {
    const { env } = await databaseForTest(sqliteDatabase);
    expect(await command.run(env, name, 'driver@example.org')).toEqual(
      oneLine('There is no database in DATA_DIR'),
    );
    expect(readdirSync(env.DATA_DIR)).toEqual([]);
  },
);

test('processes that start together on an empty database all succeed', async () => {
  const { env } = await databaseForTest();
  const endings = await inParallel(6, (index) =>
    command.run(env, 'add-editor', `editor${index}@example.org`),
  );
  expect(endings.map(({ code, stderr }) => [code, stderr])).toEqual(endings.map(() => [0, '']));
});

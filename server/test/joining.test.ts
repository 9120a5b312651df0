import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { renderSVG } from 'uqr';
import { expect, test } from 'vitest';
import { currentJoinCode } from '../src/accounts/joinCode';
import { inParallel, newEmail, PASSWORD, tally, type Client } from './support/client';
import { commandForFile, lastLine } from './support/command';
import { serverForFile, serverForTest } from './support/hooks';

const REFUSED = { status: 403, body: { error: { code: 'join_code', field: 'joinCode' } } };
const [server, command] = [await serverForFile(), await commandForFile()];
const joinCodeCommand = (...options: string[]) => command.run(server.database.env, 'join-code', ...options);
const register = (client: Client, fields: object = {}, headers = {}) =>
  client.raw(
    'POST',
    '/auth/register',
    JSON.stringify({ email: newEmail(), password: PASSWORD, ...fields }),
    headers,
  );

test('a new server is closed to other machines, and does not tell them who has an account', async () => {
  const own = await serverForTest();
  const { email } = await own.register();
  for (const joinCode of [undefined, null, '', ' - ', 'AAAAAAAAAAAA'])
    expect(await register(own.from('192.0.2.1'), { email, joinCode })).toMatchObject(REFUSED);
});

test('the printed code works however it is typed, until it is replaced', async () => {
  const phone = server.from('192.0.2.2');
  const code = lastLine((await joinCodeCommand()).stdout);
  expect(lastLine((await joinCodeCommand()).stdout)).toBe(code);
  const typed = ` ${code.slice(0, 4)}-${code.slice(4, 8)} – ${code.slice(8)} `.toLowerCase();
  expect((await register(phone, { joinCode: typed })).status).toBe(201);

  const renewed = lastLine((await joinCodeCommand('--new')).stdout);
  expect(await register(phone, { joinCode: code })).toMatchObject(REFUSED);
  expect((await register(phone, { joinCode: renewed })).status).toBe(201);
});

test.each(['127.0.0.1', '::1', '::ffff:127.0.0.1'])('%s needs no code', async (address) => {
  expect((await register(server.from(address))).status).toBe(201);
});

test.each(['x-forwarded-for', 'x-forwarded-proto', 'forwarded', 'x-real-ip', 'via'])(
  'a request that a local proxy passes on with %s needs the code',
  async (header) =>
    expect(await register(server.nobody, {}, { [header]: '127.0.0.1' })).toMatchObject(REFUSED),
);

test('with TRUST_PROXY set, every request needs the code', async () => {
  expect(await register((await serverForTest({ TRUST_PROXY: 'loopback' })).nobody)).toMatchObject(REFUSED);
});

test('a sender gets ten guesses, while a depot registers together from one address', async () => {
  const guesses = await inParallel(15, () => register(server.from('192.0.2.3'), { joinCode: 'WRONG' }));
  expect(tally(guesses)).toEqual({ 403: 10, 429: 5 });
  const joinCode = await currentJoinCode(server.db);
  expect(tally(await inParallel(15, () => register(server.from('192.0.2.4'), { joinCode })))).toEqual({
    201: 15,
  });
});

test('the printable page carries the link, as text and as a QR code, and how to install the app', async () => {
  const file = join(server.database.env.DATA_DIR, 'join.html');
  const { stdout } = await joinCodeCommand('--url', 'Health.Example.org/', '--page', file);
  const link = `https://health.example.org/sign-in?join=${lastLine(stdout)}`;
  expect(stdout).toContain(link);
  for (const part of [link, renderSVG(link, { ecc: 'M', border: 4 }), 'Add to Home Screen'])
    expect(readFileSync(file, 'utf8')).toContain(part);
});

test.each([
  [['--page', 'join.html'], '--page needs --url'],
  [['--url', 'https://example.org/health'], '--url must look like'],
  [['--url', 'https://<b>'], '--url must look like'],
  [['--url', 'example.org', '--page', join(import.meta.filename, 'join.html')], 'Cannot write the page'],
])('join-code --new %j is refused, and the code stays', async (options, message) => {
  const code = await currentJoinCode(server.db);
  expect(await joinCodeCommand('--new', ...options)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
  expect(await currentJoinCode(server.db)).toBe(code);
});

import { HOUR_MS, MINUTE_MS } from '@driver-health/core/time/instants';
import { describe, expect, test } from 'vitest';
import { deleteExpired } from '../src/db/housekeeping';
import { inParallel, newEmail, PASSWORD, tally } from './support/client';
import { serverForFile, setClock } from './support/hooks';

const DAY_MS = 24 * HOUR_MS;
const server = await serverForFile();
const register = (email: string, password = PASSWORD) =>
  server.nobody.post('/auth/register', { email, password });
const login = (email: string, password = PASSWORD) => server.nobody.post('/auth/login', { email, password });

async function failSignIns(email: string, times: number) {
  for (let attempt = 0; attempt < times; attempt++) expect((await login(email, 'wrong')).status).toBe(401);
}

describe('registering and signing in', () => {
  test('an address is trimmed and case-blind', async () => {
    const created = await register('  Early.Shift@Example.org ');
    expect(created).toMatchObject({
      status: 201,
      body: { profile: { email: 'early.shift@example.org', role: 'driver' } },
    });
    expect(await login('EARLY.SHIFT@example.org ')).toMatchObject({
      status: 200,
      body: { profile: created.body.profile },
    });
    expect(await register('early.shift@EXAMPLE.org')).toMatchObject({
      status: 409,
      body: { error: { code: 'email_taken', field: 'email' } },
    });
  });

  test.each([
    ['no address', PASSWORD, 'email'],
    ['a@example.org\r\nBcc: b@example.org', PASSWORD, 'email'],
    ['a@example.org', 'seven77', 'password'],
    ['a@example.org', 'x'.repeat(201), 'password'],
  ])('%j is refused at the field', async (email, password, field) => {
    expect(await register(email, password)).toMatchObject({ status: 400, body: { error: { field } } });
  });

  test('nobody registers as an editor', async () => {
    const { body } = await server.nobody.post('/auth/register', {
      email: newEmail(),
      password: PASSWORD,
      role: 'editor',
    });
    expect(body.profile.role).toBe('driver');
  });

  test('parallel registrations make one account', async () => {
    const email = newEmail();
    expect(tally(await inParallel(6, () => register(email)))).toEqual({ 201: 1, 409: 5 });
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { email } = await server.register();
    const [wrong, unknown] = [await login(email, 'short'), await login(newEmail())];
    expect(wrong.status).toBe(401);
    expect([unknown.status, unknown.body]).toEqual([401, wrong.body]);
  });

  test('a password works however the keyboard composes its letters', async () => {
    const { email } = await server.register(newEmail(), 'Straßenbahnführer'.normalize('NFC'));
    expect((await login(email, 'Straßenbahnführer'.normalize('NFD'))).status).toBe(200);
  });

  test('only hashes of the password and the token are stored', async () => {
    const { uid, token } = await server.register();
    const rows = await server.db
      .selectFrom('users')
      .innerJoin('sessions', 'sessions.uid', 'users.uid')
      .selectAll()
      .where('users.uid', '=', uid)
      .execute();
    expect(rows[0]!.password_hash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(rows)).not.toContain(token);
    expect(JSON.stringify(rows)).not.toContain(PASSWORD);
  });
});

describe('tokens', () => {
  test('signing out ends that sign-in and no other', async () => {
    const phone = await server.register();
    const tablet = await server.signIn(phone.email);
    expect((await phone.raw('POST', '/auth/logout', '')).status).toBe(204);
    expect(await phone.get('/profile')).toMatchObject({
      status: 401,
      body: { error: { code: 'not_signed_in' } },
    });
    expect((await tablet.get('/profile')).status).toBe(200);
  });

  test('a token lives 90 days from its last use', async () => {
    const driver = await server.register();
    const start = Date.now();
    for (const [day, status] of [
      [89, 200],
      [178, 200],
      [269, 401],
    ] as const) {
      setClock(start + day * DAY_MS);
      expect((await driver.get('/profile')).status).toBe(status);
    }
  });

  test('housekeeping removes expired sessions only', async () => {
    await server.register();
    setClock(Date.now() + 400 * DAY_MS);
    const { uid } = await server.register();
    await deleteExpired(server.db);
    expect(await server.db.selectFrom('sessions').select('uid').execute()).toEqual([{ uid }]);
  });
});

describe('wrong passwords', () => {
  test('ten in a row pause that account for 15 minutes, and no other', async () => {
    const [{ email }, colleague] = [await server.register(), await server.register()];
    const start = Date.now();
    setClock(start);
    await failSignIns(email, 10);
    expect(await login(email)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '900' },
      body: { error: { message: 'Too many wrong passwords. Try again in 15 minutes.' } },
    });
    expect((await login(colleague.email)).status).toBe(200);

    setClock(start + 14 * MINUTE_MS);
    expect((await login(email)).status).toBe(429);
    setClock(start + 15 * MINUTE_MS);
    expect((await login(email)).status).toBe(200);
  });

  test('a right one starts the count afresh', async () => {
    const { email } = await server.register();
    await failSignIns(email, 9);
    expect((await login(email)).status).toBe(200);
    await failSignIns(email, 10);
  });

  test('parallel attempts get ten guesses, also at an unknown address, which can still register', async () => {
    const email = newEmail();
    expect(tally(await inParallel(25, () => login(email, 'wrong')))).toEqual({ 401: 10, 429: 15 });
    await server.register(email);
    expect((await login(email)).status).toBe(200);
  });

  test('parallel right ones all get in', async () => {
    const { email } = await server.register();
    expect(tally(await inParallel(15, () => login(email)))).toEqual({ 200: 15 });
  });

  test('a borrowed phone cannot guess the password through account deletion', async () => {
    const driver = await server.register();
    expect(tally(await inParallel(12, () => driver.delete('/account', { password: 'wrong' })))).toEqual({
      403: 10,
      429: 2,
    });
    expect((await driver.get('/profile')).status).toBe(200);
  });
});

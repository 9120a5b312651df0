import { HOUR_MS, MINUTE_MS } from '@driver-health/core/time/instants';
import { describe, expect, test } from 'vitest';
import { resetCodeFor } from '../src/accounts/administration';
import { seedAccount } from '../src/demo/seed';
import { deleteExpired } from '../src/housekeeping';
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
    ['someone@gmailcom', PASSWORD, 'email'],
    ['someone@gmail.c', PASSWORD, 'email'],
    ['a@example.org', 'seven77', 'password'],
    ['a@example.org', 'x'.repeat(201), 'password'],
  ])('%j is refused at the field', async (email, password, field) => {
    expect(await register(email, password)).toMatchObject({ status: 400, body: { error: { field } } });
  });

  test('an account whose address has no dot still signs in, and can correct it', async () => {
    await seedAccount(server.db, { email: 'early@gmailcom', password: PASSWORD }, 'driver');
    const driver = await server.signIn('early@gmailcom');
    expect((await driver.put('/account', { password: PASSWORD, email: 'early@example.org' })).status).toBe(
      200,
    );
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
      body: { error: { code: 'signed_out' } },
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

  test('a token that the server has never heard of is not called revoked', async () => {
    for (const client of [server.nobody, server.as('unknown')])
      expect((await client.get('/profile')).body.error.code).toBe('not_signed_in');
  });

  test('housekeeping removes expired sessions only, and remembers that they ran out', async () => {
    const lapsed = await server.register();
    setClock(Date.now() + 400 * DAY_MS);
    const { uid } = await server.register();
    expect((await lapsed.get('/profile')).body.error.code).toBe('signed_out');
    await deleteExpired(server.db);
    expect((await lapsed.get('/profile')).body.error.code).toBe('signed_out');
    expect(await server.db.selectFrom('sessions').select('uid').execute()).toEqual([{ uid }]);
  });
});

describe('changing the account', () => {
  test('a new password ends the other sign-ins and any reset code', async () => {
    const phone = await server.register();
    const { email } = phone;
    const [tablet, code] = [await server.signIn(email), await resetCodeFor(server.db, email)];
    expect((await phone.put('/account', { password: PASSWORD, newPassword: 'a new password' })).status).toBe(
      200,
    );
    expect((await phone.get('/profile')).status).toBe(200);
    expect((await tablet.get('/profile')).body.error.code).toBe('signed_out');
    expect([(await login(email)).status, (await login(email, 'a new password')).status]).toEqual([401, 200]);
    expect(
      (await server.nobody.post('/auth/reset/confirm', { email, code, password: PASSWORD })).status,
    ).toBe(400);
  });

  test('a new address frees the old one, and keeps the password and the sign-ins', async () => {
    const [phone, email] = [await server.register(), newEmail()];
    const tablet = await server.signIn(phone.email);
    const changed = await phone.put('/account', { password: PASSWORD, email: ` ${email.toUpperCase()} ` });
    expect(changed.body).toMatchObject({ uid: phone.uid, email });
    expect((await tablet.get('/profile')).body.email).toBe(email);
    expect((await server.signIn(email)).uid).toBe(phone.uid);
    expect((await register(phone.email)).status).toBe(201);
  });

  test('a refusal names the field, and changes nothing', async () => {
    const [driver, colleague] = [await server.register(), await server.register()];
    for (const [change, status, field] of [
      [{ password: 'wrong', email: newEmail() }, 403, 'password'],
      [{ email: colleague.email, newPassword: 'a new password' }, 409, 'email'],
      [{ email: 'someone@gmailcom' }, 400, 'email'],
      [{ newPassword: 'short' }, 400, 'newPassword'],
      [{}, 400, 'newPassword'],
    ] as const) {
      expect(await driver.put('/account', { password: PASSWORD, ...change })).toMatchObject({
        status,
        body: { error: { field } },
      });
    }
    expect((await login(driver.email)).status).toBe(200);
  });
});

describe('wrong passwords', () => {
  test('ten in a row pause that sender at that account for 15 minutes', async () => {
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

  test("someone else's slow that sender, and the owner still signs in from anywhere", async () => {
    const { email } = await server.register();
    const guesses = await inParallel(120, (index) =>
      server.from(`2001:db8::${index + 1}`).post('/auth/login', { email, password: 'wrong' }),
    );
    expect(tally(guesses)).toEqual({ 401: 10, 429: 110 });
    expect((await server.from('192.0.2.1').post('/auth/login', { email, password: PASSWORD })).status).toBe(
      200,
    );
  });

  test('many senders get a hundred guesses together, and the owner still gets in from the usual address', async () => {
    const { email } = await server.register();
    const guess = (index: number) =>
      server.from(`192.0.2.${index}`).post('/auth/login', { email, password: 'wrong' });
    expect(tally(await inParallel(110, guess))).toEqual({ 401: 100, 429: 10 });
    expect((await login(email)).status).toBe(200);
    expect((await guess(200)).status).toBe(429);
  });

  test('a colleague on the same network cannot stop the owner from deleting the account', async () => {
    const driver = await server.register();
    await failSignIns(driver.email, 10);
    expect((await driver.delete('/account', { password: PASSWORD })).status).toBe(204);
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

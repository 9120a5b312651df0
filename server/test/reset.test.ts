import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { MINUTE_MS } from '@driver-health/core/time/instants';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test, vi } from 'vitest';
import { addEditor, resetCodeFor } from '../src/accounts/administration';
import { inParallel, newEmail, tally } from './support/client';
import { serverForFile, serverForTest, setClock } from './support/hooks';

const NEW_PASSWORD = 'a new password';
const FULL_MAILBOX = 'full-mailbox@example.org';
const inbox: { to: string[]; source: string }[] = [];

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, done) =>
    username === 'depot' && password === 'p@ss' ? done(null, { user: username }) : done(new Error('Who?')),
  onRcptTo: ({ address }, _session, done) =>
    done(address === FULL_MAILBOX ? new Error(`${address} is full`) : undefined),
  async onData(stream, { envelope }, done) {
    inbox.push({ to: envelope.rcptTo.map(({ address }) => address), source: await readText(stream) });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise<void>((resolve) => smtp.close(resolve)));

const MAIL = {
  SMTP_URL: `smtp://depot:p%40ss@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
  MAIL_FROM: 'Health team <health@example.org>',
};
const server = await serverForFile({ ...MAIL, LOG_LEVEL: 'info' });
const ask = (email: string) => server.nobody.post('/auth/reset', { email });
const confirm = (email: string, code: string, password = NEW_PASSWORD) =>
  server.nobody.post('/auth/reset/confirm', { email, code, password });
const mailsTo = (email: string) => inbox.filter(({ to }) => to.includes(email));

async function mailedCode(email: string) {
  const earlier = mailsTo(email).length;
  await ask(email);
  const { source } = await vi.waitUntil(() => mailsTo(email)[earlier], 20_000);
  return /^[A-Z2-9]{8}$/m.exec(source)![0];
}

test('a mailed code sets the password once, and ends every sign-in', async () => {
  const driver = await server.register();
  const answer = await ask(driver.email.toUpperCase());
  expect([answer.status, answer.body]).toEqual([202, { delivery: 'email' }]);

  await vi.waitUntil(() => mailsTo(driver.email).length > 0, 20_000);
  const { to, source } = mailsTo(driver.email)[0]!;
  const code = /^[A-Z2-9]{8}$/m.exec(source)![0];
  expect(to).toEqual([driver.email]);
  expect(source).toContain('From: Health team <health@example.org>');
  expect(JSON.stringify(await server.db.selectFrom('reset_codes').selectAll().execute())).not.toContain(code);

  const asTyped = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
  expect((await confirm(driver.email, asTyped)).status).toBe(204);
  expect((await driver.get('/profile')).status).toBe(401);
  await expect(server.signIn(driver.email)).rejects.toThrow('401');
  expect((await server.signIn(driver.email, NEW_PASSWORD)).uid).toBe(driver.uid);
  expect((await confirm(driver.email, code, 'yet another one')).status).toBe(400);
  expect(server.log.join('')).not.toContain(code);
});

test('known and unknown addresses get the same answers, and five mails an hour at most', async () => {
  const own = await serverForTest(MAIL);
  const [known, unknown] = [(await own.register()).email, newEmail()];
  for (const email of [known, unknown]) {
    expect(tally(await inParallel(8, () => own.nobody.post('/auth/reset', { email })))).toEqual({
      202: 5,
      429: 3,
    });
  }
  // Closing waits for mail that is under way.
  await own.app.close();
  expect([mailsTo(known).length, mailsTo(unknown).length]).toEqual([5, 0]);
});

test('a refused mail is logged without the address', async () => {
  await server.register(FULL_MAILBOX);
  expect((await ask(FULL_MAILBOX)).status).toBe(202);
  await vi.waitUntil(() => server.log.join('').includes('reset mail could not be sent'), 20_000);
  expect(server.log.join('')).not.toContain(FULL_MAILBOX);
});

test("without SMTP the answer names the administrator, and the administrator's code stays valid", async () => {
  const own = await serverForTest();
  const { email } = await own.register();
  const code = await resetCodeFor(own.db, email);
  for (const address of [email, newEmail()]) {
    const { status, body } = await own.nobody.post('/auth/reset', { email: address });
    expect([status, body]).toEqual([202, { delivery: 'administrator' }]);
  }
  expect((await own.nobody.post('/auth/reset/confirm', { email, code, password: NEW_PASSWORD })).status).toBe(
    204,
  );
});

test('when the mail server refuses, the answer names the administrator', async () => {
  const own = await serverForTest({ ...MAIL, SMTP_URL: MAIL.SMTP_URL.replace('depot', 'stranger') });
  for (const email of [(await own.register()).email, newEmail()])
    expect((await own.nobody.post('/auth/reset', { email })).body).toEqual({ delivery: 'administrator' });
  expect(own.log.join('')).toContain('check SMTP_URL');
});

test('asking for a code cancels none that is in hand, printed or mailed', async () => {
  for (const codeFor of [mailedCode, (email: string) => resetCodeFor(server.db, email)]) {
    const { email } = await server.register();
    const inHand = await codeFor(email);
    const later = await mailedCode(email);
    expect([(await confirm(email, inHand)).status, (await confirm(email, later)).status]).toEqual([204, 400]);
  }
});

test("whoever registered a new editor's address keeps no way in, not even by mail", async () => {
  const stranger = await server.register();
  const { email } = stranger;
  const strangersCode = await mailedCode(email);
  const printed = await addEditor(server.db, email);
  expect((await stranger.get('/profile')).status).toBe(401);
  await expect(server.signIn(email)).rejects.toThrow('401');
  expect((await confirm(email, strangersCode)).status).toBe(400);

  // Closing waits for mail that is under way.
  const beside = await serverForTest(MAIL, server.database);
  await beside.nobody.post('/auth/reset', { email });
  await beside.app.close();
  expect(mailsTo(email)).toHaveLength(1);

  expect((await confirm(email, printed!)).status).toBe(204);
  expect((await (await server.signIn(email, NEW_PASSWORD)).get('/profile')).body.role).toBe('editor');
});

test.each([
  ['one sender', () => '192.0.2.1', { 400: 5, 429: 105 }],
  ['many senders', (index: number) => `192.0.2.${index}`, { 400: 100, 429: 10 }],
])("wrong codes from %s are bounded, and leave the owner's code alive", async (_who, addressOf, statuses) => {
  const { email } = await server.register();
  const code = await resetCodeFor(server.db, email);
  const guess = { email, code: 'AAAAAAAA', password: NEW_PASSWORD };
  const guesses = await inParallel(110, (index) =>
    server.from(addressOf(index)).post('/auth/reset/confirm', guess),
  );
  expect(tally(guesses)).toEqual(statuses);
  expect((await confirm(email, code)).status).toBe(204);
});

test.each([
  [4, 204],
  [5, 429],
])(
  'after %i wrong tries of its own in parallel, a sender with the right code gets %i',
  async (tries, status) => {
    const { email } = await server.register();
    const code = await resetCodeFor(server.db, email);
    expect(tally(await inParallel(tries, () => confirm(email, 'AAAAAAAA')))).toEqual({ 400: tries });
    expect((await confirm(email, code)).status).toBe(status);
  },
);

test('a code used in parallel works once', async () => {
  const { email } = await server.register();
  const code = await resetCodeFor(server.db, email);
  expect(tally(await inParallel(4, () => confirm(email, code)))).toEqual({ 204: 1, 400: 3 });
});

test("an expired, replaced or colleague's code is refused like one for an unknown address", async () => {
  const [{ email }, colleague] = [await server.register(), await server.register()];
  const replaced = await resetCodeFor(server.db, email);
  const code = await resetCodeFor(server.db, email);
  const answers = [
    await confirm(email, replaced),
    await confirm(colleague.email, code),
    await confirm(newEmail(), code),
  ];
  setClock(Date.now() + 60 * MINUTE_MS);
  for (const answer of [...answers, await confirm(email, code)]) {
    expect(answer).toMatchObject({ status: 400, body: { error: { code: 'wrong_code', field: 'code' } } });
  }
});

test('a short new password does not use the code up, and a reset lifts the sign-in pause', async () => {
  const { email } = await server.register();
  await inParallel(11, () => server.nobody.post('/auth/login', { email, password: 'wrong' }));
  const code = await resetCodeFor(server.db, email);
  expect((await confirm(email, code, 'short')).body.error.field).toBe('password');
  expect((await confirm(email, code)).status).toBe(204);
  expect((await server.signIn(email, NEW_PASSWORD)).email).toBe(email);
});

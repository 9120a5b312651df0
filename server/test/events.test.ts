import { MINUTE_MS } from '@driver-health/core/time/instants';
import { expect, onTestFinished, test, vi } from 'vitest';
import { resetCodeFor } from '../src/accounts/administration';
import { inParallel, PASSWORD, type Account } from './support/client';
import { openEvents } from './support/events';
import { serverForFile, serverForTest } from './support/hooks';
import { bodyFor } from './support/records';

const PATIENCE_MS = 20_000;
const server = await serverForFile();
const origin = await server.listen();
const editor = await server.editor();

test('publishing a newsletter sends one event; drafts, tips, edits and republishing send none', async () => {
  const stream = await openEvents(origin, (await server.register()).token);
  expect(stream.response.headers).toMatchObject({
    'content-type': 'text/event-stream; charset=utf-8',
    'cache-control': 'no-store',
  });

  const issue = bodyFor('content', { title: 'Line one\n\nevent: other' });
  const save = (status: string) => editor.put(`/content/${issue.id}`, { ...issue, status });
  await editor.post('/content', { ...issue, status: 'draft' });
  await editor.post('/content', bodyFor('content', { type: 'tip' }));
  await inParallel(4, () => save('published'));
  await save('draft');
  await save('published');
  const { body: last } = await editor.post('/content', bodyFor('content'));

  await vi.waitUntil(() => stream.text.includes(last.id), PATIENCE_MS);
  expect(stream.newsletters()).toEqual([
    { id: issue.id, title: 'Line one\n\nevent: other' },
    { id: last.id, title: last.title },
  ]);
});

test('a stream gives the tags as it opens and whenever they change, which a draft does only for editors', async () => {
  const driver = await server.register();
  const [phone, desk] = [await openEvents(origin, driver.token), await openEvents(origin, editor.token)];
  const tagsOn = ({ text }) =>
    [...text.matchAll(/^event: content\ndata: (.*)\n\n/gm)].map(([, data]) => JSON.parse(data));
  await vi.waitUntil(() => tagsOn(phone).length + tagsOn(desk).length === 2, PATIENCE_MS);
  const without = (await driver.get('/content/tags')).body;

  const offer = bodyFor('content', { type: 'welfare', status: 'draft' });
  await editor.post('/content', offer);
  await editor.put(`/content/${offer.id}`, { ...offer, status: 'published' });
  const withOffer = (await driver.get('/content/tags')).body;
  await editor.put(`/content/${offer.id}`, offer);
  await editor.delete(`/content/${offer.id}`);

  await vi.waitUntil(() => tagsOn(desk).length === 5 && tagsOn(phone).length >= 3, PATIENCE_MS);
  expect(tagsOn(phone)).toEqual([without, withOffer, without]);
});

const ENDINGS = {
  'signing out': (driver: Account) => driver.post('/auth/logout'),
  'deleting the account': (driver: Account) => driver.delete('/account', { password: PASSWORD }),
  'a password reset': async ({ email }: Account) =>
    server.nobody.post('/auth/reset/confirm', {
      email,
      code: await resetCodeFor(server.db, email),
      password: PASSWORD,
    }),
};

test.each([
  ['signing out', false],
  ['deleting the account', true],
  ['a password reset', true],
] as const)("%s ends the stream (on the driver's other device too: %s)", async (ending, endsOtherDevice) => {
  const driver = await server.register();
  const accounts = [driver, await server.signIn(driver.email), editor];
  const streams = await Promise.all(accounts.map(({ token }) => openEvents(origin, token)));
  await ENDINGS[ending](driver);
  await editor.post('/content', bodyFor('content'));

  await vi.waitUntil(
    () => streams.every((stream) => stream.hasEnded || stream.newsletters().length > 0),
    PATIENCE_MS,
  );
  expect(streams.map((stream) => stream.newsletters().length === 0)).toEqual([true, endsOtherDevice, false]);
});

test('a quiet stream gets heartbeats, and ends cleanly within a quarter of an hour', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const own = await serverForTest();
  const stream = await openEvents(await own.listen(), (await own.register()).token);

  vi.advanceTimersByTime(MINUTE_MS);
  await vi.waitUntil(() => stream.text.includes(':\n\n:\n\n'), PATIENCE_MS);
  expect(stream.hasEnded).toBe(false);
  vi.advanceTimersByTime(15 * MINUTE_MS);
  await vi.waitUntil(() => stream.hasEnded, PATIENCE_MS);
});

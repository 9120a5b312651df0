import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { contentList, contentMarks } from '@/sync/views/contentViews';
import { driverWithPhone, heard } from './support/onFake';

const issue = (title: string, body = 'News.') => ({
  type: 'newsletter',
  title,
  body,
  category: '',
  status: 'published',
});
const titles = (phone) => contentList(phone.state, 'newsletter').items.map(({ title }) => title);
const READ_AT = '2025-03-12T12:00:00+01:00';

test('a published issue is fetched before the app hears of it, and can then be read offline', async () => {
  const { api, phone } = await driverWithPhone();
  const listedWhenHeard = [];
  phone.diary.stream.published.subscribe(() => listedWhenHeard.push(titles(phone)));
  api.saveContent(issue('March'));
  await phone.pass();
  expect(listedWhenHeard).toEqual([['March']]);

  api.fail();
  await phone.start();
  await phone.pass();
  expect(titles(phone)).toEqual(['March']);
});

test('a broken stream reopens by itself, and fetches what it missed', async () => {
  const { api, phone } = await driverWithPhone();
  const notices = heard(phone.diary.stream.published);
  api.fail('GET /events', 3);
  api.breakStreams();
  api.saveContent(issue('Missed'));
  await phone.pass(15_000);
  expect(api.openStreams).toBe(0);
  await phone.pass(15_000);
  expect([api.openStreams, titles(phone), notices]).toEqual([1, ['Missed'], []]);
});

test('a 401 on the stream signs out only if the API agrees', async () => {
  const { api, driver, phone } = await driverWithPhone();
  api.breakStreams(401);
  await phone.pass(5000);
  expect(phone.status).toBe('signedIn');
  api.endSignIns(driver);
  api.breakStreams(401);
  await phone.pass();
  expect(phone.status).toBe('signedOut');
});

test('marks made offline merge, are sent later, and are dropped for a deleted item', async () => {
  const { api, driver, phone } = await driverWithPhone();
  const contentId = api.saveContent(issue('March')).id;
  api.fail();
  await phone.actions.mark({ contentId: randomUUID(), readAt: READ_AT });
  await phone.actions.mark({ contentId, readAt: READ_AT });
  await phone.actions.mark({ contentId, completedAt: READ_AT, readAt: undefined });
  const merged = { contentId, readAt: READ_AT, completedAt: READ_AT };
  expect(contentMarks(phone.state)).toContainEqual(merged);

  api.heal();
  await phone.actions.refresh();
  expect([contentMarks(phone.state), [...driver.marks.values()], phone.state.outbox]).toEqual([
    [merged],
    [merged],
    [],
  ]);
});

import { hasText } from '@driver-health/core/content/copies';
import { expect, test } from 'vitest';
import { contentList, hasUnreadIssue } from '@/sync/views/contentViews';
import { FakeApi } from '../support/fakeApi';
import { calls, signedInPhone } from './support/onFake';

const publish = (api, type, title, body = 'Some text.') =>
  api.saveContent({ type, title, body, status: 'published' });
const listed = (phone, type = 'newsletter') => contentList(phone.state, type).items;

function companyWithArchive() {
  const api = new FakeApi();
  for (let number = 1; number <= 150; number++) publish(api, 'newsletter', `No. ${number}`, '€'.repeat(6000));
  publish(api, 'tip', 'Water');
  return api;
}

async function phoneWithArchive() {
  const api = companyWithArchive();
  const phone = await signedInPhone(api, api.addDriver());
  api.requests.length = 0;
  return { api, phone, asked: () => calls(api, 'GET /content/') };
}

test('with nothing changed, a return to the foreground or a start asks only for the tags', async () => {
  const { phone, asked } = await phoneWithArchive();
  phone.session.wake();
  await phone.pass();
  await phone.start();
  await phone.pass();
  expect(asked().map(({ path }) => path)).toEqual(['/content/tags', '/content/tags']);
});

test('a new issue downloads that issue', async () => {
  const { api, phone, asked } = await phoneWithArchive();
  const since = listed(phone)[0].updatedAt;
  const issue = publish(api, 'newsletter', 'No. 151');
  await phone.pass();
  expect(asked().map(({ query }) => query)).toEqual([{ type: 'newsletter', since }, { ids: issue.id }]);
  expect(listed(phone)[0]).toEqual(issue);
});

test('an open app loses a withdrawn or deleted item at once', async () => {
  const { api, phone } = await phoneWithArchive();
  const [gym, advice] = [publish(api, 'welfare', 'Gym'), publish(api, 'welfare', 'Advice')];
  await phone.pass();
  api.saveContent({ ...gym, status: 'draft' });
  await phone.pass();
  expect(listed(phone, 'welfare')).toEqual([advice]);
  api.deleteContent(advice.id);
  await phone.pass();
  expect(listed(phone, 'welfare')).toEqual([]);
});

test('an item that a restore set back is set back on the phone', async () => {
  const { api, phone } = await phoneWithArchive();
  const [backedUp] = listed(phone, 'tip');
  api.saveContent({ ...backedUp, body: 'Later.' });
  await phone.pass();
  api.content.set(backedUp.id, backedUp);
  await phone.actions.refresh();
  expect(listed(phone, 'tip')).toEqual([backedUp]);
});

test('a new phone has its tips while the archive is still on its way', async () => {
  const api = companyWithArchive();
  api.disturb('GET /content/outline', Infinity, (answer) =>
    answer().body.length > 1 ? new Promise(() => {}) : answer(),
  );
  const phone = await signedInPhone(api, api.addDriver());
  expect(listed(phone, 'tip')).toMatchObject([{ body: 'Some text.' }]);
  expect(contentList(phone.state, 'newsletter').status).toBe('loading');
});

test('a list that fails spoils no other, and comes by itself later', async () => {
  const api = companyWithArchive();
  api.disturb('GET /content/texts', Infinity, (answer) =>
    answer().body[0].type === 'tip' ? { status: 500 } : answer(),
  );
  const phone = await signedInPhone(api, api.addDriver());
  expect([contentList(phone.state, 'tip').status, listed(phone).length]).toEqual(['absent', 150]);
  api.heal();
  await phone.pass(60_000);
  expect(listed(phone, 'tip')).toHaveLength(1);
});

test('a server without the tags is called too old', async () => {
  const { api, phone } = await phoneWithArchive();
  api.refuse('GET /content/tags', { status: 404, code: 'not_found' });
  await phone.diary.content.refresh();
  expect([phone.state.mismatch, listed(phone).length]).toEqual([
    expect.stringContaining('older than this app'),
    150,
  ]);
});

test('an item beyond this app’s limits, or with fields that it does not know or get, is still listed', async () => {
  const { api, phone } = await phoneWithArchive();
  const tip = publish(api, 'tip', 'Long');
  api.content.set(tip.id, { ...tip, title: 'x'.repeat(500), category: undefined, author: 'Team' });
  await phone.pass();
  expect(listed(phone, 'tip')[1]).toEqual({ ...tip, title: 'x'.repeat(500) });
});

test('offline, every issue is listed and the latest have their text; an older text is fetched when wanted', async () => {
  const { api, phone } = await phoneWithArchive();
  const oldest = listed(phone).at(-1);
  await phone.diary.content.fetchText('newsletter', oldest.id);
  expect(listed(phone).at(-1).body).toHaveLength(6000);

  api.fail();
  await phone.start();
  await phone.pass();
  expect(listed(phone).map(hasText)).toEqual([...Array(34).fill(true), ...Array(116).fill(false)]);
});

test('the latest issue counts as unread until it is read', async () => {
  const { api, phone } = await phoneWithArchive();
  expect(hasUnreadIssue(phone.state)).toBe(true);
  await phone.actions.mark({ contentId: listed(phone)[0].id, readAt: '2025-03-12T12:00:00+01:00' });
  expect(hasUnreadIssue(phone.state)).toBe(false);
  publish(api, 'newsletter', 'No. 151');
  await phone.pass();
  expect(hasUnreadIssue(phone.state)).toBe(true);
});

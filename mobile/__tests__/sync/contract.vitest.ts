import { randomUUID } from 'node:crypto';
import { listSum } from '@driver-health/core/listTag';
import { profileSum } from '@driver-health/core/sync/protocol';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApi } from '@/sync/api/api';
import { editedRecord } from '@/sync/newWrites';
import { resetCodeFor } from '../../../server/src/accounts/administration';
import { newEmail, PASSWORD } from '../../../server/test/support/client';
import { FakeApi } from '../support/fakeApi';
import { activity, block, meal, ownFood, weighing } from './support/entries';
import {
  postgresDatabase,
  sqliteDatabase,
  startTestServer,
  transportTo,
  UNLIMITED,
} from './support/realServer';

async function fake() {
  const api = new FakeApi();
  return {
    transport: api.transport,
    addEditor: async (email) => api.addAccount(email, PASSWORD, 'editor'),
    resetCode: async (email) => api.issueResetCode(email),
    close: async () => undefined,
  };
}

async function real(database) {
  const server = await startTestServer(UNLIMITED, database);
  return {
    transport: transportTo(server),
    addEditor: server.editor,
    resetCode: (email) => resetCodeFor(server.db, email),
    close: () => server.close().then(database.drop),
  };
}

const BACKENDS = {
  'the fake': fake,
  SQLite: () => real(sqliteDatabase()),
  ...(process.env.TEST_DATABASE_URL && { PostgreSQL: async () => real(await postgresDatabase()) }),
};

const version = (record) => ({ ...record, editedAt: '2025-03-12T12:00:00.000Z' });
const write = async (api, one) => (await api.write([one])).results[0];
const save = (api, collection, record, consents = {}) =>
  write(api, { kind: 'save', collection, record, ...consents });
const remove = (api, collection, id, seen?) => write(api, { kind: 'remove', collection, id, seen });
const refusedWith = (call, status, code, more = {}) =>
  expect(call).rejects.toMatchObject({ status, detail: { code, ...more } });

// Everything here goes through the app's own client, so each answer's shape is checked too.
describe.each(Object.keys(BACKENDS))('on %s', (name) => {
  let backend;
  beforeAll(async () => void (backend = await BACKENDS[name]()));
  afterAll(() => backend.close());

  const nobody = () => createApi(backend.transport);
  async function enter(how = 'register', email = newEmail()) {
    const { token, profile } = await nobody()[how]({ email, password: PASSWORD });
    return { api: createApi(backend.transport, token), email, token, profile };
  }

  test.for([
    ['weights', weighing(80, '2025-03-11'), weighing(81, '2025-03-12')],
    ['food-logs', meal('Soup'), meal('Tea')],
    ['foods', ownFood(), ownFood()],
  ])(
    'a check names the list of %s only if it differs from the one held',
    async ([collection, first, second]) => {
      const { api } = await enter();
      const differs = async (held) =>
        collection in (await api.check({ [collection]: { all: listSum(held) } })).changed;
      const { stored } = await save(api, collection, version(first));
      expect(await differs([stored])).toBe(false);
      const both = [(await save(api, collection, version(second))).stored, stored];
      expect([await differs([stored]), await differs(both)]).toEqual([true, false]);
      await remove(api, collection, first.id);
      expect(await differs(both)).toBe(true);
    },
  );

  test('registration, sign-in and sign-out', async () => {
    const { api, email, profile } = await enter();
    expect(profile).toMatchObject({
      email,
      role: 'driver',
      heightCm: null,
      dailyKcalTarget: null,
      history: [],
    });
    await refusedWith(enter('register', email.toUpperCase()), 409, 'email_taken', { field: 'email' });
    await refusedWith(nobody().signIn({ email, password: 'wrong' }), 401, 'wrong_credentials');

    const second = await enter('signIn', email);
    await api.signOut();
    await refusedWith(api.profile(), 401, 'signed_out');
    expect((await second.api.profile()).uid).toBe(profile.uid);
  });

  test('a reset code works once and ends all sign-ins', async () => {
    const { api, email } = await enter();
    expect(await nobody().requestReset(email)).toBe('administrator');
    const confirmation = { email, code: await backend.resetCode(email), password: 'a new password' };
    await refusedWith(nobody().confirmReset({ ...confirmation, code: 'WRONG' }), 400, 'wrong_code', {
      field: 'code',
    });
    await nobody().confirmReset(confirmation);
    await refusedWith(nobody().confirmReset(confirmation), 400, 'wrong_code');
    await refusedWith(api.profile(), 401, 'signed_out');
    expect((await nobody().signIn(confirmation)).profile.email).toBe(email);
  });

  test('deleting the account takes its records with it', async () => {
    const { api, email } = await enter();
    await save(api, 'weights', version(weighing(80)));
    await refusedWith(api.deleteAccount('wrong'), 403, 'wrong_password', { field: 'password' });
    await api.deleteAccount(PASSWORD);
    await refusedWith(enter('signIn', email), 401, 'wrong_credentials');
    expect(await (await enter('register', email)).api.list('weights')).toEqual([]);
  });

  test('a profile change touches only its fields, is dated, and shows in a check', async () => {
    const { api, profile } = await enter();
    const change = (fields) => write(api, { kind: 'profile', change: fields });
    await change({ heightCm: 180, activityLevel: 'low', changedOn: '2025-03-01' });
    const { stored } = await change({ kcalTargetOverride: 2000, changedOn: '2025-03-05' });
    expect(stored).toMatchObject({
      heightCm: 180,
      dailyKcalTarget: 2000,
      history: [
        { from: '2025-03-01', activityLevel: 'low', kcalTargetOverride: null },
        { from: '2025-03-05', activityLevel: 'low', kcalTargetOverride: 2000 },
      ],
    });
    expect((await change({ heightCm: 18 })).refusal).toMatchObject({ code: 'invalid' });
    const check = async (held) => (await api.check({ profile: { all: profileSum(held) } })).changed;
    expect([await check(profile), await check(stored)]).toEqual([{ profile: ['all'] }, {}]);
  });

  test.each([
    ['weights', weighing(80), { kg: 79 }, { kg: 7 }],
    ['food-logs', meal(), { foodName: 'Pear' }, { grams: 0 }],
    ['activities', activity(), { minutes: 45 }, { minutes: 601 }],
    [
      'time-blocks',
      block('work', '2025-03-12T06:00', '2025-03-12T14:00'),
      { kind: 'sleep' },
      { kind: 'break' },
    ],
    ['foods', ownFood(), { name: 'Soup' }, { kcalPer100g: 901 }],
  ])(
    '%s: replays are harmless, and a deleted id stays deleted',
    async (collection, fields, edit, mistake) => {
      const [{ api }, stranger] = [await enter(), await enter()];
      const first = version(fields);
      const second = editedRecord(first, edit, { now: Date.now, newId: randomUUID });
      expect((await save(api, collection, { ...first, ...mistake })).refusal).toMatchObject({
        code: 'invalid',
        field: Object.keys(mistake)[0],
      });
      for (const [sent, stored] of [
        [first, first],
        [first, first],
        [second, second],
        [first, second],
        [second, second],
      ])
        expect(await save(api, collection, sent)).toEqual({ stored });

      await remove(stranger.api, collection, fields.id);
      expect([await api.list(collection), await stranger.api.list(collection)]).toEqual([[second], []]);

      expect(await remove(api, collection, fields.id, first)).toMatchObject({
        stored: second,
        refusal: { code: 'changed_elsewhere', fields: Object.keys(edit) },
      });
      expect(await remove(api, collection, fields.id, second)).toEqual({ stored: null });
      expect(await save(api, collection, second)).toEqual({ stored: null });
      expect(await api.list(collection)).toEqual([]);
    },
  );

  test('a date has one weight', async () => {
    const { api } = await enter();
    const [first, second] = [version(weighing(80)), version(weighing(79))];
    await save(api, 'weights', first);
    expect((await save(api, 'weights', second)).refusal).toMatchObject({
      code: 'date_taken',
      conflict: first,
    });
    expect(await save(api, 'weights', second, { replaces: first })).toEqual({
      stored: second,
      replaced: true,
    });
    expect(await api.list('weights')).toEqual([second]);
  });

  test('blocks overlap only across kinds and with consent, and are listed on each date they touch', async () => {
    const { api } = await enter();
    const shift = version(block('work', '2025-02-28T22:00', '2025-03-01T06:00'));
    const nap = version(block('sleep', '2025-03-01T02:00', '2025-03-01T02:30'));
    const refusalOf = async (record, confirmOverlap) =>
      (await save(api, 'time-blocks', record, { confirmOverlap })).refusal;
    await refusalOf(shift);
    expect(await refusalOf({ ...nap, kind: 'work' }, true)).toMatchObject({
      code: 'overlap_same_kind',
      conflict: shift,
    });
    expect(await refusalOf(nap)).toMatchObject({ code: 'overlap_needs_confirmation', conflict: shift });
    expect(await refusalOf(nap, true)).toBeUndefined();
    expect(await api.list('time-blocks', { from: '2025-02-01', to: '2025-02-28' })).toEqual([shift]);
    expect(await api.list('time-blocks', { from: '2025-03-01', to: '2025-03-31' })).toEqual([shift, nap]);
  });

  test('a log is listed by its own local date, with derived kcal, and a search finds own foods', async () => {
    const { api } = await enter();
    await save(api, 'food-logs', version({ ...meal(), kcal: 1, eatenAt: '2025-03-01T00:30:00+01:00' }));
    expect(await api.list('food-logs', { from: '2025-02-28', to: '2025-02-28' })).toEqual([]);
    expect(await api.list('food-logs', { from: '2025-03-01', to: '2025-03-01' })).toMatchObject([
      { kcal: 78 },
    ]);
    await save(api, 'foods', version(ownFood('Depot stew')));
    expect((await api.searchFoods('depot'))[0]).toMatchObject({ name: 'Depot stew', source: 'custom' });
  });

  test('editors write content and have no diary; drivers mark what is published', async () => {
    const email = newEmail();
    await backend.addEditor(email);
    const [{ api: editor }, { api: driver }] = [await enter('signIn', email), await enter()];
    const draft = { id: randomUUID(), type: 'newsletter', title: 'March', body: 'News.', status: 'draft' };
    const seenBy = async (api) =>
      (await api.contentOutline('newsletter')).filter(({ id }) => id === draft.id);
    await refusedWith(editor.list('weights'), 403, 'forbidden');
    await refusedWith(driver.saveContent(draft), 403, 'forbidden');

    await editor.saveContent(draft);
    const first = await editor.saveContent(draft);
    const tags = await driver.contentTags();
    expect([await seenBy(editor), await seenBy(driver)]).toMatchObject([[{ publishedAt: null }], []]);
    const second = await editor.saveContent({ ...first, status: 'published' });
    expect(await editor.saveContent({ ...first, title: 'Stale' })).toEqual(second);
    expect(await driver.contentTags()).not.toEqual(tags);
    expect(await driver.contentOutline('newsletter', first.updatedAt)).toEqual([{ ...second, body: '' }]);
    expect(await driver.contentTexts([draft.id])).toEqual([second]);
    expect(await seenBy(driver)).toMatchObject([{ publishedAt: expect.any(String) }]);

    const [contentId, at] = [draft.id, '2025-03-12T12:00:00+01:00'];
    const mark = (change) => write(driver, { kind: 'mark', change });
    await mark({ contentId, readAt: at });
    await mark({ contentId, completedAt: at });
    expect([await driver.marks(), await editor.marks()]).toEqual([
      [{ contentId, readAt: at, completedAt: at }],
      [],
    ]);

    await editor.deleteContent(draft.id);
    expect(await editor.saveContent(second)).toBeNull();
    expect((await mark({ contentId, readAt: at })).refusal.code).toBe('not_found');
  });
});

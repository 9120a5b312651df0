import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApi } from '@/sync/api/api';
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

const version = (record, second = 0) => ({ ...record, editedAt: `2025-03-12T12:00:0${second}.000Z` });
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
    'a list of %s is sent again only if it differs from the one held',
    async ([collection, first, second]) => {
      const { api } = await enter();
      const held = [await api.create(collection, version(first))];
      expect(await api.list(collection, undefined, held)).toBe(held);

      const edited = await api.update(collection, version(first, 1));
      expect(await api.list(collection, undefined, held)).toEqual([edited]);
      const added = await api.create(collection, version(second, 2));
      const both = [added, edited];
      expect(await api.list(collection, undefined, [edited])).toHaveLength(2);
      expect(await api.list(collection, undefined, both)).toBe(both);
      await api.remove(collection, first.id);
      expect(await api.list(collection, undefined, both)).toEqual([added]);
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
    await refusedWith(api.profile(), 401, 'not_signed_in');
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
    await refusedWith(api.profile(), 401, 'not_signed_in');
    expect((await nobody().signIn(confirmation)).profile.email).toBe(email);
  });

  test('deleting the account takes its records with it', async () => {
    const { api, email } = await enter();
    await api.create('weights', version(weighing(80)));
    await refusedWith(api.deleteAccount('wrong'), 403, 'wrong_password', { field: 'password' });
    await api.deleteAccount(PASSWORD);
    await refusedWith(enter('signIn', email), 401, 'wrong_credentials');
    expect(await (await enter('register', email)).api.list('weights')).toEqual([]);
  });

  test('a profile change touches only its fields, and is dated', async () => {
    const { api } = await enter();
    await api.changeProfile({ heightCm: 180, activityLevel: 'low', changedOn: '2025-03-01' });
    expect(await api.changeProfile({ kcalTargetOverride: 2000, changedOn: '2025-03-05' })).toMatchObject({
      heightCm: 180,
      dailyKcalTarget: 2000,
      history: [
        { from: '2025-03-01', activityLevel: 'low', kcalTargetOverride: null },
        { from: '2025-03-05', activityLevel: 'low', kcalTargetOverride: 2000 },
      ],
    });
    await refusedWith(api.changeProfile({ heightCm: 18 }), 400, 'invalid', { field: 'heightCm' });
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
      const [{ api, token }, stranger] = [await enter(), await enter()];
      const [first, second] = [version(fields), version({ ...fields, ...edit }, 1)];
      const post = () => backend.transport({ method: 'POST', path: `/${collection}`, body: first, token });
      await refusedWith(api.create(collection, { ...first, ...mistake }), 400, 'invalid', {
        field: Object.keys(mistake)[0],
      });
      expect([(await post()).status, (await post()).status]).toEqual([201, 200]);

      expect(await api.update(collection, second)).toEqual(second);
      expect(await api.update(collection, first)).toEqual(second);
      expect(await api.update(collection, version(fields, 1))).toEqual(second);
      expect(await api.create(collection, first)).toEqual(second);

      await refusedWith(stranger.api.update(collection, version(fields, 2)), 404, 'not_found');
      await stranger.api.remove(collection, fields.id);
      await refusedWith(stranger.api.create(collection, first), 410, 'deleted');
      expect([await api.list(collection), await stranger.api.list(collection)]).toEqual([[second], []]);

      await api.remove(collection, fields.id);
      await api.remove(collection, fields.id);
      await refusedWith(api.create(collection, first), 410, 'deleted');
      await refusedWith(api.update(collection, version(fields, 2)), 404, 'not_found');
      expect(await api.list(collection)).toEqual([]);
    },
  );

  test('a date has one weight', async () => {
    const { api } = await enter();
    const [first, second] = [version(weighing(80)), version(weighing(79))];
    await api.create('weights', first);
    await refusedWith(api.create('weights', second), 409, 'date_taken', { conflict: first });
    await api.create('weights', { ...second, replace: true });
    await refusedWith(api.create('weights', first), 410, 'deleted');
    expect(await api.list('weights')).toEqual([second]);
  });

  test('blocks overlap only across kinds and with consent, and are listed on each date they touch', async () => {
    const { api } = await enter();
    const shift = version(block('work', '2025-02-28T22:00', '2025-03-01T06:00'));
    const nap = version(block('sleep', '2025-03-01T02:00', '2025-03-01T02:30'));
    await api.create('time-blocks', shift);
    const sameKind = { ...nap, kind: 'work', confirmOverlap: true };
    await refusedWith(api.create('time-blocks', sameKind), 409, 'overlap_same_kind', { conflict: shift });
    await refusedWith(api.create('time-blocks', nap), 409, 'overlap_needs_confirmation', { conflict: shift });
    await api.create('time-blocks', { ...nap, confirmOverlap: true });
    expect(await api.list('time-blocks', { from: '2025-02-01', to: '2025-02-28' })).toEqual([shift]);
    expect(await api.list('time-blocks', { from: '2025-03-01', to: '2025-03-31' })).toEqual([shift, nap]);
  });

  test('a log is listed by its own local date, with derived kcal, and a search finds own foods', async () => {
    const { api } = await enter();
    await api.create('food-logs', version({ ...meal(), kcal: 1, eatenAt: '2025-03-01T00:30:00+01:00' }));
    expect(await api.list('food-logs', { from: '2025-02-28', to: '2025-02-28' })).toEqual([]);
    expect(await api.list('food-logs', { from: '2025-03-01', to: '2025-03-01' })).toMatchObject([
      { kcal: 78 },
    ]);
    await api.create('foods', version(ownFood('Depot stew')));
    expect((await api.searchFoods('depot'))[0]).toMatchObject({ name: 'Depot stew', source: 'custom' });
  });

  test('editors write content and have no diary; drivers mark what is published', async () => {
    const email = newEmail();
    await backend.addEditor(email);
    const [{ api: editor }, { api: driver }] = [await enter('signIn', email), await enter()];
    const draft = { id: randomUUID(), type: 'newsletter', title: 'March', body: 'News.', status: 'draft' };
    const seenBy = async (api) => (await api.content('newsletter')).filter(({ id }) => id === draft.id);
    await refusedWith(editor.list('weights'), 403, 'forbidden');
    await refusedWith(driver.saveContent(draft, true), 403, 'forbidden');

    await editor.saveContent(draft, true);
    await editor.saveContent(draft, true);
    expect([await seenBy(editor), await seenBy(driver)]).toMatchObject([[{ publishedAt: null }], []]);
    await editor.saveContent({ ...draft, status: 'published' }, false);
    expect(await seenBy(driver)).toMatchObject([{ publishedAt: expect.any(String) }]);

    const [contentId, at] = [draft.id, '2025-03-12T12:00:00+01:00'];
    await driver.mark({ contentId, readAt: at });
    await driver.mark({ contentId, completedAt: at });
    expect([await driver.marks(), await editor.marks()]).toEqual([
      [{ contentId, readAt: at, completedAt: at }],
      [],
    ]);

    await editor.deleteContent(draft.id);
    await refusedWith(editor.saveContent(draft, false), 404, 'not_found');
    await refusedWith(driver.mark({ contentId, readAt: at }), 404, 'not_found');
  });
});

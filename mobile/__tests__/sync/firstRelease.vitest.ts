import { COLLECTIONS } from '@driver-health/core/collections';
import { expect, test } from 'vitest';
import { profileOf } from '@/sync/views/profileViews';
import { collectionStatus } from '@/sync/views/recordViews';
import { serverForFile } from '../../../server/test/support/hooks';
import { activity, block, meal, ownFood, weighing } from './support/entries';
import { firstReleasePhone } from './support/firstRelease';
import { driverWithTwoPhones, edit, enter, shareThePhonesClock, sync } from './support/onServer';
import { Phone, TODAY } from './support/Phone';
import { transportTo } from './support/realServer';

shareThePhonesClock();
const server = await serverForFile();
const OldPhone = firstReleasePhone();

async function withOldPhone(records?) {
  const setting = await driverWithTwoPhones(server, records);
  const old = await enter(new OldPhone({ transport: transportTo(server) }), 'signIn', setting.credentials);
  return { ...setting, old };
}

test.each([
  ['weights', weighing(80), { kg: 79 }],
  ['food-logs', meal(), { meal: 'lunch' }],
  ['activities', activity(), { minutes: 45 }],
  ['time-blocks', block('work', '2025-03-12T06:00', '2025-03-12T14:00'), { kind: 'sleep' }],
  ['foods', ownFood(), { name: 'Soup' }],
])(
  'the first release creates, edits and deletes %s on today’s server',
  async (collection, record, change) => {
    const { a, old, stored } = await withOldPhone();
    await old.actions.save(collection, record);
    await edit(old, collection, change);
    await sync(old, a);
    for (const records of [await stored(collection), old.records(collection), a.records(collection)])
      expect(records).toMatchObject([{ ...record, ...change }]);

    await old.actions.remove(collection, record.id);
    await sync(old, a);
    expect(
      [await stored(collection), a.records(collection), old.state.outbox, a.state.outbox].flat(),
    ).toEqual([]);
  },
);

test('the first release reads what today’s app stores, and its edits spare the newer fields', async () => {
  const duty = { ...block('work', '2025-03-12T06:00', '2025-03-12T14:00'), name: 'PZ1/21' };
  const { a, old, stored } = await withOldPhone({ 'time-blocks': [duty], weights: [weighing(90)] });
  await a.actions.changeProfile({ weightGoal: { kg: 82, kgPerWeek: 0.5 }, heightCm: 181 });
  await sync(a, old);
  expect(old.state.shelves.profile.all.rows).toMatchObject([{ heightCm: 181 }]);

  await edit(old, 'time-blocks', { end: '2025-03-12T15:00:00+01:00' });
  await old.actions.changeProfile({ activityLevel: 'high' });
  await sync(old);
  expect(await stored('time-blocks')).toMatchObject([{ name: 'PZ1/21', end: '2025-03-12T15:00:00+01:00' }]);
  expect(await stored('profile')).toMatchObject({ activityLevel: 'high', weightGoal: { kg: 82 } });
});

test('the first release fetches content, marks it, and is asked about a taken date', async () => {
  const { a, old, stored } = await withOldPhone();
  await a.actions.save('weights', weighing(81));
  await old.actions.save('weights', weighing(79));
  const contentId = old.state.shelves.content.tip.rows[0].id;
  await old.actions.mark({ contentId, readAt: `${TODAY}T12:00:00Z` });
  await sync(a, old);
  expect(old.outbox.refused).toMatchObject([{ refusal: { code: 'date_taken', conflict: { kg: 81 } } }]);
  expect(await stored('content-progress')).toMatchObject([{ contentId }]);
});

test('today’s app merges with an edit from the first release, and asks where they clash', async () => {
  const { a, b, old, stored } = await withOldPhone({ 'food-logs': [meal()] });
  await edit(old, 'food-logs', { meal: 'lunch' });
  await edit(a, 'food-logs', { foodName: 'Pear' });
  await edit(b, 'food-logs', { meal: 'dinner' });
  await sync(old, a, b);
  expect(await stored('food-logs')).toMatchObject([{ foodName: 'Pear', meal: 'lunch' }]);
  expect(b.outbox.refused).toMatchObject([{ refusal: { fields: ['meal'] } }]);
});

test('a device stored by the first release opens whole without a signal, and its waiting writes arrive', async () => {
  const { old, stored } = await withOldPhone({
    'food-logs': [meal()],
    weights: [weighing(80)],
    foods: [ownFood()],
  });
  await edit(old, 'food-logs', { foodName: 'Pear' });
  await edit(old, 'food-logs', { foodName: 'Plum' });
  await old.actions.save('weights', { ...weighing(79), replace: true });
  await old.actions.remove('foods', old.records('foods')[0].id);
  await old.actions.changeProfile({ kcalTargetOverride: 2000 });
  old.kill();

  const updated = Object.assign(new Phone({ transport: transportTo(server) }), { keychain: old.keychain });
  old.store.values.forEach((value, key) => updated.store.values.set(key, value));
  await updated.start();
  const expected = { 'food-logs': [{ foodName: 'Plum' }], weights: [{ kg: 79 }] };
  for (const collection of COLLECTIONS)
    expect(updated.records(collection)).toMatchObject(expected[collection] ?? []);
  expect(profileOf(updated.state, TODAY)).toMatchObject({ dailyKcalTarget: 2000, weightGoal: null });
  expect([updated.range().status, collectionStatus(updated.state, 'weights')]).toEqual(['ready', 'ready']);

  await sync(updated);
  expect(updated.state.outbox).toEqual([]);
  for (const collection of ['food-logs', 'weights', 'foods'])
    expect(await stored(collection)).toMatchObject(expected[collection] ?? []);
  expect((await stored('profile')).kcalTargetOverride).toBe(2000);
});

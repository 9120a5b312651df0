import { expect, test } from 'vitest';
import { saving } from '@/sync/steps';
import { misdatedRecords } from '@/sync/views/clockViews';
import { profileOf } from '@/sync/views/profileViews';
import { serverForFile } from '../../../server/test/support/hooks';
import { activity, block, duties, meal, weighing } from './support/entries';
import { heard } from './support/onFake';
import { DAY_MS, driverWithTwoPhones, edit, shareThePhonesClock, sync } from './support/onServer';
import { TODAY } from './support/Phone';

shareThePhonesClock();
const server = await serverForFile();
const withApple = () => driverWithTwoPhones(server, { 'food-logs': [meal('Apple')] });
const targetOn = (phone, date) => profileOf(phone.state, date).dailyKcalTarget;

test.each(['first', 'last'])(
  'edits of different fields both hold, with the amount arriving %s',
  async (order) => {
    const { a, b, stored } = await withApple();
    await edit(a, 'food-logs', { grams: 300, kcal: 156 });
    b.now += 5000;
    await edit(b, 'food-logs', { meal: 'lunch' });
    await (order === 'first' ? sync(a, b, a) : sync(b, a, b));
    for (const logs of [await stored('food-logs'), a.records('food-logs'), b.records('food-logs')])
      expect(logs).toMatchObject([{ grams: 300, kcal: 156, meal: 'lunch' }]);
    expect([a.state.outbox, b.state.outbox]).toEqual([[], []]);
  },
);

test('a form that was open during a refresh changes only what the driver changed, and so does its Undo', async () => {
  const { a, b, stored } = await withApple();
  const [opened] = a.records('food-logs');
  a.actions.noteInForm([opened]);
  await edit(b, 'food-logs', { meal: 'lunch' });
  await sync(b, a);
  const undo = await a.actions.apply(saving('food-logs', [{ ...opened, foodName: 'Pear' }]));
  await sync(a);
  expect(await stored('food-logs')).toMatchObject([{ foodName: 'Pear', meal: 'lunch' }]);

  await edit(b, 'food-logs', { eatenAt: `${TODAY}T11:00:00+01:00` });
  await sync(b, a);
  await undo();
  await sync(a);
  expect(await stored('food-logs')).toMatchObject([
    { foodName: 'Apple', meal: 'lunch', eatenAt: `${TODAY}T11:00:00+01:00` },
  ]);
  expect(a.state.outbox).toEqual([]);
});

test.each([DAY_MS, 0, -DAY_MS])(
  'edits of one field become a question, with one clock %i ms ahead',
  async (aheadMs) => {
    const { a, b, stored } = await withApple();
    const told = heard(b.diary.sender.refused);
    a.now += aheadMs;
    await edit(a, 'food-logs', { grams: 100, kcal: 52 });
    await edit(b, 'food-logs', { grams: 300, kcal: 156, meal: 'lunch' });
    await sync(a, b);
    expect(await stored('food-logs')).toMatchObject([{ grams: 100, meal: 'lunch' }]);
    expect(told).toHaveLength(1);
    expect(b.outbox.refused).toMatchObject([
      { refusal: { code: 'changed_elsewhere', fields: ['grams', 'kcal'] } },
    ]);

    await edit(b, 'food-logs', { grams: 300, kcal: 156 });
    await sync(b, a);
    expect(a.records('food-logs')).toMatchObject([{ grams: 300, meal: 'lunch' }]);
    expect(b.state.outbox).toEqual([]);
  },
);

test('a weight whose kg clash is not moved with the other device’s figure', async () => {
  const { a, b, stored } = await driverWithTwoPhones(server, { weights: [weighing(80, '2025-03-01')] });
  await edit(a, 'weights', { kg: 81 });
  await edit(b, 'weights', { kg: 82, date: '2025-03-02' });
  await sync(a, b);
  expect((await stored('weights'))[0]).toMatchObject({ kg: 81, date: '2025-03-01' });
  expect(b.outbox.refused).toMatchObject([{ refusal: { fields: ['kg', 'date'] } }]);
});

test('the same change on both devices is no question', async () => {
  const { a, b } = await withApple();
  for (const phone of [a, b]) await edit(phone, 'food-logs', { meal: 'lunch' });
  await sync(a, b, a);
  expect([a.state.outbox, b.state.outbox]).toEqual([[], []]);
});

test.each([
  ['activities', activity(), { type: 'Walking', met: 3.5, kcal: 140 }, { minutes: 60, kcal: 544 }],
  [
    'time-blocks',
    block('work', '2025-03-12T06:00', '2025-03-12T14:00'),
    { start: '2025-03-12T12:00:00+01:00' },
    { end: '2025-03-12T10:00:00+01:00' },
  ],
])('%s: changes that make no sense together are not mixed', async (collection, record, first, second) => {
  const { a, b, stored } = await driverWithTwoPhones(server, { [collection]: [record] });
  await edit(a, collection, first);
  await edit(b, collection, second);
  await sync(a, b);
  expect(await stored(collection)).toMatchObject([{ ...record, ...first }]);
  expect(b.outbox.refused[0].refusal.fields.sort()).toEqual(Object.keys({ ...first, ...second }).sort());
});

test('a deletion that meets an edit is a question, and holds once it is repeated', async () => {
  const { a, b, stored } = await withApple();
  const { id } = a.records('food-logs')[0];
  await a.actions.remove('food-logs', id);
  await edit(b, 'food-logs', { foodName: 'Pear' });
  await sync(b, a);
  expect(a.outbox.refused).toMatchObject([{ write: { kind: 'remove' }, refusal: { fields: ['foodName'] } }]);
  expect(a.records('food-logs')).toMatchObject([{ foodName: 'Pear' }]);

  await a.actions.remove('food-logs', id);
  await sync(a, b);
  expect([await stored('food-logs'), b.records('food-logs'), a.state.outbox]).toEqual([[], [], []]);
});

test('a profile change that arrives late keeps its other fields, and asks about the one that clashes', async () => {
  const { a, b, stored } = await driverWithTwoPhones(server);
  await a.actions.changeProfile({ kcalTargetOverride: 2000, heightCm: 175 });
  await b.actions.changeProfile({ kcalTargetOverride: 2300 });
  await sync(b, a);
  expect(await stored('profile')).toMatchObject({ kcalTargetOverride: 2300, heightCm: 175 });
  expect(targetOn(a, TODAY)).toBe(2300);
  expect(a.outbox.refused).toMatchObject([{ refusal: { fields: ['kcalTargetOverride'] } }]);

  await a.actions.changeProfile({ kcalTargetOverride: 2000 });
  await sync(a, b);
  expect([targetOn(b, TODAY), a.state.outbox]).toEqual([2000, []]);
});

test.each([true, false])(
  'a target set on a clock a day fast gives way to the next (sent at once: %s)',
  async (isSent) => {
    const { a, stored } = await driverWithTwoPhones(server);
    a.now += DAY_MS;
    await a.actions.changeProfile({ kcalTargetOverride: 1300 });
    if (isSent) await sync(a);
    a.now -= DAY_MS;
    await a.actions.changeProfile({ kcalTargetOverride: 2200 });
    await sync(a);
    expect([
      targetOn(a, TODAY),
      targetOn(a, '2025-03-14'),
      (await stored('profile')).dailyKcalTarget,
    ]).toEqual([2200, 2200, 2200]);
  },
);

test.each([true, false])(
  'a target set on a clock a year slow counts from today (sent at once: %s)',
  async (isSent) => {
    const { a } = await driverWithTwoPhones(server);
    await a.actions.changeProfile({ kcalTargetOverride: 2100, changedOn: '2025-03-01' });
    await sync(a);
    a.now -= 365 * DAY_MS;
    await a.actions.changeProfile({ kcalTargetOverride: 2500 });
    if (isSent) await sync(a);
    a.now += 365 * DAY_MS;
    await sync(a);
    expect(['2025-02-15', '2025-03-11', TODAY].map((date) => targetOn(a, date))).toEqual([null, 2100, 2500]);
  },
);

test('a clock that is years fast is found out and ages no month, and its meal can be reached afterwards', async () => {
  const { a, b } = await withApple();
  a.now += 730 * DAY_MS;
  await a.actions.save('food-logs', meal('Soup', '2027-03-12'));
  await sync(a);
  expect(a.state.clockAheadMs).toBe(730 * DAY_MS);
  expect(a.store.keys('food-logs/2025-03')).toHaveLength(1);

  a.now -= 730 * DAY_MS;
  await sync(a, b);
  expect(a.state.clockAheadMs).toBe(0);
  for (const phone of [a, b])
    expect(misdatedRecords(phone.state, TODAY)).toMatchObject([{ record: { foodName: 'Soup' } }]);
});

test('a year’s roster reaches the second phone, and is there after a restart', async () => {
  const { a, b } = await driverWithTwoPhones(server);
  await a.actions.apply(saving('time-blocks', duties(365)));
  await sync(a, b);
  await b.start();
  await b.diary.copy.readRest();
  const { status, timeBlocks } = b.range(TODAY, '2026-03-12');
  expect([status, timeBlocks.length]).toEqual(['ready', 365]);
});

import { describe, expect, test } from 'vitest';
import { standingOf } from '@/sync/views/profileViews';
import { sampleDiary } from '../../../server/src/demo/sampleDiary';
import { FakeApi, PASSWORD } from '../support/fakeApi';
import { meal, weighing } from './support/entries';
import { driverWithPhone, mealsOn, names, signedInPhone } from './support/onFake';
import { Phone, TODAY } from './support/Phone';

const MONTH_END = '2025-03-31';

/** Eight foods, an activity, a weight, a shift and a sleep a day, up to the end of a month, when its pages are largest. */
async function phoneAfter(days: number) {
  const api = new FakeApi();
  const driver = api.addDriver({ kg: null });
  for (const [collection, records] of Object.entries(sampleDiary(MONTH_END, days)))
    driver.load(collection, records);
  return { api, driver, phone: await signedInPhone(api, driver) };
}

async function costs({ store }: Phone, act: () => Promise<unknown>) {
  const [read, written] = [store.bytesRead, store.bytesWritten];
  await act();
  return { read: store.bytesRead - read, written: store.bytesWritten - written };
}

describe('ten years of diary in a store capped as Android’s is', () => {
  test('take a fraction of it, with every weight and 13 months there offline', async () => {
    const { api, phone } = await phoneAfter(3650);
    api.fail();
    await phone.start();
    expect(phone.range().foodLogs).toHaveLength(8);
    await phone.pass();
    expect(phone.records('weights')).toHaveLength(3650);
    expect(phone.range('2024-03-01', MONTH_END).status).toBe('ready');
    expect(phone.store.bytesUsed).toBeLessThan(1_500_000);
  });

  test('make a start read, and a save write, no more than three years do', async () => {
    const measured = [];
    for (const days of [1095, 3650]) {
      const { phone } = await phoneAfter(days);
      const start = await costs(phone, () => phone.start());
      await phone.pass();
      const saving = (collection, record) =>
        costs(phone, () => phone.actions.save(collection, record).then(() => phone.pass()));
      const food = await saving('food-logs', meal());
      const weight = await saving('weights', { ...weighing(80), replace: true });
      measured.push({ start: start.read, food: food.written, weight: weight.written });
    }
    const [threeYears, tenYears] = measured;
    for (const cost of ['start', 'food', 'weight'])
      expect(tenYears[cost]).toBeLessThan(threeYears[cost] * 1.01);
    expect(tenYears.food).toBeLessThan(100_000);
  });
});

test('a full store gives up its oldest months to take writes, and says that they are missing', async () => {
  const { api, driver, phone } = await phoneAfter(400);
  api.fail();
  phone.store.capacity = phone.store.bytesUsed;
  for (let count = 0; count < 300; count++) await phone.actions.save('food-logs', meal('In the tunnel'));

  await phone.start();
  phone.diary.fetcher.watch({ from: '2024-03-01', to: TODAY });
  await phone.pass();
  expect([phone.range('2024-03-15').status, phone.range('2025-02-15').status]).toEqual(['absent', 'ready']);
  expect(mealsOn(phone)).toHaveLength(308);

  api.heal();
  await phone.actions.refresh();
  expect(names(driver.records('food-logs')).filter((name) => name === 'In the tunnel')).toHaveLength(300);
  expect(phone.range('2024-03-15').foodLogs).toHaveLength(8);
});

describe.each([
  ['cut short', (text) => text.slice(0, -9)],
  [
    'changed in one digit',
    (text) => text.replace(/(\d)(\D*)$/, (_, digit, rest) => `${(Number(digit) + 1) % 10}${rest}`),
  ],
  ['replaced by other JSON', () => '{"rows":7}'],
  ['empty', () => ''],
  ['too large to read', () => 'x'.repeat(2_200_000)],
])('a page that is %s', (_, damage) => {
  test.each(['food-logs/2025-03', 'weights/2025', 'profile/all'])('costs no data: %s', async (page) => {
    const { api, phone } = await driverWithPhone();
    await phone.actions.save('food-logs', meal('Synced'));
    await phone.pass();
    api.fail();
    await phone.actions.save('food-logs', meal('Waiting'));
    const [key] = phone.store.keys(page);
    phone.store.values.set(key, damage(phone.store.values.get(key)));

    await phone.start();
    expect(phone.store.keys(page)).toEqual([]);
    expect(mealsOn(phone)).toContain('Waiting');
    expect(standingOf(phone.state).needsOnboarding).toBe(false);

    api.heal();
    await phone.pass();
    expect(mealsOn(phone)).toEqual(['Synced', 'Waiting']);
    expect(phone.records('weights')).toMatchObject([{ kg: 80 }]);
    expect(phone.store.keys(page)).toEqual([key]);
  });
});

test('a damaged month of an account made on this device reads as missing, not as empty', async () => {
  const api = new FakeApi();
  const phone = await new Phone(api).start();
  await phone.session.actions.register({ email: 'new@example.org', password: PASSWORD });
  await phone.actions.save('food-logs', meal());
  await phone.pass();
  phone.store.values.set(phone.store.keys('food-logs/2025-03')[0], 'damaged');
  api.fail();
  for (let start = 0; start < 2; start++) {
    await phone.start();
    phone.diary.fetcher.watch({ from: TODAY, to: TODAY });
    await phone.pass();
    expect(phone.range().status).toBe('absent');
  }
});

test.each(['{"write":{"kind":"sa', '{"write":{"kind":"save"}}', 'null'])(
  'an outbox value damaged to %s is listed under Not saved, and holds up no other',
  async (text) => {
    const { driver, phone } = await driverWithPhone();
    await phone.actions.save('food-logs', meal('Damaged'));
    await phone.actions.save('food-logs', meal('Whole'));
    phone.store.values.set(phone.store.keys(':outbox:')[0], text);
    await phone.start();
    await phone.pass();
    expect(phone.outbox.refused).toMatchObject([{ refusal: { code: 'damaged' } }]);
    expect(names(driver.records('food-logs'))).toEqual(['Whole']);
  },
);

test('an outbox value that cannot be read at all is listed as damaged, and signs nobody out', async () => {
  const { phone } = await driverWithPhone();
  await phone.actions.save('food-logs', meal('Damaged'));
  await phone.actions.save('food-logs', meal('Whole'));
  phone.store.values.set(phone.store.keys(':outbox:')[0], 'x'.repeat(2_200_000));
  await phone.start();
  expect([mealsOn(phone), phone.outbox.refused]).toMatchObject([
    ['Whole'],
    [{ refusal: { code: 'damaged' } }],
  ]);
});

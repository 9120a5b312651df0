import { describe, expect, test } from 'vitest';
import { profileOf } from '@/sync/views/profileViews';
import { refusal } from '../support/fake/replies';
import { meal, ownFood } from './support/entries';
import { calls, driverWithPhone, heard, mealsOn, names, sentWrites } from './support/onFake';
import { TODAY } from './support/Phone';

const WRITES = 'POST /sync/writes';

test('a save is on the device and on screen before any request is made', async () => {
  const { api, phone } = await driverWithPhone();
  await phone.actions.save('food-logs', meal('Apple'));
  expect(phone.store.keys(':outbox:')).toHaveLength(1);
  expect(mealsOn(phone)).toEqual(['Apple']);
  expect(calls(api, WRITES)).toEqual([]);
});

test('with a signal it is sent, leaves the outbox, and nothing is said about waiting', async () => {
  const { driver, phone } = await driverWithPhone();
  const delays = heard(phone.diary.sender.delayed);
  await phone.actions.save('food-logs', meal('Apple'));
  await phone.pass(10_000);
  expect(names(driver.records('food-logs'))).toEqual(['Apple']);
  expect(phone.store.keys(':outbox:')).toEqual([]);
  expect(delays).toEqual([]);
});

test('writes made offline survive a restart and are sent in order', async () => {
  const { api, driver, phone } = await driverWithPhone();
  api.fail();
  const meals = Array.from({ length: 12 }, (_, index) => meal(`Meal ${index}`));
  await phone.actions.save('foods', ownFood());
  for (const each of meals) await phone.actions.save('food-logs', each);
  await phone.start();
  expect(mealsOn(phone)).toHaveLength(12);

  api.heal();
  await phone.pass();
  expect(sentWrites(api).map(({ record }) => record.name ?? record.foodName)).toEqual([
    'Depot stew',
    ...names(meals),
  ]);
  expect(driver.records('food-logs')).toHaveLength(12);
});

describe.each([
  ['no connection', (api) => api.fail(WRITES)],
  ['a lost reply', (api) => api.loseReply(WRITES, Infinity)],
  ['a portal’s page', (api) => api.answerWith(WRITES, { status: 200, body: '<html>' })],
  ['a portal’s JSON', (api) => api.answerWith(WRITES, { status: 200, body: { id: 'guest' } })],
  ['a portal’s 401', (api) => api.answerWith(WRITES, { status: 401, body: '<html>' })],
  ['a proxy’s 404', (api) => api.answerWith(WRITES, { status: 404, body: { error: 'Not Found' } })],
  ['a 408', (api) => api.refuse(WRITES, { status: 408 })],
  ['a 429', (api) => api.refuse(WRITES, { status: 429 })],
  ['a 503', (api) => api.refuse(WRITES, { status: 503 })],
])('after %s', (_, disturb) => {
  test('the write stays, the driver is told once, and it arrives once', async () => {
    const { api, driver, phone } = await driverWithPhone();
    const delays = heard(phone.diary.sender.delayed);
    disturb(api);
    await phone.actions.save('food-logs', meal('Apple'));
    await phone.pass(10_000);
    expect(phone.outbox).toMatchObject({ waiting: [{}], refused: [] });
    expect(delays).toHaveLength(1);

    api.heal();
    await phone.pass(60_000);
    expect(names(driver.records('food-logs'))).toEqual(['Apple']);
    expect(phone.outbox.waiting).toEqual([]);
  });
});

test('a portal’s 200 does not pass for a deletion', async () => {
  const { api, phone } = await driverWithPhone();
  api.answerWith(WRITES, { status: 200, body: '' });
  await phone.actions.remove('weights', phone.records('weights')[0].id);
  await phone.pass();
  expect(phone.outbox.waiting).toHaveLength(1);
});

test('the driver is told about a request that hangs, long before it times out', async () => {
  const { api, phone } = await driverWithPhone();
  const delays = heard(phone.diary.sender.delayed);
  api.disturb(WRITES, 1, () => new Promise(() => undefined));
  await phone.actions.save('food-logs', meal());
  await phone.pass(3000);
  expect(delays).toHaveLength(1);
});

test('tries come ever further apart, but at least once a minute', async () => {
  const { api, phone } = await driverWithPhone();
  const times = [];
  api.disturb(WRITES, Infinity, () => (times.push(phone.now), refusal(500, 'server_error', 'Oops')));
  await phone.actions.save('food-logs', meal());
  await phone.pass(150_000);
  expect(times.slice(1).map((time, index) => (time - times[index]) / 1000)).toEqual([
    1.5, 3, 6, 12, 24, 45, 45,
  ]);
});

test('Retry-After holds back new saves and pull-downs too', async () => {
  const { api, driver, phone } = await driverWithPhone();
  api.answerWith(WRITES, { ...refusal(429, 'too_many_requests', 'Wait'), retryAfter: '120' }, 1);
  await phone.actions.save('food-logs', meal());
  await phone.pass();
  await phone.actions.save('food-logs', meal());
  await phone.actions.refresh();
  await phone.pass(118_000);
  expect(calls(api, WRITES)).toHaveLength(1);
  await phone.pass(40_000);
  expect(driver.records('food-logs')).toHaveLength(2);
});

test('when the network code cannot be loaded, logging works and is sent once it can', async () => {
  const { driver, phone } = await driverWithPhone();
  phone.canLoadNetworkCode = false;
  await phone.start();
  await phone.actions.save('food-logs', meal('Apple'));
  await phone.pass();
  expect(phone.state.reachable).toBe(false);

  phone.canLoadNetworkCode = true;
  await phone.pass(60_000);
  expect(names(driver.records('food-logs'))).toEqual(['Apple']);
});

test('a list that was on its way does not undo a newer write', async () => {
  const { api, driver, phone } = await driverWithPhone();
  driver.add('food-logs', meal('Elsewhere', '2025-03-11'));
  let release;
  api.disturb('GET /food-logs', 1, (answer) => {
    const older = answer();
    return new Promise((resolve) => (release = () => resolve(older)));
  });
  void phone.actions.refresh();
  await phone.pass();
  await phone.actions.save('food-logs', meal('Apple'));
  await phone.pass();
  release();
  await phone.pass();
  expect(phone.outbox.waiting).toEqual([]);
  expect(mealsOn(phone)).toEqual(['Apple']);
});

test('an edit applies although this phone’s clock is a year behind the version it edits', async () => {
  const { driver, phone } = await driverWithPhone();
  const stored = driver.add('food-logs', { ...meal('Apple'), editedAt: '2026-03-12T12:00:00Z' });
  await phone.actions.refresh();
  await phone.actions.save('food-logs', { ...stored, foodName: 'Pear' });
  await phone.actions.save('food-logs', { ...stored, foodName: 'Plum' });
  await phone.pass();
  expect(driver.records('food-logs')).toMatchObject([{ foodName: 'Plum' }]);
});

test('a profile change shows at once, and keeps the date on which it was made', async () => {
  const { api, driver, phone } = await driverWithPhone();
  api.fail();
  await phone.actions.changeProfile({ kcalTargetOverride: 2000, heightCm: undefined });
  expect(profileOf(phone.state, TODAY)).toMatchObject({ dailyKcalTarget: 2000, heightCm: 180 });

  phone.now += 3 * 86_400_000;
  api.heal();
  await phone.actions.refresh();
  expect(sentWrites(api).at(-1).change).toEqual({ kcalTargetOverride: 2000, changedOn: TODAY });
  expect(driver.profile.history.at(-1)).toMatchObject({ from: TODAY, kcalTargetOverride: 2000 });
});

test('a write that the device cannot store is rejected, not shown and never sent', async () => {
  const { driver, phone } = await driverWithPhone();
  phone.store.capacity = 0;
  await expect(phone.actions.save('food-logs', meal())).rejects.toThrow('Free some space');
  await phone.pass();
  expect(mealsOn(phone)).toEqual([]);
  expect(driver.records('food-logs')).toEqual([]);
});

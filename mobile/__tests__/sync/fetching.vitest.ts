import { expect, test } from 'vitest';
import { collectionStatus, diaryRange } from '@/sync/views/recordViews';
import { stableView } from '@/sync/sameValue';
import { saving } from '@/sync/steps';
import { FakeApi, PASSWORD } from '../support/fakeApi';
import { block, duties, meal, ownFood, weighing } from './support/entries';
import { calls, driverWithPhone, heard, mealsOn, names, signedInPhone } from './support/onFake';
import { Phone, TODAY } from './support/Phone';

async function view(phone: Phone, date: string) {
  phone.diary.fetcher.watch({ from: date, to: date });
  await phone.pass();
  return phone.range(date).status;
}

test('a new phone gets 13 months and the custom foods, and fetches older months when they are viewed', async () => {
  const { api, driver } = await driverWithPhone();
  driver.add('foods', ownFood());
  driver.add('food-logs', meal('A year ago', '2024-03-01'));
  driver.add('food-logs', meal('Older', '2024-02-29'));
  const phone = await signedInPhone(api, driver);

  api.fail();
  await phone.start();
  expect(phone.records('foods')).toMatchObject([{ name: 'Depot stew' }]);
  expect(await view(phone, '2024-03-01')).toBe('ready');
  expect(mealsOn(phone, '2024-03-01')).toEqual(['A year ago']);
  expect(await view(phone, '2024-02-29')).toBe('absent');

  api.heal();
  await phone.actions.refresh();
  expect(phone.range('2024-02-29')).toMatchObject({ status: 'ready', foodLogs: [{ foodName: 'Older' }] });
  expect(phone.store.keys('2024-02')).toEqual([]);
});

test("a refresh downloads no record again, even after a restart or the phone's own writes", async () => {
  const { api, driver, phone } = await driverWithPhone();
  await phone.actions.save('weights', weighing(79, TODAY));
  await phone.actions.save('food-logs', meal('Soup'));
  await phone.pass();
  await phone.start();

  const downloaded = [];
  api.disturb('GET', Infinity, (answer) => {
    const reply = answer();
    if (Array.isArray(reply.body)) downloaded.push(...reply.body.map(({ kg, foodName }) => kg ?? foodName));
    return reply;
  });
  await phone.pass();
  expect(downloaded).toEqual([]);

  driver.add('food-logs', meal('From the other phone'));
  await phone.actions.refresh();
  expect(downloaded.sort()).toEqual(['From the other phone', 'Soup']);
  expect(mealsOn(phone).sort()).toEqual(['From the other phone', 'Soup']);
});

test('screens hear once of the writes made during a hold, when it ends', async () => {
  const { phone } = await driverWithPhone();
  const updates = heard(phone.diary.copy.state);
  const release = phone.actions.holdUpdates();
  await phone.actions.save('food-logs', meal('Soup'));
  await phone.actions.save('food-logs', meal('Tea'));
  expect(updates).toHaveLength(0);
  release();
  expect(updates).toHaveLength(1);
  expect(mealsOn(phone).sort()).toEqual(['Soup', 'Tea']);
});

test('an account made on this device is known to be empty, even if the signal goes at once', async () => {
  const api = new FakeApi();
  const phone = await new Phone(api).start();
  await phone.session.actions.register({ email: 'new@example.org', password: PASSWORD });
  api.fail();
  await phone.start();
  expect([await view(phone, TODAY), await view(phone, '2019-06-01')]).toEqual(['ready', 'ready']);

  await phone.actions.save('food-logs', meal('Long ago', '2019-06-01'));
  api.heal();
  await phone.actions.refresh();
  api.fail();
  await phone.start();
  expect(await view(phone, '2019-06-01'), 'that month is not kept, so it is unknown now').toBe('absent');
});

test('an entry in a month that was never fetched stays on show, and the month stays incomplete', async () => {
  const { api, phone } = await driverWithPhone();
  api.fail('POST /sync/check');
  await phone.actions.save('food-logs', meal('Planned', '2025-08-01'));
  await phone.pass();
  await phone.start();
  expect(await view(phone, '2025-08-01')).toBe('absent');
  expect(mealsOn(phone, '2025-08-01')).toEqual(['Planned']);
});

test('another device’s edit, move and deletion arrive', async () => {
  const { driver, phone } = await driverWithPhone();
  const [moved, deleted] = ['Moved', 'Deleted'].map((name) =>
    driver.add('food-logs', meal(name, '2024-10-01')),
  );
  await view(phone, '2024-10-01');
  await phone.actions.refresh();
  expect(mealsOn(phone, '2024-10-01')).toHaveLength(2);

  driver.update('food-logs', moved.id, meal('Moved and renamed'));
  driver.remove('food-logs', deleted.id);
  await phone.actions.refresh();
  expect([mealsOn(phone, '2024-10-01'), mealsOn(phone)]).toEqual([[], ['Moved and renamed']]);
});

test('a block across a month’s edge shows once, on both days, and leaves both months', async () => {
  const { driver, phone } = await driverWithPhone();
  const night = block('work', '2025-01-31T22:00', '2025-02-01T06:00');
  await phone.actions.save('time-blocks', night);
  await phone.pass();
  const counts = () =>
    [phone.range('2025-01-31'), phone.range('2025-02-01'), phone.range('2025-01-27', '2025-02-02')].map(
      ({ timeBlocks }) => timeBlocks.length,
    );
  expect(counts()).toEqual([1, 1, 1]);

  driver.remove('time-blocks', night.id);
  await phone.actions.refresh();
  expect(counts(), 'although January was not fetched').toEqual([0, 0, 0]);
});

test('a deletion sent after a restart also clears a page that the start did not read', async () => {
  const { api, phone } = await driverWithPhone();
  const old = meal('Old', '2024-10-01');
  await phone.actions.save('food-logs', old);
  await phone.pass();
  await phone.actions.remove('food-logs', old.id);
  api.fail('POST /sync/check');
  await phone.start();
  await phone.diary.sender.send();
  await phone.start();
  expect(await view(phone, '2024-10-01')).toBe('ready');
  expect(mealsOn(phone, '2024-10-01')).toEqual([]);
});

test('a refresh that changes nothing writes nothing and tells no screen, also after a restart', async () => {
  const { api, driver, phone } = await driverWithPhone();
  driver.add('food-logs', meal());
  api.saveContent({ type: 'tip', title: 'Drink', body: 'Water.', status: 'published' });
  await phone.actions.save('time-blocks', block('work', '2025-02-28T22:00', '2025-03-01T06:00'));
  await phone.actions.refresh();
  await phone.start();
  await phone.diary.copy.readRest();

  const [changes, { bytesWritten }] = [heard(phone.diary.copy.state), phone.store];
  await phone.actions.refresh();
  expect(changes).toEqual([]);
  expect(phone.store.bytesWritten).toBe(bytesWritten);
});

test('a view keeps its identity when its write is confirmed, or another day changes', async () => {
  const { phone } = await driverWithPhone();
  const read = stableView(phone.diary.copy.state.get, (state) =>
    diaryRange(state, { from: TODAY, to: TODAY }),
  );
  const empty = read();
  await phone.actions.save('food-logs', meal());
  const saved = read();
  expect(saved.foodLogs).toHaveLength(1);
  expect(saved.timeBlocks).toBe(empty.timeBlocks);

  await phone.actions.save('food-logs', meal('Other day', '2025-03-11'));
  await phone.pass();
  expect(read()).toBe(saved);
});

test('months leave the device when they are more than 13 back', async () => {
  const { phone } = await driverWithPhone();
  expect(phone.store.keys('/2024-03')).toHaveLength(3);
  phone.now = new Date('2025-04-01T12:00:00').getTime();
  await phone.actions.refresh();
  expect(phone.store.keys('/2024-03')).toEqual([]);
  expect(phone.store.keys('/2024-04')).toHaveLength(3);
});

test('the whole diary holds every year and the waiting writes, and says when it is partial', async () => {
  const { api, driver, phone } = await driverWithPhone();
  driver.add('food-logs', meal('Years ago', '2018-05-05'));
  api.fail('POST');
  await phone.actions.save('food-logs', meal('Waiting'));
  const online = await phone.actions.wholeDiary();
  expect([online.complete, names(online['food-logs'])]).toEqual([true, ['Years ago', 'Waiting']]);

  api.fail();
  const offline = await phone.actions.wholeDiary();
  expect([offline.complete, names(offline['food-logs']), offline.weights.length]).toEqual([
    false,
    ['Waiting'],
    1,
  ]);
});

test('an editor’s phone asks for no diary', async () => {
  const api = new FakeApi();
  const phone = await signedInPhone(api, api.addEditor());
  expect(await view(phone, TODAY)).toBe('ready');
  const asked = calls(api, 'POST /sync/check').flatMap(({ body }) => Object.keys(body.held));
  expect(new Set(asked)).toEqual(new Set(['profile', 'marks']));
});

test('with nothing changed, a refresh of the whole diary is one small request', async () => {
  const { api, phone } = await driverWithPhone();
  await phone.actions.apply([...saving('time-blocks', duties(365)), ...saving('food-logs', [meal()])]);
  await phone.actions.changeProfile({ kcalTargetOverride: 2000 });
  phone.diary.fetcher.watch({ from: TODAY, to: '2026-03-12' });
  await phone.pass();
  api.requests.length = 0;
  await phone.diary.fetcher.refresh();
  await phone.pass();
  expect(api.requests).toMatchObject([{ path: '/sync/check' }]);
  expect(JSON.stringify(api.requests[0].body).length).toBeLessThan(700);
});

test('a list that fails spoils no other, and is fetched again', async () => {
  const { api, driver, phone } = await driverWithPhone();
  driver.add('foods', ownFood());
  driver.add('food-logs', meal());
  api.refuse('GET /foods', { status: 500, times: 1 });
  await phone.actions.refresh();
  expect([mealsOn(phone), phone.records('foods')]).toEqual([['Apple'], []]);
  await phone.pass(5000);
  expect(phone.records('foods')).toHaveLength(1);
});

test('weights that never arrived read as missing, not as none', async () => {
  const api = new FakeApi();
  api.fail('POST /sync');
  const phone = await signedInPhone(api, api.addDriver({ kg: null }));
  expect(collectionStatus(phone.state, 'weights')).toBe('absent');
  api.heal();
  await phone.actions.refresh();
  await phone.start();
  expect(collectionStatus(phone.state, 'weights')).toBe('ready');
});

import { expect, test } from 'vitest';
import { profileOf } from '@/sync/views/profileViews';
import { FakeApi } from '../support/fakeApi';
import { activity, meal } from './support/entries';
import { driverWithPhone, mealsOn, names, signedInPhone } from './support/onFake';
import { TODAY } from './support/Phone';

test('a profile without some of the app’s fields, and with an unknown one, stops neither sign-in nor sync', async () => {
  const api = new FakeApi();
  const lacking = ['nightShiftAsOneDay', 'tipReminder', 'weightGoal'];
  api.disturb('', Infinity, (answer) =>
    JSON.parse(JSON.stringify(answer()), (field, value) => {
      if (lacking.includes(field)) return undefined;
      return value?.role ? { ...value, shoeSize: 44 } : value;
    }),
  );
  const driver = api.addDriver();
  const phone = await signedInPhone(api, driver);
  await phone.actions.changeProfile({ heightCm: 181 });
  await phone.actions.save('food-logs', meal());
  await phone.pass();
  expect([names(driver.records('food-logs')), phone.state.outbox]).toEqual([['Apple'], []]);
  expect(profileOf(phone.state, TODAY)).toMatchObject({
    heightCm: 181,
    nightShiftAsOneDay: false,
    tipReminder: null,
    weightGoal: null,
  });
});

test('a record beyond the app’s limits is shown', async () => {
  const { driver, phone } = await driverWithPhone();
  driver.load('food-logs', [meal('Tea'), { ...meal('Melon'), grams: 2500, kcal: 1300 }]);
  await phone.actions.refresh();
  expect(mealsOn(phone).sort()).toEqual(['Melon', 'Tea']);
});

test('a list that cannot be read is called a mismatch, not a lost signal, and spoils no other', async () => {
  const { driver, phone } = await driverWithPhone();
  driver.load('activities', [{ ...activity(), minutes: 'half an hour' }]);
  driver.add('food-logs', meal());
  await phone.actions.refresh();
  expect(phone.state).toMatchObject({ reachable: true, mismatch: expect.stringContaining('cannot read') });
  expect(mealsOn(phone)).toEqual(['Apple']);
});

test.each([
  ['lacks the routes', { status: 404, code: 'not_found' }],
  ['knows an earlier version of them', { status: 409, code: 'server_too_old' }],
])('with a server that %s, writes wait and the app says why', async (_, refusal) => {
  const { api, driver, phone } = await driverWithPhone();
  api.refuse('POST /sync', refusal);
  await phone.actions.save('food-logs', meal());
  await phone.pass(600_000);
  expect(phone.state).toMatchObject({
    reachable: true,
    mismatch: expect.stringContaining('older than this app'),
  });
  expect(phone.outbox).toMatchObject({ waiting: [{}], refused: [], stuck: undefined });

  api.heal();
  await phone.pass(60_000);
  expect([names(driver.records('food-logs')), phone.state.mismatch]).toEqual([['Apple'], null]);
});

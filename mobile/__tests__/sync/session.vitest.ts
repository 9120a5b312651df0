import { expect, test } from 'vitest';
import { standingOf } from '@/sync/views/profileViews';
import { FakeApi } from '../support/fakeApi';
import { meal } from './support/entries';
import { driverWithPhone, names, signedInPhone } from './support/onFake';
import { drain, Phone } from './support/Phone';

async function signedOutWithWaitingMeal() {
  const setting = await driverWithPhone();
  await setting.phone.actions.save('food-logs', meal('Private'));
  setting.api.endSignIns(setting.driver);
  await setting.phone.pass();
  return setting;
}

test('a start opens the diary without a request', async () => {
  const { api, phone } = await driverWithPhone();
  const before = api.requests.length;
  await phone.start();
  expect(standingOf(phone.state)).toEqual({ role: 'driver', needsOnboarding: false });
  expect(phone.records('weights')).toMatchObject([{ kg: 80 }]);
  expect(api.requests).toHaveLength(before);
});

test('a revoked sign-in wipes the pages and the token, keeps the outbox, and sending resumes after sign-in', async () => {
  const { api, driver, phone } = await signedOutWithWaitingMeal();
  expect([phone.store.keys(':page:'), phone.keychain]).toEqual([[], null]);
  expect([...phone.store.values.values()].join()).not.toContain('passwordCheck');
  await phone.start();
  expect(phone.session.state.get()).toMatchObject({ status: 'signedOut', endedFor: driver.email });

  await signedInPhone(api, driver, phone);
  expect(names(driver.records('food-logs'))).toEqual(['Private']);
});

test.each([0, 1, 2, 3, 4])(
  'a kill at write %i of a colleague’s sign-in mixes no accounts',
  async (writes) => {
    const { api, phone } = await signedOutWithWaitingMeal();
    const colleague = api.addDriver();
    phone.writesUntilKill = writes;
    void phone.session.actions.signIn(colleague);
    await drain();
    expect(phone.status).toBe('dead');
    await phone.start();
    await phone.pass();
    expect(colleague.records('food-logs')).toEqual([]);
    expect(phone.store.keys(':outbox:')).toHaveLength(1);
  },
);

test('a token that an earlier install left in the keychain signs nobody in, and is removed', async () => {
  const { api, phone } = await driverWithPhone();
  const reinstalled = Object.assign(new Phone(api), { keychain: phone.keychain });
  await reinstalled.start();
  expect([reinstalled.status, reinstalled.keychain]).toEqual(['signedOut', null]);
});

test('a backup restored beside someone else’s token does not use it', async () => {
  const { api, phone } = await driverWithPhone();
  phone.keychain = (await signedInPhone(api, api.addDriver())).keychain;
  await phone.start();
  expect(phone.status).toBe('signedOut');
});

test('signing out works offline and leaves nothing, even if an answer arrives afterwards', async () => {
  const { api, driver, phone } = await driverWithPhone();
  let release;
  api.fail('POST');
  api.disturb(
    'POST /sync/check',
    1,
    (answer) => new Promise((resolve) => (release = () => resolve(answer()))),
  );
  await phone.actions.save('food-logs', meal());
  void phone.actions.refresh();
  await phone.pass();
  await phone.session.actions.signOut();

  driver.changeProfile({ heightCm: 190 });
  release();
  const requestsMade = api.requests.length;
  await phone.pass(600_000);
  expect([phone.store.keys(), api.openStreams]).toEqual([[], 0]);
  expect(api.requests.slice(requestsMade).filter(({ path }) => path !== '/auth/logout')).toEqual([]);
});

test('a late 401 for the last user does not sign the next one out', async () => {
  const { api, phone } = await driverWithPhone();
  let release;
  api.disturb(
    'POST /sync/check',
    1,
    (answer) => new Promise((resolve) => (release = () => resolve(answer()))),
  );
  void phone.actions.refresh();
  await phone.pass();
  await phone.session.actions.signOut();
  await phone.session.actions.signIn(api.addDriver());
  release();
  await phone.pass();
  expect(phone.status).toBe('signedIn');
});

test('a sign-in does not wait for a diary that is slow to come', async () => {
  const api = new FakeApi();
  const phone = await new Phone(api).start();
  api.disturb('POST /sync', Infinity, () => new Promise(() => undefined));
  void phone.session.actions.signIn(api.addDriver());
  await phone.pass(5000);
  expect(phone.range().status).toBe('loading');
});

test('a sign-in on a full device says so', async () => {
  const api = new FakeApi();
  const phone = await new Phone(api).start();
  phone.store.capacity = 0;
  await expect(phone.session.actions.signIn(api.addDriver())).rejects.toThrow('Free some space');
  expect(phone.status).toBe('signedOut');
});

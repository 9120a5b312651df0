import { expect, test } from 'vitest';
import { ACCOUNT_KEY, settingKey } from '@/storage/keys';
import { profileOf } from '@/sync/views/profileViews';
import { PASSWORD } from '../support/fakeApi';
import { meal } from './support/entries';
import { driverWithPhone, mealsOn, names, signedInPhone } from './support/onFake';
import { TODAY } from './support/Phone';

const statusWith = (api, token) => api.answer({ method: 'GET', path: '/profile', token }).status;

test.each([
  ['a handover', ({ phone }) => phone.session.actions.signOut({ keepUnsent: true }), []],
  ['a revoked sign-in', ({ api, driver }) => api.endSignIns(driver), [ACCOUNT_KEY]],
])('%s keeps waiting writes for their owner, unseen by the next driver', async (_, end, otherKeys) => {
  const { api, driver, phone } = await driverWithPhone();
  await phone.actions.save('food-logs', meal('Private'));
  await end({ api, driver, phone });
  await phone.pass();
  expect(phone.store.keys()).toEqual([...otherKeys, expect.stringContaining(':outbox:')]);

  const colleague = api.addDriver();
  await signedInPhone(api, colleague, phone);
  expect([mealsOn(phone), phone.state.outbox, colleague.records('food-logs')]).toEqual([[], [], []]);
  await phone.session.actions.signOut();
  await signedInPhone(api, driver, phone);
  expect(names(driver.records('food-logs'))).toEqual(['Private']);
});

test.each([false, true])(
  'a token signed out offline is revoked once there is signal (restart: %s)',
  async (restarts) => {
    const { api, phone } = await driverWithPhone();
    const { token } = phone.diary.connection;
    api.fail();
    await phone.session.actions.signOut();
    if (restarts) await phone.start();
    await phone.pass();
    expect([phone.status, statusWith(api, token)]).toEqual(['signedOut', 200]);

    api.heal();
    await phone.pass(10_000);
    expect([statusWith(api, token), phone.keychain]).toEqual([401, null]);
  },
);

test.each(['signOut', 'deleteAccount'])('after %s no key names the user', async (action) => {
  const { driver, phone } = await driverWithPhone();
  for (const name of [`nightShiftOffered.${driver.uid}`, 'scheme'])
    phone.store.values.set(settingKey(name), 'yes');
  await phone.session.actions[action](action === 'deleteAccount' ? PASSWORD : undefined);
  expect(phone.store.keys()).toEqual([settingKey('scheme')]);
});

test('an account that was deleted elsewhere leaves nothing, not even a waiting meal', async () => {
  const { api, driver, phone } = await driverWithPhone();
  await phone.actions.save('food-logs', meal());
  api.deleteAccount(driver);
  await phone.pass();
  expect(phone.session.state.get()).toEqual({
    status: 'signedOut',
    ending: 'account_deleted',
    endedFor: null,
  });
  expect([phone.store.keys(), phone.keychain]).toEqual([[], null]);
});

test('a phone that loses the reply to its own deletion finds out by itself', async () => {
  const { api, phone } = await driverWithPhone();
  api.loseReply('DELETE /account');
  await expect(phone.session.actions.deleteAccount(PASSWORD)).rejects.toThrow('cannot be reached');
  await phone.pass();
  expect([phone.session.state.get().ending, phone.store.keys()]).toEqual(['account_deleted', []]);
});

test('a changed address reaches the stored account of both phones', async () => {
  const { api, driver, phone } = await driverWithPhone();
  const other = await signedInPhone(api, driver);
  await phone.session.actions.changeAccount({ password: PASSWORD, email: 'new@example.org' });
  await other.actions.refresh();
  for (const each of [phone, other]) {
    await each.start();
    expect([each.state.account.email, profileOf(each.state, TODAY).email]).toEqual([
      'new@example.org',
      'new@example.org',
    ]);
  }
});

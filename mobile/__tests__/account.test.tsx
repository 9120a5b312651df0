import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as server from '@/sync/api/serverAddress';
import { api, letTimePass, startApp, startAppAs } from './support/appOnFake';
import { PASSWORD } from './support/fakeApi';
import { press, type } from './support/screen';

const today = () => screen.findByRole('heading', { name: 'Today' });

async function signIn({ email, password }) {
  await type('E-mail', email);
  await type('Password', password);
  await press('Sign in');
}

test('signing in takes an e-mail as a phone keyboard types it, and keeps the token in the keychain', async () => {
  const driver = api.addDriver();
  await startApp();
  await signIn({ email: ` ${driver.email.toUpperCase()} `, password: PASSWORD });
  await today();
  const { token } = api.requests.at(-1);
  expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall[1]).toContain(token);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
});

test('a failed sign-in shows the reason and keeps the form', async () => {
  const driver = api.addDriver();
  await startApp();
  await signIn({ email: driver.email, password: 'not the password' });
  await screen.findByText('The e-mail address or the password is wrong.');

  api.fail();
  await press('Sign in');
  await screen.findByText(/This needs a connection/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(driver.email);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('not the password');
});

test('registering shows the privacy note, checks the fields and leads to onboarding', async () => {
  const app = await startApp();
  await press('Register');
  expect(screen.getByText(/whoever runs the server’s database can read it/)).toBeOnTheScreen();

  await type('E-mail', 'new.example.org');
  await press('Create account');
  await screen.findByText('Enter an e-mail address like name@example.org.');
  await type('E-mail', 'new@example.org');
  await type('Password', 'short');
  await press('Create account');
  await screen.findByText('The password needs at least 8 characters.');
  expect(api.requests).toEqual([]);

  await type('Password', PASSWORD);
  await press('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  await press('Create account');
  await letTimePass();
  expect(app.getPathname()).toBe('/onboarding');
});

test('a join link opens the registration, and sends its code along', async () => {
  await startApp('/sign-in?join=abcd-2345');
  await type('E-mail', 'new@example.org');
  await type('Password', PASSWORD);
  expect(screen.queryByLabelText('Join code')).toBeNull();
  await press('Create account');
  await letTimePass();
  expect(api.requests[0]).toMatchObject({ path: '/auth/register', body: { joinCode: 'ABCD2345' } });
});

test('without a link, the app of a company’s server asks for the join code', async () => {
  const address = jest.spyOn(server, 'serverAddress').mockReturnValue('https://health.example.org');
  await startApp();
  await press('Register');
  expect(screen.getByLabelText('Join code')).toBeOnTheScreen();
  address.mockRestore();
});

test.each([
  ['email', /a code is on its way by e-mail/],
  ['administrator', /Ask your administrator for a reset code/],
])('a reset by %s sets the password and signs in', async (delivery, instruction) => {
  const driver = api.addDriver();
  api.resetDelivery = delivery;
  await startApp();
  await type('E-mail', driver.email);
  await press('Forgot password?');
  await press('Get a code');
  await screen.findByText(instruction);

  const code = api.issueResetCode(driver.email);
  await type('Code', 'WRONG');
  await type('New password', 'a fresh password');
  await press('Set password');
  await screen.findByText('That code is wrong or no longer valid.');
  await type('Code', ` ${code.slice(0, 4).toLowerCase()}-${code.slice(4)} `);
  await press('Set password');
  await today();
  expect(driver.password).toBe('a fresh password');
});

test('a 401 opens sign-in with the e-mail filled in', async () => {
  const driver = api.addDriver();
  await startAppAs(driver);
  api.endSignIns(driver);
  await screen.findByText(/You were signed out/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(driver.email);
});

test('signing out revokes the token and wipes the device and its reminders', async () => {
  await startAppAs(api.addDriver(), '/settings');
  const { token } = api.requests.at(-1);
  await letTimePass();
  jest.mocked(Notifications.cancelAllScheduledNotificationsAsync).mockClear();
  await press(/^Sign out/);
  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('');
  await letTimePass();
  expect(api.answer({ method: 'GET', path: '/profile', token }).status).toBe(401);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

test('deleting the account needs the password and a connection', async () => {
  const driver = api.addDriver();
  await startAppAs(driver, '/delete-account');
  await type('Password', 'not the password');
  await press('Delete my account');
  await screen.findByText('The password is wrong.');

  api.fail('DELETE /account', 1);
  await type('Password', PASSWORD);
  await press('Delete my account');
  await screen.findByText(/This needs a connection/);
  expect(api.accounts.size).toBe(1);

  await press('Delete my account');
  await screen.findByText('Account deleted');
  expect(api.accounts.size).toBe(0);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a profile change that the server refused opens for fixing, with what was typed', async () => {
  const driver = api.addDriver();
  await startAppAs(driver, '/my-profile');
  api.refuseWrites('profile', { times: 1 });
  await type('Height', '183');
  await press('Save');
  await letTimePass();

  await startApp('/my-profile');
  expect(await screen.findByLabelText('Height')).toHaveDisplayValue('180');
  await startApp('/not-saved');
  await press(/^Fix/);
  expect(await screen.findByLabelText('Height')).toHaveDisplayValue('183');
  await press('Save');
  await letTimePass();
  expect(driver.profile.heightCm).toBe(183);
  expect(screen.queryByRole('button', { name: /^Fix/ })).toBeNull();
});

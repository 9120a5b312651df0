import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { kcalOnly, logFood } from './support/diary';
import { expect, expectUsableScreen, newEmail, PASSWORD, signIn, test, TODAY } from './support/fixtures';
import { control, field, fillIn, tap } from './support/screen';
import { expectToday, userKeys } from './support/syncSteps';

const loseNextReply = (page, url) =>
  page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

test('check 12: after deleting the account, signing in fails and the records are gone', async ({
  page,
  server,
  newDriver,
}) => {
  const driver = await newDriver();
  await logFood(driver, `${TODAY}T08:00`, kcalOnly('Telltale porridge', 300));
  const isOnDisk = () =>
    readdirSync(server.dataDir).some((file) =>
      readFileSync(join(server.dataDir, file)).includes('Telltale porridge'),
    );
  expect(isOnDisk()).toBe(true);

  await signIn(page, driver);
  await tap(page, 'Settings', 'tab');
  await tap(page, /^Delete account/);
  await fillIn(page, { Password: 'not the password' });
  await tap(page, 'Delete my account');
  await expect(page.getByRole('alert')).toHaveText('The password is wrong.');
  await expectUsableScreen(page);
  await fillIn(page, { Password: driver.password });
  await tap(page, 'Delete my account');
  await expect(page.getByText('Account deleted')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue('');
  expect([await userKeys(page), isOnDisk()]).toEqual([[], false]);

  await fillIn(page, { 'E-mail': driver.email, Password: driver.password });
  await tap(page, 'Sign in');
  await expect(page.getByText('The e-mail address or the password is wrong.')).toBeVisible();
});

test('registration shows the privacy note, and the reason when an address is taken', async ({
  page,
  newDriver,
}) => {
  const { email, password } = await newDriver();
  await page.goto('/');
  await expect(control(page, 'Sign in')).toBeVisible();
  await expectUsableScreen(page);
  await tap(page, 'Register');
  await expect(control(page, 'Your privacy', 'heading')).toBeVisible();
  await fillIn(page, { 'E-mail': email, Password: password });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('already an account');
  await expectUsableScreen(page);

  await tap(page, 'I already have an account');
  await tap(page, 'Sign in');
  await expectToday(page);
});

test.describe('away from the server’s own machine', () => {
  test.use({ extraHTTPHeaders: { 'x-forwarded-for': '192.0.2.1' } });

  test('the join link leaves only an e-mail and a password to type', async ({ page, server }) => {
    await page.goto(/http\S+/.exec(await server.cli('join-code', '--url', server.url))[0]);
    await fillIn(page, { 'E-mail': newEmail(), Password: PASSWORD });
    await expect(field(page, 'Join code')).toBeHidden();
    await tap(page, 'Create account');
    await expect(page).toHaveURL(/onboarding/);
  });

  test('an outdated link asks for the code, and keeps what was typed', async ({ page, server }) => {
    await page.goto('/sign-in?join=OUTDATED');
    await fillIn(page, { 'E-mail': newEmail(), Password: PASSWORD });
    await tap(page, 'Create account');
    await expect(page.getByRole('alert')).toContainText('wrong or out of date');
    await expectUsableScreen(page);
    await fillIn(page, { 'Join code': (await server.cli('join-code')).split('\n').at(-1).toLowerCase() });
    await tap(page, 'Create account');
    await expect(page).toHaveURL(/onboarding/);
  });
});

test('a driver changes the e-mail and the password in Settings, and signs in with both', async ({
  page,
  driver,
  openPhone,
}) => {
  const changed = { email: newEmail(), password: 'a fresh password' };
  await tap(page, 'Settings', 'tab');
  await tap(page, 'Change e-mail');
  await fillIn(page, { 'New e-mail': 'someone@gmailcom', Password: driver.password });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('like name@example.org');
  await expectUsableScreen(page);
  await fillIn(page, { 'New e-mail': changed.email });
  await tap(page, 'Save');
  await expect(control(page, /^Sign out/)).toContainText(changed.email);

  await tap(page, 'Change password');
  await fillIn(page, { 'Current password': driver.password, 'New password': changed.password });
  await expectUsableScreen(page);
  await loseNextReply(page, '**/account');
  await tap(page, 'Save');
  await expect(page.getByText(/cannot be reached/)).toBeVisible();
  await field(page, 'New password').press('Enter');
  await expect(page.getByText('Password changed')).toBeVisible();
  await signIn(await openPhone(), changed);
});

test('when the reply to a reset is lost, trying again signs in', async ({ page, server, newDriver }) => {
  const { email } = await newDriver();
  const code = (await server.cli('reset-code', email)).split('\n').at(-1);
  await page.goto('/reset-password');
  await tap(page, 'I already have a code');
  await fillIn(page, { 'E-mail': email, Code: code, 'New password': 'a fresh password' });
  await loseNextReply(page, '**/auth/reset/confirm');
  await tap(page, 'Set password');
  await expect(page.getByText(/cannot be reached/)).toBeVisible();
  await field(page, 'New password').press('Enter');
  await expectToday(page);
});

test('a forgotten password is reset with the administrator’s code, which signs other phones out', async ({
  page: oldPhone,
  driver,
  server,
  openPhone,
}) => {
  const page = await openPhone();
  await page.goto('/');
  await fillIn(page, { 'E-mail': driver.email });
  await tap(page, 'Forgot password?');
  await tap(page, 'Get a code');
  await expect(page.getByText(/Ask your administrator for a reset code/)).toBeVisible();
  expect(page.url()).not.toContain('example.org');
  await expectUsableScreen(page);

  const code = (await server.cli('reset-code', driver.email)).split('\n').at(-1);
  await fillIn(page, { Code: code.toLowerCase(), 'New password': 'a fresh password' });
  await tap(page, 'Set password');
  await expectToday(page);
  await expect(field(oldPhone, 'E-mail')).toHaveValue(driver.email);
});

test('a new editor sets a first password with the code that add-editor printed', async ({ page, server }) => {
  const code = (await server.cli('add-editor', 'first-editor@example.org')).split('\n').at(-1);
  await page.goto('/reset-password');
  await tap(page, 'I already have a code');
  await fillIn(page, {
    'E-mail': 'first-editor@example.org',
    Code: code,
    'New password': 'a first password',
  });
  await tap(page, 'Set password');
  await expect(control(page, 'Editor', 'tab')).toBeVisible();
});

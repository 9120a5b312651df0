import { addBlock, expectBlocks } from './blockSteps';
import { unfold } from './foodSteps';
import { kcalOnly, logFood } from './support/diary';
import { expect, expectUsableScreen, signIn, test, TODAY } from './support/fixtures';
import { control, field, figure, fillIn, tap } from './support/screen';
import {
  comeToForeground,
  cutOffApi,
  expectStoredKcal,
  expectToday,
  logKcal,
  signOut,
  userKeys,
} from './support/syncSteps';

test('a second device gets the diary, and a deletion there reaches the first', async ({
  page,
  driver,
  openPhone,
}) => {
  await logKcal(page, 450);
  await expectStoredKcal(driver, [450]);
  const second = await openPhone();
  await signIn(second, driver);
  await unfold(second, 'Lunch');
  await control(second, /, 450 kcal$/)
    .last()
    .click();
  await tap(second, 'Delete');
  await expectStoredKcal(driver, []);

  await comeToForeground(page);
  await expect(figure(page, 'Intake: 0 kcal')).toBeVisible();
});

test('a start downloads no weights that the device already has', async ({ page, driver: _driver }) => {
  await page.getByRole('button', { name: /^Weight \d/ }).waitFor();
  await page.reload({ waitUntil: 'commit' });
  const answer = await page.waitForResponse('/sync/check');
  expect((await answer.json()).changed).toEqual({});
  await expect(page.getByRole('button', { name: /^Weight 80\.0 kg/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Sync/ })).toBeHidden();
});

test('a lost reply doubles no meal', async ({ page, driver }) => {
  await page.route('**/sync/writes', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const replay = page.waitForResponse('/sync/writes');
  await logKcal(page, 450);
  expect((await replay).status()).toBe(200);
  await expectStoredKcal(driver, [450]);
  await expect(figure(page, 'Intake: 450 kcal')).toBeVisible();
});

test('if the network code fails to download, logging works and is sent later', async ({ page, driver }) => {
  await page.route('**/network-*.js', (route) => route.abort());
  await page.reload();
  await logKcal(page, 450);
  await expect(control(page, 'Sync: 1 waiting')).toBeVisible();
  await page.unroute('**/network-*.js');
  await expectStoredKcal(driver, [450]);
});

test('a second tab takes over the waiting writes, and the first can take them back', async ({
  page,
  context,
  driver,
}) => {
  const reconnect = await cutOffApi(context);
  await logKcal(page, 100);
  await tap(page, 'Add weight');
  await fillIn(page, { Weight: '79.4' });

  const second = await context.newPage();
  await second.goto('/');
  await logKcal(second, 200);
  await expect(control(page, 'Open in another tab', 'heading')).toBeVisible();

  await tap(page, 'Use it here');
  await expect(control(second, 'Open in another tab', 'heading')).toBeVisible();
  await expect(field(page, 'Weight')).toHaveValue('79.4');
  await reconnect();
  await expectStoredKcal(driver, [100, 200]);
});

test('a forced sign-out keeps waiting writes from a colleague, and sends them for their owner', async ({
  page,
  driver,
  newDriver,
}) => {
  await logFood(driver, `${TODAY}T08:00`, kcalOnly('Private porridge', 100));
  await comeToForeground(page);
  await expect(figure(page, 'Intake: 100 kcal')).toBeVisible();
  const reconnect = await cutOffApi(page);
  await logKcal(page, 450);
  await tap(page, 'Add weight');
  await fillIn(page, { Weight: '79.4' });
  await tap(page, 'Save');
  await expect(control(page, 'Replace')).toBeVisible();
  const { token } = await page.evaluate(() => JSON.parse(localStorage['driver-health:1:token']));
  await page.request.post('/auth/logout', { headers: { authorization: `Bearer ${token}` } });
  await reconnect();
  await expect(field(page, 'E-mail')).toHaveValue(driver.email);
  await expect(page.getByText(/79\.4/), 'the open question has gone too').toHaveCount(0);
  await expectUsableScreen(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Private porridge');

  const colleague = await newDriver();
  await signIn(page, colleague);
  await expect(figure(page, 'Intake: 0 kcal')).toBeVisible();
  await logKcal(page, 200);
  await expectStoredKcal(colleague, [200]);
  await expect
    .poll(async () => (await userKeys(page)).filter((key) => key.includes(':outbox:')))
    .toHaveLength(1);
  await signOut(page);

  await signIn(page, driver);
  await expect(figure(page, 'Intake: 550 kcal')).toBeVisible();
  await expectStoredKcal(driver, [100, 450]);
});

test('signing out of a shared device asks about waiting writes, and leaves nothing behind', async ({
  page,
  driver,
}) => {
  const reconnect = await cutOffApi(page);
  await logKcal(page, 450);
  await signOut(page);
  await expect(control(page, '1 change not sent yet', 'heading')).toBeVisible();
  await tap(page, 'Stay signed in');
  await tap(page, /^Sign out/);
  await tap(page, 'Discard and sign out');
  await expect(field(page, 'E-mail')).toHaveValue('');
  await page.goBack();
  await expect(page.getByText('450')).toHaveCount(0);

  await reconnect();
  await expect.poll(() => userKeys(page)).toEqual([]);
  await signIn(page, driver);
  await expect(figure(page, 'Intake: 0 kcal')).toBeVisible();
});

test('Not saved: the driver picks between two weights, and fixes a shift that overlaps', async ({
  page,
  newDriver,
}) => {
  const driver = await newDriver({ weighedOn: '2025-03-05' });
  await signIn(page, driver);
  const reconnect = await cutOffApi(page);
  await tap(page, 'Add weight');
  await fillIn(page, { Weight: '79.4' });
  await tap(page, 'Save');
  await tap(page, 'Add shift');
  await fillIn(page, { Start: '05:00', End: '11:00' });
  await tap(page, /^Save/);
  await expectToday(page);
  await driver.api.add('/weights', { date: TODAY, kg: 81 });
  await addBlock(driver, 'work', '12T10:00', '12T14:00');
  await reconnect();

  await tap(page, 'Sync: 2 not saved');
  await expect(
    page.getByText('This overlaps your shift on Wed 12 Mar, 10:00–14:00.', { exact: true }),
  ).toBeVisible();
  await expectUsableScreen(page);
  await tap(page, 'Keep 79.4 kg');
  await tap(page, 'Fix Shift 05:00–11:00');
  await expect(field(page, 'Start')).toHaveValue('05:00');
  await fillIn(page, { End: '09:00' });
  await tap(page, /^Save/);

  await expect(page.getByText('Everything is saved')).toBeVisible();
  await expectBlocks(driver, ['work 12T05:00 12T09:00', 'work 12T10:00 12T14:00']);
  expect(await driver.api.get(`/weights?from=${TODAY}`)).toMatchObject([{ kg: 79.4 }]);
});

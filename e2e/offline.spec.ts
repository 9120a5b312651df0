import { unfold } from './foodSteps';
import { expect, expectUsableScreen, signIn, test, waitForOfflineCopy } from './support/fixtures';
import { control, figure, fillIn, tap } from './support/screen';
import { expectStoredKcal, expectToday, logKcal } from './support/syncSteps';

test.use({ serviceWorkers: 'allow' });

test('check 4: a custom food and its log made in airplane mode appear, and reach the database', async ({
  page,
  context,
  driver,
}) => {
  await waitForOfflineCopy(page);
  await context.setOffline(true);
  await tap(page, 'Add food');
  await fillIn(page, { 'Search foods': 'Depot stew' });
  await tap(page, 'Create custom food');
  await fillIn(page, { 'kcal per 100 g': '110' });
  await tap(page, 'Save food');
  await fillIn(page, { Grams: '300' });
  await tap(page, 'Save');
  await expect(page.getByText('Saved on this device, will sync')).toBeVisible();
  await unfold(page, 'Lunch');
  await expect(control(page, /^Depot stew, .*330 kcal/)).toBeVisible();
  await tap(page, 'Add food');
  await expect(control(page, 'Edit Depot stew')).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Sync: 2 waiting');
  await expect(page.getByText(/^The server cannot be reached/)).toBeVisible();
  await expectUsableScreen(page);
  expect(await driver.api.get('/foods')).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByText('Everything is saved')).toBeVisible();
  const [food, ...others] = await driver.api.get('/foods');
  expect([food.name, others]).toEqual(['Depot stew', []]);
  expect(await driver.api.get('/food-logs')).toMatchObject([{ foodId: food.id, grams: 300, kcal: 330 }]);
});

test('a cold start with the server down opens the diary, and what is logged arrives once it is back', async ({
  page,
  context,
  server,
  newDriver,
}) => {
  const driver = await newDriver();
  await signIn(page, driver);
  await logKcal(page, 100);
  await expectStoredKcal(driver, [100]);
  await waitForOfflineCopy(page);
  await server.stop();
  await page.close();

  const restarted = await context.newPage();
  await restarted.goto('/');
  await expectToday(restarted);
  await expect(figure(restarted, 'Intake: 100 kcal')).toBeVisible();
  await logKcal(restarted, 200);
  await restarted.reload();
  await expect(figure(restarted, 'Intake: 300 kcal')).toBeVisible();
  await expect(control(restarted, 'Sync: 1 waiting')).toBeVisible();

  await restarted.getByLabel(/^Date: /).fill('2021-06-01');
  await expect(restarted.getByText('Not on this device')).toBeVisible();

  await server.start();
  await expectStoredKcal(driver, [100, 200]);
  await expect(restarted.getByText(/^Nothing logged/)).toBeVisible();
  await expect(control(restarted, /^Sync/)).toHaveCount(0);
});

import { rmSync } from 'node:fs';
import { logFood } from './support/diary';
import { expect, expectUsableScreen, signIn, test, TODAY } from './support/fixtures';
import { control, field, figure, fillIn, tap } from './support/screen';
import { cutOffApi, expectToday, logKcal } from './support/syncSteps';

test('an edit merges with another device’s, and the driver chooses where they clash', async ({
  page,
  newDriver,
}) => {
  const driver = await newDriver();
  const { editedAt: _editedAt, ...apple } = await logFood(driver, `${TODAY}T10:00`, {});
  await signIn(page, driver);
  await page.goto(`/edit-food?id=${apple.id}&date=${TODAY}`);
  await fillIn(page, { Grams: '300' });
  await driver.api.put(`/food-logs/${apple.id}`, { ...apple, grams: 100, meal: 'lunch' });
  await tap(page, 'Save');

  await tap(page, 'Sync: 1 not saved');
  await expect(control(page, 'Keep 100 g, 52 kcal')).toBeVisible();
  await expectUsableScreen(page);
  await tap(page, 'Keep 300 g, 156 kcal');
  await expect.poll(() => driver.api.get('/food-logs')).toMatchObject([{ grams: 300, meal: 'lunch' }]);
});

test('a double tap answers one question, and Undo asks it again', async ({ page, newDriver }) => {
  const driver = await newDriver({ weighedOn: '2025-03-05' });
  await signIn(page, driver);
  const reconnect = await cutOffApi(page);
  for (const date of ['2025-03-11', TODAY]) {
    await page.goto(`/add-weight?date=${date}`);
    await fillIn(page, { Weight: '79.4' });
    await tap(page, 'Save');
    await expectToday(page);
    await driver.api.add('/weights', { date, kg: 81 });
  }
  await reconnect();

  await tap(page, 'Sync: 2 not saved');
  await control(page, 'Keep 79.4 kg').first().dblclick({ delay: 60 });
  const kgs = async () => (await driver.api.get('/weights')).map(({ kg }) => kg);
  await expect.poll(kgs).toEqual([80, 79.4, 81]);
  await tap(page, 'Undo');
  await expect(control(page, 'Keep 79.4 kg')).toHaveCount(2);
  await expect.poll(kgs).toEqual([80, 81, 81]);
});

test.describe('on the real clock', () => {
  test.use({ now: null });

  test('a clock that is a year fast gets a warning, and its meal can be moved', async ({
    page,
    driver: _driver,
  }) => {
    await page.clock.setSystemTime(Date.now() + 365 * 86_400_000);
    await page.reload();
    await logKcal(page, 450);
    await tap(page, 'Sync: Wrong clock');
    await expect(page.getByText(/^This device’s clock is (1 year|12 months) fast/)).toBeVisible();
    await expectUsableScreen(page);

    await page.clock.setSystemTime(Date.now());
    await page.goto('/');
    await tap(page, 'Sync: Check dates');
    await tap(page, /^Move to today/);
    await page.goBack();
    await expect(figure(page, 'Intake: 450 kcal')).toBeVisible();
  });
});

test('after the server lost everything, registering again brings the diary back', async ({
  page,
  driver,
  server,
}) => {
  await logKcal(page, 100);
  await expect.poll(() => driver.api.get('/food-logs')).toHaveLength(1);
  await server.stop();
  await logKcal(page, 200);
  rmSync(server.dataDir, { recursive: true });
  await server.start();

  await expect(page.getByText(/your diary is kept on this device/)).toBeVisible({ timeout: 30_000 });
  await tap(page, 'Register');
  await expect(field(page, 'E-mail')).toHaveValue(driver.email);
  await fillIn(page, { Password: driver.password });
  await tap(page, 'Create account');
  await tap(page, 'Upload my diary');
  await expect(figure(page, 'Intake: 300 kcal')).toBeVisible();
  await expect(page.getByText('Your diary is back')).toBeVisible();
  await expect(control(page, /^Sync/)).toHaveCount(0);
});

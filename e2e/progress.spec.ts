import { addBlock, fillTimes, openProgress, pickDate, save } from './blockSteps';
import { expect, expectUsableScreen, signIn, test } from './support/fixtures';
import { tap } from './support/screen';

const EMPTY = 'Log at least 3 days to see analysis';

async function sleepThreeNights(page, driver, start, end) {
  for (const day of ['10', '11', '12']) {
    await tap(page, 'Add sleep');
    await expect(page.getByRole('heading', { name: 'Add sleep' })).toBeVisible();
    await pickDate(page, `2025-03-${day}`);
    await fillTimes(page, start, end);
    await save(page);
  }
  await expect.poll(() => driver.api.get('/time-blocks')).toHaveLength(3);
  await openProgress(page, 'Rhythm');
}

test('check 8: with fewer than 3 days of data, Rhythm shows the empty message', async ({
  page,
  newDriver,
}) => {
  const driver = await newDriver();
  await addBlock(driver, 'sleep', '10T23:00', '11T04:00');
  await addBlock(driver, 'sleep', '11T23:00', '12T04:00');
  await signIn(page, driver);
  await openProgress(page, 'Rhythm');
  await expect(page.getByText(EMPTY)).toBeVisible();
  await expect(page.getByTestId('Average sleep')).toHaveCount(0);
  await expectUsableScreen(page);
});

test('check 9: 5 hours of sleep on each of 3 days gives the low-sleep warning', async ({ page, driver }) => {
  await sleepThreeNights(page, driver, '23:00', '04:00');
  await expect(page.getByTestId('Average sleep')).toContainText('5.0 h');
  await expect(page.getByText('Low sleep: under 6 hours on average.')).toBeVisible();
  await expectUsableScreen(page);
});

test('three 7-hour nights give no sleep warning', async ({ page, driver }) => {
  await sleepThreeNights(page, driver, '23:00', '06:00');
  await expect(page.getByTestId('Average sleep')).toContainText(/7\.0 h.*from 3 days/);
  await expect(page.getByText('Low sleep')).toHaveCount(0);
  await page.getByRole('button', { name: /^Shift & Sleep/ }).click();
  await expect(page.getByLabel('Sleep: 14 h')).toBeVisible();
});

test('Energy charts and judges the days with food, over 7 or 30 days', async ({ page, newDriver }) => {
  const driver = await newDriver({ weighedOn: '2025-02-01' });
  const kcalOn = { '02-20': 5000, '03-07': 2600, '03-09': 2600, '03-11': 2600, '03-12': 300 };
  for (const [day, kcal] of Object.entries(kcalOn)) {
    const eatenAt = `2025-${day}T11:00:00+01:00`;
    await driver.api.add('/food-logs', { foodName: 'Canteen', kcal, meal: 'lunch', eatenAt });
  }
  await signIn(page, driver);
  await openProgress(page, 'Energy');
  await expect(page.getByTestId('Assessment')).toContainText(/Balanced.*over 3 days/);
  await expect(page.getByRole('img', { name: /over 7 days/ })).toContainText('2000');
  await expectUsableScreen(page);

  await tap(page, '30 days', 'radio');
  await expect(page.getByTestId('Assessment')).toContainText(/Surplus.*over 4 days/);
});

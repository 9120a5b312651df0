import { addBlock, fillTimes, openProgress, pickDate, save } from './blockSteps';
import { kcalOnly, logFood } from './support/diary';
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
  await expect(page.getByTestId('Average sleep')).toContainText(/from 3 days.*7\.0 h/);
  await expect(page.getByText('Low sleep')).toHaveCount(0);
  await page.getByRole('button', { name: /^Shift & Sleep/ }).click();
  await expect(page.getByLabel('Sleep: 21 h')).toBeVisible();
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
  await expect(page.getByTestId('Assessment')).toContainText(/Balanced.*from 3 days/);
  await expect(page.getByRole('img', { name: /over 7 days/ })).toContainText('2000');
  await expectUsableScreen(page);

  await tap(page, '30 days', 'radio');
  await expect(page.getByTestId('Assessment')).toContainText(/Surplus.*from 4 days/);
});

test('a bar, a row and "Fill in" open their day, and a day left out stays out on another phone', async ({
  page,
  newDriver,
  openPhone,
}) => {
  const driver = await newDriver();
  const kcalOn = { '06': 3100, '07': 3100, '08': 3100, '09': 3100, '10': 20 };
  for (const [day, kcal] of Object.entries(kcalOn))
    await logFood(driver, `2025-03-${day}T12:00`, kcalOnly('Canteen', kcal));
  await signIn(page, driver);
  const ways = {
    '07': () => page.getByTestId('columns').locator('> *').nth(1).click(),
    '08': () => tap(page, /^Sat 8 Mar/),
    '10': () => tap(page, 'Fill in: Mon 10 Mar'),
  };
  for (const [day, open] of Object.entries(ways)) {
    await openProgress(page, 'Energy');
    await open();
    await expect(page.getByLabel(/^Date: /)).toHaveValue(`2025-03-${day}`);
  }

  await openProgress(page, 'Energy');
  await expect(page.getByTestId('Assessment')).toContainText(/Surplus.*from 4 days/);
  await expect(page.getByTestId('Most kcal')).toContainText(/Canteen5 times.*12420 kcal/);
  await expectUsableScreen(page);
  await tap(page, 'Count Sun 9 Mar', 'checkbox');
  await expect.poll(() => driver.api.get('/day-marks')).toHaveLength(1);
  const other = await openPhone();
  await signIn(other, driver);
  await openProgress(other, 'Energy');
  await expect(other.getByTestId('Assessment')).toContainText('from 3 days');
});

test('Rhythm names short sleep before earlies', async ({ page, newDriver }) => {
  const driver = await newDriver();
  for (const day of [3, 4, 5]) {
    await addBlock(driver, 'sleep', `0${day - 1}T22:30`, `0${day}T03:30`);
    await addBlock(driver, 'work', `0${day}T04:30`, `0${day}T12:30`);
    await addBlock(driver, 'sleep', `0${day + 3}T00:00`, `0${day + 3}T08:18`);
  }
  await signIn(page, driver);
  await openProgress(page, 'Rhythm');
  await expect(page.getByText('You sleep 5.0 h before earlies and 8.3 h otherwise.')).toBeVisible();
  await expect(page.getByText('Low sleep: under 6 hours before earlies.')).toBeVisible();
  await expectUsableScreen(page);
});

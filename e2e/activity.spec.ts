import { countTaps, expect, expectUsableScreen, signIn, test, TODAY } from './support/fixtures';
import { control, figure, fillIn, tap } from './support/screen';

const ride = { type: 'Cycling', met: 6.8, minutes: 45, kcal: 408, doneAt: '2025-03-11T17:00:00+01:00' };

test('check 5: 30 minutes of cycling at 80 kg are 272 kcal', async ({ page, driver }) => {
  await tap(page, 'Add activity');
  await fillIn(page, { 'Search activities': 'cycling' });
  await expectUsableScreen(page);
  await tap(page, /^Cycling, 30 min/);
  await tap(page, '45 min', 'radio');
  await expect(figure(page, 'Energy used: 408 kcal')).toBeVisible();
  await fillIn(page, { Minutes: '30' });
  await expect(figure(page, 'Energy used: 272 kcal')).toBeVisible();
  await expectUsableScreen(page);
  await control(page, 'Save').dblclick();
  await expect
    .poll(() => driver.api.get('/activities'))
    .toMatchObject([{ met: 6.8, minutes: 30, kcal: 272 }]);
  await page.goto('/');
  await expect(figure(page, 'Expenditure: 272 kcal')).toBeVisible();
});

test('a recent activity takes 2 taps, with its last duration', async ({ page, newDriver }) => {
  const driver = await newDriver();
  await driver.api.add('/activities', ride);
  await signIn(page, driver);
  const taps = await countTaps(page, async () => {
    await tap(page, 'Add activity');
    await tap(page, 'Add Cycling, 45 min');
    await expect(figure(page, 'Expenditure: 408 kcal')).toBeVisible();
  });
  expect(taps).toBe(2);
});

test('an activity uses the weight of its date, and then keeps its kcal', async ({ page, newDriver }) => {
  const driver = await newDriver({ weighedOn: '2025-03-01' });
  await driver.api.add('/weights', { date: TODAY, kg: 100 });
  await driver.api.add('/activities', { ...ride, type: 'Jogging', met: 7, kcal: 399 });
  await signIn(page, driver);
  await tap(page, 'Previous day');
  await tap(page, 'Add activity');
  await tap(page, 'Add Cycling, 30 min');
  await expect(figure(page, 'Expenditure: 671 kcal')).toBeVisible();

  await tap(page, /^Jogging, 17:00/);
  await fillIn(page, { Time: '18' });
  await tap(page, 'Save');
  await expect(control(page, 'Jogging, 18:00 · 45 min, 399 kcal')).toBeVisible();
});

test('kcal can be typed by hand, within their limits', async ({ page, driver }) => {
  await tap(page, 'Add activity');
  await fillIn(page, { 'Search activities': 'Washing the bus' });
  await tap(page, 'Other activity, with its kcal');
  await fillIn(page, { 'Energy used': '5001', Minutes: '601' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Energy must be between 1 and 5000 kcal.',
    'Duration must be between 1 and 600 minutes.',
  ]);
  await fillIn(page, { 'Energy used': '150', Minutes: '40' });
  await tap(page, 'Save');
  await expect
    .poll(() => driver.api.get('/activities'))
    .toMatchObject([{ type: 'Washing the bus', met: null, minutes: 40, kcal: 150 }]);

  await tap(page, /^Washing the bus/);
  await tap(page, 'Delete');
  await expect(figure(page, 'Expenditure: 0 kcal')).toBeVisible();
  await tap(page, 'Undo');
  await expect(figure(page, 'Expenditure: 150 kcal')).toBeVisible();
});

test('a typed duration is read, and kcal typed once do not replace the calculation', async ({
  page,
  newDriver,
}) => {
  const driver = await newDriver();
  await driver.api.add('/activities', { ...ride, type: 'Walking', met: null, kcal: 100 });
  await signIn(page, driver);
  await tap(page, 'Add activity');
  await fillIn(page, { 'Search activities': 'walked for an hour and a half' });
  await tap(page, /^Add Walking, 1 h 30/);
  await expect
    .poll(() => driver.api.get('/activities'))
    .toContainEqual(expect.objectContaining({ met: 3.5, minutes: 90, kcal: 420 }));
});

test('the usual activity takes 1 tap on Today', async ({ page, newDriver }) => {
  const driver = await newDriver();
  await driver.api.add('/activities', ride);
  await driver.api.add('/activities', { ...ride, doneAt: '2025-03-10T17:00:00+01:00' });
  await signIn(page, driver);
  await tap(page, 'Log Cycling, 45 min');
  await expect(control(page, /^Cycling, .*45 min, 408 kcal/)).toBeVisible();
  await expect(control(page, 'Log Cycling, 45 min')).toBeHidden();
});

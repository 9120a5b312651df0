import { openProgress, save, saveButton } from './blockSteps';
import { countTaps, expect, expectUsableScreen, signIn, test, TODAY } from './support/fixtures';
import { control, field, tap } from './support/screen';

const LAST_WEEK = '2025-03-05';
const rows = (page) => page.getByRole('button', { name: /^\d+\.\d kg, / });

function expectWeights(driver, expected) {
  return expect
    .poll(async () =>
      Object.fromEntries((await driver.api.get('/weights')).map(({ date, kg }) => [date, kg])),
    )
    .toEqual(expected);
}

test('check 6: a second weight for a date asks first, and then replaces the first', async ({
  page,
  driver,
}) => {
  await openProgress(page, 'Weight');
  await tap(page, 'Add weight');
  await field(page, 'Weight').fill('79,4');
  await saveButton(page).click();
  await expect(page.getByRole('heading', { name: /^Replace/ })).toBeVisible();
  await expectWeights(driver, { [TODAY]: 80 });

  await tap(page, 'Replace');
  await expect(rows(page)).toHaveText([/^79\.4 kgToday/]);
  await expectWeights(driver, { [TODAY]: 79.4 });
  await tap(page, 'Undo');
  await expectWeights(driver, { [TODAY]: 80 });
});

test('a weight takes 2 taps, and no chart code is loaded for it', async ({ page, newDriver }) => {
  const scripts = [];
  page.on('request', (request) => scripts.push(request.url()));
  const loadedCharts = () => scripts.some((url) => url.includes('/plots-'));
  const driver = await newDriver({ weighedOn: LAST_WEEK });
  await signIn(page, driver);
  const taps = await countTaps(page, async () => {
    await tap(page, 'Add weight');
    await save(page);
  });
  expect(taps).toBe(2);
  await expectWeights(driver, { [LAST_WEEK]: 80, [TODAY]: 80 });

  expect(loadedCharts()).toBe(false);
  await openProgress(page, 'Weight');
  await expect.poll(loadedCharts).toBe(true);
});

test('the steppers and the dial set the weight, and a double tap saves it once', async ({
  page,
  newDriver,
}) => {
  const driver = await newDriver({ weighedOn: LAST_WEEK });
  await signIn(page, driver);
  await tap(page, 'Add weight');
  await expectUsableScreen(page);
  await control(page, '0.1 kg less').click({ clickCount: 3 });
  await expect(field(page, 'Weight')).toHaveValue('79.7');

  await page.getByTestId('scale-dial').hover({ position: { x: 100, y: 50 } });
  await page.mouse.down();
  await page.getByTestId('scale-dial').hover({ position: { x: 138, y: 50 } });
  await page.mouse.up();
  await expect(page.getByLabel('Since Wed 5 Mar: −0.8 kg')).toBeVisible();

  await saveButton(page).dblclick();
  await expectWeights(driver, { [LAST_WEEK]: 80, [TODAY]: 79.2 });
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('the chart follows its period, and a weight is deleted with Undo', async ({ page, newDriver }) => {
  const driver = await newDriver({ kg: 84, weighedOn: '2025-01-10' });
  await driver.api.add('/weights', { date: LAST_WEEK, kg: 81 });
  await driver.api.add('/weights', { date: TODAY, kg: 80.6 });
  await signIn(page, driver);
  await page.goto('/weight');
  await expect(page.getByLabel('Change: −0.4 kg')).toBeVisible();
  await tap(page, '90 days', 'radio');
  await expect(page.getByLabel('Change: −3.4 kg')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Weight over 90 days, from 3 weighings/ })).toContainText(
    'Feb',
  );
  await expectUsableScreen(page);

  await rows(page).first().click();
  await tap(page, 'Delete');
  await expect(page.getByLabel('Latest: 81.0 kg')).toBeVisible();
  await tap(page, 'Undo');
  await expect(page.getByLabel('Latest: 80.6 kg')).toBeVisible();
  await expectWeights(driver, { '2025-01-10': 84, [LAST_WEEK]: 81, [TODAY]: 80.6 });
});

test('a chart whose code fails to download leaves the screen usable, and follows later', async ({
  page,
  driver,
}) => {
  await page.route('**/plots-*.js', (route) => route.abort());
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().includes('/plots-')),
    page.goto('/weight'),
  ]);
  await expect(rows(page)).toHaveCount((await driver.api.get('/weights')).length);
  await page.unroute('**/plots-*.js');
  await expect(page.getByTestId('weighings')).toHaveAttribute('d', /^M[\d.]+ [\d.]+h0\.01$/);
});

test('Weight tells how a goal is going, says when it is reached, and lets it be removed', async ({
  page,
  newDriver,
}) => {
  const driver = await newDriver({ weighedOn: '2025-02-05', weightGoal: { kg: 77.5, kgPerWeek: 0.5 } });
  const kgOn = {
    '2022-06-01': 90,
    '2025-02-12': 79.5,
    '2025-02-19': 79,
    '2025-02-26': 78.5,
    [LAST_WEEK]: 78,
  };
  for (const [date, kg] of Object.entries(kgOn)) await driver.api.add('/weights', { date, kg });
  await signIn(page, driver);
  await openProgress(page, 'Weight');
  const goal = page.getByTestId('Goal');
  await expect(goal).toContainText(
    /Down 0\.5 kg a week.*On track\. Estimate: .* Mar 2025.*0\.5 kg to go.*2020 kcal/,
  );
  await tap(page, 'All', 'radio');
  await expect(page.getByLabel('Change: −12.0 kg')).toBeVisible();
  await expectUsableScreen(page);

  await tap(page, 'Add weight');
  await field(page, 'Weight').fill('76,5');
  await save(page);
  await expect(goal).toContainText(/reached your goal on 12 Mar 2025.*2540 kcal keeps your weight/);
  await tap(page, /^Goal 77.5 kg/);
  await tap(page, 'Remove goal');
  await save(page);
  await expect(goal).toContainText('Set a goal');
});

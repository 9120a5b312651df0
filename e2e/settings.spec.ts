import { readFile } from 'node:fs/promises';
import { button, choose, goBack, openTab } from './support/content';
import { expect, expectUsableScreen, signIn, test, TODAY } from './support/fixtures';

const snack = (foodName, eatenAt) => ({
  foodId: null,
  foodName,
  kcalPer100g: null,
  grams: null,
  kcal: 300,
  meal: 'snack',
  eatenAt,
});

async function downloadBy(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, buttonName).click()]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

test('the export holds the whole history, and keeps a formula as text', async ({ page, newDriver }) => {
  const driver = await newDriver({ nightShiftAsOneDay: true });
  await driver.api.add('/food-logs', snack('=Käse, alt', '2019-06-04T02:00:00+02:00'));
  await driver.api.add('/time-blocks', {
    kind: 'work',
    start: '2019-06-03T22:00:00+02:00',
    end: '2019-06-04T06:00:00+02:00',
  });
  await signIn(page, driver);
  await openTab(page, 'Settings');
  const { name, text } = await downloadBy(page, 'Export my data');
  expect(name).toBe(`driver-health-${TODAY}.csv`);
  expect(text.startsWith('\uFEFFrecord,diary_day,')).toBe(true);
  expect(text).toContain(`food,2019-06-03,2019-06-04T02:00:00+02:00,,"'=Käse, alt",,snack,,300,`);
  expect(text).toContain('profile,,,,height_cm,180,');
});

test('without the server, the export says that it is partial, and holds waiting writes', async ({
  page,
  newDriver,
  server,
}) => {
  const driver = await newDriver();
  await driver.api.add('/food-logs', snack('Pretzel', `${TODAY}T09:00:00+01:00`));
  await signIn(page, driver);
  await expect(page.getByRole('button', { name: /^Snack.*300 kcal/ })).toBeVisible();
  await openTab(page, 'Settings');
  const nightShift = page.getByRole('switch', { name: 'Keep a night shift on one day' });
  await expect(nightShift).not.toBeChecked();
  await server.stop();
  await nightShift.click();
  await button(page, 'Export my data').click();
  await expect(page.getByText('This export will be partial')).toBeVisible();
  const { name, text } = await downloadBy(page, 'Export what is here');
  expect(name).toBe(`driver-health-${TODAY}-partial.csv`);
  expect(text).toContain('Pretzel');
  expect(text).toContain('night_shift_on_one_day,true');
});

test('a switch is saved to the account', async ({ page, driver }) => {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Keep a night shift on one day' }).click();
  await expect.poll(() => driver.api.get('/profile')).toMatchObject({ nightShiftAsOneDay: true });
});

test('the mode and the accent apply at once and outlast a reload', async ({ page, driver: _ }) => {
  await openTab(page, 'Settings');
  await button(page, 'Appearance').click();
  await choose(page, 'Dark');
  await choose(page, 'Blue');
  const darkLabel = page.getByRole('radio', { name: 'Dark', checked: true }).getByText('Dark');
  await expect(darkLabel).toHaveCSS('color', 'rgb(75, 170, 245)');
  await page.reload();
  await expect(darkLabel).toHaveCSS('color', 'rgb(75, 170, 245)');
});

test('Settings and its pages are usable', async ({ page, driver: _ }) => {
  await openTab(page, 'Settings');
  await expect(page.getByText(/^Driver Health \d+\.\d+\.\d+$/)).toBeVisible();
  await expectUsableScreen(page);
  for (const [row, heading] of [
    ['Appearance', 'Accent'],
    ['Units help', 'Energy: kcal'],
  ]) {
    await button(page, row).click();
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await expectUsableScreen(page);
    await goBack(page);
  }
  await button(page, /^Profile/).click();
  await expect(page).toHaveURL(/my-profile/);
  await goBack(page);
  await button(page, 'Delete account').click();
  await expect(page).toHaveURL(/delete-account/);
});

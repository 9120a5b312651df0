import { unfold } from './foodSteps';
import { kcalOnly, logFood } from './support/diary';
import { expect, expectUsableScreen, signIn, test, TODAY } from './support/fixtures';
import { control, figure, fillIn, tap } from './support/screen';

const block = (kind, start, end) => ({
  kind,
  start: `2025-03-${start}:00+01:00`,
  end: `2025-03-${end}:00+01:00`,
});

test('a full day shows its balance in words, its nutrients, and the last shift and sleep', async ({
  page,
  newDriver,
}) => {
  const driver = await newDriver();
  const longName =
    'Canteen special with dumplings, red cabbage, gravy and a very long name on the menu board';
  await logFood(driver, `${TODAY}T11:00`, { meal: 'lunch', ...kcalOnly(longName, 2200) });
  await logFood(driver, `${TODAY}T07:00`, {
    kcalPer100g: 100,
    grams: 200,
    proteinG: 10,
    fatG: 2,
    carbsG: 11,
  });
  await driver.api.add('/activities', {
    type: 'Cycling',
    met: 6.8,
    minutes: 30,
    kcal: 272,
    doneAt: `${TODAY}T06:00:00+01:00`,
  });
  for (const entry of [
    block('work', '11T06:00', '11T09:30'),
    block('work', '11T14:00', '11T18:00'),
    block('work', '13T06:00', '13T14:00'),
    block('sleep', '11T22:00', '12T05:00'),
    block('sleep', '12T10:00', '12T10:30'),
  ]) {
    await driver.api.add('/time-blocks', entry);
  }
  await signIn(page, driver);

  await expect(page.getByText('472 kcal left')).toBeVisible();
  for (const text of ['Protein: 20 g', 'Fat: 4 g', 'Carbs: 22 g'])
    await expect(figure(page, text)).toBeVisible();
  await expect(page.getByText('No nutrients for 2200 kcal')).toBeVisible();
  await expect(
    control(page, /^Last shift, Yesterday, 06:00–09:30 and 14:00–18:00, 7 h 30 min/),
  ).toBeVisible();
  await expect(control(page, /^Last sleep, .*22:00–05:00.*1 nap, 30 min, 7 h/)).toBeVisible();
  await expectUsableScreen(page);

  await unfold(page, 'Lunch');
  await tap(page, /^Canteen special/);
  await fillIn(page, { Energy: '2800' });
  await tap(page, 'Save');
  await expect(page.getByText('128 kcal over')).toBeVisible();
  await tap(page, 'Undo');
  await expect(page.getByText('472 kcal left')).toBeVisible();
});

test('food known by its kcal alone shows no nutrient as zero', async ({ page, newDriver }) => {
  const driver = await newDriver();
  await logFood(driver, `${TODAY}T11:00`, kcalOnly('Canteen', 700));
  await signIn(page, driver);
  await expect(page.getByText('No nutrients for 700 kcal')).toBeVisible();
  await expect(figure(page, /^(Protein|Fat|Carbs)/)).toHaveCount(0);
});

test('what is left, the next duty, what to log and each meal show without scrolling', async ({
  page,
  newDriver,
}) => {
  const driver = await newDriver();
  for (const day of ['09', '10', '11', '12']) {
    await driver.api.add('/time-blocks', block('work', `${day}T14:00`, `${day}T22:00`));
    for (const [hour, meal] of ['breakfast', 'lunch', 'dinner', 'snack'].entries())
      await logFood(driver, `2025-03-${day}T0${6 + hour}:00`, { meal });
    if (day === '12') continue;
    await logFood(driver, `2025-03-${day}T12:00`, kcalOnly('Canteen', 700));
    await driver.api.add('/time-blocks', block('sleep', `${day}T00:00`, `${day}T05:30`));
  }
  await signIn(page, driver);
  const { y: tabBarTop } = await page.getByRole('tablist').boundingBox();
  for (const shown of [
    page.getByText('2224 kcal left'),
    page.getByText(/^Next 14:00/),
    page.getByText('Did you sleep'),
    control(page, /^Log Canteen/),
    control(page, 'Add food'),
    control(page, /^Snack, 1 food/),
  ]) {
    const { y, height } = await shown.boundingBox();
    expect(y + height).toBeLessThanOrEqual(tabBarTop);
  }
});

test('Undo lies on none of the controls that lead on after a save', async ({ page, driver: _driver }) => {
  await tap(page, 'Previous day');
  await tap(page, 'Add weight');
  await tap(page, 'Save');
  const undo = await control(page, 'Undo').boundingBox();
  for (const name of ['Back to today', 'Next day', 'Add food']) {
    const { y, height } = await control(page, name).boundingBox();
    expect(y + height).toBeLessThan(undo.y);
  }
  expect(undo.y + undo.height).toBeLessThan((await page.getByRole('tablist').boundingBox()).y);
});

test('a deleted entry comes back with Undo, under a new id', async ({ page, newDriver }) => {
  const driver = await newDriver();
  const log = await logFood(driver, `${TODAY}T07:00`);
  await signIn(page, driver);
  await unfold(page, 'Snack');
  await tap(page, /^Apple, raw/);
  await tap(page, 'Delete');
  await expect(page.getByText('Nothing logged today')).toBeVisible();
  await expect.poll(() => driver.api.get('/food-logs')).toEqual([]);
  await tap(page, 'Undo');
  await expect
    .poll(() => driver.api.get('/food-logs'))
    .toMatchObject([{ id: expect.not.stringMatching(log.id), kcal: 94, eatenAt: log.eatenAt }]);
  await expectUsableScreen(page);
});

test('flicking through days never shows another day’s rows', async ({ page, newDriver }) => {
  const driver = await newDriver();
  const days = ['2025-01-02', '2025-01-01', '2024-12-31', '2024-12-30', '2024-12-29'];
  for (const day of days)
    await logFood(driver, `${day}T12:00`, kcalOnly('Canteen', 700 + Number(day.slice(8))));
  await signIn(page, driver);
  await expect(control(page, 'Next day')).toBeDisabled();
  await page.getByLabel(/^Date: /).waitFor();
  await page.evaluate(() => {
    window.mismatches = [];
    new MutationObserver(() => {
      const day = Number(document.querySelector('input[type=date]').value.slice(8));
      const shown = [...document.body.innerText.matchAll(/food · 7(\d\d) kcal/g)].map(([, number]) =>
        Number(number),
      );
      window.mismatches.push(...shown.filter((number) => number !== day));
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });

  await page.getByLabel(/^Date: /).fill(days[0]);
  await control(page, 'Previous day').click({ clickCount: 4 });
  await expect(page.getByText('1 food · 729 kcal')).toBeVisible();
  await control(page, 'Next day').click({ clickCount: 3 });
  await expect(page.getByText('1 food · 701 kcal')).toBeVisible();
  expect(await page.evaluate(() => window.mismatches)).toEqual([]);
  await tap(page, 'Back to today');
  await expect(page.getByText('Nothing logged today')).toBeVisible();
});

test.describe('just before midnight', () => {
  test.use({ now: `${TODAY}T23:50:00+01:00` });

  test('the day rolls over while the app is open', async ({ page, newDriver }) => {
    const driver = await newDriver();
    await logFood(driver, `${TODAY}T23:00`);
    await signIn(page, driver);
    await expect(figure(page, 'Intake: 94 kcal')).toBeVisible();
    await page.clock.fastForward('15:00');
    await expect(page.getByText('Thu 13 Mar')).toBeVisible();
    await expect(figure(page, 'Intake: 0 kcal')).toBeVisible();
  });

  test('a night shift kept on one day holds Today until it ends', async ({ page, newDriver }) => {
    const driver = await newDriver({ nightShiftAsOneDay: true });
    await driver.api.add('/time-blocks', block('work', '12T22:00', '13T06:00'));
    await logFood(driver, `${TODAY}T23:00`, kcalOnly('Soup', 600));
    await signIn(page, driver);
    await expect(figure(page, 'Intake: 600 kcal')).toBeVisible();

    await page.clock.fastForward('02:20:00');
    await expect(page.getByText('Wed 12 Mar, until bedtime')).toBeVisible();
    await tap(page, 'Add food');
    await tap(page, 'Kcal only');
    await fillIn(page, { Energy: '300', Time: '0200' });
    await tap(page, 'Save');
    await expect(figure(page, 'Intake: 900 kcal')).toBeVisible();
    await unfold(page, '\\w+');
    await expect(control(page, 'Canteen food, 02:00, 300 kcal')).toBeVisible();

    await page.clock.fastForward('06:00:00');
    await expect(page.getByText('Thu 13 Mar')).toBeVisible();
    await expect(figure(page, 'Intake: 0 kcal')).toBeVisible();
  });
});

test('the keyboard cannot reach a screen that another covers', async ({ page, driver: _driver }) => {
  const reachable = async () => {
    const labels = new Set();
    for (let presses = 0; presses < 40; presses++) {
      await page.keyboard.press('Tab');
      labels.add(await page.evaluate(() => document.activeElement.ariaLabel));
    }
    return [...labels];
  };
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  expect(await reachable()).not.toContain('Add food');
  await page.getByRole('tab', { name: 'Today' }).click();
  expect(await reachable()).toContain('Add food');
  await page.getByRole('button', { name: 'Add weight', exact: true }).click();
  await page.getByRole('heading', { name: 'Add weight' }).waitFor();
  const onSheet = await reachable();
  expect(onSheet).toContain('Save');
  expect(onSheet.filter((label) => ['Add food', 'Settings'].includes(label))).toEqual([]);
});

import { expectEaten, expectLogs, searchFoods, unfold } from './foodSteps';
import { APPLE, kcalOnly, logFood } from './support/diary';
import { countTaps, expect, expectUsableScreen, signIn, test as base, TODAY } from './support/fixtures';
import { control, figure, fillIn, tap } from './support/screen';

const PORRIDGE = kcalOnly('Porridge', 300);

/** Signed in, with porridge and an apple for breakfast on the last two days. */
const test = base.extend({
  regular: async ({ page, newDriver }, use) => {
    const driver = await newDriver();
    for (const date of ['2025-03-10', '2025-03-11']) {
      await logFood(driver, `${date}T07:00`, { meal: 'breakfast', ...PORRIDGE });
      await logFood(driver, `${date}T07:05`, { meal: 'breakfast' });
    }
    await signIn(page, driver);
    await use(driver);
  },
});

const expectToday = (driver, entries) =>
  expect
    .poll(async () => {
      const logs = await driver.api.get(`/food-logs?from=${TODAY}&to=${TODAY}`);
      return logs.map(({ meal, eatenAt }) => `${meal} ${eatenAt.slice(11, 16)}`);
    })
    .toEqual(entries);

test.describe('at breakfast time', () => {
  test.use({ now: `${TODAY}T07:10:00+01:00` });

  test('the usual meal takes one tap from Today', async ({ page, regular }) => {
    await expect(control(page, /^Log Porridge \+ Apple/)).toBeVisible();
    const taps = await countTaps(page, () => tap(page, /^Log Porridge \+ Apple/));
    expect(taps).toBe(1);
    await expectToday(regular, ['breakfast 07:10', 'breakfast 07:10']);
    await unfold(page, 'Breakfast');
    await expectUsableScreen(page);
  });

  test('a usual food takes one tap, and a double tap logs nothing more', async ({ page, regular }) => {
    await control(page, /^Log Porridge, /).dblclick({ delay: 120 });
    await expect(figure(page, 'Intake: 300 kcal')).toBeVisible();
    await expectToday(regular, ['breakfast 07:10']);
  });
});

test.describe('at 22:15', () => {
  test.use({ now: `${TODAY}T22:15:00+01:00` });

  test('a breakfast that is repeated or added to goes to its usual time', async ({ page, regular }) => {
    await tap(page, 'Repeat last Breakfast');
    await tap(page, 'Add to Breakfast');
    await tap(page, /^Add Banana/);
    await expectToday(regular, Array(3).fill('breakfast 07:00'));
  });
});

test('an earlier breakfast that is repeated at noon stays a breakfast', async ({ page, regular }) => {
  await tap(page, 'Add food');
  await tap(page, 'Repeat Breakfast, Yesterday 07:00');
  await expectToday(regular, ['breakfast 07:00', 'breakfast 07:00']);
});

test('a meal is copied, moved and deleted whole', async ({ page, regular }) => {
  await tap(page, 'Previous day');
  await unfold(page, 'Breakfast');
  await tap(page, 'Copy: Breakfast');
  await expectUsableScreen(page);
  await tap(page, 'Copy to Breakfast, Today');
  await expectToday(regular, ['breakfast 07:00', 'breakfast 07:00']);

  await tap(page, 'Next day');
  await tap(page, 'Move: Breakfast');
  await tap(page, 'Lunch', 'radio');
  await fillIn(page, { Time: '1130' });
  await tap(page, 'Move to Lunch, Today');
  await expectToday(regular, ['lunch 11:30', 'lunch 11:30']);

  await unfold(page, 'Lunch');
  await tap(page, 'Delete: Lunch');
  await expectToday(regular, []);
  await tap(page, 'Undo');
  await expectToday(regular, ['lunch 11:30', 'lunch 11:30']);
});

test('a meal saved from Today is found by search, and pinned with a food', async ({ page, regular }) => {
  await tap(page, 'Previous day');
  await unfold(page, 'Breakfast');
  await tap(page, 'Save as meal: Breakfast');
  await fillIn(page, { Name: 'Early start' });
  await tap(page, 'Save meal');

  await searchFoods(page, 'earl');
  await tap(page, 'Early start, Porridge + Apple · 394 kcal');
  await tap(page, 'Pin');
  await tap(page, 'Back');
  await fillIn(page, { 'Search foods': '2 kiwis' });
  await tap(page, /^Kiwi.*, 2 × /);
  await tap(page, 'Pin');
  await tap(page, 'Back');
  await tap(page, 'Clear search');
  await expect(control(page, /^Add /).nth(0)).toHaveAccessibleName('Add Early start');
  await expect(control(page, /^Add /).nth(1)).toHaveAccessibleName(/^Add Kiwi.*, 2 × /);
  await expect.poll(() => regular.api.get('/pins')).toHaveLength(2);
});

test('a saved meal without one part takes 4 taps, and stays as it was saved', async ({ page, newDriver }) => {
  const driver = await newDriver();
  await driver.api.add('/meals', { name: 'Depot lunch', parts: [APPLE, PORRIDGE, kcalOnly('Pie', 500)] });
  await signIn(page, driver);
  const taps = await countTaps(page, async () => {
    await tap(page, 'Add food');
    await tap(page, /^Depot lunch, /);
    await tap(page, 'Pie', 'checkbox');
    await expectUsableScreen(page);
    await tap(page, 'Add 2 of 3');
    await expect(figure(page, 'Intake: 394 kcal')).toBeVisible();
  });
  expect(taps).toBe(4);
  await expectEaten(driver, (log) => log.foodName, ['Apple, raw', 'Porridge']);
  expect(await driver.api.get('/meals')).toMatchObject([{ parts: [{}, {}, {}] }]);
});

test('a dish logs a serving as one entry, which a later change leaves alone', async ({ page, driver }) => {
  await tap(page, 'Add food');
  await tap(page, 'New meal or dish');
  await tap(page, 'Home-made dish', 'radio');
  await fillIn(page, { Name: 'Compote', 'Add ingredients': '1 kg apples, 600 g apples' });
  await tap(page, 'Add to the list');
  await tap(page, 'Save dish');
  await expect(page.getByRole('alert')).toContainText('Enter the servings');
  await fillIn(page, { Servings: '4', 'Cooked weight': '1,000' });
  await expect(figure(page, 'A serving: 208 kcal')).toBeVisible();
  await expectUsableScreen(page);
  await tap(page, 'Save dish');
  await tap(page, 'Add Compote, serving, 250 g');

  await tap(page, 'Edit Compote');
  await fillIn(page, { 'Cooked weight': '800' });
  await tap(page, 'Save dish');
  await expect.poll(() => driver.api.get('/meals')).toMatchObject([{ cookedGrams: 800 }]);
  await expectLogs(driver, [{ foodName: 'Compote', grams: 250, kcal: 208 }]);
});

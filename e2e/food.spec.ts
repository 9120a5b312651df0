import { expectLogs, searchFoods, unfold } from './foodSteps';
import { kcalOnly, logFood } from './support/diary';
import { countTaps, expect, expectUsableScreen, signIn, test, TODAY } from './support/fixtures';
import { control, field, figure, fillIn, tap } from './support/screen';

async function openApple(page) {
  await searchFoods(page, 'apple');
  await tap(page, 'Apple, raw, medium, 180 g · 94 kcal');
}

test('check 3: 150 g of apple as a snack raises the intake by 1.5 × 52 kcal', async ({ page, driver }) => {
  await openApple(page);
  await fillIn(page, { Grams: '150' });
  await tap(page, 'Snack', 'radio');
  await expect(figure(page, 'Energy: 78 kcal')).toBeVisible();
  await expectUsableScreen(page);
  await tap(page, 'Save');
  await expect(figure(page, 'Intake: 78 kcal')).toBeVisible();
  await expectLogs(driver, [{ foodName: 'Apple, raw', grams: 150, kcal: 78, meal: 'snack' }]);
});

test('a recent food is saved by 2 taps, and a searched one is back on Today in 3', async ({
  page,
  newDriver,
}) => {
  const driver = await newDriver();
  await logFood(driver, '2025-03-11T10:00', { grams: 150 });
  await signIn(page, driver);
  await expect(figure(page, 'Intake: 0 kcal')).toBeVisible();

  const recent = await countTaps(page, async () => {
    await tap(page, 'Add food');
    await tap(page, /^Add Apple, raw, .*150 g/);
    await expectLogs(driver, [{}, { grams: 150 }]);
  });
  await tap(page, 'Done');
  const searched = await countTaps(page, async () => {
    await tap(page, 'Add food');
    await expect(field(page, 'Search foods')).toBeFocused();
    await page.keyboard.type('bananna');
    await tap(page, /^Add Banana, medium/);
    await tap(page, 'Done');
    await expect(control(page, /^Lunch, 2 foods/)).toBeVisible();
  });
  expect({ recent, searched }).toEqual({ recent: 2, searched: 3 });
});

test('1.5 portions apply once: in the preview, the diary, on the server and after another save', async ({
  page,
  driver,
}) => {
  await openApple(page);
  await tap(page, 'More');
  await expect(field(page, 'Grams')).toHaveValue('270');
  await expect(figure(page, 'Energy: 140 kcal')).toBeVisible();
  await control(page, 'Save').dblclick();
  await expectLogs(driver, [{ grams: 270, kcal: 140 }]);

  await page.goto('/');
  await unfold(page, 'Lunch');
  await tap(page, /^Apple, raw, .*270 g, 140 kcal/);
  await expect(field(page, 'Portions')).toHaveValue('1.5');
  await tap(page, 'Dinner', 'radio');
  await tap(page, 'Save');
  await expectLogs(driver, [{ grams: 270, kcal: 140, meal: 'dinner' }]);
});

test('a bad amount or time is explained, and leaving asks before it is lost', async ({ page, driver: _ }) => {
  await openApple(page);
  await fillIn(page, { Grams: '2001', Time: '25:00' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Amount must be between 1 and 2000 g.',
    'Times run from 00:00 to 23:59.',
  ]);
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await expect(field(page, 'Grams')).toHaveValue('2001');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(field(page, 'Search foods')).toHaveValue('apple');
});

test('"Add another" stays, with the meal and time kept, and a double tap adds once', async ({
  page,
  driver,
}) => {
  await openApple(page);
  await tap(page, 'Breakfast', 'radio');
  await fillIn(page, { Time: '447' });
  await tap(page, 'Add another');
  await control(page, /^Add Apple, raw/).dblclick();
  await fillIn(page, { 'Search foods': '2 slices toast' });
  await control(page, /^Add Toast.*2 × /)
    .first()
    .click();
  await expect(field(page, 'Search foods')).toHaveValue('');
  await tap(page, 'Back');
  const sitting = { meal: 'breakfast', eatenAt: `${TODAY}T04:47:00+01:00` };
  await expectLogs(driver, [sitting, sitting, sitting]);
});

test('an earlier meal is repeated in one tap, and undone in one', async ({ page, newDriver }) => {
  const driver = await newDriver();
  await logFood(driver, '2025-03-11T12:10', { meal: 'lunch', ...kcalOnly('Canteen curry', 650) });
  await logFood(driver, '2025-03-11T12:20', { meal: 'lunch' });
  await signIn(page, driver);
  await tap(page, 'Add food');
  await expect(control(page, 'Repeat Lunch, Yesterday 12:10')).toBeVisible();
  await expectUsableScreen(page);
  await tap(page, 'Repeat Lunch, Yesterday 12:10');
  await tap(page, 'Done');
  await expect(figure(page, 'Intake: 744 kcal')).toBeVisible();
  await tap(page, 'Undo');
  await expect(figure(page, 'Intake: 0 kcal')).toBeVisible();
});

test('a kcal-only entry reads 1,200 as 1200', async ({ page, driver }) => {
  await tap(page, 'Add food');
  await tap(page, 'Kcal only');
  await fillIn(page, { Energy: '1,200' });
  await expectUsableScreen(page);
  await tap(page, 'Save');
  await expectLogs(driver, [{ foodId: null, kcalPer100g: null, grams: null, kcal: 1200 }]);
});

test('a custom food takes the search text, and changing or deleting it changes no log', async ({
  page,
  driver,
}) => {
  await tap(page, 'Add food');
  await fillIn(page, { 'Search foods': 'Depot stew' });
  await tap(page, 'Create custom food');
  await expect(field(page, 'Name')).toHaveValue('Depot stew');
  await tap(page, 'Per portion', 'radio');
  await fillIn(page, { 'kcal per portion': '650', 'Portion weight': '350', 'Portion name': 'bowl' });
  await expectUsableScreen(page);
  await tap(page, 'Save food');
  await expect(figure(page, 'Energy: 650 kcal')).toBeVisible();
  await tap(page, 'Save');

  await tap(page, 'Add food');
  await tap(page, 'Edit Depot stew');
  await fillIn(page, { 'kcal per portion': '350' });
  await tap(page, 'Save');
  await expect(control(page, 'Depot stew, bowl, 350 g · 350 kcal')).toBeVisible();
  await tap(page, 'Edit Depot stew');
  await tap(page, 'Delete');
  await expect(control(page, /^Depot stew, bowl/)).toHaveCount(0);
  await tap(page, 'Back');

  await unfold(page, 'Lunch');
  await tap(page, /^Depot stew, .*650 kcal/);
  await fillIn(page, { Grams: '175' });
  await tap(page, 'Save');
  await expectLogs(driver, [{ foodName: 'Depot stew', grams: 175, kcal: 325 }]);
  expect(await driver.api.get('/foods')).toEqual([]);
});

test('late server results move no row and repeat none', async ({ page, driver: _ }) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/foods?q=*', (route) => released.then(() => route.continue()));
  await tap(page, 'Add food');
  const asked = page.waitForRequest('**/foods?q=*');
  await fillIn(page, { 'Search foods': 'salmon' });
  await asked;
  const rows = () =>
    control(page, /^Add .+, /).evaluateAll((all) =>
      all.map((row) => `${row.ariaLabel} at ${row.getBoundingClientRect().y}`),
    );
  const local = await rows();

  release();
  await expect(control(page, 'More foods', 'heading')).toBeVisible();
  const all = await rows();
  expect(all.slice(0, local.length)).toEqual(local);
  expect(all.length).toBeGreaterThan(local.length);
  expect(new Set(all.map((row) => row.split(' at ')[0])).size).toBe(all.length);
  await expectUsableScreen(page);
});

test('portions may be fractions, grams keep their tenths, and drinks are in millilitres', async ({
  page,
  driver,
}) => {
  await openApple(page);
  for (const [count, grams] of Object.entries({ '1/3': '60', '1 1/2': '270', '½': '90' })) {
    await fillIn(page, { Portions: count });
    await expect(field(page, 'Grams')).toHaveValue(grams);
  }
  await fillIn(page, { Grams: '2,5' });
  await tap(page, 'Add another');
  await expectLogs(driver, [{ grams: 2.5 }]);
  await fillIn(page, { 'Search foods': 'pint of beer' });
  await expect(control(page, /^Add Beer.*, pint, 568 ml$/).first()).toBeVisible();
});

test('a typed amount wins over the last one, and one past the limit is not saved unseen', async ({
  page,
  driver: _,
}) => {
  await searchFoods(page, '3 eggs');
  await tap(page, /^Add Egg, boiled, 3 × /);
  await tap(page, 'Done');
  await searchFoods(page, '1 egg');
  await expect(control(page, /^Add Egg, boiled, [a-z]/)).toBeVisible();
  await fillIn(page, { 'Search foods': '3 kg banana' });
  await expect(control(page, /^Banana, .*2000/)).toBeVisible();
  await expect(control(page, /^Add Banana,/)).toHaveCount(0);
});

test('a date that is discarded with the amount form goes back', async ({ page, driver }) => {
  await openApple(page);
  await tap(page, 'Previous day');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await tap(page, /^Add Apple, raw/);
  await expectLogs(driver, [{ eatenAt: expect.stringContaining(TODAY) }]);
});

test.describe('at 23:58', () => {
  test.use({ now: `${TODAY}T23:58:00+01:00` });

  test('a typed time keeps its day when midnight passes', async ({ page, driver }) => {
    await openApple(page);
    await fillIn(page, { Time: '0700' });
    await tap(page, 'Add another');
    await page.clock.fastForward('03:00');
    await tap(page, /^Add Tea with milk/);
    await tap(page, 'Done');
    await expect(page.getByText(/^Added 2 foods, \d+ kcal \(Yesterday\)/)).toBeVisible();
    const breakfast = { meal: 'breakfast', eatenAt: `${TODAY}T07:00:00+01:00` };
    await expectLogs(driver, [breakfast, breakfast]);
  });

  test('a save to a past day after midnight returns to that day, and names it', async ({
    page,
    driver: _,
  }) => {
    await tap(page, 'Previous day');
    await openApple(page);
    await page.clock.fastForward('03:00');
    await tap(page, 'Save');
    await expect(page.getByText('Added Apple, raw, 94 kcal (Tue 11 Mar)')).toBeVisible();
    await expect(figure(page, 'Intake: 94 kcal')).toBeVisible();
  });
});

test.describe('at 02:00 of a night kept on one day', () => {
  test.use({ now: `${TODAY}T02:00:00+01:00` });

  test('the form calls the same day Today as the diary does', async ({ page, newDriver }) => {
    const driver = await newDriver({ nightShiftAsOneDay: true });
    const night = { kind: 'work', start: '2025-03-11T22:00:00+01:00', end: `${TODAY}T06:00:00+01:00` };
    await driver.api.add('/time-blocks', night);
    await signIn(page, driver);
    await openApple(page);
    await expect(page.getByText('Today, Tue 11 Mar').last()).toBeVisible();
    await expect(page.getByText('Wed 12 Mar, 02:00 counts to Tuesday.')).toBeVisible();
    await tap(page, 'Save');
    await unfold(page, 'Snack');
    await tap(page, /^Apple, raw, 02:00/);
    await fillIn(page, { Time: '0145' });
    await tap(page, 'Save');
    await expectLogs(driver, [{ eatenAt: `${TODAY}T01:45:00+01:00` }]);
  });
});

test.describe('at 00:20', () => {
  test.use({ now: `${TODAY}T00:20:00+01:00` });

  test('23:30 means yesterday, and the form says so', async ({ page, driver }) => {
    await openApple(page);
    await fillIn(page, { Time: '23:30' });
    await expect(page.getByText('Yesterday, Tue 11 Mar')).toBeVisible();
    await tap(page, 'Save');
    await expect(page.getByText('Added Apple, raw, 94 kcal (Yesterday)')).toBeVisible();
    await expectLogs(driver, [{ eatenAt: '2025-03-11T23:30:00+01:00' }]);
  });
});

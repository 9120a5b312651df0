import { expectEaten, expectLogs, searchFoods } from './foodSteps';
import { countTaps, expect, expectUsableScreen, test } from './support/fixtures';
import { control, field, figure, fillIn, tap } from './support/screen';

const nameAndGrams = ({ foodName, grams }) => `${foodName} ${grams}`;

test('a new meal of four foods takes 2 taps and one line, and one Undo', async ({ page, driver }) => {
  const taps = await countTaps(page, async () => {
    await tap(page, 'Add food');
    await expect(field(page, 'Search foods')).toBeFocused();
    await page.keyboard.type('ham sandwich, crisps, an apple and a can of coke');
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(4);
    await tap(page, 'Add all');
    await expect(control(page, /^Lunch, 4 foods/)).toBeVisible();
  });
  expect(taps).toBe(2);
  await expectLogs(driver, [{}, {}, {}, {}]);
  await tap(page, 'Undo');
  await expectLogs(driver, []);
});

test('a row is swapped, resized or dropped, and its correction is remembered', async ({ page, driver }) => {
  await searchFoods(page, 'apple, crisps, banana');
  await tap(page, 'Swap Apple, raw');
  await fillIn(page, { 'Search foods': '100 g apple pie' });
  await expectUsableScreen(page);
  await tap(page, /^Apple pie, .*100 g/);
  await tap(page, /^Banana, medium/);
  await fillIn(page, { Grams: '70' });
  await tap(page, 'Use this');
  await tap(page, 'Crisps', 'checkbox');
  await tap(page, 'Add 2 of 3');
  await expectEaten(driver, nameAndGrams, ['Apple pie 100', 'Banana 70']);

  await searchFoods(page, 'Banana and an apple');
  await expect(control(page, /^Apple pie, .*100 g/)).toBeVisible();
  await expect(control(page, /^Banana, .*70 g/)).toBeVisible();
  await expect.poll(() => driver.api.get('/food-words')).toHaveLength(2);
});

test('guesses and unmatched words are marked, not saved, and stay in the box', async ({ page, driver }) => {
  await searchFoods(page, 'banana, zzqx, qqzx apple');
  await expect(control(page, /^“zzqx”, No match/)).toBeVisible();
  await expect(control(page, /A guess for “qqzx apple”/)).toBeVisible();
  await expectUsableScreen(page);
  await tap(page, 'Add 1 of 3');
  await expect(field(page, 'Search foods')).toHaveValue('zzqx, qqzx apple');
  await expectLogs(driver, [{ foodName: 'Banana' }]);

  await tap(page, 'Apple, raw', 'checkbox');
  await tap(page, 'Drop “zzqx”');
  await tap(page, 'Add all');
  await expect(control(page, /^Lunch, 2 foods/)).toBeVisible();
});

test('day one offers common foods, and the list stays open with a total and one Undo', async ({
  page,
  driver,
}) => {
  await tap(page, 'Add food');
  for (const name of [/^Add Apple, raw/, /^Add Crisps/, /^Add Banana/]) await tap(page, name);
  await expect(control(page, /^Added 3 foods/)).toBeVisible();
  await expectUsableScreen(page);
  await tap(page, /^Added 3 foods/);
  await tap(page, 'Remove Crisps');
  await tap(page, 'Close');
  await tap(page, 'Done');
  await expect(control(page, /^Lunch, 2 foods/)).toBeVisible();
  await tap(page, 'Undo');
  await expect(figure(page, 'Intake: 0 kcal')).toBeVisible();
  await expectLogs(driver, []);
});

test('a list that was left open has closed by the next meal', async ({ page, driver: _ }) => {
  await tap(page, 'Add food');
  await tap(page, /^Add Apple, raw/);
  await expect(control(page, 'Done')).toBeVisible();
  await page.clock.fastForward('02:00:00');
  await expect(control(page, /^Lunch, 1 food/)).toBeVisible();
});

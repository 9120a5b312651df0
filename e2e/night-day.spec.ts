import { addBlock, setClock } from './blockSteps';
import { kcalOnly, logFood } from './support/diary';
import { expect, signIn, test } from './support/fixtures';
import { control, field, figure, tap } from './support/screen';

test.use({ now: '2025-03-12T03:45:00+01:00' });

/** In a duty from Tuesday 22:00 to 06:00, having eaten before, in and after its break. */
async function nightWorker(page, newDriver) {
  const driver = await newDriver({ nightShiftAsOneDay: true });
  await addBlock(driver, 'work', '11T22:00', '12T01:30');
  await addBlock(driver, 'work', '12T02:15', '12T06:00');
  await addBlock(driver, 'work', '12T22:00', '13T06:00');
  await logFood(driver, '2025-03-11T23:00', kcalOnly('Stew', 600));
  await logFood(driver, '2025-03-12T01:45', kcalOnly('Roll', 300));
  await logFood(driver, '2025-03-12T03:30', kcalOnly('Flapjack', 200));
  await signIn(page, driver);
  return driver;
}

test('Today is one date through a night duty, and turns over after it', async ({ page, newDriver }) => {
  await nightWorker(page, newDriver);
  await expect(figure(page, 'Intake: 1100 kcal')).toBeVisible();
  await expect(control(page, /^Last shift, Today, 22:00–01:30 and 02:15–06:00/)).toBeVisible();
  await tap(page, /^Last shift/);
  await expect(page.getByRole('heading', { name: 'Today, Tue 11' })).toBeVisible();
  await tap(page, 'Back');
  await tap(page, /^Snacks?, 3 food/);
  await tap(page, /^Flapjack, /);
  await expect(page.getByLabel('Date: Today, Tue 11 Mar').filter({ visible: true })).toBeVisible();
  await tap(page, 'Back');

  await setClock(page, '12T06:20');
  await expect(page.getByText(/^Next 22:00/)).toBeVisible();
  await expect(figure(page, 'Intake: 1100 kcal')).toBeVisible();
  await setClock(page, '12T14:00');
  await expect(figure(page, 'Intake: 0 kcal')).toBeVisible();
});

test("the next evening, correcting a night meal's time keeps its date", async ({ page, newDriver }) => {
  const driver = await nightWorker(page, newDriver);
  await expect(figure(page, 'Intake: 1100 kcal')).toBeVisible();
  await setClock(page, '12T19:00');
  await expect(figure(page, 'Intake: 0 kcal')).toBeVisible();
  await tap(page, 'Previous day');
  await tap(page, /^Snacks?, 3 food/);
  for (const [food, time] of [
    [/^Roll, /, '0515'],
    [/^Flapjack, /, '0605'],
  ]) {
    await tap(page, food);
    await field(page, 'Time').fill(time);
    await tap(page, /^Save( ·|$)/);
  }
  await expect
    .poll(async () => (await driver.api.get('/food-logs')).map(({ eatenAt }) => eatenAt.slice(8, 16)))
    .toEqual(['11T23:00', '12T05:15', '12T06:05']);
});

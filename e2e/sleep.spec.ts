import { addBlock, expectBlocks, save, saveButton } from './blockSteps';
import { countTaps, expect, expectUsableScreen, signIn, test } from './support/fixtures';
import { field, tap } from './support/screen';

async function tapsForUsualSleep(page, start) {
  return countTaps(page, async () => {
    await tap(page, 'Add sleep');
    await expect(field(page, 'Start')).toHaveValue(start);
    await save(page);
  });
}

test('the usual sleep takes 2 taps and ends this morning', async ({ page, newDriver }) => {
  const driver = await newDriver();
  await addBlock(driver, 'sleep', '10T22:40', '11T06:15');
  await signIn(page, driver);
  expect(await tapsForUsualSleep(page, '22:40')).toBe(2);
  await expectBlocks(driver, ['sleep 10T22:40 11T06:15', 'sleep 11T22:40 12T06:15']);
});

test.describe('on waking in the afternoon', () => {
  test.use({ now: '2025-03-12T14:30:00+01:00' });

  test('a night worker is offered their day sleep', async ({ page, newDriver }) => {
    const driver = await newDriver();
    await addBlock(driver, 'work', '05T22:00', '06T06:00');
    await addBlock(driver, 'sleep', '06T07:20', '06T14:00');
    await addBlock(driver, 'sleep', '10T23:00', '11T07:00');
    await addBlock(driver, 'work', '11T22:00', '12T06:00');
    await signIn(page, driver);
    expect(await tapsForUsualSleep(page, '07:20')).toBe(2);
    await expect
      .poll(() => driver.api.get('/time-blocks?from=2025-03-12'))
      .toMatchObject([{ kind: 'work' }, { kind: 'sleep', start: '2025-03-12T07:20:00+01:00' }]);
  });
});

test('a nap in a shift is saved only once confirmed', async ({ page, newDriver }) => {
  const driver = await newDriver();
  await addBlock(driver, 'work', '12T06:00', '12T14:00');
  await signIn(page, driver);
  await tap(page, 'Add sleep');
  await tap(page, 'Nap of 20 min, just ended');
  await expectUsableScreen(page);

  await saveButton(page).click();
  await expect(page.getByText('This overlaps your shift on Wed 12 Mar, 06:00–14:00.')).toBeVisible();
  await tap(page, 'Cancel');
  await expect(field(page, 'Start')).toHaveValue('11:40');
  await saveButton(page).click();
  await tap(page, 'Save anyway');
  await expectBlocks(driver, ['work 12T06:00 12T14:00', 'sleep 12T11:40 12T12:00']);
});

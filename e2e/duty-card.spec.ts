import { addBlock, expectBlocks, save, setClock } from './blockSteps';
import { countTaps, expect, expectUsableScreen, signIn, test } from './support/fixtures';
import { control, field, tap } from './support/screen';

test.use({ now: '2025-03-11T18:00:00+01:00' });

test('Today leads through two early duties, and learns the sleep before them', async ({
  page,
  newDriver,
}) => {
  const driver = await newDriver();
  await addBlock(driver, 'work', '12T04:08', '12T09:39');
  await addBlock(driver, 'work', '13T04:38', '13T12:25');
  const roster = ['work 12T04:08 12T09:39', 'work 13T04:38 13T12:25'];
  await signIn(page, driver);
  await expect(control(page, 'Next 04:08, in 10 h 08. Bed by 19:08 for 8 h of sleep')).toBeVisible();

  await setClock(page, '12T03:29');
  await expect(page.getByText('Next 04:08, in 39 min')).toBeVisible();
  await expectUsableScreen(page);
  await expectBlocks(driver, roster);
  await tap(page, 'Adjust sleep 21:00–03:05');
  await field(page, 'Start').fill('2015');
  await save(page);

  await setClock(page, '12T07:00');
  await expect(page.getByText('On duty until 09:39')).toBeVisible();
  await setClock(page, '12T10:02');
  const taps = await countTaps(page, async () => {
    await tap(page, 'Ran late?');
    await tap(page, '10:02, Now');
  });
  expect(taps).toBe(2);
  await expect(control(page, /^Last shift, Today, 04:08–10:02/)).toBeVisible();

  await setClock(page, '13T03:50');
  await tap(page, 'Confirm sleep 20:15–03:35');
  await expectBlocks(driver, [
    'sleep 11T20:15 12T03:05',
    'work 12T04:08 12T10:02',
    'sleep 12T20:15 13T03:35',
    roster[1],
  ]);
});

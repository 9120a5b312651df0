import { addBlock, expectBlocks, fillTimes, save, saveButton } from './blockSteps';
import { countTaps, expect, expectUsableScreen, signIn, test } from './support/fixtures';
import { control, field, tap } from './support/screen';

const entry = (page, name) => page.getByRole('button', { name: new RegExp(`^Shift, ${name}`) });

test('check 7: a shift from 22:00 to 06:00 saves and counts in that week', async ({ page, driver }) => {
  await page.goto('/shifts');
  await tap(page, 'Add a shift on Sun 16 Mar');
  await fillTimes(page, '22:00', '06:00');
  await expect(page.getByText('Sun 16 Mar, 22:00 to Mon 17 Mar, 06:00')).toBeVisible();
  await saveButton(page).click();
  await tap(page, 'No, by the calendar');

  await expect(page.getByLabel('Work: 8 h')).toBeVisible();
  await expectBlocks(driver, ['work 16T22:00 17T06:00']);
  await tap(page, 'Next week');
  await expect(page.getByLabel('Work: 0 h')).toBeVisible();
  await expect(page.getByText('The shift from Sunday ends at 06:00.')).toBeVisible();
  await expect(entry(page, '')).toHaveCount(0);
});

test.describe('at 02:00 in a night shift', () => {
  test.use({ now: '2025-03-12T02:00:00+01:00' });

  test('the usual shift takes 2 taps and starts yesterday', async ({ page, newDriver }) => {
    const driver = await newDriver();
    await addBlock(driver, 'work', '10T22:00', '11T06:00');
    await signIn(page, driver);
    const taps = await countTaps(page, async () => {
      await tap(page, 'Add shift');
      await expect(field(page, 'Start')).toHaveValue('22:00');
      await save(page);
    });
    expect(taps).toBe(2);
    await expectBlocks(driver, ['work 10T22:00 11T06:00', 'work 11T22:00 12T06:00']);
  });

  test('the first one offers to keep a night shift on one day', async ({ page, driver }) => {
    await tap(page, 'Add shift');
    await fillTimes(page, '22.00', '6');
    await saveButton(page).click();
    await expect(page.getByRole('button', { name: 'Keep on one day' })).toBeVisible();
    await page.clock.runFor(20_000);
    await tap(page, 'Keep on one day');
    await expect(page.getByRole('button', { name: 'Undo' }), 'it waited for the answer').toBeVisible();
    await expectBlocks(driver, ['work 11T22:00 12T06:00']);
    await expect.poll(async () => (await driver.api.get('/profile')).nightShiftAsOneDay).toBe(true);
  });
});

test('a split duty is typed in one go, and copied to other days', async ({ page, newDriver }) => {
  const driver = await newDriver();
  await addBlock(driver, 'work', '14T22:00', '15T06:00');
  await signIn(page, driver);
  await page.goto('/add-block?kind=work&date=2025-03-11');
  await tap(page, 'Add a second part');
  await field(page, 'Start').click();
  const typing = { Start: '0544', End: '1051', 'Start of second part': '1230', 'End of second part': '1530' };
  for (const [name, digits] of Object.entries(typing)) {
    await expect(field(page, name)).toBeFocused();
    await field(page, name).fill(digits);
  }
  await expect(saveButton(page)).toHaveText('Save · 8 h 7 min');
  await expect(field(page, 'Start')).toHaveValue('05:44');

  await tap(page, 'Copy to other days');
  await expect(page.getByRole('checkbox', { name: 'Sat 15 Mar, taken' })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Thu 13 Mar' }).click();
  await expectUsableScreen(page);
  await save(page);
  const duty = (day) => [`work ${day}T05:44 ${day}T10:51`, `work ${day}T12:30 ${day}T15:30`];
  await expectBlocks(driver, [...duty(11), ...duty(13), 'work 14T22:00 15T06:00']);
});

test('a double tap on Save makes one shift, and Undo takes it back', async ({ page, driver }) => {
  await tap(page, 'Add shift');
  await fillTimes(page, '6:00', '14:00');
  await saveButton(page).dblclick();
  await expectBlocks(driver, ['work 12T06:00 12T14:00']);
  await tap(page, 'Undo');
  await expectBlocks(driver, []);
});

test('an overlapping shift is refused, naming the other', async ({ page, newDriver }) => {
  const driver = await newDriver();
  await addBlock(driver, 'work', '12T06:00', '12T14:00');
  await signIn(page, driver);
  await tap(page, 'Add shift');
  await fillTimes(page, '13:00', '18:00');
  await saveButton(page).click();
  await expect(page.getByRole('alert')).toContainText('This overlaps your shift on Wed 12 Mar, 06:00–14:00.');
  await expectUsableScreen(page);

  await field(page, 'Start').fill('14:00');
  await save(page);
  await expectBlocks(driver, ['work 12T06:00 12T14:00', 'work 12T14:00 12T18:00']);
});

test('a split duty is moved and deleted whole, each with Undo', async ({ page, newDriver }) => {
  const driver = await newDriver();
  await addBlock(driver, 'work', '10T10:00', '10T13:00');
  await addBlock(driver, 'work', '10T14:00', '10T18:00');
  await addBlock(driver, 'work', '11T06:00', '11T09:00');
  await addBlock(driver, 'work', '11T10:00', '11T14:00');
  const monday = ['work 10T10:00 10T13:00', 'work 10T14:00 10T18:00'];
  const before = [...monday, 'work 11T06:00 11T09:00', 'work 11T10:00 11T14:00'];
  await signIn(page, driver);
  await page.goto('/shifts');
  await expect(page.getByLabel('Work: 14 h')).toBeVisible();
  await expectUsableScreen(page);

  // The first part moves onto the second's old place.
  await entry(page, 'Tue 11 Mar').click();
  await tap(page, '10:00–13:00, 14:00–18:00', 'radio');
  await save(page);
  await expectBlocks(driver, [...monday, 'work 11T10:00 11T13:00', 'work 11T14:00 11T18:00']);
  await tap(page, 'Undo');
  await expectBlocks(driver, before);

  await entry(page, 'Tue 11 Mar').click();
  await tap(page, 'Delete');
  await expectBlocks(driver, monday);
  await expect(page.getByLabel('Work: 7 h')).toBeVisible();
  await tap(page, 'Undo');
  await expectBlocks(driver, before);
});

test.describe('after the clocks went forward', () => {
  test.use({ now: '2025-03-30T06:20:00+02:00' });

  test('the night is an hour shorter, and the form says why', async ({ page, driver }) => {
    await tap(page, 'Add shift');
    await fillTimes(page, '19:30', '06:00');
    await expect(saveButton(page)).toHaveText('Save · 9 h 30 min');
    await expect(page.getByText('The clocks go forward, which makes this 1 h shorter.')).toBeVisible();
    await saveButton(page).click();
    await expect
      .poll(() => driver.api.get('/time-blocks'))
      .toMatchObject([{ start: '2025-03-29T19:30:00+01:00', end: '2025-03-30T06:00:00+02:00' }]);
  });
});

test.describe('at 07:00', () => {
  test.use({ now: '2025-03-12T07:00:00+01:00' });

  test("a late duty is today's, with yesterday one tap away", async ({ page, driver }) => {
    await tap(page, 'Add shift');
    await field(page, 'Start').click();
    for (const key of '1612-25:10') {
      // A field selects its text on a timer, which the set clock would run only some keys later.
      await page.clock.runFor(30);
      await page.keyboard.type(key, { delay: 30 });
    }
    await expect(page.getByText('Wed 12 Mar, 16:12 to Thu 13 Mar, 01:10')).toBeVisible();
    await tap(page, 'Starts Tue 11 Mar', 'radio');
    await saveButton(page).click();
    await expectBlocks(driver, ['work 11T16:12 12T01:10']);
  });
});

test('a copy onto a day with a duty asks, and ticks outlast a step into the next week', async ({
  page,
  newDriver,
}) => {
  const driver = await newDriver();
  await addBlock(driver, 'work', '14T14:00', '14T20:00');
  await signIn(page, driver);
  await page.goto('/add-block?kind=work&date=2025-03-16');
  await field(page, 'Start').fill('0600-1400');
  await tap(page, 'Copy to other days');
  await tap(page, 'Fri 14 Mar, has a shift', 'checkbox');
  await tap(page, 'Next day');
  await expect(control(page, /^Fri 14 Mar/, 'checkbox')).toBeChecked();
  await saveButton(page).click();
  await expect(page.getByText('Fri 14 Mar: 14:00–20:00')).toBeVisible();
  await tap(page, 'Replace');
  await expectBlocks(driver, ['work 14T06:00 14T14:00', 'work 17T06:00 17T14:00']);
  await tap(page, 'Undo');
  await expectBlocks(driver, ['work 14T14:00 14T20:00']);
});

test('the month shows duties by kind with their strain, and a swap by name changes one day', async ({
  page,
  newDriver,
}) => {
  const driver = await newDriver();
  const rotaId = crypto.randomUUID();
  await addBlock(driver, 'work', '17T14:00', '17T23:00', { name: 'PZ1/65', rotaId });
  await addBlock(driver, 'work', '18T05:44', '18T16:30', { name: 'PZ1/21', rotaId });
  await signIn(page, driver);
  await page.goto('/shifts?date=2025-03-17');
  await expect(page.getByText('Short rest before: 6 h 44 min · Long duty: 10 h 46 min')).toBeVisible();
  await tap(page, 'Month', 'radio');
  await expect(control(page, 'Wed 19 Mar, Off')).toBeVisible();
  await expectUsableScreen(page);

  await tap(page, /^Tue 18 Mar, Early, 05:44–16:30, PZ1\/21, Short rest/);
  await field(page, 'Duty name').fill('pz1 65');
  await save(page);
  await expect(control(page, 'Tue 18 Mar, Late, 14:00–23:00, PZ1/65')).toBeVisible();
  await expect
    .poll(() => driver.api.get('/time-blocks'))
    .toMatchObject([{ rotaId }, { name: 'PZ1/65', rotaId: null }]);
  await tap(page, 'Previous month');
  await expect(control(page, 'Fri 28 Feb, Off')).toBeVisible();
});

import { countTaps, expect, expectUsableScreen, test } from './support/fixtures';
import { control, fillIn, tap } from './support/screen';
import { comeToForeground, cutOffApi, expectToday } from './support/syncSteps';

const SAMPLES = 'core/test/samples';
const csv = (...lines) => ({
  name: 'roster.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\r\n')),
});

async function chooseFile(page, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose a file')]);
  await chooser.setFiles(file);
}

async function paste(page, ...lines) {
  await page.getByLabel('Or paste lines').fill(lines.join('\n'));
  await tap(page, 'Read lines');
}

const storedShifts = (driver) =>
  expect.poll(async () =>
    (await driver.api.get('/time-blocks')).map(
      ({ start, end, name }) => `${start.slice(5, 16)}-${end.slice(11, 16)} ${name}`,
    ),
  );

test('a month goes in from Today without signal, as one change, and only once', async ({ page, driver }) => {
  const days = Array.from({ length: 21 }, (_, day) => `04-${day + 10}`);
  const file = csv('Date,Duty,Start,End', ...days.map((day) => `2025-${day},E1,05:44,13:30`));
  await page.goto('/');
  await expectToday(page);
  const reconnect = await cutOffApi(page);
  async function importFromToday() {
    await tap(page, 'Add shift');
    await tap(page, 'Import roster');
    await chooseFile(page, file);
    await tap(page, 'Import 21 duties');
    await expectToday(page);
  }
  // The fifth tap picks the file.
  expect(await countTaps(page, importFromToday)).toBe(4);
  await tap(page, 'Undo');
  await importFromToday();

  await reconnect();
  await comeToForeground(page);
  await storedShifts(driver).toEqual(days.map((day) => `${day}T05:44-13:30 E1`));
  await page.goto('/import-roster');
  await chooseFile(page, file);
  await expect(page.getByText('21 in your diary')).toBeVisible();
  await expect(control(page, 'Nothing to import')).toBeDisabled();
});

test('a changed roster shows what changes, and Undo brings the old one back', async ({ page, driver }) => {
  for (const day of [11, 13, 14]) {
    const [start, end] = ['06', '14'].map((hour) => `2025-03-${day}T${hour}:00:00+01:00`);
    await driver.api.add('/time-blocks', { kind: 'work', start, end, name: 'Old' });
  }
  await page.goto('/import-roster');
  await expectUsableScreen(page);
  await paste(page, '11 Mar 7-15 E', '13 Mar 7-15 E', '14 Mar off', '15 Mar 14-23 L', '16 Mar 6-17 E');
  await expect(control(page, /11 Mar.*Was 06:00–14:00/s, 'checkbox')).not.toBeChecked();
  await expect(page.getByText('Short rest before: 7 h · Long duty: 11 h')).toBeVisible();
  await expectUsableScreen(page);
  await tap(page, 'Import 3 duties, remove 1');
  await storedShifts(driver).toEqual([
    '03-11T06:00-14:00 Old',
    '03-13T07:00-15:00 E',
    '03-15T14:00-23:00 L',
    '03-16T06:00-17:00 E',
  ]);
  await tap(page, 'Undo');
  await storedShifts(driver).toEqual([11, 13, 14].map((day) => `03-${day}T06:00-14:00 Old`));
});

test('a calendar lists what it skips, and remembers which titles are no duties', async ({ page, driver }) => {
  await page.goto('/import-roster');
  await chooseFile(page, `${SAMPLES}/rosters/mixed.ics`);
  await expect(control(page, /^DAY OFF/, 'checkbox')).not.toBeChecked();
  await expect(control(page, 'Import 3 duties')).toBeEnabled();
  await tap(page, /^🌙 Night/, 'checkbox');
  await tap(page, 'Skipped (4)', 'radio');
  await expect(page.getByText('Tue 8 Jun 2027 · Route 3')).toBeVisible();

  await page.reload();
  await chooseFile(page, `${SAMPLES}/rosters/mixed.ics`);
  await tap(page, 'Import 1 duty');
  await storedShifts(driver).toEqual(['06-01T14:40-00:10 Route 12']);
});

test('a bad file is refused, and unclear columns and dates are asked', async ({ page, driver }) => {
  await page.goto('/import-roster');
  await chooseFile(page, csv('x'.repeat(5 * 1024 * 1024 + 1)));
  await expect(page.getByText(/over 5 MB/)).toBeVisible();
  await chooseFile(page, csv('Pvm;Vuoro;Kesto;Alkaa;Loppuu', '03/04/2025;A1;09:46;05:44;15:30'));
  await expect(page.getByText('Which column holds the date?')).toBeVisible();
  await expectUsableScreen(page);
  for (const answer of [
    /^Pvm/,
    /^Alkaa/,
    /^Loppuu/,
    'There is none',
    /^Vuoro/,
    '3 April 2025',
    'Import 1 duty',
  ])
    await tap(page, answer);
  await storedShifts(driver).toEqual(['04-03T05:44-15:30 A1']);
});

test('a logged weight is kept unless the driver says otherwise', async ({ page, driver }) => {
  await driver.api.add('/weights', { date: '2024-10-26', kg: 95 });
  const stored = () =>
    expect.poll(async () => (await driver.api.get('/weights?to=2024-12-31')).map(({ kg }) => kg));
  async function preview() {
    await page.goto('/import-weights');
    await paste(page, '26.10.2024 201.1', '2.11.2024 199.8');
    await tap(page, /^Pounds/);
  }
  await preview();
  await expectUsableScreen(page);
  await tap(page, 'Import 1 weight');
  await stored().toEqual([95, 90.63]);

  await preview();
  await tap(page, 'Replace logged weights', 'switch');
  await tap(page, 'Import 1 weight');
  await stored().toEqual([91.22, 90.63]);
  await tap(page, 'Undo');
  await stored().toEqual([95, 90.63]);
});

test('stones with a point are asked about', async ({ page, driver }) => {
  await page.goto('/import-weights');
  await paste(page, '26.10.2024 14.11 st');
  await expect(control(page, '14.11 stones · 89.6 kg')).toBeVisible();
  await tap(page, '14 st 11 lb · 93.9 kg');
  await tap(page, 'Import 1 weight');
  await expect.poll(() => driver.api.get('/weights?to=2024-12-31')).toMatchObject([{ kg: 93.89 }]);
});

test('a rota is filled in, changed from a date and ended', async ({ page, driver }) => {
  const shifts = (days, times) => days.map((day) => `${day}T${times}`);
  async function openFrom(daysLater) {
    await page.goto('/rota');
    await expect(control(page, /^End from/)).toBeEnabled();
    for (let day = 0; day < daysLater; day++) await tap(page, 'Next day');
  }
  await page.goto('/rota');
  await fillIn(page, { 'It repeats every': '14' });
  await tap(page, 'Add a duty');
  await fillIn(page, { Start: '0500', End: '1300', 'Duty name': 'E' });
  await tap(page, 'Done');
  for (const day of [/^Day 2,/, /^Day 3,/]) await tap(page, day);
  await tap(page, '4 weeks', 'radio');
  await expectUsableScreen(page);
  await tap(page, 'Fill in 4 duties');
  await storedShifts(driver).toEqual(shifts(['03-13', '03-14', '03-27', '03-28'], '05:00-13:00 E'));

  await openFrom(1);
  await tap(page, 'Edit the chosen duty');
  await fillIn(page, { End: '1400' });
  await tap(page, 'Done');
  await tap(page, 'Fill in 4 duties');
  const first = '03-13T05:00-13:00 E';
  await storedShifts(driver).toEqual([
    first,
    ...shifts(['03-14', '03-27', '03-28', '04-10'], '05:00-14:00 E'),
  ]);

  await openFrom(1);
  await tap(page, 'End from 15 Mar');
  await storedShifts(driver).toEqual([first, '03-14T05:00-14:00 E']);
});

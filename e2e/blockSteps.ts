import { expect } from './support/fixtures';
import { control, fillIn, tap } from './support/screen';

// Steps that the tests of shifts, sleep, weight and progress share.

export const saveButton = (page) => control(page, /^Save( ·| \d|$)/);

export const fillTimes = (page, Start, End) => fillIn(page, { Start, End });

export const pickDate = (page, date) =>
  page
    .getByLabel(/^Date: /)
    .filter({ visible: true })
    .fill(date);

/** Saves, and waits until the form has closed. */
export async function save(page) {
  await saveButton(page).click();
  await expect(saveButton(page)).toHaveCount(0);
}

export async function openProgress(page, view) {
  await tap(page, 'Progress', 'tab');
  await tap(page, view, 'radio');
}

/** Adds a block in March 2025 through the API: `addBlock(driver, 'work', '11T22:00', '12T06:00')`. */
export const addBlock = (driver, kind, start, end, fields?) =>
  driver.api.add('/time-blocks', {
    kind,
    start: `2025-03-${start}:00+01:00`,
    end: `2025-03-${end}:00+01:00`,
    ...fields,
  });

/** Waits until the server holds just these blocks, each as `work 11T22:00 12T06:00`. */
export function expectBlocks(driver, expected) {
  const brief = ({ kind, start, end }) => `${kind} ${start.slice(8, 16)} ${end.slice(8, 16)}`;
  return expect.poll(async () => (await driver.api.get('/time-blocks')).map(brief)).toEqual(expected);
}

/** Moves the clock to a time in March 2025, such as `12T06:00`, and lets the app notice. */
export async function setClock(page, time) {
  await page.clock.setSystemTime(new Date(`2025-03-${time}:00+01:00`));
  await page.clock.fastForward(5000);
}

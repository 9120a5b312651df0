import { fireEvent, screen, within } from '@testing-library/react-native';
import { instantAt } from '@driver-health/core/time/instants';
import { api, letTimePass, reconnect, startApp, startAppAs } from './support/appOnFake';
import { press } from './support/screen';

const at = (text) => instantAt(`2025-03-${text.slice(0, 2)}`, text.slice(3));
const addBlock = (driver, kind, start, end) =>
  driver.add('time-blocks', { kind, start: at(start), end: at(end) });
const blocksOf = (driver) =>
  driver
    .records('time-blocks')
    .map(({ kind, start, end }) => `${kind} ${start.slice(8, 16)} ${end.slice(8, 16)}`)
    .sort();

async function pressAndSync(name) {
  await press(name);
  await letTimePass();
}
const save = () => pressAndSync(/^Save( ·| \d|$)/);

function type(times) {
  for (const [label, text] of Object.entries(times)) fireEvent.changeText(screen.getByLabelText(label), text);
}

test('the usual split duty is offered, and saved offline with one tap', async () => {
  const driver = api.addDriver();
  addBlock(driver, 'work', '11 05:44', '11 10:51');
  addBlock(driver, 'work', '11 12:30', '11 15:30');
  await startAppAs(driver, '/add-block?kind=work');
  api.fail();
  await save();
  expect(blocksOf(driver)).toHaveLength(2);
  await reconnect();
  expect(blocksOf(driver).slice(2)).toEqual(['work 12T05:44 12T10:51', 'work 12T12:30 12T15:30']);
});

test('a time can be picked with the system picker', async () => {
  const driver = api.addDriver();
  await startAppAs(driver, '/add-block?kind=sleep');
  await pressAndSync('Pick end on a clock');
  fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, new Date('2000-01-12T05:35:00'));
  if (screen.queryByText('Done')) await pressAndSync('Done');
  await pressAndSync('Start 15 minutes later');
  await save();
  expect(blocksOf(driver)).toEqual(['sleep 11T23:15 12T05:35']);
});

test('times that cannot be saved get a message at the field, and stay', async () => {
  const driver = api.addDriver();
  await startAppAs(driver, '/add-block?kind=work');
  type({ Start: '2560' });
  await save();
  expect(screen.getByText('Times run from 00:00 to 23:59.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a time like 04:47.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Start')).toHaveDisplayValue('2560');

  type({ Start: '600' });
  type({ End: '10.00' });
  await pressAndSync('Add a second part');
  type({ 'Start of second part': '9:30' });
  type({ 'End of second part': '14' });
  await save();
  expect(screen.getByText('This part cannot start before 10:00.')).toBeOnTheScreen();
  expect(blocksOf(driver)).toEqual([]);
});

test('an edit that stretches a shift over a sleep asks first', async () => {
  const driver = api.addDriver();
  addBlock(driver, 'sleep', '11 15:00', '11 16:00');
  const { id } = addBlock(driver, 'work', '11 06:00', '11 14:00');
  await startAppAs(driver, `/add-block?id=${id}`);
  type({ End: '1530' });
  await save();
  expect(screen.getByText(/This overlaps your sleep on Tue 11 Mar, 15:00–16:00/)).toBeOnTheScreen();
  await pressAndSync('Save anyway');
  expect(blocksOf(driver)).toContain('work 11T06:00 11T15:30');
});

test('two parts become one, and Undo splits them again', async () => {
  const driver = api.addDriver();
  addBlock(driver, 'work', '11 06:00', '11 09:00');
  const { id } = addBlock(driver, 'work', '11 10:00', '11 14:00');
  const before = blocksOf(driver);
  await startAppAs(driver, `/add-block?id=${id}`);
  await pressAndSync('Remove part 2');
  type({ End: '14:00' });
  await save();
  expect(blocksOf(driver)).toEqual(['work 11T06:00 11T14:00']);
  await pressAndSync('Undo');
  expect(blocksOf(driver)).toEqual(before);
});

test('a declined offer to keep a night shift on one day is not made again', async () => {
  const driver = api.addDriver();
  async function saveNight() {
    type({ Start: '22:00' });
    type({ End: '06:00' });
    await save();
  }
  await startAppAs(driver, '/add-block?kind=work');
  await saveNight();
  await pressAndSync('No, by the calendar');
  await pressAndSync('Undo');

  await startApp('/add-block?kind=work');
  await saveNight();
  expect(blocksOf(driver)).toHaveLength(1);
  expect(screen.queryByText('Keep a night shift on one day?')).toBeNull();
  expect(driver.profile.nightShiftAsOneDay).toBe(false);
});

test('a shift that the server refused opens for fixing', async () => {
  const driver = api.addDriver();
  await startAppAs(driver, '/add-block?kind=work');
  // Another device has logged a shift that this one does not know yet.
  addBlock(driver, 'work', '12 05:00', '12 09:00');
  type({ Start: '08:00' });
  type({ End: '16:00' });
  await save();

  await startApp('/not-saved');
  await pressAndSync(/^Fix/);
  expect(await screen.findByLabelText('End')).toHaveDisplayValue('16:00');
  type({ Start: '09:30' });
  await save();
  expect(blocksOf(driver)).toEqual(['work 12T05:00 12T09:00', 'work 12T09:30 12T16:00']);
});

test("the week totals its own blocks, and mentions Sunday's night without counting it", async () => {
  const driver = api.addDriver();
  addBlock(driver, 'work', '09 22:00', '10 06:00');
  addBlock(driver, 'sleep', '10 07:00', '10 13:30');
  addBlock(driver, 'work', '16 22:00', '17 05:00');
  await startAppAs(driver, '/shifts');
  expect(await screen.findByLabelText('Work: 7 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sleep: 6 h 30 min')).toBeOnTheScreen();
  expect(screen.getByText('The shift from Sunday ends at 06:00.')).toBeOnTheScreen();
  await pressAndSync('Previous week');
  expect(screen.getByLabelText('Work: 8 h')).toBeOnTheScreen();
});

test.each([
  ['work', '1500', '1400', 'A shift of 23 h?'],
  ['sleep', '0700', '2300', 'A sleep of 16 h?'],
])('%s from %s to %s is saved only after a question', async (kind, Start, End, question) => {
  const driver = api.addDriver();
  await startAppAs(driver, `/add-block?kind=${kind}`);
  type({ Start, End });
  await save();
  expect(screen.getByText(question)).toBeOnTheScreen();
  await pressAndSync('Change the times');
  expect(blocksOf(driver)).toEqual([]);
  await save();
  await pressAndSync('Save anyway');
  expect(blocksOf(driver)).toHaveLength(1);
});

test("a sleep added from a day's card is listed on that card", async () => {
  const driver = api.addDriver();
  await startAppAs(driver, '/shifts');
  await pressAndSync('Add a sleep on Tue 11 Mar');
  await save();
  expect(blocksOf(driver)).toEqual(['sleep 10T23:00 11T07:00']);
  expect(within(screen.getByLabelText('Tuesday')).getByText('Sleep · 8 h · from Mon')).toBeOnTheScreen();
});

test('Today confirms a sleep and corrects a sign-off', async () => {
  const driver = api.addDriver();
  addBlock(driver, 'work', '12 04:08', '12 09:39');
  await startAppAs(driver, '/');
  await pressAndSync(/^Confirm sleep/);
  await pressAndSync('Ran late?');
  await pressAndSync('09:59, +20 min');
  expect(blocksOf(driver)).toEqual(['sleep 11T21:00 12T03:05', 'work 12T04:08 12T09:59']);
});

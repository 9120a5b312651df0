import { datesIn, periodEnding } from '@driver-health/core/time/dates';
import { fireEvent, screen } from '@testing-library/react-native';
import { api, letTimePass, reconnect, startAppAs, TODAY } from './support/appOnFake';
import { press } from './support/screen';

const YESTERDAY = '2025-03-11';
const weightsOf = (driver) => Object.fromEntries(driver.records('weights').map(({ date, kg }) => [date, kg]));
const type = (text) => fireEvent.changeText(screen.getByLabelText('Weight'), text);

async function pressAndSync(name) {
  await press(name);
  await letTimePass();
}

test('a held stepper keeps stepping from the last weight until it is let go', async () => {
  const driver = api.addDriver({ weighedOn: YESTERDAY });
  await startAppAs(driver, '/add-weight');
  const stepper = screen.getByRole('button', { name: '0.1 kg more' });
  fireEvent(stepper, 'longPress');
  for (let step = 0; step < 4; step++) await letTimePass(110);
  fireEvent(stepper, 'pressOut');
  await letTimePass();
  await pressAndSync('Save');
  expect(weightsOf(driver)).toEqual({ [YESTERDAY]: 80, [TODAY]: 80.4 });
});

test('a jump of over 5 kg is questioned, and unreadable text gets a message', async () => {
  const driver = api.addDriver({ weighedOn: YESTERDAY });
  await startAppAs(driver, '/add-weight');
  type('80kg5');
  await pressAndSync('Save');
  expect(screen.getByText('Use digits, with at most one comma or point.')).toBeOnTheScreen();

  type(' 88,5 ');
  await pressAndSync('Save');
  expect(screen.getByText('That is 8.5 kg more than on Tue 11 Mar.')).toBeOnTheScreen();
  await pressAndSync('Correct it');
  expect(weightsOf(driver)).toEqual({ [YESTERDAY]: 80 });
  await pressAndSync('Save');
  await pressAndSync('Yes, save it');
  expect(weightsOf(driver)[TODAY]).toBe(88.5);
});

test('a future date is refused', async () => {
  const driver = api.addDriver({ weighedOn: YESTERDAY });
  await startAppAs(driver, '/add-weight?date=2025-03-13');
  await pressAndSync('Save');
  expect(screen.getByText('A weight cannot be logged for a future date.')).toBeOnTheScreen();
  expect(weightsOf(driver)).toEqual({ [YESTERDAY]: 80 });
});

test('an edit that moves onto a taken date replaces its weight, and Undo restores both', async () => {
  const driver = api.addDriver({ weighedOn: YESTERDAY });
  const { id } = driver.add('weights', { date: TODAY, kg: 80.25 });
  await startAppAs(driver, `/add-weight?id=${id}`);
  await pressAndSync('Previous day');
  await pressAndSync('Save');
  await pressAndSync('Replace');
  expect(weightsOf(driver)).toEqual({ [YESTERDAY]: 80.25 });
  await pressAndSync('Undo');
  expect(weightsOf(driver)).toEqual({ [YESTERDAY]: 80, [TODAY]: 80.25 });
});

test('a replacement that is undone offline leaves the first weight, and nothing unsaved', async () => {
  const driver = api.addDriver();
  await startAppAs(driver, '/add-weight');
  api.fail();
  type('79');
  await pressAndSync('Save');
  await pressAndSync('Replace');
  await pressAndSync('Undo');
  await reconnect();
  expect(weightsOf(driver)).toEqual({ [TODAY]: 80 });
  expect(screen.queryByLabelText(/^Sync: /)).toBeNull();
});

test('with ten years of weights, the chart is drawn and only the first rows are', async () => {
  const driver = api.addDriver({ kg: 79 });
  for (const date of datesIn(periodEnding(YESTERDAY, 3650))) driver.add('weights', { date, kg: 80 });
  await startAppAs(driver, '/weight');
  await letTimePass();
  expect(screen.getByText('3651 entries')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^\d+\.\d kg, /).length).toBeLessThan(50);

  const plot = screen.getByTestId('plot', { includeHiddenElements: true });
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 320 } } });
  await letTimePass();
  expect(plot.findAll((node) => node.props.content === '9 Mar')).not.toHaveLength(0);
  const dots = screen.getByTestId('weighings', { includeHiddenElements: true }).props.d;
  expect(dots.match(/M[\d.]+ [\d.]+h/g)).toHaveLength(30);
  expect(screen.getByLabelText('Change: −1.0 kg')).toBeOnTheScreen();
});

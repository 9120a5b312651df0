// What a phone does to the app, which a browser cannot show.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import * as Sharing from 'expo-sharing';
import { Appearance, AppState, BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { api, letTimePass, reconnect, startApp, startAppAs, TODAY } from './support/appOnFake';
import { press, type } from './support/screen';

let mockHelpFails = false;
jest.mock('@/components/settings/UnitsHelp', () => ({
  UnitsHelp() {
    if (mockHelpFails) throw new Error('No such unit');
    return null;
  },
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

function listenersOf(system) {
  const listeners = new Set();
  jest.spyOn(system, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

const keyboard = (event, height) =>
  act(() =>
    DeviceEventEmitter.emit(event, {
      endCoordinates: { height, width: 390, screenX: 0, screenY: 844 - height },
    }),
  );
const soup = { foodName: 'Soup', kcal: 600, meal: 'lunch', eatenAt: `${TODAY}T11:00:00Z` };

test('the footer stays above the keyboard, also in a step that opens under it', async () => {
  await startAppAs(api.addDriver(), '/add-food');
  keyboard('keyboardDidShow', 300);
  expect(screen.getByTestId('page')).toHaveStyle({ paddingBottom: 300 });
  await press('Kcal only');
  expect(screen.getByTestId('page')).toContainElement(screen.getByRole('button', { name: 'Save' }));
  expect(screen.getByTestId('page')).toHaveStyle({ paddingBottom: 300 });
  keyboard('keyboardDidHide', 0);
  expect(screen.getByTestId('page')).toHaveStyle({ paddingBottom: 0 });
});

test('the back button leaves a form, and asks first about typed text', async () => {
  const listeners = listenersOf(BackHandler);
  await startAppAs(api.addDriver());
  await press('Add weight');
  await type('Weight', '79,5');
  await act(async () => void [...listeners].reverse().some((listener) => listener()));
  await press('Discard');
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('a phone that wakes after midnight shows the new day, even if an earlier one was on view', async () => {
  const listeners = listenersOf(AppState);
  const driver = api.addDriver();
  driver.add('food-logs', soup);
  await startAppAs(driver);
  expect(await screen.findByLabelText('Intake: 600 kcal')).toBeOnTheScreen();
  await press('Previous day');
  expect(screen.getByText('Tue 11 Mar')).toBeOnTheScreen();
  jest.setSystemTime(new Date('2025-03-13T03:30:00'));
  await act(async () => listeners.forEach((listener) => listener('active')));
  expect(screen.getByText('Thu 13 Mar')).toBeOnTheScreen();
  expect(screen.getByLabelText('Intake: 0 kcal')).toBeOnTheScreen();
});

test('a weight saved in a tunnel goes out when the signal is back', async () => {
  const driver = api.addDriver({ weighedOn: '2025-03-10' });
  await startAppAs(driver, '/add-weight');
  api.fail();
  await type('Weight', '79,5');
  await press('Save');
  await letTimePass(200);
  expect(driver.records('weights')).toHaveLength(1);
  await reconnect();
  expect(driver.records('weights').at(-1)).toMatchObject({ date: TODAY, kg: 79.5 });
});

test('a time picker opens on a date of this year, whose offset the engine knows', async () => {
  await startAppAs(api.addDriver(), '/add-block?kind=sleep');
  await type('End', '0600');
  await press('Pick end on a clock');
  const { value } = screen.getByTestId('system-picker').props;
  expect([value.getFullYear(), value.getHours()]).toEqual([2025, 6]);
});

test('the date picker opens a past day', async () => {
  await startAppAs(api.addDriver());
  await press('Date: Today');
  fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, new Date('2025-03-03T00:00:00'));
  if (Platform.OS === 'ios') await press('Done');
  expect(await screen.findByText('Mon 3 Mar')).toBeOnTheScreen();
});

test('on iOS the share sheet waits until the question before it has closed', async () => {
  let wasCovered;
  jest.mocked(Sharing.shareAsync).mockImplementation(async () => {
    wasCovered = Platform.OS === 'ios' && screen.queryByText('Export what is here') !== null;
  });
  await startAppAs(api.addDriver(), '/settings');
  api.fail();
  await press(/^Export my data/);
  await press('Export what is here');
  await letTimePass();
  expect(wasCovered).toBe(false);
});

test('a drag across a form does not swipe it away', async () => {
  await startAppAs(api.addDriver());
  await press('Add weight');
  const form = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'RNSScreen' && props.screenId?.startsWith('add-weight'),
  );
  expect(form.map(({ props }) => String(props.fullScreenSwipeEnabled))).toEqual(['false']);
});

test('the system’s pickers follow the Dark setting', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await startAppAs(api.addDriver(), '/appearance');
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
  await press('Dark', 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('a link to no screen leads to Today', async () => {
  await startAppAs(api.addDriver(), '/no-such-screen');
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('an error in drawing offers a restart, after which an unsent entry is still there', async () => {
  await startAppAs(api.addDriver({ weighedOn: '2025-03-10' }), '/add-weight');
  api.fail();
  await type('Weight', '79,5');
  await press('Save');
  mockHelpFails = true;
  await press('Settings', 'tab');
  await press(/^Units/);
  expect(await screen.findByText('No such unit')).toBeOnTheScreen();
  jest.mocked(console.error).mockClear();
  await press('Restart');
  expect(reloadAppAsync).toHaveBeenCalled();
  await startApp();
  expect(await screen.findByRole('button', { name: /^Weight 79\.5 kg/ })).toBeOnTheScreen();
});

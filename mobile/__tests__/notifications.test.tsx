import { act, fireEvent, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { api, letTimePass, startAppAs } from './support/appOnFake';
import { press } from './support/screen';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
// As the native modules report them: Android has no "undetermined" before its first question.
const NEVER_ASKED = {
  status: Platform.OS === 'ios' ? 'undetermined' : 'denied',
  granted: false,
  canAskAgain: true,
};
const REFUSED = { status: 'denied', granted: false, canAskAgain: Platform.OS === 'android' };
const SETTINGS_HINT = 'Allow notifications in system settings';

const system = jest.mocked(Notifications);
let permission;
let answer;
let scheduled;
let appStateListeners;

beforeEach(() => {
  jest.clearAllMocks();
  [permission, answer, scheduled, appStateListeners] = [GRANTED, GRANTED, new Map(), new Set()];
  system.getPermissionsAsync.mockImplementation(async () => permission);
  system.requestPermissionsAsync.mockImplementation(async () => (permission = answer));
  system.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduled.set(request.identifier, request),
  );
  system.cancelScheduledNotificationAsync.mockImplementation(async (id) => scheduled.delete(id));
  system.cancelAllScheduledNotificationsAsync.mockImplementation(async () => scheduled.clear());
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
  system.useLastNotificationResponse.mockReturnValue(null);
  jest.mocked(Linking.openSettings).mockResolvedValue();
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function tap(role, name) {
  await press(name, role);
  await letTimePass();
}

async function openSettings(profile) {
  const driver = api.addDriver(profile);
  await startAppAs(driver, '/settings');
  await letTimePass();
  return driver;
}

async function returnToApp() {
  act(() => appStateListeners.forEach((listener) => listener('active')));
  await letTimePass();
}

const reminderTimes = () =>
  [...scheduled.values()].map(({ trigger }) => [trigger.type, trigger.hour, trigger.minute]);
const publish = (type, title) => api.saveContent({ type, title, body: 'Some text.', status: 'published' });

test('both are off at first, and nothing is asked or scheduled', async () => {
  permission = NEVER_ASKED;
  await openSettings();
  expect(screen.getAllByRole('switch', { name: /reminder|notifications/, checked: false })).toHaveLength(2);
  expect(screen.queryByText(/Allow notifications/)).toBeNull();
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(reminderTimes()).toEqual([]);
});

test('the reminder asks for permission, follows its time and ends when switched off', async () => {
  permission = NEVER_ASKED;
  const driver = await openSettings();
  await tap('switch', 'Daily tip reminder');
  expect(reminderTimes()).toEqual([['daily', 16, 0]]);

  await tap('button', 'Reminder time, 16:00');
  fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, new Date(2000, 0, 12, 4, 47));
  if (Platform.OS === 'ios') await tap('button', 'Done');
  await letTimePass();
  expect(reminderTimes()).toEqual([['daily', 4, 47]]);
  expect(driver.profile.tipReminder).toBe('04:47');

  await tap('switch', 'Daily tip reminder');
  expect(reminderTimes()).toEqual([]);
  expect(driver.profile.tipReminder).toBeNull();
});

test('only Android gets channels, and has them when it asks', async () => {
  permission = NEVER_ASKED;
  await openSettings();
  let channels;
  system.requestPermissionsAsync.mockImplementation(async () => {
    channels = new Set(system.setNotificationChannelAsync.mock.calls.map(([id]) => id));
    return GRANTED;
  });
  await tap('switch', 'Daily tip reminder');
  expect([...channels]).toEqual(Platform.OS === 'android' ? ['daily-tip', 'newsletter'] : []);
  expect(scheduled.get('daily-tip').trigger.channelId).toBe('daily-tip');
});

test('Expo Go gets its reminder without a channel, and Android promises it only roughly', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);
  await openSettings({ tipReminder: '16:00' });
  expect(system.setNotificationChannelAsync).not.toHaveBeenCalled();
  expect([...scheduled.values()].map(({ trigger }) => trigger)).toEqual([
    { type: 'daily', hour: 16, minute: 0 },
  ]);
  expect(screen.getByText(Platform.OS === 'android' ? 'about 16:00' : '16:00')).toBeOnTheScreen();
});

test('a refusal leads to system settings, and allowing it there starts the reminder', async () => {
  [permission, answer] = [NEVER_ASKED, REFUSED];
  await openSettings();
  await tap('switch', 'Daily tip reminder');
  await returnToApp();
  expect(reminderTimes()).toEqual([]);
  await tap('button', SETTINGS_HINT);
  expect(Linking.openSettings).toHaveBeenCalled();

  permission = GRANTED;
  await returnToApp();
  expect(screen.queryByText(SETTINGS_HINT)).toBeNull();
  expect(reminderTimes()).toEqual([['daily', 16, 0]]);
});

test('notifications switched off in system settings are noticed, whatever the granted flag says', async () => {
  await openSettings({ tipReminder: '07:30' });
  permission = { status: 'denied', granted: true, canAskAgain: true };
  await returnToApp();
  expect(screen.getByText(SETTINGS_HINT)).toBeOnTheScreen();
});

test('a reminder set on another phone waits for permission here, then follows that phone', async () => {
  permission = NEVER_ASKED;
  const driver = await openSettings({ tipReminder: '07:30' });
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  await tap('button', 'Allow notifications on this phone');
  expect(reminderTimes()).toEqual([['daily', 7, 30]]);

  driver.changeProfile({ tipReminder: '00:05' });
  await returnToApp();
  expect(reminderTimes()).toEqual([['daily', 0, 5]]);
});

test('signing out removes the reminder', async () => {
  await openSettings({ tipReminder: '07:30' });
  expect(reminderTimes()).toHaveLength(1);
  await tap('button', /^Sign out/);
  await screen.findByLabelText('Password');
  await letTimePass();
  expect(reminderTimes()).toEqual([]);
});

test('a new issue is announced only when that is switched on', async () => {
  await openSettings();
  publish('newsletter', 'March');
  await letTimePass();
  await tap('switch', 'Newsletter notifications');
  publish('newsletter', 'April');
  await letTimePass();
  expect([...scheduled.values()]).toMatchObject([
    { content: { body: 'April' }, trigger: { channelId: 'newsletter' } },
  ]);
});

test.each(['newsletter', 'tip'])('tapping the notification of a %s opens it', async (type) => {
  const { id } = publish(type, 'Tapped');
  const request = { identifier: type === 'tip' ? 'daily-tip' : id };
  system.useLastNotificationResponse.mockReturnValue({ notification: { request } });
  const app = await startAppAs(api.addDriver(), '/settings');
  await screen.findByRole('heading', { name: 'Tapped' });
  expect(app.getPathname()).toBe('/read');
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
});

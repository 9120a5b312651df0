// Stand-ins for the native modules, which exist only on a phone.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

const mockKeychain = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

jest.mock('@react-native-community/datetimepicker', () => {
  const { createElement } = jest.requireActual('react');
  return {
    __esModule: true,
    default: (props) => createElement('DateTimePicker', { testID: 'system-picker', ...props }),
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void mockKeychain.delete(key)),
}));

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));

jest.mock('expo-notifications', () => {
  const granted = async () => ({ granted: true, status: 'granted', canAskAgain: true });
  return {
    AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
    SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date', TIME_INTERVAL: 'timeInterval' },
    getPermissionsAsync: jest.fn(granted),
    requestPermissionsAsync: jest.fn(granted),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier ?? 'scheduled'),
    cancelScheduledNotificationAsync: jest.fn(async () => undefined),
    cancelAllScheduledNotificationsAsync: jest.fn(async () => undefined),
    dismissAllNotificationsAsync: jest.fn(async () => undefined),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    useLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  };
});

// The preset's modal never says that it has closed, as iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect } = jest.requireActual('react');
  function Modal({ visible = true, onDismiss, ...props }) {
    useEffect(() => void (visible || onDismiss?.()), [visible, onDismiss]);
    return visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});

// Where it finds Node's Buffer, which a phone lacks, this library takes Expo's TextDecoder for a complete one.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return library;
});

configure({ asyncUtilTimeout: 30_000 });

// Every test starts on a new phone.
beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
});

// In Expo Go each of these is a red box.
const loggedErrors = jest.spyOn(console, 'error').mockImplementation();
afterEach(() => {
  const errors = loggedErrors.mock.calls.map((parts) => parts.join(' '));
  loggedErrors.mockClear();
  expect(errors).toEqual([]);
});

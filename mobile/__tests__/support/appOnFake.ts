// Importing this puts the fake API in the place of axios and the event stream, fresh for each test.
import NetInfo from '@react-native-community/netinfo';
import { act, cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { device } from '@/sync/device';
import { Session } from '@/sync/session';
import { FakeApi } from './fakeApi';
import { renderApp } from './renderApp';

/** A Wednesday. Each test's clock starts at its noon, in the machine's zone. */
export const TODAY = '2025-03-12';

export let api: FakeApi;
const mockApi = () => api;

jest.mock('@/sync/api/transport', () => ({
  transport: (request) => mockApi().transport(request),
  openStream: (token, listener) => mockApi().openStream(token, listener),
}));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00:00`) });
  api = new FakeApi();
});

/** Lets timers run, and the sender with them. */
export async function letTimePass(ms = 1000) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Starts the app on what the device holds, after quitting it if it runs. */
export async function startApp(url = '/') {
  await cleanupAsync();
  const app = renderApp({ url, now: Date.now() });
  await waitFor(() => expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0));
  return app;
}

/** Signs the account in on this device with the real session, which fetches its diary, then starts the app. */
export async function startAppAs({ email, password }, url = '/') {
  const session = new Session(device);
  await session.actions.signIn({ email, password });
  await session.state.get().diary.actions.refresh();
  await session.stop();
  return startApp(url);
}

/** Ends all faults, and tells the app that the connection is back. */
export async function reconnect() {
  api.heal();
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  listener({ isInternetReachable: false });
  listener({ isInternetReachable: true });
  await letTimePass();
}

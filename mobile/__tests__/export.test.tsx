import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { api, letTimePass, reconnect, startAppAs, TODAY } from './support/appOnFake';
import { press } from './support/screen';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.mocked(shareAsync).mockReset());

async function tap(name) {
  await press(name);
  await letTimePass();
}

async function openSettings() {
  const driver = api.addDriver();
  driver.add('activities', {
    type: 'Rückenschule',
    met: null,
    minutes: 45,
    kcal: 150,
    doneAt: '2015-05-04T18:00:00+02:00',
  });
  await startAppAs(driver, '/settings');
  return driver;
}

const sharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

test('the share sheet gets a CSV file of the whole history', async () => {
  await openSettings();
  await tap(/^Export my data/);
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringContaining(`/cache/export/driver-health-${TODAY}.csv`),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
  expect([...sharedFile().bytesSync().subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(sharedFile().textSync()).toContain('activity,2015-05-04,2015-05-04T18:00:00+02:00,,Rückenschule,');
});

test('offline it asks first, and a later export replaces the earlier file', async () => {
  await openSettings();
  api.fail();
  await tap(/^Export my data/);
  await tap('Cancel');
  expect(shareAsync).not.toHaveBeenCalled();

  await tap(/^Export my data/);
  await tap('Export what is here');
  const partial = sharedFile();
  expect(partial.textSync()).toContain('note,,,,partial,');
  await reconnect();
  await tap(/^Export my data/);
  expect([partial.exists, sharedFile().exists]).toEqual([false, true]);
});

test('a failed share is shown', async () => {
  await openSettings();
  jest.mocked(shareAsync).mockRejectedValue(new Error('No space is left.'));
  await tap(/^Export my data/);
  expect(screen.getByText('Your diary was not exported. No space is left.')).toBeOnTheScreen();
});

test.each([
  ['signing out', () => tap(/^Sign out/)],
  ['a sign-in ended by the server', (driver) => Promise.resolve(api.endSignIns(driver)).then(reconnect)],
])('%s leaves no exported diary on the phone', async (_, endSignIn) => {
  const driver = await openSettings();
  await tap(/^Export my data/);
  expect(sharedFile().exists).toBe(true);
  await endSignIn(driver);
  await screen.findByLabelText('Password');
  await letTimePass();
  expect(sharedFile().exists).toBe(false);
});

test('a server error is given as the reason for a partial export', async () => {
  await openSettings();
  api.refuse('GET /activities', { status: 500, message: 'The server had a problem.' });
  await tap(/^Export my data/);
  expect(screen.getByText(/^The server had a problem\. The file would hold/)).toBeOnTheScreen();
});

test('an export on a slow link can be cancelled', async () => {
  await openSettings();
  api.delay(30_000, 'GET');
  await tap(/^Export my data/);
  await tap('Cancel the export');
  expect(screen.queryByText('Collecting your diary…')).toBeNull();
  await letTimePass(30_000);
  expect(shareAsync).not.toHaveBeenCalled();
});

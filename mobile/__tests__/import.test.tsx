import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { api, letTimePass, startAppAs } from './support/appOnFake';
import { press } from './support/screen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function choose(bytes, size = bytes.length) {
  const file = new File(Paths.cache, 'chosen');
  file.write(new Uint8Array(bytes));
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri, size }] });
  await press('Choose a file');
  await letTimePass();
  return file;
}

test('a chosen calendar is imported, and only the copy that iOS makes is deleted', async () => {
  const driver = api.addDriver();
  await startAppAs(driver, '/import-roster');
  const times = 'DTSTART;TZID=Europe/Berlin:20250325T114100\nDTEND;TZID=Europe/Berlin:20250325T125200';
  const file = await choose(
    Buffer.from(`BEGIN:VCALENDAR\nBEGIN:VEVENT\n${times}\nEND:VEVENT\nEND:VCALENDAR`),
  );
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
  expect(file.exists).toBe(Platform.OS === 'android');

  await press('Import 1 duty');
  await letTimePass();
  expect(driver.records('time-blocks').map(({ start }) => new Date(start).toISOString())).toEqual([
    '2025-03-25T10:41:00.000Z',
  ]);
});

test('backing out, a failing picker and an oversized file all leave the way open for another', async () => {
  await startAppAs(api.addDriver(), '/import-weights');
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  await press('Choose a file');
  expect(screen.queryByRole('alert')).toBeNull();

  jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('Failed to read the selected document.'));
  await press('Choose a file');
  expect(await screen.findByText(/Failed to read/)).toBeOnTheScreen();

  const large = await choose(Buffer.from('26.10.2024 91 kg'), 6e6);
  expect(screen.getByText(/over 5 MB/)).toBeOnTheScreen();
  expect(large.exists).toBe(Platform.OS === 'android');

  await choose(Buffer.from('\uFEFFDatum\tGewicht (kg)\r\n26.10.2024\t91,2', 'utf16le'));
  expect(screen.getByRole('checkbox', { name: 'Sat 26 Oct 2024, 91.2 kg' })).toBeChecked();
});

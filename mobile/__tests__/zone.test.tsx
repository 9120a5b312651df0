import { fireEvent, screen } from '@testing-library/react-native';
import { api, letTimePass, startAppAs } from './support/appOnFake';
import { press } from './support/screen';

let mockZone;
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockZone ?? 'UTC' }] }));

test('after a change of zone, a picked time has the new offset without a restart', async () => {
  const driver = api.addDriver();
  await startAppAs(driver, '/');
  mockZone = 'Asia/Kathmandu';
  await press('Add sleep');
  await press('Pick end on a clock');
  fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, new Date('2025-01-12T05:35:00+05:45'));
  if (screen.queryByText('Done')) await press('Done');
  await press(/^Save ·/);
  await letTimePass();
  expect(driver.records('time-blocks')).toMatchObject([{ end: '2025-03-12T05:35:00+05:45' }]);
});

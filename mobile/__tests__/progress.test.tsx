import { instantAt } from '@driver-health/core/time/instants';
import { fireEvent, screen } from '@testing-library/react-native';
import { api, letTimePass, startAppAs } from './support/appOnFake';

const at = (text) => instantAt(`2025-03-${text.slice(0, 2)}`, text.slice(3));
const card = (title) => screen.getByTestId(title);

function driverWhoAte(kcalAt) {
  const driver = api.addDriver({ weighedOn: '2025-03-01' });
  for (const [time, kcal] of Object.entries(kcalAt)) {
    driver.add('food-logs', { foodName: 'Canteen', kcal, meal: 'lunch', eatenAt: at(time) });
  }
  return driver;
}

test('Energy asks for three days', async () => {
  await startAppAs(driverWhoAte({ '11 12:00': 2600, '12 08:00': 400 }), '/progress');
  expect(await screen.findByText('Log at least 3 days to see analysis')).toBeOnTheScreen();
});

test('Energy says "So far", with no advice, while today is one of the three days', async () => {
  await startAppAs(driverWhoAte({ '10 12:00': 2600, '11 12:00': 2600, '12 08:00': 400 }), '/progress');
  expect(await screen.findByTestId('So far')).toHaveTextContent(/Deficit.*over 3 days/);
  expect(screen.queryByText(/do not skip meals/)).toBeNull();

  const plot = screen.getByTestId('plot', { includeHiddenElements: true });
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 320 } } });
  await letTimePass();
  expect(plot.findAll((node) => node.props.content === 'Wed')).not.toHaveLength(0);
});

test('Rhythm gives each figure with what it rests on', async () => {
  const driver = driverWhoAte({ '08 12:00': 1400, '08 23:00': 600 });
  const blocks = [
    ['work', '07 19:00', '08 05:30'],
    ['sleep', '08 07:00', '08 12:00'],
    ['work', '10 14:00', '10 23:00'],
    ['work', '11 06:00', '11 09:30'],
    ['work', '11 14:00', '11 18:00'],
  ];
  for (const [kind, start, end] of blocks)
    driver.add('time-blocks', { kind, start: at(start), end: at(end) });
  driver.add('activities', { type: 'Cycling', met: 6.8, minutes: 30, kcal: 272, doneAt: at('11 10:00') });
  await startAppAs(driver, '/progress');
  fireEvent.press(await screen.findByRole('radio', { name: 'Rhythm' }));
  await letTimePass();

  expect(card('Average sleep')).toHaveTextContent(/5\.0 h.*from 1 day\..*Low sleep/);
  expect(card('Sleep after a night shift')).toHaveTextContent(/1 h 30 min.*from 1 of 1 night shift/);
  expect(card('Night eating')).toHaveTextContent(/30 %600 of 2000 kcal.*More than 25 %/);
  expect(card('Long shifts')).toHaveTextContent(/1 shiftLonger than 10 hours/);
  expect(card('Short rest')).toHaveTextContent(/7 h.*Mon 10 Mar, 23:00.*split duty: 4 h 30 min/);
  expect(card('Activity')).toHaveTextContent(/10 min on work days 0 min on days off/);
});

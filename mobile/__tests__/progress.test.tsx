import { instantAt } from '@driver-health/core/time/instants';
import { fireEvent, screen } from '@testing-library/react-native';
import { api, letTimePass, startAppAs } from './support/appOnFake';
import { press } from './support/screen';

const at = (text) => instantAt(`2025-03-${text.slice(0, 2)}`, text.slice(3));
const card = (title) => screen.getByTestId(title);

function driverWhoAte(kcalAt) {
  const driver = api.addDriver({ weighedOn: '2025-03-01' });
  for (const [time, kcal] of Object.entries(kcalAt)) {
    driver.add('food-logs', { foodName: 'Canteen', kcal, meal: 'lunch', eatenAt: at(time) });
  }
  return driver;
}

async function openRhythm(driver) {
  await startAppAs(driver, '/progress');
  fireEvent.press(await screen.findByRole('radio', { name: 'Rhythm' }));
  await letTimePass();
}

test('Energy asks for three days', async () => {
  await startAppAs(driverWhoAte({ '11 12:00': 2600, '12 08:00': 400 }), '/progress');
  expect(await screen.findByText('Log at least 3 days to see analysis')).toBeOnTheScreen();
});

test('Energy says "So far", with no advice, while today is one of the three days', async () => {
  await startAppAs(driverWhoAte({ '10 12:00': 2600, '11 12:00': 2600, '12 08:00': 400 }), '/progress');
  expect(await screen.findByTestId('So far')).toHaveTextContent(/Deficit.*from 3 days/);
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
  await openRhythm(driver);

  expect(card('Average sleep')).toHaveTextContent(/5\.0 h.*from 1 day\..*Low sleep/);
  expect(card('Sleep after a night shift')).toHaveTextContent(/1 h 30 min.*from 1 of 1 shift past midnight/);
  expect(card('Night eating')).toHaveTextContent(/30 %600 of 2000 kcal.*More than 25 %/);
  expect(card('Long shifts')).toHaveTextContent(/1 out of 3/);
  expect(card('Short rest')).toHaveTextContent(/7 h.*Mon 10 Mar, 23:00/);
  expect(card('Break in a split duty')).toHaveTextContent(/4 h 30 min/);
  expect(card('Activity per week')).toHaveTextContent(/10 min on work days and 0 min on days off/);
});

test('Rhythm gives no advice where all is well, and folds what has no figure into one line', async () => {
  const driver = driverWhoAte({ '09 12:00': 2600 });
  for (const day of ['09', '10', '11']) {
    driver.add('time-blocks', { kind: 'work', start: at(`${day} 08:00`), end: at(`${day} 16:00`) });
    driver.add('activities', { type: 'Walking', met: 4, minutes: 60, kcal: 320, doneAt: at(`${day} 18:00`) });
  }
  await openRhythm(driver);
  expect(card('Activity per week')).toHaveTextContent(/420 min/);
  expect(
    screen.getByText(/^Nothing to report: .*no night eating.*no long shift out of 3, no short rest/),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Aim for|main meal|travel home|put sleep first/)).toBeNull();
});

test('"That was all" counts a light day, and Undo takes that back', async () => {
  const driver = driverWhoAte({ '08 12:00': 3100, '09 12:00': 3100, '10 12:00': 3100, '11 08:00': 20 });
  await startAppAs(driver, '/progress');
  expect(await screen.findByTestId('Assessment')).toHaveTextContent(/Surplus500 kcal a day over/);
  await press('That was all: Yesterday');
  await letTimePass();
  expect(card('Assessment')).toHaveTextContent(/Deficit.*from 4 days/);
  expect(driver.records('day-marks')).toMatchObject([{ date: '2025-03-11', counts: true }]);
  await press('Undo');
  await letTimePass();
  expect(card('Looks incomplete')).toHaveTextContent(/Yesterday20 kcal/);
});

test('Energy gives no praise while the weight says otherwise', async () => {
  const driver = driverWhoAte({ '09 12:00': 2600, '10 12:00': 2600, '11 12:00': 2600 });
  for (const [day, kg] of Object.entries({ '02-15': 79, '02-22': 79.5, '03-08': 80.5 })) {
    driver.add('weights', { date: `2025-${day}`, kg });
  }
  await startAppAs(driver, '/progress');
  expect(await screen.findByTestId('Assessment')).toHaveTextContent(
    /Balanced.*disagrees: up 0\.5 kg a week over 3 weeks\./,
  );
  expect(screen.queryByText(/kept to your target/)).toBeNull();
});

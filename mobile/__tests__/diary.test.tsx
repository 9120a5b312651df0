import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { api, letTimePass, startApp, startAppAs, TODAY } from './support/appOnFake';
import { press, type } from './support/screen';

async function openApple() {
  await press('Add food');
  await type('Search foods', 'apple');
  await press(/^Apple, raw, medium/);
}

test('a new driver registers, completes the profile and logs all five kinds', async () => {
  await startApp();
  await press('Register');
  await type('E-mail', 'new@example.org');
  await type('Password', 'depot-to-terminus');
  await press('Create account');
  await type('Height', '180');
  await type('Weight', '80');
  await type('Birth date', '01011985');
  for (const choice of ['Male', 'Bus', /^Medium/]) await press(choice, 'radio');
  await press('Save');
  await screen.findByLabelText('Target: 2600 kcal');
  expect(await screen.findByText('BMI 24.7, normal')).toBeOnTheScreen();

  await openApple();
  await type('Grams', '150');
  await press('Save');
  await press('Add activity');
  await press('Add Cycling, 30 min');
  await press('Add weight');
  await type('Weight', '79,5');
  await press('Save');
  await press('Replace');
  for (const [kind, start, end] of [
    ['shift', '0447', '1130'],
    ['sleep', '2100', '0400'],
  ]) {
    await press(`Add ${kind}`);
    await type('Start', start);
    await type('End', end);
    await press(/^Save/);
  }
  await letTimePass();

  await startApp();
  await screen.findByLabelText('Intake: 78 kcal');
  expect(screen.getByLabelText('Expenditure: 272 kcal')).toBeOnTheScreen();
  for (const name of [/^Weight 79\.5 kg/, /^Last shift, .*04:47–11:30/, /^Last sleep, .*21:00–04:00/]) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
  const onServer = api.accounts.get('new@example.org');
  expect(onServer.records('food-logs')).toMatchObject([{ grams: 150, kcal: 78 }]);
  expect(onServer.records('activities')).toMatchObject([{ type: 'Cycling', kcal: 272 }]);
  expect(onServer.records('weights')).toMatchObject([{ date: TODAY, kg: 79.5 }]);
  expect(onServer.records('time-blocks')).toHaveLength(2);
});

test('the system picker sets the time', async () => {
  const driver = api.addDriver();
  await startAppAs(driver);
  await openApple();
  await press('Pick time on a clock');
  fireEvent(await screen.findByTestId('system-picker'), 'valueChange', {}, new Date('2000-01-12T04:47:00'));
  if (Platform.OS === 'ios') await press('Done');
  expect(screen.getByLabelText('Time')).toHaveDisplayValue('04:47');
  await press('Save');
  await letTimePass();
  expect(driver.records('food-logs')).toMatchObject([{ eatenAt: expect.stringContaining(`${TODAY}T04:47`) }]);
});

test('a save that the phone cannot store is shown as a failure, and keeps the form', async () => {
  const driver = api.addDriver();
  await startAppAs(driver);
  await openApple();
  await type('Grams', '150');
  const store = jest.mocked(AsyncStorage.multiSet);
  const working = store.getMockImplementation();
  store.mockRejectedValue(new Error('database or disk is full'));
  await press('Save');
  await screen.findByText(/could not store that/);
  expect(screen.getByLabelText('Grams')).toHaveDisplayValue('150');

  store.mockImplementation(working);
  await press('Save');
  await letTimePass();
  expect(driver.records('food-logs')).toMatchObject([{ grams: 150 }]);
  expect(screen.getByLabelText('Intake: 78 kcal')).toBeOnTheScreen();
});

test('going back from the amount leads to the list, and asks first about typed text', async () => {
  const listeners = jest.spyOn(BackHandler, 'addEventListener');
  const goBack = () =>
    Platform.OS === 'android' ? act(async () => listeners.mock.lastCall[1]()) : press('Back');
  await startAppAs(api.addDriver());
  await openApple();
  await type('Grams', '150');
  await goBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Grams')).toHaveDisplayValue('150');
  await goBack();
  await press('Discard');
  expect(await screen.findByLabelText('Search foods')).toHaveDisplayValue('apple');
});

test('a typed line is saved as a meal, and logged without an unticked row', async () => {
  const driver = api.addDriver();
  await startAppAs(driver);
  await press('Add food');
  await type('Search foods', 'ham sandwich, crisps and a banana');
  await press('Save as meal');
  await type('Name', 'Depot lunch');
  await press('Save meal');
  await screen.findByLabelText('Search foods');
  await press('Crisps', 'checkbox');
  await press('Add 2 of 3');
  await letTimePass();
  expect(
    driver
      .records('food-logs')
      .map(({ foodName }) => foodName)
      .sort(),
  ).toEqual(['Banana', 'Ham sandwich']);
  expect(driver.records('meals')).toMatchObject([{ name: 'Depot lunch', parts: [{}, {}, {}] }]);
});

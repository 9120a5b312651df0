import { STARTER_CONTENT } from '@driver-health/core/content/starter';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { api, letTimePass, startAppAs } from './support/appOnFake';
import { press } from './support/screen';

// Reanimated's own mock lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

const loadStarter = () => STARTER_CONTENT.forEach((item) => api.saveContent(item));
const publish = (type, title, more) =>
  api.saveContent({ type, title, body: 'Some text.', status: 'published', ...more });
const heading = (name) => screen.findByRole('heading', { name });

async function tap(role, name) {
  await press(name, role);
  await letTimePass(250);
}

test('Today has no tip card without tips', async () => {
  await startAppAs(api.addDriver());
  await heading('Today');
  expect(screen.queryByText('Tip of the day')).toBeNull();
});

test('Today shows the tip of the day', async () => {
  loadStarter();
  jest.setSystemTime(new Date('2027-03-28T12:00:00'));
  await startAppAs(api.addDriver());
  expect(await screen.findByText(STARTER_CONTENT[27].title)).toBeOnTheScreen();
});

test('Coach and Company say so when they are empty', async () => {
  await startAppAs(api.addDriver(), '/coach');
  expect(await screen.findByText('No exercises yet')).toBeOnTheScreen();
  await tap('tab', 'Company');
  expect(screen.getByText('No newsletter yet')).toBeOnTheScreen();
  expect(screen.getByText('No offers listed yet')).toBeOnTheScreen();
});

test('an exercise shows its picture and steps offline, and its timer outlasts a locked screen', async () => {
  loadStarter();
  await startAppAs(api.addDriver(), '/coach');
  api.fail();
  await tap('button', /^Seated march/);
  expect(screen.getByLabelText('A seated person lifts one knee')).toBeOnTheScreen();
  expect(await screen.findByText(/Lift one knee/)).toBeOnTheScreen();
  await tap('button', 'Start');
  jest.setSystemTime(Date.now() + 60_000);
  await letTimePass(250);
  expect(screen.getByRole('timer')).toHaveTextContent('0:30');
  await tap('button', 'Reset');
  expect(screen.getByRole('timer')).toHaveTextContent('1:30');
});

test('a timer that was left, paused or running, waits with its time left', async () => {
  loadStarter();
  await startAppAs(api.addDriver(), '/coach');
  const reopen = () => tap('button', 'Back').then(() => tap('button', /^Seated march/));
  await tap('button', /^Seated march/);
  await tap('button', 'Start');
  await letTimePass(20_000);
  await tap('button', 'Pause');
  await reopen();
  expect(screen.getByRole('timer')).toHaveTextContent('1:10');
  await tap('button', 'Resume');
  await letTimePass(10_000);
  await reopen();
  await letTimePass(10_000);
  expect(screen.getByRole('timer')).toHaveTextContent('1:00');
});

test('a double tap ticks a unit off and starts its timer, and undoes neither', async () => {
  const { id } = publish('stress', 'Calm', { durationSec: 10 });
  await startAppAs(api.addDriver(), `/read?id=${id}`);
  await tap('button', 'Mark as done');
  await tap('button', /^Done/);
  expect(screen.getByRole('button', { name: /^Done/ })).toBeOnTheScreen();
  await tap('button', 'Breathe for 10 s');
  await tap('button', 'Start');
  await tap('button', 'Pause');
  expect(screen.getByText('Breathe in')).toBeOnTheScreen();
});

test('an old issue that is not on the device says so offline, stays unread, and comes with signal', async () => {
  const { id } = publish('newsletter', 'Oldest');
  for (let count = 0; count < 4; count++) publish('newsletter', 'Long', { body: 'x'.repeat(50_000) });
  const driver = api.addDriver();
  await startAppAs(driver, '/company');
  api.fail('GET');
  await tap('button', 'Show 1 older issue');
  await tap('button', /^Oldest/);
  expect(screen.getByText('This text loads when you have signal.')).toBeOnTheScreen();
  expect(driver.marks.has(id)).toBe(false);
  api.heal();
  await tap('button', 'Try again');
  expect(await screen.findByText('Some text.')).toBeOnTheScreen();
});

test('dates that begin lines keep their numbers', async () => {
  const { id } = publish('newsletter', 'Dates', { body: '3. May: yoga\n17. May: run' });
  await startAppAs(api.addDriver(), `/read?id=${id}`);
  expect(await screen.findByText('17.')).toBeOnTheScreen();
});

test('an exercise of an unknown category, without picture or duration, is still listed and says to park', async () => {
  publish('exercise', 'Plank', { category: 'floor' });
  await startAppAs(api.addDriver(), '/coach');
  await tap('button', 'Plank');
  expect(screen.getByText('Start only when the vehicle is parked.')).toBeOnTheScreen();
});

test('guided breathing ticks its unit off', async () => {
  const { id } = publish('stress', 'Calm', { durationSec: 10 });
  const driver = api.addDriver();
  await startAppAs(driver, `/read?id=${id}`);
  await tap('button', 'Breathe for 10 s');
  await tap('button', 'Start');
  expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  await letTimePass(4000);
  expect(screen.getByText('Breathe out')).toBeOnTheScreen();
  expect(driver.marks.size).toBe(0);
  await letTimePass(6000);
  await letTimePass();
  expect(driver.marks.get(id).completedAt).toEqual(expect.any(String));
});

test('issues are newest first, older ones unfold, and reading one clears only its dot', async () => {
  for (const month of ['May', 'June', 'July', 'August', 'September']) {
    publish('newsletter', month);
    jest.setSystemTime(Date.now() + 1000);
  }
  const unread = () =>
    screen
      .getAllByRole('button', { name: /unread$/ })
      .map((row) => row.props.accessibilityLabel.split(',')[0]);
  await startAppAs(api.addDriver(), '/company');
  await tap('button', /^July/);
  await tap('button', 'Back');
  await tap('button', 'Show 1 older issue');
  expect(unread()).toEqual(['September', 'August', 'June', 'May']);
});

test('a contact opens the phone’s own app, or says that there is none; other schemes are no links', async () => {
  const { id } = publish('welfare', 'Advice', {
    body: '[Call](tel:0123) or [app](intent://open) ![far](https://example.org/a.png)',
  });
  await startAppAs(api.addDriver(), `/read?id=${id}`);
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity found'));
  await tap('link', 'Call');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:0123');
  expect(screen.getByText('No app on this phone opens tel:0123')).toBeOnTheScreen();
  expect(screen.getAllByRole('link')).toHaveLength(1);
  expect(screen.getByText('[Picture not shown: far]')).toBeOnTheScreen();
});

test('an editor sees drafts in Editor, but not in Company', async () => {
  loadStarter();
  await startAppAs(api.addEditor(), '/editor');
  await tap('radio', 'Welfare');
  expect(await heading('Drafts (5)')).toBeOnTheScreen();
  await tap('tab', 'Company');
  expect(screen.getByText('No offers listed yet')).toBeOnTheScreen();
});

test.each(['/editor', '/edit-content?type=tip'])('a driver who follows %s lands on Today', async (link) => {
  await startAppAs(api.addDriver(), link);
  expect(await heading('Today')).toBeOnTheScreen();
  expect(screen.queryByText('New tip')).toBeNull();
});

test('Settings leads to Appearance and to Units help', async () => {
  await startAppAs(api.addDriver(), '/settings');
  await tap('button', 'Appearance');
  await tap('radio', 'Teal');
  expect(screen.getByRole('radio', { name: 'Teal' })).toBeChecked();
  await tap('button', 'Back');
  await tap('button', 'Units help');
  expect(await heading('Energy: kcal')).toBeOnTheScreen();
});

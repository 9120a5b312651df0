import { screen } from '@testing-library/react-native';
import { device } from '@/sync/device';
import { Session } from '@/sync/session';
import { api, letTimePass, startApp } from './support/appOnFake';
import { press } from './support/screen';

/** Opens "Not saved" after this device and another have each acted on the same driver's data. */
async function afterClash(here, elsewhere) {
  const driver = api.addDriver();
  const [weight] = driver.records('weights');
  const session = new Session(device);
  await session.actions.signIn(driver);
  await here(session.state.get().diary.actions, weight);
  await session.stop();
  elsewhere(driver, weight);
  await startApp('/not-saved');
  await letTimePass();
  return driver;
}

async function choose(name) {
  await press(name);
  await letTimePass();
}

test('two own targets are a question, whose answer can be undone', async () => {
  const driver = await afterClash(
    (actions) => actions.changeProfile({ kcalTargetOverride: 2000 }),
    (other) => other.changeProfile({ kcalTargetOverride: 2300 }),
  );
  expect(screen.getByText(/There: own target 2300 kcal\. Here: own target 2000 kcal\./)).toBeOnTheScreen();
  await choose('Keep own target 2000 kcal');
  expect(driver.profile.kcalTargetOverride).toBe(2000);
  await choose('Undo');
  expect(driver.profile.kcalTargetOverride).toBe(2300);
  await choose('Keep own target 2300 kcal');
  expect(screen.getByText('Everything is saved')).toBeOnTheScreen();
});

test('a deletion that met a correction shows it, and asks', async () => {
  const driver = await afterClash(
    (actions, { id }) => actions.remove('weights', id),
    (other, { id }) => other.update('weights', id, { kg: 81 }),
  );
  expect(screen.getByText(/another device changed it: 81\.0 kg/)).toBeOnTheScreen();
  await choose('Delete it');
  expect(driver.records('weights')).toEqual([]);
});

test('an edit that met a deletion offers to restore the entry, also after an Undo', async () => {
  const driver = await afterClash(
    (actions, weight) => actions.save('weights', { ...weight, kg: 79 }),
    (other, { id }) => other.remove('weights', id),
  );
  for (const name of ['Restore it', 'Undo', 'Restore it']) await choose(name);
  expect(screen.getByText('Entry restored')).toBeOnTheScreen();
  expect(driver.records('weights')).toMatchObject([{ kg: 79 }]);
});

test('of two weights for one date, this device’s can be chosen again after an Undo', async () => {
  const driver = await afterClash(
    (actions) => actions.save('weights', { id: device.newId(), date: '2025-03-10', kg: 79 }),
    (other) => other.add('weights', { date: '2025-03-10', kg: 81 }),
  );
  for (const name of ['Keep 79.0 kg', 'Undo', 'Keep 79.0 kg']) await choose(name);
  expect(driver.records('weights')).toMatchObject([{ kg: 79 }, { kg: 80 }]);
});

import { expect, test, vi } from 'vitest';
import { readSetting } from '@/storage/settings';
import { FakeApi, PASSWORD } from '../support/fakeApi';
import withChanges from './fixtures/format-1-changes.json';
import format1 from './fixtures/format-1.json';
import { block, ownFood, weighing } from './support/entries';
import { Phone } from './support/Phone';

// The fixtures are what phones in use hold. They never change: a new kind of value gets a fixture beside them.
const asStored = (fixture) =>
  Object.entries(fixture).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
const { uid, email } = format1['driver-health:1:account'];
const id = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async (key) => new Map(asStored(format1)).get(key) ?? null },
}));

function deviceWith(fixture) {
  const api = new FakeApi();
  const driver = Object.assign(api.addAccount(email, PASSWORD, 'driver'), { uid });
  const { token } = api.answer({ method: 'POST', path: '/auth/login', body: driver }).body;
  const phone = new Phone(api);
  asStored(fixture).forEach(([key, value]) => phone.store.values.set(key, value));
  phone.keychain = `{"uid":"${uid}","token":"${token}"}`;
  return { api, driver, phone };
}

test('settings of format 1 open', async () => {
  expect([await readSetting('scheme'), await readSetting('accent')]).toEqual(['dark', 'teal']);
});

test('an outbox of format 1 opens whole, and every write in it arrives', async () => {
  const { api, driver, phone } = deviceWith(format1);
  driver.add('weights', { ...weighing(80), id: id(10), editedAt: '2025-03-12T11:00:00.000Z' });
  driver.add('foods', { ...ownFood('Deleted'), id: id(11) });
  driver.add('time-blocks', block('work', '2025-03-12T06:00', '2025-03-12T14:00'));
  api.saveContent({ id: id(12), type: 'newsletter', title: 'March', body: 'News.', status: 'published' });

  await phone.start();
  expect(phone.state.outbox).toEqual(
    Object.entries(format1).flatMap(([key, value]) => (key.includes(':outbox:') ? [{ key, ...value }] : [])),
  );

  await phone.pass();
  expect(phone.outbox).toMatchObject({ waiting: [], refused: [{ refusal: { code: 'date_taken' } }] });
  expect(driver.records('foods')).toMatchObject([{ name: 'Depot stew' }]);
  expect(driver.records('food-logs')).toMatchObject([{ kcal: 385 }]);
  expect(driver.records('activities')).toMatchObject([{ kcal: 272 }]);
  expect(driver.records('time-blocks')).toMatchObject([{ kind: 'work' }, { kind: 'sleep' }]);
  expect(driver.records('weights')).toMatchObject([{ kg: 79.4 }]);
  expect([driver.profile.kcalTargetOverride, driver.marks.size]).toEqual([2000, 1]);
});

test('changes of several records open whole, and one that was cut off not at all', async () => {
  const { driver, phone } = deviceWith(withChanges);
  await phone.start();
  await phone.pass();
  expect([driver.records('weights'), driver.profile]).toMatchObject([[{ kg: 79 }], { heightCm: 181 }]);
  expect(phone.store.keys(':outbox:')).toEqual([]);
});

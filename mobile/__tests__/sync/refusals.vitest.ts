import { diaryCsv } from '@driver-health/core/export/diaryCsv';
import { expect, test } from 'vitest';
import { refusedRecord } from '@/sync/views/outboxViews';
import { block, meal, weighing } from './support/entries';
import { driverWithPhone, heard, mealsOn, names } from './support/onFake';

const kgs = (weighings) => weighings.map(({ kg }) => kg);

async function withRefusedMeal() {
  const setting = await driverWithPhone();
  const refused = meal('Refused');
  setting.api.refuseWrites('food-logs', { message: 'Too much.', times: 1 });
  const reasons = heard(setting.phone.diary.sender.refused);
  await setting.phone.actions.save('food-logs', refused);
  return { ...setting, refused, reasons };
}

test('a refused write moves to Not saved with its reason, for good, and later writes go on', async () => {
  const { driver, phone, refused, reasons } = await withRefusedMeal();
  await phone.actions.save('food-logs', meal('Next'));
  await phone.pass();
  await phone.start();
  await phone.pass();
  expect(reasons).toEqual(['Too much.']);
  expect(phone.outbox.refused).toMatchObject([{ refusal: { message: 'Too much.' } }]);
  expect(refusedRecord(phone.state, 'food-logs', refused.id)).toMatchObject(refused);
  expect(mealsOn(phone)).toEqual(['Next']);
  expect(names(driver.records('food-logs'))).toEqual(['Next']);
});

test.each([
  ['before', 0],
  ['after', 1000],
])('an edit made %s the refusal takes its place', async (_, waitMs) => {
  const { driver, phone, refused } = await withRefusedMeal();
  await phone.pass(waitMs);
  await phone.actions.save('food-logs', { ...refused, foodName: 'Fixed' });
  expect(phone.outbox.refused).toEqual([]);
  await phone.pass();
  expect(driver.records('food-logs')).toMatchObject([{ id: refused.id, foodName: 'Fixed' }]);
  expect(phone.store.keys(':outbox:')).toEqual([]);
});

test.each([
  ['deleting the record', (phone, id) => phone.actions.remove('food-logs', id)],
  ['discarding it', (phone) => phone.actions.discard(phone.outbox.refused[0])],
])('%s ends a refused write', async (_, end) => {
  const { driver, phone, refused } = await withRefusedMeal();
  await phone.pass();
  await end(phone, refused.id);
  await phone.pass();
  expect(phone.store.keys(':outbox:')).toEqual([]);
  expect(driver.records('food-logs')).toEqual([]);
});

test('a replay of a record that was deleted since is dropped quietly', async () => {
  const { api, driver, phone } = await driverWithPhone();
  const apple = meal();
  api.loseReply('POST');
  await phone.actions.save('food-logs', apple);
  await phone.pass(200);
  driver.remove('food-logs', apple.id);
  await phone.pass(5000);
  expect(phone.state.outbox).toEqual([]);
  expect(mealsOn(phone)).toEqual([]);
});

test('an edit of a record deleted elsewhere is listed, and fixing it makes a new record', async () => {
  const { driver, phone } = await driverWithPhone();
  const [stored] = phone.records('weights');
  driver.remove('weights', stored.id);
  await phone.actions.save('weights', { ...stored, kg: 79 });
  await phone.pass();
  expect(phone.records('weights')).toEqual([]);
  expect(phone.outbox.refused).toMatchObject([{ refusal: { code: 'deleted_elsewhere' } }]);

  await phone.actions.save('weights', { ...stored, kg: 79 });
  await phone.pass();
  expect(kgs(driver.records('weights'))).toEqual([79]);
  expect(driver.records('weights')[0].id).not.toBe(stored.id);
  expect(phone.state.outbox).toEqual([]);
});

test('a replacing weight hides the old one at once, and replaces it on the server', async () => {
  const { driver, phone } = await driverWithPhone();
  await phone.actions.save('weights', { ...weighing(78, '2025-03-01'), replace: true });
  expect(kgs(phone.records('weights'))).toEqual([78]);
  await phone.pass();
  expect(kgs(phone.records('weights'))).toEqual([78]);
  expect(kgs(driver.records('weights'))).toEqual([78]);
});

test.each([
  ['added', (driver) => driver.add('weights', { ...weighing(81, '2025-03-01'), replace: true })],
  ['corrected', (driver, { id, date }) => driver.update('weights', id, { date, kg: 81 })],
])('consent to replace does not cover a weight that another phone has %s since', async (_, change) => {
  const { driver, phone } = await driverWithPhone();
  change(driver, phone.records('weights')[0]);
  const mine = { ...weighing(78, '2025-03-01'), replace: true };
  await phone.actions.save('weights', mine);
  await phone.pass();
  expect(phone.outbox.refused).toMatchObject([{ refusal: { code: 'date_taken' } }]);
  expect(kgs(phone.records('weights'))).toEqual([81]);

  await phone.actions.save('weights', mine);
  await phone.pass();
  expect(kgs(driver.records('weights'))).toEqual([78]);
});

test('the block that caused a refusal appears on this device, and consent travels with the fix', async () => {
  const { driver, phone } = await driverWithPhone();
  driver.add('time-blocks', block('work', '2025-03-12T06:00', '2025-03-12T14:00'));
  const nap = block('sleep', '2025-03-12T10:00', '2025-03-12T10:30');
  await phone.actions.save('time-blocks', nap);
  await phone.pass();
  expect(phone.range().timeBlocks).toMatchObject([{ kind: 'work' }]);

  await phone.actions.save('time-blocks', { ...nap, confirmOverlap: true });
  await phone.pass();
  expect(driver.records('time-blocks')).toHaveLength(2);
});

test('after five server errors a write may be set aside, and later sent again', async () => {
  const { api, driver, phone } = await driverWithPhone();
  api.disturb('POST /sync/writes', Infinity, (answer, { body }) =>
    body.writes.some(({ collection }) => collection === 'food-logs') ? { status: 500, body: '' } : answer(),
  );
  await phone.actions.save('weights', weighing(81, '2025-03-02'));
  await phone.actions.save('food-logs', meal('Stuck'));
  await phone.pass(5000);
  expect(phone.outbox.stuck).toBeUndefined();
  await phone.actions.save('weights', weighing(79));
  await phone.pass(60_000);
  expect(kgs(driver.records('weights'))).toEqual([80, 81]);

  await phone.actions.setStuckAside();
  await phone.pass();
  expect(kgs(driver.records('weights'))).toEqual([80, 81, 79]);

  api.heal();
  await phone.actions.sendAgain(phone.outbox.refused[0]);
  await phone.pass();
  expect(names(driver.records('food-logs'))).toEqual(['Stuck']);
  expect(phone.state.outbox).toEqual([]);
});

test('a refused profile change stays listed until its fields are saved again', async () => {
  const { api, phone } = await driverWithPhone();
  api.refuseWrites('profile', { times: 1 });
  await phone.actions.changeProfile({ birthDate: '2020-01-01' });
  await phone.actions.changeProfile({ newsletterPush: true });
  await phone.pass();
  expect(phone.outbox.refused).toHaveLength(1);
  await phone.actions.changeProfile({ birthDate: '1990-01-01', heightCm: 181 });
  await phone.pass();
  expect(phone.state.outbox).toEqual([]);
});

test('an export names what is under Not saved, apart from the diary', async () => {
  const { phone } = await withRefusedMeal();
  await phone.pass();
  const { text } = diaryCsv(await phone.actions.wholeDiary(), '2025-03-12');
  expect(text.split('\r\n').filter((row) => row.includes('Refused'))).toEqual([
    expect.stringMatching(/^not saved: food,2025-03-12,/),
  ]);
});

import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { creating, removing, saving } from '@/sync/steps';
import { block, duties, meal, weighing } from './support/entries';
import { calls, driverWithPhone, heard } from './support/onFake';
import { drain } from './support/Phone';

const times = (blocks) => blocks.map(({ start, end }) => `${start.slice(11, 16)}–${end.slice(11, 16)}`);

async function withSplitDuty() {
  const setting = await driverWithPhone();
  const parts = [
    block('work', '2025-03-12T06:00', '2025-03-12T10:00'),
    block('work', '2025-03-12T14:00', '2025-03-12T18:00'),
  ];
  await setting.phone.actions.apply(saving('time-blocks', parts));
  await setting.phone.pass();
  const joined = { ...parts[0], end: parts[1].end, name: 'Joined' };
  return { ...setting, join: [...removing('time-blocks', [parts[1]]), ...saving('time-blocks', [joined])] };
}

test('a change of several records shows in one update, and its Undo takes all of it back', async () => {
  const { driver, phone, join } = await withSplitDuty();
  const updates = heard(phone.diary.copy.state);
  const undo = await phone.actions.apply(join);
  expect(updates).toHaveLength(1);
  await phone.pass();
  expect(times(driver.records('time-blocks'))).toEqual(['06:00–18:00']);

  await undo();
  await phone.pass();
  expect(times(driver.records('time-blocks'))).toEqual(['06:00–10:00', '14:00–18:00']);
  expect([driver.records('time-blocks')[0].name ?? null, phone.state.outbox]).toEqual([null, []]);
});

test('a new record and a deletion in one change are sent and undone together', async () => {
  const { driver, phone } = await withSplitDuty();
  const undo = await phone.actions.apply([
    ...removing('time-blocks', phone.records('time-blocks').slice(1)),
    ...creating('time-blocks', [block('sleep', '2025-03-12T13:00', '2025-03-12T15:00')]),
  ]);
  await phone.pass();
  expect(times(driver.records('time-blocks'))).toEqual(['06:00–10:00', '13:00–15:00']);

  await undo();
  await phone.pass();
  expect(times(driver.records('time-blocks'))).toEqual(['06:00–10:00', '14:00–18:00']);
});

test('a change that cannot be stored changes nothing', async () => {
  const { driver, phone, join } = await withSplitDuty();
  phone.store.capacity = 0;
  await expect(phone.actions.apply(join)).rejects.toThrow('Free some space');
  await phone.pass();
  for (const holder of [phone, driver])
    expect(times(holder.records('time-blocks'))).toEqual(['06:00–10:00', '14:00–18:00']);
});

test('an import that fits only in part leaves nothing behind', async () => {
  const { phone } = await driverWithPhone();
  phone.store.capacity = 60_000;
  await expect(phone.actions.apply(saving('time-blocks', duties(429)))).rejects.toThrow('Free some space');
  expect(
    [phone.store.keys(':outbox:'), phone.store.keys(':unfinished:'), phone.records('time-blocks')].flat(),
  ).toEqual([]);
});

test.each([
  [1, 0],
  [3, 0],
  [6, 0],
  [7, 429],
])('an import that is killed after %i storage writes has %i duties', async (writes, count) => {
  const { driver, phone } = await driverWithPhone();
  phone.writesUntilKill = writes;
  void phone.actions.apply(saving('time-blocks', duties(429)));
  await drain();
  phone.writesUntilKill = Infinity;
  await phone.start();
  await phone.pass();
  expect([driver.records('time-blocks').length, phone.store.keys(':outbox:')]).toEqual([count, []]);
});

test('5,000 duties and their Undo fit Android’s store without a signal', async () => {
  const { api, phone } = await driverWithPhone();
  api.fail();
  const undo = await phone.actions.apply(saving('time-blocks', duties(5000)));
  expect(phone.records('time-blocks')).toHaveLength(5000);
  await undo();
  await phone.start();
  expect([phone.outbox.waiting.length, phone.outbox.refused, phone.records('time-blocks')]).toEqual([
    10_000,
    [],
    [],
  ]);
});

test('Undo brings a replaced weight back', async () => {
  const { driver, phone } = await driverWithPhone();
  const undo = await phone.actions.apply(
    saving('weights', [{ ...weighing(78, '2025-03-01'), replace: true }]),
  );
  await phone.pass();
  await undo();
  await phone.pass();
  expect(driver.records('weights')).toMatchObject([{ kg: 80 }]);
});

test('after an Undo, a pin points at its meal again', async () => {
  const { driver, phone } = await driverWithPhone();
  const lunch = driver.add('meals', { name: 'Lunch box', parts: [meal()] });
  const pin = driver.add('pins', { id: randomUUID(), mealId: lunch.id });
  await phone.actions.refresh();
  const undo = await phone.actions.apply([...removing('pins', [pin]), ...removing('meals', [lunch])]);
  await phone.pass();
  await undo();
  await phone.pass();
  expect(driver.records('pins')).toMatchObject([{ mealId: driver.records('meals')[0].id }]);
});

test('400 waiting writes take four requests', async () => {
  const { api, driver, phone } = await driverWithPhone();
  for (let count = 0; count < 200; count++) {
    const apple = meal();
    await phone.actions.save('food-logs', apple);
    await phone.actions.save('food-logs', { ...apple, foodName: 'Pear' });
  }
  await phone.pass();
  expect(calls(api, 'POST /sync/writes')).toHaveLength(4);
  expect(driver.records('food-logs').filter(({ foodName }) => foodName === 'Pear')).toHaveLength(200);
});

test('a batch whose reply is lost is replayed without a question', async () => {
  const { api, driver, phone } = await driverWithPhone();
  const [apple, first] = [meal(), weighing(79)];
  for (const foodName of ['Apple', 'Pear', 'Plum', 'Apple'])
    await phone.actions.save('food-logs', { ...apple, foodName });
  await phone.actions.apply(
    saving('weights', [first, { ...first, kg: 78 }, { ...weighing(77), replace: true }]),
  );
  api.loseReply('POST /sync/writes');
  await phone.pass(5000);
  expect([driver.records('food-logs'), driver.records('weights')]).toMatchObject([
    [{ foodName: 'Apple' }],
    [{ kg: 80 }, { kg: 77 }],
  ]);
  expect(phone.state.outbox).toEqual([]);
});

import { profileSchema } from '@driver-health/core/schemas/profile';
import { beforeEach, expect, test } from 'vitest';
import { inParallel, type Account } from './support/client';
import { serverForFile, setClock } from './support/hooks';
import { bodyFor, PROFILE } from './support/records';

const server = await serverForFile();
let driver: Account;
const weigh = (date: string, kg: number) => driver.post('/weights', bodyFor('weights', { date, kg }));
const change = async (fields: object) => (await driver.put('/profile', fields)).body;
const target = async () => (await driver.get('/profile')).body.dailyKcalTarget;

beforeEach(async () => {
  setClock('2027-03-16T12:00:00');
  driver = await server.register();
});

test('the target waits for a weight, and follows the one with the latest date', async () => {
  expect(profileSchema.parse(await change(PROFILE))).toMatchObject({ ...PROFILE, dailyKcalTarget: null });
  await weigh('2027-03-15', 80);
  await weigh('2027-03-01', 120);
  expect(await target()).toBe(2600);
  expect((await change({ birthDate: '1991-06-01' })).dailyKcalTarget).toBe(2630);
});

test('a weight from a phone that is a day ahead counts, and a later one only if it is the first', async () => {
  await change(PROFILE);
  await weigh('2027-04-01', 100);
  expect(await target()).toBe(2900);
  await weigh('2027-03-16', 80);
  expect(await target()).toBe(2600);
  await weigh('2027-03-17', 78);
  expect(await target()).toBe(2570);
});

test('an override needs no weight, survives one, and is cleared by null', async () => {
  expect((await change({ ...PROFILE, kcalTargetOverride: 2000 })).dailyKcalTarget).toBe(2000);
  await weigh('2027-03-16', 80);
  expect(await target()).toBe(2000);
  expect((await change({ kcalTargetOverride: null })).dailyKcalTarget).toBe(2600);
});

test("history has a row for each of the phone's dates of change", async () => {
  await change({ ...PROFILE, changedOn: '2027-03-01' });
  await change({ activityLevel: 'low', changedOn: '2027-03-17' });
  const { history, dailyKcalTarget } = await change({ kcalTargetOverride: 2000, changedOn: '2027-03-17' });
  expect(history).toEqual([
    { from: '2027-03-01', activityLevel: 'medium', kcalTargetOverride: null },
    { from: '2027-03-17', activityLevel: 'low', kcalTargetOverride: 2000 },
  ]);
  expect(dailyKcalTarget).toBe(2000);
});

test('a change from a wrong clock counts as made today, so later changes still apply', async () => {
  await change({ activityLevel: 'high', changedOn: '2030-01-01' });
  expect((await change({ activityLevel: 'low' })).history).toEqual([
    { from: '2027-03-16', activityLevel: 'low', kcalTargetOverride: null },
  ]);
});

test.each([
  ['2011-03-17', 200],
  ['2011-03-18', 400],
  ['1951-03-16', 200],
  ['1951-03-15', 400],
])("born on %s gets %i, with a day's slack for the phone's zone", async (birthDate, status) => {
  expect((await driver.put('/profile', { birthDate })).status).toBe(status);
});

test('turning 76 locks nobody out', async () => {
  await change({ birthDate: '1951-04-01' });
  setClock('2027-05-01T12:00:00');
  expect(await change({ birthDate: '1951-04-01', heightCm: 175 })).toMatchObject({ heightCm: 175 });
});

test.each([
  { heightCm: 119 },
  { heightCm: '180' },
  { kcalTargetOverride: 4001 },
  { gender: 'x' },
  { tipReminder: '25:00' },
  { birthDate: '1986-02-30' },
])('%j is refused at its field, and nothing else is saved', async (fields) => {
  expect((await change({ occupationGroup: 'tram', ...fields })).error.field).toBe(Object.keys(fields)[0]);
  expect((await driver.get('/profile')).body.occupationGroup).toBeNull();
});

test('role, uid and derived fields are not writable', async () => {
  const { body: before } = await driver.get('/profile');
  expect(
    await change({ role: 'editor', uid: 'x', email: 'x@example.org', dailyKcalTarget: 1, history: [1] }),
  ).toEqual(before);
});

test('parallel changes of different fields all last', async () => {
  const fields = Object.entries({
    ...PROFILE,
    tipReminder: '07:30',
    newsletterPush: true,
    nightShiftAsOneDay: true,
  });
  await inParallel(fields.length, (index) => change(Object.fromEntries([fields[index]!])));
  expect((await driver.get('/profile')).body).toMatchObject(Object.fromEntries(fields));
});

test('the target follows a goal until the trend reaches it, and stays there after a rebound', async () => {
  const weightGoal = { kg: 78, kgPerWeek: 0.5 };
  await weigh('2026-06-01', 80);
  expect(await change({ ...PROFILE, weightGoal, changedOn: '2027-01-01' })).toMatchObject({
    weightGoal,
    dailyKcalTarget: 2050,
  });
  await weigh('2027-02-01', 79);
  await weigh('2027-02-02', 78);
  expect(await target()).toBe(2020);
  await weigh('2027-03-01', 77.5);
  await weigh('2027-03-16', 80);
  expect(await target()).toBe(2600);
  expect((await change({ weightGoal: { kg: 85, kgPerWeek: 0.25 } })).dailyKcalTarget).toBe(2870);
  expect(await change({ weightGoal: null })).toMatchObject({ weightGoal: null, dailyKcalTarget: 2600 });
});

test.each([
  [{ weightGoal: { kg: 70, kgPerWeek: 2 } }, /pace must be/],
  [{ weightGoal: { kg: 59, kgPerWeek: 0.5 } }, /lowest goal/],
  [{ weightGoal: { kg: 70, kgPerWeek: 0.5 }, birthDate: '2010-01-01' }, /Under 18/],
])('%j is refused with its reason', async (fields, reason) => {
  await change(PROFILE);
  await weigh('2027-03-16', 80);
  expect((await change(fields)).error.message).toMatch(reason);
  expect(await target()).toBe(2600);
});

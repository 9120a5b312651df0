import { WRITE_SCHEMAS } from '@driver-health/core/schemas/diary';
import { clockOf } from '@driver-health/core/time/instants';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DEMO_ACCOUNTS, seedDemo } from '../src/demo/demoData';
import { sampleDiary } from '../src/demo/sampleDiary';
import { serverForTest } from './support/hooks';

test('a year of the sample diary is valid and free of overlaps, clock changes included', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  onTestFinished(() => void vi.unstubAllEnvs());
  const diary = sampleDiary('2027-12-31', 365);
  expect(Object.values(diary).map((writes) => writes.length / 365)).toEqual([1, 8, 1, 2]);
  for (const [collection, writes] of Object.entries(diary)) {
    for (const write of writes) expect(WRITE_SCHEMAS[collection].parse(write)).toEqual(write);
  }
  const times = diary['time-blocks'].flatMap(({ start, end }) => [Date.parse(start), Date.parse(end)]);
  expect(times).toEqual(times.toSorted((a, b) => a - b));
});

test('the demo has a driver with four weeks of rotating shifts up to now, and an editor', async () => {
  const server = await serverForTest();
  const now = Date.parse('2025-03-12T12:00:00');
  await seedDemo(server.db, now);
  const [driver, editor] = await Promise.all(
    Object.values(DEMO_ACCOUNTS).map(({ email, password }) => server.signIn(email, password)),
  );
  const list = async (path: string) => (await driver!.get(path)).body;

  const dates = (await list('/weights')).map(({ date }) => date);
  expect([dates.length, dates.at(-1)]).toEqual([28, '2025-03-12']);
  const shifts = (await list('/time-blocks')).filter(({ kind }) => kind === 'work');
  expect(shifts).toHaveLength(24);
  expect(new Set(shifts.map(({ start }) => clockOf(start)))).toEqual(new Set(['05:30', '14:00', '22:00']));
  expect(Date.parse((await list('/food-logs')).at(-1).eatenAt)).toBeLessThanOrEqual(now);
  expect((await list('/profile')).dailyKcalTarget).toBeGreaterThan(2000);
  expect(await list('/content?type=newsletter')).toHaveLength(1);
  expect((await editor!.get('/profile')).body.role).toBe('editor');
});

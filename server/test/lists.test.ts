import { json } from 'node:stream/consumers';
import { listTag } from '@driver-health/core/listTag';
import { MINUTE_MS } from '@driver-health/core/time/instants';
import { expect, test, vi } from 'vitest';
import { createDiaryCap } from '../src/diary/cap';
import { serverForFile, serverForTest, setClock, UNLIMITED } from './support/hooks';
import { bodyFor } from './support/records';
import { seedMeals, seedRecords } from './support/seed';

const server = await serverForFile();
const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

test.each([500, 1300])(
  'a list of %i comes whole and oldest first, or as 304 if it is held',
  async (count) => {
    const driver = await server.register();
    const [deleted, ...ids] = await seedMeals(server.db, driver.uid, count + 1);
    await driver.delete(`/food-logs/${deleted}`);
    const { body } = await driver.get('/food-logs');
    expect(idsOf(body).sort()).toEqual(ids.sort());
    const times = body.map(({ eatenAt }) => eatenAt);
    expect(times).toEqual(times.toSorted());

    const statusHolding = async (held) =>
      (await driver.raw('GET', '/food-logs', undefined, { 'if-none-match': listTag(held) })).status;
    expect([await statusHolding(body), await statusHolding(body.slice(0, -1))]).toEqual([304, 200]);
  },
);

test('a long range keeps both its ends', async () => {
  const driver = await server.register();
  const ids = await seedMeals(server.db, driver.uid, 100 * 12);
  const { body } = await driver.get('/food-logs?from=2000-01-11&to=2000-03-10');
  expect(idsOf(body).sort()).toEqual(ids.slice(10 * 12, 70 * 12).sort());
});

test.each(['food-logs', 'foods'] as const)('many %s of one moment each come once', async (collection) => {
  const driver = await server.register();
  const ids = await seedRecords(server.db, driver.uid, collection, Array(1100).fill({}));
  expect(idsOf((await driver.get(`/${collection}`)).body)).toEqual(ids.sort());
});

test('a long list is read only as fast as the client takes it, and others are served meanwhile', async () => {
  const driver = await server.register();
  const ids = await seedMeals(server.db, driver.uid, 5000);
  const headers = { authorization: `Bearer ${driver.token}` };
  const unread = await server.app.inject({ url: '/food-logs', headers, payloadAsStream: true });
  for (let call = 0; call < 50; call++) expect((await driver.get('/profile')).status).toBe(200);
  await driver.delete(`/food-logs/${ids.at(-1)}`);
  expect(await json(unread.stream())).toHaveLength(4999);
});

test('a full diary refuses more, and no other does, until its owner has made room', async () => {
  const own = await serverForTest(UNLIMITED);
  own.app.diaryCap.admit = createDiaryCap(own.db, own.app.log, 20_000).admit;
  const [driver, colleague] = [await own.register(), await own.register()];
  const save = () => driver.post('/food-logs', bodyFor('food-logs'));
  for (let meal = 0; meal < 100; meal++) await save();
  expect(await save()).toMatchObject({
    status: 403,
    body: { error: { code: 'diary_full', message: expect.stringContaining('limit of 0.02 MB') } },
  });
  expect((await driver.delete(`/food-logs/${bodyFor('food-logs').id}`)).status).toBe(403);
  expect((await colleague.post('/food-logs', bodyFor('food-logs'))).status).toBe(201);

  const saved = idsOf((await driver.get('/food-logs')).body);
  expect(saved.length).toBeGreaterThan(30);
  for (const id of saved) expect((await driver.delete(`/food-logs/${id}`)).status).toBe(204);
  setClock(Date.now() + 5 * MINUTE_MS);
  await vi.waitUntil(async () => (await save()).status === 201, 20_000);
});

import { COLLECTIONS } from '@driver-health/core/collections';
import { WRITE_SCHEMAS } from '@driver-health/core/schemas/diary';
import { beforeEach, describe, expect, test } from 'vitest';
import { recordSchema } from '../src/diary/schemas';
import { inParallel, tally, type Account } from './support/client';
import { serverForFile, setClock } from './support/hooks';
import { bodyFor } from './support/records';

// What the phone relies on is in the contract suite that it shares with the fake. This is the server's own side.
const server = await serverForFile();
let driver: Account;
beforeEach(async () => void (driver = await server.register()));

const block = (start: string, end: string, fields = {}) => bodyFor('time-blocks', { start, end, ...fields });
const list = async (path: string) => (await driver.get(path)).body;

describe.each(COLLECTIONS)('%s', (collection) => {
  test('a record comes back as sent, in its documented shape, without unknown fields', async () => {
    const sent = bodyFor(collection);
    const { body } = await driver.post(`/${collection}`, {
      ...sent,
      extra: 1,
      replace: true,
      confirmOverlap: true,
    });
    expect(body).toMatchObject({ ...sent, uid: driver.uid });
    expect(recordSchema(collection).strict().parse(body)).toEqual(body);
    expect(body).toMatchObject(WRITE_SCHEMAS[collection].parse(body));
    expect(await list(`/${collection}`)).toEqual([body]);
  });

  test('parallel replays store one record', async () => {
    const sent = bodyFor(collection);
    expect(tally(await inParallel(8, () => driver.post(`/${collection}`, sent)))).toEqual({ 201: 1, 200: 7 });
    expect(await list(`/${collection}`)).toHaveLength(1);
  });

  test('a delete wins against a POST and a PUT that race it', async () => {
    for (let round = 0; round < 10; round++) {
      const sent = bodyFor(collection);
      const path = `/${collection}/${sent.id}`;
      if (round % 2) await driver.post(`/${collection}`, sent);
      const answers = await Promise.all([
        driver.post(`/${collection}`, sent),
        driver.put(path, sent),
        driver.delete(path),
      ]);
      expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
      expect(await list(`/${collection}`)).toEqual([]);
    }
  });
});

describe('parallel writes', () => {
  test.each([
    ['weights', {}, { 201: 1, 409: 11 }],
    ['weights', { replace: true }, { 201: 12 }],
    ['time-blocks', { confirmOverlap: true }, { 201: 1, 409: 11 }],
  ] as const)('to the same place in %s with %j leave one record', async (collection, consent, statuses) => {
    expect(
      tally(await inParallel(12, () => driver.post(`/${collection}`, bodyFor(collection, consent)))),
    ).toEqual(statuses);
    expect(await list(`/${collection}`)).toHaveLength(1);
  });

  test('cannot edit shifts into one another', async () => {
    const shifts = await inParallel(8, (day) =>
      driver.post('/time-blocks', block(`2025-04-0${day + 1}T06:00Z`, `2025-04-0${day + 1}T14:00Z`)),
    );
    const edits = await inParallel(8, (index) =>
      driver.put(`/time-blocks/${shifts[index]!.body.id}`, bodyFor('time-blocks')),
    );
    expect(tally(edits)).toEqual({ 200: 1, 409: 7 });
  });

  test('leave the newest edit', async () => {
    const { body } = await driver.post(
      '/food-logs',
      bodyFor('food-logs', { editedAt: '2025-03-16T09:00:00Z' }),
    );
    await inParallel(9, (index) =>
      driver.put(`/food-logs/${body.id}`, {
        ...body,
        grams: 9 - index,
        editedAt: `2025-03-16T10:00:0${9 - index}Z`,
      }),
    );
    expect(await list('/food-logs')).toMatchObject([{ grams: 9, kcal: 5 }]);
  });
});

describe('edits', () => {
  test('one without editedAt applies and is stamped later than a version from a fast clock', async () => {
    const { body } = await driver.post(
      '/weights',
      bodyFor('weights', { editedAt: '2099-01-01T00:00:00+01:00' }),
    );
    setClock(Date.now() + 5000);
    const edited = await driver.put(`/weights/${body.id.toUpperCase()}`, { date: body.date, kg: 79 });
    expect(edited.body).toMatchObject({ ...body, kg: 79, editedAt: '2098-12-31T23:00:00.001Z' });
  });

  test('a weight moves onto a taken date only by replacing it', async () => {
    const [taken, moved] = [bodyFor('weights'), bodyFor('weights', { date: '2025-03-15' })];
    const { body: conflict } = await driver.post('/weights', taken);
    await driver.post('/weights', moved);
    const move = (fields: object) =>
      driver.put(`/weights/${moved.id}`, { ...moved, date: conflict.date, ...fields });
    expect(await move({})).toMatchObject({ status: 409, body: { error: { code: 'date_taken', conflict } } });
    expect((await move({ replace: true })).status).toBe(200);
    expect(await list('/weights')).toMatchObject([{ id: moved.id }]);
    expect((await driver.post('/weights', taken)).status).toBe(410);
  });

  test('a sleep moves over a shift only when confirmed', async () => {
    await driver.post('/time-blocks', bodyFor('time-blocks'));
    const { body } = await driver.post(
      '/time-blocks',
      block('2025-03-17T06:00+01:00', '2025-03-17T12:00+01:00', { kind: 'sleep' }),
    );
    const earlier = { ...body, start: '2025-03-17T05:00+01:00', editedAt: undefined };
    expect((await driver.put(`/time-blocks/${body.id}`, earlier)).body.error.code).toBe(
      'overlap_needs_confirmation',
    );
    expect((await driver.put(`/time-blocks/${body.id}`, { ...earlier, confirmOverlap: true })).status).toBe(
      200,
    );
  });
});

describe('dates and offsets', () => {
  test('a list goes by local date, in the order of real time', async () => {
    const times = [
      '2025-03-16T23:30:00-08:00',
      '2025-03-15T23:59:00-08:00',
      '2025-03-16T00:30:00+13:00',
      '2025-03-17T00:00:00+01:00',
    ];
    for (const eatenAt of times) await driver.post('/food-logs', bodyFor('food-logs', { eatenAt }));
    const eaten = async (query: string) =>
      (await list(`/food-logs?${query}`)).map(({ eatenAt }) => times.indexOf(eatenAt));
    expect(await eaten('from=2025-03-16&to=2025-03-16')).toEqual([2, 0]);
    expect(await eaten('from=2025-03-16')).toEqual([2, 3, 0]);
    expect(await eaten('to=2025-03-15')).toEqual([1]);
  });

  test('a block is listed on every date that it touches', async () => {
    await driver.post('/time-blocks', block('2025-03-15T23:00-12:00', '2025-03-18T00:30+14:00'));
    const counts = await inParallel(
      6,
      async (day) => (await list(`/time-blocks?from=2025-03-${14 + day}&to=2025-03-${14 + day}`)).length,
    );
    expect(counts).toEqual([0, 1, 1, 1, 1, 0]);
  });

  test('shifts overlap across zones without sharing a date', async () => {
    await driver.post('/time-blocks', block('2025-03-16T18:00-08:00', '2025-03-16T22:00-08:00'));
    const second = await driver.post(
      '/time-blocks',
      block('2025-03-17T06:00+01:00', '2025-03-17T09:00+01:00'),
    );
    expect(second.body.error.code).toBe('overlap_same_kind');
  });

  test.each([
    ['/weights?from=2025-02-30', 'from'],
    ['/weights?from=2025-03-02&to=2025-03-01', 'to'],
    ['/foods?q=%20a%20', 'q'],
    ['/content?type=recipe', 'type'],
  ])('GET %s is refused at its field', async (url, field) => {
    expect(await driver.get(url)).toMatchObject({ status: 400, body: { error: { field } } });
  });
});

test('search gives at most 30 foods, best first, with portions', async () => {
  const foods = await list('/foods?q=apple');
  expect(foods).toHaveLength(30);
  expect(foods[0]).toMatchObject({ name: 'Apple, raw', source: 'provider', kcalPer100g: 52 });
  expect(foods[0].portions).not.toEqual([]);
});

test("a repeated search has each driver's own foods, and nobody else's", async () => {
  const colleague = await server.register();
  await driver.post('/foods', bodyFor('foods', { name: 'Porridge from home' }));
  const mine = await list('/foods?q=porridge');
  const { body: theirs } = await colleague.get('/foods?q=porridge');
  expect(mine[0]).toMatchObject({ name: 'Porridge from home', source: 'custom' });
  expect(theirs[0]).toMatchObject({ name: expect.stringMatching(/^Porridge/), source: 'provider' });
  expect(theirs.slice(0, mine.length - 1)).toEqual(mine.slice(1));
  expect(await list('/foods?q=porridge')).toEqual(mine);
});

test("a driver's text stays text", async () => {
  const name = `'); drop table diary; -- <b>Käse</b> 🧀 "50%" \\u0000`;
  await driver.post('/foods', bodyFor('foods', { name }));
  expect(await list('/foods?from=1990-01-01&to=1990-01-02')).toMatchObject([{ name }]);
  expect((await list(`/foods?q=${encodeURIComponent('Käse')}`))[0].name).toBe(name);
});

import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile, setClock } from './support/hooks';

const server = await serverForFile();

const weight = (date, fields = {}) => ({
  id: randomUUID(),
  editedAt: '2025-03-12T12:00:00Z',
  date,
  kg: 80,
  ...fields,
});
const save = (record) => ({ kind: 'save', collection: 'weights', record });
const send = async (client, ...writes) => (await client.post('/sync/writes', { writes })).body.results;

test('a bad write is refused on its own, and the rest of its batch is stored', async () => {
  const driver = await server.register();
  const bad = [
    null,
    { kind: 'drop' },
    { ...save(weight('2025-03-02')), collection: 'users' },
    save(weight('2025-03-03', { kg: 7 })),
    save(weight('2025-03-04', { id: 'one' })),
    save(weight('2025-03-05', { edits: { toString: [1] } })),
    { kind: 'whole-profile', profile: { role: 'editor' } },
  ];
  const results = await send(driver, save(weight('2025-03-01')), ...bad, save(weight('2025-03-09')));
  expect(results.map(({ refusal }) => refusal?.code)).toEqual([
    undefined,
    ...bad.map(() => 'invalid'),
    undefined,
  ]);
  expect((await driver.get('/weights')).body).toHaveLength(2);
});

test('a batch reaches neither another driver’s records, nor the role, nor an editor’s diary', async () => {
  const [owner, other, editor] = [await server.register(), await server.register(), await server.editor()];
  const [{ stored }] = await send(owner, save(weight('2025-03-01')));
  const profile = (await other.get('/profile')).body;
  const claims = { role: 'editor', uid: stored.uid, edits: { role: [1], uid: [1], kg: [1] } };
  await send(
    other,
    save({ ...stored, kg: 99, ...claims }),
    { kind: 'remove', collection: 'weights', id: stored.id },
    { kind: 'whole-profile', profile: { ...profile, ...claims } },
    { kind: 'profile', change: claims, edits: claims.edits },
  );
  expect((await owner.get('/weights')).body).toEqual([stored]);
  expect((await other.get('/profile')).body).toMatchObject({ role: 'driver', uid: profile.uid });
  expect(await send(editor, save(weight('2025-03-01')))).toMatchObject([{ refusal: { code: 'forbidden' } }]);
});

test('batches that race each other store a record once, and merge their edits', async () => {
  const driver = await server.register();
  const first = weight('2025-03-01');
  const versions = [
    first,
    { ...first, kg: 79, edits: { kg: [1] } },
    { ...first, date: '2025-03-02', edits: { date: [2] } },
  ];
  await Promise.all([...versions, ...versions].map((record) => send(driver, save(record))));
  expect((await driver.get('/weights')).body).toMatchObject([{ kg: 79, date: '2025-03-02' }]);
});

test.each([
  ['/sync/writes', { writes: Array(101).fill({}) }, 400, 'invalid'],
  ['/sync/check', { held: { weights: { '2025-13': 0 } } }, 400, 'invalid'],
  ['/sync/writes', { version: 1000, changes: [] }, 409, 'server_too_old'],
  ['/sync/check', { version: 1000, held: { moods: { all: 0 } } }, 409, 'server_too_old'],
])('%s refuses a body beyond its limits or from a later app (%#)', async (path, body, status, code) => {
  expect(await (await server.register()).post(path, body)).toMatchObject({
    status,
    body: { error: { code } },
  });
});

test('a clock counts as wrong from ten minutes, in whatever zone it is', async () => {
  setClock('2025-03-12T12:00:00Z');
  const driver = await server.register();
  const aheadMs = async (sentAt) =>
    (await driver.post('/sync/check', { sentAt, held: {} })).body.clockAheadMs;
  expect(await aheadMs('2025-03-13T01:09:00+13:00')).toBe(0);
  expect(await aheadMs('2025-03-12T12:00:00+01:00')).toBe(-3_600_000);
});

import { randomUUID } from 'node:crypto';
import { COLLECTIONS } from '@driver-health/core/collections';
import { apiErrorSchema } from '@driver-health/core/schemas/errors';
import { expect, test } from 'vitest';
import { removeEditor } from '../src/accounts/administration';
import type { Client } from './support/client';
import { openEvents } from './support/events';
import { serverForFile, serverForTest } from './support/hooks';
import { bodyFor, fillDiary, wholeDiary } from './support/records';
import { routesOf, validBody } from './support/routes';

const server = await serverForFile();
const origin = await server.listen();
const routes = await routesOf(server);

/** The status for nobody, another driver, an editor and the driver who owns the record in the path. */
const EXPECTED: Record<string, number[]> = {
  'GET /health': [200, 200, 200, 200],
  'POST /auth/register': [201, 201, 201, 201],
  'POST /auth/login': [401, 401, 401, 401],
  'POST /auth/reset': [202, 202, 202, 202],
  'POST /auth/reset/confirm': [400, 400, 400, 400],
  'POST /auth/logout': [401, 204, 204, 204],
  'PUT /account': [401, 403, 403, 403],
  'DELETE /account': [401, 403, 403, 403],
  'GET /profile': [401, 200, 200, 200],
  'PUT /profile': [401, 200, 200, 200],
  'GET /content': [401, 200, 200, 200],
  'GET /content/tags': [401, 200, 200, 200],
  'GET /content/outline': [401, 200, 200, 200],
  'GET /content/texts': [401, 200, 200, 200],
  'POST /content': [401, 403, 201, 403],
  'PUT /content/{id}': [401, 403, 200, 403],
  'DELETE /content/{id}': [401, 403, 204, 403],
  'GET /content-progress': [401, 200, 200, 200],
  'PUT /content-progress': [401, 200, 200, 200],
  'POST /sync/writes': [401, 200, 200, 200],
  'POST /sync/check': [401, 200, 200, 200],
  'GET /events': [401, 200, 200, 200],
  ...Object.fromEntries(
    COLLECTIONS.flatMap((collection) => [
      [`GET /${collection}`, [401, 200, 403, 200]],
      [`POST /${collection}`, [401, 201, 403, 200]],
      [`PUT /${collection}/{id}`, [401, 404, 403, 200]],
      [`DELETE /${collection}/{id}`, [401, 204, 403, 204]],
    ]),
  ),
};

test('the walk covers every route', () => {
  expect(routes.map(({ name }) => name).sort()).toEqual(Object.keys(EXPECTED).sort());
});

test.each(routes)('$name as nobody, another driver, an editor and the owner', async (route) => {
  const [owner, other, editor] = await Promise.all([server.register(), server.register(), server.editor()]);
  // The same id names a record in each of the owner's collections, and a content item.
  const id = randomUUID();
  await fillDiary(owner, { id });
  await editor.post('/content', bodyFor('content', { id }));
  const diary = await wholeDiary(owner);

  async function statusFor(client: Client & { token?: string }) {
    if (route.path === '/events') return (await openEvents(origin, client.token ?? '')).response.statusCode;
    const body = validBody(route, id);
    const answer = await client.send(
      route.method,
      route.path.replace('{id}', id),
      route.path === '/content' ? body : body && { ...body, id, uid: owner.uid },
    );
    if (answer.status >= 400) apiErrorSchema.parse(answer.body);
    if (client !== owner) expect(JSON.stringify(answer.body)).not.toContain(owner.uid);
    return answer.status;
  }

  const statuses = [await statusFor(server.nobody), await statusFor(other), await statusFor(editor)];
  expect(await wholeDiary(owner)).toEqual(diary);
  expect([...statuses, await statusFor(owner)]).toEqual(EXPECTED[route.name]);
});

test('a new route is closed unless it says otherwise', async () => {
  const own = await serverForTest();
  own.app.get('/forgotten', async () => 'secret');
  expect((await own.nobody.get('/forgotten')).status).toBe(401);
});

test('a new database has no account', async () => {
  expect(await (await serverForTest()).db.selectFrom('users').selectAll().execute()).toEqual([]);
});

test('a change of role counts from the next request', async () => {
  const editor = await server.editor();
  expect((await editor.post('/content', bodyFor('content'))).status).toBe(201);
  await removeEditor(server.db, editor.email);
  expect((await editor.post('/content', bodyFor('content'))).status).toBe(403);
});

test("search finds a driver's own foods first, and nobody else's", async () => {
  const [owner, other, editor] = await Promise.all([server.register(), server.register(), server.editor()]);
  const { body: food } = await owner.post('/foods', bodyFor('foods', { name: 'Apple crumble, canteen' }));
  expect((await owner.get('/foods?q=apple')).body[0]).toEqual(food);
  expect((await other.get('/foods?q=apple')).body.map(({ source }) => source)).not.toContain('custom');
  expect((await editor.get('/foods?q=apple')).status).toBe(403);
});

import { MINUTE_MS } from '@driver-health/core/time/instants';
import { describe, expect, test } from 'vitest';
import { sampleDiary } from '../src/demo/sampleDiary';
import { inParallel, newEmail, PASSWORD, tally, type Client } from './support/client';
import { serverForFile, serverForTest, setClock } from './support/hooks';
import { bodyFor } from './support/records';

const server = await serverForFile({ LOG_LEVEL: 'info' });
const driver = await server.register();
const askFrom = (client: Client, address: string) =>
  client.raw('POST', '/auth/reset', JSON.stringify({ email: newEmail() }), { 'x-forwarded-for': address });

describe('limits', () => {
  test('each user has a rate of their own, which comes back after a minute', async () => {
    const own = await serverForTest({ REQUESTS_PER_MINUTE: '5' });
    const [hasty, calm] = [await own.register(), await own.register()];
    const start = Date.now();
    setClock(start);
    expect(tally(await inParallel(8, () => hasty.get('/profile')))).toEqual({ 200: 5, 429: 3 });
    expect(await hasty.get('/weights')).toMatchObject({
      headers: { 'retry-after': '60' },
      body: { error: { code: 'too_many_requests' } },
    });
    expect((await calm.get('/profile')).status).toBe(200);
    expect(tally(await inParallel(8, () => hasty.get('/health')))).toEqual({ 200: 8 });
    setClock(start + MINUTE_MS + 1);
    expect((await hasty.get('/profile')).status).toBe(200);
  });

  test("the defaults let 500 drivers in from one address, and a phone send a month's backlog, in one minute", async () => {
    const own = await serverForTest();
    setClock(Date.now());
    // Asking for a code counts against the same limit as registering, without the time that hashing takes.
    expect(tally(await inParallel(500, () => askFrom(own.nobody, '')))).toEqual({ 202: 500 });
    const phone = await own.register();
    const answers = [];
    for (const [collection, writes] of Object.entries(sampleDiary('2025-03-31', 31))) {
      for (const write of writes) answers.push(await phone.post(`/${collection}`, write));
    }
    expect(tally(answers)).toEqual({ 201: 31 * 12 });
  });

  test.each([
    ['', { 202: 2, 429: 2 }],
    ['loopback', { 202: 4 }],
  ])('with TRUST_PROXY=%s, four forwarded addresses get %j', async (TRUST_PROXY, statuses) => {
    const own = await serverForTest({ SIGN_INS_PER_MINUTE: '2', TRUST_PROXY });
    expect(tally(await inParallel(4, (index) => askFrom(own.nobody, `192.0.2.${index}`)))).toEqual(statuses);
  });

  test('an oversized body is refused', async () => {
    const answer = await driver.post('/foods', bodyFor('foods', { padding: 'x'.repeat(70_000) }));
    expect(answer).toMatchObject({ status: 413, body: { error: { code: 'too_large' } } });
  });
});

describe('answers', () => {
  test.each(['/weights/a/b', '/auth/login', '/nothing'])(
    "GET %s is a 404 in the API's shape",
    async (url) => {
      expect(await driver.get(url)).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
    },
  );

  test('HEAD /health works without a token', async () => {
    expect(await server.nobody.send('HEAD', '/health')).toMatchObject({ status: 200, body: '' });
  });

  test('an empty JSON body on DELETE is fine, and a broken one on POST is a 400', async () => {
    expect((await driver.raw('DELETE', `/weights/${bodyFor('weights').id}`, '')).status).toBe(204);
    expect(await driver.raw('POST', '/weights', '{"kg":')).toMatchObject({
      status: 400,
      body: { error: { code: 'invalid' } },
    });
  });

  test('a refusal names the field and the limit', async () => {
    const { body } = await driver.post('/weights', bodyFor('weights', { kg: 301 }));
    expect(body.error).toEqual({
      code: 'invalid',
      field: 'kg',
      message: 'Weight must be between 30 and 300 kg.',
    });
    expect((await driver.post('/weights', bodyFor('weights', { id: undefined }))).body.error.field).toBe(
      'id',
    );
  });

  test('health data is not cached, and the content policy is strict but allows plain http', async () => {
    const { headers } = await server.nobody.get('/a-screen');
    expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' });
    expect((await driver.get('/profile')).headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'strict-transport-security': headers['strict-transport-security'],
    });
    const policy = String(headers['content-security-policy']).split(';');
    expect(policy).toEqual(
      expect.arrayContaining(["default-src 'self'", "script-src 'self'", "frame-ancestors 'none'"]),
    );
    expect(policy).not.toContain('upgrade-insecure-requests');
  });

  test('only the origins in CORS_ORIGINS may call from a page', async () => {
    const own = await serverForTest({ CORS_ORIGINS: 'https://app.example.org' });
    const preflight = async (client: Client, origin: string) =>
      (await client.raw('OPTIONS', '/profile', undefined, { origin, 'access-control-request-method': 'PUT' }))
        .headers;
    expect(await preflight(own.nobody, 'https://app.example.org')).toMatchObject({
      'access-control-allow-origin': 'https://app.example.org',
      'access-control-allow-methods': expect.stringContaining('PUT'),
    });
    expect(await preflight(own.nobody, 'https://example.net')).not.toHaveProperty(
      'access-control-allow-origin',
    );
    expect(await preflight(server.nobody, 'https://app.example.org')).not.toHaveProperty(
      'access-control-allow-origin',
    );
  });

  test('OpenAPI carries the limits of the schemas, and which routes need a token', async () => {
    const { paths } = (await server.nobody.get('/openapi.json')).body;
    const { requestBody, responses, security } = paths['/weights'].post;
    expect(requestBody.content['application/json'].schema.properties.kg).toMatchObject({
      minimum: 30,
      maximum: 300,
    });
    expect(Object.keys(responses)).toEqual(['200', '201', '4XX']);
    expect([security, paths['/auth/login'].post.security]).toEqual([[{ token: [] }], []]);
    expect(paths['/foods'].get.parameters.map(({ name }) => name)).toEqual(['from', 'to', 'q']);
    expect(paths['/auth/logout'].post.responses['204']).not.toHaveProperty('content');
  });
});

test('the log holds no bodies, tokens, addresses, ids or search terms, even when a request fails', async () => {
  const own = await serverForTest({ LOG_LEVEL: 'info' });
  own.app.get('/broken', async () => {
    throw new Error('Key (email)=(secret@example.org)\n    at secret already exists');
  });
  const user = await own.register('secret@example.org');
  const food = bodyFor('foods', { name: 'secret snack' });
  await user.post('/foods', food);
  await user.put(`/foods/${food.id}`, { name: 'secret' });
  await user.raw('POST', '/foods', '{"secret');
  for (const url of ['/foods?q=secret', '/secret', '/foods/%secret']) await user.get(url);
  const failure = await user.get('/broken?q=secret');
  expect(failure).toMatchObject({ status: 500, body: { error: { code: 'server_error' } } });

  const written = own.log.join('') + JSON.stringify(failure.body);
  expect(written).toContain('"route":"/foods/:id","status":400');
  expect(written).toContain('http.test.ts');
  for (const secret of ['secret', PASSWORD, user.token, user.uid, food.id, '127.0.0.1'])
    expect(written).not.toContain(secret);
});

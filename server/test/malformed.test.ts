import { apiErrorSchema } from '@driver-health/core/schemas/errors';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startSession } from '../src/accounts/sessions';
import { serverForFile } from './support/hooks';
import { bodyFor, fillDiary } from './support/records';
import { routesOf, validBody } from './support/routes';

const RUNS = Number(process.env.FUZZ_RUNS ?? 100);
const server = await serverForFile();
const [driver, editor] = [await server.register(), await server.editor()];
const { id } = (await editor.post('/content', bodyFor('content'))).body;
// The event stream takes no input, and does not end.
const routes = (await routesOf(server)).filter(({ path }) => path !== '/events');
await fillDiary(driver, { id });

const FIELD_NAMES = [
  'id',
  'editedAt',
  'replace',
  'confirmOverlap',
  'kcal',
  'proteinG',
  'changedOn',
  'kcalTargetOverride',
  'tipReminder',
  'durationSec',
  'imageUrl',
  'completedAt',
  '__proto__',
  'constructor',
];

const AWKWARD = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '\\',
    '__proto__',
    'constructor',
    'x'.repeat(5000),
    '((',
    '1e999 g',
  ],
  ...[
    '0000-00-00',
    '1900-01-01',
    '2199-12-31',
    '9999-12-31',
    '2025-02-29',
    '2025-03-16T24:00:00Z',
    '2025-03-16T23:59:60Z',
  ],
  ...[
    '2199-12-31T23:59:59.999-23:59',
    '1900-01-01T00:00+23:59',
    '2025-03-16T12:00:00.123456789+01:00',
    '2025-03-16T12:00:00',
  ],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
];
const text = fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary' }));
const value = fc.oneof(
  text,
  text,
  fc.constantFrom(null, true, 0, -1, 0.5, 2 ** 31, 2 ** 63, 1e308, [], {}),
  fc.jsonValue({ maxDepth: 2 }),
);
const inUrl = text.map((part) => encodeURIComponent(part.replace(/\p{Cs}/gu, '?')));
const query = fc.array(
  fc.tuple(
    fc.constantFrom('from', 'to', 'q', 'type'),
    fc.oneof(inUrl, fc.constantFrom('%', '%ff', '%ED%A0%80')),
  ),
  { maxLength: 3 },
);

/** Mostly a valid body with a field or two spoiled, which gets further than noise does. */
function payloads(valid: () => object | undefined) {
  const field = fc.constantFrom(...Object.keys(valid() ?? {}), ...FIELD_NAMES);
  const spoiled = fc
    .array(fc.tuple(field, value), { minLength: 1, maxLength: 2 })
    .map((fields) => JSON.stringify({ ...valid(), ...Object.fromEntries(fields) }));
  return fc.oneof(
    { weight: 6, arbitrary: spoiled },
    fc.json(),
    text,
    fc.constant(`${'['.repeat(20_000)}${']'.repeat(20_000)}`),
  );
}

test.each(routes)('$name never answers 5xx', async (route) => {
  const account = route.path.startsWith('/content') ? editor : driver;
  const requests = fc.record({
    pathId: fc.oneof({ weight: 4, arbitrary: fc.constant(id) }, inUrl, fc.constant('%E0%A4%A')),
    query: route.method === 'GET' ? query : fc.constant([]),
    payload: route.method === 'GET' ? fc.constant(undefined) : payloads(() => validBody(route, id)),
    type: fc.oneof(
      { weight: 8, arbitrary: fc.constant('application/json') },
      fc.constantFrom('text/plain', 'multipart/form-data', 'nonsense', ''),
    ),
  });

  await fc.assert(
    fc.asyncProperty(requests, async ({ pathId, query, payload, type }) => {
      const token =
        route.path === '/auth/logout' ? await startSession(server.db, account.uid) : account.token;
      const url = `${route.path.replace('{id}', () => pathId)}?${query.map((pair) => pair.join('=')).join('&')}`;
      const { status, body } = await account.raw(route.method, url, payload, {
        'content-type': type,
        authorization: `Bearer ${token}`,
      });
      expect(status).toBeLessThan(500);
      if (status >= 400) apiErrorSchema.parse(body);
    }),
    { seed: 2027, numRuns: RUNS },
  );
});

import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync, gunzipSync } from 'node:zlib';
import { DRAWINGS } from '@driver-health/core/content/drawings';
import { afterAll, expect, test } from 'vitest';
import { serverForFile } from './support/hooks';

const HASH = '0123456789abcdef0123456789abcdef';
const BUNDLE = `/_expo/static/js/web/entry-${HASH}.js`;
const ROUTE_CHUNK = `/_expo/static/js/web/(tabs)-${HASH}.js`;
const SCRIPT = 'console.log("app");'.repeat(2000);
const PAGE = '<!doctype html><title>App</title>';

const folder = mkdtempSync(join(tmpdir(), 'driver-health-web-'));
afterAll(() => rmSync(folder, { recursive: true }));
const FILES = {
  '/index.html': PAGE,
  '/sw.js': SCRIPT,
  '/.hidden.txt': 'private',
  '/../outside.txt': 'private',
  [BUNDLE]: SCRIPT,
  [`${BUNDLE}.br`]: brotliCompressSync(SCRIPT),
  [ROUTE_CHUNK]: SCRIPT,
};
for (const [name, content] of Object.entries(FILES)) {
  const path = join(folder, 'web', name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

const { app } = await serverForFile({ WEB_DIR: join(folder, 'web') });
const load = (url: string, headers = {}) =>
  app.inject({ url, headers: { accept: 'text/html,*/*', ...headers } });

test.each(['/', '/index.html', '/settings', '/weight', '/add-block?kind=work&date=2025-03-16'])(
  '%s gets the page, uncached',
  async (url) => {
    const { statusCode, body, headers } = await load(url);
    expect([statusCode, body, headers['cache-control']]).toEqual([200, PAGE, 'no-cache']);
    expect(headers['content-type']).toContain('text/html');
  },
);

test.each([
  `/_expo/static/js/web/gone-${HASH}.js`,
  '/assets/font',
  '/favicon.ico',
  '/images/none.svg',
  '/weights/1',
  '/auth/x',
  '/.hidden.txt',
])('%s is a 404 that no cache keeps', async (url) => {
  const response = await load(url);
  expect([response.statusCode, response.json().error.code, response.headers['cache-control']]).toEqual([
    404,
    'not_found',
    'no-store',
  ]);
});

test('an API client never gets the page', async () => {
  expect((await load('/wieghts', { accept: 'application/json, */*' })).statusCode).toBe(404);
  expect((await load('/profile')).statusCode).toBe(401);
});

test.each([
  '/..%2Foutside.txt',
  '/%2e%2e%5coutside.txt',
  '/a%00.js',
  '/index.html/x.js',
  `/${'x'.repeat(300)}.js`,
])('%s is refused', async (url) => {
  expect([400, 404]).toContain((await load(url)).statusCode);
});

test('hashed files are immutable and compressed, ahead of time where the build did so', async () => {
  const precompressed = await load(BUNDLE, { 'accept-encoding': 'gzip, br' });
  expect(precompressed.headers).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
  });
  expect(precompressed.headers['content-type']).toContain('javascript');
  expect(brotliDecompressSync(precompressed.rawPayload).toString()).toBe(SCRIPT);
  expect(gunzipSync((await load(ROUTE_CHUNK, { 'accept-encoding': 'gzip, br' })).rawPayload).toString()).toBe(
    SCRIPT,
  );
  expect((await load(BUNDLE)).body).toBe(SCRIPT);
});

test('the service worker is checked on every load', async () => {
  const { headers } = await load('/sw.js');
  expect(headers['cache-control']).toBe('no-cache');
  expect((await load('/sw.js', { 'if-none-match': headers.etag })).statusCode).toBe(304);
});

test('the exercise drawings need no token', async () => {
  const [path, { svg }] = Object.entries(DRAWINGS)[0]!;
  const { body, headers } = await load(path);
  expect([body, headers['content-type']]).toEqual([svg, 'image/svg+xml']);
});

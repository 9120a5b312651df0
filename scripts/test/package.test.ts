import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createDriver, createEditor } from '../../e2e/support/accounts';
import { startServer } from '../../e2e/support/server';
import { ROOT } from '../lib/run.js';

const npm = async (cwd, ...args) => (await promisify(execFile)('npm', args, { cwd })).stdout;

async function pack(folder) {
  const printed = await npm(ROOT, 'pack', '--silent', '--pack-destination', folder);
  return join(folder, printed.trim().split('\n').at(-1));
}

test.for([
  ['the tarball', pack],
  ['a git URL', async () => `git+${pathToFileURL(ROOT)}`],
])('installed from %s, the command serves the API and the web app', async ([, sourceIn]) => {
  const folder = mkdtempSync(join(tmpdir(), 'driver-health-install-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  writeFileSync(join(folder, 'package.json'), '{}');
  await npm(folder, 'install', '--no-audit', await sourceIn(folder));

  const packages = readdirSync(join(folder, 'node_modules'));
  expect(packages).toContain('fastify');
  expect(packages.filter((name) => /^@?(expo|react|metro)/.test(name))).toEqual([]);
  expect(await npm(folder, 'exec', '--no', '--', 'driver-health', '--help')).toContain('add-editor');

  const program = [join(folder, 'node_modules/.bin/driver-health')];
  const server = await startServer({ program, cwd: folder, settings: { WEB_DIR: undefined } });
  onTestFinished(() => server.close());

  const driver = await createDriver(server, '2025-03-12');
  expect(await driver.api.get('/weights')).toMatchObject([{ date: '2025-03-12', kg: 80 }]);
  expect((await driver.api.get('/foods?q=apple'))[0].name).toMatch(/apple/i);
  const editor = await createEditor(server);
  expect(await editor.api.get('/profile')).toMatchObject({ role: 'editor' });

  const page = await (await fetch(`${server.url}/add-food`, { headers: { accept: 'text/html' } })).text();
  const linked = [...page.matchAll(/(?:src|href)="(\/.+?)"/g)].map(([, path]) => path);
  expect(linked).toContain('/manifest.webmanifest');
  const worker = await (await fetch(`${server.url}/sw.js`)).text();
  const fonts = [...worker.matchAll(/"(assets\/[^"]+\.woff2)"/g)].map(([, path]) => `/${path}`);
  expect(fonts).not.toEqual([]);
  for (const path of [...linked, ...fonts]) expect((await fetch(server.url + path)).status, path).toBe(200);
});

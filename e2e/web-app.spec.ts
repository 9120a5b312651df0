import { cpSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { writeWorker } from '../scripts/build/worker';
import { filesUnder } from '../scripts/lib/paths';
import { LAUNCH_OPTIONS } from './support/browser';
import { test as base, expect, signIn, waitForOfflineCopy } from './support/fixtures';
import { startServer } from './support/server';

const test = base.extend({
  webDir: async ({}, use) => {
    const copy = mkdtempSync(join(tmpdir(), 'driver-health-web-'));
    cpSync(process.env.WEB_DIR ?? 'dist/web', copy, { recursive: true });
    await use(copy);
    rmSync(copy, { recursive: true });
  },
  server: async ({ webDir }, use) => {
    const server = await startServer({ settings: { WEB_DIR: webDir } });
    await use(server);
    await server.close();
  },
});

test.use({ serviceWorkers: 'allow' });

/** Turns a build into the next release: a new title, and every chunk under a new name. */
async function releaseAgain(webDir) {
  const renamed = (text) => text.replace(/-[0-9a-f]{4}([0-9a-f]{28}\.js)/g, '-0000$1');
  for (const file of filesUnder(webDir)) {
    if (/\.(gz|br)$/.test(file)) rmSync(file);
    if (!/\.(js|html)$/.test(file)) continue;
    writeFileSync(file, renamed(readFileSync(file, 'utf8')).replace(/<title>.*</, '<title>Next release<'));
    renameSync(file, renamed(file));
  }
  await writeWorker(webDir);
}

test('the browser offers to install the app', async ({ server, prepareContext }) => {
  const profile = join(server.dataDir, 'browser');
  const context = await prepareContext(await chromium.launchPersistentContext(profile, LAUNCH_OPTIONS));
  const page = await context.newPage();
  await page.goto(server.url);
  await waitForOfflineCopy(page);
  const devTools = await context.newCDPSession(page);
  const manifest = await devTools.send('Page.getAppManifest');
  expect(JSON.parse(manifest.data)).toMatchObject({ name: 'Driver Health', display: 'standalone' });
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await context.close();
});

test('without the server, a reload and a link to an unopened screen work', async ({
  page,
  newDriver,
  server,
}) => {
  await signIn(page, await newDriver());
  await waitForOfflineCopy(page);
  await server.stop();
  await page.reload();
  await expect(page.getByRole('group', { name: 'Target: 2600 kcal' })).toBeVisible();
  await page.goto('/add-food?meal=lunch');
  await page.getByRole('searchbox').fill('banana');
  await expect(page.getByRole('button', { name: /^Add Banana/ }).first()).toBeVisible();
});

test("the API's addresses still reach the server", async ({ page }) => {
  await page.goto('/');
  await waitForOfflineCopy(page);
  expect(await (await page.goto('/health')).json()).toEqual({ status: 'ok' });
});

test('a new release leaves an open page working, and shows at the next load', async ({
  page,
  newDriver,
  webDir,
}) => {
  await signIn(page, await newDriver({ weighedOn: '2025-03-10' }));
  await waitForOfflineCopy(page);
  await page.getByRole('button', { name: 'Add weight' }).click();
  const weight = page.getByRole('textbox', { name: 'Weight' });
  await weight.fill('79.4');

  await releaseAgain(webDir);
  await page.clock.fastForward('01:00:00');
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        navigator.serviceWorker.addEventListener('controllerchange', () => resolve(null));
        document.dispatchEvent(new Event('visibilitychange'));
      }),
  );
  await expect(weight).toHaveValue('79.4');
  await page.getByRole('button', { name: 'Save' }).click();
  // The chart library has not been loaded yet, and the server no longer has this release's copy.
  await page.getByRole('button', { name: /^Weight \d/ }).click();
  await expect(
    page
      .getByRole('img', { name: /^Weight over/ })
      .locator('svg path')
      .first(),
  ).toBeAttached();

  const reloaded = await page.goto('/');
  expect(await reloaded.text()).toContain('<title>Next release<');
  await expect(page.getByRole('button', { name: /^Weight 79\.4 kg/ })).toBeVisible();
});

import { test as base, expect } from '@playwright/test';
import { apiClient, createDriver, createEditor, signIn } from './accounts';
import { PHONE } from './browser';
import { startServer } from './server';
import { trustClock } from './trustedClock';
import { watchForFaults } from './watch';

export { expect };
export * from './access';
export * from './accounts';
export { countTaps, waitForOfflineCopy } from './watch';

/** A Wednesday in the past, so that the server, on the real clock, accepts every entry. */
export const TODAY = '2025-03-12';

export const test = base.extend({
  /** Where the browser's clock starts; it runs on from there. Null leaves the real clock. */
  now: [`${TODAY}T12:00:00+01:00`, { option: true }],

  workerServer: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  server: async ({ workerServer }, use) => {
    await workerServer.start();
    await use(workerServer);
  },

  baseURL: ({ server }, use) => use(server.url),

  api: ({ server }, use) => use(apiClient(server.url)),

  /** Sets the clock of a browser profile, and fails the test if anything in it misbehaves. */
  prepareContext: async ({ server, now }, use) => {
    const faults = [];
    await use(async (context) => {
      await watchForFaults(context, server.url, faults);
      if (now) {
        await context.clock.install({ time: new Date(now) });
        await trustClock(context);
      }
      return context;
    });
    expect(faults, 'other hosts, page errors and CSP violations').toEqual([]);
  },

  context: async ({ context, prepareContext }, use) => use(await prepareContext(context)),

  /** Opens a page in a further, empty browser profile. */
  openPhone: async ({ browser, baseURL, prepareContext }, use) => {
    const contexts = [];
    await use(async (options) => {
      const context = await browser.newContext({ ...PHONE, baseURL, ...options });
      contexts.push(await prepareContext(context));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Makes a driver without signing in, so that a test can fill the diary first. */
  newDriver: ({ server, now, timezoneId }, use) => {
    const today = new Date(now ?? Date.now()).toLocaleDateString('sv', { timeZone: timezoneId });
    return use((profile) => createDriver(server, today, profile));
  },

  driver: async ({ newDriver, page }, use) => {
    const driver = await newDriver();
    await signIn(page, driver);
    await use(driver);
  },

  /** Not signed in, since most tests of content show a driver's screen. */
  editor: async ({ server }, use) => use(await createEditor(server)),
});

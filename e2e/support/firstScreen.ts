import { gzipSync } from 'node:zlib';

export const FIRST_SCREEN_BUDGET_KB = 450;

/**
 * The JavaScript that a signed-in page loads for Today, in gzipped kB. It includes the network code,
 * which follows the first frame, by counting until the app has heard from the server.
 */
export async function firstScreenKb(page) {
  const scripts = new Set();
  const note = (request) => request.resourceType() === 'script' && scripts.add(request.url());
  // The other screens and the food table follow on timers of 2 s, and a slow machine must not count them.
  await page.addInitScript(() => {
    const soon = setTimeout;
    Object.assign(window, { setTimeout: (run, ms, ...rest) => (ms >= 2000 ? 0 : soon(run, ms, ...rest)) });
  });
  await page.goto('about:blank');
  page.on('request', note);
  await Promise.all([page.waitForResponse('/sync/check'), page.goto('/')]);
  await page.getByRole('group', { name: /^Intake/ }).waitFor();
  const sizes = [...scripts].map(async (url) => gzipSync(await (await page.request.get(url)).body()).length);
  return (await Promise.all(sizes)).reduce((sum, size) => sum + size) / 1000;
}

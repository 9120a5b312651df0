import { gzipSync } from 'node:zlib';

/** The JavaScript that a signed-in page loads, in gzipped kB: for a usable Today, and until it has synced too. */
export async function firstScreenKb(page) {
  const scripts = new Set();
  const note = (request) => request.resourceType() === 'script' && scripts.add(request.url());
  // The other screens and the food table follow on timers of 2 s, and a slow machine must not count them.
  await page.addInitScript(() => {
    const soon = setTimeout;
    Object.assign(window, { setTimeout: (run, ms, ...rest) => (ms >= 2000 ? 0 : soon(run, ms, ...rest)) });
  });
  await page.goto('about:blank');
  const isSyncCode = (url) => String(url).includes('/network-');
  const today = page.getByRole('group', { name: /^Intake/ });
  // Holding it back shows that Today does without it.
  await page.route(isSyncCode, (route) => today.waitFor().then(() => route.fallback()));
  page.on('request', note);
  await Promise.all([page.waitForResponse('/sync/check'), page.goto('/')]);

  async function kbOf(urls) {
    const sizes = urls.map(async (url) => gzipSync(await (await page.request.get(url)).body()).length);
    return (await Promise.all(sizes)).reduce((sum, size) => sum + size) / 1000;
  }
  return {
    forToday: await kbOf([...scripts].filter((url) => !isSyncCode(url))),
    withSync: await kbOf([...scripts]),
  };
}

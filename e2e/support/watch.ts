const REPORT = 'Blocked by the content security policy:';

/** Adds to `faults` whatever no test may cause: another host contacted, a page error, a CSP violation. */
export async function watchForFaults(context, serverUrl, faults) {
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== serverUrl) faults.push(`Contacted ${request.url()}`);
  });
  context.on('weberror', (event) => faults.push(`Page error: ${event.error().stack}`));
  context.on('console', (message) => {
    if (message.text().startsWith(REPORT)) faults.push(message.text());
  });
  await context.addInitScript((report) => {
    addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI, sourceFile }) =>
      console.error(`${report} ${violatedDirective} ${blockedURI} in ${sourceFile}`),
    );
  }, REPORT);
}

/** Counts the taps that `steps` makes. Type with `page.keyboard`, which needs the focus as a thumb does. */
export async function countTaps(page, steps) {
  await page.evaluate(() => {
    const counter = (window.tapCounter = { taps: 0, stop: new AbortController() });
    const options = { capture: true, signal: counter.stop.signal };
    addEventListener('pointerdown', () => counter.taps++, options);
  });
  await steps();
  return page.evaluate(() => {
    window.tapCounter.stop.abort();
    return window.tapCounter.taps;
  });
}

/** Waits until the service worker holds the whole app. Needs `serviceWorkers: 'allow'`. */
export async function waitForOfflineCopy(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 120_000 });
}

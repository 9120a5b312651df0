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
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    addEventListener('pointerdown', () => seen.taps++, { capture: true });
    return seen;
  });
  await steps();
  return counter.evaluate(({ taps }) => taps);
}

/** Waits until the service worker holds the whole app. Needs `serviceWorkers: 'allow'`. */
export async function waitForOfflineCopy(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 120_000 });
}

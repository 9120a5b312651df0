import { expect, test } from '@playwright/test';
import { createDriver, createEditor, signIn } from './support/accounts';
import { PHONE } from './support/browser';
import { longText, publish, publishArchive } from './support/content';
import { meteredLink } from './support/meteredLink';
import { startServer } from './support/server';
import { comeToForeground } from './support/syncSteps';

test('with three years of newsletters, a return costs 3 requests and 3 kB, and a new issue its own size', async ({
  browser,
}) => {
  test.slow();
  // A server of its own, so that no other test meets the archive.
  const server = await startServer();
  const link = await meteredLink(server.url);
  const page = await browser.newPage({ ...PHONE, baseURL: link.url, serviceWorkers: 'allow' });
  try {
    const editor = await createEditor(server);
    await publishArchive(editor, 150, 6000);
    const driver = await createDriver(server, '2025-03-12');
    await link.costOf(() => signIn(page, driver));

    const idle = await link.costOf(() => comeToForeground(page));
    expect(idle.requests).toContain('GET /content/tags');
    expect(idle.requests.length, idle.requests.join()).toBeLessThanOrEqual(3);
    expect(idle.received).toBeLessThanOrEqual(3000);

    const issue = await link.costOf(() => publish(editor, 'newsletter', { body: longText(6000) }));
    expect(issue.received).toBeGreaterThan(2000);
    expect(issue.received).toBeLessThan(9000);
  } finally {
    await page.close();
    link.close();
    await server.close();
  }
});

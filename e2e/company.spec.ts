import { button, choose, goBack, openTab, publish, uniqueTitle } from './support/content';
import { expect, expectUsableScreen, signIn, test, waitForOfflineCopy } from './support/fixtures';

const dotOf = (page, title) => button(page, title).getByTestId('unread-dot');

async function signInAndListen(page, driver) {
  const listening = page.waitForResponse('**/events');
  await signIn(page, driver);
  await listening;
}

test('check 10: a published issue shows unread to a driver, and opening it clears the dot', async ({
  page,
  driver,
  editor,
  openPhone,
}) => {
  const title = uniqueTitle('Spring timetable');
  const desk = await openPhone();
  await signIn(desk, editor);
  await choose(desk, 'Newsletter');
  await button(desk, 'New newsletter issue').click();
  await desk.getByLabel('Title').fill(title);
  await desk.getByLabel('Text', { exact: true }).fill('The canteen opens at **04:00**.');
  await choose(desk, 'Published');
  await desk.getByRole('button', { name: 'Publish', exact: true }).click();
  await button(desk, 'Publish issue').click();
  await expect(button(desk, title)).toBeVisible();

  await openTab(page, 'Company');
  await expect(button(page, title)).toHaveAccessibleName(/unread$/);
  await expect(dotOf(page, title)).toBeVisible();
  await button(page, title).click();
  await expect(page.getByText('The canteen opens at 04:00.')).toBeVisible();
  await goBack(page);
  await expect(button(page, title)).not.toHaveAccessibleName(/unread/);
  await expect(dotOf(page, title)).toBeHidden();
  await expect
    .poll(() => driver.api.get('/content-progress'))
    .toMatchObject([{ readAt: expect.any(String) }]);
});

test('a new issue arrives live and on top, with a notice only for a driver who asked for one', async ({
  page,
  newDriver,
  editor,
}) => {
  await signInAndListen(page, await newDriver());
  await openTab(page, 'Company');
  const first = await publish(editor, 'newsletter');
  await expect(dotOf(page, first.title)).toBeVisible();
  expect(await page.getByText('New newsletter').count()).toBe(0);

  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Newsletter notifications' }).click();
  await expect(page.getByRole('switch', { name: 'Newsletter notifications' })).toBeChecked();
  await openTab(page, 'Company');
  const second = await publish(editor, 'newsletter');
  await expect(page.getByText(`New newsletter: ${second.title}`)).toBeVisible();
  await expect(button(page, /, unread$/).first()).toContainText(second.title);
  await page.getByRole('button', { name: 'Read', exact: true }).click();
  await expect(page.getByRole('heading', { name: second.title })).toBeVisible();
});

test('an issue published after the server restarted still arrives', async ({
  page,
  newDriver,
  editor,
  server,
}) => {
  await signInAndListen(page, await newDriver());
  await openTab(page, 'Company');
  await server.restart();
  const issue = await publish(editor, 'newsletter');
  await expect(dotOf(page, issue.title)).toBeVisible({ timeout: 60_000 });
});

test('welfare offers are grouped, with contacts to tap and no drafts', async ({
  page,
  newDriver,
  editor,
}) => {
  const category = uniqueTitle('Money');
  const body = 'Free advice.\n\n## Contact\n\n- Phone: 0123 456\n- E-mail: advice@example.org';
  const offer = await publish(editor, 'welfare', { category, body });
  const draft = await publish(editor, 'welfare', { category, status: 'draft' });
  await publish(editor, 'newsletter', {
    title: `Donaudampfschifffahrtsgesellschaftskapitän ${'news '.repeat(15)}`,
  });
  await signIn(page, await newDriver());
  await openTab(page, 'Company');
  await expect(page.getByRole('heading', { name: category })).toBeVisible();
  await expect(page.getByText(draft.title)).toBeHidden();
  await expectUsableScreen(page);

  await button(page, offer.title).click();
  await expect(page.getByRole('link', { name: '0123 456' })).toHaveAttribute('href', 'tel:0123456');
  await expect(page.getByRole('link', { name: 'advice@' })).toHaveAttribute(
    'href',
    'mailto:advice@example.org',
  );
  await expectUsableScreen(page);

  await page.goto(`/read?id=${draft.id}`);
  await expect(page.getByText('This is no longer available')).toBeVisible();
});

test('Markdown links only to the web, mailto and tel, and shows only our own pictures', async ({
  page,
  newDriver,
  editor,
  server,
}) => {
  const body = [
    '# Heading\n\n> A quote\n\n| Day | Hours |\n| --- | --- |\n| Monday | `9–12` |\n\n```\ncode\n```',
    '[safe](https://example.org/page) [script](javascript:document.title=1) [plain](http://example.org)',
    '[inside](/delete-account) [picture link](/images/side-reach.svg) [text](sms:1) www.example.org',
    `<b>raw</b> <img src="${server.url}/pixel.png"> <script>document.title=1</script>`,
    `![by address](${server.url}/pixel.png) ![unknown](/images/pixel.png) ![inline](data:image/png;base64,AA)`,
    '[![Our drawing](/images/side-reach.svg)](https://example.org)',
    `https://example.org/${'long'.repeat(40)}`,
  ].join('\n\n');
  const issue = await publish(editor, 'newsletter', { body });
  await signIn(page, await newDriver());
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  await page.goto(`/read?id=${issue.id}`);

  await expect(page.getByRole('img', { name: 'Our drawing' })).toBeVisible();
  await expect(page.getByText('Heading', { exact: true })).toHaveCSS('font-size', '18px');
  await expect(page.getByText('<b>raw</b>')).toBeVisible();
  await expect(page.getByText('[Picture not shown: unknown]')).toBeVisible();
  const links = await page.getByRole('link').evaluateAll((all) => all.map((link) => link.href));
  expect(links).toEqual([
    'https://example.org/page',
    'http://example.org/',
    'https://www.example.org/',
    `${server.url}/pixel.png`,
    `https://example.org/${'long'.repeat(40)}`,
  ]);
  await expect(page.locator('img')).toHaveCount(0);
  expect(requested.filter((url) => url.includes('pixel'))).toEqual([]);
  await expectUsableScreen(page);
});

test('a wide table scrolls sideways, with its words whole and its columns in line', async ({
  page,
  driver: _,
  editor,
}) => {
  const body = [
    '| Course | Weekday | Time | Instructor | Registration |',
    '| --- | --- | --- | --- | --- |',
    '| Physiotherapy | Wednesday | 14:00–15:30 | Schmidtbauer | Ask at the depot office a week before |',
  ].join('\n');
  await page.goto(`/read?id=${(await publish(editor, 'welfare', { body })).id}`);
  const boxOf = (text) => page.getByText(text, { exact: true }).last().boundingBox();
  const { height } = await boxOf('Time');
  for (const word of ['Physiotherapy', 'Wednesday', 'Schmidtbauer'])
    await expect.poll(async () => (await boxOf(word)).height).toBeLessThan(height * 1.5);
  expect((await boxOf('Schmidtbauer')).x).toBe((await boxOf('Instructor')).x);
  expect(await page.getByTestId('table').evaluate((table) => table.scrollWidth > table.clientWidth)).toBe(
    true,
  );
  await expectUsableScreen(page);
});

test('a driver on Today sees a dot on Company for a new issue, and a withdrawn offer goes at once', async ({
  page,
  newDriver,
  editor,
}) => {
  const offer = await publish(editor, 'welfare');
  const driver = await newDriver();
  const earlier = await publish(editor, 'newsletter');
  await driver.api.put('/content-progress', { contentId: earlier.id, readAt: earlier.updatedAt });
  await signInAndListen(page, driver);
  const dot = page.getByTestId('company-dot');
  await expect(dot).toBeHidden();
  const issue = await publish(editor, 'newsletter');
  await expect(dot).toBeVisible();
  await openTab(page, 'Company');
  await button(page, issue.title).click();
  await goBack(page);
  await expect(button(page, offer.title)).toBeVisible();
  await expect(dot).toBeHidden();

  await editor.api.put(`/content/${offer.id}`, { ...offer, status: 'draft' });
  await expect(button(page, offer.title)).toBeHidden();
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('content, pictures and read marks work, and the mark is sent later', async ({
    page,
    context,
    newDriver,
    editor,
  }) => {
    const issue = await publish(editor, 'newsletter', { body: 'Read in a tunnel.' });
    const driver = await newDriver();
    await signIn(page, driver);
    await openTab(page, 'Company');
    await expect(dotOf(page, issue.title)).toBeVisible();
    await waitForOfflineCopy(page);
    await context.setOffline(true);
    await page.reload();

    await button(page, issue.title).click();
    await expect(page.getByText('Read in a tunnel.')).toBeVisible();
    await goBack(page);
    await expect(button(page, issue.title)).not.toHaveAccessibleName(/unread/);
    await page.reload();
    await expect(button(page, issue.title)).not.toHaveAccessibleName(/unread/);
    await openTab(page, 'Coach');
    await button(page, 'Side reach').click();
    await expect(page.getByRole('img', { name: /reaches one arm/ })).toBeVisible();
    expect(await driver.api.get('/content-progress')).toEqual([]);

    await context.setOffline(false);
    await expect
      .poll(() => driver.api.get('/content-progress'), { timeout: 60_000 })
      .toMatchObject([{ contentId: issue.id }]);
  });
});

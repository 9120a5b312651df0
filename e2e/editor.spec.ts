import { button, choose, goBack, openTab, publish, uniqueTitle } from './support/content';
import { expect, expectUsableScreen, signIn, test } from './support/fixtures';
import { tap } from './support/screen';

const textField = (page) => page.getByLabel('Text', { exact: true });
const stored = async (editor, type, title) =>
  (await editor.api.get(`/content?type=${type}`)).filter((item) => item.title === title);

async function startTip(page, editor) {
  const title = uniqueTitle('Water');
  await signIn(page, editor);
  await button(page, 'New tip').click();
  await page.getByLabel('Title').fill(title);
  await textField(page).fill('First words.');
  return title;
}

test('check 11: a driver has no Editor, by tab, by link or by API', async ({ page, driver }) => {
  await expect(page.getByRole('tab')).toHaveText([/Today/, /Progress/, /Coach/, /Company/, /Settings/]);
  for (const link of ['/editor', '/edit-content?type=tip']) {
    await page.goto(link);
    await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Editor' })).toBeHidden();
    await expect(page.getByText('New tip')).toBeHidden();
  }
  await expect(publish(driver, 'tip')).rejects.toThrow('403');
});

test('an editor has no diary, in the tabs or in Settings', async ({ page, editor }) => {
  await signIn(page, editor);
  await expect(page.getByRole('tab')).toHaveText([/Editor/, /Coach/, /Company/, /Settings/]);
  await expect(button(page, 'Plan your nap')).toBeVisible();
  await expectUsableScreen(page);
  await openTab(page, 'Settings');
  await expect(page.getByRole('button')).toHaveText([
    /Appearance/,
    /Change e-mail/,
    /Change password/,
    /Sign out/,
    /Delete account/,
  ]);
  await expect(page.getByRole('switch')).toHaveCount(0);
});

test('an exercise is checked, previewed, published, edited and deleted', async ({ page, editor }) => {
  const title = uniqueTitle('Ankle circles');
  await signIn(page, editor);
  await choose(page, 'Exercises');
  await button(page, 'New exercise').click();
  await page.getByLabel('Title').fill(title);
  await textField(page).fill('## Steps\n\n1. Circle **slowly**.');
  await tap(page, 'Save draft');
  for (const error of ['Choose a category.', 'Choose a picture.', 'Enter a number from 5 to 7200.']) {
    await expect(page.getByText(error, { exact: true })).toBeVisible();
  }
  await expectUsableScreen(page);

  await choose(page, 'In the seat');
  await page.getByLabel('Duration').fill('90');
  await page.getByRole('radio', { name: /lifts the heels/ }).click();
  await choose(page, 'Preview');
  await expect(page.getByRole('heading', { name: 'Steps' })).toBeVisible();
  await choose(page, 'Published');
  await tap(page, 'Publish');
  await button(page, title).click();
  expect(await stored(editor, 'exercise', title)).toMatchObject([
    { category: 'seated', durationSec: 90, imageUrl: '/images/heel-lifts.svg', status: 'published' },
  ]);

  await page.getByLabel('Title').fill(`${title} II`);
  await tap(page, 'Save');
  await button(page, `${title} II`).click();
  await tap(page, 'Delete exercise');
  await tap(page, 'Cancel');
  expect(await stored(editor, 'exercise', `${title} II`)).toHaveLength(1);
  await tap(page, 'Delete exercise');
  await tap(page, 'Delete');
  await expect(button(page, 'New exercise')).toBeVisible();
  await expect(button(page, title)).toBeHidden();
  expect(await stored(editor, 'exercise', `${title} II`)).toEqual([]);
});

test('a failed save says why and keeps the text, which the next save stores', async ({
  page,
  editor,
  server,
}) => {
  const title = await startTip(page, editor);
  await server.stop();
  await tap(page, 'Save draft');
  await expect(page.getByRole('alert')).toContainText(/connection/i);
  await expect(textField(page)).toHaveValue('First words.');
  await server.start();
  await tap(page, 'Save draft');
  await expect(button(page, title)).toBeVisible();
  expect(await stored(editor, 'tip', title)).toMatchObject([{ body: 'First words.', status: 'draft' }]);
});

test('after a save whose answer was lost, the next save makes no twin and keeps the newer text', async ({
  page,
  editor,
}) => {
  const title = await startTip(page, editor);
  await page.route('**/content', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, 'Save draft');
  await expect(page.getByRole('alert')).toBeVisible();
  await textField(page).fill('Better words.');
  await tap(page, 'Save draft');
  await expect(button(page, title)).toBeVisible();
  expect(await stored(editor, 'tip', title)).toMatchObject([{ body: 'Better words.' }]);
});

test('text outlasts a closed browser tab', async ({ page, context, editor }) => {
  const title = await startTip(page, editor);
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto('/editor');
  await button(reopened, title).click();
  await expect(textField(reopened)).toHaveValue('First words.');
  await tap(reopened, 'Save draft');
  await expect(button(reopened, 'New tip')).toBeVisible();
  await expect(reopened.getByText('Not saved yet')).toBeHidden();
  expect(await stored(editor, 'tip', title)).toMatchObject([{ body: 'First words.' }]);
});

test('leaving asks before typed text is lost', async ({ page, editor }) => {
  const title = await startTip(page, editor);
  await goBack(page);
  await tap(page, 'Keep editing');
  await expect(textField(page)).toHaveValue('First words.');
  await goBack(page);
  await tap(page, 'Discard');
  await expect(button(page, 'New tip')).toBeVisible();
  await expect(button(page, title)).toBeHidden();
  expect(await stored(editor, 'tip', title)).toEqual([]);
});

test('the browser’s own back button and closing the tab ask too', async ({ page, editor }) => {
  await startTip(page, editor);
  await page.evaluate(() => history.back());
  await tap(page, 'Keep editing');
  await expect(textField(page)).toHaveValue('First words.');

  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await expect(textField(page)).toHaveValue('First words.');

  await page.evaluate(() => history.back());
  await tap(page, 'Discard');
  await expect(button(page, 'New tip')).toBeVisible();
  await expect(page).toHaveURL(/\/editor$/);
});

test('a newsletter stays a draft when the question is declined', async ({ page, editor }) => {
  const issue = await publish(editor, 'newsletter', { status: 'draft' });
  await signIn(page, editor);
  await page.goto(`/edit-content?type=newsletter&id=${issue.id}`);
  await choose(page, 'Published');
  await tap(page, 'Publish');
  await tap(page, 'Cancel');
  await expect(page.getByLabel('Title')).toHaveValue(issue.title);
  expect(await stored(editor, 'newsletter', issue.title)).toMatchObject([{ status: 'draft' }]);
});

test('a new welfare offer ends in a Contact section', async ({ page, editor }) => {
  await signIn(page, editor);
  await choose(page, 'Welfare');
  await button(page, 'New welfare offer').click();
  await expect(textField(page)).toHaveValue(/## Contact\n\n- Who:/);
});

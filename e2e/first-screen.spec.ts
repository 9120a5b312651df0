import { FIRST_SCREEN_BUDGET_KB, firstScreenKb } from './support/firstScreen';
import { expect, signIn, test } from './support/fixtures';

test('the JavaScript for Today stays within its budget', async ({ page, newDriver }) => {
  await signIn(page, await newDriver());
  expect(await firstScreenKb(page)).toBeLessThanOrEqual(FIRST_SCREEN_BUDGET_KB);
});

for (const [colorScheme, colour] of [
  ['light', 'rgb(247, 248, 250)'],
  ['dark', 'rgb(28, 28, 30)'],
]) {
  test(`the page has its ${colorScheme} colour before any script runs`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.route('**/*.js', (route) => route.abort());
    await page.goto('/');
    await expect(page.locator('html')).toHaveCSS('background-color', colour);
  });
}

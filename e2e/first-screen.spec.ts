import { firstScreenKb } from './support/firstScreen';
import { expect, signIn, test } from './support/fixtures';

test('the JavaScript for Today stays within its budget', async ({ page, newDriver }) => {
  await signIn(page, await newDriver());
  const { forToday, withSync } = await firstScreenKb(page);
  expect(forToday).toBeLessThanOrEqual(450);
  expect(withSync).toBeLessThanOrEqual(550);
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

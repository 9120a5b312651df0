import { expect } from './fixtures';
import { control, fillIn, tap } from './screen';

/** Cuts the page off from the API but not from the app's files, as with an installed app. Gives the way back. */
export async function cutOffApi(page) {
  const cut = (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.fallback();
  await page.route('**/*', cut);
  return () => page.unroute('**/*', cut);
}

export const expectToday = (page) => expect(control(page, 'Today', 'heading')).toBeVisible();

export async function logKcal(page, kcal) {
  await tap(page, 'Add food');
  await tap(page, 'Kcal only');
  await fillIn(page, { Energy: String(kcal) });
  await tap(page, 'Save');
  await expectToday(page);
}

export function expectStoredKcal(driver, expected) {
  const stored = async () =>
    (await driver.api.get('/food-logs')).map(({ kcal }) => kcal).sort((a, b) => a - b);
  return expect.poll(stored).toEqual(expected);
}

export const comeToForeground = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** The keys of everything that the app keeps about users in this browser. */
export const userKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => !/:(tab$|setting:)/.test(key)));

export async function signOut(page) {
  await tap(page, 'Settings', 'tab');
  await tap(page, /^Sign out/);
}

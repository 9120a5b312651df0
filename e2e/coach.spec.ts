import { button, choose, goBack, openTab } from './support/content';
import { expect, expectUsableScreen, signIn, test } from './support/fixtures';

/** Moves the clock on while no timer fires, as behind a locked screen. */
async function lockScreenFor(page, seconds) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + seconds * 1000);
  await page.clock.runFor(250);
}

const stopClock = async (page) => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);

test('Today shows the tip for the day of the year, which opens in full', async ({ page, driver }) => {
  const tips = await driver.api.get('/content?type=tip');
  const tip = tips[71 % tips.length];
  await button(page, `Tip of the day: ${tip.title}`).click();
  await expect(page.getByRole('heading', { name: tip.title })).toBeVisible();
});

test('an exercise has a picture, steps and a timer that stays right across a locked screen', async ({
  page,
  driver: _,
}) => {
  await openTab(page, 'Coach');
  await button(page, 'Brisk walk').click();
  await expect(page.getByRole('img', { name: /walks with long steps/ })).toBeVisible();
  await expect(page.getByText('Walk easily for the first minute.')).toBeVisible();
  await expect(page.getByText('Start only when the vehicle is parked.')).toBeVisible();
  await expectUsableScreen(page);

  const timer = page.getByRole('timer');
  await stopClock(page);
  await button(page, 'Start').click();
  await lockScreenFor(page, 100);
  await expect(timer).toHaveText('3:20');
  await button(page, 'Pause').click();
  await lockScreenFor(page, 1000);
  await button(page, 'Resume').click();
  await lockScreenFor(page, 20);
  await expect(timer).toHaveText('3:00');
  await lockScreenFor(page, 1000);
  await expect(timer).toHaveText('0:00');
  await button(page, 'Start again').click();
  await expect(timer).toHaveText('5:00');
});

test('guided breathing leads in and out, and ticks the unit off at its end', async ({ page, driver }) => {
  await openTab(page, 'Coach');
  await choose(page, 'Stress');
  await button(page, 'When you are running late').click();
  await expect(page.getByRole('heading', { name: 'Sort it into two piles' })).toBeVisible();
  await expectUsableScreen(page);
  await button(page, 'Breathe for 1 min').click();
  await expect(page.getByText('Ready', { exact: true })).toBeVisible();
  await expectUsableScreen(page);

  const discWidth = async () => (await page.getByTestId('breathing-disc').boundingBox()).width;
  const atRest = await discWidth();
  await stopClock(page);
  await button(page, 'Start').click();
  await expect(page.getByText('Breathe in', { exact: true })).toBeVisible();
  for (let tick = 0; tick < 18; tick++) await page.clock.runFor(250);
  await expect(page.getByText('Breathe out', { exact: true })).toBeVisible();
  expect(await discWidth()).toBeGreaterThan(atRest * 1.3);
  await lockScreenFor(page, 60);
  await page.clock.resume();
  await expect
    .poll(() => driver.api.get('/content-progress'))
    .toMatchObject([{ completedAt: expect.any(String) }]);

  await goBack(page);
  await button(page, 'Remove the tick').click();
  await expect.poll(() => driver.api.get('/content-progress')).toMatchObject([{ completedAt: null }]);
  await page.clock.fastForward(1000);
  await button(page, 'Mark as done').dblclick({ delay: 50 });
  await goBack(page);
  await expect(button(page, 'When you are running late, Done')).toBeVisible();
});

test('every list of Coach is usable', async ({ page, driver: _ }) => {
  await openTab(page, 'Coach');
  for (const [list, item] of [
    ['Exercises', 'Neck stretch'],
    ['Stress', 'Know your early signs'],
    ['Tips', 'Plan your nap'],
  ]) {
    await choose(page, list);
    await expect(button(page, new RegExp(`^${item}`))).toBeVisible();
    await expectUsableScreen(page);
  }
});

test('content that was never fetched says so, and comes on a second try', async ({ page, newDriver }) => {
  await page.route('**/content/*', (route) => route.abort());
  await signIn(page, await newDriver());
  await openTab(page, 'Coach');
  await expect(page.getByText('Not on this device')).toBeVisible();
  await page.unrouteAll();
  // The app also retries by itself, and may be first.
  await button(page, 'Try again').evaluateAll((buttons) => buttons[0]?.click());
  await expect(button(page, 'Shoulder rolls')).toBeVisible();
});

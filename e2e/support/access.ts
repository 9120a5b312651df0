import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { findCutOff, findSmallTargets } from './layoutProbes';

const SMALL_PHONE = { width: 360, height: 640 };
const MIN_TARGET = 48;

/** axe finds nothing serious on the screen, in light and in dark. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Colours are judged wrongly in the middle of a fade, so look again until it is over.
    await expect(async () => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
      expect(serious, `axe in ${colorScheme}`).toEqual([]);
    }).toPass({ timeout: 30_000 });
  }
}

/** Every control is large enough for a thumb. */
export async function expectLargeTargets(page) {
  await expect
    .poll(() => page.evaluate(findSmallTargets, MIN_TARGET), 'controls under 48 points')
    .toEqual([]);
}

/** No text or control is cut off on a small phone, nor with text at 200 % on the usual one. */
export async function expectNothingCutOff(page) {
  const usual = page.viewportSize();
  await page.setViewportSize(SMALL_PHONE);
  await expect.poll(() => page.evaluate(findCutOff), 'cut off at 360x640').toEqual([]);
  await page.setViewportSize(usual);
  await withLargeText(page, () =>
    expect.poll(() => page.evaluate(findCutOff), 'cut off with text at 200 %').toEqual([]),
  );
}

/** Doubles the browser's text size for the length of `steps`. */
export async function withLargeText(page, steps) {
  const setTextSize = (size) => page.evaluate((to) => (document.documentElement.style.fontSize = to), size);
  await setTextSize('200%');
  await steps();
  await setTextSize('');
}

export async function expectUsableScreen(page) {
  await expectAccessible(page);
  await expectLargeTargets(page);
  await expectNothingCutOff(page);
}

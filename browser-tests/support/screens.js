import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Checks what is on the screen now. It retries, since contrast is wrong halfway through a fade. */
export async function expectAccessible(page) {
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).withTags(WCAG_AA).analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
    expect(found).toEqual([]);
  }).toPass({ timeout: 10_000 });
}

/** Doubles the text and nothing else, as a phone's setting does. Call it before opening the app. */
export async function enlargeText(page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

/** Fails if any text runs off the side of the screen, outside a row that is meant to scroll. */
export async function expectNoSidewaysScroll(page) {
  const cutOff = await page.evaluate(() => {
    const scrollsSideways = (element) =>
      element &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('#root [dir=auto]')]
      .filter((text) => text.getBoundingClientRect().right > innerWidth + 1)
      .filter((text) => !scrollsSideways(text) && !text.closest('[aria-hidden=true]'))
      .map((text) => text.textContent);
  });
  expect(cutOff).toEqual([]);
}

/** Saves a picture of the screen, when SCREENSHOT_DIR asks for pictures. */
export async function screenshot(page, name) {
  const folder = process.env.SCREENSHOT_DIR;
  if (folder) await page.screenshot({ path: path.join(folder, `${name}.png`) });
}

/** Waits for `landmark`, then checks the screen's layout and accessibility, and pictures it. */
export async function inspectScreen(page, name, landmark) {
  await expect(landmark).toBeVisible();
  await screenshot(page, name);
  await expectNoSidewaysScroll(page);
  await expectAccessible(page);
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });

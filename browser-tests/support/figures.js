import { button, expect, expectOnHome, shown } from './wallet.js';

const toCents = (text) => Number(text.replace(/[^\d-]/g, ''));
const total = (amounts) => amounts.reduce((sum, amount) => sum + amount, 0);

/** A breakdown as `{label: amount}`, in the order shown. Each line ends with its amount. */
async function readLines(page, testId) {
  const lines = await page.getByTestId(testId).locator('> *').allInnerTexts();
  return Object.fromEntries(
    lines.map((line) => line.trim().split('\n')).map((texts) => [texts[0], texts.at(-1)]),
  );
}

async function expectBalanceScreen(page, { cashback, earned, points, lines = {} }) {
  await expect(async () => {
    const sheet = await readLines(page, 'cashback-breakdown');
    expect(sheet).toMatchObject({ ...lines, 'Total earned': earned, Remaining: cashback });
    const amounts = Object.values(sheet).map(toCents);
    const subtotal = Object.keys(sheet).indexOf('Total earned');
    if (subtotal > 0) expect(total(amounts.slice(0, subtotal))).toBe(toCents(earned));
    expect(total(amounts.slice(subtotal, -1))).toBe(toCents(cashback));

    const { 'To spend': toSpend, ...moved } = await readLines(page, 'points-breakdown');
    expect([toSpend, total(Object.values(moved).map(toCents))]).toEqual([points, toCents(points)]);
  }).toPass({ timeout: 15_000 });
}

/** Adds up the first group of every match in what is on the screen. */
const expectTotal = (page, pattern, expected) =>
  expect
    .poll(async () => {
      const text = await page.getByRole('main').innerText();
      return total([...text.matchAll(pattern)].map(([, amount]) => toCents(amount)));
    })
    .toBe(toCents(expected));

async function expectHistory(page, { cashback, earned, points }) {
  await expectTotal(page, /(?:Earned|Kept|includes) (\$[\d,.]+\d)/g, earned);
  await page.getByRole('tab', { name: 'Points/Cashback' }).click();
  await expectTotal(page, /^([+-]\$[\d,.]+)$/gm, cashback);
  await expectTotal(page, /^([+-][\d,]+) points?$/gm, points);
}

/**
 * Starts and ends on Home, which must show `figures`. "Your balance" and both lists of History must
 * add up to the same, from what they show. The window has to be tall enough for every row.
 */
export async function expectFiguresAgree(page, { latest, ...figures }) {
  await expectOnHome(page, figures);
  await expect(page.getByTestId('latest-change')).toHaveText(latest);
  await button(page, /Cashback balance/).click();
  await expectBalanceScreen(page, figures);
  await button(page, 'Back').click();
  await button(page, 'History').click();
  await expect(shown(page, 'All months')).toBeVisible();
  await expectHistory(page, figures);
  await button(page, 'Back').click();
}

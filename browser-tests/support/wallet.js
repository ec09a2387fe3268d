import zxing from '@zxing/library';
import sharp from 'sharp';
import { expect, test as base } from './fixtures.js';

export * from './fixtures.js';

export const test = base.extend({
  till: async ({ club, unit }, provide) => provide(await club.addTill(unit)),
});

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

/** Screens lower in the stack stay in the page, hidden. */
export const shown = (page, text) =>
  page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });

export async function expectOnHome(page, { cashback, earned = cashback, points }) {
  await expect(page.getByTestId('cashback-balance')).toHaveText(cashback);
  await expect(page.getByTestId('cashback-earned')).toHaveText(earned);
  await expect(page.getByTestId('points-balance')).toHaveText(points);
}

/** Reads the Code 128 barcode from a picture of the whole screen, as a scanner would. */
export async function scanScreen(page) {
  await expect(page.getByRole('img').locator('path')).toBeVisible();
  const { data, info } = await sharp(await page.screenshot())
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const picture = new zxing.RGBLuminanceSource(
    new Uint8ClampedArray(data),
    info.width,
    info.height,
  );
  const hints = new Map([[zxing.DecodeHintType.TRY_HARDER, true]]);
  return new zxing.Code128Reader()
    .decode(new zxing.BinaryBitmap(new zxing.GlobalHistogramBinarizer(picture)), hints)
    .getText();
}

export const vouchersOf = async (member) => (await member.get('/me/vouchers')).items;

export async function askForCashback(page, amount) {
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await button(page, 'Continue').click();
}

const VOUCHER_POSTS = { method: 'POST', path: '/me/vouchers' };

/**
 * The acceptance checks run on each of these. `confirm` presses a dialog's button and sees the
 * request through; where replies are dropped, the server has done the work before the retry.
 */
export const NETWORKS = [
  {
    name: 'a good network',
    faults: [],
    confirm: (page, club, label) => button(page, label).click(),
  },
  {
    name: '3 s of latency',
    faults: [{ delayMs: 3000 }],
    confirm: (page, club, label) => button(page, label).click(),
  },
  {
    name: 'dropped replies',
    // The browser resends by itself when a connection that it had reused is cut.
    faults: [{ path: '/me/wallet', dropReply: true, times: 7 }],
    async confirm(page, club, label) {
      await loseReply(page, club, label);
      await page.getByRole('dialog').getByRole('button', { name: 'Try again' }).click();
    },
  },
];

export async function loseReply(page, club, label) {
  await club.setFaults({ ...VOUCHER_POSTS, dropReply: true });
  await button(page, label).click();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Try again' })).toBeEnabled();
  await club.setFaults();
}

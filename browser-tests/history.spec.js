import { button, expect, expectAccessible, screenshot, shown, test } from './support/wallet.js';

const DAY_MS = 86_400_000;

test('a purchase shows its items, vouchers, earnings and returns', async ({
  page,
  club,
  member,
  till,
  openApp,
}) => {
  const type = await club.addVoucherType({ pointsCost: 100 });
  await till.sell(member, '200.00');
  const { code } = await member.post('/me/vouchers', { typeId: type.id });
  await till.sell(member, null, {
    receiptId: 'R-77',
    voucherCodes: [code],
    items: [
      { sku: 'CREAM', name: 'Sun cream', qty: 2, unitPrice: '30.00' },
      { sku: 'BRUSH', name: 'Toothbrush', qty: 1, unitPrice: '40.00' },
    ],
  });
  const items = [{ sku: 'BRUSH', qty: 1 }];
  await till.post('/till/returns', { returnId: 'B-1', receiptId: 'R-77', items });
  await openApp('/history', { member });
  await expect(button(page, /\$200\.00/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /\$90\.00.*Partly returned/).click();

  const receipt = page.getByRole('main');
  await expect(receipt).toContainText(/Sun cream2 × \$30\.00Toothbrush\$40\.00/);
  await expect(receipt).toContainText(/Discount-\$10\.00Total paid\$90\.00/);
  await expect(receipt).toContainText(/Cashback\$2\.70Points90/);
  await expect(receipt).toContainText(/Refund.*\$36\.00.*taken back\$1\.08Points taken back36/);
  await expect(button(page, /10% off.*It took \$10\.00 off/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'purchase-returned');
});

test('points and cashback read in plain words, and are there offline', async ({
  page,
  context,
  member,
  till,
  openApp,
}) => {
  await till.sell(member, '120.00');
  await member.post('/me/vouchers', { cashbackAmount: '2.00' });
  await openApp('/history', { member });
  await expect(button(page, /\$120\.00/)).toBeVisible();
  await page.getByRole('tab', { name: 'Points/Cashback' }).click();

  await expect(button(page, /Harbour.*\+120 points/)).toBeVisible();
  await expect(button(page, /Harbour.*\+\$3\.60/)).toBeVisible();
  await expect(button(page, /voucher.*-\$2\.00/i)).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(true);
  await expect(shown(page, /Offline · Updated at/)).toBeVisible();
  await page.getByRole('tab', { name: 'Purchases' }).click();
  await button(page, /\$120\.00/).click();
  await expect(shown(page, 'Shop goods')).toBeVisible();
});

test('history is filtered by month, and pages as it is scrolled', async ({
  page,
  club,
  unit,
  till,
  openApp,
}) => {
  const joined = Date.now() - 70 * DAY_MS;
  await club.moveClock({ now: joined });
  const member = await club.addMember({ unit });
  await till.sell(member, '777.00');
  await club.moveClock();
  for (let sale = 1; sale <= 24; sale += 1) await till.sell(member, `${sale}.00`);
  const monthOf = (instant) =>
    new Date(instant).toLocaleString('en-US', { month: 'long', year: 'numeric', timeZone: 'UTC' });
  await openApp('/history', { member });

  await button(page, /Harbour\s*\$24\.00/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, /\$777\.00/)).toBeVisible({ timeout: 500 });
  }).toPass();

  await button(page, monthOf(joined)).click();
  await expect(button(page, /Harbour.*Earned/)).toHaveText([/\$777\.00/]);
  const between = monthOf(joined + 35 * DAY_MS);
  await button(page, between).click();
  await expect(shown(page, `No purchases in ${between}`)).toBeVisible();
  await expectAccessible(page);
});

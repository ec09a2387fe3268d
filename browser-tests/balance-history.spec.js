import { expectFiguresAgree } from './support/figures.js';
import {
  button,
  expect,
  expectOnHome,
  inspectScreen,
  scanScreen,
  shown,
  test,
} from './support/wallet.js';

const DAY_MS = 86_400_000;
const TALL = { width: 390, height: 4000 };
const line = (name, unitPrice, qty = 1) => ({ sku: name.toUpperCase(), name, qty, unitPrice });
const main = (page) => page.getByRole('main');
const dialog = (page) => page.getByRole('dialog');

const giveBack = (till, { receiptId }, more) =>
  till.post('/till/returns', { returnId: crypto.randomUUID(), receiptId, ...more });

test('Home, Your balance and History agree after returns, voids, boosts and change', async ({
  page,
  club,
  member,
  till,
  openApp,
}) => {
  test.slow();
  await page.setViewportSize(TALL);
  const type = await club.addVoucherType({ title: '$15 off', kind: 'fixed', value: '15.00' });
  const sell = (items, ...vouchers) =>
    till.sell(member, null, { items, voucherCodes: vouchers.map(({ code }) => code) });
  const cashbackVoucher = (cashbackAmount) => member.post('/me/vouchers', { cashbackAmount });
  const agree = ([cashback, earned, points], latest, lines) =>
    expectFiguresAgree(page, { cashback, earned, points, latest, lines });
  await openApp('/', { member });

  await test.step('a purchase comes back in two parts', async () => {
    const sale = await sell([line('Cream', '60.00', 2)]);
    await agree(['$3.60', '$3.60', '120'], /\+\$3\.60 at Harbour, today/);
    await expect(shown(page, 'Points: 180 more for $15.00 off')).toBeVisible();
    await giveBack(till, sale, { items: [{ sku: 'CREAM', qty: 1 }] });
    await agree(['$1.80', '$1.80', '60'], /-\$1\.80, return at Harbour/, { Returns: '-$1.80' });
    await giveBack(till, sale);
    await agree(['$0.00', '$0.00', '0'], /-\$1\.80, return at Harbour/, { Returns: '-$3.60' });
  });

  await test.step('a return cancels two vouchers, and Home says so until that is read', async () => {
    const sale = await sell([line('Soap', '40.00', 10)]);
    const made = [
      await cashbackVoucher('12.00'),
      await member.post('/me/vouchers', { typeId: type.id }),
    ];
    await agree(['$0.00', '$12.00', '100'], /-300 points, made into a voucher/);
    await giveBack(till, sale, { items: [{ sku: 'SOAP', qty: 3 }] });
    await agree(
      ['$8.40', '$8.40', '280'],
      /-\$3\.60, return.*\+\$12\.00 and \+300 points.*cancelled/,
    );
    const notice = page.getByRole('alert').filter({ hasText: '2 vouchers no longer work' });
    for (const { code } of made) await expect(notice).toContainText(code);
    await expect(notice).toContainText('returned');
    await button(page, 'Got it').click();
    await page.reload();
    await expectOnHome(page, { cashback: '$8.40', points: '280' });
    await expect(notice).toHaveCount(0);
  });

  await test.step('a voucher gives change, and a void puts it back', async () => {
    const voucher = await cashbackVoucher('8.00');
    const declined = await sell([line('Plasters', '2.50')], voucher);
    await agree(['$5.90', '$8.40', '280'], /\+\$5\.50, change/, { Spent: '-$2.50' });
    await till.post('/till/voids', { receiptId: declined.receiptId });
    await agree(['$0.40', '$8.40', '280'], /-\$5\.50, change put back/, { Spent: '$0.00' });
    await button(page, '$8.00 ready at the till').click();
    await sell([line('Plasters', '2.50')], voucher);
    await expect(main(page)).toContainText('It paid $2.50. The other $5.50 went back');
    await button(page, 'See the purchase').click();
    await expect(main(page)).toContainText(/Nothing was left to pay.*The other \$5\.50 went back/);
    await openApp('/');

    await till.post('/till/voids', { receiptId: (await sell([line('Soap', '100.00')])).receiptId });
    await agree(['$5.90', '$8.40', '280'], /-\$3\.00, sale cancelled/, {
      'Cancelled sales': '-$3.00',
    });
  });

  await test.step('each line says what it earned under an exclusion and a boost', async () => {
    await club.admin.patch('/admin/programme', {
      prescriptionsEarn: false,
      excludedCategories: ['Baby'],
    });
    await club.addProduct({ sku: 'FORMULA', name: 'Formula', category: 'Baby' });
    const vitamins = await club.addProduct({ sku: 'VITAMINS', name: 'Vitamins' });
    await club.admin.post('/admin/campaigns', {
      title: 'Vitamin week',
      body: 'Double points.',
      startsAt: new Date(Date.now() - DAY_MS).toISOString(),
      endsAt: new Date(Date.now() + DAY_MS).toISOString(),
      productIds: [vitamins.id],
      pointsMultiplier: 2,
      cashbackPercent: 10,
    });
    const sale = await sell([
      line('Vitamins', '35.50'),
      line('Soap', '10.00'),
      line('Formula', '60.00'),
      { ...line('Inhaler', '9.00'), requiresPrescription: true },
    ]);
    await agree(['$9.75', '$12.25', '361'], /\+\$3\.85 at Harbour/);
    await openApp(`/purchase/${sale.id}`);
    await inspectScreen(page, 'purchase-lines', shown(page, 'You earned'));
    for (const words of [
      /Vitamins\$3\.55 and 71 pointsVitamin week: 10% cashback, and 2 points/,
      /Soap\$0\.30 and 10 points3% cashback/,
      /FormulaEarned nothingThis item is outside rewards/,
      /InhalerEarned nothingPrescriptions did not earn/,
    ])
      await expect(main(page)).toContainText(words);
    await openApp('/card');
    await expect(main(page)).toContainText('Nothing is earned on prescriptions, Baby or');
    await openApp('/');
  });

  await test.step('a fixed voucher loses its excess, and a return refunds its points', async () => {
    const voucher = await member.post('/me/vouchers', { typeId: type.id });
    await button(page, /\$15\.00.* left/).click();
    await expect(main(page)).toContainText('on less than $15.00, the rest is lost');
    await giveBack(till, await sell([line('Soap', '4.00')], voucher));
    const story = /The other \$11\.00 was lost.*300 points went back/;
    await expect(main(page)).toContainText(story);
    await button(page, 'See the purchase').click();
    await expect(button(page, story)).toBeVisible();
    await openApp('/');
    await agree(['$9.75', '$12.25', '361'], /\+300 points, given back/);
  });
});

test('the figures agree for an earlier card, a missed receipt, a debt and a withheld refund', async ({
  page,
  club,
  unit,
  till,
  openApp,
}) => {
  await page.setViewportSize(TALL);
  const file = `memberNumber,name,email,homeUnit,points,cashback,cashbackEarnedTotal
OLD123,Test Member,old@example.com,${unit.code},50,4.00,30.00`;
  await club.admin.post('/admin/imports/members', Buffer.from(file));
  const [{ id }] = (await club.admin.get('/admin/members?q=OLD123')).items;
  const { code } = await club.admin.post(`/admin/members/${id}/reset-codes`);
  const claim = { email: 'old@example.com', code, password: 'correct horse', acceptTerms: true };
  const { token, member: record } = await club.anyone.post('/auth/password-resets', claim);
  const member = { ...record, ...club.as(token), token };
  const agree = ([cashback, earned, points], latest, lines) =>
    expectFiguresAgree(page, { cashback, earned, points, latest, lines });
  await openApp('/', { member });
  await agree(['$4.00', '$30.00', '50'], /\+\$4\.00 and \+50 points, from your earlier card/, {
    'From your earlier card': '$30.00',
    'Spent with your earlier card': '-$26.00',
  });

  const missed = { receiptId: 'MISSED', items: [line('Soap', '100.00', 4)] };
  await club.admin.post(`/admin/members/${id}/missed-receipts`, {
    ...missed,
    unitId: unit.id,
    date: new Date().toISOString(),
  });
  await agree(['$16.00', '$42.00', '450'], /\+\$12\.00 at Harbour, added by our staff/, {
    'Receipts that we added': '$12.00',
  });

  const voucher = await member.post('/me/vouchers', { cashbackAmount: '16.00' });
  await till.sell(member, '16.00', { voucherCodes: [voucher.code] });
  await giveBack(till, missed, { items: [{ sku: 'SOAP', qty: 2 }], withholdShortfall: true });
  await agree(['$0.00', '$36.00', '250'], /-\$6\.00, return.*\+\$6\.00, repaid from your refund/, {
    'Repaid from refunds': '+$6.00',
  });
  await giveBack(till, missed);
  await agree(['-$6.00', '$30.00', '50'], /-\$6\.00, return at Harbour/);
});

test('two taps give a voucher for the whole balance, from Home and from the card', async ({
  page,
  club,
  member,
  till,
  openApp,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await till.sell(member, '495.00');
  await openApp('/', { member });
  await expectOnHome(page, { cashback: '$14.85', points: '495' });

  await button(page, 'Use cashback').click();
  await inspectScreen(page, 'cashback-whole-balance', button(page, 'Choose another amount'));
  await button(page, 'Use $14.85').click();
  await expect(shown(page, /^Until \w+ \d+, \d{4}$/)).toBeVisible();
  const code = await scanScreen(page);

  await button(page, 'Back').click();
  await expect(button(page, '$14.85 ready at the till')).toBeInViewport({ ratio: 1 });
  await button(page, '$14.85 ready at the till').click();
  await till.sell(member, '4.85', { voucherCodes: [code] });
  await expect(page.getByRole('heading', { name: 'Used' })).toBeVisible();
  await button(page, 'Back').click();

  // The reply is lost, and the balance is 0.00 by the time of the retry.
  await button(page, 'My card').click();
  await button(page, 'Use $10.00 cashback').click();
  await club.setFaults({ method: 'POST', path: '/me/vouchers', dropReply: true });
  await button(page, 'Use $10.00').click();
  await expect(dialog(page)).toContainText('Not confirmed yet');
  await club.setFaults();
  await expect(shown(page, '$10.00 ready at the till')).toBeVisible();
  await dialog(page).getByRole('button', { name: 'Try again' }).click();
  await expect(shown(page, 'Voucher code')).toBeVisible();
  const { items } = await member.get('/me/vouchers?status=active');
  expect(items).toMatchObject([{ value: '10.00', code: await scanScreen(page) }]);
});

test('a next page that fails is asked for once, and then on request', async ({
  page,
  member,
  till,
  openApp,
}) => {
  for (let sale = 1; sale <= 21; sale += 1) await till.sell(member, `${sale}.00`);
  let tries = 0;
  await page.route(/me\/purchases\?.*cursor/, (route) => {
    tries += 1;
    return tries === 1 ? route.fulfill({ status: 500 }) : route.continue();
  });
  await openApp('/history', { member });
  await button(page, /Harbour\s*\$21\.00/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, 'Try again')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await page.mouse.wheel(0, -1500);
  await page.mouse.wheel(0, 3000);
  await inspectScreen(page, 'history-next-page-failed', shown(page, /Could not load more/));
  expect(tries).toBe(1);

  await button(page, 'Try again').click();
  await expect(button(page, /Harbour\s*\$1\.00/)).toBeVisible();
});

test('offline, a purchase, a voucher and a month agree with their lists', async ({
  page,
  context,
  member,
  till,
  openApp,
}) => {
  await page.clock.install();
  const sale = await till.sell(member, null, { items: [line('Cream', '200.00', 2)] });
  const used = await member.post('/me/vouchers', { cashbackAmount: '2.00' });
  await member.post('/me/vouchers', { cashbackAmount: '1.00' });
  await openApp(`/purchase/${sale.id}`, { member });
  await expect(shown(page, 'Total paid')).toBeVisible();
  await openApp(`/voucher/${used.id}`);
  await expect(shown(page, 'Voucher code')).toBeVisible();
  await openApp('/');
  await till.sell(member, '1.50', { voucherCodes: [used.code] });
  await giveBack(till, sale, { items: [{ sku: 'CREAM', qty: 1 }] });
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage).replaceAll('\\', '')))
    .toMatch(/^(?=.*"returned":"part")(?=.*"status":"used")/);

  await context.setOffline(true);

  await button(page, 'History').click();
  await button(page, /^\w+ \d{4}$/)
    .first()
    .click();
  await button(page, /Kept \$6\.00 and 200 points/).click();
  await expect(main(page)).toContainText(/Offline.*Cashback kept.*\$6\.00.*Refund.*\$200\.00/);
  await button(page, 'Back').click();
  await button(page, /\$0\.00.*Earned/).click();
  await button(page, /Cashback voucher/).click();
  await expect(main(page)).toContainText(/Used.*The other \$0\.50 went back/);
  for (let back = 0; back < 3; back += 1) await button(page, 'Back').click();

  await expect(button(page, '$1.00 ready at the till')).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);
  await page.clock.fastForward(60_000);
  await expect(shown(page, 'A cashback voucher has expired')).toBeVisible();
  await expect(shown(page, /ready (at the till|to use)/i)).toHaveCount(0);
});

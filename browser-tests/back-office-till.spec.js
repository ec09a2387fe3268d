import { DateTime } from 'luxon';
import { expect, expectAccessible, screenshot } from './support/fixtures.js';
import { test } from './support/office.js';

test.use({ clubOptions: { demo: true } });

async function balancesOf(member) {
  const { pointsBalance, cashbackBalance } = await member.get('/me');
  return [pointsBalance, cashbackBalance];
}

test('the demo till sells, voids, survives a reload and takes part of a sale back', async ({
  club,
  member,
  office,
  openOffice,
  page,
}) => {
  await club.addProduct({ name: 'Thermometer', price: '60.00' });
  await openOffice('/');
  await office.goTo('Demo till');
  await office.pick('Unit', 'Harbour');
  await office.press('Open till');
  await office.pick('Add a product', 'Thermometer');
  await office.press('One more Thermometer');
  await office.fill({ 'Discount on Thermometer': '20,00' });
  await office.press('Add a gift card');
  await office.press('Card of Test Member');
  await expect(page.getByText('Test has 0 points and $0.00.')).toBeVisible();
  await expect(office.figure('To pay')).toHaveText('$125.00');
  await expect(office.figure('Test earns')).toHaveText('100 points, $3.00');
  await expectAccessible(page);
  await screenshot(page, 'office-till-sale');
  await office.press('Pay');
  await expect(office.row('$125.00')).toContainText('$3.00');

  const { code } = await member.post('/me/vouchers', { cashbackAmount: '3.00' });
  async function payWithVoucher() {
    await office.pick('Add a product', 'Thermometer');
    await office.fill({ 'Voucher codes': 'AAAAAAAAAA' });
    await expect(page.getByRole('alert')).toBeVisible();
    await office.fill({ 'Voucher codes': code.toLowerCase() });
    await expect(office.figure('To pay')).toHaveText('$57.00');
    await office.press('Pay');
  }
  await payWithVoucher();
  await office.press('Void', office.row('$57.00'));
  await office.press('Void', office.dialog);
  await expect(page.getByText(`These work again: ${code}.`)).toBeVisible();
  await expect(page.getByText('1 sale, $125.00')).toBeVisible();
  await payWithVoucher();
  await expect(page.getByText('2 sales, $182.00')).toBeVisible();
  const rest = await member.post('/me/vouchers', { cashbackAmount: '1.71' });
  const elsewhere = await club.addTill(await club.addUnit({ name: 'Market' }));
  await elsewhere.sell(member, '1.71', { voucherCodes: [rest.code] });

  await page.reload();
  await office.press('Return', office.row('$125.00'));
  await office.dialog.getByLabel('1. Thermometer').fill('1');
  await office.dialog.getByLabel('2. Gift card').fill('0');
  await expectAccessible(page);
  await screenshot(page, 'office-till-return');
  await club.setFaults({ path: '/till/returns', dropReply: true });
  await office.press('Return', office.dialog);
  await expect(office.dialog).toContainText('The server did not answer');
  await club.setFaults();
  await office.press('Return', office.dialog);
  await expect(office.dialog).toBeHidden();
  await page.reload();
  await expect(office.row('$125.00')).toContainText('$48.50 handed back, $1.50 withheld');
  await screenshot(page, 'office-till-receipts');
  expect(await balancesOf(member)).toEqual([107, '0.00']);
});

test('a changed programme is listed, and a missed receipt earns by it', async ({
  club,
  member,
  office,
  openOffice,
  page,
}) => {
  const formula = await club.addProduct({ name: 'Infant formula', category: 'Baby' });
  await openOffice('/');
  await office.goTo('Programme');
  await office.fill({ 'Cashback %': '2,5' });
  await office.field('Prescriptions earn').uncheck();
  await office.pick('Categories outside rewards', 'Baby');
  await office.press('Save');
  await expect(office.row('admin@example.com')).toContainText(/2\.5\s*No\s*Yes\s*Baby/);
  await expect(office.row('The start')).toContainText(/3\s*Yes\s*Yes\s*None/);
  await expectAccessible(page);
  await screenshot(page, 'office-programme');

  await page.goto(`/admin/members/${member.id}`);
  await office.press('Add a missed receipt');
  await office.pick('Unit', 'Harbour');
  const inAMinute = DateTime.utc().plus({ minutes: 1 }).toFormat("yyyy-MM-dd'T'HH:mm");
  await office.fill({ 'Receipt number': 'T1-0042', 'Date and time': inAMinute });
  await office.press('Add a line');
  for (const [index, sku] of ['SOAP', formula.sku].entries()) {
    const line = office.dialog.getByRole('group', { name: `Line ${index + 1}` });
    await line.getByLabel('SKU or barcode').fill(sku);
    await line.getByLabel('Unit price').fill('40');
  }
  await expectAccessible(page);
  await screenshot(page, 'office-missed-receipt');
  await office.press('Add receipt');
  await office.announced('Receipt added: 40 points, $1.00');
  expect(await balancesOf(member)).toEqual([40, '1.00']);
});

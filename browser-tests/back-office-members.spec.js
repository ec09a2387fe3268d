import { json } from 'node:stream/consumers';
import { addStaff } from '#testing/staff';
import { expect, expectAccessible, screenshot } from './support/fixtures.js';
import { test } from './support/office.js';

test('a member is found, adjusted, given a reset code and has their tax ID released', async ({
  club,
  office,
  openOffice,
  page,
  unit,
}) => {
  const member = await club.addMember({ name: 'Zoë <b>x</b>', unit });
  await club.addMember({ name: 'Other Member' });
  await (await club.addTill(unit)).sell(member, '120.00');
  await openOffice('/members');
  await page.getByRole('searchbox').fill('zoe');
  await expect(office.row('Other Member')).toHaveCount(0);
  await office.follow('Zoë <b>x</b>');
  await expect(office.figure('Cashback')).toHaveText('$3.60');

  await office.fill({ Amount: '1,000', Reason: 'A thousand' });
  await office.press('Adjust');
  await expect(office.field('Amount')).toHaveAttribute('aria-invalid', 'true');
  await office.field('Balance').selectOption('Cashback');
  await office.fill({ Amount: '-$1,10', Reason: 'Scanned twice' });
  await club.setFaults({ path: '/adjustments', dropReply: true });
  await office.press('Adjust');
  await expect(page.getByText('The server did not answer')).toBeVisible();
  await club.setFaults();
  await office.press('Adjust');
  await expect(office.figure('Cashback')).toHaveText('$2.50');
  await expect(office.row('Scanned twice')).toContainText('-$1.10');
  await expect(office.field('Amount')).toBeEmpty();

  await office.confirm('Release tax ID');
  await expect(office.figure('Tax ID')).toHaveText('None');

  await office.confirm('Issue reset code');
  const code = await office.dialog.getByRole('code').textContent();
  const reset = { email: member.email, code, password: 'a new password' };
  expect((await club.anyone.post('/auth/password-resets', reset)).member.id).toBe(member.id);
  await office.press('Done');

  await office.goTo('Overview');
  await expect(office.figure('Members')).toContainText(/^2/);
  await expect(office.figure('Points owed')).toContainText(/^120/);
  await expect(office.figure('Cashback owed')).toContainText(/^\$2\.50/);
});

test("the helpdesk answers a member's calls, and an owner reads what it did", async ({
  club,
  member,
  office,
  openOffice,
  page,
  unit,
}) => {
  const medicine = await club.addProduct({ name: 'Sertraline', requiresPrescription: true });
  const items = [
    { sku: medicine.sku, qty: 1, unitPrice: '80.00' },
    { sku: 'SOAP', name: 'Soap', qty: 4, unitPrice: '10.00' },
  ];
  await (await club.addTill(unit)).sell(member, null, { receiptId: 'R-1001', items });
  await member.post('/me/vouchers', { cashbackAmount: '2.00' });
  const helpdesk = await addStaff(club, 'helpdesk');
  await office.open(`/members/${member.id}`, helpdesk.token);
  await expect(office.row('voucher created')).toContainText('-$2.00$1.60');
  await office.press('R-1001', office.row('+$3.60'));
  await expect(office.dialog).toContainText(/Prescription item.*Soap/);
  await expectAccessible(page);
  await screenshot(page, 'office-receipt');
  await office.press('Close');

  await office.confirm('Cancel vouchers');
  await expect(office.figure('Cashback')).toHaveText('$3.60');
  await office.confirm('End every sign-in');
  await office.announced('Signed out everywhere');
  await office.confirm('Replace card number');
  await expect(office.figure('Member number')).not.toHaveText(member.memberNumber);
  await office.press('Correct e-mail');
  await office.fill({ 'E-mail': 'right@example.com' });
  await screenshot(page, 'office-correct-email');
  await office.press('Save');
  await expect(office.figure('E-mail')).toHaveText('right@example.com');
  const [file] = await Promise.all([page.waitForEvent('download'), office.confirm('Export data')]);
  expect((await json(await file.createReadStream())).member.email).toBe('right@example.com');
  await office.confirm('Delete account');
  await expect(page.getByText('Nobody has joined yet')).toBeVisible();

  await openOffice('/changes');
  await page.getByLabel('Changed by').selectOption(helpdesk.email);
  await expect(page.locator('tbody tr')).toHaveText(
    ['Deleted', 'Exported', 'e-mail', 'card number', 'sign-ins', 'vouchers'].map(
      (action) => new RegExp(`${action}.*A deleted member`),
    ),
  );
});

test('the front page counts money in vouchers as owed, and lists debts written off', async ({
  club,
  member,
  office,
  openOffice,
  unit,
}) => {
  const till = await club.addTill(unit);
  await till.sell(member, '100.00');
  await member.post('/me/vouchers', { cashbackAmount: '2.00' });
  const leaver = await club.addMember();
  await till.sell(leaver, '50.00', { receiptId: 'GONE' });
  await leaver.delete('/me', { password: leaver.password });
  await till.post('/till/returns', { receiptId: 'GONE', returnId: 'BACK' });

  await openOffice('/');
  await expect(office.figure('Cashback owed')).toHaveText('$3.00$2.00 of it in active vouchers');
  await expect(office.figure('Written off')).toContainText('$1.50and 50 points');
  await expect(office.row('GONE')).toContainText('$1.50');
});

test('outside the demo there is no till page', async ({ openOffice, page }) => {
  await openOffice('/till');
  await expect(page.getByRole('heading', { name: 'There is no such page' })).toBeVisible();
});

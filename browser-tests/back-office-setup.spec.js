import { DateTime } from 'luxon';
import { drawBanner } from '#backend/entry/demo/campaign-art';
import { createSandbox } from '#testing/databases';
import { runCommand, startServer } from '#testing/processes';
import { expect } from './support/fixtures.js';
import { test as base } from './support/office.js';

const ZONE = 'America/Sao_Paulo';

const test = base.extend({
  /** A real, empty `serve`, with an administrator made on the command line. */
  // eslint-disable-next-line no-empty-pattern
  async club({}, provide) {
    const sandbox = await createSandbox();
    const server = await startServer(sandbox, { env: { CLUB_TIME_ZONE: ZONE } });
    const email = 'owner@example.com';
    const password = (await runCommand(sandbox, ['admin', 'add', email])).stdout.trim();
    await provide({ ...server, login: { email, password } });
    await server.stop();
    await sandbox.remove();
  },
});

const dayFromNow = (days) => DateTime.now().setZone(ZONE).plus({ days }).toISODate();

test('an empty club is set up through the pages alone, and a member sees it all as text', async ({
  club,
  office,
  openApp,
  page,
}) => {
  async function save(title) {
    await office.press('Save');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    await expect(page.locator('b')).toHaveCount(0);
  }

  await page.goto('/admin');
  await office.signIn(club.login);
  await office.follow('Add units');
  await office.follow('New unit');
  await office.fill({
    Name: 'Quay <b>x</b>',
    Code: 'Q1',
    Address: '1 Quay Street',
    City: 'Santos',
    Monday: '24h',
  });
  await office.press('Copy Monday to all');
  await save('Quay <b>x</b>');

  await office.goTo('Products');
  await office.follow('New product');
  await office.fill({ Name: 'Sunscreen <b>x</b>', SKU: '0042', Price: '12,50' });
  await save('Sunscreen <b>x</b>');

  await office.goTo('Stock');
  await office.pick('Unit', 'Quay');
  await page.getByRole('combobox', { name: 'Level of Sunscreen' }).selectOption('In stock');
  await page.getByRole('button', { name: 'Save level' }).click();
  await office.announced('Stock saved');

  await office.goTo('Voucher types');
  await office.follow('New voucher type');
  await office.fill({
    Title: 'Ten off <b>x</b>',
    Value: '10',
    'Cost in points': '300',
    'Days valid': '30',
  });
  await save('Ten off <b>x</b>');

  await office.goTo('Campaigns');
  await office.follow('New campaign');
  await office.fill({
    Title: 'Summer <b>x</b>',
    Description: 'Stay safe in the sun.',
    Starts: `${dayFromNow(-1)}T09:00`,
    Ends: `${dayFromNow(7)}T23:30`,
  });
  await office.pick('Units', 'Quay');
  await office.pick('Products', 'Sunscreen');
  const buffer = await drawBanner('sun', 'gold', 'tomato');
  await office.field('Picture').setInputFiles({ name: 'sun.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('img', { name: 'Picture 1' })).toBeVisible();
  await save('Summer <b>x</b>');

  await office.goTo('Changes');
  await expect(office.row('Added a campaign')).toContainText(
    /owner@example\.com.*Summer <b>x<\/b>/,
  );
  await expect(page.locator('b')).toHaveCount(0);

  const [campaign] = (await club.anyone.get('/public/campaigns')).items;
  expect(campaign.endsAt).toBe(`${dayFromNow(8)}T02:30:00.000Z`);

  const member = await club.addMember({ unit: { id: campaign.unitIds[0] } });
  await page.setViewportSize({ width: 390, height: 844 });
  const seen = (text) => page.getByText(text).filter({ visible: true }).first();
  await openApp('/', { member });
  await expect(seen('Quay <b>x</b>')).toBeVisible();
  await seen('Summer <b>x</b>').click();
  await expect(seen('Stay safe in the sun.')).toBeVisible();
  await expect(seen('Sunscreen <b>x</b>')).toBeVisible();
  await expect(seen('$12.50')).toBeVisible();
  await expect(seen('In stock')).toBeVisible();
  await expect(page.locator(`img[src$="${campaign.imageUrl}"]`).last()).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
  await openApp('/vouchers');
  await expect(seen('Ten off <b>x</b>')).toBeVisible();
  await expect(seen('Need 300 more points')).toBeVisible();
});

test('signing in, changing the password and signing out', async ({ club, office, page }) => {
  await page.goto('/admin/account');
  await office.signIn({ ...club.login, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText('password');
  await office.signIn(club.login);

  await office.fill({ 'Current password': club.login.password, 'New password': 'a better one' });
  await office.press('Change password');
  await office.announced('Password changed');
  await expect(office.field('New password')).toBeEmpty();
  await office.goTo('Overview');
  await expect(office.figure('Members')).toContainText('0');
  await expect(page.getByRole('link', { name: 'Demo till' })).toHaveCount(0);

  await office.press('Sign out');
  await page.reload();
  await office.signIn({ ...club.login, password: 'a better one' });
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
});

test("a member's token, a till key and a member's password open none of it", async ({
  club,
  member,
  office,
  page,
  unit,
}) => {
  for (const token of [member.token, (await club.addTill(unit)).key]) {
    await office.open('/members', token);
    await expect(office.dialog).toContainText('Please sign in again');
    await expect(page.getByText(member.email)).toHaveCount(0);
  }
  await office.signIn(member);
  await expect(office.dialog.getByRole('alert')).toContainText('password');
});

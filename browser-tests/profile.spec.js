import { button, expect, inspectScreen, test } from './support/fixtures.js';

test('details are edited online, and refused offline without being lost', async ({
  page,
  context,
  member,
  openApp,
}) => {
  await openApp('/profile', { member });
  await button(page, 'Personal details').click();
  await page.getByLabel('Full name').fill('Renamed Member');
  await context.setOffline(true);
  await button(page, 'Save').click();
  await inspectScreen(page, 'details-offline', page.getByText(/You're offline\. Check/));

  await button(page, 'Back').click();
  await inspectScreen(page, 'discard', page.getByText('Discard your changes?'));
  await button(page, 'Keep editing').click();
  await context.setOffline(false);
  await button(page, 'Save').click();
  await inspectScreen(page, 'details-saved', page.getByRole('heading', { name: 'Renamed Member' }));
  expect((await member.get('/me')).name).toBe('Renamed Member');
});

test('signing out leaves nothing of the member in the browser', async ({
  page,
  member,
  openApp,
}) => {
  await openApp('/', { member });
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await inspectScreen(page, 'sign-out', page.getByText('Sign out?'));
  await button(page, 'Yes, sign out').click();

  await expect(button(page, 'Register')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(member.id);
  await openApp('/card');
  await expect(page).toHaveURL('/welcome');
});

test('an account is deleted after its losses are shown', async ({
  page,
  club,
  unit,
  member,
  openApp,
}) => {
  await (await club.addTill(unit)).sell(member, '500.00');
  await member.post('/me/vouchers', { cashbackAmount: '5.00' });
  await openApp('/profile/delete', { member });
  await inspectScreen(page, 'delete-account', page.getByText('$10.00'));
  await expect(page.getByText('Active voucher')).toBeVisible();
  await page.getByLabel('Password').fill(member.password);
  await button(page, 'Delete my account').click();

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(page).toHaveURL('/welcome');
  expect((await member.call('GET', '/me')).status).toBe(401);
});

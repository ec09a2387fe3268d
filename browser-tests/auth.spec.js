import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('acceptance 1: a new member registers, picks a unit and sees 0 points and 0.00', async ({
  page,
  club,
  openApp,
}) => {
  await club.addUnit({ name: 'Harbour' });
  await openApp();
  await expect(button(page, 'Register')).toBeVisible();
  await screenshot(page, 'welcome');
  await expectAccessible(page);
  await button(page, 'Register').click();

  await page.getByLabel('Full name').fill('New Member');
  await page.getByLabel('E-mail').fill('new@example.com');
  await page.getByLabel('Password').fill('correct horse');
  await page.getByLabel('Day of birth').click();
  await page.keyboard.type('01031948');
  await page.getByLabel('Tax ID').fill('123.456.789-00');
  await screenshot(page, 'register');
  await button(page, 'Join the club').click();
  await expect(page.getByText('Accept the terms to join.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('checkbox').click();
  await button(page, 'Join the club').click();

  await expect(page.getByRole('heading', { name: 'Choose unit' })).toBeVisible();
  await page.getByRole('button', { name: /^Choose Harbour/ }).click();
  await expect(page).toHaveURL('/');
  await expect(page.getByText('$0.00').first()).toBeVisible();
  await expect(page.getByText(/^0( points)?$/)).toBeVisible();
});

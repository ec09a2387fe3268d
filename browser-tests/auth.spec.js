import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { button, expect, inspectScreen, test } from './support/fixtures.js';

test('acceptance 1: a new member registers, picks a unit and sees 0 points and 0.00', async ({
  page,
  club,
  openApp,
}) => {
  await club.addUnit({ name: 'Harbour' });
  await openApp();
  await button(page, 'Register').click();

  await page.getByLabel('Full name').fill('New Member');
  await page.getByLabel('E-mail').fill('new@example.com');
  await page.getByLabel('Password').fill('correct horse');
  await page.getByLabel('Month of birth').click();
  await page.keyboard.type('03011948');
  await page.getByLabel('Tax ID').fill('123.456.789-00');
  await button(page, 'Join the club').click();
  await inspectScreen(page, 'register-refused', page.getByText('Accept the terms to join.'));
  await page.getByRole('checkbox').click();
  await button(page, 'Join the club').click();

  await page.getByRole('button', { name: /^Harbour/ }).click();
  await expect(page.getByTestId('cashback-balance')).toHaveText('$0.00');
  await expect(page.getByTestId('points-balance')).toHaveText('0');
  await page.reload();
  await expect(page.getByTestId('cashback-balance')).toHaveText('$0.00');
});

test('a 401 leads to Sign in, and signing in leads to Home', async ({
  page,
  club,
  member,
  openApp,
}) => {
  await openApp('/profile', { member });
  await club.setFaults({ path: '/partners', status: 401, times: 1 });
  await button(page, 'Partners').click();
  await inspectScreen(page, 'sign-in-again', page.getByText('Please sign in again'));

  await page.getByLabel('E-mail').fill(member.email);
  await page.getByLabel('Password').fill(member.password);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('cashback-balance')).toBeVisible();
});

test('a call that never answers offers a retry after 15 seconds', async ({
  page,
  club,
  member,
  openApp,
}) => {
  await club.setFaults({ path: '/partners', timeout: true, times: 1 });
  await openApp('/partners', { member });
  await expect(page.getByRole('heading', { name: 'Partners' })).toBeVisible();
  await inspectScreen(page, 'loading', page.getByRole('progressbar'));
  await expect(page.getByText(/took too long/)).toBeVisible({ timeout: 30_000 });
  await inspectScreen(page, 'timeout', button(page, 'Try again'));
  await button(page, 'Try again').click();
  await expect(page.getByText('No partners yet')).toBeVisible();
});

test('a week before the token lapses, a prompt asks for a new sign-in', async ({
  page,
  club,
  unit,
  openApp,
}) => {
  await club.moveClock({ now: Date.now() - 85 * 24 * 60 * 60_000 });
  await openApp('/', { member: await club.addMember({ unit }) });
  await inspectScreen(page, 'lapse-prompt', page.getByText('Stay signed in'));
  await button(page, 'Sign in again').click();
  await inspectScreen(page, 'lapse-sign-in', page.getByLabel('Password'));
});

const testWithMail = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async mailbox({}, provide) {
    const mails = [];
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      onData: (stream, session, done) => text(stream).then((mail) => mails.push(mail) && done()),
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    await provide({ mails, url: `smtp://127.0.0.1:${smtp.server.address().port}` });
    smtp.close();
  },
  clubOptions: ({ mailbox }, provide) =>
    provide({ env: { SMTP_URL: mailbox.url, MAIL_FROM: 'club@example.com' } }),
});

testWithMail(
  'a forgotten password is reset with a mailed code',
  async ({ page, mailbox, member, openApp }) => {
    await openApp('/forgot-password');
    await page.getByLabel('E-mail').fill(member.email);
    await button(page, 'Continue').click();
    await inspectScreen(page, 'reset-code', page.getByText('Check your e-mail'));

    await expect.poll(() => mailbox.mails.length).toBe(1);
    await page.getByLabel('Code').fill(mailbox.mails[0].match(/code is (\d+)/)[1]);
    await page.getByLabel('New password').fill('a new password');
    await button(page, 'Save and sign in').click();
    await expect(page.getByTestId('cashback-balance')).toBeVisible();
  },
);

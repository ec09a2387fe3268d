import {
  button,
  expect,
  expectAccessible,
  expectOnHome,
  NETWORKS,
  scanScreen,
  screenshot,
  shown,
  test,
} from './support/wallet.js';

const SALE_OF_120 = { cashback: '$3.60', points: '120' };
const NOTHING = { cashback: '$0.00', points: '0' };

/** Lets the server answer the next wallet request, and keeps that answer from the app. */
async function holdNextWallet(page) {
  let take;
  const held = new Promise((resolve) => (take = resolve));
  const hold = async (route) => take({ route, response: await route.fetch() });
  await page.route('**/me/wallet', hold, { times: 1 });
  return { held };
}

for (const network of NETWORKS) {
  test.describe(`with ${network.name}`, () => {
    test('acceptance 2: a sale of 120.00 shows on Home by itself, and in History', async ({
      page,
      club,
      member,
      till,
      openApp,
    }) => {
      await openApp('/', { member });
      await expectOnHome(page, NOTHING);
      await club.setFaults(...network.faults);

      await till.sell(member, '120.00');

      await expect(shown(page, '+$3.60 at Harbour, today')).toBeVisible({ timeout: 60_000 });
      await expectOnHome(page, SALE_OF_120);
      await button(page, 'History').click();
      await expect(button(page, /Harbour.*\$120\.00.*Earned \$3\.60 and 120 points/)).toBeVisible();
    });

    test('acceptance 10: offline, Home shows the saved figures and Generate says why not', async ({
      page,
      context,
      club,
      member,
      till,
      openApp,
    }) => {
      await club.addVoucherType({ pointsCost: 100 });
      await till.sell(member, '120.00');
      await club.setFaults(...network.faults);
      const offers = page.waitForResponse(/voucher-types/);
      await openApp('/', { member });
      await (await offers).finished();
      await expectOnHome(page, SALE_OF_120);

      await context.setOffline(true);

      await expect(shown(page, /Offline · Updated at \d/)).toBeVisible();
      await expectOnHome(page, SALE_OF_120);
      await button(page, 'Vouchers').click();

      await button(page, 'Generate 10% off').click();
      await expect(page.getByRole('dialog')).toContainText("You're offline");
      await expect(button(page, 'Spend 100 points')).toBeDisabled();

      expect((await member.get('/me/vouchers')).items).toEqual([]);
    });
  });
}

test('a change is announced, and what the member has is explained', async ({
  page,
  member,
  till,
  openApp,
}) => {
  await openApp('/', { member });
  await expect(shown(page, 'Up to date')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'home-new');

  await till.sell(member, '120.00');
  await expect(page.getByRole('status')).toContainText(
    'You now have $3.60 cashback and 120 points',
  );
  await screenshot(page, 'home-earned');
  await member.post('/me/vouchers', { cashbackAmount: '1.10' });

  await expectOnHome(page, { cashback: '$2.50', earned: '$3.60', points: '120' });
  await expect(shown(page, 'Your active vouchers hold $1.10 of cashback.')).toBeVisible();
  await expect(shown(page, 'Next to expire: 120 points')).toBeVisible();
  await expectAccessible(page);
});

test('a figure that never loaded is never shown as 0.00', async ({
  page,
  club,
  member,
  till,
  openApp,
}) => {
  await till.sell(member, '120.00');
  await club.setFaults({ path: '/me/wallet', timeout: true });
  await openApp('/', { member });
  await expect(page.getByRole('progressbar', { name: 'Loading your balance' })).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('0.00');
  await expectAccessible(page);
  await screenshot(page, 'home-loading');

  await club.setFaults({ path: '/me/wallet', status: 500 });
  await page.reload();
  await expect(shown(page, 'Your balance could not be loaded')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('0.00');
  await expect(button(page, 'My card')).toBeEnabled();
  await expectAccessible(page);
  await screenshot(page, 'home-failed');

  await club.setFaults();
  await button(page, 'Try again').click();
  await expectOnHome(page, SALE_OF_120);
});

test('a slow, older answer never replaces a newer one', async ({ page, member, till, openApp }) => {
  await openApp('/', { member });
  await expect(shown(page, 'Up to date')).toBeVisible();
  const { held } = await holdNextWallet(page);
  await till.sell(member, '120.00');
  const { route, response } = await held;
  expect((await response.json()).cashbackBalance).toBe('3.60');

  await till.sell(member, '100.00');
  await expectOnHome(page, { cashback: '$6.60', points: '220' });
  await route.fulfill({ response });

  await button(page, /Cashback balance/).click();
  await expect(shown(page, 'Remaining')).toBeVisible();
  await button(page, 'Back').click();
  await expectOnHome(page, { cashback: '$6.60', points: '220' });
});

test('a sale made while the very first answer is on its way is not missed', async ({
  page,
  member,
  till,
  openApp,
}) => {
  const { held } = await holdNextWallet(page);
  await openApp('/', { member });
  const { route, response } = await held;

  await till.sell(member, '120.00');
  await route.fulfill({ response });

  await expectOnHome(page, SALE_OF_120);
});

test('a cold start shows the last figures before the server answers', async ({
  page,
  member,
  till,
  openApp,
}) => {
  await till.sell(member, '120.00');
  await openApp('/', { member });
  await expectOnHome(page, SALE_OF_120);

  await page.route('**/api/**', () => {});
  await page.routeWebSocket(/live/, () => {});
  await page.reload();

  await expectOnHome(page, SALE_OF_120);
  await expect(shown(page, /^Updated at /)).toBeVisible();
  await screenshot(page, 'home-cold');
});

test('a sale made while the phone was offline shows on reconnecting', async ({
  page,
  context,
  member,
  till,
  openApp,
}) => {
  await openApp('/', { member });
  await expectOnHome(page, NOTHING);
  await context.setOffline(true);
  await expect(shown(page, /Offline · Updated at/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'home-offline');
  await till.sell(member, '120.00');

  await context.setOffline(false);

  await expectOnHome(page, SALE_OF_120);
  await expect(shown(page, 'Up to date')).toBeVisible();
});

test('the card and a voucher never opened before both scan after a start with no server', async ({
  page,
  member,
  till,
  openApp,
}) => {
  await till.sell(member, '120.00');
  const voucher = await member.post('/me/vouchers', { cashbackAmount: '2.00' });
  await openApp('/', { member });
  await expectOnHome(page, { cashback: '$1.60', earned: '$3.60', points: '120' });
  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.reload();

  await button(page, 'My card').click();
  expect(await scanScreen(page)).toBe(member.memberNumber);
  await expectAccessible(page);
  await screenshot(page, 'card');
  await button(page, 'Back').click();
  await button(page, '$2.00 ready at the till').click();
  expect(await scanScreen(page)).toBe(voucher.code);
});

test('tapping the balance shows figures that add up, and cashback by month', async ({
  page,
  member,
  till,
  openApp,
}) => {
  await till.sell(member, '400.00');
  const spent = await member.post('/me/vouchers', { cashbackAmount: '5.00' });
  await till.sell(member, '5.00', { voucherCodes: [spent.code] });
  await member.post('/me/vouchers', { cashbackAmount: '2.50' });
  await openApp('/', { member });

  await button(page, /Cashback balance/).click();

  await expect(page.getByRole('main')).toContainText(
    /Total earned.*\$12\.00.*Spent.*-\$5\.00.*In active vouchers.*-\$2\.50.*Remaining\$4\.50/,
  );
  await expect(shown(page, '$12.00')).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Earlier month').click();
  await expect(shown(page, '$0.00')).toBeVisible();
});

test('a balance below zero is explained, and cannot be spent', async ({
  page,
  member,
  till,
  openApp,
}) => {
  await till.sell(member, '120.00', { receiptId: 'FIRST' });
  const { code } = await member.post('/me/vouchers', { cashbackAmount: '3.60' });
  await till.sell(member, '3.60', { voucherCodes: [code] });
  await till.post('/till/returns', { returnId: 'BACK', receiptId: 'FIRST' });
  await openApp('/', { member });

  await expectOnHome(page, { cashback: '-$3.60', earned: '$0.00', points: '0' });
  await expect(shown(page, 'Why your cashback is below zero')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'home-below-zero');
  await button(page, 'Use cashback').click();
  await expect(shown(page, 'Why your cashback is below zero')).toBeVisible();
  await expect(button(page, 'Continue')).toHaveCount(0);
});

test('the news of a sale covers neither the search bar nor the balance', async ({
  page,
  member,
  till,
  openApp,
}) => {
  await openApp('/', { member });
  await expectOnHome(page, NOTHING);

  await till.sell(member, '120.00');

  const toast = await page
    .getByRole('status')
    .filter({ hasText: 'Earned at Harbour' })
    .boundingBox();
  await screenshot(page, 'home-toast');
  const search = await button(page, 'Search medicines and products').boundingBox();
  const balance = await page.getByTestId('cashback-balance').boundingBox();
  expect(toast.y).toBeGreaterThanOrEqual(search.y + search.height);
  expect(toast.y + toast.height).toBeLessThanOrEqual(balance.y);
});

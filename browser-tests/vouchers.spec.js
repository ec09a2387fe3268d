import {
  askForCashback,
  button,
  expect,
  expectAccessible,
  loseReply,
  NETWORKS,
  scanScreen,
  screenshot,
  shown,
  test,
  vouchersOf,
} from './support/wallet.js';

const CODE = /^[A-HJ-NP-Z2-9]{10}$/;
const pointsShown = (page) => page.getByTestId('points-to-spend');
const group = (page, name) => page.getByRole('tab', { name }).click();

for (const { name, faults, confirm } of NETWORKS) {
  test.describe(`with ${name}`, () => {
    /** Opens the Vouchers tab with what one sale earned, and leaves the network as bad as it is. */
    const earn = async ({ page, club, member, till, openApp }, total, prepare) => {
      const type = await club.addVoucherType({ pointsCost: 300 });
      await till.sell(member, total);
      await prepare?.(type);
      await club.setFaults(...faults);
      await openApp('/vouchers', { member });
      await expect(pointsShown(page)).toBeVisible({ timeout: 60_000 });
    };

    test('acceptance 3: 500 points buy a 300-point voucher and leave 200', async ({
      page,
      club,
      member,
      till,
      openApp,
    }) => {
      await earn({ page, club, member, till, openApp }, '500.00');

      await button(page, 'Generate 10% off').click();
      await expect(page.getByRole('dialog')).toContainText('the points are lost');
      await confirm(page, club, 'Spend 300 points');

      await expect(shown(page, CODE)).toBeVisible();
      const code = await shown(page, CODE).textContent();
      expect(await vouchersOf(member)).toMatchObject([{ code, status: 'active' }]);
      await button(page, 'Back').click();
      await expect(pointsShown(page)).toHaveText('200');
      const { items } = await member.get('/me/ledger');
      expect(items.filter(({ kind }) => kind === 'points_spend')).toMatchObject([
        { amount: '-300' },
      ]);
    });

    test('acceptance 4: 100 points cannot buy it, and the app says how many are missing', async ({
      page,
      club,
      member,
      till,
      openApp,
    }) => {
      await earn({ page, club, member, till, openApp }, '100.00');

      await expect(shown(page, 'Need 200 more points')).toBeVisible();
      await expect(button(page, 'Generate 10% off')).toBeDisabled();
    });

    test('acceptance 5: with 3.60, 5.00 is refused and 3.60 leaves 0.00', async ({
      page,
      club,
      member,
      till,
      openApp,
    }) => {
      await earn({ page, club, member, till, openApp }, '120.00');
      await button(page, 'Use cashback').click();

      await askForCashback(page, '5.00');
      await expect(shown(page, 'That is more than your balance of $3.60.')).toBeVisible();
      await askForCashback(page, '3.60');
      await confirm(page, club, 'Use $3.60');

      await expect(shown(page, CODE)).toBeVisible();
      expect(await vouchersOf(member)).toMatchObject([{ value: '3.60', status: 'active' }]);
      await button(page, 'Back').click();
      await expect(page.getByTestId('cashback-to-spend')).toHaveText('$0.00');
    });

    test('acceptance 6: cancelling a points voucher restores the points', async ({
      page,
      club,
      member,
      till,
      openApp,
    }) => {
      await earn({ page, club, member, till, openApp }, '500.00', (type) =>
        member.post('/me/vouchers', { typeId: type.id }),
      );
      await expect(pointsShown(page)).toHaveText('200');
      await button(page, /10%\s*off.* left/).click();
      await button(page, 'Cancel voucher').click();

      // No retry is needed after a lost reply: the voucher's new state arrives on reconnecting.
      if (name === 'dropped replies') await club.setFaults({ path: '/cancel', dropReply: true });
      await button(page, 'Yes, cancel it').click();

      await expect(shown(page, /300 points went back to your balance/)).toBeVisible();
      await button(page, 'Back').click();
      await expect(pointsShown(page)).toHaveText('500');
      await group(page, 'Expired');
      await expect(button(page, /10%\s*off.*Cancelled/)).toBeVisible();
      expect(await vouchersOf(member)).toMatchObject([{ status: 'cancelled' }]);
    });
  });
}

test('a voucher scans at the till, and turns to used by itself', async ({
  page,
  member,
  till,
  openApp,
}) => {
  await till.sell(member, '120.00');
  await openApp('/use-cashback', { member });
  await askForCashback(page, '1e2');
  await expect(shown(page, /at most two decimal places/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'cashback-refused');
  await askForCashback(page, '3,60');
  await expectAccessible(page);
  await screenshot(page, 'cashback-confirm');
  await button(page, 'Use $3.60').click();
  await expect(shown(page, /\d+ days.* left/)).toBeVisible();
  await expectAccessible(page);

  await till.sell(member, '10.00', { voucherCodes: [await scanScreen(page)] });

  await expect(page.getByRole('heading', { name: 'Used' })).toBeVisible();
  await expect(page.getByRole('img')).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'voucher-used');
  await button(page, 'See the purchase').click();
  await expect(page.getByRole('main')).toContainText(/Cashback used-\$3\.60Total paid\$6\.40/);
});

test('a lost reply never costs twice, after a restart too', async ({
  page,
  club,
  member,
  till,
  openApp,
}) => {
  await till.sell(member, '400.00');
  await openApp('/use-cashback', { member });
  await askForCashback(page, '5');
  await loseReply(page, club, 'Use $5.00');
  await expectAccessible(page);
  await screenshot(page, 'cashback-unanswered');

  await page.reload();
  await expect(button(page, 'All $7.00')).toBeVisible();
  await askForCashback(page, '5,00');
  await button(page, 'Use $5.00').click();

  await expect(shown(page, 'You were not charged again.')).toBeVisible();
  expect(await vouchersOf(member)).toMatchObject([{ code: await scanScreen(page) }]);
  expect((await member.get('/me')).cashbackBalance).toBe('7.00');
});

test('a request that times out offers a retry, which makes one voucher', async ({
  page,
  club,
  member,
  till,
  openApp,
}) => {
  await till.sell(member, '120.00');
  await openApp('/use-cashback', { member });
  await club.setFaults({ method: 'POST', path: '/me/vouchers', timeout: true, times: 1 });
  await askForCashback(page, '2');

  await button(page, 'Use $2.00').click();

  await expect(button(page, 'Use $2.00')).toHaveAttribute('aria-busy', 'true');
  await expect(page.getByRole('dialog')).toContainText('took too long', { timeout: 60_000 });
  await button(page, 'Try again').click();
  await expect(shown(page, CODE)).toBeVisible();
  expect(await vouchersOf(member)).toHaveLength(1);
});

test('a 409 refreshes the balance and says what changed', async ({
  page,
  member,
  till,
  openApp,
}) => {
  await till.sell(member, '120.00');
  await page.routeWebSocket(/live/, () => {});
  await openApp('/use-cashback', { member });
  await askForCashback(page, '3.60');
  await member.post('/me/vouchers', { cashbackAmount: '2.00' });

  await button(page, 'Use $3.60').click();

  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('No voucher was made');
  await expect(dialog).toContainText('Your balance changed from $3.60 to $1.60');
  await expectAccessible(page);
  await screenshot(page, 'cashback-conflict');
  await button(page, 'Close').click();
  await expect(button(page, 'All $1.60')).toBeVisible();
});

test('my vouchers are grouped, and every group is there offline', async ({
  page,
  context,
  club,
  member,
  till,
  openApp,
}) => {
  const type = await club.addVoucherType({ title: 'One day only', validityDays: 1 });
  await till.sell(member, '500.00');
  const cashback = (cashbackAmount) => member.post('/me/vouchers', { cashbackAmount });
  await member.post('/me/vouchers', { typeId: type.id });
  await till.sell(member, '2.00', { voucherCodes: [(await cashback('2.00')).code] });
  await member.post(`/me/vouchers/${(await cashback('3.00')).id}/cancel`, {});
  await cashback('4.00');
  await club.moveClock({ advanceMs: 25 * 3_600_000 });
  const groups = [/status=used/, /status=expired/].map((url) => page.waitForResponse(url));
  await openApp('/vouchers', { member });
  await expect(button(page, /\$4\.00.* left/)).toBeVisible();
  await Promise.all(groups);
  await expectAccessible(page);

  await context.setOffline(true);

  await group(page, 'Used');
  await expect(button(page, /\$2\.00.*Used/)).toBeVisible();
  await group(page, 'Expired');
  await expect(button(page, /\$3\.00.*Cancelled/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'vouchers-expired');
  await button(page, /One day only.*Expired/).click();
  await expect(shown(page, 'It was not used in time.')).toBeVisible();
});

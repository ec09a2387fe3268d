import { aShopper, expectFigure } from '@features/wallet/testing/shopper';
import { arriveAt, club, currentPath, fillIn, goOffline, openApp, tap } from '@testing/app';
import { fireEvent, screen } from '@testing-library/react-native';

const vouchersOf = async (member) => (await member.get('/me/vouchers')).items;

const voucherShown = () => screen.findByRole('img', { name: /^Voucher code/ });

async function askForCashback(typed, confirmLabel) {
  await fillIn('Amount', typed);
  await tap('Continue');
  if (confirmLabel) await tap(confirmLabel);
}

async function loseReplyFor5(member) {
  await openApp('/use-cashback', { member });
  await club.setFaults({ method: 'POST', path: '/me/vouchers', dropReply: true, times: 1 });
  await askForCashback('5', 'Use $5.00');
  await screen.findByText('Not confirmed yet');
}

test('acceptance 3: 500 points buy a 300-point voucher and leave 200', async () => {
  const { member } = await aShopper({ spent: '500.00' });
  await club.addVoucherType({ pointsCost: 300 });
  await openApp('/vouchers', { member });

  await tap('Generate 10% off');
  const spend = await screen.findByRole('button', { name: 'Spend 300 points' });
  fireEvent.press(spend);
  fireEvent.press(spend);

  await voucherShown();
  const vouchers = await vouchersOf(member);
  expect(vouchers).toMatchObject([{ status: 'active', code: expect.stringMatching(/^\w{10}$/) }]);
  expect(currentPath()).toBe(`/voucher/${vouchers[0].id}`);
  expect((await member.get('/me/ledger')).items[0]).toMatchObject({ kind: 'points_spend' });
  await tap('Back');
  await expectFigure('points-to-spend', '200');
});

test('acceptance 4: with 100 points, Generate is disabled and says how many are missing', async () => {
  const { member } = await aShopper({ spent: '100.00' });
  await club.addVoucherType({ pointsCost: 300 });

  await openApp('/vouchers', { member });

  expect(await screen.findByText('Need 200 more points')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Generate 10% off' })).toBeDisabled();
});

test('acceptance 5: with 3.60, 5.00 is refused and 3,60 leaves 0.00', async () => {
  const { member } = await aShopper({ spent: '120.00' });
  await openApp('/', { member });
  await expectFigure('cashback-balance', '$3.60');
  await tap('Use cashback');
  await tap('Choose another amount');

  await askForCashback('5.00');
  await screen.findByText('That is more than your balance of $3.60.');
  await askForCashback('3,60', 'Use $3.60');

  await voucherShown();
  await tap('Back');
  await expectFigure('cashback-balance', '$0.00');
  await expectFigure('cashback-earned', '$3.60');
});

test('acceptance 6: cancelling a points voucher restores the points', async () => {
  const { member } = await aShopper({ spent: '500.00' });
  const type = await club.addVoucherType({ pointsCost: 300 });
  await member.post('/me/vouchers', { typeId: type.id });
  await openApp('/vouchers', { member });
  await expectFigure('points-to-spend', '200');

  await tap(/ left$/);
  await tap('Cancel voucher');
  await tap('Yes, cancel it');

  await screen.findByRole('heading', { name: 'Cancelled' });
  await tap('Back');
  await expectFigure('points-to-spend', '500');
  expect(await vouchersOf(member)).toMatchObject([{ status: 'cancelled' }]);
});

describe('after a lost reply', () => {
  test('trying again gives the same voucher, and a later wish gives another', async () => {
    const { member } = await aShopper({ spent: '400.00' });
    await loseReplyFor5(member);

    await tap('Try again');
    await voucherShown();
    expect(await vouchersOf(member)).toHaveLength(1);

    await openApp('/use-cashback');
    await askForCashback('5', 'Use $5.00');
    await voucherShown();
    expect(await vouchersOf(member)).toHaveLength(2);
  });

  test('the key outlives a restart, and a 429 in between', async () => {
    const { member } = await aShopper({ spent: '400.00' });
    await loseReplyFor5(member);
    await club.setFaults({ method: 'POST', status: 429, message: 'Too fast.', times: 1 });
    await openApp('/use-cashback');
    await askForCashback('5.00', 'Use $5.00');
    await screen.findByText('Too fast.');

    await openApp('/use-cashback');
    await askForCashback('5.00', 'Use $5.00');

    await voucherShown();
    expect(await vouchersOf(member)).toHaveLength(1);
    expect((await member.get('/me')).cashbackBalance).toBe('7.00');
  });

  test('a voucher that has since been used is not handed out as new', async () => {
    const { member, till } = await aShopper({ spent: '400.00' });
    await loseReplyFor5(member);
    const [{ code }] = await vouchersOf(member);
    await till.sell(member, '5.00', { voucherCodes: [code] });

    await openApp('/use-cashback');
    await askForCashback('5', 'Use $5.00');

    await voucherShown();
    expect(await vouchersOf(member)).toMatchObject([{ status: 'active' }, { status: 'used' }]);
  });
});

test('a cost that changed after it was shown is a 409 that takes nothing', async () => {
  const { member } = await aShopper({ spent: '500.00' });
  const type = await club.addVoucherType({ pointsCost: 300 });
  await openApp('/vouchers', { member });
  await tap('Generate 10% off');
  await club.admin.patch(`/admin/voucher-types/${type.id}`, { pointsCost: 400 });

  await tap('Spend 300 points');

  await screen.findByText('No voucher was made');
  expect(screen.getByText(/This voucher now costs 400 points/)).toBeOnTheScreen();
  await tap('Close');
  expect(await screen.findByText('400 points')).toBeOnTheScreen();
});

test('terms that changed after they were shown are refused, with the new ones', async () => {
  const { member } = await aShopper({ spent: '500.00' });
  const type = await club.addVoucherType({ pointsCost: 300 });
  await openApp('/vouchers', { member });
  await tap('Generate 10% off');
  await club.admin.patch(`/admin/voucher-types/${type.id}`, { value: '5.00', validityDays: 7 });

  await tap('Spend 300 points');

  expect(await screen.findByText(/It is now 5% off, valid for 7 days/)).toBeOnTheScreen();
  expect(await vouchersOf(member)).toEqual([]);
});

test('cancelling says beforehand that the points have expired since the screen opened', async () => {
  const { member, till } = await aShopper();
  const DAY_MS = 86_400_000;
  await club.moveClock({ now: Date.now() - 360 * DAY_MS });
  await till.sell(member, '220.00');
  await club.moveClock();
  await till.sell(member, '80.00');
  const type = await club.addVoucherType({ pointsCost: 300 });
  const { id } = await member.post('/me/vouchers', { typeId: type.id });
  await openApp(`/voucher/${id}`, { member });
  await voucherShown();
  await club.moveClock({ advanceMs: 10 * DAY_MS });

  await tap('Cancel voucher');
  await screen.findByText(/80 points will go back to your balance. The other 220 points have/);
  await tap('Yes, cancel it');

  await screen.findByText(/80 points went back to your balance/);
  expect((await member.get('/me')).pointsBalance).toBe(80);
});

test('a 401 while generating leads to Sign in', async () => {
  const { member } = await aShopper({ spent: '120.00' });
  await openApp('/use-cashback', { member });
  await club.setFaults({ method: 'POST', path: '/me/vouchers', status: 401 });

  await askForCashback('2', 'Use $2.00');

  await arriveAt('/sign-in');
});

test('with five active vouchers, the app says why there cannot be another', async () => {
  const { member } = await aShopper({ spent: '500.00' });
  await club.addVoucherType();
  for (let made = 0; made < 5; made += 1) await member.post('/me/vouchers', { cashbackAmount: 1 });

  await openApp('/vouchers', { member });

  expect(await screen.findByRole('button', { name: 'Generate 10% off' })).toBeDisabled();
  expect(screen.getByText('You have 5 active vouchers')).toBeOnTheScreen();
});

test('offline, a saved voucher that the wallet has since lost shows no barcode', async () => {
  const { member, till } = await aShopper({ spent: '120.00' });
  const { id, code } = await member.post('/me/vouchers', { cashbackAmount: '3.60' });
  await openApp(`/voucher/${id}`, { member });
  await voucherShown();
  await openApp('/');
  // Without its list of used vouchers, the app cannot know how this one ended.
  await club.setFaults({ path: '/me/vouchers', status: 500 });
  await till.sell(member, '103.60', { voucherCodes: [code] });
  await expectFigure('points-balance', '220');
  await goOffline();

  await openApp(`/voucher/${id}`);

  expect(await screen.findByText('No longer active')).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
});

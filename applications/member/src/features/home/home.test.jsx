import { aShopper, expectFigure } from '@features/wallet/testing/shopper';
import {
  announced,
  arriveAt,
  club,
  goOffline,
  goOnline,
  leaveApp,
  openApp,
  phone,
  pullToRefresh,
  returnToApp,
  tap,
} from '@testing/app';
import { screen, waitFor } from '@testing-library/react-native';

async function expectSaleOf120() {
  await expectFigure('cashback-balance', '$3.60');
  await expectFigure('cashback-earned', '$3.60');
  await expectFigure('points-balance', '120');
}

test('acceptance 2: a sale shows by itself, is announced, and is listed in History', async () => {
  const { member, till } = await aShopper();
  await openApp('/', { member });
  await expectFigure('cashback-balance', '$0.00');
  await expectFigure('points-balance', '0');

  await till.sell(member, '120.00');

  await expectSaleOf120();
  expect(screen.getByText('+$3.60 at Harbour, today')).toBeOnTheScreen();
  await waitFor(() =>
    expect(announced()).toEqual(['Earned at Harbour You now have $3.60 cashback and 120 points.']),
  );
  await tap('History');
  await tap('$120.00');
  expect(await screen.findByText('Shop goods')).toBeOnTheScreen();
});

test('a change that is no sale is announced too', async () => {
  const { member } = await aShopper({ spent: '120.00' });
  await openApp('/', { member });
  await expectSaleOf120();

  await member.post('/me/vouchers', { cashbackAmount: '1.00' });

  await waitFor(() => expect(announced()).toEqual(['You now have $2.60 cashback and 120 points.']));
  expect(screen.getByText('Your active vouchers hold $1.00 of cashback.')).toBeOnTheScreen();
});

test('acceptance 10: a start in airplane mode shows saved figures, and Generate is refused', async () => {
  const { member, till } = await aShopper({ spent: '120.00' });
  await club.addVoucherType({ pointsCost: 100 });
  await openApp('/vouchers', { member });
  await screen.findByRole('button', { name: 'Generate 10% off' });
  await goOffline();

  await openApp('/');

  await expectSaleOf120();
  expect(await screen.findByText(/Offline · Updated at \d/)).toBeOnTheScreen();
  await tap('Vouchers');
  await tap('Generate 10% off');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Spend 100 points' })).toBeDisabled();

  await till.sell(member, '10.00');
  await goOnline();
  await expectFigure('points-to-spend', '130');
  expect((await member.get('/me/vouchers')).items).toEqual([]);
});

test('the connection is given up in the background, and returning catches up', async () => {
  const { member, till } = await aShopper();
  await openApp('/', { member });
  await screen.findByText('Up to date');

  await leaveApp();
  await waitFor(() => expect(phone.sockets.size).toBe(0));
  await till.sell(member, '120.00');
  await returnToApp();

  await expectSaleOf120();
});

test('a connection that drops is made again, and what was missed appears', async () => {
  const { member, till } = await aShopper();
  await openApp('/', { member });
  await screen.findByText('Up to date');

  phone.sockets.forEach((socket) => socket.terminate());
  await till.sell(member, '120.00');

  await expectSaleOf120();
  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('a balance that failed to load is not 0.00, and a pull loads it', async () => {
  const { member } = await aShopper({ spent: '120.00' });
  await club.setFaults({ path: '/me/wallet', status: 500 });
  await openApp('/', { member });
  await screen.findByText('Your balance could not be loaded');
  expect(screen.queryByText(/0\.00/)).toBeNull();

  await club.setFaults();
  await pullToRefresh();

  await expectSaleOf120();
});

test('a sign-in that ends elsewhere leads to Sign in at once', async () => {
  const { member } = await aShopper();
  await openApp('/', { member });
  await screen.findByText('Up to date');

  await member.put('/me/password', { currentPassword: member.password, password: 'another one' });

  await arriveAt('/sign-in');
});

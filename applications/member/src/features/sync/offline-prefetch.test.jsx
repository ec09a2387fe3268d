import AsyncStorage from '@react-native-async-storage/async-storage';
import { http } from '@shared/api/client';
import { keysUnder, queryPrefix } from '@shared/storage/keys';
import { screen, waitFor } from '@testing-library/react-native';
import { goOffline, leaveApp, openApp, returnToApp, tap } from '@testing/app';
import { aShopper, expectFigure } from '@features/wallet/testing/shopper';

async function savedAs(member, name) {
  const keys = await keysUnder(queryPrefix(member.id));
  return AsyncStorage.getItem(keys.find((key) => key.includes(`"${name}"`)));
}

const untilSaved = (member, name, text) =>
  waitFor(async () => expect(await savedAs(member, name)).toContain(text));

test('History and the explanation hold the latest sale offline, without having been opened', async () => {
  const { member, till } = await aShopper({ spent: '120.00' });
  await openApp('/', { member });
  await untilSaved(member, 'purchases', '"120.00"');
  await till.sell(member, '11.00');
  await untilSaved(member, 'purchases', '"11.00"');
  await untilSaved(member, 'ledger', '"0.33"');
  await untilSaved(member, 'cashback-summary', '"3.93"');

  await goOffline();
  await openApp('/history');
  expect(await screen.findByText('$11.00')).toBeOnTheScreen();
  expect(screen.getByText(/Offline · Updated at/)).toBeOnTheScreen();
  await tap('Points/Cashback', 'tab');
  expect(await screen.findByText('+$0.33')).toBeOnTheScreen();
  await openApp('/balance');
  expect(await screen.findByLabelText('Earlier month')).toBeOnTheScreen();
});

test('a return to the app with nothing new does not fetch them again', async () => {
  const { member } = await aShopper({ spent: '120.00' });
  await openApp('/', { member });
  await expectFigure('points-balance', '120');
  await untilSaved(member, 'purchases', '"120.00"');
  const responded = [];
  const watching = http.interceptors.response.use((response) => {
    responded.push(response.config.url);
    return response;
  });

  await leaveApp();
  await returnToApp();

  await waitFor(() => expect(responded).toContain('/me/wallet'));
  http.interceptors.response.eject(watching);
  expect(responded).not.toContain('/me/purchases');
});

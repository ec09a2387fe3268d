import { readdirSync } from 'node:fs';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { club, goOffline, openApp, phone } from '@testing/app';
import { keysUnder, queryPrefix } from './keys';
import { persistQueries } from './query-persistence';

jest.mock('expo-location', () => require('@features/units/testing/fake-location'));

const RELEASES = readdirSync(path.join(__dirname, 'testing'));

// Each file is what a release left on a phone. Never edit one: make the app open it.
describe.each(RELEASES)('offline, the data %s', (file) => {
  const { savedAt, secureStore, storage } = require(`./testing/${file}`);

  const savedQuery = (key) =>
    JSON.parse(storage[queryPrefix(storage['session:member-id']) + JSON.stringify(key)]).data;
  const { activeVouchers, latestEarning } = savedQuery(['wallet']);

  beforeEach(async () => {
    const start = performance.now();
    jest
      .spyOn(Date, 'now')
      .mockImplementation(() => Date.parse(savedAt) + Math.round(performance.now() - start));
    Object.entries(secureStore).forEach(([key, value]) => phone.secureStore.set(key, value));
    await AsyncStorage.multiSet(Object.entries(storage));
    await goOffline();
  });

  afterEach(() => Date.now.mockRestore());

  test.each([
    ['/', ['$10.00', '$15.00', '500', 'Winter care', /Updated at/]],
    ['/card', ['Saved Member']],
    ['/vouchers', ['10%', /\$5\.00/]],
    ['/balance', ['$15.00', '-$5.00', '$10.00', '500']],
    ['/history', ['$500.00', 'Earned $15.00 and 500 points']],
    [`/purchase/${latestEarning.purchaseId}`, ['Shop goods', '$15.00']],
    ['/favourites', [/Hand cream/]],
    ['/search', ['ibuprofen']],
    ['/units', ['Hillside']],
    ['/partners', ['City Pool']],
    ['/reminders', ['Metformin']],
  ])('opens %s', async (route, texts) => {
    await openApp(route);
    for (const text of texts) expect(await screen.findAllByText(text)).not.toHaveLength(0);
  });

  test('shows the code of the active voucher', async () => {
    const [{ id, code }] = activeVouchers;
    await openApp(`/voucher/${id}`);
    const spelledOut = new RegExp([...code].join('\\W*'));
    expect(await screen.findByLabelText(spelledOut)).toBeOnTheScreen();
  });
});

test.each([
  ['damaged', '{"format":1,"queryK'],
  ['written by a later version', '{"format":99,"queryKey":["member"],"data":{}}'],
])('a saved answer that is %s is fetched again', async (_, saved) => {
  const member = await club.addMember({ unit: await club.addUnit() });
  await AsyncStorage.setItem(`${queryPrefix(member.id)}["member"]`, saved);
  await openApp('/profile', { member });
  expect(await screen.findByText(member.email)).toBeOnTheScreen();
});

test('the oldest saved answers make room, so the disk does not fill over the years', async () => {
  const member = await club.addMember({ unit: await club.addUnit() });
  const prefix = `${queryPrefix(member.id)}old`;
  await AsyncStorage.multiSet(
    Array.from({ length: 205 }, (_, updatedAt) => [
      `${prefix}${updatedAt}`,
      JSON.stringify({ format: 1, queryKey: ['old', updatedAt], updatedAt, data: {} }),
    ]),
  );
  await openApp('/terms', { member });
  const kept = await keysUnder(prefix);
  expect(kept).toHaveLength(200);
  expect(kept).not.toContain(`${prefix}4`);
});

test('a saved answer stays in memory after the unsaved ones are swept away', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: 1 } } });
  persistQueries(queryClient, 'someone');
  await queryClient.fetchQuery({ queryKey: ['saved'], queryFn: () => 1, meta: { persist: true } });
  await queryClient.fetchQuery({ queryKey: ['unsaved'], queryFn: () => 2 });

  await waitFor(() => expect(queryClient.getQueryData(['unsaved'])).toBeUndefined());
  expect(queryClient.getQueryData(['saved'])).toBe(1);
  expect(await keysUnder(queryPrefix('someone'))).toHaveLength(1);
});

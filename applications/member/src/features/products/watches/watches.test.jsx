import { screen, waitFor } from '@testing-library/react-native';
import {
  arriveAt,
  club,
  goOffline,
  goOnline,
  leaveApp,
  openApp,
  returnToApp,
  tap,
} from '@testing/app';

jest.mock('expo-location', () => require('@features/units/testing/fake-location'));

const ASK = "Tell me when it's back";

test('a member who asked is told once that a product is back, and Home says so until dismissed', async () => {
  const [unit, product] = [await club.addUnit(), await club.addProduct()];
  const [member, till] = [await club.addMember({ unit }), await club.addTill(unit)];
  const report = (quantity) => till.put('/till/stock', { items: [{ sku: product.sku, quantity }] });
  const listed = async (path) => (await member.get(path)).items;
  await report(0);
  await openApp(`/product/${product.id}`, { member });

  await screen.findByText(ASK);
  await goOffline();
  await tap(ASK);
  await screen.findByText('That was not saved');
  await goOnline();
  await club.setFaults({ method: 'PUT', path: '/stock-watches', dropReply: true });
  await tap(ASK);
  await screen.findByText(/we'll tell you here in the app/);

  await openApp('/');
  await screen.findByText('Harbour');
  expect(screen.queryByText(/Back in stock/)).toBeNull();
  await leaveApp();
  await report(12);
  await returnToApp();
  await waitFor(() => expect(screen.getAllByText('Back in stock at Harbour')).toHaveLength(2));
  await tap('Dismiss');
  await waitFor(async () => expect(await listed('/me/messages?include=back_in_stock')).toEqual([]));

  await tap(/Back in stock at Harbour/);
  await arriveAt(`/product/${product.id}`);
  await screen.findByText('In stock');
  await tap('Back');
  await tap(/^Dismiss: Paracetamol/);
  await waitFor(() => expect(screen.queryByText(/Back in stock/)).not.toBeOnTheScreen());
  expect(await listed('/me/stock-watches')).toEqual([]);
});

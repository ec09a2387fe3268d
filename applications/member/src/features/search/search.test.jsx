import { fireEvent, screen, within } from '@testing-library/react-native';
import { club, fillIn, goOffline, goOnline, leaveApp, openApp, returnToApp } from '@testing/app';

jest.mock('expo-location', () => require('@features/units/testing/fake-location'));

let home, product;

const setStock = (unit, level) =>
  club.admin.put('/admin/stock', { unitId: unit.id, items: [{ sku: product.sku, level }] });

beforeEach(async () => {
  home = await club.addUnit();
  product = await club.addProduct({
    name: 'AMOXICILLIN 500MG CAPSULE',
    requiresPrescription: true,
  });
  await setStock(home, 'out');
  await openApp('/search', { member: await club.addMember({ unit: home }) });
});

test('a misspelt drug that is out leads to the nearest unit that has it', async () => {
  await setStock(await club.addUnit({ name: 'Far', lat: 53 }), 'in_stock');
  await setStock(await club.addUnit({ name: 'Near', lat: 51.5 }), 'low');

  await fillIn('Search products', 'amoxicilin');
  await screen.findByText('Showing results for amoxicillin');
  fireEvent.press(await screen.findByText('Out of stock'));

  await screen.findByText('Nearest unit that has it');
  const names = screen
    .getAllByTestId('unit-stock')
    .map((card) => within(card).getByText(/^(Near|Harbour|Far)$/).props.children);
  expect(names).toEqual(['Near', 'Far']);
});

test('stock is read again on returning to the app', async () => {
  await fillIn('Search products', 'amox');
  await screen.findByText('Out of stock');
  await leaveApp();
  await setStock(home, 'in_stock');
  await returnToApp();
  expect(await screen.findByText('In stock')).toBeOnTheScreen();
});

test('offline it says so, and searches once the connection is back', async () => {
  await screen.findByText('Browse by category');
  await goOffline();
  await fillIn('Search products', 'amox');
  await screen.findByRole('heading', { name: "You're offline" });
  await goOnline();
  expect(await screen.findByText('Prescription required')).toBeOnTheScreen();
});

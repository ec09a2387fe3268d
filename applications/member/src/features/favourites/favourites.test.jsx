import { useSession } from '@shared/session/store';
import { screen, waitFor } from '@testing-library/react-native';
import { club, fillIn, goOffline, openApp, tap } from '@testing/app';

let member, product;

const savedOnServer = async () => (await member.get('/me/favourites')).items.map(({ id }) => id);

beforeEach(async () => {
  member = await club.addMember({ unit: await club.addUnit() });
  product = await club.addProduct();
});

test('acceptance 9: a bookmarked product is listed, and removing it shows the empty state', async () => {
  await openApp('/search', { member });
  await fillIn('Search products', 'paracetamol');
  await tap(/^Add Paracetamol/);
  await tap('Favourites');
  await screen.findByRole('heading', { name: 'Favourites' });
  expect(await screen.findByText('Paracetamol')).toBeOnTheScreen();

  await tap(/^Remove Paracetamol/);
  await screen.findByText('No favourites yet');
  expect(await savedOnServer()).toEqual([]);
});

test('quick taps reach the server in order, and the last one stands', async () => {
  await openApp(`/product/${product.id}`, { member });
  await club.setFaults({ method: 'DELETE', path: '/favourites', delayMs: 300 });
  await tap(/^Add Paracetamol/);
  await tap(/^Remove Paracetamol/);
  await tap(/^Add Paracetamol/);
  await waitFor(() => expect(useSession.getState().queryClient.isMutating()).toBe(0));
  expect(await savedOnServer()).toEqual([product.id]);
  expect(screen.getByRole('button', { name: /^Remove Paracetamol/ })).toBeOnTheScreen();
});

test('after a restart offline the list is still there, and a change queues nothing', async () => {
  await member.put(`/me/favourites/${product.id}`);
  await openApp('/favourites', { member });
  await screen.findByText('Paracetamol');
  await goOffline();

  await openApp('/favourites');
  await screen.findByText(/Updated at/);
  await tap(/^Remove Paracetamol/);
  await screen.findByText(/^Could not remove Paracetamol/);
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.queryByText(/Removed/)).toBeNull();
  expect(await screen.findByRole('button', { name: /^Remove Paracetamol/ })).toBeOnTheScreen();
  expect(await savedOnServer()).toEqual([product.id]);
});

test('a removal whose reply is lost shows as done, and can be undone', async () => {
  await member.put(`/me/favourites/${product.id}`);
  await openApp('/favourites', { member });
  await club.setFaults({ method: 'DELETE', path: '/favourites', dropReply: true });
  await tap(/^Remove Paracetamol/);
  await screen.findByText(/^Removed Paracetamol/);
  await tap(/^Undo: put back Paracetamol/);
  await screen.findByRole('button', { name: /^Remove Paracetamol/ });
  expect(await savedOnServer()).toEqual([product.id]);
  expect(screen.queryByText(/Could not/)).toBeNull();
});

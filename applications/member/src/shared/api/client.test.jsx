import { onlineManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { club, goOffline, goOnline, openApp, phone, tap } from '@testing/app';
import { AxiosError } from 'axios';
import { http } from './client';

const { timeout: TIMEOUT_MS } = http.defaults;

let member;

beforeEach(async () => {
  member = await club.addMember({ unit: await club.addUnit() });
  const partner = { category: 'Fitness', benefit: '20% off', instructions: 'Show your card.' };
  await club.admin.post('/admin/partners', { name: 'City Pool', ...partner });
});

test('a call that never answers shows loading, then after 15 s a retry that works', async () => {
  expect(TIMEOUT_MS).toBe(15_000);
  const hurry = http.interceptors.request.use((request) =>
    request.url === '/partners' ? { ...request, timeout: 1000 } : request,
  );
  await club.setFaults({ path: '/partners', timeout: true });
  await openApp('/partners', { member });
  await screen.findByRole('heading', { name: 'Partners' });
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(await screen.findByText(/took too long to answer/)).toBeOnTheScreen();

  http.interceptors.request.eject(hurry);
  await club.setFaults();
  await tap('Try again');
  expect(await screen.findByText('City Pool')).toBeOnTheScreen();
});

test('a timeout is not taken for being offline, though Android calls it a network error', async () => {
  const asAndroid = (request) =>
    new Promise((_, fail) => {
      const error = new AxiosError('Network Error', 'ERR_NETWORK', request);
      setTimeout(fail, 2 * request.timeout, error);
    });
  await expect(http.get('/club', { timeout: 20, adapter: asAndroid })).rejects.toMatchObject({
    kind: 'timeout',
  });
  expect(onlineManager.isOnline()).toBe(true);
});

test.each([
  [409, 'The list is being changed.', 'The list is being changed.'],
  [500, 'TypeError: x is undefined', 'Something went wrong on our side. Please try again.'],
])('a %i is put in words', async (status, message, shown) => {
  await club.setFaults({ path: '/partners', status, message });
  await openApp('/partners', { member });
  expect(await screen.findByText(shown)).toBeOnTheScreen();
});

test('offline, what was saved shows its age, and refreshes on reconnecting', async () => {
  await openApp('/partners', { member });
  await screen.findByText('City Pool');
  await goOffline();
  await openApp('/partners');
  expect(await screen.findByText(/Offline · Updated at/)).toBeOnTheScreen();
  expect(screen.getByText('City Pool')).toBeOnTheScreen();

  const [{ id }] = (await member.get('/partners')).items;
  await club.admin.patch(`/admin/partners/${id}`, { name: 'Lido' });
  await goOnline();
  expect(await screen.findByText('Lido')).toBeOnTheScreen();
  expect(screen.queryByText(/Updated at/)).toBeNull();
});

test('an unreachable server reads as offline, and is found again unprompted', async () => {
  await openApp('/profile', { member });
  await screen.findByText(member.email);
  // The network stays up as far as the phone knows; only the calls fail.
  phone.connected = false;
  await tap('Partners');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();

  phone.connected = true;
  await waitFor(() => expect(screen.getByText('City Pool')).toBeOnTheScreen());
});

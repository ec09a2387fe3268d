import { readdirSync } from 'node:fs';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { memberStorage } from '@shared/storage/member-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  arriveAt,
  club,
  currentPath,
  fillIn,
  goOffline,
  goOnline,
  leaveApp,
  openApp,
  phone,
  returnToApp,
  tap,
} from '@testing/app';
import { router } from 'expo-router';
import { memberKey, refreshMember, storeMember } from './member';
import { useSession } from './store';

const DAY_MS = 24 * 60 * 60_000;

let unit;
let member;

beforeEach(async () => {
  unit = await club.addUnit();
  member = await club.addMember({ unit, name: 'First Member' });
});

const everythingOnDisk = async () =>
  JSON.stringify([
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    [...phone.secureStore],
  ]);

async function signIn({ email, password }) {
  await fillIn('E-mail', email);
  await fillIn('Password', password);
  await tap('Sign in');
  await arriveAt('/');
}

async function signedInDaysAgo(days) {
  await club.moveClock({ now: Date.now() - days * DAY_MS });
  return club.addMember({ unit, name: 'Early Member' });
}

test('signed out, only the way in, the terms and reminders can be opened', async () => {
  const routes = readdirSync(path.join(__dirname, '../../../app'), { recursive: true })
    .filter((file) => /\.jsx$/.test(file) && !/(_layout|\+not-found)/.test(file))
    .map((file) => `/${file}`.replace(/\/\(tabs\)|\.jsx$/g, '').replace('[id]', 'x'))
    .map((route) => route.replace(/\/index$/, '') || '/');

  const open = [];
  for (const route of routes) {
    await openApp(route);
    if (currentPath() !== '/welcome' || route === '/welcome') open.push(route);
  }
  expect(open.sort()).toEqual([
    '/claim-card',
    '/contact',
    '/forgot-password',
    '/privacy-notice',
    '/register',
    '/reminder/new',
    '/reminder/x',
    '/reminders',
    '/sign-in',
    '/terms',
    '/welcome',
  ]);
});

test('a member whose home unit closes is asked to choose again', async () => {
  await openApp('/partners', { member });
  await screen.findByText('No partners yet');
  await leaveApp();
  await club.admin.patch(`/admin/units/${unit.id}`, { active: false });
  await returnToApp();
  await arriveAt('/choose-unit');
});

test('a 401 leads to Sign in, erases the cache and keeps a request that is in doubt', async () => {
  await openApp('/profile', { member });
  await screen.findByText('First Member');
  await memberStorage.set('in-doubt', 'key');
  await club.setFaults({ path: '/partners', status: 401, times: 1 });
  await tap('Partners');

  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
  expect(currentPath()).toBe('/sign-in');
  await waitFor(async () => expect(await everythingOnDisk()).not.toMatch(/First Member|eyJ/));

  await signIn(member);
  expect(await memberStorage.get('in-doubt')).toBe('key');
});

test("one member never sees another's cache, not even from a late answer", async () => {
  const second = await club.addMember({ unit, name: 'Second Member' });
  await (await club.addTill(unit)).sell(member, '120.00');
  await openApp('/', { member });
  await screen.findAllByText('$3.60');
  await memberStorage.set('recent', ['insulin']);
  const lateResponse = await member.get('/me');

  await tap('Profile');
  await tap('Sign out');
  await tap('Yes, sign out');
  await arriveAt('/welcome');
  await waitFor(async () =>
    expect(await everythingOnDisk()).not.toMatch(/First Member|3\.60|insulin|eyJ/),
  );

  await tap('Sign in');
  await signIn(second);
  await screen.findAllByText('$0.00');
  await goOffline();
  await act(async () => storeMember(lateResponse));
  await openApp('/');
  await screen.findAllByText('$0.00');
  expect(screen.queryByText(/First|3\.60/)).toBeNull();
  expect(await everythingOnDisk()).not.toContain(member.id);
});

test('an older answer never replaces a newer member, unless the server went back', async () => {
  const knownName = () => useSession.getState().queryClient.getQueryData(memberKey).name;
  await openApp('/profile', { member });
  await screen.findByText('First Member');
  const current = await member.get('/me');

  await act(async () => {
    const onItsWay = refreshMember();
    storeMember({ ...current, name: 'Newer', revision: current.revision + 1 });
    storeMember(current);
    await onItsWay;
  });
  expect(knownName()).toBe('Newer');

  await act(refreshMember);
  expect(knownName()).toBe('First Member');
});

test('a token that outlived a reinstall is dropped', async () => {
  phone.secureStore.set('session-token', member.token);
  await openApp();
  expect(currentPath()).toBe('/welcome');
  expect(phone.secureStore.size).toBe(0);
});

describe('as the token lapses', () => {
  test('nothing is asked 8 days before', async () => {
    await openApp('/', { member: await signedInDaysAgo(82) });
    await screen.findAllByText('$0.00');
    expect(screen.queryByText('Stay signed in')).toBeNull();
  });

  test('the prompt can be put off, and stays away after a restart', async () => {
    await openApp('/', { member: await signedInDaysAgo(84) });
    await tap('Later');
    await waitFor(() => expect(screen.queryByText('Stay signed in')).not.toBeOnTheScreen());
    await openApp('/');
    await screen.findAllByText('$0.00');
    expect(screen.queryByText('Stay signed in')).toBeNull();
  });

  test('signing in again renews it, and a mistyped password does not end it', async () => {
    const early = await signedInDaysAgo(84);
    await club.moveClock();
    await openApp('/', { member: early });
    await tap('Sign in again');
    await fillIn('Password', 'wrong horse');
    await tap('Sign in');
    await screen.findByText(/password is not right/);
    await fillIn('Password', early.password);
    await tap('Sign in');

    await arriveAt('/');
    expect(useSession.getState().expiresAt).toBeGreaterThan(Date.now() + 89 * DAY_MS);
    expect(phone.secureStore.get('session-token')).toBe(useSession.getState().token);
  });

  test('offline a lapsed token still shows the card; online it leads to Sign in', async () => {
    const early = await signedInDaysAgo(91);
    await openApp('/', { member: early });
    await screen.findAllByText('$0.00');
    await goOffline();
    await club.moveClock();

    await openApp('/');
    await act(async () => router.push('/card'));
    expect(await screen.findByLabelText(/^Member number/)).toBeOnTheScreen();

    await goOnline();
    await arriveAt('/sign-in');
  });
});

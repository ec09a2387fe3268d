import { arriveAt, club, currentPath, fillIn, goOffline, openApp, tap } from '@testing/app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';
import { api, http } from '@shared/api/client';
import { refreshMember } from '@shared/session/member';
import { addChain, ALPHABETICAL, expectListed } from './testing/chain';

jest.mock('expo-location', () => require('./testing/fake-location'));
jest.mock('@shared/hooks/useFontScale', () => ({ useFontScale: () => 1 }));

let units;
beforeEach(async () => {
  units = await addChain();
});

const expectOnHome = (name) =>
  waitFor(() => expect(screen.getByTestId('home-unit')).toHaveTextContent(new RegExp(name)));

async function openChooserFromHome() {
  const member = await club.addMember({ unit: units.abbey });
  await openApp('/', { member });
  await tap('Change unit');
  await expectListed(ALPHABETICAL);
  return member;
}

test('someone who quit before choosing comes back to it, and one tap leads to Home', async () => {
  const member = await club.addMember();
  await openApp('/', { member });
  await arriveAt('/choose-unit');
  await openApp('/');
  await fillIn('Search units', 'BRÍSTOL');
  await expectListed(['Wharf', 'Abbey', 'Barrow']);
  expect(screen.getByRole('heading', { name: /^Other units/ })).toBeOnTheScreen();
  await tap('Wharf');
  await arriveAt('/');
  expect((await member.get('/me')).homeUnitId).toBe(units.wharf.id);
});

test('a first choice that fails says so, and can be made again', async () => {
  await openApp('/choose-unit', { member: await club.addMember() });
  await club.setFaults({ method: 'PUT', status: 500 });
  await tap('Wharf');
  await screen.findByText('Your choice was not saved');
  await club.setFaults();
  await tap('Wharf');
  await expectOnHome('Wharf');
});

test('a change shows before the server has it, even over an answer that still names the old unit', async () => {
  const member = await openChooserFromHome();
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  const { put } = api;
  jest.spyOn(api, 'put').mockImplementationOnce((...call) => held.then(() => put(...call)));
  await tap('Wharf');
  await expectOnHome('Wharf');
  await act(refreshMember);
  expect(screen.queryByText('Abbey')).toBeNull();
  expect((await member.get('/me')).homeUnitId).toBe(units.abbey.id);
  letThrough();
  await screen.findByText('Wharf is now your home unit.');
});

test('a failure puts the old unit back and says so', async () => {
  await openChooserFromHome();
  await club.admin.patch(`/admin/units/${units.wharf.id}`, { active: false });
  await tap('Wharf');
  await screen.findByText('Your home unit is still Abbey');
  expect(screen.getByText('Wharf has closed. Choose another unit.')).toBeOnTheScreen();
  await expectOnHome('Abbey');
});

test('a dropped reply is not taken for a failure, and the toast undoes the change', async () => {
  const member = await openChooserFromHome();
  await club.setFaults({ method: 'PUT', dropReply: true, times: 1 });
  await tap('Wharf');
  await screen.findByText('Wharf is now your home unit.');
  await expectOnHome('Wharf');
  await tap('Undo');
  await screen.findByText('Abbey is your home unit again.');
  await expectOnHome('Abbey');
  expect((await member.get('/me')).homeUnitId).toBe(units.abbey.id);
});

test('an open Home learns that its unit has closed, and prompts a new choice', async () => {
  await openApp('/', { member: await club.addMember({ unit: units.abbey }) });
  await expectOnHome('Abbey');
  await screen.findByText('Up to date');
  await club.admin.patch(`/admin/units/${units.abbey.id}`, { active: false });
  await arriveAt('/choose-unit');
  await screen.findByText('Abbey has closed');
  await expectListed(['Barrow', 'Wharf']);
});

test('without an open home unit, the card, vouchers and Reminders are within reach, offline too', async () => {
  const member = await club.addMember({ unit: units.abbey });
  await (await club.addTill(units.abbey)).sell(member, '200.00');
  const { code } = await member.post('/me/vouchers', { cashbackAmount: '5.00' });
  await club.admin.patch(`/admin/units/${units.abbey.id}`, { active: false });
  await openApp('/', { member });
  await tap('Vouchers');
  await screen.findByText('$5.00');
  await waitFor(async () =>
    expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain(code),
  );

  await goOffline();
  await openApp('/');
  await tap('My card');
  await arriveAt('/card');
  await tap('Back');
  await tap('Reminders');
  await arriveAt('/reminders');
  await act(async () => router.navigate('/'));
  await arriveAt('/choose-unit');
  await tap('Vouchers');
  await tap(/\$5\.00/);
  await waitFor(() => expect(currentPath()).toMatch(/^\/voucher\//));
});

describe('after a restart', () => {
  beforeEach(async () => {
    await openChooserFromHome();
    await waitFor(async () => expect(await AsyncStorage.getItem('units:v1:index')).not.toBeNull());
  });

  test('the list and the home unit work offline', async () => {
    await goOffline();
    await openApp('/');
    await expectOnHome('Abbey');
    await tap('Change unit');
    await expectListed(ALPHABETICAL);
    await screen.findByText(/Offline · Updated at/);
    await tap('Wharf');
    await screen.findByText('Your home unit is still Abbey');
  });

  test('an unchanged list is not sent again', async () => {
    const get = jest.spyOn(http, 'get');
    await openApp('/units');
    await expectListed(ALPHABETICAL);
    const call = get.mock.calls.findIndex(([path]) => path === '/units');
    expect((await get.mock.results[call].value).status).toBe(304);
    get.mockRestore();
  });
});

test('iOS shows a map, and Android without a key shows the plot', async () => {
  await openApp('/units', { member: await club.addMember({ unit: units.abbey }) });
  await expectListed(ALPHABETICAL);
  // The map is deferred, so it may follow the list.
  await waitFor(() => {
    const pins = screen.UNSAFE_queryAllByType('Marker').map((pin) => pin.props.title);
    const plots = screen.queryAllByLabelText(/A plot of where/).length;
    expect({ pins, plots }).toEqual(
      Platform.OS === 'ios' ? { pins: ['Abbey', 'Wharf'], plots: 0 } : { pins: [], plots: 1 },
    );
  });
});

test("a unit's page has the week, a call, the maps app, and sets it as home", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const member = await club.addMember({ unit: units.abbey });
  await openApp(`/units/${units.wharf.id}`, { member });
  expect(await screen.findAllByText(/^8:00\sAM–9:00\sPM$/)).toHaveLength(7);

  await tap('Call Wharf');
  expect(openURL).toHaveBeenLastCalledWith('tel:01174960000');
  openURL.mockRejectedValue(new Error('No app'));
  await tap('Open in maps: Wharf');
  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining('51.4485,-2.5985'));
  await screen.findByText('No maps app opened. The address is 1 Quay Street, Bristol.');

  await tap('Set as home unit');
  await screen.findByText('Wharf is now your home unit.');
  expect((await member.get('/me')).homeUnitId).toBe(units.wharf.id);
});

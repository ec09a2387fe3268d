import { act, screen, waitFor } from '@testing-library/react-native';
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
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { fakeCamera, resetCamera, showCode } from './testing/fake-camera';

jest.mock('expo-location', () => require('@features/units/testing/fake-location'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

let member;

beforeEach(async () => {
  resetCamera();
  member = await club.addMember({ unit: await club.addUnit() });
});

async function scan(type, text) {
  await waitFor(() => expect(fakeCamera.view).not.toBeNull());
  await act(async () => showCode(type, text));
}

test('each kind of code opens its product once, and closes the camera', async () => {
  const packs = [
    ['3400930128954', 'datamatrix', '10AB12\u001d010340093012895417280630'],
    ['0036000291452', 'upc_a', '036000291452'],
    ['04252614', 'upc_e', '04252614'],
  ];
  await openApp('/search', { member });
  for (const [barcode, type, text] of packs) {
    const product = await club.addProduct({ barcode });
    await tap('Scan a pack');
    await scan(type, text);
    await arriveAt(`/product/${product.id}`);
    await waitFor(() => expect(fakeCamera.view).toBeNull());
    await tap('Back');
    await arriveAt('/search');
  }
});

test('a code that finds nothing says why, and scanning goes on', async () => {
  await club.addProduct({ name: 'Another medicine', sku: '96385074' });
  for (const name of ['Calma old pack', 'Calma new pack']) {
    await club.addProduct({ name, barcode: '3400930128954' });
  }
  await openApp('/scan', { member });
  await scan('datamatrix', 'not a product');
  await screen.findByText('That code names no product');
  await scan('ean8', '96385074');
  await screen.findByText('No product has the barcode 96385074');

  await goOffline();
  await scan('ean13', '3400930128954');
  await screen.findByText(/You're offline/);
  await goOnline();
  await tap('Try again');
  await arriveAt('/search');
  expect(await screen.findAllByText(/^Calma/)).toHaveLength(2);
});

test('without the camera it says what to do, and starts once it can', async () => {
  fakeCamera.allows = false;
  await openApp('/scan', { member });
  if (Platform.OS === 'android') await tap('Allow the camera');
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await leaveApp();
  Object.assign(fakeCamera, { permission: 'granted', inUse: true });
  await returnToApp();
  await screen.findByText('The camera did not start');
  fakeCamera.inUse = false;
  await tap('Try again');
  await tap('Turn the light on');
  expect(fakeCamera.view.enableTorch).toBe(true);
});

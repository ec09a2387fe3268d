import AsyncStorage from '@react-native-async-storage/async-storage';
import released from '@shared/storage/testing/saved-by-1.0.0.json';
import { loadList, saveCheckedAt, saveList } from './saved-list';

const MEGABYTE = 1024 * 1024;

const unitNumbered = (number) => ({
  id: `0198c5f2-7a10-7000-8000-${String(number).padStart(12, '0')}`,
  code: `F${number}`,
  name: `Farmácia São João ${number}`,
  displayName: `Farmácia São João ${number}${number % 3 ? '' : ', Newmarket'}`,
  postcode: 'CB8 8EQ',
  services: number % 2 ? [] : ['Parking'],
  address: `Unit ${number}, The Old Market Shopping Centre, Newmarket, CB8 8EQ`,
  city: 'Newmarket',
  lat: number % 7 ? 52.244797 : null,
  lng: number % 7 ? 0.405598 : null,
  phone: '01632 960000',
  timeZone: 'Europe/London',
  hours:
    number % 5
      ? [1, 2, 3, 4, 5].map((day) => ({ day, open: `08:${10 + (number % 50)}`, close: '18:00' }))
      : null,
  specialHours: number % 9 ? [] : [{ date: '2027-12-25', spans: [], note: 'Christmas' }],
  active: true,
});
const listOf = (count, etag) => ({
  units: Array.from({ length: count }, (_, index) => unitNumbered(index)),
  etag,
  checkedAt: 1,
});

async function storedSizes() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => Buffer.byteLength(value));
}

test("a national chain comes back whole, and fits Android's storage", async () => {
  const list = listOf(12_000, 'a');
  await saveList(list);
  await saveCheckedAt(2);
  expect(await loadList()).toEqual({ ...list, checkedAt: 2 });
  const sizes = await storedSizes();
  expect(Math.max(...sizes)).toBeLessThan(MEGABYTE);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(3 * MEGABYTE);
});

test('a list that would crowd out the balance is not kept, nor is the one that it replaces', async () => {
  await saveList(listOf(10, 'a'));
  await saveList(listOf(25_000, 'b'));
  await saveCheckedAt(2);
  expect(await loadList()).toBeNull();
});

test('a list from 1.0.0 opens, and is then fetched whole for the fields that it lacks', async () => {
  await AsyncStorage.multiSet(Object.entries(released.storage));
  const { units, etag } = await loadList();
  expect(units[0]).toMatchObject({ name: 'Harbour', displayName: 'Harbour', services: [] });
  expect(etag).toBeNull();
});

test('parts of two versions are never mixed', async () => {
  await saveList(listOf(1500, 'a'));
  const olderPart = await AsyncStorage.getItem('units:v1:part:1');
  await saveList(listOf(1500, 'b'));
  await AsyncStorage.setItem('units:v1:part:1', olderPart);
  expect(await loadList()).toBeNull();
});

import { nearestFirst } from '../distance';
import { createSearch, rowsAt, searchOf } from './find-units';

const UNITS = ['Mill Lane', 'Old Mill', 'Κοσμάς', '東京駅前'].map((name, lat) => ({
  name,
  address: '',
  city: '',
  lat,
  lng: 0,
}));
const FROM_THE_NORTH = nearestFirst(UNITS, { lat: 50, lng: 0 });
const names = (indexes) => rowsAt(FROM_THE_NORTH, indexes).map(({ unit }) => unit.name);

test.each([
  ['MIL', ['Old Mill', 'Mill Lane']],
  ['mill o', ['Old Mill']],
  ['ill', []],
  ['𝐌𝐢𝐥', ['Old Mill', 'Mill Lane']],
  ['ΚΟΣΜ', ['Κοσμάς']],
  ['駅前', ['東京駅前']],
])('%j finds the same, nearest first, whether pasted or typed', (query, expected) => {
  expect(names(createSearch(UNITS).find(query))).toEqual(expected);

  const { find } = createSearch(UNITS);
  [...query].forEach((_, count, keys) => find(keys.slice(0, count).join('')));
  expect(names(find(query))).toEqual(expected);
});

test('a search gives the same results however its text was reached', () => {
  const all = ['São Paulo', 'Santos', 'Paulínia'];
  const { find } = createSearch(all.map((city) => ({ name: 'Club', address: '1 Way', city })));
  const cities = (query) =>
    find(query)
      .map((index) => all[index])
      .join();
  expect(['s', 'sao p', 'sa', 'san', 'paul', ''].map(cities)).toEqual([
    'São Paulo,Santos',
    'São Paulo',
    'São Paulo,Santos',
    'Santos',
    'São Paulo,Paulínia',
    'São Paulo,Santos,Paulínia',
  ]);
});

test('once a long list is prepared, a key on any screen reads no unit', () => {
  const readName = jest.fn((number) => (number % 2 ? 'Mill' : 'Quay'));
  const units = Array.from({ length: 1000 }, (_, number) =>
    Object.defineProperty({ address: '', city: '' }, 'name', { get: () => readName(number) }),
  );
  jest.useFakeTimers();
  searchOf(units).prepare();
  jest.runAllTimers();
  jest.useRealTimers();

  readName.mockClear();
  expect(searchOf(units).find('Qu')).toHaveLength(500);
  expect(readName).not.toHaveBeenCalled();
});

import { nearestFirst } from '../distance';
import { matchingRows, prepareSearch, searchOf } from './find-units';
import { filtersFor } from './unit-filters';

const namesOf = (units) => units.map(({ name }) => name);

test('a street comes before a town, and equal matches stay nearest first', () => {
  const units = [
    ['South', '1 Mill Lane', 'Bath'],
    ['North', '2 Mill Lane', 'Bath'],
    ['Town', '3 High Street', 'Mill'],
    ['Other', '4 High Street', 'Bath'],
  ].map(([name, address, city], lat) => ({ name, address, city, lat, lng: 0 }));
  const rows = matchingRows(nearestFirst(units, { lat: 50, lng: 0 }), searchOf(units).find('mill'));
  expect(namesOf(rows.map(({ unit }) => unit))).toEqual(['North', 'South', 'Town']);
});

test('once a long list is prepared, a key on any screen reads no unit', () => {
  const readName = jest.fn((number) => (number % 2 ? 'Mill' : 'Quay'));
  const units = Array.from({ length: 1000 }, (_, number) =>
    Object.defineProperty({ address: '', city: '' }, 'name', { get: () => readName(number) }),
  );
  jest.useFakeTimers();
  prepareSearch(searchOf(units));
  jest.runAllTimers();
  jest.useRealTimers();

  readName.mockClear();
  expect(searchOf(units).find('Qu').scores.filter(Boolean)).toHaveLength(500);
  expect(readName).not.toHaveBeenCalled();
});

test('the filters are those that some unit passes, each service once', () => {
  const units = [
    {
      name: 'Day',
      hours: [{ day: 0, open: '09:00', close: '20:00' }],
      services: ['Delivery', 'Parking'],
    },
    { name: 'Night', hours: [{ day: 5, open: '19:00', close: '02:00' }], services: ['PARKING'] },
    { name: 'Unknown', hours: null, services: [] },
  ];
  const passing = filtersFor(units)
    .slice(1)
    .map(({ label, keeps }) => [label, ...namesOf(units.filter(keeps))]);
  expect(passing).toEqual([
    ['Open Sundays', 'Day'],
    ['Open late', 'Night'],
    ['Parking', 'Day', 'Night'],
    ['Delivery', 'Day'],
  ]);
  expect(filtersFor(units.slice(2)).map(({ label }) => label)).toEqual(['Open now']);
});

import { metresBetween, nearestFirst } from './distance';
import { isInView, placeIn, regionAround, unitsToDraw } from './map/region';
import { mapsUrl, phoneUrl } from './unit-links';
import { formatDistance } from './unit-text';

const at = (lat, lng) => ({ lat, lng });

test('distance is along the globe, and units without a position come last', () => {
  expect(metresBetween(at(0, 179.5), at(0, -179.5))).toBeCloseTo(111_195, 0);
  expect(metresBetween(at(90, 0), at(-90, 0))).toBeCloseTo(20_015_087, 0);
  const units = [at(null, null), at(2, 0), at(0, 0), at(1, 0)];
  const order = (origin) => nearestFirst(units, origin).map(({ unit }) => unit.lat);
  expect(order(at(0, 0))).toEqual([0, 1, 2, null]);
  expect(order(null)).toEqual([null, 2, 0, 1]);
});

test.each([
  [0, { miles: false }, '50 m'],
  [430, { miles: false }, '450 m'],
  [980, { miles: false }, '1 km'],
  [2460, { miles: false }, '2.5 km'],
  [1_234_000, { miles: false }, '1,234 km'],
  [10, { miles: true }, '0.1 mi'],
  [20_000, { miles: true }, '12 mi'],
  [300, { miles: false, approximate: true }, 'About 1 km'],
])('%d metres with %j reads %s', (metres, options, text) => {
  expect(formatDistance(metres, options).replace('\u00a0', ' ')).toBe(text);
});

test.each([
  ['(626) 555-0101', 'tel:6265550101'],
  ['+44 (0)117 496 0000 ext. 12', 'tel:+441174960000'],
  ['0117 496 0000 / 0117 496 0001', 'tel:01174960000'],
  ['ask in store', null],
])('calling %s', (phone, url) => expect(phoneUrl({ phone })).toBe(url));

test("a unit's name stays text in a maps link, and its address serves without a position", () => {
  const unit = { name: 'A&B (North)', address: '1 Way #2', city: 'Bath', ...at(51.4, -2.4) };
  expect(mapsUrl(unit, 'android')).toBe('geo:0,0?q=51.4,-2.4(A%26B%20%28North%29)');
  expect(mapsUrl({ ...unit, ...at(null, null) }, 'ios')).toBe(
    'https://maps.apple.com/?q=1%20Way%20%232%2C%20Bath',
  );
});

test('a region holds its places, across the date line too', () => {
  const fiji = [at(-16.8, 179.9), at(-16.7, -179.9)];
  const region = regionAround([...fiji, at(null, null)]);
  expect(region.longitudeDelta).toBeLessThan(1);
  expect(fiji.map((place) => isInView(placeIn(region, place)))).toEqual([true, true]);
});

test('the map draws only what is in view, and thins a crowd', () => {
  const crowd = Array.from({ length: 10_000 }, (_, index) =>
    at((index % 100) / 10, Math.floor(index / 100) / 10),
  );
  const grid = { columns: 5, rows: 4 };
  expect(unitsToDraw(crowd, regionAround(crowd), grid)).toHaveLength(20);
  expect(unitsToDraw(crowd, regionAround([at(5, 5)]), grid)).toEqual([at(5, 5)]);
});

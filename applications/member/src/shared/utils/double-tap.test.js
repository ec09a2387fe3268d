import { isStrayTap } from './double-tap';

const LONG_AGO = 60_000;
const touch = (pageX, timestamp) => ({ nativeEvent: { pageX, pageY: 300, timestamp } });

beforeEach(() => {
  isStrayTap(undefined, 'a keyboard', LONG_AGO);
  isStrayTap(touch(100, 1000), 'Change unit', LONG_AGO);
});

test.each([
  ['on what has taken its place', true, touch(108, 1250), 'a card', LONG_AGO],
  ['on what a slow reply has just brought', true, touch(100, 4000), 'a card', 80],
  ['on the same control', false, touch(100, 1100), 'Change unit', LONG_AGO],
  ['on a neighbour', false, touch(144, 1100), 'All units', LONG_AGO],
  ['after time to look', false, touch(100, 1700), 'a card', 600],
  ['by a screen reader', false, { nativeEvent: {} }, 'a card', 0],
])('a second tap %s is stray: %s', (_, stray, ...press) => {
  expect(isStrayTap(...press)).toBe(stray);
});

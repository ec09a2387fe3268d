import fc from 'fast-check';
import { expect, test } from 'vitest';
import { timeOf } from './calendar.js';
import { describeSpans, parseDayText } from './day-text.js';

test.each([
  ['08:30-13:00,14:00-17:30', '08:30-13:00 14:00-17:30'],
  ['9:00 - 17:30', '09:00-17:30'],
  ['19:00 - 2:00', '19:00-02:00'],
  ['09:00\u00a0–\u00a012:00; 14h to 18h30', '09:00-12:00 14:00-18:30'],
  ['9.00-12.00\n13.00-24:00', '09:00-12:00 13:00-00:00'],
  ['12am-12pm & 2pm - 5:30 PM', '00:00-12:00 14:00-17:30'],
  ['09:00:00-17:00:00', '09:00-17:00'],
  ['24H', '00:00-00:00'],
  ['CLOSED', ''],
])('reads %j', (text, expected) => {
  expect(
    parseDayText(text)
      .map(({ open, close }) => `${open}-${close}`)
      .join(' '),
  ).toBe(expected);
});

test.each([
  '09:00-13:00:14:00-18:00',
  '9-5',
  '09:00',
  '09:60-17:00',
  '08:00-25:00',
  '24:00-02:00',
  '13pm-2pm',
  'open',
  ',',
  '',
])('refuses %j', (text) => expect(parseDayText(text)).toBeNull());

test('reads back whatever it writes', () => {
  const time = fc.integer({ min: 0, max: 1439 }).map(timeOf);
  const property = fc.property(fc.array(fc.record({ open: time, close: time })), (spans) => {
    expect(parseDayText(describeSpans(spans).join(', '))).toEqual(spans);
  });
  fc.assert(property, { seed: 830, numRuns: 300 });
});

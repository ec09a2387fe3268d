import fc from 'fast-check';
import { expect, test } from 'vitest';
import { timeOf } from './calendar.js';
import { DAY_TEXT_HINT, parseDayText, toDayText } from './day-text.js';

test.each([
  ['08:30-13:00,14:00-17:30', '08:30-13:00 14:00-17:30'],
  ['9:00 - 17:30', '09:00-17:30'],
  ['19:00 - 2:00', '19:00-02:00'],
  ['09:00\u00a0–\u00a012:00; 14h to 18h30', '09:00-12:00 14:00-18:30'],
  ['9.00-12.00\n13.00-24:00', '09:00-12:00 13:00-00:00'],
  ['12am-12pm & 2pm - 5:30 PM', '00:00-12:00 14:00-17:30'],
  ['09:00:00-17:00:00', '09:00-17:00'],
  ['9:00 AM – 1:00 PM, 2:00 – 6:00 PM', '09:00-13:00 14:00-18:00'],
  ['9:00 AM – 1:00 PM, 6:00 – 9:00 PM', '09:00-13:00 18:00-21:00'],
  ['9-5:30pm', '09:00-17:30'],
  ['12:00 - 6:00 PM', '12:00-18:00'],
  ['09:00-05:30', '09:00-05:30'],
  ['24H', '00:00-00:00'],
  ['CLOSED', ''],
])('reads %j', (text, expected) => {
  expect(
    parseDayText(text)
      .spans.map(({ open, close }) => `${open}-${close}`)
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
])('refuses %j', (text) => expect(parseDayText(text)).toEqual({ problem: DAY_TEXT_HINT }));

test.each([
  ['9:00-5:30', '09:00–17:30', '09:00–05:30'],
  ['9:00-1:00, 2:00-6:00', '09:00–13:00, 14:00–18:00', '09:00–01:00, 02:00–06:00'],
  ['2:00-6:00', '14:00–18:00', '02:00–06:00'],
  ['8:00 - 10:00 PM', '08:00–22:00', '20:00–22:00'],
  ['10:00-10:00', '10:00–22:00', '10:00am–10:00am'],
])('refuses %j with both readings, each of which it then takes', (text, ...readings) => {
  const { problem } = parseDayText(text);
  expect(problem).toContain(`"${readings[0]}" or "${readings[1]}"`);
  for (const reading of readings) expect(parseDayText(reading).spans).toBeDefined();
});

test('reads back whatever it writes', () => {
  const time = fc.integer({ min: 0, max: 1439 }).map(timeOf);
  const property = fc.property(fc.array(fc.record({ open: time, close: time })), (spans) => {
    spans.sort((a, b) => a.open.localeCompare(b.open));
    expect(parseDayText(toDayText(spans))).toEqual({ spans });
  });
  fc.assert(property, { seed: 830, numRuns: 2000 });
});

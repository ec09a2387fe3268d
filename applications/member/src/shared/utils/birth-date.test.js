import { dateInWords, datePartOrder } from './birth-date';

test.each([
  ['en-US', 'month day year'],
  ['en-GB', 'day month year'],
  ['pt-BR', 'day month year'],
  ['ar-EG', 'day month year'],
  ['th-TH', 'day month year'],
  ['fa-IR', 'year month day'],
  ['ja-JP', 'year month day'],
])('%s writes %s', (locale, order) => {
  expect(datePartOrder(locale).join(' ')).toBe(order);
});

test('the month is a word, so that day and month cannot be mistaken', () => {
  expect(dateInWords('1956-03-04', 'en-US')).toBe('March 4, 1956');
  expect(dateInWords('1956-03-04', 'en-GB')).toBe('4 March 1956');
});

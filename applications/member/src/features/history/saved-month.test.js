import { savedMonth } from './saved-month';

const row = (date) => ({ id: date, date });
const pages = (dates, nextCursor = 'more') => ({ pages: [{ items: dates.map(row), nextCursor }] });
const pick = (month, whole, older) =>
  savedMonth({ whole, older }, month, (date) => date.slice(0, 7));
const SAVED = ['2027-03-02', '2027-01-20'];

test('a month is complete if the saved pages reach past it, or to the end', () => {
  expect(pick('2027-03', pages(SAVED))).toEqual({ items: [row('2027-03-02')], complete: true });
  expect(pick('2027-02', pages(SAVED))).toEqual({ items: [], complete: true });
  expect(pick('2027-01', pages(SAVED)).complete).toBe(false);
  expect(pick('2027-01', pages(SAVED, null)).complete).toBe(true);
});

test("the month's own older copy adds only what lies beyond the saved pages", () => {
  const older = pages(['2027-01-25', '2027-01-20', '2027-01-05']);
  expect(pick('2027-01', pages(SAVED), older).items).toEqual(['2027-01-20', '2027-01-05'].map(row));
});

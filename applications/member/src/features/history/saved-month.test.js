import { savedMonth } from './saved-month';

const row = (date) => ({ id: date, date });
const copy = (dataUpdatedAt, dates, nextCursor) => ({
  dataUpdatedAt,
  data: { pages: [{ items: dates.map(row), nextCursor }] },
});
const SAVED = ['2027-03-02', '2027-01-20'];
const pick = (month, { whole = copy(2, SAVED, 'more'), older = {} } = {}) =>
  savedMonth({ whole, older }, month, (date) => date.slice(0, 7));

test('a month is complete if the saved pages reach past it, or to the end', () => {
  expect(pick('2027-03')).toMatchObject({ items: [row('2027-03-02')], incomplete: false });
  expect(pick('2027-02')).toMatchObject({ items: [], incomplete: false });
  expect(pick('2027-01')).toMatchObject({ items: [row('2027-01-20')], incomplete: true });
  expect(pick('2027-01', { whole: copy(2, SAVED) }).incomplete).toBe(false);
  expect(pick('2026-12')).toBeNull();
});

test("the month's own copy adds what lies beyond the saved pages, and its age with it", () => {
  const older = copy(1, ['2027-01-25', '2027-01-20', '2027-01-05']);
  expect(pick('2027-01', { older })).toEqual({
    items: ['2027-01-20', '2027-01-05'].map(row),
    dataUpdatedAt: 1,
    incomplete: false,
  });
});

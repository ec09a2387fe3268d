import { clubDates } from './club-dates';

test('a row is dated in the month that it is filed under', () => {
  const instant = '2027-02-01T02:30:00Z';
  const dates = clubDates('Pacific/Marquesas');
  expect([dates.month(instant), dates.day(instant)]).toEqual(['2027-01', 'Jan 31, 2027']);
  expect(dates.timestamp(instant)).toMatch(/^Jan 31, 2027.*GMT-9:30$/);
  expect(clubDates('Nowhere/Known').month(instant)).toBe('2027-02');
});

test.each([
  ['2027-03-10T03:01:00Z', 'today'],
  ['2027-03-10T02:59:00Z', 'yesterday'],
  ['2027-03-09T02:59:00Z', 'Mar 8, 2027'],
])('%s is "%s" just after midnight on 10 March in São Paulo', (instant, day) => {
  expect(clubDates('America/Sao_Paulo').recentDay(instant, '2027-03-10T03:05:00Z')).toBe(day);
});

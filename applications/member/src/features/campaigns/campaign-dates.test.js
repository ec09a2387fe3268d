import { describeEnd } from './campaign-dates';

const endingAt = (localTime) => describeEnd({ endsAt: new Date(localTime).toISOString() });

test('the end names the last day on which the campaign runs, or else the time too', () => {
  expect(endingAt('2027-01-08T00:00')).toBe('Jan 7, 2027');
  expect(endingAt('2027-01-08T23:59')).toBe('Jan 8, 2027');
  expect(endingAt('2027-01-08T09:00')).toMatch(/^Jan 8, 2027, 9:00\sAM$/);
});

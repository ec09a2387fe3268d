import { monthsOfMembership } from './months';

const months = (joinedAt, now, zone) => monthsOfMembership(joinedAt, Date.parse(now), zone);

test('months follow the club: 02:30 UTC on 1 February is still January in São Paulo', () => {
  const [joined, now] = ['2026-12-31T02:30:00Z', '2027-02-01T02:30:00Z'];
  expect(months(joined, now, 'America/Sao_Paulo')).toEqual(['2027-01', '2026-12', '2026-11']);
  expect(months(joined, now, 'UTC')).toEqual(['2027-02', '2027-01', '2026-12']);
});

test('starting on the 31st skips no short month', () => {
  expect(months('2027-03-02T12:00:00Z', '2027-03-02T12:00:00Z', 'UTC')).toEqual([
    '2027-03',
    '2027-02',
    '2027-01',
  ]);
});

test('a phone whose clock is behind still offers a month', () => {
  expect(months('2027-03-31T12:00:00Z', '2026-01-01T00:00:00Z', 'UTC')).toEqual(['2027-03']);
});

test('a sale dated before joining has its month', () => {
  const joined = '2027-01-06T12:00:00Z';
  expect(months(joined, joined, 'UTC')).toEqual(['2027-01', '2026-12']);
});

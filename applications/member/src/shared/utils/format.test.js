import {
  formatAgo,
  formatCalendarDate,
  formatMoney,
  formatMonth,
  formatPoints,
  formatTimeOfDay,
} from './format';

test.each([
  ['3.60', 'USD', {}, '$3.60'],
  ['1234.50', 'BRL', {}, 'R$1,234.50'],
  ['-3.60', 'USD', { signed: true }, '-$3.60'],
  ['3.60', 'USD', { signed: true }, '+$3.60'],
  ['0.00', 'USD', { signed: true }, '$0.00'],
  ['3.60', undefined, {}, '3.60'],
])('%s in %s reads right', (amount, currency, options, shown) => {
  expect(formatMoney(amount, currency, options)).toBe(shown);
});

test('dates and times without a zone are shown as they are written', () => {
  expect(formatCalendarDate('2027-01-01')).toBe('Jan 1, 2027');
  expect(formatMonth('2026-12')).toBe('December 2026');
  expect(formatTimeOfDay('00:05')).toMatch(/^12:05\sAM$/);
});

test('counts agree with their nouns', () => {
  expect([1, 1200].map(formatPoints)).toEqual(['1 point', '1,200 points']);
  const agesMs = [-5000, 59_000, 60_000, 2 * 3_600_000, 60 * 3_600_000];
  expect(agesMs.map((age) => formatAgo(0, age))).toEqual([
    'just now',
    'just now',
    '1 minute ago',
    '2 hours ago',
    '2 days ago',
  ]);
});

import { createSearch, prepareSearch } from './find-units';

const rowsNamed = (names) => names.map((name) => ({ unit: { name, address: '', city: '' } }));
const names = (rows) => rows.map(({ unit }) => unit.name);

test.each([
  ['MIL', ['Mill Lane', 'Old Mill']],
  ['mill o', ['Old Mill']],
  ['ill', []],
  ['𝐌𝐢𝐥', ['Mill Lane', 'Old Mill']],
  ['ΚΟΣΜ', ['Κοσμάς']],
  ['駅前', ['東京駅前']],
])('%j finds the same whether pasted or typed', (query, expected) => {
  const rows = rowsNamed(['Mill Lane', 'Old Mill', 'Κοσμάς', '東京駅前']);
  expect(names(createSearch(rows)(query))).toEqual(expected);

  const search = createSearch(rows);
  [...query].forEach((_, count, keys) => search(keys.slice(0, count).join('')));
  expect(names(search(query))).toEqual(expected);
});

test('once a long list is prepared, a first key reads none of it', () => {
  jest.useFakeTimers();
  let reads = 0;
  const rows = Array.from({ length: 1000 }, (_, number) => {
    const unit = { name: number % 2 ? 'Mill' : 'Quay', address: '', city: '' };
    return {
      get unit() {
        reads += 1;
        return unit;
      },
    };
  });
  const search = createSearch(rows);
  prepareSearch(search);
  jest.runAllTimers();
  jest.useRealTimers();

  reads = 0;
  expect(search('Q')).toHaveLength(500);
  expect(reads).toBe(0);
});

import { describeMatch, describeNoResults, describeRelated } from './result-text';

const at = (...levels) => levels.map((level) => ({ availability: { level } }));
const search = { text: 'zinc', category: 'Skin', inStock: true };

test.each([
  [undefined, /^Nothing for “zinc”\. Check the spelling/],
  [{ filter: 'category', items: at('in_stock') }, /in Skin\. Other categories have results/],
  [{ filter: 'inStock', items: at('out', 'out') }, /2 products: Harbour is out of them/],
  [{ filter: 'inStock', items: at('unknown') }, /1 product: we don't know whether Harbour has it/],
  [{ filter: 'inStock', items: at('out', 'unknown') }, /2 products: none is known to be/],
  [{ filter: 'inStock', items: at('out'), nextCursor: 'more' }, /some products: none is known/],
])('no results, hidden by %j', (hiddenBy, expected) => {
  expect(describeNoResults({ search, hiddenBy }, 'Harbour')).toMatch(expected);
});

test('related results name what was left out, and their cards a wrong strength', () => {
  expect(describeRelated({ search, leftOut: ['gillette', 'sugar free'] }).title).toBe(
    'Left out of the search: “gillette”, “sugar free”',
  );
  expect(describeRelated({ search, leftOut: [] }).title).toBe('Related to “zinc”');
  const items = [{ match: 'related' }];
  expect(describeMatch({ items, missingStrength: '5 mg' })).toBe('Related, other strength');
  expect(describeMatch({ items: [{ match: 'exact' }] })).toBeUndefined();
});

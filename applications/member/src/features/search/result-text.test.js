import { describeMatch, describeNoResults, describeRelated } from './result-text';

const at = (...levels) => levels.map((level) => ({ availability: { level } }));
const search = { text: 'zinc', category: 'Skin', inStock: true };

test.each([
  [undefined, /^Nothing for “zinc”\. Check the spelling/],
  [{ filter: 'category', items: at('in_stock') }, /in Skin, but there is in another category/],
  [{ filter: 'inStock', items: at('out', 'out') }, /is out of stock at Harbour/],
  [{ filter: 'inStock', items: at('unknown') }, /don't know whether Harbour has/],
  [{ filter: 'inStock', items: at('out', 'unknown') }, /Nothing that matches is known to be/],
  [{ filter: 'inStock', items: at('out'), nextCursor: 'more' }, /Nothing that matches is known/],
])('no results, hidden by %j', (hiddenBy, expected) => {
  expect(describeNoResults({ search, hiddenBy }, 'Harbour')).toMatch(expected);
});

test('related results name what was left out, and their cards a wrong strength', () => {
  expect(describeRelated({ search, leftOut: ['gillette', 'sugar free'] }).title).toBe(
    'No match for “gillette”, “sugar free”',
  );
  expect(describeRelated({ search, leftOut: [] }).title).toBe('Related to “zinc”');
  const items = [{ match: 'related' }];
  expect(describeMatch({ items, missingStrength: '5 mg' })).toBe('Related, other strength');
  expect(describeMatch({ items: [{ match: 'exact' }] })).toBeUndefined();
});

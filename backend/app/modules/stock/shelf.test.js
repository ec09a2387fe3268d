import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LEVELS, newestBy, pack } from './levels.js';
import { Shelf } from './shelf.js';

test('a shelf holds the newest record of each product, in whatever portions they came', () => {
  const record = fc.record({
    product: fc.nat(8),
    level: fc.constantFrom(...LEVELS),
    updatedAt: fc.integer({ min: -2, max: 2 }),
  });
  const portion = fc.array(record).map((records) => records.sort((a, b) => a.product - b.product));
  fc.assert(
    fc.property(fc.array(portion), (portions) => {
      const shelf = portions.reduce((held, records) => held.with(records), new Shelf());
      const newest = newestBy('product', portions.flat());
      expect(shelf.products).toHaveLength(newest.size);
      for (const [product, one] of newest) expect(shelf.packedOf(product)).toBe(pack(one));
    }),
    { seed: 1 },
  );
});

import { z } from 'zod';
import { earningResponse } from '#modules/programme';
import { atUnitQuery, availabilityResponse, foundProductResponse } from '#modules/stock';
import { encodeCursor, pageQuery, pageResponse } from '#platform/http/paging';
import { optionalText } from '#shared/schemas/fields';
import { MAX_INGREDIENT_LENGTH, MAX_SEARCH_LENGTH } from '#shared/schemas/product';
import { MAX_SHOWN_EARLY } from './select-page.js';

const MAX_CURSOR_LENGTH = 8 * MAX_SHOWN_EARLY;

// Product numbers travel as the steps between them, which are shorter.
export function encodeSearchCursor({ score, after, early }) {
  const sorted = Int32Array.from(early).sort();
  const steps = Array.from(sorted, (number, at) => number - (sorted[at - 1] ?? 0));
  return encodeCursor([score, after, steps]);
}

const searchCursor = z
  .tuple([z.int(), z.int().nullable(), z.array(z.int()).max(MAX_SHOWN_EARLY)])
  .transform(([score, after, steps]) => {
    let number = 0;
    return { score, after, early: steps.map((step) => (number += step)) };
  });

export const searchQuery = pageQuery(searchCursor, MAX_CURSOR_LENGTH).extend({
  ...atUnitQuery.shape,
  q: optionalText(MAX_INGREDIENT_LENGTH)
    .default('')
    .describe(
      `Leave it out to browse. Only a product's whole ingredient may exceed ${MAX_SEARCH_LENGTH} characters.`,
    ),
  category: optionalText(200).optional(),
  inStock: z
    .stringbool({ truthy: ['true', '1'], falsy: ['false', '0', ''] })
    .optional()
    .describe('Only what the unit has, low stock included'),
});

export const searchResponse = pageResponse(foundProductResponse).extend({
  searchedFor: z.string().optional().describe('The query as it was corrected'),
  missingStrength: z.string().optional().describe('The strength that no product has, as typed'),
  leftOut: z.array(z.string()).optional().describe('The words that related results do not match'),
  didYouMean: z.array(z.string()).optional().describe('Whole queries to offer, best first'),
  advice: z
    .enum(['pharmacist', 'doctor'])
    .optional()
    .describe('Whom to ask about a complaint. With `doctor` there are no products.'),
});

export const categoriesResponse = pageResponse(
  z.object({ name: z.string(), productCount: z.int() }),
);

export const productDetailResponse = foundProductResponse.extend({
  earning: earningResponse.describe('What one earns now at the unit, at its list price'),
  stock: z.array(availabilityResponse.extend({ unitId: z.string() })),
  alternatives: z
    .array(foundProductResponse)
    .describe('If it is out: the same medicine, in stock and without a prescription'),
});

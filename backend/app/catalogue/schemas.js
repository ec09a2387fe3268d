import { z } from 'zod';
import { decimalAnswer } from '#backend/http/answers';
import { pageQuery } from '#backend/http/paging';
import { availabilityAnswer } from '#backend/stock/schemas';
import { optionalText } from '#shared/schemas/fields';
import { MAX_SEARCH_LENGTH, productFields } from '#shared/schemas/product';

export const productChanges = z.object(productFields).partial();

export const newProduct = productChanges.extend({
  sku: productFields.sku,
  name: productFields.name,
  price: productFields.price,
});

export const productListQuery = pageQuery(z.int()).extend({
  q: optionalText(MAX_SEARCH_LENGTH).default(''),
  category: optionalText(200).optional(),
  active: z.stringbool().optional(),
});

/** An empty `unitId` counts as none. */
export const atUnitQuery = z.object({
  unitId: optionalText(64).optional().describe("Defaults to the member's home unit"),
});

const productAnswer = z.object({
  id: z.string(),
  sku: z.string(),
  barcode: z.string().nullable(),
  name: z.string(),
  strength: z.string().nullable().describe('The strength as it stands in the name'),
  category: z.string(),
  description: z.string(),
  activeIngredient: z.string(),
  price: decimalAnswer,
  imageUrls: z.array(z.string()),
  requiresPrescription: z.boolean(),
});

export const adminProductAnswer = productAnswer.extend({ active: z.boolean() });

export const foundProductAnswer = productAnswer.extend({
  availability: availabilityAnswer,
  match: z.enum(['exact', 'spelling', 'other_strength']),
});

export const productDetailAnswer = foundProductAnswer.extend({
  stock: z.array(availabilityAnswer.extend({ unitId: z.string() })),
});

import { z } from 'zod';
import { decimalResponse } from '#platform/http/responses';
import { productFields } from '#shared/schemas/product';

export const productChanges = z.object(productFields).partial();

export const newProduct = productChanges.extend({
  sku: productFields.sku,
  name: productFields.name,
  price: productFields.price,
});

export const productResponse = z.object({
  id: z.string(),
  sku: z.string(),
  barcode: z.string().nullable(),
  name: z.string(),
  strength: z.string().nullable().describe('The strength as it stands in the name'),
  packSize: z.string().nullable().describe('Such as "28 tablets", from the name or description'),
  category: z.string(),
  description: z.string(),
  activeIngredient: z.string(),
  price: decimalResponse,
  imageUrls: z.array(z.string()),
  requiresPrescription: z.boolean(),
  rewards: z.boolean().describe('False puts it outside rewards, as an excluded category also does'),
});

export const adminProductResponse = productResponse.extend({ active: z.boolean() });

import { z } from 'zod';
import { productResponse } from '#modules/catalogue';
import { instantResponse } from '#platform/http/responses';
import { id, instant, optionalText, text } from '#shared/schemas/fields';
import { LEVELS, NO_LEVEL } from './levels.js';

export const MAX_STOCK_ITEMS = 10_000;

const item = z
  .object({
    sku: text(64, 'Give an SKU.'),
    quantity: z.number('A quantity is a number.').nullish(),
    level: z.enum(LEVELS, 'A level is in_stock, low or out.').nullish(),
    updatedAt: instant.nullish(),
  })
  .refine(({ quantity, level }) => quantity != null || level != null, NO_LEVEL);

export const stockUpdate = z.object({
  items: z.array(item).max(MAX_STOCK_ITEMS, 'Send at most 10,000 items at a time.'),
});

export const adminStockUpdate = stockUpdate.extend({ unitId: id });

export const stockUpdateResponse = z.object({
  updated: z.int().describe('Products whose level was taken. An older update is not counted.'),
  unknownSkus: z.array(z.string()),
});

export const availabilityResponse = z.object({
  level: z.enum([...LEVELS, 'unknown']),
  updatedAt: instantResponse.nullable(),
});

/** An empty `unitId` counts as none. */
export const atUnitQuery = z.object({
  unitId: optionalText(64).optional().describe("Defaults to the member's home unit"),
});

export const foundProductResponse = productResponse.extend({
  availability: availabilityResponse,
  match: z.enum(['exact', 'spelling', 'other_strength', 'related']),
});

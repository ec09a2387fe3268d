import { z } from 'zod';
import { foundProductResponse } from '#modules/stock';
import { instantResponse } from '#platform/http/responses';

export const watchResponse = z.object({
  product: foundProductResponse.describe('With its availability at the watched unit'),
  unit: z.object({ id: z.string(), name: z.string() }),
  back: z.boolean().describe('Whether the unit has the product now, low stock included'),
});

export const stockMessageResponse = z.object({
  id: z.string(),
  productId: z.string(),
  title: z.string(),
  body: z.string(),
  sentAt: instantResponse.describe('When the unit last reported the stock'),
});

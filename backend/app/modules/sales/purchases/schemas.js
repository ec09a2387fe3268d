import { z } from 'zod';
import { voucherResponse } from '#modules/loyalty';
import { pageQuery } from '#platform/http/paging';
import { decimalResponse, instantResponse } from '#platform/http/responses';
import { id, month } from '#shared/schemas/fields';

export const purchasesQuery = pageQuery(z.tuple([z.int(), id])).extend({ month: month.optional() });

export const figuresResponse = z.object({
  subtotal: decimalResponse,
  discount: decimalResponse.describe('What the points voucher took off'),
  discountLost: decimalResponse.describe('What a fixed voucher was worth beyond that'),
  cashbackUsed: decimalResponse,
  total: decimalResponse.describe('What is left to pay'),
  pointsEarned: z.int(),
  cashbackEarned: decimalResponse,
});

export const saleResponse = figuresResponse.extend({
  id: z.string(),
  memberId: z.string(),
  unitId: z.string(),
  receiptId: z.string(),
  date: instantResponse,
  items: z.array(
    z.object({
      productId: z.string().nullable(),
      sku: z.string().nullable(),
      name: z.string(),
      qty: z.int(),
      unitPrice: decimalResponse,
      requiresPrescription: z.boolean(),
    }),
  ),
  voucherIds: z.array(z.string()),
});

export const returnResponse = z.object({
  refund: decimalResponse.describe('The money to hand back'),
  pointsReversed: z.int(),
  cashbackReversed: decimalResponse.describe('Cashback earned that was taken back'),
  cashbackRestored: decimalResponse.describe('Cashback spent that went back to the balance'),
});

export const purchaseResponse = saleResponse.extend({
  unitName: z.string(),
  returned: z.enum(['none', 'part', 'whole']),
});

export const purchaseDetailResponse = purchaseResponse.extend({
  vouchers: z.array(
    voucherResponse
      .pick({ id: true, title: true, source: true, kind: true, value: true })
      .extend({ amountUsed: decimalResponse }),
  ),
  returns: z.array(
    returnResponse.extend({
      id: z.string(),
      date: instantResponse,
      unitName: z.string(),
      items: z.array(z.object({ name: z.string(), qty: z.int() })),
    }),
  ),
});

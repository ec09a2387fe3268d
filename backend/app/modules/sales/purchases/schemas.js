import { z } from 'zod';
import { voucherResponse } from '#modules/loyalty';
import { earningResponse } from '#modules/programme';
import { pageQuery } from '#platform/http/paging';
import { decimalResponse, instantResponse } from '#platform/http/responses';
import { id, month } from '#shared/schemas/fields';

export const purchasesQuery = pageQuery(z.tuple([z.int(), id])).extend({ month: month.optional() });

export const figuresResponse = z.object({
  subtotal: decimalResponse.describe("After the lines' own discounts"),
  discount: decimalResponse.describe('What the points voucher took off'),
  discountLost: decimalResponse.describe('What a fixed voucher was worth beyond that'),
  cashbackUsed: decimalResponse,
  total: decimalResponse.describe('What is left to pay'),
  pointsEarned: z.int(),
  cashbackEarned: decimalResponse,
});

const lineResponse = z.object({
  productId: z.string().nullable(),
  sku: z.string().nullable(),
  name: z.string(),
  qty: z.int(),
  unitPrice: decimalResponse,
  discount: decimalResponse.optional().describe("The till's own discount off the whole line"),
  requiresPrescription: z.boolean(),
});

export const saleResponse = figuresResponse.extend({
  id: z.string(),
  memberId: z.string(),
  unitId: z.string(),
  receiptId: z.string(),
  date: instantResponse,
  items: z.array(lineResponse),
  voucherIds: z.array(z.string()),
});

export const voidedSaleResponse = saleResponse.extend({ voidedAt: instantResponse });

export const returnResponse = z.object({
  refund: decimalResponse.describe('The money to hand back'),
  pointsReversed: z.int(),
  cashbackReversed: decimalResponse.describe('Cashback earned that was taken back'),
  cashbackRestored: decimalResponse.describe('Cashback spent that went back to the balance'),
  cashbackShortfall: decimalResponse.describe('Cashback taken back that had already been spent'),
  withheld: decimalResponse.describe('The part of the shortfall that was kept out of the refund'),
});

export const purchaseResponse = saleResponse.extend({
  items: z.array(
    lineResponse.required().extend({
      paid: decimalResponse.describe('What was left to pay for the line, after vouchers'),
      earning: earningResponse.describe("The line's share of what the sale earned, as sold"),
    }),
  ),
  unitName: z.string(),
  returned: z.enum(['none', 'part', 'whole']),
  refunded: decimalResponse.describe('The money that its returns handed back'),
  pointsKept: z.int().describe('Earned on the goods that were kept'),
  cashbackKept: decimalResponse.describe('Earned on the goods that were kept'),
  addedByStaff: z.boolean().describe('A missed receipt'),
  vouchers: z.array(
    voucherResponse
      .pick({ id: true, title: true, source: true, kind: true, value: true, pointsCost: true })
      .extend(voucherResponse.pick({ change: true, discountLost: true, pointsRefund: true }).shape)
      .extend({ amountUsed: decimalResponse }),
  ),
  returns: z.array(
    returnResponse.extend({
      id: z.string(),
      date: instantResponse,
      unitName: z.string(),
      pointsExpired: z.int().describe('Not taken back, because they had already expired'),
      items: z.array(z.object({ name: z.string(), qty: z.int() })),
    }),
  ),
});

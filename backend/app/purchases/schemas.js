import { z } from 'zod';
import { decimalAnswer, instantAnswer } from '#backend/http/answers';
import { pageQuery } from '#backend/http/paging';
import { voucherAnswer } from '#backend/vouchers/schemas';
import { id, month } from '#shared/schemas/fields';

export const purchasesQuery = pageQuery(z.tuple([z.int(), id])).extend({ month: month.optional() });

export const figuresAnswer = z.object({
  subtotal: decimalAnswer,
  discount: decimalAnswer.describe('What the points voucher took off'),
  discountLost: decimalAnswer.describe('What a fixed voucher was worth beyond that'),
  cashbackUsed: decimalAnswer,
  total: decimalAnswer.describe('What is left to pay'),
  pointsEarned: z.int(),
  cashbackEarned: decimalAnswer,
});

export const saleAnswer = figuresAnswer.extend({
  id: z.string(),
  memberId: z.string(),
  unitId: z.string(),
  receiptId: z.string(),
  date: instantAnswer,
  items: z.array(
    z.object({
      productId: z.string().nullable(),
      sku: z.string().nullable(),
      name: z.string(),
      qty: z.int(),
      unitPrice: decimalAnswer,
      requiresPrescription: z.boolean(),
    }),
  ),
  voucherIds: z.array(z.string()),
});

export const returnAnswer = z.object({
  refund: decimalAnswer.describe('The money to hand back'),
  pointsReversed: z.int(),
  cashbackReversed: decimalAnswer.describe('Cashback earned that was taken back'),
  cashbackRestored: decimalAnswer.describe('Cashback spent that went back to the balance'),
});

export const purchaseAnswer = saleAnswer.extend({
  unitName: z.string(),
  returned: z.enum(['none', 'part', 'whole']),
});

export const purchaseDetailAnswer = purchaseAnswer.extend({
  vouchers: z.array(
    voucherAnswer
      .pick({ id: true, title: true, source: true, kind: true, value: true })
      .extend({ amountUsed: decimalAnswer }),
  ),
  returns: z.array(
    returnAnswer.extend({
      id: z.string(),
      date: instantAnswer,
      unitName: z.string(),
      items: z.array(z.object({ name: z.string(), qty: z.int() })),
    }),
  ),
});

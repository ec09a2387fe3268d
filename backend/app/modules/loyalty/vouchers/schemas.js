import { z } from 'zod';
import { pageQuery } from '#platform/http/paging';
import { decimalResponse, instantResponse } from '#platform/http/responses';
import { recordFilter } from '#platform/record-search';
import { toDecimal } from '#shared/money';
import { id, money } from '#shared/schemas/fields';
import { MIN_CASHBACK_VOUCHER_CENTS } from '#shared/voucher-limits';
import { CANCEL_REASONS } from './end-voucher.js';

const status = z.enum(
  ['active', 'used', 'expired', 'cancelled'],
  'Give a status: active, used, expired or cancelled.',
);

export const voucherRequest = z
  .object({
    typeId: id,
    pointsCost: z.int().describe('The cost that the member confirmed. Another cost is refused.'),
    terms: z
      .object({
        kind: z.enum(['percent', 'fixed']),
        value: money,
        validityDays: z.int(),
        minPurchase: money,
        unitId: id.nullable().default(null),
      })
      .describe('The terms that the member confirmed. Other terms are refused.'),
    cashbackAmount: money.refine(
      (cents) => cents >= MIN_CASHBACK_VOUCHER_CENTS,
      `Use at least ${toDecimal(MIN_CASHBACK_VOUCHER_CENTS)} of cashback.`,
    ),
  })
  .partial()
  .refine(
    ({ typeId, cashbackAmount }) => (typeId === undefined) !== (cashbackAmount === undefined),
    'Give either typeId or cashbackAmount.',
  );

const byNumberAndId = pageQuery(z.tuple([z.int(), id]));

export const vouchersQuery = byNumberAndId.extend({
  status: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(status).max(4))
    .optional()
    .describe('One status, or several with commas between'),
});

export const voucherTypesQuery = byNumberAndId.extend(recordFilter);

const termsResponse = z.object({
  id: z.string(),
  title: z.string(),
  kind: z.enum(['percent', 'fixed']),
  value: decimalResponse,
  pointsCost: z.int(),
  minPurchase: decimalResponse,
  unitId: z.string().nullable(),
  unitName: z.string().nullable(),
});

export const voucherTypeResponse = termsResponse.extend({
  validityDays: z.int(),
  active: z.boolean(),
  unitClosed: z.boolean().describe('Its unit has closed, so it is not on offer'),
});

export const voucherResponse = termsResponse.extend({
  memberId: z.string(),
  typeId: z.string().nullable(),
  source: z.enum(['points', 'cashback']),
  code: z.string().regex(/^[A-HJ-NP-Z2-9]{10}$/),
  status,
  createdAt: instantResponse,
  expiresAt: instantResponse,
  usedAt: instantResponse.nullable(),
  usedAtUnitName: z.string().nullable(),
  purchaseId: z.string().nullable(),
  saleVoided: z
    .boolean()
    .describe('Its sale was voided, and it was refunded, not made active again'),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  amountUsed: decimalResponse.nullable().describe('Once used: what it took off the purchase'),
  change: decimalResponse.nullable().describe('Once used: cashback that went back to the balance'),
  discountLost: decimalResponse.nullable().describe("Once used: a fixed voucher's lost excess"),
  pointsRefund: z
    .object({
      points: z.int().describe('Reach the balance'),
      expired: z.int().describe('Do not, because they are past their date'),
    })
    .nullable()
    .describe('While active, what cancelling would give back; later, what was given back'),
});

import { z } from 'zod';
import { decimalAnswer, instantAnswer } from '#backend/http/answers';
import { pageQuery } from '#backend/http/paging';
import { id, money, optionalText, text } from '#shared/schemas/fields';
import { CANCEL_REASONS } from './end-voucher.js';

const status = z.enum(
  ['active', 'used', 'expired', 'cancelled'],
  'Give a status: active, used, expired or cancelled.',
);

export const voucherRequest = z
  .object({
    typeId: id,
    pointsCost: z.int().describe('The cost that the member confirmed. Another cost is refused.'),
    cashbackAmount: money.refine((cents) => cents >= 100, 'Use at least 1.00 of cashback.'),
  })
  .partial()
  .refine(
    ({ typeId, cashbackAmount }) => (typeId === undefined) !== (cashbackAmount === undefined),
    'Give either typeId or cashbackAmount.',
  );

export const retryHeaders = z.looseObject({
  'idempotency-key': text(255, 'The Idempotency-Key is empty.').optional(),
});

const byNumberAndId = pageQuery(z.tuple([z.int(), id]));

export const vouchersQuery = byNumberAndId.extend({
  status: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(status).max(4))
    .optional()
    .describe('One status, or several with commas between'),
});

export const voucherTypesQuery = byNumberAndId.extend({
  q: optionalText(200).default(''),
  active: z.stringbool().optional(),
});

const termsAnswer = z.object({
  id: z.string(),
  title: z.string(),
  kind: z.enum(['percent', 'fixed']),
  value: decimalAnswer,
  pointsCost: z.int(),
  minPurchase: decimalAnswer,
  unitId: z.string().nullable(),
  unitName: z.string().nullable(),
});

export const voucherTypeAnswer = termsAnswer.extend({ validityDays: z.int(), active: z.boolean() });

export const voucherAnswer = termsAnswer.extend({
  memberId: z.string(),
  typeId: z.string().nullable(),
  source: z.enum(['points', 'cashback']),
  code: z.string().regex(/^[A-HJ-NP-Z2-9]{10}$/),
  status,
  createdAt: instantAnswer,
  expiresAt: instantAnswer,
  usedAt: instantAnswer.nullable(),
  usedAtUnitName: z.string().nullable(),
  purchaseId: z.string().nullable(),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
});

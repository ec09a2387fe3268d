import { z } from 'zod';
import { decimalAnswer, instantAnswer } from '#backend/http/answers';
import { pageQuery } from '#backend/http/paging';
import { voucherAnswer } from '#backend/vouchers/schemas';
import { toCents } from '#shared/money';
import { id, month, text } from '#shared/schemas/fields';
import { REASONS } from './reasons.js';

const wallet = z.enum(['points', 'cashback'], 'Choose points or cashback.');

export const ledgerQuery = pageQuery(z.tuple([z.int(), z.int()])).extend({
  month: month.optional(),
  wallet: wallet.optional(),
});

export const writeOffsQuery = pageQuery(z.tuple([z.int(), id]));

const NOT_AN_AMOUNT = 'Enter an amount such as 50, -50 or 3.60.';
const LARGEST_ADJUSTMENT = 10_000_000;

export const adjustment = z
  .object({
    wallet,
    amount: z
      .union([z.string(), z.number()], NOT_AN_AMOUNT)
      .transform(toCents)
      .pipe(z.int(NOT_AN_AMOUNT))
      .refine((hundredths) => hundredths !== 0, 'Enter an amount other than zero.')
      .refine(
        (hundredths) => Math.abs(hundredths) <= LARGEST_ADJUSTMENT * 100,
        `Adjust by at most ${LARGEST_ADJUSTMENT}.`,
      ),
    reason: text(200, 'Give a reason. The member will read it.'),
  })
  .transform((body) => (body.wallet === 'points' ? { ...body, amount: body.amount / 100 } : body))
  .refine(({ amount }) => Number.isInteger(amount), {
    path: ['amount'],
    error: 'Points are whole numbers.',
  });

export const entryAnswer = z.object({
  id: z.string(),
  memberId: z.string(),
  kind: z.enum([
    'points_earn',
    'points_spend',
    'cashback_earn',
    'cashback_spend',
    'points_expire',
    'adjustment',
  ]),
  wallet,
  reason: z.enum(REASONS),
  amount: z.string().regex(/^-?\d+(\.\d{2})?$/),
  description: z.string().describe('The entry in plain words'),
  note: z.string().nullable(),
  purchaseId: z.string().nullable(),
  voucherId: z.string().nullable(),
  createdAt: instantAnswer,
});

export const balancesAnswer = z.object({
  revision: z.int(),
  pointsBalance: z.int(),
  cashbackBalance: decimalAnswer,
  cashbackEarnedTotal: decimalAnswer,
});

export const overviewAnswer = balancesAnswer.extend({
  cashbackHeld: decimalAnswer.describe('In active cashback vouchers'),
  pointsHeld: z.int().describe('What the active points vouchers cost'),
  latestEarning: z
    .object({
      purchaseId: z.string(),
      unitName: z.string(),
      date: instantAnswer,
      points: z.int(),
      cashback: decimalAnswer,
    })
    .nullable(),
  nextExpiry: z.object({ points: z.int(), expiresAt: instantAnswer }).nullable(),
  activeVouchers: z.array(voucherAnswer),
});

export const cashbackSummaryAnswer = z.object({
  revision: z.int(),
  earned: decimalAnswer,
  adjusted: decimalAnswer.describe('By administrators; may be negative'),
  spent: decimalAnswer,
  held: decimalAnswer,
  balance: decimalAnswer.describe('earned + adjusted − spent − held'),
  months: z.array(z.object({ month, earned: decimalAnswer })),
});

export const liabilitiesAnswer = z.object({
  points: z.int().describe('In balances above zero'),
  pointsHeld: z.int().describe('In active vouchers'),
  pointsDebt: z.int().describe('Owed to the club by balances below zero'),
  pointsWrittenOff: z.int(),
  cashback: decimalAnswer,
  cashbackHeld: decimalAnswer,
  cashbackDebt: decimalAnswer,
  cashbackWrittenOff: decimalAnswer,
});

export const writeOffAnswer = z.object({
  id: z.string(),
  cause: z.enum(['account_deleted', 'return_after_deletion']),
  points: z.int(),
  cashback: decimalAnswer,
  receiptId: z.string().nullable(),
  createdAt: instantAnswer,
});

import { z } from 'zod';
import { pageQuery } from '#platform/http/paging';
import { decimalResponse, instantResponse } from '#platform/http/responses';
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

export const entryResponse = z.object({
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
  createdAt: instantResponse,
});

export const statementLineResponse = entryResponse.extend({
  balance: entryResponse.shape.amount.describe("The wallet's balance after this entry"),
  receiptId: z.string().nullable(),
  voided: z.boolean().describe('Whether the sale of that receipt was voided'),
});

export const balancesResponse = z.object({
  revision: z.int(),
  pointsBalance: z.int(),
  cashbackBalance: decimalResponse,
  cashbackEarnedTotal: decimalResponse,
});

export const liabilitiesResponse = z.object({
  points: z.int().describe('In balances above zero'),
  pointsHeld: z.int().describe('In active vouchers'),
  pointsDebt: z.int().describe('Owed to the club by balances below zero'),
  pointsWrittenOff: z.int(),
  cashback: decimalResponse,
  cashbackHeld: decimalResponse,
  cashbackDebt: decimalResponse,
  cashbackWrittenOff: decimalResponse,
});

export const writeOffResponse = z.object({
  id: z.string(),
  cause: z.enum(['account_deleted', 'return_after_deletion']),
  points: z.int(),
  cashback: decimalResponse,
  receiptId: z.string().nullable(),
  createdAt: instantResponse,
});

import { z } from 'zod';
import { balancesResponse, voucherResponse } from '#modules/loyalty';
import { decimalResponse, instantResponse } from '#platform/http/responses';
import { month } from '#shared/schemas/fields';

export const overviewResponse = balancesResponse.extend({
  cashbackHeld: decimalResponse.describe('In active cashback vouchers'),
  pointsHeld: z.int().describe('What the active points vouchers cost'),
  latestEarning: z
    .object({
      purchaseId: z.string(),
      unitName: z.string(),
      date: instantResponse,
      points: z.int(),
      cashback: decimalResponse,
    })
    .nullable(),
  nextExpiry: z.object({ points: z.int(), expiresAt: instantResponse }).nullable(),
  activeVouchers: z.array(voucherResponse),
});

export const cashbackSummaryResponse = z.object({
  revision: z.int(),
  earned: decimalResponse,
  adjusted: decimalResponse.describe('By administrators; may be negative'),
  spent: decimalResponse,
  held: decimalResponse,
  balance: decimalResponse.describe('earned + adjusted − spent − held'),
  months: z.array(z.object({ month, earned: decimalResponse })),
});

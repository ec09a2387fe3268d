import { z } from 'zod';
import { balancesResponse, voucherResponse } from '#modules/loyalty';
import { decimalResponse, instantResponse } from '#platform/http/responses';
import { month } from '#shared/schemas/fields';

export const overviewResponse = balancesResponse.extend({
  cashbackHeld: decimalResponse.describe('In active cashback vouchers'),
  pointsHeld: z.int().describe('What the active points vouchers cost'),
  latestChange: z
    .object({
      date: instantResponse,
      movements: z.array(
        z.object({
          reason: z.string().describe("The ledger's"),
          label: z.string().describe('A few words to follow the amount'),
          cashback: decimalResponse,
          points: z.int(),
        }),
      ),
    })
    .nullable()
    .describe('What last moved either balance, whatever its kind, in signed amounts'),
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
  revokedVouchers: z
    .array(voucherResponse)
    .describe('Cancelled by the club and not the member, until they would have expired'),
});

const breakdownOf = (amount) =>
  z.object({
    purchases: amount.describe('Earned at the till, before returns and voids'),
    missedReceipts: amount.describe('Earned on receipts that staff added'),
    carriedOver: amount.describe("An earlier scheme's total earned, or its balance of points"),
    returns: amount,
    voids: amount,
    adjusted: amount,
    spent: amount,
    held: amount,
    balance: amount.describe('The sum of all the other lines, which are signed'),
  });

export const cashbackSummaryResponse = z.object({
  revision: z.int(),
  earned: decimalResponse,
  adjusted: decimalResponse.describe('By administrators, or repaid from refunds; may be negative'),
  spent: decimalResponse,
  held: decimalResponse,
  balance: decimalResponse.describe('earned + adjusted − spent − held'),
  months: z.array(z.object({ month, earned: decimalResponse })),
  breakdown: z.object({
    cashback: breakdownOf(decimalResponse).extend({
      spentEarlier: decimalResponse.describe('In an earlier scheme'),
      withheld: decimalResponse.describe('Kept from refunds, to repay cashback already spent'),
    }),
    points: breakdownOf(z.int()).extend({ expired: z.int() }),
  }),
});

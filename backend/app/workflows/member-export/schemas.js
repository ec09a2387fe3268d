import { z } from 'zod';
import { entryResponse, voucherResponse } from '#modules/loyalty';
import { memberResponse } from '#modules/members';
import { purchaseResponse, voidedSaleResponse } from '#modules/sales';
import { decimalResponse, instantResponse } from '#platform/http/responses';

const savedProduct = z.looseObject({
  sku: z.string().nullable(),
  name: z.string(),
  createdAt: instantResponse,
});

export const exportResponse = z.object({
  exportedAt: instantResponse,
  currency: z.string(),
  member: memberResponse,
  consent: z.object({ termsVersion: z.int(), acceptedAt: instantResponse }).nullable(),
  cashbackEarnedInEarlierScheme: decimalResponse,
  purchases: z.array(purchaseResponse),
  voidedSales: z.array(voidedSaleResponse),
  pointLots: z.array(
    z.object({ points: z.int(), expiresAt: instantResponse, purchaseId: z.string().nullable() }),
  ),
  ledger: z.array(entryResponse),
  vouchers: z.array(voucherResponse.partial({ code: true })),
  favourites: z.array(savedProduct),
  stockWatches: z.array(savedProduct),
  messages: z.array(z.object({ title: z.string(), sentAt: instantResponse.nullable() })),
  staffActions: z.array(z.object({ action: z.string(), createdAt: instantResponse })),
});

import { z } from 'zod';
import { pageQuery } from '#platform/http/paging';
import { decimalResponse, instantResponse } from '#platform/http/responses';

export const versionsQuery = pageQuery(z.tuple([z.int(), z.int()]));

export const programmeResponse = z.object({
  pointsPerUnit: z.number(),
  cashbackPercent: z.number(),
  prescriptionsEarn: z.boolean(),
  cashbackPaysPrescriptions: z.boolean(),
  excludedCategories: z.array(z.string()),
});

export const versionResponse = programmeResponse.extend({
  id: z.string(),
  startsAt: instantResponse.nullable().describe('Null for the first version'),
  changedBy: z.string().nullable().describe("An e-mail address, or null for a server's settings"),
});

export const categoryResponse = z.object({ name: z.string(), productCount: z.int() });

export const earningResponse = z.object({
  points: z.int(),
  cashback: decimalResponse,
  pointsPerUnit: z.number().describe('With the multiplier'),
  pointsMultiplier: z.int().describe('0 for goods that do not earn'),
  cashbackPercent: z.number(),
  campaign: z.string().nullable().describe('The title of a campaign that raised a rate'),
  noEarningReason: z.enum(['outside_rewards', 'prescription', 'nothing_to_pay']).nullable(),
  cashbackPays: z.boolean().describe('Whether cashback can pay for these goods'),
});

import { z } from 'zod';
import { foundProductResponse } from '#modules/stock';
import { pageQuery } from '#platform/http/paging';
import { instantResponse } from '#platform/http/responses';
import { recordFilter } from '#platform/record-search';
import { id } from '#shared/schemas/fields';

export const campaignPage = pageQuery(z.tuple([z.int(), id]));

export const campaignSearch = campaignPage.extend(recordFilter);

export const campaignResponse = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable().describe('A path on this server, or a whole address'),
  startsAt: instantResponse,
  endsAt: instantResponse,
  earlyAccessUntil: instantResponse.nullable(),
  membersFirst: z.boolean().describe('True until `earlyAccessUntil`'),
  unitIds: z.array(z.string()).describe('Empty when every unit takes part'),
  productIds: z.array(z.string()),
  pointsMultiplier: z.int().describe('1 when it leaves points as they are'),
  cashbackPercent: z.number().nullable().describe('The rate to which it raises cashback'),
});

const unit = z.object({ id: z.string(), name: z.string(), address: z.string(), city: z.string() });

export const campaignDetailResponse = campaignResponse.extend({
  units: z.array(unit),
  products: z.array(foundProductResponse),
});

export const adminCampaignResponse = campaignResponse.extend({
  active: z.boolean(),
  stage: z.enum(['scheduled', 'running', 'ended', 'inactive', 'units_closed']),
  sentAt: instantResponse.nullable(),
  sentCount: z.int(),
});

export const adminCampaignDetailResponse = adminCampaignResponse.extend({
  units: z.array(unit.extend({ active: z.boolean() })),
  products: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      requiresPrescription: z.boolean(),
      active: z.boolean(),
    }),
  ),
});

export const sendingResponse = z.object({
  recipients: z.int().describe('Members who got the message, or who would get it now'),
  sentAt: instantResponse.nullable(),
});

export const campaignMessageResponse = z.object({
  id: z.string(),
  campaignId: z.string(),
  title: z.string(),
  body: z.string(),
  sentAt: instantResponse,
});

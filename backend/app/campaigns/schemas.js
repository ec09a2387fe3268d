import { z } from 'zod';
import { recordFilter } from '#backend/back-office/record-filter';
import { foundProductAnswer } from '#backend/catalogue/schemas';
import { instantAnswer } from '#backend/http/answers';
import { pageQuery } from '#backend/http/paging';
import { id } from '#shared/schemas/fields';

export const campaignPage = pageQuery(z.tuple([z.int(), id]));

export const campaignSearch = campaignPage.extend(recordFilter);

export const campaignAnswer = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable().describe('A path on this server, or a whole address'),
  startsAt: instantAnswer,
  endsAt: instantAnswer,
  earlyAccessUntil: instantAnswer.nullable(),
  membersFirst: z.boolean().describe('True until `earlyAccessUntil`'),
  unitIds: z.array(z.string()).describe('Empty when every unit takes part'),
  productIds: z.array(z.string()),
});

const unit = z.object({ id: z.string(), name: z.string(), address: z.string(), city: z.string() });

export const campaignDetailAnswer = campaignAnswer.extend({
  units: z.array(unit),
  products: z.array(foundProductAnswer),
});

export const adminCampaignAnswer = campaignAnswer.extend({
  active: z.boolean(),
  stage: z.enum(['scheduled', 'running', 'ended', 'inactive']),
  sentAt: instantAnswer.nullable(),
  sentCount: z.int(),
});

export const adminCampaignDetailAnswer = adminCampaignAnswer.extend({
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

export const sendingAnswer = z.object({
  recipients: z.int().describe('Members who got the message, or who would get it now'),
  sentAt: instantAnswer.nullable(),
});

export const messageAnswer = z.object({
  id: z.string(),
  campaignId: z.string(),
  title: z.string(),
  body: z.string(),
  sentAt: instantAnswer,
});

import { z } from 'zod';
import { id, instant, text } from './fields.js';
import { optionalImageAddress } from './image.js';

const ids = (max, things) =>
  z
    .array(id)
    .max(max, `Choose at most ${max} ${things}.`)
    .overwrite((list) => [...new Set(list)]);

export const campaignChanges = z
  .object({
    title: text(120, 'Enter a title.'),
    body: text(5000, 'Describe the campaign.'),
    imageUrl: optionalImageAddress,
    startsAt: instant,
    endsAt: instant,
    earlyAccessUntil: instant.nullable(),
    unitIds: ids(500, 'units'),
    productIds: ids(100, 'products'),
    active: z.boolean(),
  })
  .partial();

export const newCampaign = campaignChanges.required({
  title: true,
  body: true,
  startsAt: true,
  endsAt: true,
});

import { z } from 'zod';
import { id, instant, text } from './fields.js';
import { optionalImageAddress } from './image.js';
import { rate } from './programme.js';

const NOT_A_MULTIPLIER = 'Enter a whole number from 1 to 10.';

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
    pointsMultiplier: z
      .int(NOT_A_MULTIPLIER)
      .min(1, NOT_A_MULTIPLIER)
      .max(10, NOT_A_MULTIPLIER)
      .nullable()
      .overwrite((multiplier) => multiplier ?? 1),
    cashbackPercent: rate(100).nullable(),
    active: z.boolean(),
  })
  .partial();

export const newCampaign = campaignChanges.required({
  title: true,
  body: true,
  startsAt: true,
  endsAt: true,
});

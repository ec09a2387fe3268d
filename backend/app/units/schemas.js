import { z } from 'zod';
import { pageQuery } from '#backend/http/paging';
import { optionalText } from '#shared/schemas/fields';
import { unitFields } from '#shared/schemas/unit';

export const unitChanges = z.object(unitFields).partial();

export const newUnit = unitChanges.required({ name: true, address: true, city: true });

export const unitSearch = pageQuery(
  z.object({ name: z.string(), city: z.string(), id: z.string() }),
).extend({
  q: optionalText(200).default(''),
  active: z.stringbool('Give true or false.').optional(),
});

const span = z.object({ open: z.string(), close: z.string() });

export const unitAnswer = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  address: z.string(),
  city: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  phone: z.string(),
  timeZone: z.string(),
  hours: z
    .array(span.extend({ day: z.int() }))
    .nullable()
    .describe('Day 0 is Sunday. Null when unknown.'),
  specialHours: z
    .array(z.object({ date: z.iso.date(), spans: z.array(span), note: z.string() }))
    .describe("Dates whose spans replace the week's. No spans means closed."),
  active: z.boolean(),
});

export const adminUnitAnswer = unitAnswer.extend({
  statedTimeZone: z.string().nullable().describe('Null while `timeZone` is the default.'),
});

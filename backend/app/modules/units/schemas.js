import { z } from 'zod';
import { pageQuery } from '#platform/http/paging';
import { recordFilter } from '#platform/record-search';
import { unitFields } from '#shared/schemas/unit';

export const unitChanges = z.object(unitFields).partial();

export const newUnit = unitChanges.required({ name: true, address: true, city: true });

export const unitSearch = pageQuery(
  z.object({ name: z.string(), city: z.string(), id: z.string() }),
).extend({ ...recordFilter, flagged: z.stringbool('Give true or false.').optional() });

const span = z.object({ open: z.string(), close: z.string() });

export const unitResponse = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  displayName: z.string().describe('The name, with its street or town if other units share it.'),
  address: z.string(),
  city: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  phone: z.string(),
  postcode: z.string(),
  services: z.array(z.string()),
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

export const adminUnitResponse = unitResponse.extend({
  statedTimeZone: z.string().nullable().describe('Null while `timeZone` is the default.'),
  warnings: z.array(z.string()).describe('Hours that look misread, or an impossible position.'),
});

export const mostVisitedResponse = z.object({ unitId: z.string().nullable() });

import { z } from 'zod';
import { pageQuery } from '#platform/http/paging';
import { instantResponse } from '#platform/http/responses';
import { id, optionalText } from '#shared/schemas/fields';

export const newTillKey = z.object({ unitId: id, label: optionalText(100).optional() });

export const tillKeysQuery = pageQuery(z.tuple([z.int(), id])).extend({ unitId: id.optional() });

export const tillKeyResponse = z.object({
  id: z.string(),
  label: z.string(),
  unitId: z.string(),
  unitCode: z.string(),
  unitName: z.string(),
  hint: z.string().describe("The key's last four characters"),
  createdAt: instantResponse,
  revokedAt: instantResponse.nullable(),
});

export const newTillKeyResponse = tillKeyResponse.extend({
  key: z.string().describe('Shown once'),
});

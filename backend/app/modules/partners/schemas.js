import { z } from 'zod';
import { pageQuery } from '#platform/http/paging';
import { recordFilter } from '#platform/record-search';
import { id, optionalText } from '#shared/schemas/fields';

export const partnerPage = pageQuery(z.tuple([optionalText(2000), id]));

export const partnerSearch = partnerPage.extend(recordFilter);

export const partnerResponse = z.object({
  id: z.string(),
  name: z.string(),
  logoUrl: z.string().nullable().describe('A path on this server, or a whole address'),
  category: z.string(),
  benefit: z.string(),
  instructions: z.string(),
  active: z.boolean(),
});

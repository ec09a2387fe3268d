import { z } from 'zod';
import { recordFilter } from '#backend/back-office/record-filter';
import { pageQuery } from '#backend/http/paging';
import { id, optionalText } from '#shared/schemas/fields';

export const partnerPage = pageQuery(z.tuple([optionalText(2000), id]));

export const partnerSearch = partnerPage.extend(recordFilter);

export const partnerAnswer = z.object({
  id: z.string(),
  name: z.string(),
  logoUrl: z.string().nullable().describe('A path on this server, or a whole address'),
  category: z.string(),
  benefit: z.string(),
  instructions: z.string(),
  active: z.boolean(),
});

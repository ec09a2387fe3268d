import { z } from 'zod';
import { pageQuery } from '#platform/http/paging';
import { instantResponse } from '#platform/http/responses';
import { id, optionalText } from '#shared/schemas/fields';
import { memberResponse } from './schemas.js';

export const memberSearch = pageQuery(z.tuple([optionalText(1000), id])).extend({
  q: optionalText(254).default(''),
});

export const foundMemberResponse = memberResponse.pick({
  id: true,
  memberNumber: true,
  name: true,
  email: true,
  createdAt: true,
});

export const issuedCodeResponse = z.object({ code: z.string(), expiresAt: instantResponse });

import { z } from 'zod';
import { forAdmin } from '#platform/http/access';
import { pageQuery, pageResponse } from '#platform/http/paging';
import { instantResponse } from '#platform/http/responses';
import { id } from '#shared/schemas/fields';
import { getChanges } from './list-changes.js';

const changePage = pageQuery(id).extend({
  resource: id.optional(),
  adminId: id.optional(),
  recordId: id.optional(),
});

const changeResponse = z.object({
  id: z.string(),
  adminEmail: z.string(),
  action: z.string(),
  resource: z.string(),
  recordId: z.string().nullable(),
  label: z.string().nullable(),
  details: z.record(z.string(), z.unknown()),
  before: z.record(z.string(), z.unknown()).nullable().describe('What an edit replaced'),
  names: z.record(z.string(), z.string()).describe('The present name of each id in the entry'),
  confirmed: z.boolean().describe('False if the server failed before it knew the outcome'),
  createdAt: instantResponse,
});

export function changeLogRoutes(api, club) {
  api.get(
    '/admin/changes',
    forAdmin({
      roles: ['owner'],
      summary: 'What administrators have changed, newest first',
      querystring: changePage,
      response: { 200: pageResponse(changeResponse) },
    }),
    ({ query }) => getChanges(club, query),
  );
}

import { z } from 'zod';
import { forAdmin } from '#platform/http/access';
import { instantResponse } from '#platform/http/responses';
import { getAdminOverview } from './overview.js';

const overviewResponse = z.object({
  asOf: instantResponse,
  members: z.int(),
  optedIn: z.int(),
  setUp: z.record(z.string(), z.boolean()).describe('Which steps of setting up are done'),
});

export function adminOverviewRoutes(api, club) {
  api.get(
    '/admin/overview',
    forAdmin({
      roles: ['owner', 'finance'],
      summary: 'How many members there are, and how many take campaign messages',
      response: { 200: overviewResponse },
    }),
    () => getAdminOverview(club),
  );
}

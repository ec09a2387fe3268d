import { z } from 'zod';
import { forAdmin } from '#platform/http/access';
import { getAdminOverview } from './overview.js';

const overviewResponse = z.object({ members: z.int(), optedIn: z.int() });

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

import { forMember } from '#platform/http/access';
import { rateLimit } from '#platform/rate-limits/rate-limit';
import { exportMember } from './export-member.js';
import { exportResponse } from './schemas.js';

const exportsOfMember = rateLimit('export', { max: 10, minutes: 15 });

export function memberExportRoutes(api, club) {
  api.get(
    '/me/export',
    forMember({ summary: 'Everything held about the member', response: { 200: exportResponse } }),
    async ({ member }) => {
      await exportsOfMember.count(club, member.id);
      return exportMember(club, member);
    },
  );
}

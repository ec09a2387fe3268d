import { z } from 'zod';
import { editRoute } from '#modules/admin-writes';
import { keepFields } from '#modules/change-log';
import { forAnyone } from '#platform/http/access';
import { text } from '#shared/schemas/fields';
import { getTerms, replaceTerms } from './terms.js';

const termsResponse = z.object({ version: z.int(), text: z.string() });

export function termsRoutes(api, club) {
  api.get(
    '/club/terms',
    forAnyone({ summary: 'The terms of membership', response: { 200: termsResponse } }),
    () => getTerms(club),
  );

  api.put(
    '/admin/terms',
    editRoute(
      club,
      {
        roles: ['owner'],
        summary: 'Replace the terms of membership',
        change: {
          resource: 'terms',
          action: 'Replaced the terms',
          describe: keepFields('version'),
          madeChange: ({ before, result }) => before.version !== result.version,
        },
        body: z.object({ text: text(100_000, 'Write the terms.') }),
        response: termsResponse,
      },
      { read: getTerms, save: (joined, { body }) => replaceTerms(joined, body.text) },
    ),
  );
}

import { z } from 'zod';
import { keepFields } from '#modules/change-log';
import { forAdmin, forAnyone } from '#platform/http/access';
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
    forAdmin({
      roles: ['owner'],
      summary: 'Replace the terms of membership',
      change: { resource: 'terms', action: 'Replaced the terms', describe: keepFields('version') },
      body: z.object({ text: text(100_000, 'Write the terms.') }),
      response: { 200: termsResponse },
    }),
    ({ body }) => replaceTerms(club, body.text),
  );
}

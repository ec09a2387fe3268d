import { z } from 'zod';
import { editRoute } from '#modules/admin-writes';
import { keepFields } from '#modules/change-log';
import { forAdmin, forAnyone } from '#platform/http/access';
import { instantResponse } from '#platform/http/responses';
import { text } from '#shared/schemas/fields';
import { editNotice, getNotice } from './notice.js';

const noticeResponse = z.object({
  text: z.string(),
  updatedAt: instantResponse.nullable().describe('Null until the club has written its own'),
});

export function privacyRoutes(api, club) {
  api.get(
    '/club/privacy',
    forAnyone({ summary: 'The privacy notice', response: { 200: noticeResponse } }),
    () => getNotice(club),
  );

  api.get(
    '/admin/privacy',
    forAdmin({
      roles: ['owner'],
      summary: 'The privacy notice, to edit',
      response: { 200: noticeResponse },
    }),
    () => getNotice(club),
  );

  api.patch(
    '/admin/privacy',
    editRoute(
      club,
      {
        roles: ['owner'],
        summary: 'Replace the privacy notice',
        change: {
          resource: 'privacy',
          action: 'Replaced the privacy notice',
          describe: keepFields('updatedAt'),
          madeChange: ({ before, result }) => before.text !== result.text || !before.updatedAt,
        },
        body: z.object({ text: text(100_000, 'Write the privacy notice.') }),
        response: noticeResponse,
      },
      { read: getNotice, save: (joined, { body }) => editNotice(joined, body.text) },
    ),
  );
}

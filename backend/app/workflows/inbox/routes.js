import { z } from 'zod';
import { campaignMessageResponse } from '#modules/campaigns';
import { stockMessageResponse } from '#modules/stock-watches';
import { forMember } from '#platform/http/access';
import { idParams, pageResponse } from '#platform/http/paging';
import { noContent } from '#platform/http/responses';
import { acknowledgeMessage, readInbox } from './inbox.js';

const inboxQuery = z.object({
  include: z
    .enum(['back_in_stock'], 'The only other kind of message is back_in_stock.')
    .optional()
    .describe('Another kind of message to list beside those of campaigns'),
});

const messageResponse = z.discriminatedUnion('kind', [
  campaignMessageResponse.extend({ kind: z.literal('campaign') }),
  stockMessageResponse.extend({ kind: z.literal('back_in_stock') }),
]);

export function inboxRoutes(api, club) {
  api.get(
    '/me/messages',
    forMember({
      summary: 'Messages that have not been acknowledged, oldest first',
      querystring: inboxQuery,
      response: { 200: pageResponse(messageResponse) },
    }),
    async ({ member, query }) => ({
      items: await readInbox(club, member, query),
      nextCursor: null,
    }),
  );

  api.delete(
    '/me/messages/:id',
    forMember({ summary: 'Acknowledge a message', params: idParams, response: { 204: noContent } }),
    async ({ member, params }, reply) => {
      await acknowledgeMessage(club, member, params.id);
      return reply.code(204).send();
    },
  );
}

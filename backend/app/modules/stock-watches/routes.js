import { z } from 'zod';
import { atUnitQuery } from '#modules/stock';
import { forMember } from '#platform/http/access';
import { pageResponse } from '#platform/http/paging';
import { noContent } from '#platform/http/responses';
import { id } from '#shared/schemas/fields';
import { watchResponse } from './schemas.js';
import { listWatches, MAX_WATCHES, unwatchProduct, watchProduct } from './watches.js';

const ofProduct = { params: z.object({ productId: id }), response: { 204: noContent } };

export function stockWatchRoutes(api, club) {
  api.get(
    '/me/stock-watches',
    forMember({
      summary: 'The products that the member waits for, and those that are back, oldest first',
      response: { 200: pageResponse(watchResponse) },
    }),
    async ({ member }) => ({ items: await listWatches(club, member), nextCursor: null }),
  );

  api.put(
    '/me/stock-watches/:productId',
    forMember({
      summary: `Ask for one message when a unit has the product. At most ${MAX_WATCHES} wait at a time.`,
      querystring: atUnitQuery,
      ...ofProduct,
    }),
    async ({ member, params, query }, reply) => {
      await watchProduct(club, member, params.productId, query.unitId || member.homeUnitId);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/me/stock-watches/:productId',
    forMember({ summary: 'End a watch, if there is one', ...ofProduct }),
    async ({ member, params }, reply) => {
      await unwatchProduct(club, member, params.productId);
      return reply.code(204).send();
    },
  );
}

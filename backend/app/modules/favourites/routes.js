import { z } from 'zod';
import { atUnitQuery, foundProductResponse } from '#modules/stock';
import { forMember } from '#platform/http/access';
import { pageQuery, pageResponse } from '#platform/http/paging';
import { noContent } from '#platform/http/responses';
import { id } from '#shared/schemas/fields';
import { addFavourite, listFavourites, removeFavourite } from './favourites.js';

const favouritesQuery = pageQuery(z.tuple([z.int(), z.int()])).extend({
  ...atUnitQuery.shape,
  includeInactive: z.stringbool().optional().describe('Also list what is no longer sold'),
});

const favouriteResponse = foundProductResponse.extend({
  active: z.literal(false).optional().describe('Only on a product that is no longer sold'),
});

export function favouriteRoutes(api, club) {
  api.get(
    '/me/favourites',
    forMember({
      summary: 'Bookmarked products, newest first, as a search gives them',
      querystring: favouritesQuery,
      response: { 200: pageResponse(favouriteResponse) },
    }),
    ({ member, query }) => listFavourites(club, member, query),
  );

  const addChange = (method, summary, change) =>
    api[method](
      '/me/favourites/:productId',
      forMember({ summary, params: z.object({ productId: id }), response: { 204: noContent } }),
      async ({ member, params }, reply) => {
        await change(club, member, params.productId);
        return reply.code(204).send();
      },
    );
  addChange('put', 'Bookmark a product. Doing so again changes nothing.', addFavourite);
  addChange('delete', 'Remove a bookmark, if there is one', removeFavourite);
}

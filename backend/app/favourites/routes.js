import { z } from 'zod';
import { atUnitQuery, foundProductAnswer } from '#backend/catalogue/schemas';
import { forMember } from '#backend/http/access';
import { noAnswer } from '#backend/http/answers';
import { pageAnswer, pageQuery } from '#backend/http/paging';
import { id } from '#shared/schemas/fields';
import { addFavourite, listFavourites, removeFavourite } from './favourites.js';

export function favouriteRoutes(api, club) {
  api.get(
    '/me/favourites',
    forMember({
      summary: 'Bookmarked products, newest first, as a search gives them',
      querystring: pageQuery(z.tuple([z.int(), z.int()])).extend(atUnitQuery.shape),
      response: { 200: pageAnswer(foundProductAnswer) },
    }),
    ({ member, query }) => listFavourites(club, member, query),
  );

  const addChange = (method, summary, change) =>
    api[method](
      '/me/favourites/:productId',
      forMember({ summary, params: z.object({ productId: id }), response: { 204: noAnswer } }),
      async ({ member, params }, reply) => {
        await change(club, member, params.productId);
        return reply.code(204).send();
      },
    );
  addChange('put', 'Bookmark a product. Doing so again changes nothing.', addFavourite);
  addChange('delete', 'Remove a bookmark, if there is one', removeFavourite);
}

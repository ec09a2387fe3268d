import { forMember } from '#backend/http/access';
import { requireShelf } from '#backend/stock/read-stock';
import { createShelfCache } from '#backend/stock/shelf-cache';
import { answerSearch, listCategories } from './answer.js';
import { keepRunning } from './keep-running.js';
import { createLiveIndex } from './live-index.js';
import { categoriesAnswer, searchAnswer, searchQuery } from './schemas.js';

export async function searchRoutes(api, club) {
  const liveIndex = createLiveIndex(club);
  const shelves = createShelfCache(club);
  await liveIndex.refresh();
  const stops = [liveIndex.refresh, shelves.warm].map((task) => keepRunning(task, club.log));
  api.addHook('onClose', () => Promise.all(stops.map((stop) => stop())));

  api.get(
    '/products',
    forMember({
      summary: 'Search or browse the products on sale, best match first',
      querystring: searchQuery,
      response: { 200: searchAnswer },
    }),
    async ({ query, member }, reply) => {
      const unitId = query.unitId || member.homeUnitId;
      const stored = unitId ? await requireShelf(club.db.read, unitId) : undefined;
      const index = await liveIndex.get(stored?.catalogueRevision);
      const shelf = await shelves.asOf(stored);
      reply.type('application/json; charset=utf-8');
      return answerSearch(club, index, shelf, query);
    },
  );

  api.get(
    '/categories',
    forMember({
      summary: 'Every category that has a product on sale, largest first',
      response: { 200: categoriesAnswer },
    }),
    async () => listCategories(await liveIndex.get()),
  );
}

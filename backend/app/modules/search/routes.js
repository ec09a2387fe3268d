import { atUnitQuery } from '#modules/stock';
import { forAdmin, forMember } from '#platform/http/access';
import { idParams } from '#platform/http/paging';
import { getProductDetail } from './product-detail.js';
import {
  categoriesResponse,
  productDetailResponse,
  productListQuery,
  productListResponse,
  searchQuery,
  searchResponse,
  stockListQuery,
  stockListResponse,
} from './schemas.js';
import { findSearcher, listCategories, searchProducts } from './search-products.js';
import { listProducts, listStockOfUnit } from './staff-search.js';
import { wordListRoutes } from './word-list/routes.js';

export function searchRoutes(api, club) {
  wordListRoutes(api, club);

  api.get(
    '/products',
    forMember(
      {
        summary: 'Search or browse the products on sale, best match first',
        querystring: searchQuery,
        response: { 200: searchResponse },
      },
      // One round trip to the database, which is most of a search's time on PostgreSQL.
      { config: { findRow: (id, { query }) => findSearcher(club, id, query) } },
    ),
    async ({ query, member }, reply) => {
      const json = await searchProducts(club, member, query);
      reply.type('application/json; charset=utf-8');
      return json;
    },
  );

  api.get(
    '/categories',
    forMember({
      summary: 'Every category that has a product on sale, largest first',
      response: { 200: categoriesResponse },
    }),
    () => listCategories(club),
  );

  api.get(
    '/products/:id',
    forMember({
      summary: 'One product, with its stock at every active unit',
      params: idParams,
      querystring: atUnitQuery,
      response: { 200: productDetailResponse },
    }),
    ({ params, query, member }) =>
      getProductDetail(club, params.id, query.unitId || member.homeUnitId),
  );

  api.get(
    '/admin/products',
    forAdmin({
      roles: ['owner', 'marketing'],
      summary: 'Search the products as members do, deactivated ones too',
      querystring: productListQuery,
      response: { 200: productListResponse },
    }),
    ({ query }) => listProducts(club, query),
  );

  api.get(
    '/admin/stock',
    forAdmin({
      roles: ['owner', 'marketing'],
      summary: "Search a unit's stock. Products that it never reported are listed as unknown.",
      querystring: stockListQuery,
      response: { 200: stockListResponse },
    }),
    ({ query }) => listStockOfUnit(club, query),
  );
}

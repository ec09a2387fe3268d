import { listProducts } from '#backend/catalogue/repository';
import { forAdmin, forTill } from '#backend/http/access';
import { pageAnswer, toPage } from '#backend/http/paging';
import { availabilityAt } from './read-stock.js';
import {
  adminStockUpdate,
  MAX_STOCK_ITEMS,
  stockLineAnswer,
  stockListQuery,
  stockUpdate,
  stockUpdateAnswer,
} from './schemas.js';
import { updateStock } from './update-stock.js';

const bodyLimit = MAX_STOCK_ITEMS * 256;

export function stockRoutes(api, club) {
  api.put(
    '/till/stock',
    forTill(
      {
        summary: "Report the unit's stock. An older update never overwrites a newer one.",
        body: stockUpdate,
        response: { 200: stockUpdateAnswer },
      },
      { bodyLimit },
    ),
    ({ till, body }) => updateStock(club, till.unitId, body.items),
  );

  api.put(
    '/admin/stock',
    forAdmin(
      {
        summary: "Set a unit's stock, as its till would",
        body: adminStockUpdate,
        response: { 200: stockUpdateAnswer },
      },
      { bodyLimit },
    ),
    ({ body }) => updateStock(club, body.unitId, body.items),
  );

  api.get(
    '/admin/stock',
    forAdmin({
      summary: "Search a unit's stock. Products that it never reported are listed as unknown.",
      querystring: stockListQuery,
      response: { 200: pageAnswer(stockLineAnswer) },
    }),
    async ({ query }) => {
      const { unitId, limit } = query;
      const products = await listProducts(club.db.read, { ...query, active: true });
      const availabilityOf = await availabilityAt(club, unitId, products);
      const toLine = (product) => {
        const { id: productId, sku, name } = product;
        return { productId, sku, name, unitId, ...availabilityOf(product) };
      };
      return toPage(products, limit, ({ number }) => number, toLine);
    },
  );
}

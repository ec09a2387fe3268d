import { forAdmin, forTill } from '#platform/http/access';
import { adminStockUpdate, MAX_STOCK_ITEMS, stockUpdate, stockUpdateResponse } from './schemas.js';
import { updateStock } from './update-stock.js';

const bodyLimit = MAX_STOCK_ITEMS * 256;

const MAX_ITEMS_LOGGED = 20;

const describeStockChange = ({ body, result }) => ({
  recordId: body.unitId,
  details: {
    updated: result.updated,
    items: body.items
      .slice(0, MAX_ITEMS_LOGGED)
      .map(({ sku, level, quantity }) => `${sku}: ${level ?? quantity}`),
  },
});

export function stockRoutes(api, club) {
  api.put(
    '/till/stock',
    forTill(
      {
        summary: "Report the unit's stock. An older update never overwrites a newer one.",
        body: stockUpdate,
        response: { 200: stockUpdateResponse },
      },
      { bodyLimit },
    ),
    ({ till, body }) => updateStock(club, till.unitId, body.items),
  );

  api.put(
    '/admin/stock',
    forAdmin(
      {
        roles: ['owner', 'marketing'],
        summary: "Set a unit's stock, as its till would",
        change: { resource: 'stock', action: 'Set stock', describe: describeStockChange },
        body: adminStockUpdate,
        response: { 200: stockUpdateResponse },
      },
      { bodyLimit },
    ),
    ({ body }) => updateStock(club, body.unitId, body.items),
  );
}

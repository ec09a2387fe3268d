import { forAdmin, forTill } from '#platform/http/access';
import { adminStockUpdate, MAX_STOCK_ITEMS, stockUpdate, stockUpdateResponse } from './schemas.js';
import { setStock } from './set-stock.js';
import { updateStock } from './update-stock.js';

const bodyLimit = MAX_STOCK_ITEMS * 256;

const stockChange = {
  resource: 'stock',
  action: 'Set stock',
  madeChange: ({ result }) => result.updated > 0,
  describe: ({ body, result, before: levels }) => ({
    recordId: body.unitId,
    details: { ...levels.after, updated: result.updated },
    before: levels.before,
  }),
};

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
        change: stockChange,
        body: adminStockUpdate,
        response: { 200: stockUpdateResponse },
      },
      { bodyLimit },
    ),
    async (request) => {
      const { outcome, ...levels } = await setStock(club, request.body.unitId, request.body.items);
      request.recordBefore = levels;
      return outcome;
    },
  );
}

import { forAdmin } from '#platform/http/access';
import { idParams } from '#platform/http/paging';
import { presentSale } from '../purchases/present.js';
import { saleResponse } from '../purchases/schemas.js';
import { addMissedReceipt } from './record-purchase.js';
import { missedReceiptRequest } from './schemas.js';

export function missedReceiptRoutes(api, club) {
  api.post(
    '/admin/members/:id/missed-receipts',
    forAdmin({
      roles: ['owner', 'helpdesk'],
      summary: 'Add a sale at which the member showed no card. Sending it again adds it once.',
      change: {
        resource: 'members',
        action: 'Added a missed receipt',
        describe: ({ result: { receiptId, total, pointsEarned, cashbackEarned } }) => ({
          details: { receiptId, total, pointsEarned, cashbackEarned },
        }),
        madeChange: ({ status }) => status === 201,
      },
      params: idParams,
      body: missedReceiptRequest,
      response: { 200: saleResponse, 201: saleResponse },
    }),
    async ({ admin, params, body }, reply) => {
      const { sale, isNew } = await addMissedReceipt(club, admin, params.id, body);
      reply.code(isNew ? 201 : 200);
      return presentSale(sale);
    },
  );
}

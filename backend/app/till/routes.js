import { forTill } from '#backend/http/access';
import { presentFigures, presentReturnFigures, presentSale } from '#backend/purchases/present';
import { returnAnswer, saleAnswer } from '#backend/purchases/schemas';
import { checkVoucher } from './check-voucher.js';
import { tillKeyRoutes } from './key-routes.js';
import { presentVoucherCheck } from './present.js';
import { quote } from './quote.js';
import { recordReturn } from './record-return.js';
import { openSales } from './sales-thread/open-sales.js';
import * as schemas from './schemas.js';

export async function tillRoutes(api, club) {
  const sales = await openSales(club);
  api.addHook('onClose', sales.close);
  tillKeyRoutes(api, club);

  api.post(
    '/till/voucher-checks',
    forTill({
      summary: 'Look a voucher code up. Changes nothing.',
      body: schemas.voucherCheck,
      response: { 200: schemas.voucherCheckAnswer },
    }),
    async ({ till, body }) => presentVoucherCheck(await checkVoucher(club, till, body.code)),
  );

  api.post(
    '/till/quotes',
    forTill({
      summary: 'What a basket would cost and earn. Changes nothing.',
      body: schemas.basket,
      response: { 200: schemas.quoteAnswer },
    }),
    async ({ till, body }) => {
      const { figures, firstName } = await quote(club, till, body);
      return { ...presentFigures(figures), firstName };
    },
  );

  api.post(
    '/till/purchases',
    forTill({
      summary: 'Record a sale and use its vouchers. Sending it again gives the same answer.',
      body: schemas.purchaseRequest,
      response: { 201: saleAnswer },
    }),
    async ({ till, body }, reply) => {
      const sale = await sales.record(till, body);
      reply.code(201);
      return presentSale(sale);
    },
  );

  api.post(
    '/till/returns',
    forTill({
      summary: 'Take back some or all of a sale. Sending it again gives the same answer.',
      body: schemas.returnRequest,
      response: { 201: returnAnswer },
    }),
    async ({ till, body }, reply) => {
      const record = await recordReturn(club, till, body);
      reply.code(201);
      return presentReturnFigures(record);
    },
  );
}

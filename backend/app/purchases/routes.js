import { forMember } from '#backend/http/access';
import { idParams, pageAnswer, toPage } from '#backend/http/paging';
import { notFound } from '#backend/http/refusal';
import { monthPeriod } from '#backend/ledger/calendar';
import { findVouchersByIds } from '#backend/vouchers/repository';
import { presentPurchase, presentPurchaseDetail } from './present.js';
import { findPurchase, listPurchases } from './repository.js';
import { listReturns } from './return-repository.js';
import { purchaseAnswer, purchaseDetailAnswer, purchasesQuery } from './schemas.js';

export function purchaseRoutes(api, { db, settings }) {
  api.get(
    '/me/purchases',
    forMember({
      summary: "The member's purchases, newest first",
      querystring: purchasesQuery,
      response: { 200: pageAnswer(purchaseAnswer) },
    }),
    async ({ member, query }) => {
      const period = monthPeriod(query.month, settings.timeZone);
      const sales = await listPurchases(db.read, member.id, { ...query, period });
      return toPage(sales, query.limit, ({ soldAt, id }) => [soldAt, id], presentPurchase);
    },
  );

  api.get(
    '/me/purchases/:id',
    forMember({
      summary: 'One purchase, with its vouchers and returns',
      params: idParams,
      response: { 200: purchaseDetailAnswer },
    }),
    async ({ member, params }) => {
      const sale = await findPurchase(db.read, member.id, params.id);
      if (!sale) throw notFound('There is no such purchase.');
      return presentPurchaseDetail({
        sale,
        vouchers: await findVouchersByIds(db.read, sale.voucherIds),
        returns: await listReturns(db.read, sale.id),
      });
    },
  );
}

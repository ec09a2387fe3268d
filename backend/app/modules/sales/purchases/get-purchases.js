import { findVouchersByIds } from '#modules/loyalty';
import { monthPeriod } from '#platform/calendar';
import { notFound } from '#platform/errors';
import { toPage } from '#platform/http/paging';
import { presentPurchase, presentPurchaseDetail } from './present.js';
import { findPurchase, listPurchases } from './repository.js';
import { listReturns } from './return-repository.js';

export async function getPurchases({ db, settings }, member, { month, ...page }) {
  const period = monthPeriod(month, settings.timeZone);
  const sales = await listPurchases(db.read, member.id, { ...page, period });
  return toPage(sales, page.limit, ({ soldAt, id }) => [soldAt, id], presentPurchase);
}

export const getPurchase = ({ db }, member, id) =>
  db.snapshot(async (connection) => {
    const sale = await findPurchase(connection, member.id, id);
    if (!sale) throw notFound('There is no such purchase.');
    return presentPurchaseDetail({
      sale,
      vouchers: await findVouchersByIds(connection, sale.voucherIds),
      returns: await listReturns(connection, sale.id),
    });
  });

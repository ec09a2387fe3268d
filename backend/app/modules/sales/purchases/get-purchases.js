import { findVouchersByIds, withPointsRefunds } from '#modules/loyalty';
import { monthPeriod } from '#platform/calendar';
import { notFound } from '#platform/errors';
import { toPage } from '#platform/http/paging';
import { presentPurchase, presentVoidedSale } from './present.js';
import { findPurchase, listPurchases, listVoidedSales } from './repository.js';
import { listReturns } from './return-repository.js';

/** A list's items are whole, so that an app's saved list is all that it needs offline. */
async function withVouchersAndReturns(connection, sales, now) {
  const used = await findVouchersByIds(
    connection,
    sales.flatMap(({ voucherIds }) => voucherIds),
  );
  const vouchers = await withPointsRefunds(connection, used, now);
  const purchases = [];
  for (const sale of sales) {
    purchases.push({
      ...sale,
      vouchers: sale.voucherIds.map((id) => vouchers.find((voucher) => voucher.id === id)),
      returns: sale.whole === null ? [] : await listReturns(connection, sale.id),
    });
  }
  return purchases;
}

export const getPurchases = ({ db, settings, clock }, member, { month, ...page }) =>
  db.snapshot(async (connection) => {
    const period = monthPeriod(month, settings.timeZone);
    const sales = await listPurchases(connection, member.id, { ...page, period });
    const purchases = await withVouchersAndReturns(connection, sales, clock.now());
    return toPage(purchases, page.limit, ({ soldAt, id }) => [soldAt, id], presentPurchase);
  });

export const getPurchase = ({ db, clock }, member, id) =>
  db.snapshot(async (connection) => {
    const sale = await findPurchase(connection, member.id, id);
    if (!sale) throw notFound('There is no such purchase.');
    const [purchase] = await withVouchersAndReturns(connection, [sale], clock.now());
    return presentPurchase(purchase);
  });

export const getVoidedSales = async ({ db }, member) =>
  (await listVoidedSales(db.read, member.id)).map(presentVoidedSale);

import { getUnit } from '#modules/units';
import { dayPeriod } from '#platform/calendar';
import { toPage } from '#platform/http/paging';
import { toDecimal } from '#shared/money';
import { presentSaleWithoutBuyer } from '../purchases/present.js';
import { listSalesOfUnit, totalSalesOfUnit } from '../purchases/repository.js';

/** One day of the unit's own zone, today by default. The totals are the whole day's, on every page. */
export async function listDay(club, { unitId }, { date, ...page }) {
  const { timeZone } = await getUnit(club, unitId);
  const period = dayPeriod(date ?? club.clock.now(), timeZone);
  return club.db.snapshot(async (connection) => {
    const sales = await listSalesOfUnit(connection, unitId, { ...page, period });
    const totals = await totalSalesOfUnit(connection, unitId, period);
    return {
      ...toPage(sales, page.limit, ({ soldAt, id }) => [soldAt, id], presentSaleWithoutBuyer),
      totals: { sales: totals.sales, total: toDecimal(totals.total) },
    };
  });
}

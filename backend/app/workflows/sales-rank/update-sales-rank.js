import { countUnitsSold } from '#modules/sales';
import { replaceProductSales } from '#modules/search';

// Long enough to be steady, and short enough to follow the seasons.
const WINDOW_MS = 30 * 86_400_000;

export async function updateSalesRank(club, signal) {
  const counts = await countUnitsSold(club, club.clock.now() - WINDOW_MS, signal);
  if (!signal?.aborted) await club.db.write((tx) => replaceProductSales(tx, [...counts]));
}

import { sum } from '#platform/arithmetic';
import { toDecimal } from '#shared/money';

function presentWallet(wallet, format, { opening, movements, held }) {
  const own = movements
    .filter((movement) => movement.wallet === wallet)
    .sort((a, b) => a.reason.localeCompare(b.reason, 'en'));
  return {
    opening: format(opening[wallet]),
    movements: own.map(({ reason, amount }) => ({ reason, amount: format(amount) })),
    closing: format(opening[wallet] + sum(own, ({ amount }) => amount)),
    held: format(held[wallet]),
  };
}

export const presentWallets = (totals) => ({
  points: presentWallet('points', String, totals),
  cashback: presentWallet('cashback', toDecimal, totals),
});

export const presentRewards = (totals) => ({
  pointsEarned: totals?.pointsEarned ?? 0,
  cashbackEarned: toDecimal(totals?.cashbackEarned ?? 0),
  cashbackUsed: toDecimal(totals?.cashbackUsed ?? 0),
  discount: toDecimal(totals?.discount ?? 0),
});

/** Every open unit, and a closed one that has figures, by code. */
export function presentUnitTotals({ units, sales, refunds }) {
  const [sold, returned] = [sales, refunds].map(
    (rows) => new Map(rows.map((row) => [row.unitId, row])),
  );
  return units
    .filter(({ id, active }) => active || sold.has(id) || returned.has(id))
    .sort((a, b) => a.code.localeCompare(b.code, 'en', { numeric: true }))
    .map(({ id, code, name }) => ({
      code,
      name,
      sales: sold.get(id)?.sales ?? 0,
      total: toDecimal(sold.get(id)?.total ?? 0),
      ...presentRewards(sold.get(id)),
      refunds: toDecimal(returned.get(id)?.refunds ?? 0),
    }));
}

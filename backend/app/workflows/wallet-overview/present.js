import { presentBalances, presentVoucher } from '#modules/loyalty';
import { sum } from '#platform/arithmetic';
import { toInstant } from '#platform/http/responses';
import { toDecimal } from '#shared/money';

const presentEarning = (sale) => ({
  purchaseId: sale.id,
  unitName: sale.unitName,
  date: toInstant(sale.soldAt),
  points: sale.pointsEarned,
  cashback: toDecimal(sale.cashbackEarned),
});

export const presentOverview = ({
  account,
  vouchers,
  cashbackHeld,
  latestEarning,
  nextExpiry,
}) => ({
  ...presentBalances(account),
  cashbackHeld: toDecimal(cashbackHeld),
  pointsHeld: sum(vouchers, ({ pointsCost }) => pointsCost),
  latestEarning: latestEarning ? presentEarning(latestEarning) : null,
  nextExpiry: nextExpiry && { ...nextExpiry, expiresAt: toInstant(nextExpiry.expiresAt) },
  activeVouchers: vouchers.map(presentVoucher),
});

export const presentCashbackSummary = ({ account, adjusted, spent, cashbackHeld, months }) => ({
  revision: account.revision,
  earned: toDecimal(account.cashbackEarnedTotal),
  adjusted: toDecimal(adjusted),
  spent: toDecimal(spent),
  held: toDecimal(cashbackHeld),
  balance: toDecimal(account.cashbackBalance),
  months: months.map(({ month, earned }) => ({ month, earned: toDecimal(earned) })),
});

import { presentBalances, presentVoucher } from '#modules/loyalty';
import { toInstant } from '#platform/http/responses';
import { toDecimal } from '#shared/money';

const presentEarning = (sale) => ({
  purchaseId: sale.id,
  unitName: sale.unitName,
  date: toInstant(sale.soldAt),
  points: sale.pointsEarned,
  cashback: toDecimal(sale.cashbackEarned),
});

const presentChange = ({ date, movements }) => ({
  date: toInstant(date),
  movements: movements.map((movement) => ({ ...movement, cashback: toDecimal(movement.cashback) })),
});

export const presentOverview = ({
  account,
  held,
  latestChange,
  latestEarning,
  nextExpiry,
  activeVouchers,
  revokedVouchers,
}) => ({
  ...presentBalances(account),
  cashbackHeld: toDecimal(held.cashback),
  pointsHeld: held.points,
  latestChange: latestChange && presentChange(latestChange),
  latestEarning: latestEarning ? presentEarning(latestEarning) : null,
  nextExpiry: nextExpiry && { ...nextExpiry, expiresAt: toInstant(nextExpiry.expiresAt) },
  activeVouchers: activeVouchers.map(presentVoucher),
  revokedVouchers: revokedVouchers.map(presentVoucher),
});

export const presentCashbackSummary = ({
  account,
  held,
  breakdown: { cashback, points },
  months,
}) => ({
  revision: account.revision,
  earned: toDecimal(account.cashbackEarnedTotal),
  adjusted: toDecimal(cashback.adjusted + cashback.withheld),
  spent: toDecimal(0 - cashback.spent - cashback.spentEarlier),
  held: toDecimal(held.cashback),
  balance: toDecimal(account.cashbackBalance),
  months: months.map(({ month, earned }) => ({ month, earned: toDecimal(earned) })),
  breakdown: {
    cashback: Object.fromEntries(
      Object.entries(cashback).map(([line, cents]) => [line, toDecimal(cents)]),
    ),
    points,
  },
});

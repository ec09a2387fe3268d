import { toInstant } from '#backend/http/answers';
import { presentVoucher } from '#backend/vouchers/present';
import { toDecimal } from '#shared/money';
import { sum } from './arithmetic.js';
import { describeEntry, kindOf } from './reasons.js';

export const formatAmount = (wallet, amount) =>
  wallet === 'points' ? String(amount) : toDecimal(amount);

export const presentEntry = (entry) => ({
  id: `${entry.memberId}.${entry.number}`,
  memberId: entry.memberId,
  kind: kindOf(entry),
  wallet: entry.wallet,
  reason: entry.reason,
  amount: formatAmount(entry.wallet, entry.amount),
  description: describeEntry(entry),
  note: entry.note,
  purchaseId: entry.purchaseId,
  voucherId: entry.voucherId,
  createdAt: toInstant(entry.createdAt),
});

export const presentBalances = (holder) => ({
  revision: holder.revision,
  pointsBalance: holder.pointsBalance,
  cashbackBalance: toDecimal(holder.cashbackBalance),
  cashbackEarnedTotal: toDecimal(holder.cashbackEarnedTotal),
});

const presentEarning = (sale) => ({
  purchaseId: sale.id,
  unitName: sale.unitName,
  date: toInstant(sale.soldAt),
  points: sale.pointsEarned,
  cashback: toDecimal(sale.cashbackEarned),
});

export const presentOverview = ({ holder, vouchers, cashbackHeld, latestEarning, nextExpiry }) => ({
  ...presentBalances(holder),
  cashbackHeld: toDecimal(cashbackHeld),
  pointsHeld: sum(vouchers, ({ pointsCost }) => pointsCost),
  latestEarning: latestEarning ? presentEarning(latestEarning) : null,
  nextExpiry: nextExpiry && { ...nextExpiry, expiresAt: toInstant(nextExpiry.expiresAt) },
  activeVouchers: vouchers.map(presentVoucher),
});

export const presentCashbackSummary = ({ holder, adjusted, spent, cashbackHeld, months }) => ({
  revision: holder.revision,
  earned: toDecimal(holder.cashbackEarnedTotal),
  adjusted: toDecimal(adjusted),
  spent: toDecimal(spent),
  held: toDecimal(cashbackHeld),
  balance: toDecimal(holder.cashbackBalance),
  months: months.map(({ month, earned }) => ({ month, earned: toDecimal(earned) })),
});

export const presentLiabilities = (totals) => ({
  ...totals,
  cashback: toDecimal(totals.cashback),
  cashbackHeld: toDecimal(totals.cashbackHeld),
  cashbackDebt: toDecimal(totals.cashbackDebt),
  cashbackWrittenOff: toDecimal(totals.cashbackWrittenOff),
});

export const presentWriteOff = (writeOff) => ({
  ...writeOff,
  cashback: toDecimal(writeOff.cashback),
  createdAt: toInstant(writeOff.createdAt),
});

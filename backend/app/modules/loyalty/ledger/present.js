import { toInstant } from '#platform/http/responses';
import { toDecimal } from '#shared/money';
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
  // A voided sale is no purchase, and cannot be opened.
  purchaseId: entry.voidedAt ? null : entry.purchaseId,
  voucherId: entry.voucherId,
  createdAt: toInstant(entry.createdAt),
});

export const presentBalances = (account) => ({
  revision: account.revision,
  pointsBalance: account.pointsBalance,
  cashbackBalance: toDecimal(account.cashbackBalance),
  cashbackEarnedTotal: toDecimal(account.cashbackEarnedTotal),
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

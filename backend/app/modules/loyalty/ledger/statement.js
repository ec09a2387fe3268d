import { findLoyaltyAccount } from '#modules/members';
import { monthPeriod } from '#platform/calendar';
import { toPage } from '#platform/http/paging';
import { requireOpenAccount } from './adjust-balance.js';
import { applyDueExpiry } from './expiry.js';
import { formatAmount, presentEntry } from './present.js';
import { listEntries } from './repository.js';
import { findReceipts, totalUpToEntry } from './statement-repository.js';

/** `entries` are newest first, so each wallet's balance is wound back from the first. */
async function withBalancesAndReceipts(connection, entries) {
  if (entries.length === 0) return [];
  const totals = await totalUpToEntry(connection, entries[0]);
  const balances = Object.fromEntries(totals.map(({ wallet, balance }) => [wallet, balance]));
  const receipts = await findReceipts(
    connection,
    entries.flatMap(({ purchaseId }) => purchaseId ?? []),
  );
  return entries.map((entry) => {
    const balance = balances[entry.wallet];
    balances[entry.wallet] -= entry.amount;
    return { ...entry, balance, receipt: receipts.find(({ id }) => id === entry.purchaseId) };
  });
}

const presentLine = (line) => ({
  ...presentEntry(line),
  balance: formatAmount(line.wallet, line.balance),
  receiptId: line.receipt?.receiptId ?? null,
  voided: Boolean(line.receipt?.voidedAt),
});

/** A member's ledger as staff read it: with receipt numbers, and the balance after each entry. */
export async function readStatement(club, memberId, { month, ...query }) {
  await applyDueExpiry(club, requireOpenAccount(await findLoyaltyAccount(club.db.read, memberId)));
  const period = monthPeriod(month, club.settings.timeZone);
  const lines = await club.db.snapshot(async (connection) =>
    withBalancesAndReceipts(
      connection,
      await listEntries(connection, memberId, { ...query, period }),
    ),
  );
  return toPage(lines, query.limit, ({ createdAt, number }) => [createdAt, number], presentLine);
}

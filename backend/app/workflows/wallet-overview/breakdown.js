import { sum } from '#platform/arithmetic';

// A balance as lines that add up to it, in the ledger's signed amounts.

/** `totals` are one wallet's, by reason. What no other line names went into vouchers. */
function linesOf(totals, { missedReceipts, held }) {
  const totalOf = (reason) => totals.find((total) => total.reason === reason)?.amount ?? 0;
  const lines = {
    purchases: totalOf('purchase') - missedReceipts,
    missedReceipts,
    carriedOver: totalOf('opening_balance'),
    returns: totalOf('return'),
    voids: totalOf('void'),
    adjusted: totalOf('manual'),
    withheld: totalOf('return_withheld'),
    expired: totalOf('points_expired'),
    held: 0 - held,
  };
  const balance = sum(totals, ({ amount }) => amount);
  return { ...lines, spent: balance - sum(Object.values(lines)), balance };
}

/** An earlier scheme gives its total earned and its balance. The gap between them was spent there. */
function withEarlierTotal(lines, earnedEarlier) {
  const gap = lines.carriedOver - earnedEarlier;
  return {
    ...lines,
    carriedOver: earnedEarlier,
    spentEarlier: Math.min(gap, 0),
    adjusted: lines.adjusted + Math.max(gap, 0),
  };
}

/** `missedReceipts` and `held` are each `{points, cashback}`. */
export function breakDown({ account, totals, missedReceipts, held }) {
  const [cashback, points] = ['cashback', 'points'].map((wallet) =>
    linesOf(
      totals.filter((total) => total.wallet === wallet),
      { missedReceipts: missedReceipts[wallet], held: held[wallet] },
    ),
  );
  return { cashback: withEarlierTotal(cashback, account.cashbackEarnedCarried), points };
}

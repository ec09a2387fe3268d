import { sum } from '#platform/arithmetic';
import { findPurchasePlaces, listLastWrittenEntries } from './repository.js';

/** A few words for each reason, to follow an amount. A cause is listed before its effects. */
const LABELS = {
  purchase: ({ unitName, addedBy }) => `at ${unitName}${addedBy ? ', added by our staff' : ''}`,
  return: ({ returnUnitName }) => `return at ${returnUnitName}`,
  void: ({ unitName }) => `sale cancelled at ${unitName}`,
  voucher_created: () => 'made into a voucher',
  voucher_cancelled: () => 'voucher cancelled',
  unit_closed: () => 'voucher refunded, as its unit closed',
  opening_balance: () => 'from your earlier card',
  voucher_change: () => 'change from your voucher',
  return_refund: () => 'given back for returned goods',
  void_refund: () => 'voucher refunded after a cancelled sale',
  void_change: () => 'change put back on your voucher',
  return_cover: () => 'from vouchers cancelled to cover it',
  return_withheld: () => 'repaid from your refund',
  manual: () => 'adjusted by the club',
  voucher_expired: () => 'back from an expired voucher',
  points_expired: () => 'expired',
};

/** The entries of one transaction are numbered without a gap, and saving it skips a number. */
const lastTransaction = (entries) =>
  entries.filter(({ number }, index) => number === entries[0].number - index);

/** What last moved either balance: a movement for each reason. Null if nothing ever has. */
export async function findLatestChange(connection, memberId) {
  const entries = lastTransaction(await listLastWrittenEntries(connection, { memberId }));
  const groups = Object.keys(LABELS)
    .map((reason) => entries.filter((entry) => entry.reason === reason))
    .filter((group) => group.length > 0);
  if (groups.length === 0) return null;

  // Expired points name the purchase that earned them, which is no part of this change.
  const sale = entries.find(({ purchaseId, reason }) => purchaseId && reason !== 'points_expired');
  const places = sale && (await findPurchasePlaces(connection, sale));
  const total = (group, wallet) => sum(group, (each) => (each.wallet === wallet ? each.amount : 0));
  return {
    date: groups[0][0].createdAt,
    movements: groups.map((group) => ({
      reason: group[0].reason,
      label: LABELS[group[0].reason](places),
      cashback: total(group, 'cashback'),
      points: total(group, 'points'),
    })),
  };
}

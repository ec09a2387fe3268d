import { DAY_MS } from '#platform/calendar';
import { totalOfColumn } from '#platform/database/query-helpers';
import { statement } from '#platform/database/statement';
import { MOST_DAYS_BACK } from '#shared/late-sales';

const entriesOf = (db, memberId) => db.selectFrom('ledgerEntries').where('memberId', '=', memberId);

/**
 * The entries written last, newest first. The ledger is kept in order of date, and a late sale's
 * entries are dated back, so the search goes back as far as a sale can.
 */
export const listLastWrittenEntries = statement((db, { memberId }) => {
  const newest = entriesOf(db, memberId).select('createdAt').orderBy('createdAt', 'desc').limit(1);
  return entriesOf(db, memberId)
    .select(['number', 'createdAt', 'wallet', 'reason', 'amount', 'purchaseId'])
    .where('createdAt', '>=', (eb) => eb(newest, '-', (MOST_DAYS_BACK + 1) * DAY_MS))
    .orderBy('number', 'desc')
    .limit(100);
}).all;

/** Where a purchase was made, and where it was last returned. */
export const findPurchasePlaces = statement((db, { purchaseId }) =>
  db
    .selectFrom('purchases')
    .innerJoin('units', 'units.id', 'purchases.unitId')
    .select(['units.displayName as unitName', 'addedBy'])
    .select(
      db
        .selectFrom('returns')
        .innerJoin('units as taker', 'taker.id', 'returns.unitId')
        .select('taker.displayName')
        .where('purchaseId', '=', purchaseId)
        .orderBy('returns.createdAt', 'desc')
        .orderBy('returns.id', 'desc')
        .limit(1)
        .as('returnUnitName'),
    )
    .where('purchases.id', '=', purchaseId),
).first;

/** Vouchers that the club cancelled, and whose codes would otherwise still work. */
export const listRevokedVoucherIds = statement((db, { memberId, now }) =>
  db
    .selectFrom('vouchers')
    .select('id')
    .where('memberId', '=', memberId)
    .where('status', '=', 'cancelled')
    .where('cancelReason', '!=', 'member')
    .where('expiresAt', '>', now),
).all;

export const totalByReason = statement((db, { memberId }) =>
  entriesOf(db, memberId)
    .select(['wallet', 'reason', totalOfColumn('amount').as('amount')])
    .groupBy(['wallet', 'reason']),
).all;

/** What the receipts that staff added have earned, before any return. */
export const totalOfMissedReceipts = statement((db, { memberId }) =>
  db
    .selectFrom('purchases')
    .select(totalOfColumn('pointsEarned').as('points'))
    .select(totalOfColumn('cashbackEarned').as('cashback'))
    .where('memberId', '=', memberId)
    .where('addedBy', 'is not', null),
).first;

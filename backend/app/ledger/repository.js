import { locked, statement } from '#backend/db/statement';
import { insertInto, newestFirst, totalOfColumn } from './sql.js';

const HOLDER_COLUMNS = [
  'id',
  'revision',
  'pointsBalance',
  'cashbackBalance',
  'cashbackEarnedTotal',
  'nextExpiryAt',
  'deletedAt',
];

function holderBy(column) {
  const select = (db, { value }) =>
    db.selectFrom('members').select(HOLDER_COLUMNS).where(column, '=', value);
  return {
    find: statement((db, values) => select(db, values).select('name')),
    lock: statement((db, values) => locked(db, select(db, values))),
  };
}
const HOLDERS = {
  id: holderBy('id'),
  memberNumber: holderBy('memberNumber'),
  taxIdKey: holderBy('taxIdKey'),
};

/** A holder is the part of a member's row that the ledger keeps. A deleted member still has one. */
export const findHolder = (session, value, column = 'id') =>
  HOLDERS[column].find.first(session, { value });

export const lockHolder = (tx, value, column = 'id') => HOLDERS[column].lock.first(tx, { value });

export const saveBalances = statement(
  (db, { id, revision, pointsBalance, cashbackBalance, cashbackEarnedTotal }) =>
    db
      .updateTable('members')
      .set({ revision, pointsBalance, cashbackBalance, cashbackEarnedTotal })
      .where('id', '=', id),
).run;

// Apart from the balances, because it is indexed and most sales leave it as it was.
export const saveNextExpiry = statement((db, { id, nextExpiryAt }) =>
  db.updateTable('members').set({ nextExpiryAt }).where('id', '=', id),
).run;

export const listDueHolders = statement((db, { now, limit }) =>
  db
    .selectFrom('members')
    .select('id')
    .where('nextExpiryAt', '<=', now)
    .orderBy('nextExpiryAt')
    .limit(limit),
).all;

export const insertEntry = insertInto('ledgerEntries', [
  'memberId',
  'createdAt',
  'number',
  'wallet',
  'reason',
  'amount',
  'purchaseId',
  'voucherId',
  'note',
  'idempotencyKey',
]).run;

export const findEntryByKey = (session, memberId, idempotencyKey) =>
  session
    .selectFrom('ledgerEntries')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();

export const listEntries = (session, memberId, { wallet, ...page }) =>
  newestFirst(
    session
      .selectFrom('ledgerEntries as entry')
      .leftJoin('purchases', 'purchases.id', 'entry.purchaseId')
      .leftJoin('units', 'units.id', 'purchases.unitId')
      .leftJoin('vouchers', 'vouchers.id', 'entry.voucherId')
      .selectAll('entry')
      .select(['units.name as unitName', 'vouchers.title as voucherTitle'])
      .where('entry.memberId', '=', memberId)
      .$if(Boolean(wallet), (query) => query.where('entry.wallet', '=', wallet)),
    ['entry.createdAt', 'entry.number'],
    page,
  );

export const totalCashbackByReason = statement((db, { memberId }) =>
  db
    .selectFrom('ledgerEntries')
    .select(['reason', totalOfColumn('amount').as('amount')])
    .where('memberId', '=', memberId)
    .where('wallet', '=', 'cashback')
    .groupBy('reason'),
).all;

/** How many points have expired from the lot of a sale. */
export async function countExpiredPoints(session, { id, memberId, soldAt }) {
  const { amount } = await session
    .selectFrom('ledgerEntries')
    .select(totalOfColumn('amount').as('amount'))
    .where('memberId', '=', memberId)
    .where('createdAt', '>', soldAt)
    .where('reason', '=', 'points_expired')
    .where('purchaseId', '=', id)
    .executeTakeFirst();
  return 0 - amount;
}

/** Staff write these notes freely, so they may name the member. */
export const eraseNotes = (tx, memberId) =>
  tx
    .updateTable('ledgerEntries')
    .set({ note: null })
    .where('memberId', '=', memberId)
    .where('note', 'is not', null)
    .execute();

import { forUpdate, statement } from '#platform/database/statement';

const ACCOUNT_COLUMNS = [
  'id',
  'revision',
  'pointsBalance',
  'cashbackBalance',
  'cashbackEarnedTotal',
  'nextExpiryAt',
  'deletedAt',
];

function accountBy(column) {
  const select = (db, { value }) =>
    db.selectFrom('members').select(ACCOUNT_COLUMNS).where(column, '=', value);
  return {
    find: statement((db, values) => select(db, values).select(['name', 'cashbackEarnedCarried'])),
    lock: statement((db, values) => forUpdate(db, select(db, values))),
  };
}

const ACCOUNTS = {
  id: accountBy('id'),
  memberNumber: accountBy('memberNumber'),
  taxIdKey: accountBy('taxIdKey'),
};

/** A loyalty account is the part of a member's row that holds balances. A deleted member still has one. */
export const findLoyaltyAccount = (connection, value, column = 'id') =>
  ACCOUNTS[column].find.first(connection, { value });

export const lockLoyaltyAccount = (tx, value, column = 'id') =>
  ACCOUNTS[column].lock.first(tx, { value });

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

export const listMembersWithExpiryDue = statement((db, { now, limit }) =>
  db
    .selectFrom('members')
    .select('id')
    .where('nextExpiryAt', '<=', now)
    .orderBy('nextExpiryAt')
    .limit(limit),
).all;

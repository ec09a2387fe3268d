import { insertRows } from '#platform/database/many-rows';
import { totalOfColumn } from '#platform/database/query-helpers';
import { statement } from '#platform/database/statement';

const KEY = ['memberId', 'expiresAt', 'number'];

const oldestFirst = (db, { memberId }) =>
  db
    .selectFrom('pointLots')
    .select(['number', 'purchaseId', 'expiresAt', 'points'])
    .where('memberId', '=', memberId)
    .orderBy('expiresAt')
    .orderBy('number');

export const listLots = statement(oldestFirst).all;

export const listDueLots = statement((db, values) =>
  oldestFirst(db, values).where('expiresAt', '<=', values.now),
).all;

export const findOldestLot = statement((db, values) => oldestFirst(db, values).limit(1)).first;

export const totalExpiringBy = statement((db, { memberId, instant }) =>
  db
    .selectFrom('pointLots')
    .select(totalOfColumn('points').as('points'))
    .where('memberId', '=', memberId)
    .where('expiresAt', '<=', instant),
).first;

/** Opens each lot, or adds to it. */
export const addToLots = insertRows('pointLots', [...KEY, 'points', 'purchaseId'], (insert) =>
  insert.onConflict((conflict) =>
    conflict
      .columns(KEY)
      .doUpdateSet((eb) => ({ points: eb('pointLots.points', '+', eb.ref('excluded.points')) })),
  ),
);

const isLot = (values) => (eb) => eb.and(KEY.map((column) => eb(column, '=', values[column])));

const empty = statement((db, values) =>
  db.deleteFrom('pointLots').where(isLot(values)).where('points', '=', values.points),
);

const lessen = statement((db, values) =>
  db
    .updateTable('pointLots')
    .set((eb) => ({ points: eb('points', '-', values.points) }))
    .where(isLot(values)),
);

export async function takeFromLot(tx, part) {
  if ((await empty.run(tx, part)) === 0) await lessen.run(tx, part);
}

import { sql } from 'kysely';
import { cell, jsonRows } from '#platform/database/json-rows';
import { insertInto } from '#platform/database/query-helpers';
import { advisoryLock, statement, tryAdvisoryLocks } from '#platform/database/statement';

// What is known of a receipt number besides its sale. A key is `[unitId, receiptId]`.

const lockNameOf = ([unitId, receiptId]) => `receipt ${unitId} ${receiptId}`;

/** A sale, its void and its returns run one after another, even while the sale has no row to lock. */
export const lockReceipt = (tx, key) => advisoryLock(tx, lockNameOf(key));

/** Says for each key whether it was free to lock. A key that is repeated is free the first time. */
export async function lockFreeReceipts(tx, keys) {
  const names = keys.map(lockNameOf);
  const locked = new Set(await tryAdvisoryLocks(tx, names));
  return names.map((name) => locked.delete(name));
}

const ofUnit = (db, table, column, unitColumn = 'unitId') =>
  db.selectFrom(table).select(column).where(unitColumn, '=', cell(1, 'text'));

const ofReceipt = (db, table) =>
  ofUnit(db, table, sql.lit(1).as('found')).where('receiptId', '=', cell(2, 'text'));

// Subqueries, because PostgreSQL would plan a join for the size that the table had at first.
const states = statement((db, { keys }) =>
  db
    .selectFrom(jsonRows(db, keys))
    .select([
      cell(0, 'bigint').as('position'),
      ofReceipt(db, 'purchases').as('isRecorded'),
      ofReceipt(db, 'voids').as('isVoided'),
      ofUnit(db, 'units', 'active', 'units.id').as('isUnitOpen'),
      ofUnit(db, 'unitClosings', 'closedAt').as('closedAt'),
    ]),
);

/** `{isRecorded, isVoided, isUnitOpen, closedAt}` for each key, in the same order. */
export async function readReceiptStates(connection, keys) {
  const numbered = JSON.stringify(keys.map((key, position) => [position, ...key]));
  return (await states.all(connection, { keys: numbered })).sort((a, b) => a.position - b.position);
}

const byReceipt = (db, table, { unitId, receiptId }) =>
  db.selectFrom(table).selectAll().where('unitId', '=', unitId).where('receiptId', '=', receiptId);

const voidOf = statement((db, key) => byReceipt(db, 'voids', key));

export async function findVoid(connection, unitId, receiptId) {
  const row = await voidOf.first(connection, { unitId, receiptId });
  return row && { ...row, activeCodes: JSON.parse(row.activeCodes) };
}

export const insertVoid = (tx, record) =>
  tx
    .insertInto('voids')
    .values({ ...record, activeCodes: JSON.stringify(record.activeCodes) })
    .execute();

export const isAbandoned = statement((db, values) =>
  byReceipt(db, 'abandonedReceipts', values).where('until', '>', values.now),
).first;

const replacing = (key, column) => (insert) =>
  insert.onConflict((conflict) =>
    conflict.columns(key).doUpdateSet({ [column]: sql.ref(`excluded.${column}`) }),
  );

export const saveAbandoned = insertInto(
  'abandonedReceipts',
  ['unitId', 'receiptId', 'until'],
  replacing(['unitId', 'receiptId'], 'until'),
).run;

export const deleteLapsedAbandoned = (tx, unitId, now) =>
  tx
    .deleteFrom('abandonedReceipts')
    .where('unitId', '=', unitId)
    .where('until', '<=', now)
    .execute();

export const saveClosing = insertInto(
  'unitClosings',
  ['unitId', 'closedAt'],
  replacing(['unitId'], 'closedAt'),
).run;

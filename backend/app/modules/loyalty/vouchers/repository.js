import { sql } from 'kysely';
import { jsonList } from '#platform/database/json-rows';
import { ignoreConflicts, newestFirst } from '#platform/database/query-helpers';
import { statement } from '#platform/database/statement';

// Spelled out, since a partial index serves only a query whose text has the same condition.
export const isActive = sql`vouchers.status = 'active'`;

const fromRow = (row) => row && { ...row, lots: JSON.parse(row.lots) };

const vouchers = (db) =>
  db
    .selectFrom('vouchers')
    .leftJoin('units', 'units.id', 'vouchers.unitId')
    .leftJoin('purchases', 'purchases.id', 'vouchers.purchaseId')
    .leftJoin('units as seller', 'seller.id', 'purchases.unitId')
    .selectAll('vouchers')
    .select([
      'units.displayName as unitName',
      'seller.displayName as usedAtUnitName',
      'purchases.voidedAt',
    ]);

const ofMember = (db, memberId) => vouchers(db).where('vouchers.memberId', '=', memberId);

function oneOfMemberBy(column) {
  const select = statement((db, { memberId, value }) =>
    ofMember(db, memberId).where(column, '=', value),
  );
  return async (connection, memberId, value) =>
    fromRow(await select.first(connection, { memberId, value }));
}
export const findVoucher = oneOfMemberBy('vouchers.id');
export const findVoucherByKey = oneOfMemberBy('idempotencyKey');

function allBy(column) {
  const select = statement((db, { json }) =>
    vouchers(db).where(column, 'in', jsonList(db, json, 'text')),
  );
  return async (connection, values) =>
    values.length === 0
      ? []
      : (await select.all(connection, { json: JSON.stringify(values) })).map(fromRow);
}
export const findVouchersByCodes = allBy('vouchers.code');
export const findVouchersByIds = allBy('vouchers.id');

const active = statement((db, { memberId }) => ofMember(db, memberId).where(isActive));

const byNewest = (a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1);

/** Newest first. They are sorted here, so that the query uses the index of active vouchers. */
export const listActiveVouchers = async (connection, memberId) =>
  (await active.all(connection, { memberId })).map(fromRow).sort(byNewest);

export async function listVouchers(connection, memberId, { status, ...page }) {
  const select = ofMember(connection, memberId).$if(Boolean(status), (query) =>
    query.where('vouchers.status', 'in', status),
  );
  return (await newestFirst(select, ['vouchers.createdAt', 'vouchers.id'], page)).map(fromRow);
}

export const listVoucherOwnersAtUnits = (connection, unitIds) =>
  connection
    .selectFrom('vouchers')
    .select('memberId as id')
    .distinct()
    .where(isActive)
    .where('unitId', 'in', jsonList(connection, JSON.stringify(unitIds), 'text'))
    .execute();

/** Returns false when the code is taken. */
export async function insertVoucher(tx, voucher) {
  const row = { ...voucher, lots: JSON.stringify(voucher.lots) };
  const result = await ignoreConflicts(tx.insertInto('vouchers').values(row)).executeTakeFirst();
  return result.numInsertedOrUpdatedRows > 0;
}

const end = statement((db, { id, status, usedAt, amountUsed, purchaseId, cancelReason }) =>
  db
    .updateTable('vouchers')
    .set({ status, usedAt, amountUsed, purchaseId, cancelReason })
    .where('id', '=', id)
    .where(isActive),
);

/** The member's lock already rules out a second ending. This is the last line of defence. */
export async function saveVoucherEnd(tx, id, ending) {
  if ((await end.run(tx, { id, ...ending })) !== 1) throw new Error('A voucher was ended twice.');
}

export const saveVoucherActive = (tx, id) =>
  tx
    .updateTable('vouchers')
    .set({ status: 'active', usedAt: null, amountUsed: null, purchaseId: null })
    .where('id', '=', id)
    .execute();

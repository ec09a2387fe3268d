import { sql } from 'kysely';
import { jsonList } from '#backend/db/json-rows';
import { statement } from '#backend/db/statement';
import { newestFirst, unlessTaken } from '#backend/ledger/sql';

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
    .select(['units.name as unitName', 'seller.name as usedAtUnitName']);

const ofMember = (db, memberId) => vouchers(db).where('vouchers.memberId', '=', memberId);

function oneOfMemberBy(column) {
  const select = statement((db, { memberId, value }) =>
    ofMember(db, memberId).where(column, '=', value),
  );
  return async (session, memberId, value) =>
    fromRow(await select.first(session, { memberId, value }));
}
export const findVoucher = oneOfMemberBy('vouchers.id');
export const findVoucherByKey = oneOfMemberBy('idempotencyKey');

function allBy(column) {
  const select = statement((db, { json }) =>
    vouchers(db).where(column, 'in', jsonList(db, json, 'text')),
  );
  return async (session, values) =>
    values.length === 0
      ? []
      : (await select.all(session, { json: JSON.stringify(values) })).map(fromRow);
}
export const findVouchersByCodes = allBy('vouchers.code');
export const findVouchersByIds = allBy('vouchers.id');

const active = statement((db, { memberId }) => ofMember(db, memberId).where(isActive));

const byNewest = (a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1);

/** Newest first. They are sorted here, so that the query uses the index of active vouchers. */
export const listActiveVouchers = async (session, memberId) =>
  (await active.all(session, { memberId })).map(fromRow).sort(byNewest);

export async function listVouchers(session, memberId, { status, ...page }) {
  const select = ofMember(session, memberId).$if(Boolean(status), (query) =>
    query.where('vouchers.status', 'in', status),
  );
  return (await newestFirst(select, ['vouchers.createdAt', 'vouchers.id'], page)).map(fromRow);
}

export const listHoldersAtUnits = (session, unitIds) =>
  session
    .selectFrom('vouchers')
    .select('memberId as id')
    .distinct()
    .where(isActive)
    .where('unitId', 'in', jsonList(session, JSON.stringify(unitIds), 'text'))
    .execute();

/** Answers false when the code is taken. */
export async function insertVoucher(tx, voucher) {
  const row = { ...voucher, lots: JSON.stringify(voucher.lots) };
  const result = await unlessTaken(tx.insertInto('vouchers').values(row)).executeTakeFirst();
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

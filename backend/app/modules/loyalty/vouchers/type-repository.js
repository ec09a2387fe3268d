import { forUpdate } from '#platform/database/statement';

const types = (connection) =>
  connection
    .selectFrom('voucherTypes')
    .leftJoin('units', 'units.id', 'voucherTypes.unitId')
    .selectAll('voucherTypes')
    .select(['units.displayName as unitName', 'units.active as unitActive']);

export const findVoucherType = (connection, id) =>
  types(connection).where('voucherTypes.id', '=', id).executeTakeFirst();

/** Cheapest first. A club has a handful of them. */
export const listVoucherTypes = (connection) =>
  types(connection).orderBy('pointsCost').orderBy('voucherTypes.id').execute();

export const insertVoucherType = (tx, type) => tx.insertInto('voucherTypes').values(type).execute();

export const updateVoucherType = (tx, { id, ...changes }) =>
  tx
    .updateTable('voucherTypes')
    .set({ id, ...changes })
    .where('id', '=', id)
    .execute();

/** Keeps the type's unit from closing until commit, so that closing it misses no new voucher. */
export const lockUnitOfType = (tx, typeId) =>
  forUpdate(
    tx,
    tx
      .selectFrom('units')
      .select('id')
      .where('id', '=', tx.selectFrom('voucherTypes').select('unitId').where('id', '=', typeId)),
  ).execute();

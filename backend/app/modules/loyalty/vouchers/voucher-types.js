import { findUnit, NO_SUCH_UNIT } from '#modules/units';
import { BASIS_POINTS } from '#platform/arithmetic';
import { newId } from '#platform/database/ids';
import { invalidField, notFound } from '#platform/errors';
import { findVoucherType, insertVoucherType, updateVoucherType } from './type-repository.js';

export const isOnOffer = (type) => type.active === 1 && type.unitActive !== 0;

export async function requireVoucherType(connection, id) {
  const type = await findVoucherType(connection, id);
  if (!type) throw notFound('There is no such voucher type.');
  return type;
}

async function save(tx, store, { active, ...fields }) {
  if (fields.unitId && !(await findUnit(tx, fields.unitId))) {
    throw invalidField('unitId', NO_SUCH_UNIT);
  }
  await store(tx, active === undefined ? fields : { ...fields, active: Number(active) });
  // Checked on the stored row, since a change may bring the kind without the value.
  const type = await requireVoucherType(tx, fields.id);
  if (type.kind === 'percent' && type.value > BASIS_POINTS) {
    throw invalidField('value', 'A percentage cannot be above 100.');
  }
  return type;
}

export const addVoucherType = (club, fields) =>
  club.db.write((tx) =>
    save(tx, insertVoucherType, { minPurchase: 0, active: true, ...fields, id: newId() }),
  );

/** Vouchers already made keep their own copy of the terms. */
export const editVoucherType = (club, id, changes) =>
  club.db.write((tx) => save(tx, updateVoucherType, { ...changes, id }));

import { toPage } from '#platform/http/paging';
import { searchRecords } from '#platform/record-search';
import { presentVoucherType } from './present.js';
import { listVoucherTypes } from './type-repository.js';
import { isOnOffer, requireVoucherType } from './voucher-types.js';

const positionOf = ({ pointsCost, id }) => [pointsCost, id];

const comesAfter = (type, [pointsCost, id]) =>
  type.pointsCost === pointsCost ? type.id > id : type.pointsCost > pointsCost;

function toPageOfTypes(types, { cursor, limit, ...filter }) {
  const found = searchRecords(types, 'title', filter).filter(
    (type) => !cursor || comesAfter(type, cursor),
  );
  return toPage(found, limit, positionOf, presentVoucherType);
}

export const getVoucherTypes = async ({ db }, query) =>
  toPageOfTypes(await listVoucherTypes(db.read), query);

export const getVoucherTypesOnOffer = async ({ db }, query) =>
  toPageOfTypes((await listVoucherTypes(db.read)).filter(isOnOffer), query);

export const getVoucherType = async ({ db }, id) =>
  presentVoucherType(await requireVoucherType(db.read, id));

import { sql } from 'kysely';
import {
  ignoreConflicts,
  insertInto,
  newestFirst,
  totalOfColumn,
} from '#platform/database/query-helpers';
import { statement } from '#platform/database/statement';

// A receipt's lines are only ever read whole, so they are one column, without their field names.
const packLine = ({ sku, name, qty, unitPrice, requiresPrescription, productId }) => [
  sku,
  name,
  qty,
  unitPrice,
  Number(requiresPrescription),
  productId,
];

const unpackLine = ([sku, name, qty, unitPrice, prescription, productId]) => ({
  sku,
  name,
  qty,
  unitPrice,
  requiresPrescription: prescription === 1,
  productId,
});

const fromRow = (row) =>
  row && {
    ...row,
    lines: JSON.parse(row.lines).map(unpackLine),
    voucherIds: JSON.parse(row.voucherIds),
  };

const insert = insertInto(
  'purchases',
  [
    ...['id', 'memberId', 'unitId', 'receiptId', 'soldAt', 'lines', 'voucherIds', 'byTaxIdAlone'],
    ...['subtotal', 'discount', 'discountLost', 'cashbackUsed', 'total'],
    ...['pointsEarned', 'cashbackEarned', 'pointsPerHundredUnits', 'cashbackBasisPoints'],
    ...['basketDigest', 'buyerDigest'],
  ],
  ignoreConflicts,
);

/** Returns false when the unit already has that receipt. */
export async function insertPurchase(tx, purchase) {
  const lines = JSON.stringify(purchase.lines.map(packLine));
  const voucherIds = JSON.stringify(purchase.voucherIds);
  return (await insert.run(tx, { ...purchase, lines, voucherIds })) === 1;
}

const byReceipt = statement((db, { unitId, receiptId }) =>
  db
    .selectFrom('purchases')
    .selectAll()
    .where('unitId', '=', unitId)
    .where('receiptId', '=', receiptId),
);

export const findReceipt = async (connection, unitId, receiptId) =>
  fromRow(await byReceipt.first(connection, { unitId, receiptId }));

const ofMember = (db, memberId) =>
  db
    .selectFrom('purchases')
    .innerJoin('units', 'units.id', 'purchases.unitId')
    .select('units.name as unitName')
    .where('memberId', '=', memberId);

const returnsOf = (eb) => eb.selectFrom('returns').whereRef('purchaseId', '=', 'purchases.id');

/** `whole` is null without a return, and 1 once everything has come back. */
const history = (connection, memberId) =>
  ofMember(connection, memberId)
    .selectAll('purchases')
    .select((eb) => returnsOf(eb).select(eb.fn.max('whole').as('whole')).as('whole'));

export const findPurchase = async (connection, memberId, id) =>
  fromRow(await history(connection, memberId).where('purchases.id', '=', id).executeTakeFirst());

export const listPurchases = async (connection, memberId, page) =>
  (await newestFirst(history(connection, memberId), ['soldAt', 'purchases.id'], page)).map(fromRow);

/** The newest sale that earned something and has not been returned whole. */
export const findLatestEarning = statement((db, { memberId }) =>
  ofMember(db, memberId)
    .select(['purchases.id', 'soldAt', 'pointsEarned', 'cashbackEarned'])
    .where(sql`"pointsEarned" + "cashbackEarned" > 0`)
    .where((eb) => eb.not(eb.exists(returnsOf(eb).select('whole').where('whole', '=', 1))))
    .orderBy('soldAt', 'desc')
    .orderBy('purchases.id', 'desc')
    .limit(1),
).first;

export const listCashbackEarnedSince = statement((db, { memberId, since }) =>
  db
    .selectFrom('purchases')
    .select((eb) => {
      const reversed = returnsOf(eb).select(totalOfColumn('cashbackReversed').as('reversed'));
      return ['soldAt', eb('cashbackEarned', '-', reversed).as('earned')];
    })
    .where('memberId', '=', memberId)
    .where('soldAt', '>=', since),
).all;

/** A digest of a tax ID could be guessed back, so it goes with the account. */
export const eraseBuyerDigests = (tx, memberId) =>
  tx.updateTable('purchases').set({ buyerDigest: null }).where('memberId', '=', memberId).execute();

import { findProductsByCodes } from '#modules/catalogue';
import { withWallets } from '#modules/loyalty';
import { lockLoyaltyAccount } from '#modules/members';
import { findUnitByCode } from '#modules/units';
import { newId } from '#platform/database/ids';
import { conflict, notFound } from '#platform/errors';
import {
  deleteLapsedAbandoned,
  findVoid,
  lockReceipt,
  saveAbandoned,
} from '../purchases/receipt-repository.js';
import { findReceipt } from '../purchases/repository.js';
import { findReturn, insertReturn, listReturns } from '../purchases/return-repository.js';
import { isUnitOpen, unitClosed } from './closed-units.js';
import { isSameReturn, receiptVoided, returnDigestOf } from './replays.js';
import { keptQuantities, pickLines, priceReturn } from './return-rules.js';
import { undoReturned } from './undo-benefits.js';

const ABANDONED_FOR_MS = 60 * 60_000;

const returnIdTaken = () =>
  conflict('return_id_reused', 'This unit already has a different return with that number.');

/** An item that names its product by a barcode gets the product's id. */
async function withProductIds(tx, items) {
  const products = await findProductsByCodes(
    tx,
    items.map(({ sku }) => sku),
  );
  return items.map((item) => {
    const product = products.get(item.sku);
    return product && product.sku !== item.sku ? { ...item, productId: product.id } : item;
  });
}

async function linesToReturn(tx, sale, earlier, items) {
  const wanted = items && (await withProductIds(tx, items));
  const { lines, short } = pickLines(sale, keptQuantities(sale, earlier), wanted);
  if (short) {
    const left = short.left || 'none';
    const place = short.line ? `Line ${short.line} of this receipt` : 'This receipt';
    throw conflict('more_than_bought', `${place} has ${left} of item ${short.sku} left to return.`);
  }
  if (lines.length === 0) {
    throw conflict('already_returned', 'Everything on this receipt has already been returned.');
  }
  return lines;
}

/** A till gives a sale up by returning it whole. If the sale arrived now, it would spend vouchers. */
async function abandon(tx, { unitId }, receiptId, now) {
  await deleteLapsedAbandoned(tx, unitId, now);
  await saveAbandoned(tx, { unitId, receiptId, until: now + ABANDONED_FOR_MS });
}

async function takeBack(tx, club, till, sale, request) {
  const buyer = await lockLoyaltyAccount(tx, sale.memberId);
  const earlier = await listReturns(tx, sale.id);
  const lines = await linesToReturn(tx, sale, earlier, request.items);
  const owed = priceReturn(sale, earlier, lines);
  const mayWithhold = request.withholdShortfall ? owed.refund : 0;
  return withWallets(tx, club, buyer, async (wallets) => {
    const moved = await undoReturned(wallets, { sale, earlier, owed, mayWithhold });
    const record = {
      ...moved,
      id: newId(),
      unitId: till.unitId,
      tillKeyId: till.id,
      returnId: request.returnId,
      purchaseId: sale.id,
      digest: returnDigestOf(request),
      lines,
      whole: owed.whole,
      refund: owed.refund - moved.withheld,
      createdAt: wallets.now,
    };
    if (!(await insertReturn(tx, record))) throw returnIdTaken();
    return record;
  });
}

/** Records a return once, however often it is sent. Returns the return as stored. */
export async function recordReturn(club, till, request) {
  const { returnId, receiptId, unitCode, items } = request;
  const isOpen = await isUnitOpen(club, till);
  const record = await club.db.write(async (tx) => {
    const sellerId = unitCode ? ((await findUnitByCode(tx, unitCode))?.id ?? '') : till.unitId;
    const isOwnReceipt = sellerId === till.unitId;
    await lockReceipt(tx, [sellerId, receiptId]);
    if (await findVoid(tx, sellerId, receiptId)) throw receiptVoided();
    const stored = await findReturn(tx, { unitId: till.unitId, returnId });
    if (stored && !isSameReturn(stored, request)) throw returnIdTaken();
    if (stored) return stored;
    if (!isOpen && !isOwnReceipt) throw unitClosed();

    const sale = await findReceipt(tx, sellerId, receiptId);
    if (sale) return takeBack(tx, club, till, sale, request);
    if (isOwnReceipt && !items) await abandon(tx, till, receiptId, club.clock.now());
    return null;
  });
  if (record) return record;
  const seller = unitCode ? `unit ${unitCode}` : 'this unit';
  throw notFound(`The club has no receipt ${receiptId} from ${seller}.`, 'unknown_receipt');
}

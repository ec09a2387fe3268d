import { withWallets } from '#modules/loyalty';
import { lockLoyaltyAccount } from '#modules/members';
import { findUnitByCode } from '#modules/units';
import { newId } from '#platform/database/ids';
import { digestOf } from '#platform/digest';
import { conflict, notFound } from '#platform/errors';
import { findReceipt } from '../purchases/repository.js';
import { findReturn, insertReturn, listReturns } from '../purchases/return-repository.js';
import { keptQuantities, pickLines, priceReturn } from './return-rules.js';
import { undoBenefits } from './undo-benefits.js';

const returnIdTaken = () =>
  conflict('return_id_reused', 'This unit already has a different return with that number.');

async function findSale(tx, till, { unitCode, receiptId }) {
  const unitId = unitCode ? (await findUnitByCode(tx, unitCode))?.id : till.unitId;
  return unitId && findReceipt(tx, unitId, receiptId);
}

function linesToReturn(sale, earlier, items) {
  const { lines, short } = pickLines(sale, keptQuantities(sale, earlier), items);
  if (short) {
    const message = `This receipt has ${short.left || 'none'} of item ${short.sku} left to return.`;
    throw conflict('more_than_bought', message);
  }
  if (lines.length === 0) {
    throw conflict('already_returned', 'Everything on this receipt has already been returned.');
  }
  return lines;
}

/** Records a return once, however often it is sent. Returns the return as stored. */
export function recordReturn(club, till, request) {
  const { returnId, receiptId, unitCode, items } = request;
  const key = { unitId: till.unitId, returnId };
  const digest = digestOf([receiptId, unitCode, items?.map(({ sku, qty }) => [sku, qty])]);

  return club.db.write(async (tx) => {
    const sale = await findSale(tx, till, request);
    const buyer = sale && (await lockLoyaltyAccount(tx, sale.memberId));
    const replayed = await findReturn(tx, key);
    if (replayed) {
      if (replayed.digest !== digest) throw returnIdTaken();
      return replayed;
    }
    if (!sale) {
      const seller = unitCode ? `unit ${unitCode}` : 'this unit';
      throw notFound(`The club has no receipt ${receiptId} from ${seller}.`, 'unknown_receipt');
    }

    const earlier = await listReturns(tx, sale.id);
    const lines = linesToReturn(sale, earlier, items);
    const owed = priceReturn(sale, earlier, lines);
    return withWallets(tx, club, buyer, async (wallets) => {
      const record = {
        ...key,
        ...(await undoBenefits(wallets, { sale, earlier, owed })),
        id: newId(),
        purchaseId: sale.id,
        digest,
        lines,
        whole: owed.whole,
        refund: owed.refund,
        createdAt: wallets.now,
      };
      if (!(await insertReturn(tx, record))) throw returnIdTaken();
      return record;
    });
  });
}

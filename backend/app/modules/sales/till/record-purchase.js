import { redeemVoucher, withWallets } from '#modules/loyalty';
import { lockLoyaltyAccount } from '#modules/members';
import { DAY_MS } from '#platform/calendar';
import { newId } from '#platform/database/ids';
import { digestOf } from '#platform/digest';
import { conflict, invalidField } from '#platform/errors';
import { MOST_DAYS_BACK } from '#shared/late-sales';
import { findReceipt, insertPurchase } from '../purchases/repository.js';
import { assessBasket, checkSaleSize, findBuyer, throwUnknownBuyer } from './basket.js';
import { limitCodeGuesses } from './find-vouchers.js';

const MAX_MINUTES_AHEAD = 5;

// Made from the values as read, so that a retry may order its fields or write its numbers otherwise.
const digestsOf = ({ items, voucherCodes, date, member }) => ({
  basketDigest: digestOf([
    items.map((item) => [
      item.sku,
      item.name || '',
      item.qty,
      item.unitPrice,
      Boolean(item.requiresPrescription),
    ]),
    voucherCodes.toSorted(),
    date,
  ]),
  buyerDigest: digestOf([member?.memberNumber, member?.taxId]),
});

const receiptTaken = () =>
  conflict('receipt_id_reused', 'This unit already has a different sale with that receipt number.');

/** The stored sale, if this request repeats one. */
async function findReplayed(connection, till, request) {
  const sale = await findReceipt(connection, till.unitId, request.receiptId);
  if (!sale) return null;
  const { basketDigest, buyerDigest } = digestsOf(request);
  // The buyer's digest was erased with their account, if it is null.
  const sameBuyer = sale.buyerDigest === null || sale.buyerDigest === buyerDigest;
  if (sale.basketDigest !== basketDigest || !sameBuyer) throw receiptTaken();
  return sale;
}

function checkDate(soldAt, now) {
  if (soldAt < now - MOST_DAYS_BACK * DAY_MS) {
    throw invalidField('date', `A sale can be sent at most ${MOST_DAYS_BACK} days late.`);
  }
  if (soldAt > now + MAX_MINUTES_AHEAD * 60_000) {
    throw invalidField('date', "This sale is dated in the future. Check the till's clock.");
  }
}

async function sell(wallets, club, till, request) {
  const { tx, account, now } = wallets;
  const pricing = { till, basket: request, memberId: account.id, now };
  const { lines, figures, uses } = await assessBasket(tx, club, pricing);
  const sale = {
    id: newId(),
    memberId: account.id,
    unitId: till.unitId,
    receiptId: request.receiptId,
    soldAt: request.date ?? now,
    lines,
    voucherIds: uses.map(({ voucher }) => voucher.id),
    pointsPerHundredUnits: club.settings.pointsPerHundredUnits,
    cashbackBasisPoints: club.settings.cashbackBasisPoints,
    byTaxIdAlone: Number(uses.length === 0 && !request.member.memberNumber),
    ...figures,
    ...digestsOf(request),
  };
  // Only another member's sale can have come between, since this member is locked.
  if (!(await insertPurchase(tx, sale))) throw receiptTaken();

  for (const use of uses) await redeemVoucher(wallets, use, sale.id);
  // A late sale's entries fall in the sale's own month, and none is ever dated ahead.
  const cause = { reason: 'purchase', purchaseId: sale.id, at: Math.min(sale.soldAt, now) };
  await wallets.addPoints(sale.pointsEarned, cause, sale.soldAt);
  await wallets.moveCashback(sale.cashbackEarned, cause);
  return sale;
}

const record = (club, till, request) =>
  club.db.write(async (tx) => {
    // The lock comes first, so that a retry which overtakes the original waits and then sees it.
    const buyer = await findBuyer(tx, request, lockLoyaltyAccount);
    const replayed = await findReplayed(tx, till, request);
    if (replayed) return replayed;

    const now = club.clock.now();
    checkDate(request.date ?? now, now);
    checkSaleSize(club.settings, request.items);
    if (!buyer) await throwUnknownBuyer(tx, request);
    return withWallets(tx, club, buyer, (wallets) => sell(wallets, club, till, request));
  });

/** Records a sale once, however often it is sent. Returns the sale as stored. */
export async function recordPurchase(club, till, request) {
  if (request.voucherCodes.length === 0) return record(club, till, request);
  // Not even the limit on wrong codes comes before a replay. It too is answered by a write, so that
  // the first sale is on disk by then.
  const replayed = await findReplayed(club.db.read, till, request);
  const work = () => record(club, till, request);
  return replayed ? work() : limitCodeGuesses(club, till, work);
}

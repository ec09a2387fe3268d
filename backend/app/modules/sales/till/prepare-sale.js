import { countAgainstHelpdeskLimit } from '#modules/admins';
import { findLoyaltyAccount } from '#modules/members';
import { DAY_MS } from '#platform/calendar';
import { LOCKED } from '#platform/database/batched-write';
import { newId } from '#platform/database/ids';
import { conflict, invalidField } from '#platform/errors';
import { MOST_DAYS_BACK } from '#shared/late-sales';
import { isAbandoned } from '../purchases/receipt-repository.js';
import { findReceipt } from '../purchases/repository.js';
import { assessBasket, checkSaleSize, judgedAt, throwUnknownBuyer } from './basket.js';
import { unitClosed } from './closed-units.js';
import {
  basketDigestOf,
  buyerDigestOf,
  isSameSale,
  receiptTaken,
  receiptVoided,
} from './replays.js';

const MAX_MINUTES_AHEAD = 5;

function checkDate(soldAt, now) {
  if (soldAt < now - MOST_DAYS_BACK * DAY_MS) {
    throw invalidField('date', `A sale can be sent at most ${MOST_DAYS_BACK} days late.`);
  }
  if (soldAt > now + MAX_MINUTES_AHEAD * 60_000) {
    throw invalidField('date', "This sale is dated in the future. Check the till's clock.");
  }
}

const receiptAbandoned = () =>
  conflict(
    'receipt_abandoned',
    'This receipt was given up before it arrived. Its vouchers are unused: sell again under a new number.',
  );

/**
 * Checks and prices one sale of a batch. Returns `{sale}` for a replay, `{sale, uses, buyer}` for a
 * new sale, or `LOCKED`. `buyer` is the member's locked row, if it could be had.
 */
export async function prepareSale(tx, club, job, { receipt, buyer, buyerKey, facts, now }) {
  const { till, request, admin } = job;
  const { unitId } = till;
  const { receiptId, voucherCodes } = request;
  if (receipt.isVoided) throw receiptVoided();
  if (receipt.isRecorded) {
    const sale = await findReceipt(tx, unitId, receiptId);
    if (!isSameSale(sale, job)) throw receiptTaken();
    return { sale };
  }

  checkDate(request.date ?? now, now);
  checkSaleSize(club.settings, request.items);
  if (!receipt.isUnitOpen && judgedAt(request, now) >= (receipt.closedAt ?? 0)) throw unitClosed();
  if (voucherCodes.length > 0 && (await isAbandoned(tx, { unitId, receiptId, now }))) {
    throw receiptAbandoned();
  }
  if (!buyer && (await findLoyaltyAccount(tx, buyerKey.value, buyerKey.column))) return LOCKED;
  // A deleted member's vouchers are refused below, each with its own reason.
  if (!buyer || (admin && buyer.deletedAt !== null)) await throwUnknownBuyer(tx, request);

  const pricing = { till, basket: request, memberId: buyer.id, now };
  const { lines, figures, uses, programme } = await assessBasket(tx, club, pricing, facts);
  if (admin) {
    const earned = { points: figures.pointsEarned, cashback: figures.cashbackEarned };
    await countAgainstHelpdeskLimit(tx, club, admin, earned);
  }
  const sale = {
    id: newId(),
    memberId: buyer.id,
    unitId,
    receiptId,
    soldAt: request.date ?? now,
    receivedAt: now,
    tillKeyId: till.id,
    addedBy: admin?.id,
    lines,
    voucherIds: uses.map(({ voucher }) => voucher.id),
    pointsPerHundredUnits: programme.pointsPerHundredUnits,
    cashbackBasisPoints: programme.cashbackBasisPoints,
    byTaxIdAlone: Number(uses.length === 0 && buyerKey.column === 'taxIdKey'),
    basketDigest: basketDigestOf(request),
    buyerDigest: buyerDigestOf(request),
    ...figures,
  };
  return { sale, uses, buyer };
}

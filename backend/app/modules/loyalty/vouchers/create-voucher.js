import { lockSignedIn } from '#modules/members';
import { DAY_MS } from '#platform/calendar';
import { newId } from '#platform/database/ids';
import { conflict } from '#platform/errors';
import { formatMoney } from '#platform/format-money';
import { MAX_ACTIVE_VOUCHERS } from '#shared/voucher-limits';
import { withWallets } from '../ledger/with-wallets.js';
import { newVoucherCode } from './code.js';
import { checkConfirmedTerms } from './confirmed-terms.js';
import { expectedRefund } from './points-refunds.js';
import { findVoucher, findVoucherByKey, insertVoucher, listActiveVouchers } from './repository.js';
import { lockUnitOfType } from './type-repository.js';
import { isOnOffer, requireVoucherType } from './voucher-types.js';

const asCreated = (voucher) => ({
  ...voucher,
  status: 'active',
  usedAt: null,
  usedAtUnitName: null,
  amountUsed: null,
  purchaseId: null,
  voidedAt: null,
  cancelReason: null,
  pointsRefund: expectedRefund(voucher, { pointsBalance: 0, now: voucher.createdAt }),
});

function replay(voucher, { typeId, cashbackAmount }) {
  const same = typeId
    ? voucher.typeId === typeId
    : voucher.source === 'cashback' && voucher.value === cashbackAmount;
  if (!same) {
    throw conflict('idempotency_key_reused', 'That request was already used for another voucher.');
  }
  return asCreated(voucher);
}

async function termsOfType(tx, settings, request) {
  const { typeId } = request;
  const type = await requireVoucherType(tx, typeId);
  const { title, kind, value, pointsCost, minPurchase, unitId, validityDays } = type;
  if (!isOnOffer(type)) {
    throw conflict('voucher_type_unavailable', 'This voucher is no longer on offer.');
  }
  checkConfirmedTerms(type, request, settings);
  const terms = { title, kind, value, pointsCost, minPurchase, unitId, validityDays };
  return { source: 'points', typeId, ...terms };
}

const termsOfCashback = ({ cashbackVoucherDays }, { cashbackAmount }) => ({
  source: 'cashback',
  title: 'Cashback voucher',
  kind: 'fixed',
  value: cashbackAmount,
  pointsCost: 0,
  minPurchase: 0,
  validityDays: cashbackVoucherDays,
});

/** Debits the voucher's price, and returns the parts of lots that paid it. */
async function pay(wallets, { source, pointsCost, value }, voucherId) {
  const balance = wallets.balanceOf(source);
  const cause = { reason: 'voucher_created', voucherId };
  if (balance < 0) {
    const message = `Your ${source} balance is below zero after a return. Your next purchases will repay it.`;
    throw conflict('balance_below_zero', message);
  }
  if (source === 'points') {
    if (balance >= pointsCost) return wallets.takePoints(pointsCost, cause);
    const message = `This voucher costs ${pointsCost} points, and you have ${balance}.`;
    throw conflict('insufficient_points', message);
  }
  if (balance < value) {
    const message = `That is more than your cashback balance of ${formatMoney(balance, wallets.settings)}.`;
    throw conflict('insufficient_cashback', message);
  }
  await wallets.moveCashback(-value, cause);
  return [];
}

async function issue(wallets, { validityDays, ...terms }, idempotencyKey) {
  const { tx, account, now } = wallets;
  if ((await listActiveVouchers(tx, account.id)).length >= MAX_ACTIVE_VOUCHERS) {
    const message = `You can have ${MAX_ACTIVE_VOUCHERS} active vouchers at a time. Use or cancel one first.`;
    throw conflict('too_many_vouchers', message);
  }
  const id = newId();
  const voucher = {
    ...terms,
    id,
    memberId: account.id,
    lots: await pay(wallets, terms, id),
    status: 'active',
    idempotencyKey,
    createdAt: now,
    expiresAt: now + validityDays * DAY_MS,
  };
  let stored = false;
  while (!stored) stored = await insertVoucher(tx, { ...voucher, code: newVoucherCode() });
  wallets.watchExpiry(voucher.expiresAt);
  return asCreated(await findVoucher(tx, account.id, id));
}

/** `request` is `{ typeId, pointsCost?, terms? }` or `{ cashbackAmount }` in cents. */
export const createVoucher = (club, member, request, idempotencyKey) =>
  club.db.write(async (tx) => {
    // The unit before the member, which is the order in which closing a unit locks them.
    if (request.typeId) await lockUnitOfType(tx, request.typeId);
    const account = await lockSignedIn(tx, member);
    const earlier = idempotencyKey && (await findVoucherByKey(tx, member.id, idempotencyKey));
    if (earlier) return replay(earlier, request);

    const terms = request.typeId
      ? await termsOfType(tx, club.settings, request)
      : termsOfCashback(club.settings, request);
    return withWallets(tx, club, account, (wallets) => issue(wallets, terms, idempotencyKey));
  });

import { findSaleFactsBySkus } from '#modules/catalogue';
import { findVouchersByCodes } from '#modules/loyalty';
import { isMemberNumber } from '#modules/members';
import { sum } from '#platform/arithmetic';
import { ApiError, conflict, notFound } from '#platform/errors';
import { toDecimal } from '#shared/money';
import { requireVouchers, tillContextOf } from './find-vouchers.js';
import { lineAmount, priceBasket } from './pricing.js';
import { problemInBasket } from './voucher-problems.js';

// The steps that a quote and a purchase share, so that they cannot disagree.

/** The member named, or else the first voucher's owner. `getAccount` finds or locks the row. */
export async function findBuyer(connection, { member, voucherCodes }, getAccount) {
  if (member?.memberNumber) return getAccount(connection, member.memberNumber, 'memberNumber');
  if (member) return getAccount(connection, member.taxId, 'taxIdKey');
  const [voucher] = await findVouchersByCodes(connection, voucherCodes.slice(0, 1));
  return voucher && getAccount(connection, voucher.memberId);
}

/** Refuses a basket for which no buyer was found. */
export async function throwUnknownBuyer(connection, { member, voucherCodes }) {
  if (!member) await requireVouchers(connection, voucherCodes);
  let message = 'No member has that tax ID.';
  if (member?.memberNumber) {
    message = isMemberNumber(member.memberNumber)
      ? 'No member has that card number.'
      : 'That card number was mistyped. Scan the card, or type it again.';
  }
  throw notFound(message, 'unknown_member');
}

export function checkSaleSize({ maxSaleCents }, items) {
  if (sum(items, lineAmount) <= maxSaleCents) return;
  const message = `This sale is above the club's limit of ${toDecimal(maxSaleCents)}. Check that no barcode was scanned as a price or a quantity.`;
  throw new ApiError(400, 'sale_too_large', message);
}

async function toLines(connection, items) {
  const skus = items.map(({ sku }) => sku);
  const products = await findSaleFactsBySkus(connection, skus);
  return items.map(({ sku, name, qty, unitPrice, requiresPrescription }) => {
    const product = products.get(sku);
    return {
      productId: product?.id ?? null,
      sku,
      name: name || (product?.name ?? sku),
      qty,
      unitPrice,
      requiresPrescription: Boolean(product ? product.requiresPrescription : requiresPrescription),
    };
  });
}

/** Returns `{ lines, figures, uses }`, or refuses the whole basket over any one voucher. */
export async function assessBasket(connection, club, { till, basket, memberId, now }) {
  const lines = await toLines(connection, basket.items);
  const vouchers = await requireVouchers(connection, basket.voucherCodes);
  const { figures, uses } = priceBasket(lines, vouchers, club.settings);
  if (vouchers.length > 0) {
    const tillContext = await tillContextOf(connection, club, till, now);
    const problem = problemInBasket({ memberId, lines, vouchers, uses }, tillContext);
    if (problem) throw conflict(problem.code, problem.message);
  }
  return { lines, figures, uses };
}

import { isMemberNumber } from '#backend/accounts/member-number';
import { findSaleFactsBySkus } from '#backend/catalogue/repository';
import { conflict, notFound, Refusal } from '#backend/http/refusal';
import { sum } from '#backend/ledger/arithmetic';
import { findVouchersByCodes } from '#backend/vouchers/repository';
import { toDecimal } from '#shared/money';
import { counterOf, requireVouchers } from './find-vouchers.js';
import { lineAmount, priceBasket } from './pricing.js';
import { problemInBasket } from './voucher-problems.js';

// The steps that a quote and a purchase share, so that they cannot disagree.

/** The member named, or else the first voucher's owner. `getHolder` finds or locks the row. */
export async function findBuyer(session, { member, voucherCodes }, getHolder) {
  if (member?.memberNumber) return getHolder(session, member.memberNumber, 'memberNumber');
  if (member) return getHolder(session, member.taxId, 'taxIdKey');
  const [voucher] = await findVouchersByCodes(session, voucherCodes.slice(0, 1));
  return voucher && getHolder(session, voucher.memberId);
}

/** Refuses a basket for which no buyer was found. */
export async function refuseStranger(session, { member, voucherCodes }) {
  if (!member) await requireVouchers(session, voucherCodes);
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
  throw new Refusal(400, 'sale_too_large', message);
}

async function toLines(session, items) {
  const skus = items.map(({ sku }) => sku);
  const products = await findSaleFactsBySkus(session, skus);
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

/** Answers `{ lines, figures, uses }`, or refuses the whole basket over any one voucher. */
export async function assessBasket(session, club, { till, basket, memberId, now }) {
  const lines = await toLines(session, basket.items);
  const vouchers = await requireVouchers(session, basket.voucherCodes);
  const { figures, uses } = priceBasket(lines, vouchers, club.settings);
  if (vouchers.length > 0) {
    const counter = await counterOf(session, club, till, now);
    const problem = problemInBasket({ memberId, lines, vouchers, uses }, counter);
    if (problem) throw conflict(problem.code, problem.message);
  }
  return { lines, figures, uses };
}

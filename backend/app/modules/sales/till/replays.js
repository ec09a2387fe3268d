import { digestOf } from '#platform/digest';
import { conflict } from '#platform/errors';

// Digests tell a retry from another request. They are made from the values as read, so that a retry
// may order its fields or write its numbers otherwise.
//
// Version 1.0 ignored discounts, `rewards`, named lines and withholding, and recorded no key. What it
// stored is compared without those fields.

export const receiptVoided = () =>
  conflict('receipt_voided', 'That receipt was voided. A new sale needs a new receipt number.');

export const receiptTaken = () =>
  conflict('receipt_id_reused', 'This unit already has a different sale with that receipt number.');

export const basketDigestOf = ({ items, voucherCodes, date }, { asVersion1 = false } = {}) =>
  digestOf([
    items.map((item) => {
      const { sku, name, qty, unitPrice, requiresPrescription, discount, rewards } = item;
      const values = [sku, name || '', qty, unitPrice, Boolean(requiresPrescription)];
      return asVersion1 ? values : [...values, discount, rewards !== false];
    }),
    voucherCodes.toSorted(),
    date,
  ]);

export const buyerDigestOf = ({ member }) => digestOf([member?.memberNumber, member?.taxId]);

/** Whether `stored`, which has the request's receipt number, is the sale that it asks for. */
export function isSameSale(stored, { request, admin }) {
  // The till's own copy of a receipt that staff have added must not earn again.
  if (stored.addedBy && !admin) return request.voucherCodes.length === 0;
  if (admin && (!stored.addedBy || stored.memberId !== request.member.id)) return false;
  // The buyer's digest was erased with their account, if it is null.
  const sameBuyer = stored.buyerDigest === null || stored.buyerDigest === buyerDigestOf(request);
  const asVersion1 = stored.receivedAt === null;
  return sameBuyer && stored.basketDigest === basketDigestOf(request, { asVersion1 });
}

export function returnDigestOf(request, { asVersion1 = false } = {}) {
  const { receiptId, unitCode, items, withholdShortfall } = request;
  const values = [receiptId, unitCode, items?.map(({ sku, qty }) => [sku, qty])];
  const added = [items?.map(({ line }) => line), Boolean(withholdShortfall)];
  return digestOf(asVersion1 ? values : [...values, ...added]);
}

export const isSameReturn = (stored, request) =>
  stored.digest === returnDigestOf(request, { asVersion1: stored.tillKeyId === null });

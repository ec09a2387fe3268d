import { conflict } from '#platform/errors';
import { formatMoney } from '#platform/format-money';

const TERMS = ['kind', 'value', 'validityDays', 'minPurchase', 'unitId'];

function describeTerms({ kind, value, validityDays, minPurchase, unitName }, settings) {
  return [
    `${kind === 'percent' ? `${value / 100}%` : formatMoney(value, settings)} off`,
    `valid for ${validityDays} ${validityDays === 1 ? 'day' : 'days'}`,
    minPurchase > 0 ? `on ${formatMoney(minPurchase, settings)} or more` : 'with no minimum',
    unitName ? `only at ${unitName}` : 'at any of our units',
  ].join(', ');
}

/** Refuses a type whose cost or terms are no longer those that the member confirmed. */
export function checkConfirmedTerms(type, { pointsCost, terms }, settings) {
  const changed = terms && TERMS.some((name) => terms[name] !== type[name]);
  const newTerms = `The terms have changed. It is now ${describeTerms(type, settings)}.`;
  if (pointsCost !== undefined && pointsCost !== type.pointsCost) {
    const newCost = `This voucher now costs ${type.pointsCost} points.`;
    throw conflict('cost_changed', changed ? `${newCost} ${newTerms}` : newCost);
  }
  if (changed) throw conflict('terms_changed', newTerms);
}

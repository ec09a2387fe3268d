import { toDecimal } from '#shared/money';

/** An amount inside a sentence that a member reads: 360 gives "$3.60". */
export const formatMoney = (cents, { currency }) =>
  new Intl.NumberFormat('en', { style: 'currency', currency, minimumFractionDigits: 2 }).format(
    toDecimal(cents),
  );

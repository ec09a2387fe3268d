import { toCents, toDecimal, typedToCents } from '@pharmacy-club/shared/money';
import {
  MAX_ACTIVE_VOUCHERS,
  MIN_CASHBACK_VOUCHER_CENTS,
} from '@pharmacy-club/shared/voucher-limits';
import { pluralize } from '@shared/utils/format';
import { z } from 'zod';

// The server decides. These only save the member a request that it would reject.
export const MIN_CASHBACK = toDecimal(MIN_CASHBACK_VOUCHER_CENTS);

export const isAtVoucherLimit = (wallet) => wallet.activeVouchers.length >= MAX_ACTIVE_VOUCHERS;

export const hasCashbackToUse = (wallet) =>
  toCents(wallet.cashbackBalance) >= MIN_CASHBACK_VOUCHER_CENTS;

export const canUseCashback = (wallet) => hasCashbackToUse(wallet) && !isAtVoucherLimit(wallet);

export const totalValue = (vouchers) =>
  toDecimal(vouchers.reduce((cents, { value }) => cents + toCents(value), 0));

/** "Need 200 more points", or null when the balance covers the cost. */
export function describeShortfall(type, wallet) {
  const short = type.pointsCost - wallet.pointsBalance;
  if (short <= 0) return null;
  return `Need ${pluralize(short, 'more point')}`;
}

/** Takes `{amount}` as typed, and returns it as the server takes it. */
export const cashbackForm = (balance, money) =>
  z.object({
    amount: z
      .string()
      .transform(typedToCents)
      .pipe(
        z
          .int('Enter an amount with at most two decimal places, such as 3.60.')
          .min(MIN_CASHBACK_VOUCHER_CENTS, `The smallest voucher is ${money(MIN_CASHBACK)}.`)
          .max(toCents(balance), `That is more than your balance of ${money(balance)}.`),
      )
      .transform(toDecimal),
  });

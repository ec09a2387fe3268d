import { toCents, toDecimal, typedToCents } from '@pharmacy-club/shared/money';
import { counted } from '@shared/utils/format';
import { z } from 'zod';

// The server decides. These only save the member a request that it would refuse.
export const LEAST_CASHBACK = '1.00';
export const MOST_ACTIVE_VOUCHERS = 5;

export const isFull = (wallet) => wallet.activeVouchers.length >= MOST_ACTIVE_VOUCHERS;

export const hasCashbackToUse = (wallet) =>
  toCents(wallet.cashbackBalance) >= toCents(LEAST_CASHBACK);

/** "Need 200 more points", or null when the balance covers the cost. */
export function describeShortfall(type, wallet) {
  const short = type.pointsCost - wallet.pointsBalance;
  if (short <= 0) return null;
  return `Need ${counted(short, 'more point')}`;
}

/** Takes `{amount}` as typed, and gives it as the server takes it. */
export const cashbackForm = (balance, money) =>
  z.object({
    amount: z
      .string()
      .transform(typedToCents)
      .pipe(
        z
          .int('Enter an amount with at most two decimal places, such as 3.60.')
          .min(toCents(LEAST_CASHBACK), `The smallest voucher is ${money(LEAST_CASHBACK)}.`)
          .max(toCents(balance), `That is more than your balance of ${money(balance)}.`),
      )
      .transform(toDecimal),
  });

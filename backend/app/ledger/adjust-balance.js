import { conflict, notFound } from '#backend/http/refusal';
import { formatAmount } from './present.js';
import { lockHolder } from './repository.js';
import { withWallets } from './with-wallets.js';

export function requireLiving(holder) {
  if (!holder || holder.deletedAt !== null) throw notFound('There is no such member.');
  return holder;
}

/** An administrator's correction. Only a return can put a member in debt. Answers the balances. */
export const adjustBalance = (club, memberId, { wallet, amount, reason }) =>
  club.db.write(async (tx) =>
    withWallets(tx, club, requireLiving(await lockHolder(tx, memberId)), async (wallets) => {
      const balance = wallets.balanceOf(wallet);
      if (amount < 0 && balance + amount < 0) {
        const message = `That would take the balance of ${formatAmount(wallet, balance)} below zero.`;
        throw conflict(`insufficient_${wallet}`, message, { amount: message });
      }
      await wallets.adjust(wallet, amount, { reason: 'manual', note: reason });
      return wallets.holder;
    }),
  );

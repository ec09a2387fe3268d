import { conflict, notFound } from '#backend/http/refusal';
import { formatAmount } from './present.js';
import { findEntryByKey, lockHolder } from './repository.js';
import { withWallets } from './with-wallets.js';

export function requireLiving(holder) {
  if (!holder || holder.deletedAt !== null) throw notFound('There is no such member.');
  return holder;
}

async function isRetry(tx, memberId, { wallet, amount, reason }, idempotencyKey) {
  const entry = idempotencyKey && (await findEntryByKey(tx, memberId, idempotencyKey));
  if (!entry) return false;
  if (entry.wallet === wallet && entry.amount === amount && entry.note === reason) return true;
  throw conflict(
    'idempotency_key_reused',
    'An earlier try went through, with other values. Check the ledger before you adjust again.',
  );
}

/** An administrator's correction. Only a return can put a member in debt. */
export const adjustBalance = (club, memberId, request, idempotencyKey) =>
  club.db.write(async (tx) => {
    const holder = requireLiving(await lockHolder(tx, memberId));
    if (await isRetry(tx, memberId, request, idempotencyKey)) return { holder, wasRetry: true };

    const { wallet, amount, reason } = request;
    return withWallets(tx, club, holder, async (wallets) => {
      const balance = wallets.balanceOf(wallet);
      if (amount < 0 && balance + amount < 0) {
        const message = `That would take the balance of ${formatAmount(wallet, balance)} below zero.`;
        throw conflict(`insufficient_${wallet}`, message, { amount: message });
      }
      await wallets.adjust(wallet, amount, { reason: 'manual', note: reason, idempotencyKey });
      return { holder: wallets.holder, wasRetry: false };
    });
  });

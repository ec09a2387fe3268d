import { countAgainstHelpdeskLimit } from '#modules/admins';
import { lockLoyaltyAccount } from '#modules/members';
import { conflict, notFound } from '#platform/errors';
import { formatAmount } from './present.js';
import { findEntryByKey } from './repository.js';
import { withWallets } from './with-wallets.js';

export function requireOpenAccount(account) {
  if (!account || account.deletedAt !== null) throw notFound('There is no such member.');
  return account;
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
export const adjustBalance = (club, memberId, request, { admin, idempotencyKey }) =>
  club.db.write(async (tx) => {
    const account = requireOpenAccount(await lockLoyaltyAccount(tx, memberId));
    if (await isRetry(tx, memberId, request, idempotencyKey)) return { account, wasRetry: true };

    const { wallet, amount, reason } = request;
    await countAgainstHelpdeskLimit(tx, club, admin, { [wallet]: amount });
    return withWallets(tx, club, account, async (wallets) => {
      const balance = wallets.balanceOf(wallet);
      if (amount < 0 && balance + amount < 0) {
        const message = `That would take the balance of ${formatAmount(wallet, balance)} below zero.`;
        throw conflict(`insufficient_${wallet}`, message, { amount: message });
      }
      await wallets.adjust(wallet, amount, { reason: 'manual', note: reason, idempotencyKey });
      return { account: wallets.account, wasRetry: false };
    });
  });

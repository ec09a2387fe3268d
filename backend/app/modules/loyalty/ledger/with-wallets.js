import { lockLoyaltyAccount } from '#modules/members';
import { expireVouchers } from '../vouchers/end-voucher.js';
import { findOldestLot } from './lot-repository.js';
import { Wallets } from './wallets.js';

export const isExpiryDue = ({ nextExpiryAt }, now) => nextExpiryAt !== null && nextExpiryAt <= now;

async function applyExpiry(wallets) {
  const { account, tx } = wallets;
  account.nextExpiryAt = null;
  await wallets.expireLots();
  await expireVouchers(wallets);
  const oldest = await findOldestLot(tx, { memberId: account.id });
  if (oldest) wallets.watchExpiry(oldest.expiresAt);
}

/**
 * The door through which every change to a balance passes: it applies expiry that is due, runs
 * `work(wallets)`, and stores the balances. `account` is the member's row, locked in `tx`.
 */
export async function withWallets(tx, club, account, work) {
  const wallets = new Wallets(tx, club, account);
  if (isExpiryDue(account, wallets.now)) await applyExpiry(wallets);
  const result = await work?.(wallets);
  await wallets.save();
  return result;
}

/** The same for several members. Locking them in one order keeps two such calls from deadlock. */
export async function withWalletsOfEach(tx, club, members, work) {
  for (const id of members.map((member) => member.id).sort()) {
    await withWallets(tx, club, await lockLoyaltyAccount(tx, id), work);
  }
}

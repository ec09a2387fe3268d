import { lockLoyaltyAccount } from '#modules/members';
import { inPipeline } from '#platform/database/pipeline';
import { expireVouchers } from '../vouchers/end-voucher.js';
import { findOldestLot } from './lot-repository.js';
import { PendingWrites } from './pending-writes.js';
import { Wallets } from './wallets.js';

export const isExpiryDue = ({ nextExpiryAt }, now) => nextExpiryAt !== null && nextExpiryAt <= now;

async function applyExpiry(wallets) {
  const { account, tx } = wallets;
  account.nextExpiryAt = null;
  await wallets.expireLots();
  await expireVouchers(wallets);
  await wallets.flush();
  const oldest = await findOldestLot(tx, { memberId: account.id });
  if (oldest) wallets.watchExpiry(oldest.expiresAt);
}

/**
 * Every change to a balance passes through here. `work` is handed `open(account)`, which takes a
 * member's row, locked in `tx`, and gives their wallets with due expiry applied. All that were opened
 * are then stored together.
 */
export async function withManyWallets(tx, club, now, work) {
  const pending = new PendingWrites(tx);
  const opened = new Map();
  const result = await work(async (account) => {
    if (opened.has(account.id)) return opened.get(account.id);
    const wallets = new Wallets({ tx, settings: club.settings, now, pending }, account);
    opened.set(account.id, wallets);
    if (isExpiryDue(account, now)) await applyExpiry(wallets);
    return wallets;
  });
  await inPipeline(tx, [
    () => pending.flush(),
    () => Wallets.saveAll(tx, club, [...opened.values()]),
  ]);
  return result;
}

/** Runs `work(wallets)` for one member. */
export const withWallets = (tx, club, account, work) =>
  withManyWallets(tx, club, club.clock.now(), async (open) => {
    const wallets = await open(account);
    return work?.(wallets);
  });

/** The same for several members. Locking them in one order keeps two such calls from deadlock. */
export async function withWalletsOfEach(tx, club, members, work) {
  for (const id of members.map((member) => member.id).sort()) {
    await withWallets(tx, club, await lockLoyaltyAccount(tx, id), work);
  }
}

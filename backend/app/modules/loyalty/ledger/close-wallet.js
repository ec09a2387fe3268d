import { cancelVoucher } from '../vouchers/end-voucher.js';
import { listActiveVouchers } from '../vouchers/repository.js';
import { recordWriteOff } from './liabilities-repository.js';
import { eraseNotes } from './repository.js';
import { withWallets } from './with-wallets.js';

/** The ledger's part of deleting an account. `member` is the row, locked in `tx`. */
export async function closeWallet(tx, club, member) {
  await withWallets(tx, club, member, async (wallets) => {
    for (const voucher of await listActiveVouchers(tx, member.id)) {
      await cancelVoucher(wallets, voucher, 'account_deleted');
    }
    const { pointsBalance, cashbackBalance } = wallets.account;
    await wallets.adjust('points', -pointsBalance, { reason: 'account_deleted' });
    await wallets.adjust('cashback', -cashbackBalance, { reason: 'account_deleted' });
    await recordWriteOff(tx, {
      cause: 'account_deleted',
      points: Math.max(0, -pointsBalance),
      cashback: Math.max(0, -cashbackBalance),
      createdAt: wallets.now,
    });
  });
  await eraseNotes(tx, member.id);
}

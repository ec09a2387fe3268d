import { lockExistingMember } from '#modules/members';
import { withWallets } from '../ledger/with-wallets.js';
import { cancelVoucher } from './end-voucher.js';
import { listActiveVouchers } from './repository.js';

/** A voucher that has ended meanwhile is left as it is, so a retry is safe. */
export const cancelVouchersForMember = (club, memberId, voucherIds) =>
  club.db.write(async (tx) =>
    withWallets(tx, club, await lockExistingMember(tx, memberId), async (wallets) => {
      const active = await listActiveVouchers(tx, memberId);
      const chosen = active.filter(({ id }) => voucherIds.includes(id));
      for (const voucher of chosen) await cancelVoucher(wallets, voucher, 'staff');
      return { cancelled: chosen.length };
    }),
  );

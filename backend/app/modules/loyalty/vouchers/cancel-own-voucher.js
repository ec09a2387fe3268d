import { lockSignedIn } from '#modules/members';
import { conflict } from '#platform/errors';
import { withWallets } from '../ledger/with-wallets.js';
import { cancelVoucher } from './end-voucher.js';
import { requireOwnVoucher } from './get-vouchers.js';
import { expectedRefund } from './points-refunds.js';

const TOO_LATE = {
  used: 'This voucher has been used, so it can no longer be cancelled.',
  expired: 'This voucher has expired, so it can no longer be cancelled.',
  cancelled: 'This voucher is already cancelled.',
};

export const cancelOwnVoucher = (club, member, id) =>
  club.db.write(async (tx) =>
    withWallets(tx, club, await lockSignedIn(tx, member), async (wallets) => {
      const voucher = await requireOwnVoucher(tx, member, id);
      const { status } = voucher;
      if (status !== 'active') throw conflict(`voucher_${status}`, TOO_LATE[status]);
      const pointsRefund = expectedRefund(voucher, { ...wallets.account, now: wallets.now });
      return { ...(await cancelVoucher(wallets, voucher, 'member')), pointsRefund };
    }),
  );

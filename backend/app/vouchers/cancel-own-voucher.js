import { lockSignedIn } from '#backend/accounts/sign-in';
import { conflict, notFound } from '#backend/http/refusal';
import { withWallets } from '#backend/ledger/with-wallets';
import { cancelVoucher } from './end-voucher.js';
import { findVoucher } from './repository.js';

const TOO_LATE = {
  used: 'This voucher has been used, so it can no longer be cancelled.',
  expired: 'This voucher has expired, so it can no longer be cancelled.',
  cancelled: 'This voucher is already cancelled.',
};

export async function requireOwnVoucher(session, member, id) {
  const voucher = await findVoucher(session, member.id, id);
  if (!voucher) throw notFound('There is no such voucher.');
  return voucher;
}

export const cancelOwnVoucher = (club, member, id) =>
  club.db.write(async (tx) =>
    withWallets(tx, club, await lockSignedIn(tx, member), async (wallets) => {
      const voucher = await requireOwnVoucher(tx, member, id);
      const { status } = voucher;
      if (status !== 'active') throw conflict(`voucher_${status}`, TOO_LATE[status]);
      return cancelVoucher(wallets, voucher, 'member');
    }),
  );

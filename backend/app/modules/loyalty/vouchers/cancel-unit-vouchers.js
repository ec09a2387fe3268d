import { withWalletsOfEach } from '../ledger/with-wallets.js';
import { cancelVoucher } from './end-voucher.js';
import { listActiveVouchers, listVoucherOwnersAtUnits } from './repository.js';

/** Cancels and refunds the vouchers tied to units that `tx` closes. */
export async function cancelVouchersOfUnits(club, tx, unitIds) {
  await withWalletsOfEach(
    tx,
    club,
    await listVoucherOwnersAtUnits(tx, unitIds),
    async (wallets) => {
      for (const voucher of await listActiveVouchers(tx, wallets.account.id)) {
        if (unitIds.includes(voucher.unitId)) await cancelVoucher(wallets, voucher, 'unit_closed');
      }
    },
  );
}

import { withWalletsOfEach } from '#backend/ledger/with-wallets';
import { cancelVoucher } from './end-voucher.js';
import { listActiveVouchers, listHoldersAtUnits } from './repository.js';

/** Cancels and refunds the vouchers tied to units that `tx` closes. */
export async function cancelVouchersOfUnits(club, tx, unitIds) {
  await withWalletsOfEach(tx, club, await listHoldersAtUnits(tx, unitIds), async (wallets) => {
    for (const voucher of await listActiveVouchers(tx, wallets.holder.id)) {
      if (unitIds.includes(voucher.unitId)) await cancelVoucher(wallets, voucher, 'unit_closed');
    }
  });
}

import { counterOf, requireVouchers, unlessGuessing } from './find-vouchers.js';
import { problemAtCounter, statusAt } from './voucher-problems.js';

export const checkVoucher = (club, till, code) =>
  unlessGuessing(club, till, async () => {
    const [voucher] = await requireVouchers(club.db.read, [code]);
    const counter = await counterOf(club.db.read, club, till, club.clock.now());
    return {
      ...voucher,
      status: statusAt(voucher, counter.now),
      problem: problemAtCounter(voucher, counter),
    };
  });

import {
  findNextExpiry,
  findVouchersByIds,
  listActiveVouchers,
  readAfterExpiry,
  withPointsRefunds,
} from '#modules/loyalty';
import { findLoyaltyAccount } from '#modules/members';
import { findLatestEarning, listCashbackEarnedSince } from '#modules/sales';
import { sum } from '#platform/arithmetic';
import { latestMonths } from '#platform/calendar';
import { breakDown } from './breakdown.js';
import { findLatestChange } from './latest-change.js';
import { listRevokedVoucherIds, totalByReason, totalOfMissedReceipts } from './repository.js';

const MONTHS_CHARTED = 12;

/** Hands `work` the balances and active vouchers, and a connection that sees the same moment. */
const readWallets = (club, member, work) =>
  readAfterExpiry(club, member, async (connection) => {
    const account = await findLoyaltyAccount(connection, member.id);
    const vouchers = await listActiveVouchers(connection, member.id);
    const held = {
      cashback: sum(vouchers, ({ source, value }) => (source === 'cashback' ? value : 0)),
      points: sum(vouchers, ({ pointsCost }) => pointsCost),
    };
    return { account, held, ...(await work(connection, { account, vouchers, held })) };
  });

async function listRevokedVouchers(connection, memberId, now) {
  const ids = (await listRevokedVoucherIds(connection, { memberId, now })).map(({ id }) => id);
  const vouchers = await findVouchersByIds(connection, ids);
  return vouchers.sort((a, b) => b.createdAt - a.createdAt);
}

export const readOverview = (club, member) =>
  readWallets(club, member, async (connection, { vouchers }) => {
    const now = club.clock.now();
    const revoked = await listRevokedVouchers(connection, member.id, now);
    return {
      activeVouchers: await withPointsRefunds(connection, vouchers, now),
      revokedVouchers: await withPointsRefunds(connection, revoked, now),
      latestChange: await findLatestChange(connection, member.id),
      latestEarning: await findLatestEarning(connection, { memberId: member.id }),
      nextExpiry: await findNextExpiry(connection, member.id, club.settings.timeZone),
    };
  });

/** Explains both balances. In the chart, a return counts against the month of its sale. */
export const readCashbackSummary = (club, member) =>
  readWallets(club, member, async (connection, { account, held }) => {
    const memberId = member.id;
    const totals = await totalByReason(connection, { memberId });
    const missedReceipts = await totalOfMissedReceipts(connection, { memberId });
    const months = latestMonths(club.clock.now(), club.settings.timeZone, MONTHS_CHARTED);
    const sales = await listCashbackEarnedSince(connection, { memberId, since: months[0].start });
    return {
      breakdown: breakDown({ account, totals, missedReceipts, held }),
      months: months.map(({ month, start, end }) => ({
        month,
        earned: sum(sales, ({ soldAt, earned }) => (soldAt >= start && soldAt < end ? earned : 0)),
      })),
    };
  });

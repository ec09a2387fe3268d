import {
  applyDueExpiry,
  EARNING_REASONS,
  findNextExpiry,
  listActiveVouchers,
  totalCashbackByReason,
} from '#modules/loyalty';
import { findLoyaltyAccount } from '#modules/members';
import { findLatestEarning, listCashbackEarnedSince } from '#modules/sales';
import { sum } from '#platform/arithmetic';
import { latestMonths } from '#platform/calendar';

const MONTHS_CHARTED = 12;

/** Hands `work` the balances and active vouchers, and a connection that sees the same moment. */
async function readWallets(club, member, work) {
  await applyDueExpiry(club, member);
  return club.db.snapshot(async (connection) => {
    const account = await findLoyaltyAccount(connection, member.id);
    const vouchers = await listActiveVouchers(connection, member.id);
    const cashbackHeld = sum(vouchers, ({ source, value }) => (source === 'cashback' ? value : 0));
    return { account, vouchers, cashbackHeld, ...(await work(connection, cashbackHeld)) };
  });
}

export const readOverview = (club, member) =>
  readWallets(club, member, async (connection) => ({
    latestEarning: await findLatestEarning(connection, { memberId: member.id }),
    nextExpiry: await findNextExpiry(connection, member.id, club.settings.timeZone),
  }));

/** Explains the cashback balance. In the chart, a return counts against the month of its sale. */
export const readCashbackSummary = (club, member) =>
  readWallets(club, member, async (connection, cashbackHeld) => {
    const totals = await totalCashbackByReason(connection, { memberId: member.id });
    const totalFor = (counts) => sum(totals, ({ reason, amount }) => (counts(reason) ? amount : 0));
    const isAboutVouchers = (reason) => reason !== 'manual' && !EARNING_REASONS.includes(reason);

    const months = latestMonths(club.clock.now(), club.settings.timeZone, MONTHS_CHARTED);
    const sales = await listCashbackEarnedSince(connection, {
      memberId: member.id,
      since: months[0].start,
    });
    return {
      adjusted: totalFor((reason) => reason === 'manual'),
      spent: 0 - totalFor(isAboutVouchers) - cashbackHeld,
      months: months.map(({ month, start, end }) => ({
        month,
        earned: sum(sales, ({ soldAt, earned }) => (soldAt >= start && soldAt < end ? earned : 0)),
      })),
    };
  });

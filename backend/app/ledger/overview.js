import { findLatestEarning, listCashbackEarnedSince } from '#backend/purchases/repository';
import { listActiveVouchers } from '#backend/vouchers/repository';
import { sum } from './arithmetic.js';
import { endOfDay, latestMonths } from './calendar.js';
import { settleDueExpiry } from './expiry.js';
import { findOldestLot, totalExpiringBy } from './lot-repository.js';
import { EARNING_REASONS } from './reasons.js';
import { findHolder, totalCashbackByReason } from './repository.js';
import { readTogether } from './sql.js';

const MONTHS_CHARTED = 12;

/** Hands `work` the balances and active vouchers, and a session that sees the same moment. */
async function readWallets(club, member, work) {
  await settleDueExpiry(club, member);
  return readTogether(club.db, async (session) => {
    const holder = await findHolder(session, member.id);
    const vouchers = await listActiveVouchers(session, member.id);
    const cashbackHeld = sum(vouchers, ({ source, value }) => (source === 'cashback' ? value : 0));
    return { holder, vouchers, cashbackHeld, ...(await work(session, cashbackHeld)) };
  });
}

/** The oldest lot, together with any others that run out on the same day. */
async function findNextExpiry(session, memberId, zone) {
  const lot = await findOldestLot(session, { memberId });
  if (!lot) return null;
  const instant = endOfDay(lot.expiresAt, zone);
  return { ...(await totalExpiringBy(session, { memberId, instant })), expiresAt: lot.expiresAt };
}

export const readOverview = (club, member) =>
  readWallets(club, member, async (session) => ({
    latestEarning: await findLatestEarning(session, { memberId: member.id }),
    nextExpiry: await findNextExpiry(session, member.id, club.settings.timeZone),
  }));

/** Explains the cashback balance. In the chart, a return counts against the month of its sale. */
export const readCashbackSummary = (club, member) =>
  readWallets(club, member, async (session, cashbackHeld) => {
    const totals = await totalCashbackByReason(session, { memberId: member.id });
    const totalFor = (counts) => sum(totals, ({ reason, amount }) => (counts(reason) ? amount : 0));
    const isAboutVouchers = (reason) => reason !== 'manual' && !EARNING_REASONS.includes(reason);

    const months = latestMonths(club.clock.now(), club.settings.timeZone, MONTHS_CHARTED);
    const sales = await listCashbackEarnedSince(session, {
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

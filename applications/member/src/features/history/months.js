import { clubDates } from '@features/wallet/club-dates';
import { MOST_DAYS_BACK } from '@pharmacy-club/shared/late-sales';
import dayjs from 'dayjs';

// A till may send a sale this late, so a member's first can be older than their account.
const BACKDATED_MS = MOST_DAYS_BACK * 24 * 60 * 60_000;

const monthIn = (timeZone, instant) => dayjs(clubDates(timeZone).month(instant));

/** Every month that can hold a sale, newest first, by the club's calendar and not the phone's. */
export function monthsOfMembership(joinedAt, now, timeZone) {
  const first = monthIn(timeZone, Date.parse(joinedAt) - BACKDATED_MS);
  const count = Math.max(monthIn(timeZone, now).diff(first, 'month'), 0) + 1;
  return Array.from({ length: count }, (_, index) =>
    first.add(count - 1 - index, 'month').format('YYYY-MM'),
  );
}

import { dateOf } from '@pharmacy-club/shared/hours/calendar';
import { zoneClock } from '@pharmacy-club/shared/hours/zone-clock';
import dayjs from 'dayjs';

function monthIn(timeZone, instant) {
  const clock = zoneClock(timeZone, instant) ?? zoneClock('UTC', instant);
  return dayjs(dateOf(clock.today)).startOf('month');
}

/** Every month since joining, newest first, by the club's calendar and not the phone's. */
export function monthsOfMembership(joinedAt, now, timeZone) {
  const first = monthIn(timeZone, Date.parse(joinedAt));
  const count = Math.max(monthIn(timeZone, now).diff(first, 'month'), 0) + 1;
  return Array.from({ length: count }, (_, index) =>
    first.add(count - 1 - index, 'month').format('YYYY-MM'),
  );
}

import { dateOf } from '@pharmacy-club/shared/hours/calendar';
import { zoneClock } from '@pharmacy-club/shared/hours/zone-clock';
import { formatDay, formatTimestamp } from '@shared/utils/format';

/** Writes instants by the calendar of the club's zone, or UTC's if this phone does not know it. */
export function clubDates(clubZone) {
  const timeZone = zoneClock(clubZone, Date.now()) ? clubZone : 'UTC';
  const dayNumber = (instant) => zoneClock(timeZone, new Date(instant).getTime()).today;
  const day = (instant) => formatDay(instant, { timeZone });
  return {
    day,
    /** `2027-01`, as the server filters. */
    month: (instant) => dateOf(dayNumber(instant)).slice(0, 7),
    /** Names the zone wherever the phone's own clock read otherwise. */
    timestamp(instant) {
      const shown = formatTimestamp(instant, { timeZone });
      return shown === formatTimestamp(instant)
        ? shown
        : formatTimestamp(instant, { timeZone, timeZoneName: 'short' });
    },
    recentDay: (instant, now) =>
      ['today', 'yesterday'][dayNumber(now) - dayNumber(instant)] ?? day(instant),
  };
}

import { zoneClock } from '@pharmacy-club/shared/hours/zone-clock';
import { getCalendars } from 'expo-localization';

/** The zone is asked of the system each time, since the member may have travelled meanwhile. */
export function readClock() {
  const now = Date.now();
  const { timeZone } = getCalendars()[0];
  // Android can name a bare offset, which Intl rejects. Without a name, Intl uses the phone's zone.
  return { now, timeZone: zoneClock(timeZone, now) ? timeZone : undefined };
}

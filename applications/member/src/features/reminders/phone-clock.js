import { getCalendars } from 'expo-localization';

/** The zone is asked of the system each time, since the member may have travelled meanwhile. */
export const readClock = () => ({ now: Date.now(), timeZone: getCalendars()[0].timeZone });

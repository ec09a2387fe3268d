import { useClub } from '@shared/hooks/useClub';
import { useMemo } from 'react';
import { clubDates } from './club-dates';

/** What has happened is dated by the club's calendar, so that rows agree with the month filter. */
export function useClubDates() {
  const timeZone = useClub((club) => club.timeZone);
  return useMemo(() => clubDates(timeZone), [timeZone]);
}

import { MS_PER_MINUTE } from '@pharmacy-club/shared/hours/calendar';
import { useEffect, useState } from 'react';
import { onReturnToApp } from '../utils/app-state';

const TICK_MS = MS_PER_MINUTE / 2;

/**
 * Returns the time in milliseconds. It updates on the minute and the half minute, so that a label
 * changes as the doors close, and when the app returns to the front.
 */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    let timer;
    function scheduleTick() {
      clearTimeout(timer);
      timer = setTimeout(tick, TICK_MS - (Date.now() % TICK_MS));
    }
    function tick() {
      setNow(Date.now());
      scheduleTick();
    }
    scheduleTick();
    const stopWatching = onReturnToApp(tick);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, []);
  return now;
}

/** Returns the start of the current minute, in milliseconds. */
export const useCurrentMinute = () => Math.floor(useNow() / MS_PER_MINUTE) * MS_PER_MINUTE;

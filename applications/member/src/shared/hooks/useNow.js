import { useEffect, useState } from 'react';
import { onReturnToApp } from '../utils/app-state';

/** The time in milliseconds. It ticks, and catches up when the app returns to the front. */
export function useNow(everyMs = 30_000) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, everyMs);
    const stopWatching = onReturnToApp(tick);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [everyMs]);
  return now;
}

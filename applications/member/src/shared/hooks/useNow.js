import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time in milliseconds. It ticks, and catches up when the app returns to the front. */
export function useNow(everyMs = 30_000) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, everyMs);
    const returning = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      returning.remove();
    };
  }, [everyMs]);
  return now;
}

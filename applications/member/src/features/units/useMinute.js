import { useSyncExternalStore } from 'react';
import { MS_PER_MINUTE } from '@pharmacy-club/shared/hours/calendar';
import { onReturnToApp } from '@shared/utils/app-state';

const currentMinute = () => Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;

function subscribe(onTick) {
  let timer;
  const tickOnTheMinute = () => {
    clearTimeout(timer);
    timer = setTimeout(tickOnTheMinute, currentMinute() + MS_PER_MINUTE - Date.now());
    onTick();
  };
  tickOnTheMinute();
  const stopWatching = onReturnToApp(tickOnTheMinute);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}

/** The start of this minute. It turns with the clock, so every label changes as the doors close. */
export const useMinute = () => useSyncExternalStore(subscribe, currentMinute);

import { watchAppState } from '@shared/utils/app-state';
import { createSerialQueue } from '@shared/utils/serial-queue';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';
import { brighten, restoreBrightness } from './brightness';

// Each step waits for the last, or a quick exit could restore first and brighten afterwards.
const enqueue = createSerialQueue();

// A phone that fails one of the two still does the other, and shows the barcode.
const both = (first, second) => enqueue(() => Promise.allSettled([first(), second()]));

/** Keeps the screen awake and at full brightness, but only while this screen is in front. */
export function useTillScreen() {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      const begin = () => both(brighten, () => activateKeepAwakeAsync(tag));
      const end = () => both(restoreBrightness, () => deactivateKeepAwake(tag));
      begin();
      const stopWatching = watchAppState((state) => (state === 'active' ? begin() : end()));
      return () => {
        stopWatching();
        end();
      };
    }, [tag]),
  );
}

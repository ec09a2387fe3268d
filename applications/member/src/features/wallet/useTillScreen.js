import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';
import { AppState } from 'react-native';
import { brighten, restoreBrightness } from './brightness';

// Each step waits for the last, or a quick exit could restore first and brighten afterwards.
// A phone that refuses a step still shows the barcode.
let steps = Promise.resolve();
function inTurn(...work) {
  steps = steps.then(() => Promise.allSettled(work.map((step) => step())));
}

/** Keeps the screen awake and at full brightness, but only while this screen is in front. */
export function useTillScreen() {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      const begin = () => inTurn(brighten, () => activateKeepAwakeAsync(tag));
      const end = () => inTurn(restoreBrightness, () => deactivateKeepAwake(tag));
      begin();
      const watching = AppState.addEventListener('change', (state) =>
        state === 'active' ? begin() : end(),
      );
      return () => {
        watching.remove();
        end();
      };
    }, [tag]),
  );
}

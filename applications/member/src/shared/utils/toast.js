import { create } from 'zustand';
import { onSessionEnd } from '../session/store';

const NONE = { toast: null, interrupted: null };

export const useToastStore = create(() => NONE);

/** The height of the top bar that is in front, so that a toast covers none of its controls. */
export const useHeaderHeight = create(() => 0);

/**
 * Shows a short message at the top of the screen, in place of any that is there. One that waits
 * for a tap is only interrupted, and comes back afterwards.
 */
export const displayToast = (message, { tone = 'green', title, onPress } = {}) =>
  useToastStore.setState(({ toast, interrupted }) => ({
    toast: { message, tone, title, onPress },
    interrupted: toast?.onPress ? toast : interrupted,
  }));

export const dismissToast = () =>
  useToastStore.setState(({ interrupted }) => ({ toast: interrupted, interrupted: null }));

export const clearToasts = () => useToastStore.setState(NONE);

onSessionEnd(clearToasts);

/** Settles once the toast that is showing has gone, and no other has taken its place. */
export const toastsCleared = () =>
  new Promise((resolve) => {
    const stop = useToastStore.subscribe(({ toast }) => {
      if (toast) return;
      stop();
      resolve();
    });
  });

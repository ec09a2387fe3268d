import { create } from 'zustand';
import { onSessionEnd } from '../session/store';

const NONE = { toast: null, interrupted: null };

export const useToast = create(() => NONE);

/** The height of the top bar that is in front, so that a toast covers none of its controls. */
export const useBarHeight = create(() => 0);

/**
 * Shows a short message at the top of the screen, in place of any that is there. One that waits
 * for a tap is only interrupted, and comes back afterwards.
 */
export const showToast = (message, { tone = 'green', title, onPress } = {}) =>
  useToast.setState(({ toast, interrupted }) => ({
    toast: { message, tone, title, onPress },
    interrupted: toast?.onPress ? toast : interrupted,
  }));

export const hideToast = () =>
  useToast.setState(({ interrupted }) => ({ toast: interrupted, interrupted: null }));

export const clearToasts = () => useToast.setState(NONE);

onSessionEnd(clearToasts);

/** Settles once the toast that is showing has gone, and no other has taken its place. */
export const toastsCleared = () =>
  new Promise((resolve) => {
    const stop = useToast.subscribe(({ toast }) => {
      if (toast) return;
      stop();
      resolve();
    });
  });

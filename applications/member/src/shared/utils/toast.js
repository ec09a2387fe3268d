import { create } from 'zustand';
import { onSessionEnd } from '../session/store';

const NONE = { toast: null, waiting: [] };

export const useToastStore = create(() => NONE);

/** The height of the top bar that is in front, so that a toast covers none of its controls. */
export const useHeaderHeight = create(() => 0);

/**
 * Shows a short message at the top of the screen. One with `onPress` opens something and is never
 * dropped: it waits for its turn, and comes back if interrupted. Any other shows at once, and a
 * later one replaces it. `action` is `{ label, onPress }`, for a button such as Undo.
 */
export function displayToast(message, { tone = 'green', title, onPress, action } = {}) {
  const next = { message, tone, title, onPress, action };
  useToastStore.setState(({ toast, waiting }) => {
    if (toast && onPress) return { waiting: [...waiting, next] };
    return { toast: next, waiting: toast?.onPress ? [toast, ...waiting] : waiting };
  });
}

export const dismissToast = () =>
  useToastStore.setState(({ waiting: [toast = null, ...waiting] }) => ({ toast, waiting }));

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

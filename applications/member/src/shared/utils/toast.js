import { create } from 'zustand';

export const useToast = create(() => ({ toast: null }));

/** Shows a short message at the top of the screen, in place of any that is there. */
export const showToast = (message, { tone = 'green', title, onPress } = {}) =>
  useToast.setState({ toast: { message, tone, title, onPress } });

export const hideToast = () => useToast.setState({ toast: null });

/** Settles once the toast that is showing has gone, and no other has taken its place. */
export const toastsCleared = () =>
  new Promise((resolve) => {
    const stop = useToast.subscribe(({ toast }) => {
      if (toast) return;
      stop();
      resolve();
    });
  });

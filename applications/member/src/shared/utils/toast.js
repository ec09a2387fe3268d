import { create } from 'zustand';

export const useToast = create(() => ({ toast: null }));

/** Shows a short message at the top of the screen, in place of any that is there. */
export const showToast = (message, { tone = 'green', title, onPress } = {}) =>
  useToast.setState({ toast: { message, tone, title, onPress } });

export const hideToast = () => useToast.setState({ toast: null });

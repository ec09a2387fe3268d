import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

export const displayToast = (message) => useToastStore.setState({ toast: { message } });

export const dismissToast = () => useToastStore.setState({ toast: null });

import { createStore } from './store.js';

export const toast = createStore(null);

export const announce = (message) => toast.set({ message });

import { queryClient } from './query-client.js';
import { createStore } from './store.js';

// Kept for this tab only, so that closing it on a shared computer signs out.
const TOKEN_KEY = 'admin-token';

export const session = createStore({ token: sessionStorage.getItem(TOKEN_KEY), lapsed: false });

export function startSession(token) {
  sessionStorage.setItem(TOKEN_KEY, token);
  session.set({ token, lapsed: false });
}

/** The page stays under a new sign-in, so that a half-filled form is not lost. */
export function lapseSession(token) {
  if (token === session.get().token) session.set({ token, lapsed: true });
}

export function endSession() {
  sessionStorage.clear();
  session.set({ token: null, lapsed: false });
  queryClient.clear();
}

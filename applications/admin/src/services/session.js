import { create } from 'zustand';
import { queryClient } from './query-client.js';

// Kept for this tab only, so that closing it on a shared computer signs out.
const TOKEN_KEY = 'admin-token';

export const useSession = create(() => ({
  token: sessionStorage.getItem(TOKEN_KEY),
  expired: false,
}));

export function startSession(token) {
  sessionStorage.setItem(TOKEN_KEY, token);
  useSession.setState({ token, expired: false });
}

/** The page stays under a new sign-in, so that a half-filled form is not lost. */
export function expireSession(token) {
  if (token === useSession.getState().token) useSession.setState({ token, expired: true });
}

export function endSession() {
  sessionStorage.clear();
  useSession.setState({ token: null, expired: false });
  queryClient.clear();
}

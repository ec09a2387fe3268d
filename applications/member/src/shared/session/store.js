import AsyncStorage from '@react-native-async-storage/async-storage';
import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';
import { isInDoubt } from '../api/errors';
import { ANY_MEMBER, eraseKeys, keysUnder, memberPrefix, queryPrefix } from '../storage/keys';
import { openGuestCache, openMemberCache } from './account-cache';
import { tokenStorage } from './token-storage';

// iOS keeps the secure store across a reinstall, but not this: a token counts only beside it.
const MEMBER_ID_KEY = 'session:member-id';
const UNCONFIRMED_KEY = 'session:unconfirmed';
const SIGNED_OUT = { token: null, memberId: null, expiresAt: null };

/**
 * `endedBy` is `rejected` after a 401, and `member` after signing out or deleting the account.
 * `unconfirmed` names a change that ends the token and whose reply was lost: `password` or `deletion`.
 */
export const useSession = create(() => ({
  ...SIGNED_OUT,
  queryClient: null,
  closeCache: null,
  endedBy: null,
  unconfirmed: null,
  renewal: null,
}));

export const useSignedIn = () => useSession((session) => session.token !== null);

const endListeners = new Set();

/** For a feature that holds a member's data in memory. What is on disk is erased for it. */
export function onSessionEnd(listener) {
  endListeners.add(listener);
  return () => endListeners.delete(listener);
}

const tokenState = (token) => ({ token, expiresAt: jwtDecode(token).exp * 1000 });

export async function setUnconfirmed(unconfirmed) {
  if (useSession.getState().unconfirmed === unconfirmed) return;
  useSession.setState({ unconfirmed });
  await (unconfirmed
    ? AsyncStorage.setItem(UNCONFIRMED_KEY, unconfirmed)
    : eraseKeys([UNCONFIRMED_KEY]));
}

function switchTo(session) {
  const { closeCache } = useSession.getState();
  useSession.setState({ endedBy: null, ...session });
  closeCache?.();
}

/** An expired token is kept: only the server's 401 ends a session, so the cache works offline. */
export async function restoreSession() {
  try {
    const [token, memberId, unconfirmed] = await Promise.all([
      tokenStorage.read(),
      AsyncStorage.getItem(MEMBER_ID_KEY),
      AsyncStorage.getItem(UNCONFIRMED_KEY),
    ]);
    useSession.setState({ unconfirmed });
    if (token && memberId) {
      return switchTo({ ...tokenState(token), memberId, ...(await openMemberCache(memberId)) });
    }
    if (token) await tokenStorage.erase();
  } catch {
    // An unreadable token asks for a new sign-in, which replaces it.
  }
  switchTo({ ...SIGNED_OUT, ...openGuestCache() });
}

/** `fillCache` runs before any screen sees the new account. */
export async function beginSession(token, memberId, fillCache) {
  const ownPrefix = memberPrefix(memberId);
  await eraseKeys((await keysUnder(ANY_MEMBER)).filter((key) => !key.startsWith(ownPrefix)));
  await setUnconfirmed(null);
  await tokenStorage.write(token);
  await AsyncStorage.setItem(MEMBER_ID_KEY, memberId);
  const cache = await openMemberCache(memberId);
  fillCache(cache.queryClient);
  switchTo({ ...tokenState(token), memberId, ...cache });
}

/**
 * Waits for `work`, which may end the token, while no 401 ends the session. If its reply is lost,
 * `change` is remembered, so that a later 401 can be explained.
 */
export async function holdSession(work, change) {
  const held = work.catch(async (error) => {
    if (change && isInDoubt(error)) await setUnconfirmed(change);
    throw error;
  });
  useSession.setState({ renewal: held.catch(() => {}) });
  await held;
}

/** Swaps the token for the one that `call` returns, and keeps the screens and the cache. */
export function renewSession(call, change) {
  const renewing = call.then(({ token }) => {
    useSession.setState(tokenState(token));
    return Promise.all([tokenStorage.write(token), setUnconfirmed(null)]);
  });
  return holdSession(renewing, change);
}

export async function endSession(endedBy) {
  const { memberId, unconfirmed } = useSession.getState();
  if (memberId) switchTo({ ...SIGNED_OUT, ...openGuestCache(), endedBy });
  else useSession.setState({ endedBy });
  endListeners.forEach((listener) => listener());
  // After a 401 the member is expected back, so a voucher request still in doubt keeps its key.
  const expectedBack = endedBy === 'rejected' && unconfirmed !== 'deletion';
  const prefix = expectedBack ? queryPrefix(memberId) : ANY_MEMBER;
  await Promise.all([
    tokenStorage.erase(),
    eraseKeys([MEMBER_ID_KEY, ...(await keysUnder(prefix))]),
  ]);
}

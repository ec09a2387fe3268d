import { api } from '@shared/api/client';
import { isInDoubt } from '@shared/api/errors';
import { useRef } from 'react';

/**
 * For a call that sets a password. If its reply is lost it may still have worked, and then a second
 * try is refused. Returns `recover(call, credentials)`, which finds out by signing in.
 */
export function useSignInRecovery() {
  const inDoubt = useRef(false);
  return async (call, { email, password }) => {
    try {
      return await call;
    } catch (error) {
      inDoubt.current ||= isInDoubt(error);
      if (!inDoubt.current) throw error;
      return api
        .post('/auth/sign-in', { email, password }, { anonymous: true })
        .catch(() => Promise.reject(error));
    }
  };
}

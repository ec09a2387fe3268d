import { useRef } from 'react';
import { callApi } from '../services/api.js';
import { useApiMutation } from './useApiMutation.js';

/** Returns `create(values)`, which posts to `path`. Trying again after a lost reply creates once. */
export function useRecordCreate(path, successMessage = 'Saved') {
  // Kept until the server has said what became of it.
  const retryKey = useRef(null);
  return useApiMutation(async (values) => {
    retryKey.current ??= crypto.getRandomValues(new Uint32Array(4)).join('-');
    const headers = { 'idempotency-key': retryKey.current };
    try {
      const record = await callApi('POST', path, values, { headers });
      retryKey.current = null;
      return record;
    } catch (error) {
      if (error.code === 'idempotency_key_reused') retryKey.current = null;
      throw error;
    }
  }, successMessage).mutateAsync;
}

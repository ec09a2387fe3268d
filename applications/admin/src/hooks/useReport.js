import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { callApi, LONG_TIMEOUT } from '../services/api.js';

/** A large club's report comes from the server's store. `refresh` waits for new figures. */
export function useReport(path, options) {
  const wantsFresh = useRef(false);
  const query = useQuery({
    queryKey: [path],
    queryFn({ signal }) {
      const params = { fresh: wantsFresh.current };
      wantsFresh.current = false;
      return callApi('GET', path, undefined, { ...LONG_TIMEOUT, params, signal });
    },
    ...options,
  });
  function refresh() {
    wantsFresh.current = true;
    return query.refetch();
  }
  return { query, refresh };
}

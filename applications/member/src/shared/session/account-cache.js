import { QueryClient } from '@tanstack/react-query';
import { persistQueries, restoreQueries } from '../storage/query-persistence';

const newQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // Nothing waits for a connection or retries unseen: a failure is shown, with a retry button.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        staleTime: 10_000,
        gcTime: 60 * 60_000,
      },
      mutations: { networkMode: 'always' },
    },
  });

export function openGuestCache() {
  const queryClient = newQueryClient();
  return { queryClient, closeCache: () => queryClient.clear() };
}

/** Each account has a cache of its own, so a late response can never reach the next member. */
export async function openMemberCache(memberId) {
  const queryClient = newQueryClient();
  await restoreQueries(queryClient, memberId).catch(() => queryClient.clear());
  const stopPersisting = persistQueries(queryClient, memberId);
  return {
    queryClient,
    closeCache() {
      stopPersisting();
      queryClient.clear();
    },
  };
}

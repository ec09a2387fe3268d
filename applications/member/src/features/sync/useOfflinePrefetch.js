import { historyQuery } from '@features/history/history-queries';
import { endedVouchersQuery, usedVouchersQuery } from '@features/vouchers/voucher-queries';
import { useQuery } from '@tanstack/react-query';
import { cashbackSummaryQuery, walletDetailKey } from '@features/wallet/wallet-query';

const LISTS = [
  historyQuery('purchases'),
  historyQuery('ledger'),
  usedVouchersQuery,
  endedVouchersQuery,
];

async function prefetchAll({ client }) {
  // A list that is on a screen refreshes itself, and must keep the pages that were scrolled to.
  const unopened = ({ queryKey }) => !client.getQueryCache().find({ queryKey })?.isActive();
  await Promise.all([
    client.fetchQuery(cashbackSummaryQuery),
    ...LISTS.filter(unopened).map((list) => client.fetchInfiniteQuery({ ...list, pages: 1 })),
  ]);
  return null;
}

/**
 * Saves the balance's explanation and the first page of each list before they are opened. That is
 * done at start and whenever the wallet changes; a return to the app only repeats what failed.
 */
export function useOfflinePrefetch({ enabled }) {
  useQuery({
    queryKey: walletDetailKey('offline-copies'),
    queryFn: prefetchAll,
    enabled,
    staleTime: Infinity,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
    notifyOnChangeProps: [],
  });
}

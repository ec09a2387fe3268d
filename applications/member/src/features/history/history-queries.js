import { useClubDates } from '@features/wallet/useClubDates';
import { copiesInLists, walletDetailKey, withNewestCopy } from '@features/wallet/wallet-query';
import { api } from '@shared/api/client';
import { pagedQuery } from '@shared/api/lists';
import { useOnline } from '@shared/hooks/useOnline';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { savedMonth } from './saved-month';

/** `list` is `purchases` or `ledger`. Without a month it is the whole history. */
export const historyQuery = (list, month = null) => ({
  queryKey: walletDetailKey(list, month),
  ...pagedQuery(`/me/${list}`, { month }),
  meta: { persist: true },
});

/**
 * A month that cannot be fetched is taken from the whole list, if that was saved more recently.
 * `incomplete` then says that the saved pages may not reach back over all of it.
 */
export function useHistory(list, month) {
  const queryClient = useQueryClient();
  const online = useOnline();
  const dates = useClubDates();
  const query = useInfiniteQuery(historyQuery(list, month));
  const whole = queryClient.getQueryState(historyQuery(list).queryKey);
  const failed = !online || query.errorUpdatedAt > query.dataUpdatedAt;
  if (!failed || !(whole?.dataUpdatedAt > query.dataUpdatedAt)) return query;

  const saved = savedMonth({ whole, older: query }, month, dates.month);
  if (!saved) return query;
  const { items, ...state } = saved;
  return { ...query, ...state, data: { pages: [{ items }] }, hasNextPage: false };
}

export function usePurchase(id) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: walletDetailKey('purchase', id),
    queryFn: ({ signal }) => api.get(`/me/purchases/${encodeURIComponent(id)}`, { signal }),
    meta: { persist: true },
    refetchOnMount: 'always',
  });
  return withNewestCopy(query, copiesInLists(queryClient, walletDetailKey('purchases'), id));
}

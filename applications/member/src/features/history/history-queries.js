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

  const copies = { whole: whole.data, older: query.data };
  const { items, complete } = savedMonth(copies, month, dates.month);
  if (items.length === 0 && !complete) return query;
  return {
    ...query,
    data: { pages: [{ items }] },
    dataUpdatedAt: whole.dataUpdatedAt,
    hasNextPage: false,
    incomplete: !complete,
  };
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

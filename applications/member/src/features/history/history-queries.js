import { initialDataFromList, walletDetailKey } from '@features/wallet/wallet-query';
import { api } from '@shared/api/client';
import { pagedQuery } from '@shared/api/lists';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

/** `list` is `purchases` or `ledger`. Without a month it is the whole history. */
export const historyQuery = (list, month = null) => ({
  queryKey: walletDetailKey(list, month),
  ...pagedQuery(`/me/${list}`, { month }),
  meta: { persist: true },
});

export const useHistory = (list, month) => useInfiniteQuery(historyQuery(list, month));

/** A copy from the list has no `vouchers` or `returns`. */
export function usePurchase(id) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: walletDetailKey('purchase', id),
    queryFn: ({ signal }) => api.get(`/me/purchases/${encodeURIComponent(id)}`, { signal }),
    meta: { persist: true },
    ...initialDataFromList(queryClient, walletDetailKey('purchases'), id),
  });
}

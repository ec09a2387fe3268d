import { api } from '@shared/api/client';
import { itemsOf } from '@shared/api/lists';
import { useQuery } from '@tanstack/react-query';

export const walletKey = ['wallet'];

/** Queries under this key describe the wallet further, and go out of date whenever it changes. */
export const walletDetailKey = (...parts) => ['wallet-detail', ...parts];

/** Balances and active vouchers, in one response, so they always agree and are saved together. */
export function useWallet(options) {
  return useQuery({
    queryKey: walletKey,
    queryFn: ({ signal }) => api.get('/me/wallet', { signal }),
    meta: { persist: true },
    ...options,
  });
}

export const cashbackSummaryQuery = {
  queryKey: walletDetailKey('cashback-summary'),
  queryFn: ({ signal }) => api.get('/me/cashback-summary', { signal }),
  meta: { persist: true },
};

// A call on its way may predate the change. It is dropped, so it can never land after the new one.
async function cancelAndRefetch(queryClient, queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export const refreshWallet = (queryClient) => cancelAndRefetch(queryClient, walletKey);

export const refreshWalletDetails = (queryClient) =>
  cancelAndRefetch(queryClient, walletDetailKey());

export const refreshWalletAndDetails = (queryClient) =>
  Promise.all([refreshWallet(queryClient), refreshWalletDetails(queryClient)]);

/** The copies of one record in the cached lists under `listKey`, as `{data, dataUpdatedAt}`. */
export const copiesInLists = (queryClient, listKey, id) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: listKey })
    .flatMap(({ state: { data, dataUpdatedAt } }) =>
      itemsOf(data)
        .filter((item) => item.id === id)
        .map((item) => ({ data: item, dataUpdatedAt })),
    );

/** One record's query, with the newest of its copies: it opens offline, and never lags its list. */
export function withNewestCopy(query, copies) {
  const { data, dataUpdatedAt } = copies.reduce(
    (newest, copy) => (copy.dataUpdatedAt > newest.dataUpdatedAt ? copy : newest),
    query,
  );
  return { ...query, data, dataUpdatedAt };
}

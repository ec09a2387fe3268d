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

/** Options that start one record's query from a cached list, so that it opens offline too. */
export function initialDataFromList(queryClient, listKey, id) {
  const copies = queryClient
    .getQueryCache()
    .findAll({ queryKey: listKey })
    .flatMap(({ state }) =>
      itemsOf(state.data)
        .filter((item) => item.id === id)
        .map((item) => ({ initialData: item, initialDataUpdatedAt: state.dataUpdatedAt })),
    );
  const [newest] = copies.sort((a, b) => b.initialDataUpdatedAt - a.initialDataUpdatedAt);
  return { ...newest, refetchOnMount: 'always' };
}

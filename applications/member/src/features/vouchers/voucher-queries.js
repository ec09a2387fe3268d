import {
  copiesInLists,
  useWallet,
  walletDetailKey,
  withNewestCopy,
} from '@features/wallet/wallet-query';
import { api } from '@shared/api/client';
import { fetchAll, pagedQuery } from '@shared/api/lists';
import { useQuery, useQueryClient } from '@tanstack/react-query';

const PAST_KEY = walletDetailKey('past-vouchers');
const PAST_PAGE = 10;

export const voucherTypesKey = ['voucher-types'];

export const voucherKey = (id) => walletDetailKey('voucher', id);

export const voucherPath = (id) => `/me/vouchers/${encodeURIComponent(id)}`;

export const useVoucherTypes = () =>
  useQuery({
    queryKey: voucherTypesKey,
    queryFn: ({ signal }) => fetchAll('/voucher-types', { signal }),
    staleTime: 0,
    meta: { persist: true },
  });

const pastQuery = (status) => ({
  queryKey: [...PAST_KEY, status],
  ...pagedQuery('/me/vouchers', { status, limit: PAST_PAGE }),
  meta: { persist: true },
});

export const usedVouchersQuery = pastQuery('used');

export const endedVouchersQuery = pastQuery('expired,cancelled');

/** One voucher. An active one opens from the saved wallet, even if it was never opened before. */
export function useVoucher(id) {
  const queryClient = useQueryClient();
  const wallet = useWallet();
  const held = wallet.data?.activeVouchers.find((voucher) => voucher.id === id);
  const fetched = useQuery({
    queryKey: voucherKey(id),
    queryFn: ({ signal }) => api.get(voucherPath(id), { signal }),
    meta: { persist: true },
    refetchOnMount: 'always',
  });
  const query = withNewestCopy(fetched, [
    ...copiesInLists(queryClient, PAST_KEY, id),
    ...(held ? [{ data: held, dataUpdatedAt: wallet.dataUpdatedAt }] : []),
  ]);
  // A later wallet without it means that it has ended, though how is not known yet.
  const ended =
    query.isError &&
    query.data?.status === 'active' &&
    !held &&
    wallet.dataUpdatedAt > query.dataUpdatedAt;
  return ended ? { ...query, data: { ...query.data, status: 'unknown' } } : query;
}

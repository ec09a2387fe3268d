import { api } from '@shared/api/client';
import { useMember } from '@shared/session/member';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

// Stock moves, so a response is shown again only while a fresh one is on its way, and not for long.
export const CURRENT_STOCK = { staleTime: 0, gcTime: 60_000 };

const REFRESH_MS = 20_000;

const previewKey = (id) => ['product-preview', id];

/** Lets the detail screen open at once, and offline, with what the card already knew. */
export const previewProduct = (queryClient, product) =>
  queryClient.setQueryData(previewKey(product.id), product);

export function useProduct(id) {
  const queryClient = useQueryClient();
  const unitId = useMember()?.homeUnitId;
  const inFront = useIsFocused();
  const query = useQuery({
    ...CURRENT_STOCK,
    queryKey: ['product', id, unitId],
    queryFn: ({ signal }) =>
      api.get(`/products/${encodeURIComponent(id)}`, { params: { unitId }, signal }),
    refetchInterval: inFront && REFRESH_MS,
  });
  return { query, product: query.data ?? queryClient.getQueryData(previewKey(id)) };
}

import { api } from '@shared/api/client';
import { useQuery, useQueryClient } from '@tanstack/react-query';

// Stock moves, so a response is shown again only while a fresh one is on its way, and not for long.
export const CURRENT_STOCK = { staleTime: 0, gcTime: 60_000 };

const previewKey = (id) => ['product-preview', id];

/** Lets the detail screen open at once, and offline, with what the card already knew. */
export const previewProduct = (queryClient, product) =>
  queryClient.setQueryData(previewKey(product.id), product);

export function useProduct(id) {
  const queryClient = useQueryClient();
  const query = useQuery({
    ...CURRENT_STOCK,
    queryKey: ['product', id],
    queryFn: ({ signal }) => api.get(`/products/${encodeURIComponent(id)}`, { signal }),
  });
  return { query, product: query.data ?? queryClient.getQueryData(previewKey(id)) };
}

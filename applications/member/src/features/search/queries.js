import { api } from '@shared/api/client';
import { pagedQuery } from '@shared/api/lists';
import { useMember } from '@shared/session/member';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

// Stock moves, so an answer is shown again only while a fresh one is on its way, and not for long.
const CURRENT_STOCK = { staleTime: 0, gcTime: 60_000 };

export const useCategories = () =>
  useQuery({
    queryKey: ['categories'],
    queryFn: async ({ signal }) => (await api.get('/categories', { signal })).items,
    meta: { persist: true },
  });

/**
 * Each search has a cache entry of its own, so a late answer cannot replace a newer one. The last
 * results stay until the next arrive, and every page names the `search` that it answers.
 */
export function useProductSearch(search) {
  const unitId = useMember()?.homeUnitId;
  const params = {
    q: search.text || undefined,
    category: search.category,
    inStock: search.inStock || undefined,
    unitId,
  };
  const paged = pagedQuery('/products', params);
  return useInfiniteQuery({
    ...paged,
    ...CURRENT_STOCK,
    queryKey: ['products', params],
    queryFn: async (context) => ({ ...(await paged.queryFn(context)), search }),
    placeholderData: keepPreviousData,
  });
}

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

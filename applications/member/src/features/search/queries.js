import { CURRENT_STOCK } from '@features/products/queries';
import { api } from '@shared/api/client';
import { pagedQuery } from '@shared/api/lists';
import { useMember } from '@shared/session/member';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

export const useCategories = () =>
  useQuery({
    queryKey: ['categories'],
    queryFn: async ({ signal }) => (await api.get('/categories', { signal })).items,
    meta: { persist: true },
  });

/**
 * Each search has a cache entry of its own, so a late response cannot replace a newer one. The last
 * results stay until the next arrive, and every page names the `search` that it belongs to.
 */
export function useSearchResults(search) {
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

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

/** The filter that emptied a search, with the first products that it hides. Undefined if none did. */
async function findHidingFilter(params, signal) {
  const wider = { ...params };
  for (const filter of ['inStock', 'category'].filter((name) => params[name])) {
    delete wider[filter];
    const { items, nextCursor } = await api.get('/products', { params: wider, signal });
    if (items.length > 0) return { filter, items, nextCursor };
  }
  return undefined;
}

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
    async queryFn(context) {
      const page = await paged.queryFn(context);
      const isEmpty = page.items.length === 0 && !context.pageParam;
      const hiddenBy = isEmpty ? await findHidingFilter(params, context.signal) : undefined;
      return { ...page, search, hiddenBy };
    },
    placeholderData: keepPreviousData,
  });
}

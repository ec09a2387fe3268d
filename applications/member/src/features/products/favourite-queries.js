import { api } from '@shared/api/client';
import { errorMessage } from '@shared/api/errors';
import { fetchAll } from '@shared/api/lists';
import { useMember } from '@shared/session/member';
import { displayToast } from '@shared/utils/toast';
import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

import { formatProductText } from './product-name';

const KEY = ['favourites'];

const includes = ({ products }, productId) => products.some(({ id }) => id === productId);

/** The data is `{ unitId, products }`: a saved copy must remember whose stock it shows. */
export function useFavourites(options) {
  const unitId = useMember()?.homeUnitId;
  return useQuery({
    queryKey: KEY,
    queryFn: async ({ signal }) => ({
      unitId,
      products: await fetchAll('/me/favourites', {
        params: { unitId, includeInactive: true },
        signal,
      }),
    }),
    meta: { persist: true },
    ...options,
  });
}

/** Taps are sent in order. The saved list takes only what the server has accepted. */
export function useSetFavourite() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: KEY,
    scope: { id: 'favourites' },
    mutationFn({ product, wanted }) {
      const path = `/me/favourites/${product.id}`;
      return wanted ? api.put(path, {}) : api.delete(path);
    },
    async onSuccess(_, { product, wanted }) {
      await queryClient.cancelQueries({ queryKey: KEY });
      queryClient.setQueryData(KEY, (list) => {
        if (!list) return undefined;
        const others = list.products.filter(({ id }) => id !== product.id);
        const { stock, alternatives, earning, ...plain } = product;
        return { ...list, products: wanted ? [plain, ...others] : others };
      });
      queryClient.invalidateQueries({ queryKey: KEY });
    },
    async onError(error, { product, wanted }) {
      // Only the reply may have been lost.
      await queryClient.invalidateQueries({ queryKey: KEY });
      const list = queryClient.getQueryData(KEY);
      if (list && includes(list, product.id) === wanted) return;
      const title = `Could not ${wanted ? 'add' : 'remove'} ${formatProductText(product.name)}`;
      displayToast(errorMessage(error), { tone: 'red', title });
    },
  }).mutate;
}

/** Shows a tap at once, and goes back by itself if the server does not take it. */
export function useIsFavourite(productId) {
  const { data: saved = false } = useFavourites({
    select: (list) => includes(list, productId),
    // Cards mount by the dozen while scrolling; none of them should cause a request.
    staleTime: Infinity,
    retryOnMount: false,
  });
  const taps = useMutationState({
    filters: { mutationKey: KEY, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  return taps.filter(({ product }) => product.id === productId).at(-1)?.wanted ?? saved;
}

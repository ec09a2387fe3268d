import { api } from '@shared/api/client';
import { errorMessage } from '@shared/api/errors';
import { fetchAll } from '@shared/api/lists';
import { useMember } from '@shared/session/member';
import { displayToast } from '@shared/utils/toast';
import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

const KEY = ['favourites'];

/** The data is `{ unitId, products }`: a saved copy must remember whose stock it shows. */
export function useFavourites(options) {
  const unitId = useMember()?.homeUnitId;
  return useQuery({
    queryKey: KEY,
    queryFn: async ({ signal }) => ({
      unitId,
      products: await fetchAll('/me/favourites', { params: { unitId }, signal }),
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
        const { match, stock, ...plain } = product;
        return { ...list, products: wanted ? [plain, ...others] : others };
      });
      queryClient.invalidateQueries({ queryKey: KEY });
    },
    onError: (error) =>
      displayToast(errorMessage(error), { tone: 'red', title: 'Favourites not changed' }),
  }).mutate;
}

/** Shows a tap at once, and goes back by itself if the server does not take it. */
export function useIsFavourite(productId) {
  const { data: saved = false } = useFavourites({
    select: ({ products }) => products.some(({ id }) => id === productId),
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

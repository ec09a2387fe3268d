import { displayNameOf } from '@features/units/unit-text';
import { api } from '@shared/api/client';
import { errorMessage } from '@shared/api/errors';
import { displayToast } from '@shared/utils/toast';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

export const WATCHES_KEY = ['stock-watches'];
const REFRESH_MS = 60_000;

/** The data is `[{ product, unit, back }]`. */
export const useStockWatches = (options) =>
  useQuery({
    queryKey: WATCHES_KEY,
    queryFn: async ({ signal }) => (await api.get('/me/stock-watches', { signal })).items,
    refetchInterval: ({ state }) => state.data?.length > 0 && REFRESH_MS,
    ...options,
  });

/** `mutate(unit)` watches the product there, and `mutate(null)` ends its watch. */
export function useSetWatch(product) {
  const queryClient = useQueryClient();
  const path = `/me/stock-watches/${product.id}`;
  const isOfProduct = (watch) => watch.product.id === product.id;

  return useMutation({
    mutationFn: (unit) =>
      unit ? api.put(path, {}, { params: { unitId: unit.id } }) : api.delete(path),
    async onSuccess(_, unit) {
      await queryClient.cancelQueries({ queryKey: WATCHES_KEY });
      queryClient.setQueryData(WATCHES_KEY, (watches = []) => [
        ...watches.filter((watch) => !isOfProduct(watch)),
        ...(unit
          ? [{ product, unit: { id: unit.id, name: displayNameOf(unit) }, back: false }]
          : []),
      ]);
      queryClient.invalidateQueries({ queryKey: WATCHES_KEY });
    },
    async onError(error, unit) {
      // Only the reply may have been lost.
      await queryClient.invalidateQueries({ queryKey: WATCHES_KEY });
      const watches = queryClient.getQueryData(WATCHES_KEY);
      if (watches && watches.find(isOfProduct)?.unit.id === unit?.id) return;
      displayToast(errorMessage(error), { tone: 'red', title: 'That was not saved' });
    },
  });
}

import { HomeUnitLine } from '@features/products/HomeUnitLine';
import { ProductGrid, ProductGridSkeleton } from '@features/products/ProductGrid';
import { EmptyState, QueryView, Screen } from '@shared/components';
import { usePullToRefresh } from '@shared/hooks/usePullToRefresh';
import { useRefetchOnFocus } from '@shared/hooks/useRefetchOnFocus';
import { useMember } from '@shared/session/member';
import { router } from 'expo-router';

import { useFavourites } from '@features/products/favourite-queries';

const withoutStock = ({ availability, ...product }) => product;

export function FavouritesScreen() {
  const homeUnitId = useMember()?.homeUnitId;
  const query = useFavourites({ refetchOnMount: 'always' });
  const pull = usePullToRefresh(query.refetch);
  useRefetchOnFocus(query.refetch);

  return (
    <Screen title="Favourites" scroll={false}>
      <QueryView query={query} inset skeleton={<ProductGridSkeleton />}>
        {({ unitId, products }) => (
          <ProductGrid
            products={unitId === homeUnitId ? products : products.map(withoutStock)}
            header={unitId === homeUnitId && products.length > 0 && <HomeUnitLine />}
            ListEmptyComponent={
              <EmptyState
                icon="bookmark-outline"
                title="No favourites yet"
                message="Tap the bookmark on a product to keep it here, with its stock at your unit."
                action={{
                  label: 'Search products',
                  icon: 'magnify',
                  onPress: () => router.dismissTo('/search'),
                }}
              />
            }
            {...pull}
          />
        )}
      </QueryView>
    </Screen>
  );
}

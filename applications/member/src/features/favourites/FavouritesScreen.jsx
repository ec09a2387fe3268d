import { useFavourites } from '@features/products/favourite-queries';
import { HomeUnitLine } from '@features/products/HomeUnitLine';
import { formatProductText } from '@features/products/product-name';
import { ProductGrid, ProductGridSkeleton } from '@features/products/ProductGrid';
import { useStockWatches } from '@features/products/watches/queries';
import { WatchRows } from '@features/products/watches/WatchRows';
import { EmptyState, QueryView, Screen, Section, Text } from '@shared/components';
import { useAnnouncement } from '@shared/hooks/useAnnouncement';
import { usePullToRefresh } from '@shared/hooks/usePullToRefresh';
import { useRefetchOnFocus } from '@shared/hooks/useRefetchOnFocus';
import { useMember } from '@shared/session/member';
import { router } from 'expo-router';
import { View } from 'react-native';

import { FavouriteTile, UndoButton } from './FavouriteTile';
import { useSteadyList } from './useSteadyList';

const withoutStock = ({ availability, ...product }) => product;
const describeRemoval = ({ name }) => `Removed ${formatProductText(name)}.`;

function NoFavourites({ lastRemoved }) {
  return (
    <>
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
      {lastRemoved && (
        <View className="items-center gap-2 px-6 pb-4">
          <Text variant="small" tone="muted" className="text-center">
            {describeRemoval(lastRemoved)}
          </Text>
          <UndoButton product={lastRemoved} />
        </View>
      )}
    </>
  );
}

function Watches() {
  const { data: watches = [] } = useStockWatches({ refetchOnMount: 'always' });
  if (watches.length === 0) return null;
  return (
    <Section title="Stock alerts" className="p-1 pt-4">
      <WatchRows watches={watches} />
    </Section>
  );
}

export function FavouritesScreen() {
  const homeUnitId = useMember()?.homeUnitId;
  const query = useFavourites({ refetchOnMount: 'always' });
  const { cards, lastRemoved, tidy } = useSteadyList(query.data?.products);
  const pull = usePullToRefresh(() => {
    tidy();
    return query.refetch();
  });
  useRefetchOnFocus(query.refetch);
  useAnnouncement(lastRemoved && describeRemoval(lastRemoved));

  return (
    <Screen title="Favourites" scroll={false}>
      <QueryView query={query} inset skeleton={<ProductGridSkeleton />}>
        {({ unitId, products }) => {
          const shown = products.length > 0 ? cards : products;
          return (
            <ProductGrid
              products={unitId === homeUnitId ? shown : shown.map(withoutStock)}
              Tile={FavouriteTile}
              header={unitId === homeUnitId && products.length > 0 && <HomeUnitLine />}
              footer={<Watches />}
              ListEmptyComponent={<NoFavourites lastRemoved={lastRemoved} />}
              {...pull}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}

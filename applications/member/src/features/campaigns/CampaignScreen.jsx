import { ProductGrid } from '@features/products/ProductGrid';
import { EmptyState, Picture, QueryView, Screen, Text } from '@shared/components';
import { usePullToRefresh } from '@shared/hooks/usePullToRefresh';
import { formatDay } from '@shared/utils/format';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { MembersFirstBadge } from './MembersFirstBadge';
import { ParticipatingUnits } from './ParticipatingUnits';
import { useCampaign } from './queries';

const NO_PRODUCTS = [];

function Summary({ campaign }) {
  return (
    <View className="gap-4 px-1 pt-1">
      <Picture
        url={campaign.imageUrl}
        icon="bullhorn-outline"
        iconSize={56}
        className="aspect-[2/1] rounded-2xl"
      />
      <View className="gap-1">
        <MembersFirstBadge campaign={campaign} />
        <Text variant="title">{campaign.title}</Text>
        <Text tone="blue" weight="medium">
          {formatDay(campaign.startsAt)} to {formatDay(campaign.endsAt)}
        </Text>
      </View>
      <Text>{campaign.body}</Text>
      <ParticipatingUnits campaign={campaign} />
      {campaign.products?.length > 0 && <Text variant="heading">Products</Text>}
    </View>
  );
}

export function CampaignScreen() {
  const { query, ended } = useCampaign(useLocalSearchParams().id);
  const pull = usePullToRefresh(query.refetch);
  return (
    <Screen title="Campaign" scroll={ended}>
      {ended ? (
        <EmptyState
          icon="calendar-remove-outline"
          title="This campaign has ended"
          action={{ label: 'See current campaigns', onPress: () => router.dismissTo('/campaigns') }}
        />
      ) : (
        <QueryView query={query} inset>
          {(campaign) => (
            <ProductGrid
              products={campaign.products ?? NO_PRODUCTS}
              header={<Summary campaign={campaign} />}
              {...pull}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}

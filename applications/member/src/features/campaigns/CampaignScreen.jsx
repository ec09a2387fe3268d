import { HomeUnitLine } from '@features/products/HomeUnitLine';
import { ProductGrid } from '@features/products/ProductGrid';
import { EmptyState, Picture, QueryView, Screen, Text } from '@shared/components';
import { usePullToRefresh } from '@shared/hooks/usePullToRefresh';
import { useMember } from '@shared/session/member';
import { formatDay } from '@shared/utils/format';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';
import { describeEnd } from './campaign-dates';
import { MembersFirstBadge } from './MembersFirstBadge';
import { ParticipatingUnits } from './ParticipatingUnits';
import { useCampaign } from './queries';

function Summary({ campaign, atHomeUnit }) {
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
          {formatDay(campaign.startsAt)} to {describeEnd(campaign)}
        </Text>
      </View>
      <Text>{campaign.body}</Text>
      <ParticipatingUnits campaign={campaign} />
      {campaign.products?.length > 0 && (
        <View className="gap-1">
          <Text variant="heading">Products</Text>
          {atHomeUnit ? (
            <HomeUnitLine />
          ) : (
            <Text variant="small" tone="muted">
              Your home unit is not taking part. Open a product to see where it is in stock.
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

/** A product's badge is the home unit's stock, which says nothing of an offer at other units. */
function Details({ campaign, ...list }) {
  const { homeUnitId } = useMember();
  const atHomeUnit = campaign.unitIds.length === 0 || campaign.unitIds.includes(homeUnitId);
  const products = useMemo(
    () =>
      (campaign.products ?? []).map((one) => (atHomeUnit ? one : { ...one, availability: null })),
    [campaign.products, atHomeUnit],
  );
  const header = <Summary campaign={campaign} atHomeUnit={atHomeUnit} />;
  return <ProductGrid products={products} header={header} {...list} />;
}

export function CampaignScreen() {
  const { query, notRunning } = useCampaign(useLocalSearchParams().id);
  const pull = usePullToRefresh(query.refetch);
  return (
    <Screen title="Campaign" scroll={Boolean(notRunning)}>
      {notRunning ? (
        <EmptyState
          icon="calendar-remove-outline"
          title={notRunning}
          action={{ label: 'See current campaigns', onPress: () => router.dismissTo('/campaigns') }}
        />
      ) : (
        <QueryView query={query} inset>
          {(campaign) => <Details campaign={campaign} {...pull} />}
        </QueryView>
      )}
    </Screen>
  );
}

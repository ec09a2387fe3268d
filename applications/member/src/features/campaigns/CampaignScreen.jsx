import {
  EmptyState,
  Picture,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
} from '@shared/components';
import { useMoney } from '@shared/hooks/useMoney';
import { formatDate } from '@shared/utils/format';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { MembersFirstBadge } from './MembersFirstBadge';
import { ParticipatingUnits } from './ParticipatingUnits';
import { useCampaign } from './queries';

function Products({ products = [] }) {
  const money = useMoney();
  if (products.length === 0) return null;
  return (
    <Section title="Products">
      <RowGroup>
        {products.map(({ id, name, price }) => (
          <Row
            key={id}
            title={name}
            value={money(price)}
            onPress={() => router.push(`/product/${id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function Details({ campaign }) {
  return (
    <>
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
          {formatDate(campaign.startsAt)} to {formatDate(campaign.endsAt)}
        </Text>
      </View>
      <Text>{campaign.body}</Text>
      <ParticipatingUnits campaign={campaign} />
      <Products products={campaign.products} />
    </>
  );
}

export function CampaignScreen() {
  const { query, ended } = useCampaign(useLocalSearchParams().id);
  return (
    <Screen title="Campaign" onRefresh={query.refetch}>
      {ended ? (
        <EmptyState
          icon="calendar-remove-outline"
          title="This campaign has ended"
          action={{ label: 'See current campaigns', onPress: () => router.dismissTo('/campaigns') }}
        />
      ) : (
        <QueryView query={query}>{(campaign) => <Details campaign={campaign} />}</QueryView>
      )}
    </Screen>
  );
}

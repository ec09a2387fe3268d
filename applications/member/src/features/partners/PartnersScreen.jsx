import { Card, EmptyState, ListScreen, Text } from '@shared/components';
import { router } from 'expo-router';
import { PartnerHeading } from './PartnerHeading';
import { usePartners } from './queries';

export function PartnersScreen() {
  return (
    <ListScreen
      title="Partners"
      query={usePartners()}
      renderItem={(partner) => (
        <Card className="gap-3" onPress={() => router.push(`/partners/${partner.id}`)}>
          <PartnerHeading partner={partner} />
          <Text numberOfLines={3}>{partner.benefit}</Text>
        </Card>
      )}
      empty={
        <EmptyState
          icon="handshake-outline"
          title="No partners yet"
          message="Businesses that give members extra benefits will appear here."
        />
      }
    />
  );
}

import {
  Button,
  Card,
  ContactLinks,
  EmptyState,
  QueryView,
  Screen,
  Section,
  Text,
} from '@shared/components';
import { router, useLocalSearchParams } from 'expo-router';
import { findLinks } from './find-links';
import { PartnerHeading } from './PartnerHeading';
import { usePartners } from './queries';

function Details({ partner }) {
  if (!partner) {
    return (
      <EmptyState
        icon="handshake-outline"
        title="No longer a partner"
        action={{ label: 'See current partners', onPress: () => router.dismissTo('/partners') }}
      />
    );
  }
  return (
    <>
      <Card className="gap-3">
        <PartnerHeading partner={partner} />
        <Text variant="heading" tone="blue">
          {partner.benefit}
        </Text>
      </Card>
      {partner.instructions ? (
        <Section title="How to claim it">
          <Text selectable>{partner.instructions}</Text>
        </Section>
      ) : null}
      <ContactLinks links={findLinks(`${partner.benefit}\n${partner.instructions ?? ''}`)} />
      <Button
        label="Show my card"
        variant="outlined"
        icon="barcode"
        onPress={() => router.push('/card')}
      />
    </>
  );
}

export function PartnerScreen() {
  const { id } = useLocalSearchParams();
  const partners = usePartners();
  return (
    <Screen title="Partner" back="/partners" onRefresh={partners.refetch}>
      <QueryView query={partners}>
        {(all) => <Details partner={all.find((partner) => partner.id === id)} />}
      </QueryView>
    </Screen>
  );
}

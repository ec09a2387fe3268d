import { Section } from '@shared/components';
import { router } from 'expo-router';
import { CampaignCard } from './CampaignCard';
import { useRunningCampaigns } from './queries';

const SHOWN_ON_HOME = 3;

/** Home's section. With nothing to show, it takes no room. */
export function HomeCampaigns() {
  const { data: campaigns = [] } = useRunningCampaigns();
  if (campaigns.length === 0) return null;
  return (
    <Section
      title="Campaigns"
      action={{
        label: 'See all',
        'aria-label': 'See all campaigns',
        onPress: () => router.push('/campaigns'),
      }}
    >
      {campaigns.slice(0, SHOWN_ON_HOME).map((campaign) => (
        <CampaignCard key={campaign.id} campaign={campaign} compact />
      ))}
    </Section>
  );
}

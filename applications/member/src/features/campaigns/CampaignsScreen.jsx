import { EmptyState, ListScreen } from '@shared/components';
import { CampaignCard } from './CampaignCard';
import { useRunningCampaigns } from './queries';

export function CampaignsScreen() {
  return (
    <ListScreen
      title="Campaigns"
      query={useRunningCampaigns()}
      renderItem={(campaign) => <CampaignCard campaign={campaign} />}
      empty={
        <EmptyState
          icon="bullhorn-outline"
          title="No campaigns right now"
          message="Members see new offers here first. Come back soon."
        />
      }
    />
  );
}

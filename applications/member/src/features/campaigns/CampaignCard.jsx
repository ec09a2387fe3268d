import { Card, Picture, Text } from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { router } from 'expo-router';
import { View } from 'react-native';
import { describeEnd } from './campaign-dates';
import { MembersFirstBadge } from './MembersFirstBadge';

/** `compact` puts a small picture beside the text, where the text leaves room for one. */
export function CampaignCard({ campaign, compact = false }) {
  const beside = !useLargeText() && compact;
  return (
    <Card
      padded={false}
      className={beside ? 'flex-row' : ''}
      onPress={() => router.push(`/campaigns/${campaign.id}`)}
    >
      <Picture
        url={campaign.imageUrl}
        icon="bullhorn-outline"
        className={beside ? 'min-h-24 w-28' : campaign.imageUrl ? 'aspect-[2/1]' : 'h-24'}
      />
      <View className={`justify-center gap-1 ${beside ? 'flex-1 p-3' : 'p-4'}`}>
        <MembersFirstBadge campaign={campaign} />
        <Text weight="semibold" tone="ink">
          {campaign.title}
        </Text>
        {!compact && <Text numberOfLines={2}>{campaign.body}</Text>}
        <Text variant="small" tone="muted">
          Until {describeEnd(campaign)}
        </Text>
      </View>
    </Card>
  );
}

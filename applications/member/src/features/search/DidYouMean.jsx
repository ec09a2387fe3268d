import { Card, Chip, Text } from '@shared/components';
import { useAnnouncement } from '@shared/hooks/useAnnouncement';
import { View } from 'react-native';

/** Guesses that are not safe to search unasked, since a near name can be another medicine. */
export function DidYouMean({ queries, onSearch }) {
  useAnnouncement(`Did you mean ${queries.join(' or ')}?`);
  return (
    <Card className="gap-2">
      <Text variant="heading">Did you mean</Text>
      <View className="flex-row flex-wrap gap-2">
        {queries.map((text) => (
          <Chip key={text} label={text} icon="magnify" onPress={() => onSearch(text)} />
        ))}
      </View>
      <Text variant="small" tone="muted">
        A similar name can be a different medicine. Check your pack or prescription.
      </Text>
    </Card>
  );
}

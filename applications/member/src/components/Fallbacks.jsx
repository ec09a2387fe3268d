import { EmptyState, ErrorState, Screen } from '@shared/components';
import { router } from 'expo-router';
import { View } from 'react-native';

export function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="map-marker-question-outline"
        title="There is no such page"
        message="The link may be old or mistyped."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

/** Shown when a screen throws while drawing. */
export function CrashScreen({ error, retry }) {
  return (
    <View className="flex-1 justify-center bg-page">
      <ErrorState error={error} onRetry={retry} />
    </View>
  );
}

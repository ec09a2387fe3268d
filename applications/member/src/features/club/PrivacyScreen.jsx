import { api } from '@shared/api/client';
import { Button, Card, QueryView, Screen, Text } from '@shared/components';
import { formatDay } from '@shared/utils/format';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

export function PrivacyScreen() {
  const notice = useQuery({
    queryKey: ['privacy'],
    queryFn: ({ signal }) => api.get('/club/privacy', { signal, anonymous: true }),
  });
  return (
    <Screen title="Privacy notice">
      <QueryView query={notice}>
        {({ text, updatedAt }) => (
          <Card className="gap-4">
            <Text selectable>{text}</Text>
            {updatedAt && <Text variant="caption">Last changed on {formatDay(updatedAt)}</Text>}
          </Card>
        )}
      </QueryView>
      <Button label="Contact us" variant="outlined" onPress={() => router.push('/contact')} />
    </Screen>
  );
}

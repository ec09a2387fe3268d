import { api } from '@shared/api/client';
import { Card, QueryView, Screen, Text } from '@shared/components';
import { useQuery } from '@tanstack/react-query';

export function TermsScreen() {
  const terms = useQuery({
    queryKey: ['terms'],
    queryFn: ({ signal }) => api.get('/club/terms', { signal }),
  });
  return (
    <Screen title="Terms">
      <QueryView query={terms}>
        {({ text, version }) => (
          <Card className="gap-4">
            <Text selectable>{text}</Text>
            <Text variant="caption">Version {version}</Text>
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}

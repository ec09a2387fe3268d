import { Card, QueryView, Screen, Text } from '@shared/components';
import { useQuery } from '@tanstack/react-query';
import { termsQuery } from './terms-query';

export function TermsScreen() {
  const terms = useQuery(termsQuery);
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

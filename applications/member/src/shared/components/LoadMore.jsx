import { View } from 'react-native';
import { errorMessage } from '../api/errors';
import { Button } from './Button';
import { Text } from './Text';

/** The foot of a paged list: a button for the next page, which after a failure is the retry. */
export function LoadMore({ query }) {
  if (!query.hasNextPage) return null;
  const failed = query.isFetchNextPageError;
  return (
    <View className="items-center gap-2 py-3">
      {failed && (
        <Text role="alert" variant="small" tone="amber" className="text-center">
          Could not load more. {errorMessage(query.error)}
        </Text>
      )}
      <Button
        label={failed ? 'Try again' : 'Show more'}
        icon={failed ? 'refresh' : undefined}
        variant="outlined"
        compact
        loading={query.isFetching}
        onPress={() => query.fetchNextPage()}
      />
    </View>
  );
}

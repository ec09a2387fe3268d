import { View } from 'react-native';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { List } from './List';
import { QueryView } from './QueryView';
import { Screen } from './Screen';

const Gap = () => <View className="h-3" />;

/** A screen that is one list, from a query whose data is an array of records with ids. */
export function ListScreen({ query, renderItem, empty, ...screen }) {
  const pull = usePullToRefresh(query.refetch);
  return (
    <Screen scroll={false} {...screen}>
      <QueryView query={query} inset>
        {(items) => (
          <List
            data={items}
            renderItem={({ item }) => renderItem(item)}
            ItemSeparatorComponent={Gap}
            ListEmptyComponent={empty}
            contentContainerStyle={{ padding: 16 }}
            {...pull}
          />
        )}
      </QueryView>
    </Screen>
  );
}

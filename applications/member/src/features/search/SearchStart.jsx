import {
  Button,
  Card,
  Chip,
  EmptyState,
  OfflineNotice,
  QueryView,
  Section,
  Text,
} from '@shared/components';
import { useLargeText } from '@shared/hooks/useLargeText';
import { useRefetchOnFocus } from '@shared/hooks/useRefetchOnFocus';
import { pluralize } from '@shared/utils/format';
import { ScrollView, View } from 'react-native';

import { PackIllustration } from '@features/products/pack/PackIllustration';
import { ProductGridSkeleton } from '@features/products/ProductGrid';
import { useCategories } from './queries';
import { CAN_SCAN, openScanner } from './scanner-link';

function CategoryTiles({ categories, onBrowse }) {
  const width = useLargeText() ? 'w-full' : 'w-1/2';
  return (
    <View className="-m-1 flex-row flex-wrap">
      {categories.map(({ name, productCount }) => (
        <View key={name} className={`p-1 ${width}`}>
          <Card padded={false} className="grow" onPress={() => onBrowse(name)}>
            <PackIllustration category={name} className="h-16" />
            <View className="px-3 py-2">
              <Text weight="semibold" tone="ink">
                {name}
              </Text>
              <Text variant="small" tone="muted">
                {pluralize(productCount, 'product')}
              </Text>
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}

/** What Search shows before anything is typed. */
export function SearchStart({ recent, onSearch, onBrowse }) {
  const categories = useCategories();
  useRefetchOnFocus(categories.refetch);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-4">
      {categories.data && <OfflineNotice>Searching needs a connection.</OfflineNotice>}
      {CAN_SCAN && (
        <Button
          label="Scan a barcode"
          icon="barcode-scan"
          variant="outlined"
          onPress={openScanner}
        />
      )}
      {recent.searches.length > 0 && (
        <Section
          title="Recent searches"
          action={{ label: 'Clear', 'aria-label': 'Clear recent searches', onPress: recent.clear }}
        >
          <View className="flex-row flex-wrap gap-2">
            {recent.searches.map((text) => (
              <Chip key={text} label={text} icon="history" onPress={() => onSearch(text)} />
            ))}
          </View>
        </Section>
      )}
      {categories.data?.length > 0 ? (
        <Section title="Browse by category">
          <CategoryTiles categories={categories.data} onBrowse={onBrowse} />
        </Section>
      ) : (
        <QueryView query={categories} skeleton={<ProductGridSkeleton />}>
          {() => (
            <EmptyState
              icon="magnify"
              title="Find a product"
              message="Type a name, an ingredient or the digits of a barcode."
            />
          )}
        </QueryView>
      )}
    </ScrollView>
  );
}

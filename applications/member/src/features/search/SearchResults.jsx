import { palette } from '@pharmacy-club/shared/palette';
import { itemsOf } from '@shared/api/lists';
import { StaleDataNotice, QueryView, Text } from '@shared/components';
import { useDebouncedValue } from '@pharmacy-club/shared/use-debounced-value';
import { usePullToRefresh } from '@shared/hooks/usePullToRefresh';
import { useRefetchOnFocus } from '@shared/hooks/useRefetchOnFocus';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { ActivityIndicator, Keyboard, ScrollView, View } from 'react-native';

import { HomeUnitLine } from '@features/products/HomeUnitLine';
import { ProductGrid, ProductGridSkeleton } from '@features/products/ProductGrid';
import { NoResults } from './NoResults';
import { useSearchResults } from './queries';
import { describeMatch } from './result-text';
import { ResultNotices } from './ResultNotices';

// A response that comes sooner than this replaces the last one with no sign of waiting.
const SLOW_AFTER_MS = 400;

/** Veils the last results, so that they are not taken for the response to what is now typed. */
function StillSearching() {
  return (
    <View className="pointer-events-none absolute inset-0 items-center bg-page/70 pt-4">
      <View role="status" className="flex-row items-center gap-2 rounded-full bg-sky-ink px-4 py-2">
        <ActivityIndicator aria-hidden color={palette.white} />
        <Text weight="medium" tone="white">
          Searching…
        </Text>
      </View>
    </View>
  );
}

function ResultGrid({ query, onOpen, onSearch, onClear }) {
  const [response] = query.data.pages;
  const products = useMemo(() => itemsOf(query.data), [query.data]);
  const pull = usePullToRefresh(query.refetch);
  const list = useRef(null);
  const { text, category, inStock } = response.search;
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, category, inStock]);

  return (
    <ProductGrid
      ref={list}
      products={products}
      label={describeMatch(response)}
      onOpen={onOpen}
      header={
        <>
          <StaleDataNotice query={query} />
          <ResultNotices response={response} onSearch={onSearch} />
          {products.length > 0 && <HomeUnitLine />}
        </>
      }
      ListEmptyComponent={<NoResults response={response} onClear={onClear} />}
      paging={query.isPlaceholderData ? undefined : query}
      onEndReachedThreshold={1.5}
      onScrollBeginDrag={Keyboard.dismiss}
      {...pull}
    />
  );
}

export function SearchResults({ search, ...handlers }) {
  const query = useSearchResults(search);
  const slow = useDebouncedValue(query.isPlaceholderData, SLOW_AFTER_MS) && query.isPlaceholderData;
  useRefetchOnFocus(query.refetch);

  if (!query.data) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <QueryView query={query} skeleton={<ProductGridSkeleton />} inset />
      </ScrollView>
    );
  }
  return (
    <View className="flex-1">
      <ResultGrid query={query} {...handlers} />
      {slow && <StillSearching />}
    </View>
  );
}

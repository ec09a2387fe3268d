import { palette } from '@pharmacy-club/shared/palette';
import { itemsOf } from '@shared/api/lists';
import {
  EmptyState,
  ErrorState,
  StaleDataNotice,
  QueryView,
  Spinner,
  Text,
} from '@shared/components';
import { useDebouncedValue } from '@pharmacy-club/shared/use-debounced-value';
import { usePullToRefresh } from '@shared/hooks/usePullToRefresh';
import { useRefetchOnFocus } from '@shared/hooks/useRefetchOnFocus';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { ActivityIndicator, Keyboard, ScrollView, View } from 'react-native';

import { CorrectionNotice } from './CorrectionNotice';
import { HomeUnitLine } from '@features/products/HomeUnitLine';
import { ProductGrid, ProductGridSkeleton } from '@features/products/ProductGrid';
import { useSearchResults } from './queries';

// A response that comes sooner than this replaces the last one with no sign of waiting.
const SLOW_AFTER_MS = 400;

function adviceFor({ text, category, inStock }) {
  const what = text ? `Nothing for “${text}”` : 'Nothing';
  const where = category ? ` in ${category}` : '';
  if (inStock) return `${what}${where} is in stock at your unit. Other units may have it.`;
  if (category) return `${what}${where}. It may be in another category.`;
  return `${what}. Check the spelling, try the active ingredient, or ask your pharmacist.`;
}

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

function ResultGrid({ query, onOpen, onClear }) {
  const [response] = query.data.pages;
  const products = useMemo(() => itemsOf(query.data), [query.data]);
  const pull = usePullToRefresh(query.refetch);
  const list = useRef(null);
  const { text, category, inStock } = response.search;
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, category, inStock]);

  function loadMore() {
    if (!query.isPlaceholderData && !query.isError) query.fetchNextPage({ cancelRefetch: false });
  }

  const more = query.isFetchNextPageError ? (
    <ErrorState error={query.error} onRetry={query.fetchNextPage} />
  ) : (
    <Spinner />
  );
  return (
    <ProductGrid
      ref={list}
      products={products}
      onOpen={onOpen}
      header={
        <>
          {!query.isFetchNextPageError && <StaleDataNotice query={query} />}
          <CorrectionNotice response={response} />
          {products.length > 0 && <HomeUnitLine />}
        </>
      }
      footer={query.data.pages.at(-1).nextCursor ? more : null}
      ListEmptyComponent={
        <EmptyState
          role="status"
          icon="magnify-close"
          title="No products found"
          message={adviceFor(response.search)}
          action={{ label: 'Clear filters', variant: 'outlined', onPress: onClear }}
        />
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      onScrollBeginDrag={Keyboard.dismiss}
      {...pull}
    />
  );
}

export function SearchResults({ search, onOpen, onClear }) {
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
      <ResultGrid query={query} onOpen={onOpen} onClear={onClear} />
      {slow && <StillSearching />}
    </View>
  );
}

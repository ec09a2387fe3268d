import { IconButton, Screen, SearchField } from '@shared/components';
import { MAX_SEARCH_LENGTH } from '@pharmacy-club/shared/schemas/product';
import { useDebouncedValue } from '@pharmacy-club/shared/use-debounced-value';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';

import { FilterChips } from './FilterChips';
import { CAN_SCAN, openScanner } from './scanner-link';
import { SearchResults } from './SearchResults';
import { SearchStart } from './SearchStart';
import { useRecentSearches } from './useRecentSearches';
import { useSearchLink } from './useSearchLink';

const NO_FILTERS = { category: undefined, inStock: false };
// Shorter than the gap between two letters for most thumbs, yet it spares a held backspace.
const TYPING_PAUSE_MS = 80;

export function SearchScreen() {
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const startSearch = useCallback((linked) => {
    setTyped(linked);
    setFilters(NO_FILTERS);
  }, []);
  const field = useSearchLink(startSearch);
  const recent = useRecentSearches();
  const text = useDebouncedValue(typed.trim(), TYPING_PAUSE_MS);
  const filtered = Boolean(filters.category) || filters.inStock;
  const remember = () => typed.length <= MAX_SEARCH_LENGTH && recent.remember(typed.trim());

  return (
    <Screen
      tab
      title="Search"
      scroll={false}
      actions={
        <>
          {CAN_SCAN && <IconButton icon="barcode-scan" label="Scan a pack" onPress={openScanner} />}
          <IconButton
            icon="bookmark-multiple-outline"
            label="Favourites"
            onPress={() => router.push('/favourites')}
          />
        </>
      }
      search={
        <SearchField
          ref={field}
          value={typed}
          onChangeText={setTyped}
          onSubmit={remember}
          label="Search products"
          placeholder="Medicine, brand or ingredient"
          // A link from a product can bring a longer list of ingredients, which must stay whole.
          maxLength={Math.max(MAX_SEARCH_LENGTH, typed.length)}
        />
      }
    >
      <FilterChips filters={filters} onChange={setFilters} />
      {text || filtered ? (
        <SearchResults
          search={{ text, ...filters }}
          onOpen={remember}
          onSearch={setTyped}
          onClear={() => (filtered ? setFilters(NO_FILTERS) : setTyped(''))}
        />
      ) : (
        <SearchStart
          recent={recent}
          onSearch={setTyped}
          onBrowse={(category) => setFilters({ ...filters, category })}
        />
      )}
    </Screen>
  );
}

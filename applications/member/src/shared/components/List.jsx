import { FlashList } from '@shopify/flash-list';
import { KeepLayout } from './KeepLayout';
import { LoadMore } from './LoadMore';

// FlashList would otherwise hold on to a row that stays, and push a new first row out of sight.
const NO_ANCHORING = { disabled: true };
const idOf = ({ id }) => id;

const pagingProps = (query) => ({
  // A failure redraws the foot, which reaches the end again. Only the retry button may ask twice.
  onEndReached() {
    if (!query.isError) query.fetchNextPage({ cancelRefetch: false });
  },
  ListFooterComponent: <LoadMore query={query} />,
});

/**
 * Every long list. It takes FlashList's props, and keys its rows by `id` unless told otherwise.
 * `paging` is an infinite query, whose next page is fetched when the end comes into view.
 */
export function List({ paging, ...props }) {
  return (
    <KeepLayout>
      <FlashList
        keyExtractor={idOf}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        {...props}
        {...(paging?.hasNextPage && pagingProps(paging))}
      />
    </KeepLayout>
  );
}

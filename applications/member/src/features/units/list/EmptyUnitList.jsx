import { EmptyState, ErrorState, SkeletonList } from '@shared/components';
import { useFinder } from './UnitFinder';

/** Says why the list is empty. */
export function EmptyUnitList() {
  const { query, text, onlyOpen, clearFilters } = useFinder();
  if (query.isPending) return <SkeletonList />;
  if (!query.data) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="storefront-outline"
        title="No units yet"
        message="The club has not listed its units. Please try again later."
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  const title = onlyOpen && !text.trim() ? 'No unit is listed as open now' : 'No units found';
  return (
    <EmptyState
      icon="store-search-outline"
      title={title}
      message={
        onlyOpen
          ? 'Units that are closed, or list no hours, are left out.'
          : 'Check the spelling, or try a city nearby.'
      }
      action={{ label: 'Show all units', onPress: clearFilters }}
    />
  );
}

import { EmptyState, ErrorState, SkeletonList } from '@shared/components';
import { useFinder } from './UnitFinder';
import { useSearchText } from './UnitSearch';

/** Says why the list is empty. */
export function EmptyUnitList() {
  const { query, filters } = useFinder();
  const { setText } = useSearchText();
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
  const labels = filters.chosen.map(({ label }) => `“${label}”`).join(' and ');
  function showAll() {
    setText('');
    filters.clear();
  }
  return (
    <EmptyState
      icon="store-search-outline"
      title="No units found"
      message={
        labels
          ? `Only units that are listed as ${labels} are shown.`
          : 'Check the spelling, or try a postcode or a town nearby.'
      }
      action={{ label: 'Show all units', onPress: showAll }}
    />
  );
}

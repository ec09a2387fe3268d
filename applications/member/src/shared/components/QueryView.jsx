import { View } from 'react-native';
import { ErrorState } from './EmptyState';
import { StaleDataNotice } from './StaleDataNotice';
import { SkeletonList } from './Skeleton';

/**
 * The one way to show a query: a skeleton, a failure with a retry, or the data.
 * `inset` adds the margins that a screen without its own scrolling lacks.
 */
export function QueryView({ query, skeleton, inset = false, children }) {
  if (query.data !== undefined) {
    return (
      <>
        <StaleDataNotice query={query} className={inset ? 'mx-4 mt-4' : ''} />
        {children(query.data)}
      </>
    );
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <View accessible role="progressbar" aria-label="Loading" className={inset ? 'p-4' : ''}>
      {skeleton ?? <SkeletonList />}
    </View>
  );
}

import { useCallback, useState } from 'react';

/** Props for a list or a RefreshControl. The spinner shows for a pull, not a background fetch. */
export function usePullToRefresh(refresh) {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(async () => {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  }, [refresh]);
  return { refreshing, onRefresh };
}

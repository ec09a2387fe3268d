import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Refetches when the member comes back to a screen that stayed mounted. */
export function useRefetchOnFocus(refetch) {
  const visited = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (visited.current) refetch();
      visited.current = true;
    }, [refetch]),
  );
}

import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef } from 'react';

/**
 * Follows links into Search, once each: `?q=` starts that search, and `?focus=1` puts the cursor
 * in the field, which the tab alone does not. Returns the ref for the field.
 */
export function useSearchLink(startSearch) {
  const field = useRef(null);
  const { q, focus } = useLocalSearchParams();
  useFocusEffect(
    useCallback(() => {
      if (!q && !focus) return;
      if (q) startSearch(String(q));
      if (focus) field.current?.focus();
      router.setParams({ q: undefined, focus: undefined });
    }, [q, focus, startSearch]),
  );
  return field;
}

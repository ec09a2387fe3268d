import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef } from 'react';

/** A ref for the search field. `/search?focus=1` puts the cursor in it; the tab alone does not. */
export function useFieldFocus() {
  const field = useRef(null);
  const { focus } = useLocalSearchParams();
  useFocusEffect(
    useCallback(() => {
      if (!focus) return;
      field.current?.focus();
      router.setParams({ focus: undefined });
    }, [focus]),
  );
  return field;
}

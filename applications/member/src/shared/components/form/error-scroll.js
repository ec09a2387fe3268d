import { createContext, useCallback, useContext, useEffect, useRef } from 'react';

// Leaves room for the field's own label, and shows that the form goes on above it.
const MARGIN = 16;

export const ErrorScrollContext = createContext(null);

const topOf = (view, content) =>
  new Promise((resolve) => view.measureLayout(content, (left, top) => resolve(top)));

/** Returns `reveal(view)`. Of the views given within one frame, it scrolls to the highest. */
export function useErrorScroll(scrollView) {
  const batch = useRef([]);
  return useCallback(
    (view) => {
      if (batch.current.push(view) > 1) return;
      requestAnimationFrame(async () => {
        const views = batch.current.splice(0);
        const content = scrollView.current?.getInnerViewRef();
        if (!content) return;
        const tops = await Promise.all(views.map((one) => topOf(one, content)));
        scrollView.current?.scrollTo({ y: Math.max(Math.min(...tops) - MARGIN, 0) });
      });
    },
    [scrollView],
  );
}

/** Returns a ref for a view that must come into sight when a submit leaves it with an error. */
export function useRevealOnSubmit(submitCount, hasError) {
  const reveal = useContext(ErrorScrollContext);
  const view = useRef(null);
  const handled = useRef(submitCount);
  useEffect(() => {
    if (handled.current !== submitCount && hasError) reveal?.(view.current);
    handled.current = submitCount;
  }, [submitCount, hasError, reveal]);
  return view;
}

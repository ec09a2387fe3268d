import { IsRestoringProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Until the first frame is painted, queries give what is saved and fetch nothing. */
export function SavedDataFirst({ children }) {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    let timer;
    // The frame's callback runs just before the paint, and the timer just after it.
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setPainted(true))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return <IsRestoringProvider value={!painted}>{children}</IsRestoringProvider>;
}

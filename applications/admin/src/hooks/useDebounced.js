import { useEffect, useState } from 'react';

const PAUSE_MS = 150;

/** `value`, once it has stopped changing. */
export function useDebounced(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

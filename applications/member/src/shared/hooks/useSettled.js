import { useEffect, useState } from 'react';

/** The value, once it has stayed the same for a while. */
export function useSettled(value, afterMs) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), afterMs);
    return () => clearTimeout(timer);
  }, [value, afterMs]);
  return settled;
}

import { useEffect, useState } from 'react';

/** Mounts its children once the screen around them has been painted. */
export function Deferred({ children }) {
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
  return painted ? children : null;
}

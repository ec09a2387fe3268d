import { createContext, use, useMemo } from 'react';

const Shown = createContext(null);

/**
 * Names the unit that the parts inside it show. A list can then give a card another unit, and only
 * the words are drawn again, not the boxes around them.
 */
export function ShownUnit({ unit, distance = null, children }) {
  const shown = useMemo(() => ({ unit, distance }), [unit, distance]);
  return <Shown value={shown}>{children}</Shown>;
}

/** `{unit, distance}`, where the distance is in words, or null. */
export const useShownUnit = () => use(Shown);

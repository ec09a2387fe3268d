import { createContext, use, useMemo, useState } from 'react';
import { useDebouncedValue } from '@pharmacy-club/shared/use-debounced-value';
import { matchingRows, middleOfArea, rowsAround, searchOf } from './find-units';

const NONE = [];
const OTHERS = { heading: 'Other units, closest to that area first' };
const SearchText = createContext(null);
const Results = createContext(null);

/** `{text, setText, stale}`, where `stale` says that the results have not caught up with the text. */
export const useSearchText = () => use(SearchText);

/** `{text, found, matchCount, rows}`. A row is a unit's, or a `{heading}`. */
export const useResults = () => use(Results);

/**
 * Provides the `candidates` that match what is typed. Without a position, the others follow, around
 * the town or postcode that was named. A key redraws only its box, and the results come after.
 */
export function UnitSearch({ units, candidates, position, children }) {
  const [typed, setText] = useState('');
  const text = useDebouncedValue(typed, 0);
  const found = useMemo(() => searchOf(units).find(text), [units, text]);
  const middle = useMemo(
    () => (position ? null : middleOfArea(units, found)),
    [units, found, position],
  );
  const around = useMemo(
    () => (middle ? rowsAround(candidates, middle) : NONE),
    [candidates, middle],
  );
  const results = useMemo(() => {
    const matches = matchingRows(candidates, found);
    const others = around.filter(({ index }) => !found.scores[index]);
    const rows = others.length > 0 ? matches.concat(OTHERS, others) : matches;
    return { text, found, matchCount: matches.length, rows };
  }, [text, found, candidates, around]);
  return (
    <SearchText value={{ text: typed, setText, stale: text !== typed }}>
      <Results value={results}>{children}</Results>
    </SearchText>
  );
}

import { Text } from '@shared/components';
import { pluralize } from '@shared/utils/format';
import { useFinder, useSearchText } from './UnitFinder';

function describeResults({ matchCount, found, location }) {
  const count = pluralize(matchCount, 'unit');
  if (found?.correction) return `No exact match. ${count} for “${found.correction}”`;
  if (found?.postcodeStart) {
    return `No unit has that postcode. ${count} starting with ${found.postcodeStart}`;
  }
  if (matchCount < 2) return count;
  if (found) return `${count}, best match first`;
  return `${count}, ${location.position ? 'nearest first' : 'A to Z'}`;
}

export function ResultSummary() {
  const finder = useFinder();
  const { stale } = useSearchText();
  const inexact = finder.found?.correction || finder.found?.postcodeStart;
  return (
    <Text
      variant="small"
      weight={inexact ? 'medium' : 'regular'}
      tone={inexact ? 'ink' : 'muted'}
      aria-live="polite"
      aria-busy={stale}
      className="pb-2"
    >
      {describeResults(finder)}
    </Text>
  );
}

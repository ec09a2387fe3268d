import { memo } from 'react';
import { Hideable } from '@shared/components';
import { ShownUnit } from '../ShownUnit';
import { formatDistance } from '../unit-text';
import { useHeld } from './list-activity';

const SteadyCard = memo(function HideableCard({ Card, hidden, ...props }) {
  return (
    <Hideable hidden={hidden}>
      <Card {...props} />
    </Hideable>
  );
});

/** One place in the list. Left without a `row`, it hides its card and keeps it for the next one. */
export const UnitRow = memo(function Row({ row, approximate, Card, choice }) {
  const lastRow = useHeld(row, !row);
  if (!lastRow) return null;
  const { unit, metres } = lastRow;
  return (
    <ShownUnit unit={unit} distance={formatDistance(metres, { approximate })}>
      <SteadyCard
        Card={Card}
        hidden={!row}
        isHome={unit.id === choice.homeUnitId}
        isSaving={unit.id === choice.savingId}
        disabled={choice.savingId !== null}
        choose={choice.choose}
      />
    </ShownUnit>
  );
});

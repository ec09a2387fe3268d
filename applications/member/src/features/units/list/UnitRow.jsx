import { createElement, memo, useMemo } from 'react';
import { Hideable } from '@shared/components';
import { ShownUnit } from '../ShownUnit';
import { formatDistance } from '../unit-text';
import { useHeld } from './list-activity';

const SteadyHideable = memo(Hideable);

/** One place in the list. Left without a `row`, it hides its card and keeps it for the next one. */
export const UnitRow = memo(function Row({ row, approximate, Card, choice }) {
  const lastRow = useHeld(row, !row);
  const { homeUnitId, savingId, choose } = choice;
  const isHome = lastRow?.unit.id === homeUnitId;
  const isSaving = lastRow?.unit.id === savingId;
  // The card learns its unit from `ShownUnit`, so most units share one element, and React skips it.
  const card = useMemo(
    () => createElement(Card, { isHome, isSaving, disabled: savingId !== null, choose }),
    [isHome, isSaving, savingId, choose, Card],
  );
  if (!lastRow) return null;
  return (
    <ShownUnit unit={lastRow.unit} distance={formatDistance(lastRow.metres, { approximate })}>
      <SteadyHideable hidden={!row}>{card}</SteadyHideable>
    </ShownUnit>
  );
});

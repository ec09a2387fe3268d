import { LocationNotice } from '../location/LocationNotice';
import { Filters } from './Filters';
import { ResultSummary } from './ResultSummary';
import { useFinder } from './UnitFinder';

export function UnitListHeader({ intro, hasText }) {
  const { query, location, typing } = useFinder();
  const hasUnits = query.data?.length > 0;
  // The keyboard leaves room for little but the results.
  const searching = typing || hasText;
  return (
    <>
      {!searching && intro}
      {!searching && hasUnits && <LocationNotice location={location} className="mb-3" />}
      {hasUnits && <Filters />}
      {hasUnits && <ResultSummary />}
    </>
  );
}

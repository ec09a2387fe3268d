import { LocationNotice } from '../location/LocationNotice';
import { Filters } from './Filters';
import { ResultSummary } from './ResultSummary';
import { useFinder } from './UnitFinder';

export function UnitListHeader({ intro }) {
  const { query, location, filters, text, typing } = useFinder();
  const hasUnits = query.data?.length > 0;
  // The keyboard leaves room for little but the results.
  const searching = typing || text.trim() !== '';
  return (
    <>
      {!searching && intro}
      {!searching && hasUnits && <LocationNotice location={location} className="mb-3" />}
      {hasUnits && <Filters all={filters.all} chosen={filters.chosen} toggle={filters.toggle} />}
      {hasUnits && <ResultSummary />}
    </>
  );
}

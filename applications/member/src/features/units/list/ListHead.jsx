import { memo } from 'react';
import { Hideable } from '@shared/components';
import { LocationNotice } from '../location/LocationNotice';
import { Filters } from './Filters';
import { NothingToList } from './NothingToList';
import { useFinder } from './UnitFinder';
import { UnitRow } from './UnitRow';

const SteadyNotice = memo(LocationNotice);

/** All that is in sight while a member types: the notices, the filter and `screenful` cards. */
export function ListHead({ intro, screenful, rowProps }) {
  const { query, rows, location, text, typing } = useFinder();
  const hasUnits = query.data?.length > 0;
  return (
    <>
      {/* The keyboard leaves room for little but the results. */}
      <Hideable hidden={typing || text.trim() !== ''}>
        {intro}
        {hasUnits && <SteadyNotice location={location} className="mb-3" />}
      </Hideable>
      {hasUnits && <Filters />}
      {Array.from({ length: screenful }, (_, place) => (
        <UnitRow key={place} row={rows[place]} {...rowProps} />
      ))}
      <NothingToList />
    </>
  );
}

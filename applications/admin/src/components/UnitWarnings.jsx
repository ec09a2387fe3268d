import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { getQueryOptions } from '../services/api.js';
import { Notice } from './Notice.jsx';

const UNITS_NAMED = 10;

export function UnitWarnings({ record: { warnings } }) {
  if (warnings.length === 0) return null;
  return (
    <Notice tone="amber">
      <strong>Check this unit. Members see it as it stands.</strong>
      <ul className="mb-0">
        {warnings.map((warning) => (
          <li key={warning}>{warning}</li>
        ))}
      </ul>
    </Notice>
  );
}

/** Leads to the flagged units, which could be on any page of a long list. */
export function FlaggedUnits() {
  const filter = { flagged: true, active: true, limit: UNITS_NAMED };
  const { data } = useQuery(getQueryOptions('/admin/units', filter));
  if (!data?.items.length) return null;
  return (
    <Notice tone="amber">
      <strong>These units have hours or a position that look misread.</strong>
      <ul className="mb-0">
        {data.items.map(({ id, displayName, warnings }) => (
          <li key={id}>
            <Link to={id} className="text-reset">
              {displayName}
            </Link>
            : {warnings[0]}
          </li>
        ))}
        {data.nextCursor && <li>More follow as these are mended.</li>}
      </ul>
    </Notice>
  );
}

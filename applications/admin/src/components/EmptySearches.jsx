import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { getQueryOptions } from '../services/api.js';
import { formatCount } from '../services/formats.js';
import { Panel } from './Page.jsx';
import { QueryView } from './QueryView.jsx';

function SearchLink({ query, searches }) {
  return (
    <li>
      <Link
        to="new"
        state={{ draft: { phrases: [query] } }}
        className="btn btn-outline-primary btn-sm text-break"
      >
        {query} <span className="fw-normal">({formatCount(searches)} times)</span>
      </Link>
    </li>
  );
}

export function EmptySearches() {
  const query = useQuery(getQueryOptions('/admin/empty-searches'));
  return (
    <Panel title="Searches that found nothing">
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <p className="text-body-secondary mb-0">
              None so far. A search is listed once several members have made it.
            </p>
          ) : (
            <>
              <p className="text-body-secondary">
                Several members made each of these. Choose one to say what it should find.
              </p>
              <ul className="d-flex list-unstyled mb-0 flex-wrap gap-2">
                {items.map((search) => (
                  <SearchLink key={search.query} {...search} />
                ))}
              </ul>
            </>
          )
        }
      </QueryView>
    </Panel>
  );
}

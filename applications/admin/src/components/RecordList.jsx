import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Button, Form } from 'react-bootstrap';
import { useListState } from '../hooks/useListState.js';
import { getQueryOptions } from '../services/api.js';
import { describeMatch } from '../services/match-text.js';
import { FieldTable } from './FieldTable.jsx';
import { Notice } from './Notice.jsx';
import { QueryView } from './QueryView.jsx';
import { SearchBox } from './SearchBox.jsx';

const PAGE_SIZE = 25;

function Pager({ cursors, nextCursor, busy, onPageChange }) {
  if (cursors.length === 0 && !nextCursor) return null;
  const button = { variant: 'outline-primary', size: 'sm' };
  return (
    <nav aria-label="Pages" className="d-flex align-items-center justify-content-end gap-3">
      <Button
        {...button}
        disabled={cursors.length === 0}
        onClick={() => onPageChange(cursors.slice(0, -1))}
      >
        Previous
      </Button>
      Page {cursors.length + 1}
      <Button
        {...button}
        disabled={!nextCursor}
        onClick={() => busy || onPageChange([...cursors, nextCursor])}
      >
        Next
      </Button>
    </nav>
  );
}

/**
 * A list on the server, page by page. `searchBy` adds a search box, and `inactive`, the word for a
 * record that is switched off, adds a filter. With `opens`, each row leads to its own page.
 */
export function RecordList({ path, params, searchBy, inactive, opens, empty, ...table }) {
  const [list, changeList] = useListState();
  const { q, active, cursors } = list;
  const wanted = { q: q || undefined, active: active || undefined, cursor: cursors.at(-1) };
  const query = useQuery({
    ...getQueryOptions(path, { ...params, ...wanted, limit: PAGE_SIZE }),
    placeholderData: keepPreviousData,
  });
  const matchNote = query.data && describeMatch(query.data);

  return (
    <>
      {searchBy && (
        <div className="d-flex mb-3 gap-2">
          <SearchBox
            label={`Search by ${searchBy}`}
            value={q}
            onSearch={(text) => changeList({ q: text })}
          />
          {inactive && (
            <Form.Select
              aria-label="Status"
              className="w-auto"
              value={active ?? ''}
              onChange={({ target }) => changeList({ active: target.value })}
            >
              <option value="">All</option>
              <option value="true">Active</option>
              <option value="false">{inactive}</option>
            </Form.Select>
          )}
        </div>
      )}
      <QueryView query={query}>
        {({ items, nextCursor }) => (
          <div aria-busy={query.isPlaceholderData}>
            {matchNote && <Notice tone="amber">{matchNote}</Notice>}
            <FieldTable
              {...table}
              records={items}
              empty={q || active ? 'Nothing matches. Try other words, or clear the search.' : empty}
              linkOf={opens && (({ id }) => ({ to: id, state: { parentList: list } }))}
            />
            <Pager
              cursors={cursors}
              nextCursor={nextCursor}
              busy={query.isPlaceholderData}
              onPageChange={(next) => changeList({ cursors: next })}
            />
          </div>
        )}
      </QueryView>
    </>
  );
}

import { MAX_IMPORT_MEGABYTES } from '@pharmacy-club/shared/upload-limits';
import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Col, Form, Row, Spinner } from 'react-bootstrap';
import { Link, useSearchParams } from 'react-router';
import { ColumnMatcher } from '../components/ColumnMatcher.jsx';
import { ImportReport } from '../components/ImportReport.jsx';
import { ErrorNotice } from '../components/Notice.jsx';
import { Page, Panel } from '../components/Page.jsx';
import { QueryView } from '../components/QueryView.jsx';
import { Options } from '../fields/plain-types.jsx';
import { useAdmin } from '../hooks/useAdmin.js';
import { useApiMutation } from '../hooks/useApiMutation.js';
import { getQueryOptions } from '../services/api.js';
import { importFile, previewFile } from '../services/imports.js';

const KINDS = { units: 'Units', products: 'Products', stock: 'Stock' };
const OWNERS_KINDS = { ...KINDS, members: 'Members' };
const KINDS_WITH_DATES = ['stock', 'members'];
const DATE_ORDERS = { '': 'Not in this file', dmy: '1 February', mdy: 'January 2' };

export function ImportLink({ kind }) {
  return (
    <Link to={`/import?kind=${kind}`} className="btn btn-outline-primary">
      Import a file
    </Link>
  );
}

function FormatHint({ format: { fields, required, oneOf } }) {
  const needed = [...required, ...(oneOf.length > 0 ? [oneOf.join(' or ')] : [])];
  const optional = fields.filter((name) => !required.includes(name) && !oneOf.includes(name));
  return (
    <p className="form-text mb-0 mt-3">
      Needed: <strong>{needed.join(', ')}</strong>. Optional: {optional.join(', ')}. If your columns
      have other titles, you match them next. A column that is left out changes nothing. Up to{' '}
      {MAX_IMPORT_MEGABYTES} MB.
    </p>
  );
}

function FileImport({ kind, format }) {
  const [choices, setChoices] = useState({ dateOrder: '' });
  const [columns, setColumns] = useState([]);
  const preview = useMutation({ mutationFn: (given) => previewFile(kind, given), gcTime: 0 });
  const run = useApiMutation((options) => importFile(kind, choices, options));

  function choose(changes) {
    const next = { ...choices, ...changes };
    setChoices(next);
    run.reset();
    if (next.file) preview.mutate(next, { onSuccess: (found) => setColumns(found.columns) });
  }

  function chooseFile({ target }) {
    const [file] = target.files;
    if (!file) return;
    setColumns([]);
    // Matches made for a file that is being corrected are kept.
    choose({ file, matches: { ...format.rememberedColumns, ...choices.matches } });
    // So that the same file can be chosen again, once it has been corrected.
    target.value = '';
  }

  function matchColumns(matches) {
    setColumns(columns.map((each) => ({ ...each, field: matches[each.title] ?? each.field })));
    choose({ matches: { ...choices.matches, ...matches } });
  }

  const report = run.isIdle ? preview.data?.report : run.data;
  return (
    <>
      <Panel>
        <Row className="g-3">
          <Form.Group as={Col} md controlId="import-file">
            <Form.Label>File</Form.Label>
            <Form.Control
              type="file"
              accept=".csv,.txt,.xlsx"
              disabled={run.isPending}
              onChange={chooseFile}
            />
          </Form.Group>
          {KINDS_WITH_DATES.includes(kind) && (
            <Form.Group as={Col} md={3} controlId="import-date-order">
              <Form.Label>Date order: 01/02 is</Form.Label>
              <Form.Select
                value={choices.dateOrder}
                disabled={run.isPending}
                onChange={({ target }) => choose({ dateOrder: target.value })}
              >
                <Options labels={DATE_ORDERS} />
              </Form.Select>
            </Form.Group>
          )}
        </Row>
        <FormatHint format={format} />
      </Panel>
      {columns.length > 0 && !run.data?.applied && (
        <ColumnMatcher
          {...format}
          fileName={choices.file.name}
          columns={columns}
          disabled={run.isPending}
          onChange={matchColumns}
        />
      )}
      <ErrorNotice error={run.error ?? preview.error ?? preview.data?.problem} />
      <div aria-live="polite">
        {(preview.isPending || run.isPending) && (
          <p>
            <Spinner size="sm" className="me-2" />
            {run.isPending ? 'Importing' : 'Checking'} {choices.file.name}…
          </p>
        )}
        {report && (
          <ImportReport fileName={choices.file.name} report={report} onApply={run.mutate} />
        )}
      </div>
    </>
  );
}

export function ImportPage() {
  const [address, setAddress] = useSearchParams();
  const kinds = useAdmin().role === 'owner' ? OWNERS_KINDS : KINDS;
  const kind = Object.hasOwn(kinds, address.get('kind')) ? address.get('kind') : 'units';
  const isBusy = useIsMutating() > 0;
  const format = useQuery(getQueryOptions(`/admin/imports/${kind}`));
  return (
    <Page
      title="Import"
      about="Add or update many records from a CSV or .xlsx file. You see what would change first."
    >
      <Form.Group className="mb-3" controlId="import-kind">
        <Form.Label>The file holds</Form.Label>
        <Form.Select
          className="w-auto"
          value={kind}
          disabled={isBusy}
          onChange={({ target }) => setAddress({ kind: target.value }, { replace: true })}
        >
          <Options labels={kinds} />
        </Form.Select>
      </Form.Group>
      <QueryView query={format}>
        {(data) => <FileImport key={kind} kind={kind} format={data} />}
      </QueryView>
    </Page>
  );
}

import { MAX_IMPORT_MEGABYTES } from '@pharmacy-club/shared/upload-limits';
import { useState } from 'react';
import { Col, Form, Row, Spinner } from 'react-bootstrap';
import { Link, useSearchParams } from 'react-router';
import { ImportReport } from '../components/ImportReport.jsx';
import { ErrorNotice } from '../components/Notice.jsx';
import { Page, Panel } from '../components/Page.jsx';
import { Options } from '../fields/plain-types.jsx';
import { useApiMutation } from '../hooks/useApiMutation.js';
import { upload } from '../services/api.js';

const KINDS = { units: 'Units', products: 'Products', stock: 'Stock' };

const COLUMNS = {
  units: ['code, name, address, city', 'lat, lng, phone, timeZone, active, and monday to sunday'],
  products: [
    'sku, name, price',
    'category, description, barcode, activeIngredient, requiresPrescription, imageUrls, active',
  ],
  stock: ['unit (its code), sku, and quantity or level', 'updatedAt'],
};

export function ImportLink({ kind }) {
  return (
    <Link to={`/import?kind=${kind}`} className="btn btn-outline-primary">
      Import a file
    </Link>
  );
}

export function ImportPage() {
  const [address, setAddress] = useSearchParams();
  const kind = Object.hasOwn(KINDS, address.get('kind')) ? address.get('kind') : 'units';
  const [file, setFile] = useState(null);
  const run = useApiMutation(({ from = file, ...params }) =>
    upload(`/admin/imports/${kind}`, from, { megabytes: MAX_IMPORT_MEGABYTES, params }),
  );

  function chooseKind({ target: { value } }) {
    setAddress({ kind: value }, { replace: true });
    setFile(null);
    run.reset();
  }

  function chooseFile({ target }) {
    const [chosen] = target.files;
    if (!chosen) return;
    setFile(chosen);
    run.mutate({ from: chosen, dryRun: true });
    // So that the same file can be chosen again, once it has been corrected.
    target.value = '';
  }

  return (
    <Page
      title="Import"
      about="Add or update many records from a CSV or .xlsx file. You see what would change first."
    >
      <Panel>
        <Row className="g-3">
          <Form.Group as={Col} md={4} controlId="import-kind">
            <Form.Label>The file holds</Form.Label>
            <Form.Select value={kind} disabled={run.isPending} onChange={chooseKind}>
              <Options labels={KINDS} />
            </Form.Select>
          </Form.Group>
          <Form.Group as={Col} md={8} controlId="import-file">
            <Form.Label>File</Form.Label>
            <Form.Control
              type="file"
              accept=".csv,.txt,.xlsx"
              disabled={run.isPending}
              onChange={chooseFile}
            />
          </Form.Group>
        </Row>
        <p className="form-text mb-0 mt-3">
          The first row names the columns. Needed: <strong>{COLUMNS[kind][0]}</strong>. Optional:{' '}
          {COLUMNS[kind][1]}. A column that is left out changes nothing. Up to{' '}
          {MAX_IMPORT_MEGABYTES} MB.
        </p>
      </Panel>
      <ErrorNotice error={run.error} />
      <div aria-live="polite">
        {run.isPending && (
          <p>
            <Spinner size="sm" className="me-2" />
            {run.variables.dryRun ? 'Checking' : 'Importing'} {file.name}…
          </p>
        )}
        {run.data && <ImportReport fileName={file.name} report={run.data} onApply={run.mutate} />}
      </div>
    </Page>
  );
}

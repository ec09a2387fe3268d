import { useState } from 'react';
import { Button, Form } from 'react-bootstrap';
import { Page } from '../components/Page.jsx';
import { RecordList } from '../components/RecordList.jsx';
import { UnitFilter } from '../components/UnitFilter.jsx';
import { instant, Options } from '../fields/plain-types.jsx';
import { useApiMutation } from '../hooks/useApiMutation.js';
import { useListState } from '../hooks/useListState.js';
import { callApi } from '../services/api.js';
import { ImportLink } from './ImportPage.jsx';

const LEVELS = { in_stock: 'In stock', low: 'Low', out: 'Out' };
const TONES = { in_stock: 'green', low: 'amber', out: 'red', unknown: 'grey' };

/** A choice is saved by its button, one at a time, so that two cannot land out of order. */
function LevelSelect({ line: { unitId, sku, name, level } }) {
  const [chosen, setChosen] = useState(null);
  const set = useApiMutation(
    () => callApi('PUT', '/admin/stock', { unitId, items: [{ sku, level: chosen }] }),
    'Stock saved',
  );
  const shown = chosen ?? level;
  const save = () => set.mutate(undefined, { onSuccess: () => setChosen(null) });
  return (
    <>
      <div className="d-flex gap-2">
        <Form.Select
          size="sm"
          aria-label={`Level of ${name}`}
          className={`w-auto tone-${TONES[shown]}`}
          value={shown}
          disabled={set.isPending}
          onChange={({ target }) => setChosen(target.value)}
        >
          <option value="unknown" disabled>
            Unknown
          </option>
          <Options labels={LEVELS} />
        </Form.Select>
        <Button
          size="sm"
          className={chosen ? '' : 'invisible'}
          aria-label={`Save level of ${name}`}
          disabled={set.isPending}
          onClick={save}
        >
          Save
        </Button>
      </div>
      {set.error && (
        <div role="alert" className="invalid-feedback d-block">
          Not saved. {set.error.message}
        </div>
      )}
    </>
  );
}

const FIELDS = [
  { name: 'name', label: 'Product' },
  { name: 'sku', label: 'SKU' },
  { label: 'Level', show: (line) => <LevelSelect line={line} /> },
  { name: 'updatedAt', label: 'Updated', type: instant, whenEmpty: 'Never' },
];

export function StockPage() {
  const [{ unit }] = useListState();
  return (
    <Page
      title="Stock"
      about="Tills and files report stock. To correct a level, choose it and press Save."
      actions={<ImportLink kind="stock" />}
    >
      <UnitFilter label="Unit" />
      {unit ? (
        <RecordList
          key={unit.id}
          label="Stock"
          path="/admin/stock"
          params={{ unitId: unit.id }}
          fields={FIELDS}
          searchBy="name, ingredient, SKU or barcode"
          empty="There is no active product yet. Add some under Products."
        />
      ) : (
        <p className="card text-body-secondary p-5 text-center">Choose a unit to see its stock.</p>
      )}
    </Page>
  );
}

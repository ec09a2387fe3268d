import { Form } from 'react-bootstrap';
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

function LevelSelect({ line: { unitId, sku, name, level } }) {
  const set = useApiMutation(
    (chosen) => callApi('PUT', '/admin/stock', { unitId, items: [{ sku, level: chosen }] }),
    'Stock saved',
  );
  const shown = set.isPending ? set.variables : level;
  return (
    <>
      <Form.Select
        size="sm"
        aria-label={`Level of ${name}`}
        className={`w-auto tone-${TONES[shown]}`}
        value={shown}
        onChange={({ target }) => set.mutate(target.value)}
      >
        <option value="unknown" disabled>
          Unknown
        </option>
        <Options labels={LEVELS} />
      </Form.Select>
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
      about="Tills and files report stock. A level that you choose here is saved at once."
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

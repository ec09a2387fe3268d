import { Form } from 'react-bootstrap';
import { RecordPicker, UNITS } from '../fields/record-picker.jsx';
import { useListState } from '../hooks/useListState.js';

/** Sets `unit` in the state of the page's list. */
export function UnitFilter({ label, ...picker }) {
  const [{ unit = null }, changeList] = useListState();
  return (
    <div className="mb-3">
      <Form.Label htmlFor="unit-filter">{label}</Form.Label>
      <RecordPicker
        id="unit-filter"
        source={UNITS}
        value={unit}
        onChange={(chosen) => changeList({ unit: chosen })}
        {...picker}
      />
    </div>
  );
}

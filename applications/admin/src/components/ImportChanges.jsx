import { formatCount } from '../services/formats.js';
import { FieldTable } from './FieldTable.jsx';
import { Heading } from './Page.jsx';

const countOf = (name, label) => ({ name, label, type: { numeric: true, show: formatCount } });

const textOf = (name, label, whenEmpty) => ({
  label,
  show: (change) =>
    change[name] ? <span className="text-break">{change[name]}</span> : <em>{whenEmpty}</em>,
});

const FIELD = { name: 'field', label: 'Field' };
const COUNT_FIELDS = [FIELD, countOf('changed', 'New value'), countOf('cleared', 'Cleared')];
const CHANGE_FIELDS = [
  { name: 'record', label: 'Record' },
  FIELD,
  textOf('before', 'Before', 'Empty'),
  textOf('after', 'After', 'Cleared'),
];

/** What an import does to records that exist, field by field. */
export function ImportChanges({ report: { applied, fieldChanges, changes } }) {
  if (fieldChanges.length === 0) return null;
  const total = fieldChanges.reduce((sum, { changed, cleared }) => sum + changed + cleared, 0);
  return (
    <>
      <Heading>{applied ? 'What changed' : 'What would change'}</Heading>
      <FieldTable label="Changes by field" fields={COUNT_FIELDS} records={fieldChanges} />
      <FieldTable label="Changes" fields={CHANGE_FIELDS} records={changes} />
      {changes.length < total && (
        <p>
          {formatCount(changes.length)} of {formatCount(total)} changes are listed: the first of
          each field.
        </p>
      )}
    </>
  );
}

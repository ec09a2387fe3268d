import { Form } from 'react-bootstrap';
import { Options } from '../fields/plain-types.jsx';
import { FieldTable } from './FieldTable.jsx';
import { Heading } from './Page.jsx';

/** Lets each column of a file be read as one of `fields`. `onChange` gets the fields that change, by title. */
export function ColumnMatcher({ fileName, columns, fields, required, disabled, onChange }) {
  const labels = {
    '': 'Ignore this column',
    ...Object.fromEntries(
      fields.map((name) => [name, required.includes(name) ? `${name} (needed)` : name]),
    ),
  };

  function match(title, field) {
    // A field comes from one column, so the column that had it lets go.
    const others = columns.filter((column) => field && column.field === field);
    onChange({ ...Object.fromEntries(others.map((other) => [other.title, ''])), [title]: field });
  }

  const tableFields = [
    { name: 'title', label: 'Column' },
    {
      label: 'Read as',
      show: ({ title, field }) => (
        <Form.Select
          size="sm"
          className="w-auto"
          aria-label={`Read ${title} as`}
          value={field ?? ''}
          disabled={disabled}
          onChange={({ target }) => match(title, target.value)}
        >
          <Options labels={labels} />
        </Form.Select>
      ),
    },
    { name: 'example', label: 'First value' },
  ];
  return (
    <>
      <Heading>Columns of {fileName}</Heading>
      <p className="text-body-secondary">
        Say what each column holds. The preview follows below once every needed field has a column.
        Your choices are remembered when you import.
      </p>
      <FieldTable label="Columns" fields={tableFields} records={columns} />
    </>
  );
}

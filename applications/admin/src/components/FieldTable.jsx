import { Table } from 'react-bootstrap';
import { Link } from 'react-router';
import { useClub } from '../hooks/useClub.js';

function Cell({ field, record }) {
  const club = useClub();
  if (field.show) return field.show(record, club);
  const value = record[field.name];
  if (value == null) return field.whenEmpty;
  return field.type?.show?.(value, club) ?? value;
}

const alignment = (field) => (field.type?.numeric ? 'text-end text-nowrap' : undefined);

/** The one table: a column for each of `fields`. With `linkOf`, the first opens its record. */
export function FieldTable({ label, fields, records, empty, linkOf }) {
  if (records.length === 0) {
    return <p className="card text-body-secondary p-5 text-center">{empty}</p>;
  }
  const cellOf = (field, record) => {
    const cell = <Cell field={field} record={record} />;
    if (!linkOf || field !== fields[0]) return cell;
    return (
      <Link {...linkOf(record)} className="fw-semibold text-decoration-none d-block">
        {cell}
      </Link>
    );
  };
  return (
    <div className="card table-responsive mb-3" role="region" aria-label={label} tabIndex={0}>
      <Table hover className="mb-0 align-middle">
        <thead>
          <tr>
            {fields.map((field) => (
              <th key={field.label} scope="col" className={alignment(field)}>
                {field.label}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {records.map((record, index) => (
            <tr key={record.id ?? record.productId ?? index}>
              {fields.map((field) => (
                <td key={field.label} className={alignment(field)}>
                  {cellOf(field, record)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </Table>
    </div>
  );
}

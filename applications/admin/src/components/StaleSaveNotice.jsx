import { describeValue } from '../fields/describe-value.js';
import { useClub } from '../hooks/useClub.js';
import { Notice } from './Notice.jsx';

/** After a refused save: the `fields` that someone else changed, and what they hold in `record`. */
export function StaleSaveNotice({ fields, record }) {
  const club = useClub();
  return (
    <Notice tone="red">
      Not saved, because someone else changed this after you opened it. It now has:
      <ul className="my-2">
        {fields.map((field) => (
          <li key={field.name}>
            <strong>{field.label}:</strong>{' '}
            {field.show?.(record, club) || describeValue(record[field.name], field, club)}
          </li>
        ))}
      </ul>
      The form has their changes, with what you typed on top. Check it, and save again.
    </Notice>
  );
}

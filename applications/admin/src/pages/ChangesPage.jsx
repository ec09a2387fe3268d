import { useQuery } from '@tanstack/react-query';
import { Form } from 'react-bootstrap';
import { Link } from 'react-router';
import { Page } from '../components/Page.jsx';
import { Pill } from '../components/Pill.jsx';
import { RecordList } from '../components/RecordList.jsx';
import { describeValue } from '../fields/describe-value.js';
import { instant, Options } from '../fields/plain-types.jsx';
import { useListState } from '../hooks/useListState.js';
import { RESOURCES } from '../resources/index.js';
import { PROGRAMME_FIELDS } from '../resources/programme-fields.js';
import { SETTINGS_FIELDS } from '../resources/settings-fields.js';
import { ROLE_FIELD } from '../resources/staff-fields.js';
import { getQueryOptions } from '../services/api.js';

/** By the `resource` of an entry. `page` is where its record opens. */
const KINDS = {
  members: { title: 'Members', page: 'members' },
  ...Object.fromEntries(
    RESOURCES.map(({ path, title, fields }) => [path, { title, fields, page: path }]),
  ),
  stock: { title: 'Stock', page: 'units' },
  imports: { title: 'Imports' },
  images: { title: 'Pictures' },
  programme: { title: 'Programme', fields: PROGRAMME_FIELDS },
  settings: { title: 'Settings', fields: SETTINGS_FIELDS },
  staff: { title: 'Staff', fields: [ROLE_FIELD] },
  'till-keys': { title: 'Till keys' },
  privacy: { title: 'Privacy notice' },
  terms: { title: 'Terms' },
};

function recordOf({ resource, recordId, label, names }) {
  const name = label ?? names[recordId];
  if (resource === 'members' && !name) return 'A deleted member';
  const page = recordId && KINDS[resource]?.page;
  return page ? <Link to={`/${page}/${recordId}`}>{name}</Link> : name;
}

/** `pointsPerUnit` gives "Points per unit". */
const spelledOut = (name) =>
  name[0].toUpperCase() + name.slice(1).replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

function detailsOf({ resource, details, before, names, confirmed }, club) {
  if (!confirmed) return <Pill tone="amber">Outcome unknown</Pill>;
  const lines = Object.entries(details).map(([name, value]) => {
    const field = KINDS[resource]?.fields?.find((candidate) => candidate.name === name);
    return (
      <div key={name} className="small text-break">
        <span className="text-body-secondary">
          {field?.label ?? (/^\w+$/.test(name) ? spelledOut(name) : name)}:
        </span>{' '}
        {describeValue(value, field, club, names)}
        {before && name in before && (
          <span className="text-body-secondary">
            {' '}
            (was {describeValue(before[name], field, club, names)})
          </span>
        )}
      </div>
    );
  });
  if (lines.length <= 2) return lines;
  return (
    <details>
      <summary>{lines.length} details</summary>
      {lines}
    </details>
  );
}

const FIELDS = [
  { name: 'createdAt', label: 'When', type: instant },
  { name: 'adminEmail', label: 'Who' },
  { name: 'action', label: 'What' },
  { label: 'Record', show: recordOf },
  {
    label: 'Details',
    show: (change, club) => <div className="wide-cell">{detailsOf(change, club)}</div>,
  },
];

function Filter({ name, label, all, options }) {
  const [list, changeList] = useListState();
  return (
    <Form.Select
      aria-label={label}
      className="mw-100 w-auto"
      value={list[name] ?? ''}
      onChange={({ target }) => changeList({ [name]: target.value || undefined })}
    >
      <Options labels={{ '': all, ...Object.fromEntries(options) }} />
    </Form.Select>
  );
}

export function ChangesPage() {
  const [{ resource, adminId }] = useListState();
  const staff = useQuery(getQueryOptions('/admin/staff')).data?.items ?? [];
  const kinds = Object.entries(KINDS).map(([name, { title }]) => [name, title]);
  const people = staff.map(({ id, email }) => [id, email]);
  return (
    <Page title="Changes" about="Everything that administrators have changed, newest first.">
      <div className="d-flex mb-3 flex-wrap gap-2">
        <Filter name="resource" label="Kind of change" all="Every kind" options={kinds} />
        <Filter name="adminId" label="Changed by" all="Everyone" options={people} />
      </div>
      <RecordList
        label="Changes"
        path="/admin/changes"
        params={{ resource, adminId }}
        fields={FIELDS}
        empty={resource || adminId ? 'No change matches.' : 'Nothing has been changed yet.'}
      />
    </Page>
  );
}

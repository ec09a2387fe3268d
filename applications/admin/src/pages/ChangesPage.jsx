import { Link } from 'react-router';
import { Page } from '../components/Page.jsx';
import { Pill } from '../components/Pill.jsx';
import { RecordList } from '../components/RecordList.jsx';
import { instant } from '../fields/plain-types.jsx';
import { RESOURCES } from '../resources/index.js';

const LINKS = {
  ...Object.fromEntries(RESOURCES.map(({ path, noun }) => [path, { path, noun }])),
  members: { path: 'members', noun: 'member' },
  stock: { path: 'units', noun: 'unit' },
};

function recordOf({ resource, recordId, label }) {
  const link = recordId && LINKS[resource];
  return link ? (
    <Link to={`/${link.path}/${recordId}`}>{label ?? `Open the ${link.noun}`}</Link>
  ) : (
    label
  );
}

function inWords(value, field, club) {
  if (value == null || value.length === 0) return 'none';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  // A field that shows itself does so from the whole record, of which only a part was kept.
  return (!field?.show && field?.type.show?.(value, club)) || [value].flat().join(', ');
}

function detailsOf({ resource, details, confirmed }, club) {
  if (!confirmed) return <Pill tone="amber">Outcome unknown</Pill>;
  const fields = RESOURCES.find(({ path }) => path === resource)?.fields ?? [];
  const lines = Object.entries(details).map(([name, value]) => {
    const field = fields.find((candidate) => candidate.name === name);
    return (
      <div key={name} className="small text-break">
        <span className="text-body-secondary">{field?.label ?? name}:</span>{' '}
        {inWords(value, field, club)}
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
  { label: 'Details', show: detailsOf },
];

export function ChangesPage() {
  return (
    <Page title="Changes" about="Everything that administrators have changed, newest first.">
      <RecordList
        label="Changes"
        path="/admin/changes"
        fields={FIELDS}
        empty="Nothing has been changed yet."
      />
    </Page>
  );
}

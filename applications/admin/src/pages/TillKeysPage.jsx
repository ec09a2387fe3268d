import { FieldForm } from '../components/FieldForm.jsx';
import { Page, Panel } from '../components/Page.jsx';
import { Pill } from '../components/Pill.jsx';
import { AskingButton } from '../components/Question.jsx';
import { RecordList } from '../components/RecordList.jsx';
import { ShownOnce } from '../components/ShownOnce.jsx';
import { UnitFilter } from '../components/UnitFilter.jsx';
import { instant, text } from '../fields/plain-types.jsx';
import { oneOf, UNITS } from '../fields/record-picker.jsx';
import { useChange } from '../hooks/useChange.js';
import { useListState } from '../hooks/useListState.js';
import { call } from '../services/api.js';

const NEW_KEY_FIELDS = [
  { name: 'unitId', label: 'Unit', type: oneOf(UNITS), width: 8 },
  { name: 'label', label: 'Label', type: text, optional: true, width: 4 },
];

function Revoke({ tillKey: { id, unitName } }) {
  const revoke = useChange(() => call('POST', `/admin/till-keys/${id}/revoke`), 'Key revoked');
  return (
    <AskingButton label="Revoke" title="Revoke this key?" size="sm" danger change={revoke}>
      The till at {unitName} that uses it is refused from now on. This cannot be undone.
    </AskingButton>
  );
}

const KEY_FIELDS = [
  { label: 'Unit', show: ({ unitName, unitCode }) => `${unitName} (${unitCode})` },
  { name: 'label', label: 'Label' },
  { name: 'hint', label: 'Key ends in' },
  { name: 'createdAt', label: 'Created', type: instant },
  {
    label: 'Status',
    show: (key) => (key.revokedAt ? <Pill tone="grey">Revoked</Pill> : <Revoke tillKey={key} />),
  },
];

export function TillKeysPage() {
  const [{ unit }] = useListState();
  const create = useChange((values) => call('POST', '/admin/till-keys', values));
  async function save(values) {
    await create.mutateAsync(values);
  }
  return (
    <Page
      title="Till keys"
      about="A till needs a key to record sales. The key decides which unit they belong to."
    >
      <Panel title="New key">
        <FieldForm fields={NEW_KEY_FIELDS} action="Create key" onSubmit={save} />
      </Panel>
      {create.data && (
        <ShownOnce
          title={`New key for ${create.data.unitName}`}
          secret={create.data.key}
          onClose={create.reset}
        >
          Put it into the till now. It is shown only this once.
        </ShownOnce>
      )}
      <UnitFilter label="Show the keys of" placeholder="Every unit" isClearable />
      <RecordList
        params={{ unitId: unit?.id }}
        label="Till keys"
        path="/admin/till-keys"
        fields={KEY_FIELDS}
        empty="There is no key yet. Create one above."
      />
    </Page>
  );
}

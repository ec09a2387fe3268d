import { FieldForm } from '../components/FieldForm.jsx';
import { Page, Panel } from '../components/Page.jsx';
import { Pill } from '../components/Pill.jsx';
import { ConfirmButton } from '../components/Dialog.jsx';
import { RecordList } from '../components/RecordList.jsx';
import { SecretDialog } from '../components/SecretDialog.jsx';
import { UnitFilter } from '../components/UnitFilter.jsx';
import { instant, text } from '../fields/plain-types.jsx';
import { oneOf, UNITS } from '../fields/record-picker.jsx';
import { useApiMutation } from '../hooks/useApiMutation.js';
import { useListState } from '../hooks/useListState.js';
import { callApi } from '../services/api.js';

const NEW_KEY_FIELDS = [
  { name: 'unitId', label: 'Unit', type: oneOf(UNITS), width: 8 },
  { name: 'label', label: 'Label', type: text, optional: true, width: 4 },
];

function Revoke({ tillKey: { id, unitName } }) {
  const revoke = useApiMutation(
    () => callApi('POST', `/admin/till-keys/${id}/revoke`),
    'Key revoked',
  );
  return (
    <ConfirmButton label="Revoke" title="Revoke this key?" size="sm" danger mutation={revoke}>
      The till at {unitName} that uses it is refused from now on. This cannot be undone.
    </ConfirmButton>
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
  const create = useApiMutation((values) => callApi('POST', '/admin/till-keys', values));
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
        <SecretDialog
          title={`New key for ${create.data.unitName}`}
          secret={create.data.key}
          onClose={create.reset}
        >
          Put it into the till now. It is shown only this once.
        </SecretDialog>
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

import { newStaffMember } from '@pharmacy-club/shared/schemas/staff';
import { useState } from 'react';
import { ConfirmButton } from '../components/Dialog.jsx';
import { FieldForm } from '../components/FieldForm.jsx';
import { FormButton } from '../components/FormButton.jsx';
import { Page, Panel } from '../components/Page.jsx';
import { RecordList } from '../components/RecordList.jsx';
import { SecretDialog } from '../components/SecretDialog.jsx';
import { instant, text } from '../fields/plain-types.jsx';
import { useAdmin } from '../hooks/useAdmin.js';
import { useApiMutation } from '../hooks/useApiMutation.js';
import { useRecordSave } from '../hooks/useRecordSave.js';
import { ROLE_FIELD } from '../resources/staff-fields.js';
import { callApi } from '../services/api.js';

const NEW_FIELDS = [
  { name: 'email', label: 'E-mail', type: text, width: 6 },
  { ...ROLE_FIELD, width: 6 },
];

function Actions({ person, onPassword }) {
  const path = `/admin/staff/${person.id}`;
  const saveRole = useRecordSave(path, 'Role changed');
  const reset = useApiMutation(async () => onPassword(await callApi('POST', `${path}/passwords`)));
  const remove = useApiMutation(() => callApi('DELETE', path), 'Access ended');
  if (person.id === useAdmin().id) return 'You';
  return (
    <div className="d-flex gap-2 text-nowrap">
      <FormButton
        label="Change role"
        title={`Role of ${person.email}`}
        fields={[ROLE_FIELD]}
        record={person}
        onSubmit={(values, changes, expected) => saveRole(values, values, expected)}
      >
        They sign in again after a change.
      </FormButton>
      <ConfirmButton label="New password" title="Replace this password?" size="sm" mutation={reset}>
        {person.email} is signed out, and the present password stops working.
      </ConfirmButton>
      <ConfirmButton label="Remove" title="End this access?" size="sm" danger mutation={remove}>
        {person.email} is signed out at once. Their changes stay in the record.
      </ConfirmButton>
    </div>
  );
}

export function StaffPage() {
  const [issued, setIssued] = useState(null);
  const add = useApiMutation((values) => callApi('POST', '/admin/staff', values));
  const fields = [
    { name: 'email', label: 'E-mail' },
    ROLE_FIELD,
    { name: 'createdAt', label: 'Added', type: instant },
    { label: 'Manage', show: (person) => <Actions person={person} onPassword={setIssued} /> },
  ];
  return (
    <Page title="Staff" about="Who can sign in here, and what each may do.">
      <Panel title="Add someone">
        <FieldForm
          fields={NEW_FIELDS}
          schema={newStaffMember}
          action="Add"
          onSubmit={async (values) => setIssued(await add.mutateAsync(values))}
        />
      </Panel>
      {issued && (
        <SecretDialog
          title={`Password for ${issued.email}`}
          secret={issued.password}
          onClose={() => setIssued(null)}
        >
          Pass it on now: it is shown only this once. They can change it under Your account.
        </SecretDialog>
      )}
      <RecordList label="Staff" path="/admin/staff" fields={fields} />
    </Page>
  );
}

import { passwordChange } from '@pharmacy-club/shared/schemas/account';
import { FieldForm } from '../components/FieldForm.jsx';
import { Page, Panel } from '../components/Page.jsx';
import { password } from '../fields/plain-types.jsx';
import { callApi } from '../services/api.js';
import { startSession } from '../services/session.js';
import { displayToast } from '../services/toast.js';

const FIELDS = [
  {
    name: 'currentPassword',
    label: 'Current password',
    type: password('current-password'),
    width: 6,
  },
  {
    name: 'password',
    label: 'New password',
    hint: 'At least 8 characters.',
    type: password('new-password'),
    width: 6,
  },
];

async function changePassword(values) {
  startSession((await callApi('PUT', '/admin/password', values)).token);
  displayToast('Password changed');
}

export function AccountPage() {
  return (
    <Page title="Your account" about="Changing your password signs you out everywhere else.">
      <Panel className="form-width">
        <FieldForm
          fields={FIELDS}
          schema={passwordChange}
          action="Change password"
          onSubmit={changePassword}
        />
      </Panel>
    </Page>
  );
}

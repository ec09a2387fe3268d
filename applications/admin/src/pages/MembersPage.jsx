import { Page } from '../components/Page.jsx';
import { RecordList } from '../components/RecordList.jsx';
import { instant } from '../fields/plain-types.jsx';

const FIELDS = [
  { name: 'name', label: 'Name' },
  { name: 'email', label: 'E-mail' },
  { name: 'memberNumber', label: 'Member number' },
  { name: 'createdAt', label: 'Joined', type: instant },
];

export function MembersPage() {
  return (
    <Page title="Members" about="The newest come first.">
      <RecordList
        label="Members"
        path="/admin/members"
        fields={FIELDS}
        searchBy="name, e-mail, member number or tax ID"
        empty="Nobody has joined yet. People join in the app."
        opens
      />
    </Page>
  );
}

import { useQuery } from '@tanstack/react-query';
import { FieldForm } from '../components/FieldForm.jsx';
import { Page, Panel } from '../components/Page.jsx';
import { QueryView } from '../components/QueryView.jsx';
import { longText } from '../fields/plain-types.jsx';
import { useRecordSave } from '../hooks/useRecordSave.js';
import { getQueryOptions } from '../services/api.js';

const PATH = '/admin/privacy';
const FIELDS = [
  {
    name: 'text',
    label: 'Text',
    hint: 'Plain text. The public page adds how to delete an account, and the contact details from Settings.',
    type: longText,
    attributes: { rows: 20 },
  },
];

export function PrivacyPage() {
  const query = useQuery({ ...getQueryOptions(PATH), gcTime: 0 });
  const publish = useRecordSave(PATH, 'Privacy notice published');
  return (
    <Page title="Privacy notice" about="What members read in the app, and what the stores link to.">
      <QueryView query={query}>
        {(notice) => (
          <Panel className="form-width">
            {!notice.updatedAt && (
              <p className="alert alert-warning">
                This text only says what the software does. Add who runs the club, on what legal
                basis, and how long it keeps data.
              </p>
            )}
            <p>
              Public address: <a href="/privacy">{location.origin}/privacy</a>
            </p>
            <FieldForm
              fields={FIELDS}
              record={notice}
              action="Publish"
              guarded
              onSubmit={publish}
            />
          </Panel>
        )}
      </QueryView>
    </Page>
  );
}

import { useQuery } from '@tanstack/react-query';
import { FieldForm } from '../components/FieldForm.jsx';
import { QueryView } from '../components/QueryView.jsx';
import { Page, Panel } from '../components/Page.jsx';
import { longText } from '../fields/plain-types.jsx';
import { useRecordSave } from '../hooks/useRecordSave.js';
import { getQueryOptions } from '../services/api.js';

const FIELDS = [
  {
    name: 'text',
    label: 'Text',
    hint: 'Plain text. Leave an empty line between paragraphs.',
    type: longText,
    attributes: { rows: 16 },
  },
];

export function TermsPage() {
  const query = useQuery({ ...getQueryOptions('/club/terms'), gcTime: 0 });
  const publish = useRecordSave('/admin/terms', 'Terms published', {
    method: 'PUT',
    readFrom: '/club/terms',
  });
  return (
    <Page
      title="Terms"
      about="What people accept when they join. Each member's consent names the version that they saw."
    >
      <QueryView query={query}>
        {(terms) => (
          <Panel title={`Version ${terms.version}`} className="form-width">
            <FieldForm
              fields={FIELDS}
              record={terms}
              action="Publish"
              guarded
              onSubmit={(values, changes, expected) => publish(values, values, expected)}
            />
          </Panel>
        )}
      </QueryView>
    </Page>
  );
}

import { useQuery } from '@tanstack/react-query';
import { FieldForm } from '../components/FieldForm.jsx';
import { Loaded } from '../components/Loaded.jsx';
import { Page, Panel } from '../components/Page.jsx';
import { longText } from '../fields/plain-types.jsx';
import { useChange } from '../hooks/useChange.js';
import { call, reading } from '../services/api.js';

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
  const query = useQuery({ ...reading('/club/terms'), gcTime: 0 });
  const publish = useChange((values) => call('PUT', '/admin/terms', values), 'Terms published');
  return (
    <Page
      title="Terms"
      about="What people accept when they join. Each member's consent names the version that they saw."
    >
      <Loaded query={query}>
        {(terms) => (
          <Panel title={`Version ${terms.version}`} className="form-width">
            <FieldForm
              fields={FIELDS}
              record={terms}
              action="Publish"
              guarded
              onSubmit={(values) => publish.mutateAsync(values)}
            />
          </Panel>
        )}
      </Loaded>
    </Page>
  );
}

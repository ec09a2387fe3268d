import { clubSettingsChanges } from '@pharmacy-club/shared/schemas/club-settings';
import { useQuery } from '@tanstack/react-query';
import { FieldForm } from '../components/FieldForm.jsx';
import { Page, Panel } from '../components/Page.jsx';
import { QueryView } from '../components/QueryView.jsx';
import { useRecordSave } from '../hooks/useRecordSave.js';
import { SETTINGS_FIELDS } from '../resources/settings-fields.js';
import { getQueryOptions } from '../services/api.js';

const PATH = '/admin/settings';

export function SettingsPage() {
  const query = useQuery({ ...getQueryOptions(PATH), gcTime: 0 });
  const save = useRecordSave(PATH);
  return (
    <Page title="Settings" about="How the club shows itself to members, and the helpdesk's limits.">
      <QueryView query={query}>
        {(settings) => (
          <Panel className="form-width">
            <FieldForm
              fields={SETTINGS_FIELDS}
              schema={clubSettingsChanges}
              record={settings}
              guarded
              onSubmit={save}
            />
          </Panel>
        )}
      </QueryView>
    </Page>
  );
}

import { programmeChanges } from '@pharmacy-club/shared/schemas/programme';
import { useQuery } from '@tanstack/react-query';
import { FieldForm } from '../components/FieldForm.jsx';
import { Heading, Page, Panel } from '../components/Page.jsx';
import { QueryView } from '../components/QueryView.jsx';
import { RecordList } from '../components/RecordList.jsx';
import { instant } from '../fields/plain-types.jsx';
import { useRecordSave } from '../hooks/useRecordSave.js';
import { PROGRAMME_FIELDS } from '../resources/programme-fields.js';
import { getQueryOptions } from '../services/api.js';

const PATH = '/admin/programme';

const SHORT_LABELS = {
  pointsPerUnit: 'Points',
  prescriptionsEarn: 'Rx earns',
  cashbackPaysPrescriptions: 'Pays for Rx',
  excludedCategories: 'Outside rewards',
};

const VERSION_FIELDS = [
  { name: 'startsAt', label: 'From', type: instant, whenEmpty: 'The start' },
  ...PROGRAMME_FIELDS.map((field) => ({
    ...field,
    label: SHORT_LABELS[field.name] ?? field.label,
  })),
  { name: 'changedBy', label: 'Set by', whenEmpty: 'The server' },
];

export function ProgrammePage() {
  const query = useQuery({ ...getQueryOptions(PATH), gcTime: 0 });
  const save = useRecordSave(PATH);
  return (
    <Page
      title="Programme"
      about="What purchases earn, and what cashback pays for. A change holds from the moment that it is saved. Earlier sales keep their rates, even those that a till sends late."
    >
      <QueryView query={query}>
        {(programme) => (
          <Panel className="form-width">
            <FieldForm
              fields={PROGRAMME_FIELDS}
              schema={programmeChanges}
              record={programme}
              guarded
              onSubmit={save}
            />
          </Panel>
        )}
      </QueryView>
      <Heading>Versions</Heading>
      <RecordList
        label="Versions"
        path={`${PATH}/versions`}
        fields={VERSION_FIELDS}
        empty="The programme has not been changed yet."
      />
    </Page>
  );
}

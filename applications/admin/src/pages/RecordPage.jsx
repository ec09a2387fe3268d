import { useQuery } from '@tanstack/react-query';
import { useLocation, useNavigate, useParams } from 'react-router';
import { FieldForm } from '../components/FieldForm.jsx';
import { QueryView } from '../components/QueryView.jsx';
import { Page, Panel } from '../components/Page.jsx';
import { ConfirmButton } from '../components/Dialog.jsx';
import { useApiMutation } from '../hooks/useApiMutation.js';
import { useRecordCreate } from '../hooks/useRecordCreate.js';
import { useRecordSave } from '../hooks/useRecordSave.js';
import { statusOf, activationLabels } from '../resources/status.jsx';
import { callApi, getQueryOptions } from '../services/api.js';

function ResourceForm({ resource: { fields, schema }, ...form }) {
  return (
    <Panel>
      <FieldForm fields={fields.filter(({ type }) => type)} schema={schema} guarded {...form} />
    </Panel>
  );
}

export function NewRecordPage({ resource }) {
  const navigate = useNavigate();
  const { state } = useLocation();
  const create = useRecordCreate(`/admin/${resource.path}`);
  async function save(values) {
    const { id } = await create(values);
    await navigate(`../${id}`, { replace: true });
  }
  return (
    <div className="form-width">
      <Page title={`New ${resource.noun}`} parent={resource}>
        <ResourceForm resource={resource} record={state?.draft} onSubmit={save} />
      </Page>
    </div>
  );
}

function ActiveSwitch({ resource, record: { active }, path }) {
  const { off, on, state, effect } = activationLabels(resource);
  const toggleActive = useApiMutation(
    () => callApi('PATCH', path, { active: !active }),
    active ? state : 'Active again',
  );
  const verb = active ? off : on;
  return (
    <ConfirmButton
      label={`${verb} ${resource.noun}`}
      title={`${verb} this ${resource.noun}?`}
      danger={active}
      mutation={toggleActive}
    >
      {active ? `${effect} Its record is kept.` : 'Members will see it again.'}
    </ConfirmButton>
  );
}

export function EditRecordPage({ resource }) {
  const path = `/admin/${resource.path}/${encodeURIComponent(useParams().id)}`;
  // Never from the cache: a form starts from the first record that it is given.
  const query = useQuery({ ...getQueryOptions(path), gcTime: 0 });
  const save = useRecordSave(path);

  return (
    <div className="form-width" key={path}>
      <QueryView query={query}>
        {(record) => (
          <Page
            title={record.name ?? record.title}
            about={statusOf(resource, record)}
            parent={resource}
            actions={
              <ActiveSwitch key={record.active} resource={resource} record={record} path={path} />
            }
          >
            {resource.Extra && <resource.Extra record={record} />}
            <ResourceForm resource={resource} record={record} onSubmit={save} />
          </Page>
        )}
      </QueryView>
    </div>
  );
}

import { useQuery } from '@tanstack/react-query';
import { useNavigate, useParams } from 'react-router';
import { FieldForm } from '../components/FieldForm.jsx';
import { Loaded } from '../components/Loaded.jsx';
import { Page, Panel } from '../components/Page.jsx';
import { AskingButton } from '../components/Question.jsx';
import { useChange } from '../hooks/useChange.js';
import { statusOf, switchWords } from '../resources/status.jsx';
import { call, reading } from '../services/api.js';

function ResourceForm({ resource: { fields, schema }, ...form }) {
  return (
    <Panel>
      <FieldForm fields={fields.filter(({ type }) => type)} schema={schema} guarded {...form} />
    </Panel>
  );
}

export function NewRecordPage({ resource }) {
  const navigate = useNavigate();
  const create = useChange((values) => call('POST', `/admin/${resource.path}`, values), 'Saved');
  async function save(values) {
    const { id } = await create.mutateAsync(values);
    await navigate(`../${id}`, { replace: true });
  }
  return (
    <div className="form-width">
      <Page title={`New ${resource.noun}`} parent={resource}>
        <ResourceForm resource={resource} onSubmit={save} />
      </Page>
    </div>
  );
}

function ActiveSwitch({ resource, record: { active }, path }) {
  const { off, on, state, effect } = switchWords(resource);
  const flip = useChange(
    () => call('PATCH', path, { active: !active }),
    active ? state : 'Active again',
  );
  const verb = active ? off : on;
  return (
    <AskingButton
      label={`${verb} ${resource.noun}`}
      title={`${verb} this ${resource.noun}?`}
      danger={active}
      change={flip}
    >
      {active ? `${effect} Its record is kept.` : 'Members will see it again.'}
    </AskingButton>
  );
}

export function EditRecordPage({ resource }) {
  const path = `/admin/${resource.path}/${encodeURIComponent(useParams().id)}`;
  // Never from the cache: a form starts from the first record that it is given.
  const query = useQuery({ ...reading(path), gcTime: 0 });
  const edit = useChange((changes) => call('PATCH', path, changes), 'Saved');
  const save = (values, changes) => edit.mutateAsync(changes);

  return (
    <div className="form-width" key={path}>
      <Loaded query={query}>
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
      </Loaded>
    </div>
  );
}

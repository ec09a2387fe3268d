import { faPlus } from '@fortawesome/free-solid-svg-icons';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Link } from 'react-router';
import { Page } from '../components/Page.jsx';
import { RecordList } from '../components/RecordList.jsx';
import { statusOf, activationLabels } from '../resources/status.jsx';
import { ImportLink } from './ImportPage.jsx';

export function ResourcePage({ resource }) {
  const { path, title, noun, about, fields, searchBy, importable } = resource;
  const columns = [
    ...fields.filter(({ column }) => column).sort((a, b) => a.column - b.column),
    { label: 'Status', show: (record) => statusOf(resource, record) },
  ];
  const actions = (
    <>
      {importable && <ImportLink kind={path} />}
      <Link to="new" className="btn btn-primary">
        <FontAwesomeIcon icon={faPlus} className="me-2" />
        New {noun}
      </Link>
    </>
  );
  return (
    <Page title={title} about={about} actions={actions}>
      {resource.ListExtra && <resource.ListExtra />}
      <RecordList
        label={title}
        path={`/admin/${path}`}
        fields={columns}
        searchBy={searchBy}
        inactive={activationLabels(resource).state}
        empty={`There is no ${noun} yet. Add the first with “New ${noun}”.`}
        opens
      />
    </Page>
  );
}

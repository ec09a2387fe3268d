import { Link } from 'react-router';
import { Panel } from '../../components/Page.jsx';
import { Pill } from '../../components/Pill.jsx';

// prettier-ignore
const STEPS = [
  { name: 'contact', to: '/settings', label: 'Add contact details', why: "Set the club's name and logo there too." },
  { name: 'units', to: '/units', label: 'Add units', why: 'Members choose one as their home unit.' },
  { name: 'products', to: '/products', label: 'Add products', why: 'Members search them, and see what is in stock.' },
  { name: 'voucherTypes', to: '/voucher-types', label: 'Add a voucher type', why: 'It is what points buy.' },
  { name: 'tillKeys', to: '/till-keys', label: 'Give each till a key', why: 'Sales then earn.' },
  { name: 'members', to: '/import', label: 'Bring in members', why: 'Import an earlier scheme, or let people join in the app.' },
];

/** Shown until every step is `done`. */
export function SetUpGuide({ done }) {
  if (STEPS.every(({ name }) => done[name])) return null;
  return (
    <Panel title="Set up your club">
      <ol className="mb-0">
        {STEPS.map(({ name, to, label, why }) => (
          <li key={name} className="py-1">
            <Link to={to} className="fw-semibold me-2">
              {label}
            </Link>
            {done[name] ? <Pill tone="green">Done</Pill> : why}
          </li>
        ))}
      </ol>
    </Panel>
  );
}

import {
  faBoxesStacked,
  faBullhorn,
  faCashRegister,
  faClockRotateLeft,
  faFileImport,
  faFileLines,
  faGaugeHigh,
  faHandshake,
  faKey,
  faPills,
  faStore,
  faTicket,
  faUsers,
} from '@fortawesome/free-solid-svg-icons';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { NavLink } from 'react-router';
import { useClub } from '../hooks/useClub.js';

const GROUPS = [
  [
    { to: '/', label: 'Overview', icon: faGaugeHigh },
    { to: '/members', label: 'Members', icon: faUsers },
    { to: '/till', label: 'Demo till', icon: faCashRegister, demoOnly: true },
  ],
  [
    { to: '/campaigns', label: 'Campaigns', icon: faBullhorn },
    { to: '/voucher-types', label: 'Voucher types', icon: faTicket },
    { to: '/partners', label: 'Partners', icon: faHandshake },
  ],
  [
    { to: '/units', label: 'Units', icon: faStore },
    { to: '/products', label: 'Products', icon: faPills },
    { to: '/stock', label: 'Stock', icon: faBoxesStacked },
    { to: '/import', label: 'Import', icon: faFileImport },
  ],
  [
    { to: '/till-keys', label: 'Till keys', icon: faKey },
    { to: '/terms', label: 'Terms', icon: faFileLines },
    { to: '/changes', label: 'Changes', icon: faClockRotateLeft },
  ],
];

export function SideMenu({ onChoose }) {
  const { demo } = useClub();
  return (
    <nav aria-label="Back-office">
      {GROUPS.map((links) => (
        <div key={links[0].to} className="border-bottom py-2">
          {links
            .filter(({ demoOnly }) => demo || !demoOnly)
            .map(({ to, label, icon }) => (
              <NavLink key={to} to={to} className="side-link" onClick={onChoose}>
                <FontAwesomeIcon icon={icon} className="me-3" />
                {label}
              </NavLink>
            ))}
        </div>
      ))}
    </nav>
  );
}

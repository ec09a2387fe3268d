import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { NavLink } from 'react-router';
import { useAdmin } from '../hooks/useAdmin.js';
import { useClub } from '../hooks/useClub.js';
import { MENU } from './menu.js';

export function SideMenu({ onChoose }) {
  const { demo } = useClub();
  const role = useAdmin()?.role;
  const isShown = ({ roles, demoOnly }) => roles.includes(role) && (demo || !demoOnly);
  const groups = MENU.map((links) => links.filter(isShown)).filter((links) => links.length > 0);
  return (
    <nav aria-label="Back-office">
      {groups.map((links) => (
        <div key={links[0].to} className="border-bottom py-2">
          {links.map(({ to, label, icon }) => (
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

import { faBars, faCircleUser } from '@fortawesome/free-solid-svg-icons';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { useState } from 'react';
import { Button, Offcanvas } from 'react-bootstrap';
import { Link, ScrollRestoration } from 'react-router';
import { ToastHost } from '../components/ToastHost.jsx';
import { ClubMark } from '../components/ClubMark.jsx';
import { useAdmin } from '../hooks/useAdmin.js';
import { useClub } from '../hooks/useClub.js';
import { signOut } from '../services/api.js';
import { RoleGate } from './RoleGate.jsx';
import { SideMenu } from './SideMenu.jsx';

export function OfficeLayout() {
  const club = useClub();
  const admin = useAdmin();
  const [menuOpen, setMenuOpen] = useState(false);
  const closeMenu = () => setMenuOpen(false);

  return (
    <>
      <a href="#page" className="visually-hidden-focusable d-block p-2">
        Skip to the page
      </a>
      <header className="top-bar sticky-top d-flex align-items-center gap-sm-3 px-sm-3 gap-1 px-2">
        <Button
          variant=""
          className="d-lg-none px-2"
          aria-label="Menu"
          onClick={() => setMenuOpen(true)}
        >
          <FontAwesomeIcon icon={faBars} size="lg" />
        </Button>
        <ClubMark size={36} className="d-none d-sm-block" />
        <strong className="fs-5 text-truncate me-auto">{club.name}</strong>
        <Link to="/account" className="text-decoration-none text-nowrap p-2" title="Your account">
          <FontAwesomeIcon icon={faCircleUser} size="lg" />
          <span className="visually-hidden">Your account</span>
          <span className="d-none d-md-inline ms-2">{admin?.email}</span>
        </Link>
        <Button variant="outline-primary" size="sm" className="text-nowrap px-2" onClick={signOut}>
          Sign out
        </Button>
      </header>
      <div className="d-flex">
        <div className="side-rail">
          <Offcanvas
            responsive="lg"
            aria-label="Menu"
            show={menuOpen}
            onHide={closeMenu}
            className="side-menu overflow-auto"
          >
            <SideMenu onChoose={closeMenu} />
          </Offcanvas>
        </div>
        <main id="page" className="page flex-grow-1 p-lg-4 p-3">
          <RoleGate />
        </main>
      </div>
      <ToastHost />
      <ScrollRestoration />
    </>
  );
}

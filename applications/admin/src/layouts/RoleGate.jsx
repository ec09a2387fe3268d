import { Link, Navigate, Outlet, useLocation } from 'react-router';
import { Page } from '../components/Page.jsx';
import { QueryView } from '../components/QueryView.jsx';
import { useAdminQuery } from '../hooks/useAdmin.js';
import { firstPageFor, mayOpen } from './menu.js';

/** Shows the page only to a role that may use it. The server checks each call as well. */
export function RoleGate() {
  const { pathname } = useLocation();
  const query = useAdminQuery();
  if (!query.data) return <QueryView query={query} />;
  const { role } = query.data;
  if (mayOpen(role, pathname)) return <Outlet />;
  if (pathname === '/') return <Navigate to={firstPageFor(role)} replace />;
  return (
    <Page title="Your role does not include this page">
      <p>An owner can change your role.</p>
      <Link to="/">Go to your first page</Link>
    </Page>
  );
}

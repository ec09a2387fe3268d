import { createBrowserRouter } from 'react-router';
import { SignInGate } from './layouts/SignInGate.jsx';
import { AccountPage } from './pages/AccountPage.jsx';
import { ChangesPage } from './pages/ChangesPage.jsx';
import { ImportPage } from './pages/ImportPage.jsx';
import { MemberPage } from './pages/member/MemberPage.jsx';
import { MembersPage } from './pages/MembersPage.jsx';
import { CrashPage, NoSuchPage } from './pages/ErrorPages.jsx';
import { MonthEndPage } from './pages/MonthEndPage.jsx';
import { OverviewPage } from './pages/overview/OverviewPage.jsx';
import { ProgrammePage } from './pages/ProgrammePage.jsx';
import { EditRecordPage, NewRecordPage } from './pages/RecordPage.jsx';
import { ResourcePage } from './pages/ResourcePage.jsx';
import { SettingsPage } from './pages/SettingsPage.jsx';
import { PrivacyPage } from './pages/PrivacyPage.jsx';
import { StaffPage } from './pages/StaffPage.jsx';
import { StockPage } from './pages/StockPage.jsx';
import { TermsPage } from './pages/TermsPage.jsx';
import { TillPage } from './pages/till/TillPage.jsx';
import { TillKeysPage } from './pages/TillKeysPage.jsx';
import { RESOURCES } from './resources/index.js';

// The key keeps one resource's search and form from carrying over to the next.
const routesOf = (resource) => ({
  path: resource.path,
  children: [
    { index: true, element: <ResourcePage key={resource.path} resource={resource} /> },
    { path: 'new', element: <NewRecordPage key={resource.path} resource={resource} /> },
    { path: ':id', element: <EditRecordPage key={resource.path} resource={resource} /> },
  ],
});

const pages = [
  { index: true, Component: OverviewPage },
  ...RESOURCES.map(routesOf),
  { path: 'members', Component: MembersPage },
  { path: 'members/:id', Component: MemberPage },
  { path: 'month-end', Component: MonthEndPage },
  { path: 'stock', Component: StockPage },
  { path: 'import', Component: ImportPage },
  { path: 'till-keys', Component: TillKeysPage },
  { path: 'terms', Component: TermsPage },
  { path: 'programme', Component: ProgrammePage },
  { path: 'privacy', Component: PrivacyPage },
  { path: 'settings', Component: SettingsPage },
  { path: 'staff', Component: StaffPage },
  { path: 'changes', Component: ChangesPage },
  { path: 'account', Component: AccountPage },
  { path: 'till', Component: TillPage },
  { path: '*', Component: NoSuchPage },
];

export const router = createBrowserRouter(
  [{ Component: SignInGate, ErrorBoundary: CrashPage, children: pages }],
  { basename: '/admin' },
);

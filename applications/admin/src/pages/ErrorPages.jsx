import { Link } from 'react-router';
import { Page } from '../components/Page.jsx';

export function NoSuchPage() {
  return (
    <Page title="There is no such page">
      <Link to="/">Go to the overview</Link>
    </Page>
  );
}

export function CrashPage() {
  return (
    <main className="p-5">
      <h1 className="h3">This page could not be shown</h1>
      <a href={import.meta.env.BASE_URL}>Open the back-office again</a>
    </main>
  );
}

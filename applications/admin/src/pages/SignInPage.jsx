import { credentials } from '@pharmacy-club/shared/schemas/account';
import { Button, Card } from 'react-bootstrap';
import { ClubMark } from '../components/ClubMark.jsx';
import { FieldForm } from '../components/FieldForm.jsx';
import { Dialog } from '../components/Dialog.jsx';
import { email, password } from '../fields/plain-types.jsx';
import { useClub } from '../hooks/useClub.js';
import { callApi } from '../services/api.js';
import { queryClient } from '../services/query-client.js';
import { endSession, startSession } from '../services/session.js';

const FIELDS = [
  { name: 'email', label: 'E-mail', type: email },
  { name: 'password', label: 'Password', type: password('current-password') },
];

async function signIn(values) {
  startSession((await callApi('POST', '/admin/sign-in', values)).token);
  queryClient.invalidateQueries();
}

const SignInForm = () => (
  <FieldForm fields={FIELDS} schema={credentials} action="Sign in" onSubmit={signIn} />
);

export function SignInPage() {
  const club = useClub();
  return (
    <main className="sign-in min-vh-100 d-flex align-items-center justify-content-center p-3">
      <title>{`Sign in · ${club.name}`}</title>
      <Card body className="shadow">
        <div className="d-flex align-items-center mb-4 gap-3">
          <ClubMark size={56} />
          <div>
            <h1 className="h4 fw-semibold text-break mb-0">{club.name}</h1>
            <span className="text-body-secondary">Back-office</span>
          </div>
        </div>
        <SignInForm />
        <p className="form-text mb-0 mt-4">
          No account, or a forgotten password? An owner can give you a new one.
        </p>
      </Card>
    </main>
  );
}

export function SignInAgain() {
  const footer = (
    <Button variant="outline-primary" onClick={endSession}>
      Sign out
    </Button>
  );
  return (
    <Dialog title="Please sign in again" footer={footer}>
      <p>Your sign-in has ended. What you typed on the page is still there.</p>
      <SignInForm />
    </Dialog>
  );
}

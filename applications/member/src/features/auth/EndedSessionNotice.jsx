import { Notice } from '@shared/components';
import { useSession } from '@shared/session/store';

const NOTICES = {
  password: {
    title: 'Sign in with your new password',
    children:
      'Your sign-in ended after you asked to change it, so the change has most likely been made.',
  },
  deletion: {
    title: 'Your account seems to be deleted',
    children:
      'Your sign-in ended after you asked to delete it, so its password no longer works. Any reminders are still on this phone.',
  },
};
const USUAL = {
  title: 'Please sign in again',
  children: 'Your sign-in on this phone has ended. Your reminders carry on.',
};

/** Says why the server ended the session, as far as the phone can tell. */
export function EndedSessionNotice() {
  const { endedBy, unconfirmed } = useSession();
  return endedBy === 'rejected' && <Notice {...(NOTICES[unconfirmed] ?? USUAL)} />;
}

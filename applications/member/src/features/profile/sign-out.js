import { eraseReminders } from '@features/reminders/reminder-store';
import { api } from '@shared/api/client';
import { endSession } from '@shared/session/store';
import { displayToast } from '@shared/utils/toast';
import { router } from 'expo-router';

/** Works offline. A failure to erase the reminders is said, and never keeps the member signed in. */
export async function leaveAccount({ erasingReminders, message }) {
  await endSession('member');
  router.replace('/welcome');
  displayToast(message);
  if (!erasingReminders) return;
  await eraseReminders().catch(() =>
    displayToast('Your reminders could not be erased. Delete them in Reminders.', { tone: 'red' }),
  );
}

/** Does not wait for the server to end the token: offline, the phone's only copy is still erased. */
export function signOut({ erasingReminders }) {
  api.post('/auth/sign-out').catch(() => {});
  return leaveAccount({ erasingReminders, message: 'You are signed out.' });
}

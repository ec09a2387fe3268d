import { eraseReminders } from '@features/reminders/reminder-store';
import { endSession } from '@shared/session/store';
import { displayToast } from '@shared/utils/toast';
import { router } from 'expo-router';

/** Works offline. A failure to erase the reminders is said, and never keeps the member signed in. */
export async function signOut({ erasingReminders, message }) {
  await endSession('member');
  router.replace('/welcome');
  displayToast(message);
  if (!erasingReminders) return;
  await eraseReminders().catch(() =>
    displayToast('Your reminders could not be erased. Delete them in Reminders.', { tone: 'red' }),
  );
}

import { eraseReminders } from '@features/reminders/reminder-store';
import { endSession } from '@shared/session/store';
import { showToast } from '@shared/utils/toast';
import { router } from 'expo-router';

/** Works offline. A failure to erase the reminders is said, and never keeps the member signed in. */
export async function leaveAccount({ erasingReminders, farewell }) {
  await endSession('member');
  router.replace('/welcome');
  showToast(farewell);
  if (!erasingReminders) return;
  await eraseReminders().catch(() =>
    showToast('Your reminders could not be erased. Delete them in Reminders.', { tone: 'red' }),
  );
}

import { SessionExpiryPrompt } from '@features/auth/SessionExpiryPrompt';
import { InboxMessages } from '@features/push/InboxMessages';
import { ReminderSync } from '@features/reminders/ReminderSync';
import { WalletSync } from '@features/sync/WalletSync';
import { useSignedIn } from '@shared/session/store';
import { ConnectionWatcher } from './ConnectionWatcher';

/** What runs whichever screen is open. */
export function BackgroundWork() {
  const signedIn = useSignedIn();
  return (
    <>
      <ConnectionWatcher />
      <ReminderSync />
      {signedIn && <SessionExpiryPrompt />}
      {signedIn && <InboxMessages />}
      {signedIn && <WalletSync />}
    </>
  );
}

import { SessionExpiryPrompt } from '@features/auth/SessionExpiryPrompt';
import { CampaignMessages } from '@features/push/CampaignMessages';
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
      {signedIn && <CampaignMessages />}
      {signedIn && <WalletSync />}
    </>
  );
}

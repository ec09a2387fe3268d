import { LapsePrompt } from '@features/auth/LapsePrompt';
import { CampaignMessages } from '@features/push/CampaignMessages';
import { ReminderKeeper } from '@features/reminders/ReminderKeeper';
import { LiveWallet } from '@features/wallet/LiveWallet';
import { useSignedIn } from '@shared/session/store';
import { ConnectionWatcher } from './ConnectionWatcher';

/** What runs whichever screen is open. */
export function BackgroundWork() {
  const signedIn = useSignedIn();
  return (
    <>
      <ConnectionWatcher />
      <ReminderKeeper />
      {signedIn && <LapsePrompt />}
      {signedIn && <CampaignMessages />}
      {signedIn && <LiveWallet />}
    </>
  );
}

import { SessionExpiryPrompt } from '@features/auth/SessionExpiryPrompt';
import { eraseExport } from '@features/profile/export-file';
import { InboxMessages } from '@features/push/InboxMessages';
import { ReminderSync } from '@features/reminders/ReminderSync';
import { WalletSync } from '@features/sync/WalletSync';
import { prefetchChart } from '@features/wallet/BarChart';
import { onSessionEnd, useSignedIn } from '@shared/session/store';
import { useEffect } from 'react';
import { ConnectionWatcher } from './ConnectionWatcher';

// The copy that was shared names what the member bought. If it cannot be erased, the system will.
onSessionEnd(() => eraseExport().catch(() => {}));

/** What runs whichever screen is open. */
export function BackgroundWork() {
  const signedIn = useSignedIn();
  useEffect(() => {
    if (signedIn) prefetchChart();
  }, [signedIn]);
  return (
    <>
      <ConnectionWatcher />
      {signedIn && <WalletSync />}

      <ReminderSync />
      {signedIn && <SessionExpiryPrompt />}
      {signedIn && <InboxMessages />}
    </>
  );
}

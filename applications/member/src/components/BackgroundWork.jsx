import { SessionExpiryPrompt } from '@features/auth/SessionExpiryPrompt';
import { eraseExport } from '@features/profile/export-file';
import { InboxMessages } from '@features/push/InboxMessages';
import { ReminderSync } from '@features/reminders/ReminderSync';
import { WalletSync } from '@features/sync/WalletSync';
import { prefetchChart } from '@features/wallet/BarChart';
import { Deferred } from '@shared/components';
import { onSessionEnd, useSignedIn } from '@shared/session/store';
import { useEffect } from 'react';
import { ConnectionWatcher } from './ConnectionWatcher';

// The copy that was shared names what the member bought. If it cannot be erased, the system will.
onSessionEnd(() => eraseExport().catch(() => {}));

function ChartPrefetch() {
  useEffect(prefetchChart, []);
  return null;
}

/** What runs whichever screen is open. What the balance does not need waits until it is drawn. */
export function BackgroundWork() {
  const signedIn = useSignedIn();
  return (
    <>
      <ConnectionWatcher />
      {signedIn && <WalletSync />}
      <Deferred>
        <ReminderSync />
        {signedIn && <SessionExpiryPrompt />}
        {signedIn && <InboxMessages />}
        {signedIn && <ChartPrefetch />}
      </Deferred>
    </>
  );
}

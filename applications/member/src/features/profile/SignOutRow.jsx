import { ConfirmDialog, Row, Text } from '@shared/components';
import { useState } from 'react';
import { EraseRemindersChoice } from './EraseRemindersChoice';
import { signOut } from './sign-out';

export function SignOutRow() {
  const [confirming, setConfirming] = useState(false);
  const [erasingReminders, setErasingReminders] = useState(false);
  return (
    <>
      <Row icon="logout" title="Sign out" onPress={() => setConfirming(true)} />
      <ConfirmDialog
        visible={confirming}
        title="Sign out?"
        confirmLabel="Yes, sign out"
        onConfirm={() => signOut({ erasingReminders })}
        onCancel={() => setConfirming(false)}
      >
        <Text>
          Your balances and vouchers stay in your account, and are removed from this phone.
        </Text>
        <EraseRemindersChoice value={erasingReminders} onValueChange={setErasingReminders} />
      </ConfirmDialog>
    </>
  );
}

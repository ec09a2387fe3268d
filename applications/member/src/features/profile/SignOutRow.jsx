import { ConfirmDialog, Row, Text } from '@shared/components';
import { useState } from 'react';
import { EraseRemindersChoice } from './EraseRemindersChoice';
import { leaveAccount } from './leave-account';

export function SignOutRow() {
  const [asking, setAsking] = useState(false);
  const [erasingReminders, setErasingReminders] = useState(false);
  return (
    <>
      <Row icon="logout" title="Sign out" onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title="Sign out?"
        confirmLabel="Yes, sign out"
        onConfirm={() => leaveAccount({ erasingReminders, farewell: 'You are signed out.' })}
        onCancel={() => setAsking(false)}
      >
        <Text>
          Your balances and vouchers stay in your account, and are removed from this phone.
        </Text>
        <EraseRemindersChoice value={erasingReminders} onValueChange={setErasingReminders} />
      </ConfirmDialog>
    </>
  );
}

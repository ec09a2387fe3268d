import { Button, ConfirmDialog, EmptyState } from '@shared/components';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { eraseReminders, refreshReminders } from './reminder-store';

export function UnreadableReminders() {
  const [confirming, setConfirming] = useState(false);
  const erase = useMutation({ mutationFn: eraseReminders });
  return (
    <>
      <EmptyState
        role="alert"
        tone="amber"
        icon="alert-outline"
        title="Your reminders could not be read"
        message="Nothing was changed, and those already scheduled still ring. Updating the app may help."
        action={{ label: 'Try again', icon: 'refresh', onPress: refreshReminders }}
      />
      <Button
        label="Erase and start again"
        variant="text"
        tone="red"
        onPress={() => setConfirming(true)}
      />
      <ConfirmDialog
        visible={confirming}
        title="Erase all reminders?"
        confirmLabel="Erase"
        danger
        busy={erase.isPending}
        error={erase.error}
        onConfirm={erase.mutate}
        onCancel={() => setConfirming(false)}
      >
        They will stop ringing, and you will need to add them again.
      </ConfirmDialog>
    </>
  );
}
